use std::collections::{HashMap, VecDeque};
use std::hash::{BuildHasher, RandomState};
use std::net::IpAddr;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::{Mutex as AsyncMutex, OwnedMutexGuard};

use super::{ClientAddress, RateLimit};
use crate::error::ApiResult;
use crate::text::build_unique_key;
use crate::time::{Clock, Timestamp};

/// Bounds the log at 3 MiB; past it, the oldest attempt is evicted. Each failed sign-in costs a
/// password hash, so one client cannot record this many within a window.
const MAX_LOG_LENGTH: usize = 131_072;

struct Attempt {
    key_hash: u64,
    expires_at: Timestamp,
}

/// Counts attempts in memory, so a restart clears them.
pub struct RateLimiter {
    limit: RateLimit,
    clock: Arc<dyn Clock>,
    key_hasher: RandomState,
    /// Oldest first.
    attempt_log: Mutex<VecDeque<Attempt>>,
    network_locks: Mutex<HashMap<IpAddr, Arc<AsyncMutex<()>>>>,
}

/// Allows one attempt. Dropping it leaves the attempt uncounted.
pub struct AttemptPermit<'a> {
    limiter: &'a RateLimiter,
    key_hash: u64,
    _network_guard: OwnedMutexGuard<()>,
}

impl RateLimiter {
    pub fn new(limit: RateLimit, clock: Arc<dyn Clock>) -> Self {
        Self {
            limit,
            clock,
            key_hasher: RandomState::new(),
            attempt_log: Mutex::default(),
            network_locks: Mutex::default(),
        }
    }

    /// Answers 429 if `address` has reached the limit, which is per `account_name` if one is given.
    ///
    /// An address holds one permit at a time. Its concurrent attempts therefore cannot exceed the
    /// limit, and cannot fill the password hashing queue ahead of other clients.
    pub async fn acquire_permit(
        &self,
        address: ClientAddress,
        account_name: Option<&str>,
    ) -> ApiResult<AttemptPermit<'_>> {
        let network = address.to_network();
        let key_hash = self
            .key_hasher
            .hash_one((network, account_name.map(build_unique_key)));
        let network_guard = self.get_network_lock(network).lock_owned().await;
        let now = self.clock.now();
        self.limit
            .check_attempts(&self.list_expiry_times(key_hash, now), now)?;
        Ok(AttemptPermit {
            limiter: self,
            key_hash,
            _network_guard: network_guard,
        })
    }

    /// Counts a request from `address` whatever its result, or answers 429.
    pub async fn count_request(&self, address: ClientAddress) -> ApiResult<()> {
        self.acquire_permit(address, None).await?.record_attempt();
        Ok(())
    }

    fn get_network_lock(&self, network: IpAddr) -> Arc<AsyncMutex<()>> {
        let mut network_locks = lock_mutex(&self.network_locks);
        network_locks.retain(|_, lock| Arc::strong_count(lock) > 1);
        network_locks.entry(network).or_default().clone()
    }

    fn list_expiry_times(&self, key_hash: u64, now: Timestamp) -> Vec<Timestamp> {
        let mut attempt_log = lock_mutex(&self.attempt_log);
        attempt_log.retain(|attempt| attempt.expires_at > now);
        attempt_log
            .iter()
            .filter(|attempt| attempt.key_hash == key_hash)
            .map(|attempt| attempt.expires_at)
            .collect()
    }

    fn append_attempt(&self, key_hash: u64) {
        let mut attempt_log = lock_mutex(&self.attempt_log);
        if attempt_log.len() == MAX_LOG_LENGTH {
            attempt_log.pop_front();
        }
        attempt_log.push_back(Attempt {
            key_hash,
            expires_at: self.clock.now() + self.limit.window,
        });
    }
}

impl AttemptPermit<'_> {
    pub fn record_attempt(self) {
        self.limiter.append_attempt(self.key_hash);
    }
}

fn lock_mutex<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::rate_limit::SIGN_IN_LIMIT;
    use crate::time::SystemClock;

    #[test]
    fn evicts_the_oldest_attempt_from_a_full_log() {
        let limiter = RateLimiter::new(SIGN_IN_LIMIT, Arc::new(SystemClock));

        (0..=131_072).for_each(|key_hash| limiter.append_attempt(key_hash));

        let attempt_log = lock_mutex(&limiter.attempt_log);
        assert_eq!((attempt_log.len(), attempt_log[0].key_hash), (131_072, 1));
    }

    #[tokio::test]
    async fn discards_the_locks_of_idle_addresses() {
        let limiter = RateLimiter::new(SIGN_IN_LIMIT, Arc::new(SystemClock));

        for host in 1..=100 {
            let address = ClientAddress([192, 0, 2, host].into());
            limiter.count_request(address).await.unwrap();
        }

        assert_eq!(lock_mutex(&limiter.network_locks).len(), 1);
    }
}
