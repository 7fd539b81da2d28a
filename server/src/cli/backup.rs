use std::path::Path;
use std::sync::Arc;

use anyhow::{Context, Result, bail};

use crate::backup::create_backup;
use crate::config::Config;
use crate::database::Database;
use crate::time::SystemClock;

pub async fn run_command(output_directory: &Path, config: &Config) -> Result<()> {
    let database = Database::open_existing(config, Arc::new(SystemClock)).await?;
    let result = create_backup(&database, &config.data_directory, output_directory).await;
    database.close().await;
    let summary =
        result.with_context(|| format!("cannot write a backup to {output_directory:?}"))?;

    if let Some(path) = summary.missing_paths.first() {
        bail!(
            "{} file(s) that the database names are missing from the store, such as {path:?}; \
             the backup in {output_directory:?} holds everything else",
            summary.missing_paths.len()
        );
    }
    println!(
        "Backed up the database and {} file(s) to {}",
        summary.copied_file_count,
        output_directory.display()
    );
    Ok(())
}
