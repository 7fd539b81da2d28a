use sqlx::SqliteExecutor;

use super::models::DeviceRegistration;
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;

/// Takes the token from any other auth session, whose pending pushes are deleted with its row.
/// A session that replaces its own token keeps its pending pushes.
pub async fn save_device(
    transaction: &mut WriteTransaction,
    session_id: &str,
    device: &DeviceRegistration,
) -> ApiResult<()> {
    sqlx::query("DELETE FROM devices WHERE token = ? AND session_id <> ?")
        .bind(&device.token)
        .bind(session_id)
        .execute(transaction.connection())
        .await?;
    let result = sqlx::query(
        "INSERT INTO devices (session_id, token, platform, language, bundle_id)
         SELECT id, ?2, ?3, ?4, ?5 FROM auth_sessions WHERE id = ?1
         ON CONFLICT (session_id) DO UPDATE SET token = ?2, platform = ?3, language = ?4, bundle_id = ?5",
    )
    .bind(session_id)
    .bind(&device.token)
    .bind(device.platform)
    .bind(Language::from_locale(&device.locale).unwrap_or_default())
    .bind(&device.bundle_id)
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() == 0 {
        // The session ended while this request waited for the write lock.
        return Err(ApiError::Unauthorized);
    }
    Ok(())
}

pub async fn has_device(executor: impl SqliteExecutor<'_>, session_id: &str) -> ApiResult<bool> {
    let query = sqlx::query_scalar("SELECT EXISTS (SELECT 1 FROM devices WHERE session_id = ?)");
    Ok(query.bind(session_id).fetch_one(executor).await?)
}

pub async fn delete_device_by_token(
    transaction: &mut WriteTransaction,
    token: &str,
) -> ApiResult<()> {
    sqlx::query("DELETE FROM devices WHERE token = ?")
        .bind(token)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

pub async fn delete_device_by_session(
    transaction: &mut WriteTransaction,
    session_id: &str,
) -> ApiResult<()> {
    sqlx::query("DELETE FROM devices WHERE session_id = ?")
        .bind(session_id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}
