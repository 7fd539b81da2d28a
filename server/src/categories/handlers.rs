use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};

use super::models::{Category, CategoryPatch, NewCategory};
use super::queries::{CATEGORIES, save_category};
use crate::database::{ListQuery, Page, PageParams};
use crate::error::ApiResult;
use crate::http::{JsonBody, QueryParams};
use crate::state::AppState;

/// List categories by name
#[utoipa::path(
    tag = "categories",
    params(PageParams),
    responses((status = OK, body = Page<Category>))
)]
#[get("/categories")]
pub async fn list_categories(
    state: Data<AppState>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<Category>>> {
    let query = ListQuery::new(&CATEGORIES, &page)?;
    query.fetch_page(state.database.reader()).await.map(Json)
}

/// Get a category
#[utoipa::path(tag = "categories", responses((status = OK, body = Category)))]
#[get("/categories/{id}")]
pub async fn get_category(state: Data<AppState>, id: Path<i64>) -> ApiResult<Json<Category>> {
    CATEGORIES
        .get_record(state.database.reader(), *id)
        .await
        .map(Json)
}

/// Create a category
#[utoipa::path(
    tag = "categories",
    request_body = NewCategory,
    responses((status = CREATED, body = Category))
)]
#[post("/categories")]
pub async fn create_category(
    state: Data<AppState>,
    JsonBody(request): JsonBody<NewCategory>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.database.begin_write().await?;
    let category = save_category(&mut transaction, None, request).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(category))
}

/// Update a category
#[utoipa::path(
    tag = "categories",
    request_body = CategoryPatch,
    responses((status = OK, body = Category))
)]
#[patch("/categories/{id}")]
pub async fn update_category(
    state: Data<AppState>,
    id: Path<i64>,
    JsonBody(patch): JsonBody<CategoryPatch>,
) -> ApiResult<Json<Category>> {
    let mut transaction = state.database.begin_write().await?;
    let current = CATEGORIES.get_record(transaction.connection(), *id).await?;
    let category = save_category(&mut transaction, Some(*id), patch.apply_to(current)).await?;
    transaction.commit().await?;
    Ok(Json(category))
}

/// Delete a category
///
/// Answers 409 `in_use` while a subcategory, a product, a discount or a banner refers to it.
#[utoipa::path(tag = "categories", responses((status = NO_CONTENT)))]
#[delete("/categories/{id}")]
pub async fn delete_category(state: Data<AppState>, id: Path<i64>) -> ApiResult<HttpResponse> {
    let mut transaction = state.database.begin_write().await?;
    CATEGORIES.delete_record(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
