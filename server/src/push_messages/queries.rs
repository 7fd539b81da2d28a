use sqlx::SqliteExecutor;
use uuid::Uuid;

use super::models::NewPushMessage;
use crate::database::{ChangedResource, RecordSource, SortOrder, WriteTransaction};
use crate::error::ApiResult;
use crate::notifications::EnqueueResult;

pub const PUSH_MESSAGES: RecordSource = RecordSource {
    record_name: "push message",
    table: "push_messages",
    record_json: "json_object(
        'id', uuid, 'audience', iif(customer_id IS NULL, 'all', 'one'), 'customerId', customer_id,
        'customerCompany', (SELECT company FROM customers WHERE id = customer_id),
        'title', title, 'body', body, 'sentAt', sent_at,
        'recipientCount', recipient_count, 'deviceCount', device_count)",
    sort_order: SortOrder::Descending("id"),
    resource: ChangedResource::Notifications,
};

/// Returns the row id and the request hash of the message `uuid`.
pub async fn find_submission(
    executor: impl SqliteExecutor<'_>,
    uuid: Uuid,
) -> ApiResult<Option<(i64, Vec<u8>)>> {
    let query = sqlx::query_as("SELECT id, request_hash FROM push_messages WHERE uuid = ?");
    Ok(query
        .bind(uuid.to_string())
        .fetch_optional(executor)
        .await?)
}

/// Returns the row id.
pub async fn insert_push_message(
    transaction: &mut WriteTransaction,
    user_id: i64,
    message: &NewPushMessage,
    request_hash: &[u8],
    enqueue_result: &EnqueueResult,
) -> ApiResult<i64> {
    let result = sqlx::query(
        "INSERT INTO push_messages (uuid, request_hash, user_id, customer_id, title, body,
             recipient_count, device_count, sent_at, updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
    )
    .bind(message.id.to_string())
    .bind(request_hash)
    .bind(user_id)
    .bind(message.customer_id)
    .bind(&message.title)
    .bind(&message.body)
    .bind(enqueue_result.recipient_count)
    .bind(enqueue_result.device_count)
    .bind(transaction.now())
    .bind(transaction.updated_at())
    .execute(transaction.connection())
    .await?;
    Ok(result.last_insert_rowid())
}
