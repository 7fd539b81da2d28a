use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, patch, post};

use super::models::{Ticket, TicketMessage, TicketSummary};
use super::queries::{self, TICKETS};
use super::requests::{NewTicketMessage, TicketFilter, TicketPatch};
use super::service;
use crate::auth::{Account, StaffUser};
use crate::database::{Page, PageParams};
use crate::error::ApiResult;
use crate::http::{IdempotencyKey, JsonBody, QueryParams};
use crate::state::AppState;

/// List tickets, the most recently updated first
#[utoipa::path(
    tag = "tickets",
    params(TicketFilter, PageParams),
    responses((status = OK, body = Page<TicketSummary>))
)]
#[get("/tickets")]
pub async fn list_tickets(
    state: Data<AppState>,
    QueryParams(filter): QueryParams<TicketFilter>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<TicketSummary>>> {
    queries::list_tickets(state.database.reader(), None, &filter, &page)
        .await
        .map(Json)
}

/// Get a ticket with its messages
#[utoipa::path(tag = "tickets", responses((status = OK, body = Ticket)))]
#[get("/tickets/{id}")]
pub async fn get_ticket(state: Data<AppState>, id: Path<i64>) -> ApiResult<Json<Ticket>> {
    TICKETS
        .get_record(state.database.reader(), *id)
        .await
        .map(Json)
}

/// Change a ticket's status
#[utoipa::path(tag = "tickets", request_body = TicketPatch, responses((status = OK, body = Ticket)))]
#[patch("/tickets/{id}")]
pub async fn update_ticket(
    state: Data<AppState>,
    id: Path<i64>,
    JsonBody(patch): JsonBody<TicketPatch>,
) -> ApiResult<Json<Ticket>> {
    service::update_ticket_status(&state.database, *id, patch.status)
        .await
        .map(Json)
}

/// Reply to a ticket
///
/// The ticket keeps its status. A replay answers 201 with the first message.
#[utoipa::path(
    tag = "tickets",
    params(IdempotencyKey),
    request_body = NewTicketMessage,
    responses((status = CREATED, body = TicketMessage))
)]
#[post("/tickets/{id}/messages")]
pub async fn create_ticket_reply(
    state: Data<AppState>,
    user: StaffUser,
    id: Path<i64>,
    idempotency_key: IdempotencyKey,
    JsonBody(request): JsonBody<NewTicketMessage>,
) -> ApiResult<HttpResponse> {
    let author = Account::Staff(user);
    let message =
        service::add_message(&state, &author, *id, Some(&idempotency_key.0), request).await?;
    Ok(HttpResponse::Created().json(message))
}
