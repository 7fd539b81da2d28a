//! Consistent copies of a running store. A backup is itself a data directory.

mod file_lock;
mod snapshot;

use std::fs::{self, File};
use std::io;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result, ensure};

pub use file_lock::{lock_stored_files, remove_file_after_backup};

use crate::database::{
    DATABASE_FILE_NAME, Database, create_private_directory, create_private_file,
    restrict_data_directory,
};
use crate::media::files::FileDirectory;

/// Holds a backup until it is complete. No command opens a data directory that contains it.
pub const STAGING_DIRECTORY_NAME: &str = "incomplete-backup";

#[derive(Default)]
pub struct BackupSummary {
    pub copied_file_count: usize,
    /// Files that the database names and the store itself lacks.
    pub missing_paths: Vec<PathBuf>,
}

/// `output_directory` must be empty or absent. A failed copy leaves it so.
pub async fn create_backup(
    database: &Database,
    data_directory: &Path,
    output_directory: &Path,
) -> Result<BackupSummary> {
    let is_new = !output_directory.try_exists()?;
    ensure!(
        is_new || fs::read_dir(output_directory)?.next().is_none(),
        "the directory must be empty"
    );
    create_private_directory(output_directory)?;
    restrict_data_directory(output_directory)?;
    let result = write_backup(database, data_directory, output_directory).await;
    if result.is_err() && is_new {
        // The error to report is the backup's.
        let _ = fs::remove_dir(output_directory);
    }
    result
}

async fn write_backup(
    database: &Database,
    data_directory: &Path,
    output_directory: &Path,
) -> Result<BackupSummary> {
    let staging_directory = tempfile::Builder::new()
        .prefix(STAGING_DIRECTORY_NAME)
        .rand_bytes(0)
        .tempdir_in(output_directory.canonicalize()?)?;
    let staging_path = staging_directory.path();

    let _file_locks = lock_stored_files(data_directory)?;
    let relative_paths = snapshot::write_snapshot(database, &staging_path.join(DATABASE_FILE_NAME))
        .await
        .context("cannot copy the database")?;
    let summary = copy_stored_files(&relative_paths, data_directory, staging_path)?;

    // From here on, a failure leaves the staging directory, which marks the backup as incomplete.
    let staging_path = staging_directory.keep();
    for entry in fs::read_dir(&staging_path)?.collect::<io::Result<Vec<_>>>()? {
        File::open(entry.path())?.sync_all()?;
        fs::rename(entry.path(), output_directory.join(entry.file_name()))?;
    }
    fs::remove_dir(staging_path)?;
    File::open(output_directory)?.sync_all()?;
    Ok(summary)
}

fn copy_stored_files(
    relative_paths: &[String],
    source_directory: &Path,
    target_directory: &Path,
) -> Result<BackupSummary> {
    for directory in FileDirectory::ALL {
        create_private_directory(&directory.resolve_path(target_directory))?;
    }
    let mut summary = BackupSummary::default();
    for relative_path in relative_paths {
        let source_path = source_directory.join(relative_path);
        if source_path.try_exists()? {
            copy_file(&source_path, &target_directory.join(relative_path))
                .with_context(|| format!("cannot copy {source_path:?}"))?;
            summary.copied_file_count += 1;
        } else {
            summary.missing_paths.push(source_path);
        }
    }
    Ok(summary)
}

fn copy_file(source_path: &Path, target_path: &Path) -> io::Result<()> {
    let mut target = create_private_file(target_path)?;
    io::copy(&mut File::open(source_path)?, &mut target)?;
    target.sync_all()
}
