//! Reads records as JSON that SQLite builds.
//!
//! SQLx runs SQLite on another thread and pays for each statement and each row that crosses over.
//! One JSON value carries a whole page, child rows included, in a single crossing.

use serde::de::DeserializeOwned;
use serde_json::value::RawValue;
use sqlx::types::Json;
use sqlx::{AssertSqlSafe, SqliteExecutor};

use super::{ChangedResource, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::validation::Violation;

/// A record as SQLite built it, for a reply that passes it on without reading its fields.
pub type RawRecord = Box<RawValue>;

/// A list's default order, by the named column and then by `id`.
#[derive(Clone, Copy)]
pub enum SortOrder {
    Ascending(&'static str),
    Descending(&'static str),
}

/// Describes how the rows of a table, which has `id` and `updated_at` columns, become records.
pub struct RecordSource {
    /// Names the record in error messages.
    pub record_name: &'static str,
    pub table: &'static str,
    /// An SQL expression over one row of `table` that gives the record as JSON. A subquery's
    /// result nests as a string unless it is wrapped in `json(…)`.
    pub record_json: &'static str,
    pub sort_order: SortOrder,
    pub resource: ChangedResource,
}

impl RecordSource {
    pub async fn find_record<T>(
        &self,
        executor: impl SqliteExecutor<'_>,
        id: i64,
    ) -> ApiResult<Option<T>>
    where
        T: DeserializeOwned + Send + Unpin + 'static,
    {
        let Self {
            table, record_json, ..
        } = self;
        let sql = format!("SELECT {record_json} FROM {table} WHERE id = ?");
        let record = sqlx::query_scalar(AssertSqlSafe(sql))
            .bind(id)
            .fetch_optional(executor)
            .await?;
        Ok(record.map(|Json(record)| record))
    }

    /// Like [`Self::find_record`], but a missing record is a 404.
    pub async fn get_record<T>(&self, executor: impl SqliteExecutor<'_>, id: i64) -> ApiResult<T>
    where
        T: DeserializeOwned + Send + Unpin + 'static,
    {
        self.find_record(executor, id)
            .await?
            .ok_or(ApiError::NotFound(self.record_name))
    }

    /// Returns the records of `ids` that exist, each once, in no particular order.
    pub async fn find_records<T>(
        &self,
        executor: impl SqliteExecutor<'_>,
        ids: &[i64],
    ) -> ApiResult<Vec<T>>
    where
        T: DeserializeOwned + Send + Unpin + 'static,
    {
        let Self {
            table, record_json, ..
        } = self;
        let sql = format!(
            "SELECT json_group_array({record_json}) FROM {table}
             WHERE id IN (SELECT value FROM json_each(?))"
        );
        let Json(records) = sqlx::query_scalar(AssertSqlSafe(sql))
            .bind(Json(ids))
            .fetch_one(executor)
            .await?;
        Ok(records)
    }

    /// Returns the first unused id of a table whose rows are never deleted.
    pub async fn get_next_id(&self, transaction: &mut WriteTransaction) -> ApiResult<i64> {
        let sql = format!("SELECT coalesce(max(id), 0) + 1 FROM {}", self.table);
        Ok(sqlx::query_scalar(AssertSqlSafe(sql))
            .fetch_one(transaction.connection())
            .await?)
    }

    /// Advances `updated_at` for a change to a child row. A missing record is a 404.
    pub async fn touch_record(&self, transaction: &mut WriteTransaction, id: i64) -> ApiResult<()> {
        let sql = format!("UPDATE {} SET updated_at = ? WHERE id = ?", self.table);
        let result = sqlx::query(AssertSqlSafe(sql))
            .bind(transaction.updated_at())
            .bind(id)
            .execute(transaction.connection())
            .await?;
        self.record_change(transaction, result.rows_affected())
    }

    /// A missing record is a 404, and one that a foreign key refers to a 409.
    pub async fn delete_record(
        &self,
        transaction: &mut WriteTransaction,
        id: i64,
    ) -> ApiResult<()> {
        let sql = format!("DELETE FROM {} WHERE id = ?", self.table);
        let result = sqlx::query(AssertSqlSafe(sql))
            .bind(id)
            .execute(transaction.connection())
            .await;
        match result {
            Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
                Err(ApiError::InUse(self.record_name))
            }
            result => self.record_change(transaction, result?.rows_affected()),
        }
    }

    fn record_change(&self, transaction: &mut WriteTransaction, row_count: u64) -> ApiResult<()> {
        if row_count == 0 {
            return Err(ApiError::NotFound(self.record_name));
        }
        transaction.mark_changed(self.resource);
        Ok(())
    }
}

/// For a statement that can break one unique index only: reports that as a duplicate `field`.
pub fn map_unique_violation(error: sqlx::Error, field: &str) -> ApiError {
    match error {
        sqlx::Error::Database(error) if error.is_unique_violation() => {
            Violation::duplicate().into_api_error(field)
        }
        error => error.into(),
    }
}
