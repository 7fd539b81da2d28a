//! Keeps stored files consistent with the rows that refer to them.
//!
//! A file is durable before its row commits, and is removed only after the commit that deletes its
//! row. Around either commit, an empty marker with the file's name is in the temporary directory.
//! After a crash only marked files are checked, so starting with a missing or older database
//! removes nothing else.

use std::io;
use std::path::{Path, PathBuf};

use tokio::fs;
use tokio::task::spawn_blocking;

use super::files::{FileDirectory, StagedFile};
use crate::backup::remove_file_after_backup;
use crate::database::{WriteTransaction, create_private_directory};
use crate::error::ApiResult;
use crate::http::TEMP_DIRECTORY_NAME;
use crate::state::AppState;

/// The files of one directory that a transaction adds and removes.
#[must_use]
pub struct FileChanges {
    directory: PathBuf,
    temp_directory: PathBuf,
    added_files: Vec<StagedFile>,
    removed_names: Vec<String>,
}

impl FileChanges {
    pub fn new(state: &AppState, directory: FileDirectory) -> Self {
        let data_directory = &state.config.data_directory;
        Self {
            directory: directory.resolve_path(data_directory),
            temp_directory: data_directory.join(TEMP_DIRECTORY_NAME),
            added_files: Vec::new(),
            removed_names: Vec::new(),
        }
    }

    pub fn add_file(mut self, file: StagedFile) -> Self {
        self.added_files.push(file);
        self
    }

    pub fn remove_file(mut self, name: String) -> Self {
        self.removed_names.push(name);
        self
    }

    /// Commits `transaction` together with the files. It runs in its own task, so a client's
    /// disconnect cannot interrupt it.
    pub async fn commit_with(self, transaction: WriteTransaction) -> ApiResult<()> {
        tokio::spawn(self.apply_changes(transaction)).await?
    }

    async fn apply_changes(mut self, transaction: WriteTransaction) -> ApiResult<()> {
        let added_names: Vec<String> = self
            .added_files
            .iter()
            .map(|file| file.name.clone())
            .collect();
        let marked_names = [added_names.as_slice(), &self.removed_names].concat();
        let result = async {
            self.create_markers(&marked_names).await?;
            self.persist_added_files().await?;
            transaction.commit().await
        }
        .await;

        let unreferenced_names = match result {
            Ok(()) => self.removed_names,
            Err(_) => added_names,
        };
        for name in unreferenced_names {
            discard_file(&self.directory.join(name)).await;
        }
        for name in marked_names {
            discard_file(&self.temp_directory.join(name)).await;
        }
        result
    }

    async fn create_markers(&self, names: &[String]) -> io::Result<()> {
        create_private_directory(&self.temp_directory)?;
        for name in names {
            fs::write(self.temp_directory.join(name), []).await?;
        }
        Ok(())
    }

    async fn persist_added_files(&mut self) -> io::Result<()> {
        if self.added_files.is_empty() {
            return Ok(());
        }
        if !fs::try_exists(&self.directory).await? {
            create_private_directory(&self.directory)?;
            sync_directory(&self.directory.join("..")).await?;
        }
        for file in self.added_files.drain(..) {
            file.temp_path.persist(self.directory.join(file.name))?;
        }
        sync_directory(&self.directory).await
    }
}

/// Empties the temporary directory, and removes each marked file that no row refers to. It runs
/// before the server accepts requests.
pub async fn remove_stray_files(state: &AppState) -> ApiResult<()> {
    let data_directory = &state.config.data_directory;
    let mut entries = match fs::read_dir(data_directory.join(TEMP_DIRECTORY_NAME)).await {
        Err(error) if error.kind() == io::ErrorKind::NotFound => return Ok(()),
        result => result?,
    };
    while let Some(entry) = entries.next_entry().await? {
        // The write lock excludes another process that is between a file's rename and its commit.
        let mut transaction = state.database.begin_write().await?;
        let name = entry.file_name();
        let is_referenced: bool =
            sqlx::query_scalar("SELECT EXISTS (SELECT 1 FROM stored_files WHERE file_name = ?)")
                .bind(name.to_str())
                .fetch_one(transaction.connection())
                .await?;
        if !is_referenced {
            for directory in FileDirectory::ALL {
                discard_file(&directory.resolve_path(data_directory).join(&name)).await;
            }
        }
        discard_file(&entry.path()).await;
    }
    Ok(())
}

async fn sync_directory(path: &Path) -> io::Result<()> {
    fs::File::open(path).await?.sync_all().await
}

/// Removes `path` if it exists. A failure only wastes disk space, so it is logged, not returned.
async fn discard_file(path: &Path) {
    let owned_path = path.to_owned();
    let removal = spawn_blocking(move || remove_file_after_backup(&owned_path));
    if let Ok(Err(error)) = removal.await
        && error.kind() != io::ErrorKind::NotFound
    {
        tracing::warn!(?path, %error, "cannot remove the file");
    }
}
