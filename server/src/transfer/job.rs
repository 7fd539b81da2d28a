//! Keeps imports and exports from delaying other requests.

use anyhow::Context;
use tokio::runtime::Handle;
use tokio::sync::Semaphore;

use crate::error::ApiResult;

/// A job holds a whole file in memory and one of the few read connections.
const MAX_CONCURRENT_JOBS: usize = 2;

static JOB_PERMITS: Semaphore = Semaphore::const_new(MAX_CONCURRENT_JOBS);

/// Runs `job` on a blocking thread, since it computes for seconds between its queries. Once
/// started, it finishes even if the client disconnects.
pub async fn run_job<T: Send + 'static>(
    job: impl AsyncFnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let permit = JOB_PERMITS
        .acquire()
        .await
        .context("JOB_PERMITS is closed")?;
    tokio::task::spawn_blocking(move || {
        let _permit = permit;
        Handle::current().block_on(job())
    })
    .await?
}
