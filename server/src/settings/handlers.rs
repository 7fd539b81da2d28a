use actix_web::web::{Data, Json};
use actix_web::{get, patch};

use super::models::{StoreSettings, StoreSettingsPatch};
use super::queries;
use crate::auth::AdminUser;
use crate::error::ApiResult;
use crate::http::JsonBody;
use crate::state::AppState;

/// Get the store settings
#[utoipa::path(tag = "settings", responses((status = OK, body = StoreSettings)))]
#[get("/settings")]
pub async fn get_settings(state: Data<AppState>) -> ApiResult<Json<StoreSettings>> {
    queries::get_settings(state.database.reader())
        .await
        .map(Json)
}

/// Update the store settings
#[utoipa::path(
    tag = "settings",
    request_body = StoreSettingsPatch,
    responses((status = OK, body = StoreSettings))
)]
#[patch("/settings")]
pub async fn update_settings(
    state: Data<AppState>,
    _admin: AdminUser,
    JsonBody(mut patch): JsonBody<StoreSettingsPatch>,
) -> ApiResult<Json<StoreSettings>> {
    patch.validate_fields().into_result()?;
    let mut transaction = state.database.begin_write().await?;
    queries::update_settings(&mut transaction, &patch).await?;
    let settings = queries::get_settings(transaction.connection()).await?;
    transaction.commit().await?;
    Ok(Json(settings))
}
