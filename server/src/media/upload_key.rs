//! Recognizes an upload that is sent again with the same `Idempotency-Key`.

use std::fs::File;
use std::io::{self, Read};

use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::{AssertSqlSafe, SqliteExecutor};
use tempfile::NamedTempFile;
use tokio::task::spawn_blocking;

use crate::auth::StaffUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{OptionalIdempotencyKey, hash_request};

const READ_BUFFER_BYTES: usize = 64 * 1024;

/// The values of the columns with these names. Both are `None` for a request without a key.
#[derive(Default)]
pub struct UploadKey {
    pub idempotency_key: Option<String>,
    pub request_hash: Option<Vec<u8>>,
}

impl UploadKey {
    /// `parameters` holds everything in the request besides `file`.
    pub async fn new(
        user: &StaffUser,
        OptionalIdempotencyKey(key): OptionalIdempotencyKey,
        parameters: &impl Serialize,
        file: &NamedTempFile,
    ) -> ApiResult<Self> {
        let Some(key) = key else {
            return Ok(Self::default());
        };
        let file = file.reopen()?;
        let file_hash = spawn_blocking(|| hash_file(file)).await??;
        Ok(Self {
            idempotency_key: Some(format!("{}:{key}", user.id)),
            request_hash: Some(hash_request(&(parameters, file_hash))?),
        })
    }

    /// Returns the id of the row of `table` that an earlier request with this key created.
    pub async fn find_replayed_id(
        &self,
        executor: impl SqliteExecutor<'_>,
        table: &'static str,
    ) -> ApiResult<Option<i64>> {
        let Some(key) = &self.idempotency_key else {
            return Ok(None);
        };
        let sql = format!("SELECT id, request_hash = ? FROM {table} WHERE idempotency_key = ?");
        let row: Option<(i64, bool)> = sqlx::query_as(AssertSqlSafe(sql))
            .bind(&self.request_hash)
            .bind(key)
            .fetch_optional(executor)
            .await?;
        match row {
            None => Ok(None),
            Some((id, true)) => Ok(Some(id)),
            Some((_, false)) => Err(ApiError::IdempotencyKeyReused { order_id: None }),
        }
    }
}

fn hash_file(mut file: File) -> io::Result<Vec<u8>> {
    let mut hasher = Sha256::new();
    let mut buffer = vec![0; READ_BUFFER_BYTES];
    loop {
        match file.read(&mut buffer)? {
            0 => return Ok(hasher.finalize().to_vec()),
            byte_count => hasher.update(&buffer[..byte_count]),
        }
    }
}
