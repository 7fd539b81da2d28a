mod backup;
mod backup_failures;
mod user_changes;
mod user_create;
