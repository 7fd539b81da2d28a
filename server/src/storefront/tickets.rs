use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post};

use crate::auth::{Account, CustomerUser};
use crate::database::{Page, PageParams};
use crate::error::ApiResult;
use crate::http::{JsonBody, OptionalIdempotencyKey, QueryParams};
use crate::orders::models::AuthorType;
use crate::settings::queries::get_settings;
use crate::state::AppState;
use crate::tickets::models::{Ticket, TicketMessage, TicketSummary};
use crate::tickets::queries::{TICKETS, list_tickets};
use crate::tickets::requests::{NewTicket, NewTicketMessage, TicketFilter};
use crate::tickets::service;

/// List the customer's tickets, the most recently updated first
#[utoipa::path(
    tag = "storefront",
    params(TicketFilter, PageParams),
    responses((status = OK, body = Page<TicketSummary>))
)]
#[get("/storefront/tickets")]
pub async fn list_customer_tickets(
    state: Data<AppState>,
    customer: CustomerUser,
    QueryParams(filter): QueryParams<TicketFilter>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<TicketSummary>>> {
    let mut tickets =
        list_tickets(state.database.reader(), Some(customer.id), &filter, &page).await?;
    let messages = tickets
        .items
        .iter_mut()
        .map(|ticket| &mut ticket.last_message);
    redact_staff_usernames(&state, messages).await?;
    Ok(Json(tickets))
}

/// Get one of the customer's tickets
#[utoipa::path(tag = "storefront", responses((status = OK, body = Ticket)))]
#[get("/storefront/tickets/{id}")]
pub async fn get_customer_ticket(
    state: Data<AppState>,
    customer: CustomerUser,
    id: Path<i64>,
) -> ApiResult<Json<Ticket>> {
    let mut ticket: Ticket = TICKETS.get_record(state.database.reader(), *id).await?;
    customer.check_ownership(&TICKETS, ticket.customer_id)?;
    redact_staff_usernames(&state, &mut ticket.messages).await?;
    Ok(Json(ticket))
}

/// Open a ticket
#[utoipa::path(
    tag = "storefront",
    params(OptionalIdempotencyKey),
    request_body = NewTicket,
    responses((status = CREATED, body = Ticket))
)]
#[post("/storefront/tickets")]
pub async fn open_ticket(
    state: Data<AppState>,
    customer: CustomerUser,
    idempotency_key: OptionalIdempotencyKey,
    JsonBody(request): JsonBody<NewTicket>,
) -> ApiResult<HttpResponse> {
    let mut ticket =
        service::open_ticket(&state, customer, idempotency_key.0.as_deref(), request).await?;
    redact_staff_usernames(&state, &mut ticket.messages).await?;
    Ok(HttpResponse::Created().json(ticket))
}

/// Add a message to one of the customer's tickets, and reopen it
#[utoipa::path(
    tag = "storefront",
    params(OptionalIdempotencyKey),
    request_body = NewTicketMessage,
    responses((status = CREATED, body = TicketMessage))
)]
#[post("/storefront/tickets/{id}/messages")]
pub async fn create_customer_message(
    state: Data<AppState>,
    customer: CustomerUser,
    id: Path<i64>,
    idempotency_key: OptionalIdempotencyKey,
    JsonBody(request): JsonBody<NewTicketMessage>,
) -> ApiResult<HttpResponse> {
    let author = Account::Customer(customer);
    let message =
        service::add_message(&state, &author, *id, idempotency_key.0.as_deref(), request).await?;
    Ok(HttpResponse::Created().json(message))
}

/// A staff author's name is a sign-in username, so customers see the store's name instead.
async fn redact_staff_usernames(
    state: &AppState,
    messages: impl IntoIterator<Item = &mut TicketMessage>,
) -> ApiResult<()> {
    let store_name = get_settings(state.database.reader()).await?.store_name;
    for message in messages {
        if message.author == AuthorType::Staff {
            message.author_name.clone_from(&store_name);
        }
    }
    Ok(())
}
