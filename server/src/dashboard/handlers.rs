use actix_web::get;
use actix_web::web::{Data, Json};

use super::models::Dashboard;
use super::queries;
use crate::error::ApiResult;
use crate::state::AppState;

/// Get today's counts and the last 14 days' sales
#[utoipa::path(tag = "dashboard", responses((status = OK, body = Dashboard)))]
#[get("/dashboard")]
pub async fn get_dashboard(state: Data<AppState>) -> ApiResult<Json<Dashboard>> {
    queries::get_dashboard(state.database.reader(), state.clock.now())
        .await
        .map(Json)
}
