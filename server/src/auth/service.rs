use chrono::TimeDelta;

use super::models::AuthSession;
use super::{Access, queries};
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const SESSION_RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

/// Resolves `token` to its session: 401 if it is not valid, 403 if its account lacks `access`.
pub async fn authenticate_token(
    state: &AppState,
    token: &str,
    access: Access,
) -> ApiResult<AuthSession> {
    let claims = state
        .token_signer
        .verify_token(token)
        .filter(|claims| access.accepts_purpose(claims.purpose))
        .ok_or(ApiError::Unauthorized)?;
    let now = state.clock.now();
    let session = queries::find_active_session(state.database.reader(), &claims.session_id, now)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    if !access.accepts_account(&session.account, claims.purpose) {
        return Err(ApiError::Forbidden);
    }
    if session.last_used_at + SESSION_RENEWAL_INTERVAL <= now {
        // In its own task, so that a read never waits for the write lock.
        let database = state.database.clone();
        tokio::spawn(async move {
            if let Err(error) = renew_session(&database, &claims.session_id).await {
                tracing::warn!(?error, "cannot renew the auth session");
            }
        });
    }
    Ok(session)
}

async fn renew_session(database: &Database, session_id: &str) -> ApiResult<()> {
    let mut transaction = database.begin_write().await?;
    queries::update_last_used_at(&mut transaction, session_id).await?;
    transaction.commit().await
}

pub async fn end_session(database: &Database, session_id: &str) -> ApiResult<()> {
    let mut transaction = database.begin_write().await?;
    queries::delete_session(&mut transaction, session_id).await?;
    transaction.commit().await
}
