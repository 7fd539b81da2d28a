use std::collections::HashMap;

use sqlx::types::Json;
use sqlx::{AssertSqlSafe, SqliteExecutor};

use crate::auth::queries::SESSION_IDLE_TIMEOUT;
use crate::error::ApiResult;
use crate::notifications::inbox::{NOTIFICATIONS, StoredNotification};
use crate::time::Timestamp;

pub const BATCH_SIZE: usize = 100;

/// Checks the auth sessions and reads the next notifications of any number of streams at once.
///
/// `cursors` are `(session_id, after_id)` pairs. The result maps the index of each pair whose
/// session is still active to at most [`BATCH_SIZE`] later notifications, oldest first.
pub async fn fetch_batches(
    executor: impl SqliteExecutor<'_>,
    cursors: &[(&str, i64)],
    now: Timestamp,
) -> ApiResult<HashMap<usize, Vec<StoredNotification>>> {
    let record_json = NOTIFICATIONS.record_json;
    let sql = format!(
        "SELECT json_group_object(cursors.key, json((
             SELECT json_group_array({record_json}) FROM (
                 SELECT * FROM notifications
                 WHERE user_id = sessions.user_id AND id > cursors.value ->> 1
                 ORDER BY id LIMIT {BATCH_SIZE}) AS notifications)))
         FROM jsonb_each(?) AS cursors
         CROSS JOIN enabled_sessions AS sessions ON sessions.id = cursors.value ->> 0
         WHERE last_used_at > ?"
    );
    let Json(batches) = sqlx::query_scalar(AssertSqlSafe(sql))
        .bind(Json(cursors))
        .bind(now - SESSION_IDLE_TIMEOUT)
        .fetch_one(executor)
        .await?;
    Ok(batches)
}
