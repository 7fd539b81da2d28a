use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};

use super::models::{NewRate, Rate, RatePatch};
use super::queries::{RATES, save_rate};
use crate::auth::AdminUser;
use crate::database::{ListQuery, Page, PageParams};
use crate::error::ApiResult;
use crate::http::{JsonBody, QueryParams};
use crate::state::AppState;

/// List rates by name
#[utoipa::path(tag = "rates", params(PageParams), responses((status = OK, body = Page<Rate>)))]
#[get("/rates")]
pub async fn list_rates(
    state: Data<AppState>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<Rate>>> {
    let query = ListQuery::new(&RATES, &page)?;
    query.fetch_page(state.database.reader()).await.map(Json)
}

/// Get a rate
#[utoipa::path(tag = "rates", responses((status = OK, body = Rate)))]
#[get("/rates/{id}")]
pub async fn get_rate(state: Data<AppState>, id: Path<i64>) -> ApiResult<Json<Rate>> {
    RATES
        .get_record(state.database.reader(), *id)
        .await
        .map(Json)
}

/// Create a rate
#[utoipa::path(tag = "rates", request_body = NewRate, responses((status = CREATED, body = Rate)))]
#[post("/rates")]
pub async fn create_rate(
    state: Data<AppState>,
    _admin: AdminUser,
    JsonBody(request): JsonBody<NewRate>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.database.begin_write().await?;
    let rate = save_rate(&mut transaction, None, request).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(rate))
}

/// Update a rate
#[utoipa::path(tag = "rates", request_body = RatePatch, responses((status = OK, body = Rate)))]
#[patch("/rates/{id}")]
pub async fn update_rate(
    state: Data<AppState>,
    _admin: AdminUser,
    id: Path<i64>,
    JsonBody(patch): JsonBody<RatePatch>,
) -> ApiResult<Json<Rate>> {
    let mut transaction = state.database.begin_write().await?;
    let current = RATES.get_record(transaction.connection(), *id).await?;
    let rate = save_rate(&mut transaction, Some(*id), patch.apply_to(current)).await?;
    transaction.commit().await?;
    Ok(Json(rate))
}

/// Delete a rate
///
/// Answers 409 `in_use` while a customer or a product price refers to it.
#[utoipa::path(tag = "rates", responses((status = NO_CONTENT)))]
#[delete("/rates/{id}")]
pub async fn delete_rate(
    state: Data<AppState>,
    _admin: AdminUser,
    id: Path<i64>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.database.begin_write().await?;
    RATES.delete_record(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
