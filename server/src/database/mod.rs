//! The SQLite database: a pool of read-only connections and one write connection.

mod directory;
mod paging;
mod records;
mod transaction;

use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, bail, ensure};
use sqlx::SqlitePool;
use sqlx::migrate::MigrateError;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};
use tokio::sync::broadcast;

pub use directory::{create_private_directory, create_private_file, restrict_data_directory};
pub use paging::{ListQuery, Page, PageParams, parse_search_terms};
pub use records::{RawRecord, RecordSource, SortOrder, map_unique_violation};
pub use transaction::{ChangedResource, WriteTransaction};

use self::directory::lock_data_directory;
use crate::backup::STAGING_DIRECTORY_NAME;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::time::Clock;

pub const DATABASE_FILE_NAME: &str = "granel.db";
const READ_CONNECTION_COUNT: u32 = 4;
const CHANGE_CHANNEL_CAPACITY: usize = 1_024;

#[derive(Clone)]
pub struct Database {
    read_pool: SqlitePool,
    write_pool: SqlitePool,
    write_timeout: Duration,
    clock: Arc<dyn Clock>,
    change_sender: broadcast::Sender<ChangedResource>,
}

impl Database {
    /// Creates the data directory and the database if needed, and applies pending migrations.
    pub async fn open(config: &Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let directory = &config.data_directory;
        let path = directory.join(DATABASE_FILE_NAME);
        // SQLx takes no migration lock on SQLite, and two commands may start at once.
        let _migration_lock = lock_data_directory(directory)
            .await
            .with_context(|| format!("cannot open GRANEL_DATA_DIR {directory:?}"))?;
        ensure!(
            !directory.join(STAGING_DIRECTORY_NAME).try_exists()?,
            "GRANEL_DATA_DIR {directory:?} holds an incomplete backup"
        );
        if !path.try_exists()? {
            // SQLite would create the database world-readable. Its journal files inherit this mode.
            create_private_file(&path)
                .with_context(|| format!("cannot write to GRANEL_DATA_DIR {directory:?}"))?;
        }

        let options = SqliteConnectOptions::new()
            .filename(&path)
            .busy_timeout(config.write_timeout);
        let write_options = options
            .clone()
            .journal_mode(SqliteJournalMode::Wal)
            .synchronous(SqliteSynchronous::Full)
            // Otherwise a large import writes its changed pages several times before it commits.
            .pragma("cache_spill", "OFF")
            .foreign_keys(true);
        let write_pool = build_pool(1, write_options);
        apply_migrations(&write_pool, &path).await?;

        Ok(Self {
            read_pool: build_pool(READ_CONNECTION_COUNT, options.read_only(true)),
            write_pool,
            write_timeout: config.write_timeout,
            clock,
            change_sender: broadcast::Sender::new(CHANGE_CHANNEL_CAPACITY),
        })
    }

    /// Like [`Self::open`], but a mistyped `GRANEL_DATA_DIR` is an error instead of an empty store.
    pub async fn open_existing(config: &Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let directory = &config.data_directory;
        std::fs::metadata(directory.join(DATABASE_FILE_NAME)).with_context(|| {
            format!("cannot find {DATABASE_FILE_NAME} in GRANEL_DATA_DIR {directory:?}")
        })?;
        Self::open(config, clock).await
    }

    pub fn reader(&self) -> &SqlitePool {
        &self.read_pool
    }

    /// Waits for this process's write connection, then for SQLite's write lock.
    pub async fn begin_write(&self) -> ApiResult<WriteTransaction> {
        let begin = self.write_pool.begin_with("BEGIN IMMEDIATE");
        let transaction = tokio::time::timeout(self.write_timeout, begin)
            .await
            .map_err(|_| ApiError::StoreBusy)??;
        WriteTransaction::new(transaction, self.clock.now(), self.change_sender.clone()).await
    }

    /// Receives what each write transaction of this process changed, after its commit.
    pub fn subscribe_to_changes(&self) -> broadcast::Receiver<ChangedResource> {
        self.change_sender.subscribe()
    }

    /// The write connection closes last, which checkpoints the write-ahead log.
    pub async fn close(&self) {
        self.read_pool.close().await;
        self.write_pool.close().await;
    }
}

fn build_pool(connection_count: u32, options: SqliteConnectOptions) -> SqlitePool {
    // A connection to a local file does not go stale, and keeping it keeps its statement cache.
    SqlitePoolOptions::new()
        .max_connections(connection_count)
        .test_before_acquire(false)
        .idle_timeout(None)
        .max_lifetime(None)
        .connect_lazy_with(options.pragma("temp_store", "MEMORY"))
}

async fn apply_migrations(write_pool: &SqlitePool, path: &Path) -> anyhow::Result<()> {
    let error: anyhow::Error = match sqlx::migrate!().run(write_pool).await {
        Ok(()) => return Ok(()),
        Err(MigrateError::VersionMissing(version)) => bail!(
            "the database {path:?} is from a newer release: granel-server {} lacks its migration \
             {version}. Run the newer release, or restore a backup taken before the upgrade",
            env!("CARGO_PKG_VERSION")
        ),
        Err(MigrateError::Execute(error)) => ApiError::from(error).into(),
        Err(error) => error.into(),
    };
    Err(error.context(format!(
        "cannot open or migrate the database {path:?} in GRANEL_DATA_DIR"
    )))
}
