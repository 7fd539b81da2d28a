//! Keeps the files that a backup's database snapshot names from being removed before their copy.

use std::fs::{self, File, TryLockError};
use std::io;
use std::path::Path;

use crate::media::files::FileDirectory;

/// Defers each [`remove_file_after_backup`], in any process, until the result is dropped.
pub fn lock_stored_files(data_directory: &Path) -> io::Result<Vec<File>> {
    let mut locks = Vec::new();
    for path in FileDirectory::ALL.map(|directory| directory.resolve_path(data_directory)) {
        if path.try_exists()? {
            let directory = File::open(path)?;
            directory.lock()?;
            locks.push(directory);
        }
    }
    Ok(locks)
}

/// Removes a stored file at once or, while a backup holds the lock on its directory, on another
/// thread when that backup ends.
pub fn remove_file_after_backup(path: &Path) -> io::Result<()> {
    let directory = File::open(path.parent().ok_or(io::ErrorKind::InvalidInput)?)?;
    match directory.try_lock_shared() {
        Ok(()) => fs::remove_file(path),
        Err(TryLockError::WouldBlock) => {
            let path = path.to_owned();
            std::thread::Builder::new().spawn(move || {
                if let Err(error) = directory
                    .lock_shared()
                    .and_then(|()| fs::remove_file(&path))
                {
                    tracing::warn!(?path, %error, "cannot remove the file");
                }
            })?;
            Ok(())
        }
        Err(TryLockError::Error(error)) => Err(error),
    }
}
