use super::fan_out::enqueue_next_batch;
use super::models::{NewPushMessage, PushMessage};
use super::queries::{self, PUSH_MESSAGES};
use crate::error::{ApiError, ApiResult};
use crate::http::hash_request;
use crate::state::AppState;
use crate::validation::Violation;

/// A replay returns the first message and sends nothing.
pub async fn send_push_message(
    state: &AppState,
    user_id: i64,
    mut request: NewPushMessage,
) -> ApiResult<PushMessage> {
    request.validate_fields().into_result()?;
    let request_hash = hash_request(&request)?;
    let audience = queries::resolve_audience(state, request.customer_id).await?;
    if request.customer_id.is_some() && audience.recipient_count == 0 {
        return Err(Violation::not_found().into_api_error("customerId"));
    }

    let mut transaction = state.database.begin_write().await?;
    if let Some((id, stored_hash)) =
        queries::find_submission(transaction.connection(), request.id).await?
    {
        if stored_hash != request_hash {
            return Err(ApiError::IdempotencyKeyReused { order_id: None });
        }
        return PUSH_MESSAGES.get_record(transaction.connection(), id).await;
    }

    let id = queries::insert_push_message(
        &mut transaction,
        user_id,
        &request,
        &request_hash,
        &audience,
    )
    .await?;
    enqueue_next_batch(&state.outbox, &mut transaction, id).await?;
    let message = PUSH_MESSAGES
        .get_record(transaction.connection(), id)
        .await?;
    transaction.commit().await?;
    Ok(message)
}
