use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};

use super::models::{NewPushMessage, PushMessage};
use super::queries::PUSH_MESSAGES;
use super::service;
use crate::auth::StaffUser;
use crate::database::{ListQuery, Page, PageParams};
use crate::error::ApiResult;
use crate::http::{JsonBody, QueryParams};
use crate::state::AppState;

/// List sent messages, newest first
#[utoipa::path(
    tag = "notifications",
    params(PageParams),
    responses((status = OK, body = Page<PushMessage>))
)]
#[get("/push-messages")]
pub async fn list_push_messages(
    state: Data<AppState>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<PushMessage>>> {
    let query = ListQuery::new(&PUSH_MESSAGES, &page)?;
    query.fetch_page(state.database.reader()).await.map(Json)
}

/// Send a message to one customer or to all
///
/// A replay answers 201 with the first message. The same `id` with other fields answers 422
/// `idempotency_key_reused`.
#[utoipa::path(
    tag = "notifications",
    request_body = NewPushMessage,
    responses((status = CREATED, body = PushMessage))
)]
#[post("/push-messages")]
pub async fn send_push_message(
    state: Data<AppState>,
    user: StaffUser,
    JsonBody(request): JsonBody<NewPushMessage>,
) -> ApiResult<HttpResponse> {
    let message = service::send_push_message(&state, user.id, request).await?;
    Ok(HttpResponse::Created().json(message))
}
