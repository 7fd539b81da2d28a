use std::time::Duration;

use tokio::time::{Instant, sleep};

use super::DELIVERY_POLL_INTERVAL;

/// Only a failing test waits this long.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(30);
/// For a timeout or a delay that must not elapse during a test.
pub const UNREACHED_TIMEOUT: Duration = Duration::from_secs(3_600);

pub async fn wait_until(description: &str, condition: impl AsyncFn() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(
            Instant::now() < deadline,
            "timed out waiting for {description}"
        );
        sleep(Duration::from_millis(5)).await;
    }
}

/// Precedes an assertion that nothing was sent. A slow machine cannot make that assertion fail.
pub async fn wait_for_delivery_polls() {
    sleep(DELIVERY_POLL_INTERVAL * 5).await;
}
