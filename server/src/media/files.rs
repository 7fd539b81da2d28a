//! Names, locates and opens stored files. A stored file is never modified.

use std::io;
use std::path::{Path, PathBuf};

use actix_files::NamedFile;
use tempfile::{NamedTempFile, TempPath};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy)]
pub enum FileDirectory {
    Media,
    Documents,
}

impl FileDirectory {
    pub const ALL: [Self; 2] = [Self::Media, Self::Documents];

    pub fn resolve_path(self, data_directory: &Path) -> PathBuf {
        data_directory.join(match self {
            Self::Media => "media",
            Self::Documents => "documents",
        })
    }

    /// The content type follows the extension. A `name` that the server cannot have generated is
    /// a 404, so no request reaches a file outside the directory.
    pub async fn open_file(self, data_directory: &Path, name: &str) -> ApiResult<NamedFile> {
        if !is_generated_name(name) {
            return Err(ApiError::NotFound("file"));
        }
        let path = self.resolve_path(data_directory).join(name);
        match spawn_blocking(|| NamedFile::open(path)).await? {
            Err(error) if error.kind() == io::ErrorKind::NotFound => {
                Err(ApiError::NotFound("file"))
            }
            result => Ok(result?),
        }
    }
}

/// A complete file in the temporary directory. It is removed when dropped, unless it was committed.
pub struct StagedFile {
    /// The random name under which it will be stored.
    pub name: String,
    pub size_bytes: u64,
    pub(super) temp_path: TempPath,
}

impl StagedFile {
    /// Blocks until the content of `file` is on disk.
    pub fn new(file: NamedTempFile, extension: &str) -> io::Result<Self> {
        file.as_file().sync_all()?;
        Ok(Self {
            name: format!("{}.{extension}", Uuid::new_v4().simple()),
            size_bytes: file.as_file().metadata()?.len(),
            temp_path: file.into_temp_path(),
        })
    }
}

fn is_generated_name(name: &str) -> bool {
    matches!(
        name.split_once('.'),
        Some((stem, "jpg" | "png" | "pdf")) if Uuid::try_parse(stem).is_ok()
    )
}
