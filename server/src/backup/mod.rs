//! Consistent copies of a running store.

mod file_lock;

pub use file_lock::remove_file_after_backup;
