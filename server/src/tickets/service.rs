use super::models::{Ticket, TicketMessage, TicketStatus, TicketSummary};
use super::queries::{self, MessageSubmission, TICKET_SUMMARIES, TICKETS};
use super::requests::{NewTicket, NewTicketMessage};
use crate::auth::{Account, CustomerUser};
use crate::database::Database;
use crate::error::ApiResult;
use crate::http::hash_request;
use crate::notifications::{Event, Recipients};
use crate::state::AppState;
use crate::validation::validate_note;

/// A replay returns the first ticket and stores nothing.
pub async fn open_ticket(
    state: &AppState,
    customer: CustomerUser,
    idempotency_key: Option<&str>,
    mut request: NewTicket,
) -> ApiResult<Ticket> {
    request.validate_fields().into_result()?;
    let customer_id = customer.id;
    let submission = MessageSubmission {
        author: &Account::Customer(customer),
        body: &request.body,
        idempotency_key,
        request_hash: hash_request(&request)?,
    };

    let mut transaction = state.database.begin_write().await?;
    if let Some((id, _)) =
        queries::find_replayed_message(transaction.connection(), &submission).await?
    {
        return TICKETS.get_record(transaction.connection(), id).await;
    }
    let id = queries::insert_ticket(&mut transaction, customer_id, &request.subject).await?;
    let summary = queries::insert_message(&mut transaction, id, &submission).await?;
    let event = Event::TicketOpened((&summary).into());
    state
        .outbox
        .enqueue_notification(&mut transaction, &event, Recipients::ALL_STAFF)
        .await?;
    let ticket = TICKETS.get_record(transaction.connection(), id).await?;
    transaction.commit().await?;
    Ok(ticket)
}

/// A customer's message reopens the ticket, and a staff reply keeps its status. A replay returns
/// the first message and stores nothing.
pub async fn add_message(
    state: &AppState,
    author: &Account,
    ticket_id: i64,
    idempotency_key: Option<&str>,
    mut request: NewTicketMessage,
) -> ApiResult<TicketMessage> {
    validate_note(&mut request.body).map_err(|error| error.into_api_error("body"))?;
    let submission = MessageSubmission {
        author,
        body: &request.body,
        idempotency_key,
        request_hash: hash_request(&(ticket_id, &request.body))?,
    };

    let mut transaction = state.database.begin_write().await?;
    if let Some((_, message)) =
        queries::find_replayed_message(transaction.connection(), &submission).await?
    {
        return Ok(message);
    }
    let ticket: TicketSummary = TICKET_SUMMARIES
        .get_record(transaction.connection(), ticket_id)
        .await?;
    let status = match author {
        Account::Staff(_) => ticket.status,
        Account::Customer(customer) => {
            customer.check_ownership(&TICKETS, ticket.customer_id)?;
            TicketStatus::Open
        }
    };
    queries::update_status(&mut transaction, ticket_id, status).await?;
    let ticket = queries::insert_message(&mut transaction, ticket_id, &submission).await?;

    let snapshot = (&ticket).into();
    let (event, recipients) = match author {
        Account::Staff(_) => (
            Event::TicketReply(snapshot),
            Recipients::Customer(ticket.customer_id),
        ),
        Account::Customer(_) => (Event::TicketMessage(snapshot), Recipients::ALL_STAFF),
    };
    state
        .outbox
        .enqueue_notification(&mut transaction, &event, recipients)
        .await?;
    transaction.commit().await?;
    Ok(ticket.last_message)
}

/// Setting the current status again changes nothing.
pub async fn update_ticket_status(
    database: &Database,
    id: i64,
    status: TicketStatus,
) -> ApiResult<Ticket> {
    let mut transaction = database.begin_write().await?;
    let ticket: Ticket = TICKETS.get_record(transaction.connection(), id).await?;
    if ticket.status == status {
        return Ok(ticket);
    }
    queries::update_status(&mut transaction, id, status).await?;
    let ticket = TICKETS.get_record(transaction.connection(), id).await?;
    transaction.commit().await?;
    Ok(ticket)
}
