use sqlx::SqliteExecutor;

use super::models::{NewUser, UserPatch, UserSummary};
use crate::database::{WriteTransaction, map_unique_violation};
use crate::error::ApiResult;
use crate::text::build_unique_key;
use crate::validation::Violation;

pub async fn find_user_id(
    executor: impl SqliteExecutor<'_>,
    username: &str,
) -> ApiResult<Option<i64>> {
    let query = sqlx::query_scalar("SELECT id FROM users WHERE username_key = ?");
    Ok(query
        .bind(build_unique_key(username))
        .fetch_optional(executor)
        .await?)
}

pub async fn insert_user(
    transaction: &mut WriteTransaction,
    user: &NewUser,
    password_hash: &str,
) -> ApiResult<i64> {
    if find_user_id(transaction.connection(), &user.username)
        .await?
        .is_some()
    {
        return Err(Violation::duplicate().into_api_error("username"));
    }
    let result = sqlx::query(
        "INSERT INTO users (username, username_key, email, email_key, role, password_hash,
             two_factor_enabled, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
    )
    .bind(&user.username)
    .bind(build_unique_key(&user.username))
    .bind(&user.email)
    .bind(build_unique_key(&user.email))
    .bind(user.role)
    .bind(password_hash)
    .bind(user.two_factor)
    .bind(transaction.now())
    .execute(transaction.connection())
    .await
    .map_err(|error| map_unique_violation(error, "email"))?;
    Ok(result.last_insert_rowid())
}

pub async fn list_users(executor: impl SqliteExecutor<'_>) -> ApiResult<Vec<UserSummary>> {
    let query = sqlx::query_as(
        "SELECT username, email, role, two_factor_enabled, disabled FROM users
         ORDER BY username_key",
    );
    Ok(query.fetch_all(executor).await?)
}

pub async fn update_user(
    transaction: &mut WriteTransaction,
    id: i64,
    patch: &UserPatch,
) -> ApiResult<()> {
    sqlx::query(
        "UPDATE users SET
             email = coalesce(?, email),
             email_key = coalesce(?, email_key),
             role = coalesce(?, role),
             two_factor_enabled = coalesce(?, two_factor_enabled),
             disabled = disabled AND NOT ?
         WHERE id = ?",
    )
    .bind(&patch.email)
    .bind(patch.email.as_deref().map(build_unique_key))
    .bind(patch.role)
    .bind(patch.get_two_factor_setting())
    .bind(patch.enable)
    .bind(id)
    .execute(transaction.connection())
    .await
    .map_err(|error| map_unique_violation(error, "email"))?;
    Ok(())
}

pub async fn update_password_hash(
    transaction: &mut WriteTransaction,
    id: i64,
    password_hash: &str,
) -> ApiResult<()> {
    sqlx::query("UPDATE users SET password_hash = ? WHERE id = ?")
        .bind(password_hash)
        .bind(id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

pub async fn disable_user(transaction: &mut WriteTransaction, id: i64) -> ApiResult<()> {
    sqlx::query("UPDATE users SET disabled = TRUE WHERE id = ?")
        .bind(id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}
