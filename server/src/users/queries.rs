use sqlx::SqliteExecutor;

use super::models::NewUser;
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
