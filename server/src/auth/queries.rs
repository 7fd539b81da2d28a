use chrono::TimeDelta;
use sqlx::SqliteExecutor;
use uuid::Uuid;

use super::models::{AccountId, AuthSession, CustomerCredentials, StaffCredentials};
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::text::build_unique_key;
use crate::time::Timestamp;

pub const SESSION_IDLE_TIMEOUT: TimeDelta = TimeDelta::days(30);

pub async fn find_staff_credentials(
    executor: impl SqliteExecutor<'_>,
    username: &str,
) -> ApiResult<Option<StaffCredentials>> {
    let query = sqlx::query_as(
        "SELECT id, email, role, password_hash, two_factor_enabled FROM users
         WHERE username_key = ? AND NOT disabled",
    );
    Ok(query
        .bind(build_unique_key(username))
        .fetch_optional(executor)
        .await?)
}

pub async fn find_customer_credentials(
    executor: impl SqliteExecutor<'_>,
    email: &str,
) -> ApiResult<Option<CustomerCredentials>> {
    let query =
        sqlx::query_as("SELECT id, email, password_hash FROM customers WHERE email_key = ?");
    Ok(query
        .bind(build_unique_key(email))
        .fetch_optional(executor)
        .await?)
}

/// Returns the session unless it has ended or expired, or its user is disabled.
pub async fn find_active_session(
    executor: impl SqliteExecutor<'_>,
    session_id: &str,
    now: Timestamp,
) -> ApiResult<Option<AuthSession>> {
    let query = sqlx::query_as(
        "SELECT auth_sessions.id, last_used_at,
             CASE WHEN user_id IS NOT NULL
             THEN json_object('staff', json_object(
                 'id', user_id, 'username', username, 'email', users.email, 'role', role))
             ELSE json_object('customer', json_object(
                 'id', customer_id, 'name', name, 'status', status))
             END AS account
         FROM auth_sessions
         LEFT JOIN users ON users.id = user_id
         LEFT JOIN customers ON customers.id = customer_id
         WHERE auth_sessions.id = ? AND last_used_at > ? AND users.disabled IS NOT TRUE",
    );
    Ok(query
        .bind(session_id)
        .bind(now - SESSION_IDLE_TIMEOUT)
        .fetch_optional(executor)
        .await?)
}

/// Returns the new session's id.
pub async fn insert_session(
    transaction: &mut WriteTransaction,
    account_id: AccountId,
) -> ApiResult<String> {
    let session_id = Uuid::new_v4().to_string();
    sqlx::query(
        "INSERT INTO auth_sessions (id, user_id, customer_id, created_at, last_used_at)
         VALUES (?1, ?2, ?3, ?4, ?4)",
    )
    .bind(&session_id)
    .bind(account_id.user_id())
    .bind(account_id.customer_id())
    .bind(transaction.now())
    .execute(transaction.connection())
    .await?;
    Ok(session_id)
}

pub async fn update_last_used_at(
    transaction: &mut WriteTransaction,
    session_id: &str,
) -> ApiResult<()> {
    sqlx::query("UPDATE auth_sessions SET last_used_at = ? WHERE id = ?")
        .bind(transaction.now())
        .bind(session_id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

pub async fn delete_session(transaction: &mut WriteTransaction, session_id: &str) -> ApiResult<()> {
    sqlx::query("DELETE FROM auth_sessions WHERE id = ?")
        .bind(session_id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

/// Also deletes the account's devices, by cascade.
pub async fn delete_account_sessions(
    transaction: &mut WriteTransaction,
    account_id: AccountId,
) -> ApiResult<()> {
    sqlx::query("DELETE FROM auth_sessions WHERE user_id = ? OR customer_id = ?")
        .bind(account_id.user_id())
        .bind(account_id.customer_id())
        .execute(transaction.connection())
        .await?;
    Ok(())
}

pub async fn delete_expired_sessions(transaction: &mut WriteTransaction) -> ApiResult<()> {
    sqlx::query("DELETE FROM auth_sessions WHERE last_used_at <= ?")
        .bind(transaction.now() - SESSION_IDLE_TIMEOUT)
        .execute(transaction.connection())
        .await?;
    Ok(())
}
