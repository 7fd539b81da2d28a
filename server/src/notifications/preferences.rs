use sqlx::SqliteExecutor;
use sqlx::types::Json;

use super::models::NotificationPreferences;
use super::requests::NotificationPreferencesRequest;
use crate::database::{Database, WriteTransaction};
use crate::error::ApiResult;
use crate::language::Language;

pub async fn get_preferences(
    executor: impl SqliteExecutor<'_>,
    user_id: i64,
) -> ApiResult<NotificationPreferences> {
    let query = sqlx::query_scalar("SELECT notification_preferences FROM users WHERE id = ?");
    let Json(preferences) = query.bind(user_id).fetch_one(executor).await?;
    Ok(preferences)
}

/// Turning the email fallback off also cancels the emails that are pending.
pub async fn update_preferences(
    transaction: &mut WriteTransaction,
    user_id: i64,
    request: &NotificationPreferencesRequest,
) -> ApiResult<NotificationPreferences> {
    sqlx::query(
        "UPDATE users SET notification_preferences = json_patch(notification_preferences, ?)
         WHERE id = ?",
    )
    .bind(Json(request))
    .bind(user_id)
    .execute(transaction.connection())
    .await?;
    if request.email_fallback == Some(false) {
        sqlx::query("DELETE FROM email_deliveries WHERE user_id = ?")
            .bind(user_id)
            .execute(transaction.connection())
            .await?;
    }
    get_preferences(transaction.connection(), user_id).await
}

/// Takes the write lock only if `language` differs from the stored one.
pub async fn save_email_language(
    database: &Database,
    user_id: i64,
    language: Language,
) -> ApiResult<()> {
    let stored_language: Language = sqlx::query_scalar("SELECT language FROM users WHERE id = ?")
        .bind(user_id)
        .fetch_one(database.reader())
        .await?;
    if stored_language == language {
        return Ok(());
    }
    let mut transaction = database.begin_write().await?;
    sqlx::query("UPDATE users SET language = ? WHERE id = ?")
        .bind(language)
        .bind(user_id)
        .execute(transaction.connection())
        .await?;
    transaction.commit().await
}
