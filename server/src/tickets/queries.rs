use sqlx::SqliteExecutor;
use sqlx::types::Json;

use super::models::{TicketMessage, TicketStatus, TicketSummary};
use super::requests::TicketFilter;
use crate::auth::Account;
use crate::database::{
    ChangedResource, ListQuery, Page, PageParams, RecordSource, SortOrder, WriteTransaction,
    parse_search_terms,
};
use crate::error::{ApiError, ApiResult};
use crate::text::normalize_search_text;

pub const TICKETS: RecordSource = RecordSource {
    record_name: "ticket",
    table: "tickets",
    record_json: "json_object(
        'id', id, 'customerId', customer_id, 'subject', subject, 'status', status,
        'customerName', (SELECT name FROM customers WHERE id = customer_id),
        'customerCompany', (SELECT company FROM customers WHERE id = customer_id),
        'createdAt', created_at, 'updatedAt', updated_at,
        'messages', json((
            SELECT json_group_array(json(record_json) ORDER BY id)
            FROM ticket_messages WHERE ticket_id = tickets.id)))",
    sort_order: SortOrder::Descending("updated_at"),
    resource: ChangedResource::Tickets,
};

pub const TICKET_SUMMARIES: RecordSource = RecordSource {
    record_json: "json_object(
        'id', id, 'customerId', customer_id, 'subject', subject, 'status', status,
        'customerName', (SELECT name FROM customers WHERE id = customer_id),
        'customerCompany', (SELECT company FROM customers WHERE id = customer_id),
        'createdAt', created_at, 'updatedAt', updated_at,
        'lastMessage', json((
            SELECT record_json FROM ticket_messages WHERE ticket_id = tickets.id
            ORDER BY id DESC LIMIT 1)))",
    ..TICKETS
};

/// A validated message, with what identifies a replay of its request.
pub struct MessageSubmission<'a> {
    pub author: &'a Account,
    pub body: &'a str,
    pub idempotency_key: Option<&'a str>,
    pub request_hash: Vec<u8>,
}

/// Lists the tickets of `customer_id`, or of every customer when it is `None`.
pub async fn list_tickets(
    executor: impl SqliteExecutor<'_>,
    customer_id: Option<i64>,
    filter: &TicketFilter,
    page: &PageParams,
) -> ApiResult<Page<TicketSummary>> {
    let mut query = ListQuery::new(&TICKET_SUMMARIES, page)?;
    query.add_filter("customer_id = ", customer_id);
    query.add_filter("status = ", filter.status);
    for term in parse_search_terms(filter.search.as_deref())? {
        query
            .add_condition("(instr(search_text, ")
            .push_bind(&term)
            .push(") OR customer_id IN (SELECT id FROM customers WHERE instr(search_text, ")
            .push_bind(&term)
            .push(")))");
    }
    query.fetch_page(executor).await
}

/// Returns the ticket id and the message that an earlier request with the same key stored.
pub async fn find_replayed_message(
    executor: impl SqliteExecutor<'_>,
    submission: &MessageSubmission<'_>,
) -> ApiResult<Option<(i64, TicketMessage)>> {
    let row: Option<(i64, Json<TicketMessage>, Vec<u8>)> = sqlx::query_as(
        "SELECT ticket_id, record_json, request_hash FROM ticket_messages
         WHERE idempotency_key = ? AND user_id IS ? AND customer_id IS ?",
    )
    .bind(submission.idempotency_key)
    .bind(submission.author.id().user_id())
    .bind(submission.author.id().customer_id())
    .fetch_optional(executor)
    .await?;
    let Some((ticket_id, Json(message), stored_hash)) = row else {
        return Ok(None);
    };
    if stored_hash != submission.request_hash {
        return Err(ApiError::IdempotencyKeyReused { order_id: None });
    }
    Ok(Some((ticket_id, message)))
}

pub async fn insert_ticket(
    transaction: &mut WriteTransaction,
    customer_id: i64,
    subject: &str,
) -> ApiResult<i64> {
    let result = sqlx::query(
        "INSERT INTO tickets (customer_id, subject, search_text, created_at, updated_at)
         VALUES (?, ?, ?, ?, ?)",
    )
    .bind(customer_id)
    .bind(subject)
    .bind(normalize_search_text(subject))
    .bind(transaction.now())
    .bind(transaction.updated_at())
    .execute(transaction.connection())
    .await?;
    transaction.mark_changed(ChangedResource::Tickets);
    Ok(result.last_insert_rowid())
}

/// Returns the ticket, whose `last_message` is the new message.
pub async fn insert_message(
    transaction: &mut WriteTransaction,
    ticket_id: i64,
    submission: &MessageSubmission<'_>,
) -> ApiResult<TicketSummary> {
    sqlx::query(
        "INSERT INTO ticket_messages (ticket_id, user_id, customer_id, author_name, body,
             idempotency_key, request_hash, sent_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
    )
    .bind(ticket_id)
    .bind(submission.author.id().user_id())
    .bind(submission.author.id().customer_id())
    .bind(submission.author.name())
    .bind(submission.body)
    .bind(submission.idempotency_key)
    .bind(&submission.request_hash)
    .bind(transaction.now())
    .execute(transaction.connection())
    .await?;
    TICKET_SUMMARIES
        .get_record(transaction.connection(), ticket_id)
        .await
}

/// Also advances `updated_at`, which moves the ticket to the top of the list.
pub async fn update_status(
    transaction: &mut WriteTransaction,
    id: i64,
    status: TicketStatus,
) -> ApiResult<()> {
    sqlx::query("UPDATE tickets SET status = ?, updated_at = ? WHERE id = ?")
        .bind(status)
        .bind(transaction.updated_at())
        .bind(id)
        .execute(transaction.connection())
        .await?;
    transaction.mark_changed(ChangedResource::Tickets);
    Ok(())
}
