use std::collections::HashMap;

use sqlx::types::Json;
use sqlx::{AssertSqlSafe, SqliteConnection};

use crate::error::ApiResult;
use crate::text::is_digits;
use crate::validation::{FieldErrorCode, Violation};

/// The stored codes that start with a zero, by their text without those zeros. A spreadsheet saves
/// `0012` as `12`, which would create a second record that cannot be deleted.
pub struct PaddedCodes(HashMap<String, String>);

impl PaddedCodes {
    pub async fn load(
        connection: &mut SqliteConnection,
        table: &'static str,
        key_column: &'static str,
    ) -> ApiResult<Self> {
        let sql = format!(
            "SELECT json_group_object(ltrim({key_column}, '0'), {key_column}) FROM {table}
             WHERE {key_column} GLOB '0*'"
        );
        let Json(codes) = sqlx::query_scalar(AssertSqlSafe(sql))
            .fetch_one(connection)
            .await?;
        Ok(Self(codes))
    }

    pub fn check_new_code(&self, code: &str) -> Result<(), Violation> {
        let Some(stored_code) = self.0.get(code).filter(|_| is_digits(code)) else {
            return Ok(());
        };
        let message = format!("has lost the leading zeros of {stored_code:?}, got {code:?}");
        Err(Violation::new(FieldErrorCode::MissingLeadingZeros, message))
    }
}
