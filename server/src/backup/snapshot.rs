use std::path::Path;

use anyhow::{Context, Result};
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, Connection};

use crate::database::{Database, create_private_file};

/// Copies the database, as of one read transaction, to the absolute `path`. Returns the stored
/// files that the copy names, relative to the data directory.
///
/// The copy has no auth sessions. After a restore each client must sign in again, which discards
/// the notification cursor and the `updated_since` checkpoints that are ahead of the copy.
pub async fn write_snapshot(database: &Database, path: &Path) -> Result<Vec<String>> {
    create_private_file(path)?;
    sqlx::query("VACUUM INTO ?")
        .bind(path.to_str().context("the path must be valid UTF-8")?)
        .execute(database.reader())
        .await?;

    let mut snapshot = SqliteConnectOptions::new()
        .filename(path)
        // Deletes each session's device and pending pushes, and overwrites the deleted rows.
        .foreign_keys(true)
        .pragma("secure_delete", "ON")
        .connect()
        .await?;
    sqlx::query(
        "DELETE FROM auth_sessions;
         DELETE FROM verification_codes;
         DELETE FROM verification_failures",
    )
    .execute(&mut snapshot)
    .await?;
    let relative_paths =
        sqlx::query_scalar("SELECT directory || '/' || file_name FROM stored_files")
            .fetch_all(&mut snapshot)
            .await?;
    snapshot.close().await?;
    Ok(relative_paths)
}
