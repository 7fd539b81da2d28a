//! What the open streams share: the dispatcher, the acknowledgement writer and the peer list.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError, Weak};
use std::time::Duration;

use tokio::sync::mpsc;

use super::dispatcher::{Command, Dispatcher, Subscription};
use super::frames::ServerFrame;
use super::socket::StreamResult;
use crate::database::Database;
use crate::language::Language;
use crate::notifications::acknowledgements::save_acknowledgements;
use crate::notifications::inbox::StoredNotification;
use crate::time::Clock;

/// A stream whose buffer overflows is closed, and its client reconnects with its cursor.
const FRAME_BUFFER_CAPACITY: usize = 512;
const ACKNOWLEDGEMENT_QUEUE_CAPACITY: usize = 16_384;
const ACKNOWLEDGEMENT_WRITE_INTERVAL: Duration = Duration::from_millis(100);

/// An authenticated stream. Its auth session counts as connected while any reference exists, and
/// a queued acknowledgement holds one, so the relay waits for it even after the socket closes.
pub struct Peer {
    pub session_id: String,
    language: Language,
}

impl Peer {
    pub fn build_frame(&self, stored: &StoredNotification) -> ServerFrame {
        ServerFrame::Notification {
            notification: stored.to_notification(self.language, &self.session_id),
        }
    }
}

pub struct StreamHub {
    peers: Mutex<Vec<Weak<Peer>>>,
    command_sender: mpsc::UnboundedSender<Command>,
    acknowledgement_sender: mpsc::Sender<(Arc<Peer>, i64)>,
}

impl StreamHub {
    /// Spawns the hub's tasks, which end when it is dropped.
    pub fn start(database: Database, clock: Arc<dyn Clock>, heartbeat_interval: Duration) -> Self {
        let (command_sender, commands) = mpsc::unbounded_channel();
        let (acknowledgement_sender, acknowledgements) =
            mpsc::channel(ACKNOWLEDGEMENT_QUEUE_CAPACITY);
        let dispatcher = Dispatcher::new(database.clone(), clock);
        tokio::spawn(dispatcher.run_until_stopped(commands, heartbeat_interval));
        tokio::spawn(write_acknowledgements(database, acknowledgements));
        Self {
            peers: Mutex::default(),
            command_sender,
            acknowledgement_sender,
        }
    }

    pub fn list_connected_session_ids(&self) -> Vec<String> {
        self.lock_peers()
            .iter()
            .filter_map(|peer| Some(peer.upgrade()?.session_id.clone()))
            .collect()
    }

    /// Closes the streams of ended auth sessions now, instead of before their next frame.
    pub fn recheck_sessions(&self) {
        self.send_command(Command::RecheckSessions);
    }

    /// Closes every stream, and any that is opened later.
    pub fn close_streams(&self) {
        self.send_command(Command::Stop);
    }

    pub(super) fn register_peer(&self, session_id: String, language: Language) -> Arc<Peer> {
        let peer = Arc::new(Peer {
            session_id,
            language,
        });
        let mut peers = self.lock_peers();
        peers.retain(|peer| peer.strong_count() > 0);
        peers.push(Arc::downgrade(&peer));
        peer
    }

    /// The result yields `ready`, then each notification after `last_id` and every other live frame.
    pub(super) fn subscribe_peer(
        &self,
        peer: Arc<Peer>,
        last_id: i64,
    ) -> mpsc::Receiver<StreamResult<ServerFrame>> {
        let (frame_sender, frames) = mpsc::channel(FRAME_BUFFER_CAPACITY);
        self.send_command(Command::Subscribe(Subscription {
            peer,
            last_id,
            frame_sender,
        }));
        frames
    }

    pub(super) async fn queue_acknowledgement(&self, peer: Arc<Peer>, notification_id: i64) {
        // Fails only while the process exits.
        let _ = self
            .acknowledgement_sender
            .send((peer, notification_id))
            .await;
    }

    fn send_command(&self, command: Command) {
        // Fails only after `close_streams`. Dropping a subscription closes its stream.
        let _ = self.command_sender.send(command);
    }

    fn lock_peers(&self) -> MutexGuard<'_, Vec<Weak<Peer>>> {
        self.peers.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Every stream acknowledges every order, so one transaction each would hold up the next order.
async fn write_acknowledgements(database: Database, mut queue: mpsc::Receiver<(Arc<Peer>, i64)>) {
    let mut batch = Vec::new();
    while queue
        .recv_many(&mut batch, ACKNOWLEDGEMENT_QUEUE_CAPACITY)
        .await
        > 0
    {
        let mut last_shown_ids = HashMap::new();
        for (peer, id) in &batch {
            let last_id = last_shown_ids
                .entry(peer.session_id.as_str())
                .or_insert(*id);
            *last_id = (*id).max(*last_id);
        }
        if let Err(error) = save_acknowledgements(&database, &last_shown_ids).await {
            tracing::warn!(?error, "cannot save acknowledgements");
        }
        batch.clear();
        tokio::time::sleep(ACKNOWLEDGEMENT_WRITE_INTERVAL).await;
    }
}
