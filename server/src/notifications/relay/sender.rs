//! Sends one channel's queue. A delivery stays in the database until its outcome is stored.

use std::sync::Arc;

use chrono::TimeDelta;
use tokio::sync::broadcast;
use tokio::task::JoinSet;

use super::gorush::{PushOutcome, RelayClient};
use super::queries::{self, Delivery};
use crate::database::{ChangedResource, WriteTransaction};
use crate::devices::queries::delete_device_by_token;
use crate::error::ApiResult;
use crate::notifications::acknowledgements::delete_email_deliveries;
use crate::notifications::models::PushChannel;
use crate::state::AppState;

const MAX_CONCURRENT_REQUESTS: usize = 8;
const INITIAL_RETRY_DELAY_SECONDS: i64 = 2;
const MAX_RETRY_DELAY_SECONDS: i64 = 3_600;
const MAX_DELIVERY_AGE: TimeDelta = TimeDelta::hours(24);

/// Doubles from 2 s to 1 hour. `previous_failure_count` is 0 after the first attempt.
pub fn calculate_retry_delay(previous_failure_count: u32) -> TimeDelta {
    let seconds =
        INITIAL_RETRY_DELAY_SECONDS.saturating_mul(2_i64.saturating_pow(previous_failure_count));
    TimeDelta::seconds(seconds.min(MAX_RETRY_DELAY_SECONDS))
}

struct Attempt {
    delivery: Delivery,
    /// `None` if the delivery was older than `MAX_DELIVERY_AGE`, and so was not sent.
    outcome: Option<PushOutcome>,
}

pub struct RelaySender {
    state: Arc<AppState>,
    client: RelayClient,
    channel: PushChannel,
    running_attempts: JoinSet<Attempt>,
    finished_attempts: Vec<Attempt>,
    /// The deliveries of `running_attempts` and `finished_attempts`.
    in_flight_ids: Vec<i64>,
}

impl RelaySender {
    pub fn new(state: Arc<AppState>, client: RelayClient, channel: PushChannel) -> Self {
        Self {
            state,
            client,
            channel,
            running_attempts: JoinSet::new(),
            finished_attempts: Vec::new(),
            in_flight_ids: Vec::new(),
        }
    }

    pub async fn run_until_aborted(mut self) {
        let mut changes = self.state.database.subscribe_to_changes();
        loop {
            if let Err(error) = self.process_queue().await {
                tracing::error!(?error, channel = ?self.channel, "cannot process the push queue");
            }
            tokio::select! {
                Some(Ok(attempt)) = self.running_attempts.join_next() => {
                    self.finished_attempts.push(attempt);
                }
                () = wait_for_notifications(&mut changes) => {}
                () = tokio::time::sleep(self.state.config.timings.delivery_poll_interval) => {}
            }
        }
    }

    async fn process_queue(&mut self) -> ApiResult<()> {
        while let Some(attempt) = self.running_attempts.try_join_next() {
            self.finished_attempts.push(attempt?);
        }
        if !self.finished_attempts.is_empty() {
            self.save_finished_attempts().await?;
        }
        self.start_due_attempts().await
    }

    /// Keeps the attempts if the write fails, so that a busy database causes no second push.
    async fn save_finished_attempts(&mut self) -> ApiResult<()> {
        let mut transaction = self.state.database.begin_write().await?;
        for attempt in &self.finished_attempts {
            save_attempt(&mut transaction, attempt).await?;
        }
        transaction.commit().await?;
        for attempt in self.finished_attempts.drain(..) {
            self.in_flight_ids.retain(|&id| id != attempt.delivery.id);
        }
        Ok(())
    }

    async fn start_due_attempts(&mut self) -> ApiResult<()> {
        let limit = MAX_CONCURRENT_REQUESTS - self.in_flight_ids.len();
        let deliveries =
            queries::list_due_deliveries(&self.state, self.channel, &self.in_flight_ids, limit)
                .await?;
        for delivery in deliveries {
            let client = self.client.clone();
            let is_expired = delivery.created_at + MAX_DELIVERY_AGE < self.state.clock.now();
            self.in_flight_ids.push(delivery.id);
            self.running_attempts.spawn(async move {
                let outcome = if is_expired {
                    None
                } else {
                    Some(client.send_push(&delivery).await)
                };
                Attempt { delivery, outcome }
            });
        }
        Ok(())
    }
}

async fn save_attempt(transaction: &mut WriteTransaction, attempt: &Attempt) -> ApiResult<()> {
    let Attempt { delivery, outcome } = attempt;
    match outcome {
        Some(PushOutcome::Accepted) => {
            queries::mark_delivery_accepted(transaction, delivery.id).await?;
            delete_email_deliveries(transaction, &[delivery.notification.id]).await
        }
        Some(PushOutcome::TokenUnregistered) => {
            delete_device_by_token(transaction, &delivery.token).await
        }
        Some(PushOutcome::Failed) => {
            let delay = calculate_retry_delay(delivery.failure_count);
            queries::schedule_retry(transaction, delivery.id, delay).await
        }
        None => queries::delete_delivery(transaction, delivery.id).await,
    }
}

/// Also returns when `changes` has lagged, since the lost changes may include notifications.
async fn wait_for_notifications(changes: &mut broadcast::Receiver<ChangedResource>) {
    while let Ok(resource) = changes.recv().await {
        if resource == ChangedResource::Notifications {
            return;
        }
    }
}
