use super::{CODE_LIFETIME, CodeSubject, FAILURE_LIMIT, build_user_key};
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::time::Timestamp;

pub(super) async fn upsert_code(
    transaction: &mut WriteTransaction,
    subject: CodeSubject<'_>,
    code_hash: &str,
) -> ApiResult<()> {
    sqlx::query(
        "INSERT OR REPLACE INTO verification_codes (id, account_key, code_hash, expires_at)
         VALUES (?, ?, ?, ?)",
    )
    .bind(subject.build_code_id())
    .bind(subject.build_account_key())
    .bind(code_hash)
    .bind(transaction.now() + CODE_LIFETIME)
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Ignores an expired code.
pub(super) async fn find_code_hash(
    transaction: &mut WriteTransaction,
    subject: CodeSubject<'_>,
) -> ApiResult<Option<String>> {
    let query = sqlx::query_scalar(
        "SELECT code_hash FROM verification_codes WHERE id = ? AND expires_at > ?",
    );
    Ok(query
        .bind(subject.build_code_id())
        .bind(transaction.now())
        .fetch_optional(transaction.connection())
        .await?)
}

pub(super) async fn delete_code(
    transaction: &mut WriteTransaction,
    subject: CodeSubject<'_>,
) -> ApiResult<()> {
    sqlx::query("DELETE FROM verification_codes WHERE id = ?")
        .bind(subject.build_code_id())
        .execute(transaction.connection())
        .await?;
    Ok(())
}

pub(super) async fn insert_failure(
    transaction: &mut WriteTransaction,
    subject: CodeSubject<'_>,
) -> ApiResult<()> {
    sqlx::query("INSERT INTO verification_failures (account_key, expires_at) VALUES (?, ?)")
        .bind(subject.build_account_key())
        .bind(transaction.now() + FAILURE_LIMIT.window)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

/// Omits the failures that have expired.
pub(super) async fn list_failure_expiry_times(
    transaction: &mut WriteTransaction,
    subject: CodeSubject<'_>,
) -> ApiResult<Vec<Timestamp>> {
    let query = sqlx::query_scalar(
        "SELECT expires_at FROM verification_failures WHERE account_key = ? AND expires_at > ?",
    );
    Ok(query
        .bind(subject.build_account_key())
        .bind(transaction.now())
        .fetch_all(transaction.connection())
        .await?)
}

/// Deletes the staff user's codes and failures.
pub async fn delete_user_codes(transaction: &mut WriteTransaction, user_id: i64) -> ApiResult<()> {
    sqlx::query(
        "DELETE FROM verification_codes WHERE account_key = ?1;
         DELETE FROM verification_failures WHERE account_key = ?1",
    )
    .bind(build_user_key(user_id))
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Deletes the codes and failures that have expired.
pub async fn delete_expired_codes(transaction: &mut WriteTransaction) -> ApiResult<()> {
    sqlx::query(
        "DELETE FROM verification_codes WHERE expires_at <= ?1;
         DELETE FROM verification_failures WHERE expires_at <= ?1",
    )
    .bind(transaction.now())
    .execute(transaction.connection())
    .await?;
    Ok(())
}
