use super::models::{NewPushMessage, PushMessage};
use super::queries::{self, PUSH_MESSAGES};
use crate::error::{ApiError, ApiResult};
use crate::http::hash_request;
use crate::notifications::{Event, Recipients};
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

    let mut transaction = state.database.begin_write().await?;
    if let Some((id, stored_hash)) =
        queries::find_submission(transaction.connection(), request.id).await?
    {
        if stored_hash != request_hash {
            return Err(ApiError::IdempotencyKeyReused { order_id: None });
        }
        return PUSH_MESSAGES.get_record(transaction.connection(), id).await;
    }

    let event = Event::Manual {
        title: request.title.clone(),
        body: request.body.clone(),
    };
    let recipients = request
        .customer_id
        .map_or(Recipients::AllCustomers, Recipients::Customer);
    let result = state
        .outbox
        .enqueue_notification(&mut transaction, &event, recipients)
        .await?;
    if request.customer_id.is_some() && result.recipient_count == 0 {
        return Err(Violation::not_found().into_api_error("customerId"));
    }
    let id =
        queries::insert_push_message(&mut transaction, user_id, &request, &request_hash, &result)
            .await?;
    let message = PUSH_MESSAGES
        .get_record(transaction.connection(), id)
        .await?;
    transaction.commit().await?;
    Ok(message)
}
