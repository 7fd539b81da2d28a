use std::sync::Arc;

use anyhow::{Context, Result};
use tracing_appender::non_blocking::{NonBlockingBuilder, WorkerGuard};
use tracing_subscriber::EnvFilter;

use crate::config::Config;
use crate::server::ApiServer;
use crate::time::SystemClock;

const DEFAULT_LOG_FILTER: &str = "warn,granel_server=info,request=info";
const MAX_BUFFERED_LOG_LINES: usize = 4_096;

pub async fn run_command(config: Config) -> Result<()> {
    let _log_guard = start_logging()?;
    let data_directory = std::path::absolute(&config.data_directory)?;
    let server = ApiServer::bind(config, Arc::new(SystemClock)).await?;
    tracing::info!(
        address = %server.address,
        data_directory = %data_directory.display(),
        version = env!("CARGO_PKG_VERSION"),
        "listening"
    );
    server.run_until_stopped().await?;
    tracing::info!("stopped");
    Ok(())
}

/// Writes JSON lines to stderr on another thread, which drops lines when its buffer is full, so a
/// slow or failed log destination delays no request. Dropping the result flushes the buffer.
fn start_logging() -> Result<WorkerGuard> {
    let directives = std::env::var(EnvFilter::DEFAULT_ENV)
        .ok()
        .filter(|directives| !directives.is_empty())
        .unwrap_or(DEFAULT_LOG_FILTER.into());
    let filter = EnvFilter::try_new(&directives)
        .with_context(|| format!("RUST_LOG must be a log filter, got {directives:?}"))?;
    let (writer, guard) = NonBlockingBuilder::default()
        .buffered_lines_limit(MAX_BUFFERED_LOG_LINES)
        .finish(std::io::stderr());
    tracing_subscriber::fmt()
        .json()
        .with_env_filter(filter)
        .with_writer(writer)
        .init();
    Ok(guard)
}
