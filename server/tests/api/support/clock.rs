use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use granel_server::time::{Clock, Timestamp};

/// Runs at the system clock's rate, with an offset that a test controls.
#[derive(Default)]
pub struct TestClock {
    offset: Mutex<TimeDelta>,
}

impl TestClock {
    pub fn set_time(&self, rfc3339_time: &str) {
        let time: DateTime<Utc> = rfc3339_time.parse().unwrap();
        *self.offset.lock().unwrap() = time - Utc::now();
    }

    pub fn advance_time(&self, delta: TimeDelta) {
        *self.offset.lock().unwrap() += delta;
    }
}

impl Clock for TestClock {
    fn now(&self) -> Timestamp {
        (Utc::now() + *self.offset.lock().unwrap()).into()
    }
}
