//! The manual order of a product's images and of the banners. Positions count from 0, without gaps.

use sqlx::AssertSqlSafe;
use sqlx::types::Json;

use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::validation::{FieldErrorCode, Violation};

pub fn validate_permutation(ids: &[i64], current_ids: &[i64]) -> Result<(), Violation> {
    if ids.len() == current_ids.len() && current_ids.iter().all(|id| ids.contains(id)) {
        return Ok(());
    }
    let message = format!("must list each of {current_ids:?} exactly once");
    Err(Violation::new(FieldErrorCode::Invalid, message))
}

/// Sets the `position` of each row to its index in `ids`. Returns the ids of the rows that moved.
pub async fn assign_positions(
    transaction: &mut WriteTransaction,
    table: &'static str,
    ids: &[i64],
) -> ApiResult<Vec<i64>> {
    let sql = format!(
        "UPDATE {table} SET position = entry.key FROM json_each(?) AS entry
         WHERE {table}.id = entry.value AND position <> entry.key
         RETURNING id"
    );
    Ok(sqlx::query_scalar(AssertSqlSafe(sql))
        .bind(Json(ids))
        .fetch_all(transaction.connection())
        .await?)
}
