//! Cancels the pending pushes and emails of notifications that have reached their recipient.

use std::collections::HashMap;

use sqlx::types::Json;

use crate::database::{Database, WriteTransaction};
use crate::error::ApiResult;

/// `last_shown_ids` maps an auth session's id to the highest notification id that its device has
/// shown. Cancels that device's pushes, and its user's emails, up to that id.
pub async fn save_acknowledgements(
    database: &Database,
    last_shown_ids: &HashMap<&str, i64>,
) -> ApiResult<()> {
    let mut transaction = database.begin_write().await?;
    let mut cancelled_count = 0;
    for statement in [
        "DELETE FROM push_deliveries WHERE id IN (
             SELECT push_deliveries.id FROM json_each(?) AS shown
             CROSS JOIN push_deliveries ON session_id = shown.key
             WHERE accepted = 0 AND notification_id <= shown.value)",
        "DELETE FROM email_deliveries WHERE notification_id IN (
             SELECT notification_id FROM json_each(?) AS shown
             CROSS JOIN auth_sessions ON auth_sessions.id = shown.key
             CROSS JOIN email_deliveries USING (user_id)
             WHERE notification_id <= shown.value)",
    ] {
        let query = sqlx::query(statement).bind(Json(last_shown_ids));
        cancelled_count += query
            .execute(transaction.connection())
            .await?
            .rows_affected();
    }
    if cancelled_count == 0 {
        // A rollback needs no disk sync.
        return Ok(());
    }
    transaction.commit().await
}

/// Cancels the emails of `notification_ids`, and their pushes to every device.
pub async fn cancel_deliveries(
    transaction: &mut WriteTransaction,
    notification_ids: &[i64],
) -> ApiResult<()> {
    sqlx::query(
        "DELETE FROM push_deliveries
         WHERE notification_id IN (SELECT value FROM json_each(?)) AND accepted = 0",
    )
    .bind(Json(notification_ids))
    .execute(transaction.connection())
    .await?;
    delete_email_deliveries(transaction, notification_ids).await
}

pub async fn delete_email_deliveries(
    transaction: &mut WriteTransaction,
    notification_ids: &[i64],
) -> ApiResult<()> {
    sqlx::query(
        "DELETE FROM email_deliveries WHERE notification_id IN (SELECT value FROM json_each(?))",
    )
    .bind(Json(notification_ids))
    .execute(transaction.connection())
    .await?;
    Ok(())
}
