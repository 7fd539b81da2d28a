//! Sliding-window limits on the routes that need no token.

mod client_address;
mod limiter;

use chrono::TimeDelta;

pub use client_address::ClientAddress;
pub use limiter::RateLimiter;

use crate::error::{ApiError, ApiResult};
use crate::time::Timestamp;

/// Failed sign-ins, for one account from one client address. Other addresses are not affected, so
/// a third party cannot lock the account.
pub const SIGN_IN_LIMIT: RateLimit = RateLimit {
    max_attempt_count: 10,
    window: TimeDelta::minutes(15),
};

/// Sign-ups, password reset requests and failed reset confirmations, from one client address.
pub const SELF_SERVICE_LIMIT: RateLimit = RateLimit {
    max_attempt_count: 60,
    window: TimeDelta::hours(1),
};

#[derive(Clone, Copy)]
pub struct RateLimit {
    pub max_attempt_count: usize,
    pub window: TimeDelta,
}

impl RateLimit {
    /// Answers 429 if the limit is reached. `expiry_times` holds, for each attempt in the window,
    /// the time at which it stops counting.
    pub fn check_attempts(self, expiry_times: &[Timestamp], now: Timestamp) -> ApiResult<()> {
        match expiry_times.iter().min() {
            Some(first_expiry) if expiry_times.len() >= self.max_attempt_count => {
                let delay = first_expiry.to_datetime() - now.to_datetime();
                Err(ApiError::TooManyRequests {
                    retry_after_seconds: delay.as_seconds_f64().ceil() as u64,
                })
            }
            _ => Ok(()),
        }
    }
}
