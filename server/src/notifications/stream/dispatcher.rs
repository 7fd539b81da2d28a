//! The one task that feeds every live stream. A commit only wakes it: what it sends comes from the
//! database, by each stream's cursor, with one query for all streams.

use std::collections::BTreeSet;
use std::sync::Arc;
use std::time::Duration;

use tokio::sync::{broadcast, mpsc};
use tokio::time::{Instant, MissedTickBehavior};

use super::frames::ServerFrame;
use super::hub::Peer;
use super::queries::{BATCH_SIZE, fetch_batches};
use super::socket::{CloseReason, StreamResult};
use crate::database::{ChangedResource, Database};
use crate::error::ApiResult;
use crate::notifications::inbox::StoredNotification;
use crate::time::Clock;

pub enum Command {
    Subscribe(Subscription),
    RecheckSessions,
    Stop,
}

/// Dropping it closes its stream, after the frames that are already buffered.
pub struct Subscription {
    pub peer: Arc<Peer>,
    pub last_id: i64,
    pub frame_sender: mpsc::Sender<StreamResult<ServerFrame>>,
}

/// The `queue_*` methods return `false` if the stream has closed or its buffer is full.
impl Subscription {
    fn queue_frame(&self, frame: ServerFrame) -> bool {
        self.frame_sender.try_send(Ok(frame)).is_ok()
    }

    fn queue_notifications(&mut self, batch: &[StoredNotification]) -> bool {
        self.last_id = batch.last().map_or(self.last_id, |stored| stored.id);
        batch
            .iter()
            .all(|stored| self.queue_frame(self.peer.build_frame(stored)))
    }

    fn close(self, reason: CloseReason) {
        // With a full buffer the stream closes as `Unavailable` instead.
        let _ = self.frame_sender.try_send(Err(reason));
    }
}

pub struct Dispatcher {
    database: Database,
    clock: Arc<dyn Clock>,
    subscriptions: Vec<Subscription>,
}

impl Dispatcher {
    pub fn new(database: Database, clock: Arc<dyn Clock>) -> Self {
        Self {
            database,
            clock,
            subscriptions: Vec::new(),
        }
    }

    pub async fn run_until_stopped(
        mut self,
        mut commands: mpsc::UnboundedReceiver<Command>,
        heartbeat_interval: Duration,
    ) {
        let mut changes = self.database.subscribe_to_changes();
        let mut heartbeats =
            tokio::time::interval_at(Instant::now() + heartbeat_interval, heartbeat_interval);
        heartbeats.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            let mut shared_frames = Vec::new();
            tokio::select! {
                command = commands.recv() => match command {
                    Some(Command::Subscribe(subscription)) => self.add_subscription(subscription),
                    Some(Command::RecheckSessions) => {}
                    Some(Command::Stop) | None => return,
                },
                resources = receive_changes(&mut changes) => {
                    for resource in resources {
                        shared_frames.push(ServerFrame::Changed { resource });
                    }
                }
                _ = heartbeats.tick() => shared_frames.push(ServerFrame::Heartbeat),
            }
            if let Err(error) = self.dispatch_notifications().await {
                tracing::error!(?error, "cannot read notifications; closing every stream");
                self.subscriptions.clear();
            }
            for frame in shared_frames {
                self.subscriptions
                    .retain(|subscription| subscription.queue_frame(frame.clone()));
            }
        }
    }

    /// `ready` is sent from here, so a client that has received it misses no `changed` frame.
    fn add_subscription(&mut self, subscription: Subscription) {
        let last_id = subscription.last_id;
        if subscription.queue_frame(ServerFrame::Ready { last_id }) {
            self.subscriptions.push(subscription);
        }
    }

    /// Closes the streams whose auth session has ended, and brings the others up to date.
    async fn dispatch_notifications(&mut self) -> ApiResult<()> {
        let mut has_more = !self.subscriptions.is_empty();
        while has_more {
            let cursors: Vec<(&str, i64)> = self
                .subscriptions
                .iter()
                .map(|subscription| (subscription.peer.session_id.as_str(), subscription.last_id))
                .collect();
            let batches = fetch_batches(self.database.reader(), &cursors, self.clock.now()).await?;
            has_more = batches.values().any(|batch| batch.len() == BATCH_SIZE);

            let subscriptions = std::mem::take(&mut self.subscriptions);
            for (index, mut subscription) in subscriptions.into_iter().enumerate() {
                let Some(batch) = batches.get(&index) else {
                    subscription.close(CloseReason::Unauthorized);
                    continue;
                };
                if subscription.queue_notifications(batch) {
                    self.subscriptions.push(subscription);
                }
            }
        }
        Ok(())
    }
}

/// Waits for a change, and merges it with those already queued.
async fn receive_changes(
    changes: &mut broadcast::Receiver<ChangedResource>,
) -> BTreeSet<ChangedResource> {
    let mut received = vec![changes.recv().await.ok()];
    while !changes.is_empty() {
        received.push(changes.try_recv().ok());
    }
    // An error means that the receiver lagged, so any resource may have changed.
    let resources: Option<BTreeSet<_>> = received.into_iter().collect();
    resources.unwrap_or_else(|| ChangedResource::ALL.into())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn reports_an_overwritten_change_after_the_receiver_lags() {
        let (sender, mut changes) = broadcast::channel(1);
        sender.send(ChangedResource::Brands).unwrap();
        sender.send(ChangedResource::Orders).unwrap();

        let resources = receive_changes(&mut changes).await;

        assert!(resources.contains(&ChangedResource::Brands));
    }
}
