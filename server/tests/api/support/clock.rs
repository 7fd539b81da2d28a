use std::sync::{Mutex, OnceLock};

use chrono::{DateTime, TimeDelta, Utc};
use granel_server::time::{Clock, Timestamp};

/// Runs at the system clock's rate, with an offset that a test controls.
#[derive(Default)]
pub struct TestClock {
    offset: Mutex<TimeDelta>,
    frozen_at: OnceLock<DateTime<Utc>>,
}

impl TestClock {
    pub fn set_time(&self, rfc3339_time: &str) {
        let time: DateTime<Utc> = rfc3339_time.parse().unwrap();
        *self.offset.lock().unwrap() = time - self.get_base_time();
    }

    pub fn advance_time(&self, delta: TimeDelta) {
        *self.offset.lock().unwrap() += delta;
    }

    /// From here on, only [`Self::set_time`] and [`Self::advance_time`] change the time.
    pub fn freeze_time(&self) {
        self.frozen_at.get_or_init(Utc::now);
    }

    fn get_base_time(&self) -> DateTime<Utc> {
        self.frozen_at.get().copied().unwrap_or_else(Utc::now)
    }
}

impl Clock for TestClock {
    fn now(&self) -> Timestamp {
        (self.get_base_time() + *self.offset.lock().unwrap()).into()
    }
}
