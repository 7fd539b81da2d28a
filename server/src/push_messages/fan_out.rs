//! Copies a message to its recipients' inboxes in short transactions, so that an order never
//! waits for a whole broadcast. Each batch stores its progress, so a restart resumes it.

use std::sync::Arc;

use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::notifications::{Event, Outbox, Recipients};
use crate::state::AppState;

const BATCH_SIZE: i64 = 200;

/// Enqueues the batches that follow the first, which the sending request enqueues itself.
pub async fn run_fan_out(state: Arc<AppState>) {
    loop {
        if let Err(error) = enqueue_remaining_batches(&state).await {
            tracing::error!(?error, "cannot enqueue a broadcast");
        }
        tokio::time::sleep(state.config.timings.delivery_poll_interval).await;
    }
}

async fn enqueue_remaining_batches(state: &AppState) -> ApiResult<()> {
    let sql = "SELECT id FROM push_messages WHERE next_customer_id <= last_customer_id LIMIT 1";
    while let Some(id) = sqlx::query_scalar(sql)
        .fetch_optional(state.database.reader())
        .await?
    {
        let mut transaction = state.database.begin_write().await?;
        enqueue_next_batch(&state.outbox, &mut transaction, id).await?;
        transaction.commit().await?;
    }
    Ok(())
}

pub async fn enqueue_next_batch(
    outbox: &Outbox,
    transaction: &mut WriteTransaction,
    message_id: i64,
) -> ApiResult<()> {
    let (title, body, first_id, last_id) = sqlx::query_as(
        "UPDATE push_messages SET next_customer_id = next_customer_id + ?1 WHERE id = ?2
         RETURNING title, body, next_customer_id - ?1, min(next_customer_id - 1, last_customer_id)",
    )
    .bind(BATCH_SIZE)
    .bind(message_id)
    .fetch_one(transaction.connection())
    .await?;
    let event = Event::Manual { title, body };
    outbox
        .enqueue_notification(
            transaction,
            &event,
            Recipients::Customers { first_id, last_id },
        )
        .await?;
    Ok(())
}
