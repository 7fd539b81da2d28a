//! The data directory, which only its owner may read.

use std::fs::{self, DirBuilder, File, OpenOptions, Permissions};
use std::io;
use std::os::unix::fs::{DirBuilderExt, OpenOptionsExt, PermissionsExt};
use std::path::Path;

const PRIVATE_DIRECTORY_MODE: u32 = 0o700;
const PRIVATE_FILE_MODE: u32 = 0o600;
const STORE_ENTRY_NAMES: [&str; 7] = [
    "granel.db",
    "granel.db-shm",
    "granel.db-wal",
    "signing.key",
    "documents",
    "media",
    "tmp",
];

/// Creates `directory` if needed, and holds an exclusive lock on it until the result is dropped.
pub(super) async fn lock_data_directory(directory: &Path) -> io::Result<File> {
    create_private_directory(directory)?;
    restrict_data_directory(directory)?;
    let handle = File::open(directory)?;
    tokio::task::spawn_blocking(move || handle.lock().map(|()| handle)).await?
}

/// Also creates missing parents. An existing `directory` is not an error.
pub fn create_private_directory(directory: &Path) -> io::Result<()> {
    DirBuilder::new()
        .recursive(true)
        .mode(PRIVATE_DIRECTORY_MODE)
        .create(directory)
}

/// Makes an existing `directory` private, such as a backup that was copied without its modes. One
/// that holds entries other than a store's keeps its mode, since other programs may need them.
pub fn restrict_data_directory(directory: &Path) -> io::Result<()> {
    for entry in fs::read_dir(directory)? {
        let entry_name = entry?.file_name();
        if !STORE_ENTRY_NAMES.iter().any(|&name| entry_name == name) {
            return Ok(());
        }
    }
    match fs::set_permissions(directory, Permissions::from_mode(PRIVATE_DIRECTORY_MODE)) {
        // Another user owns it, as with a mounted volume. The files in it are created private.
        Err(error) if error.kind() == io::ErrorKind::PermissionDenied => Ok(()),
        result => result,
    }
}

/// Fails if `path` exists.
pub fn create_private_file(path: &Path) -> io::Result<File> {
    OpenOptions::new()
        .write(true)
        .create_new(true)
        .mode(PRIVATE_FILE_MODE)
        .open(path)
}
