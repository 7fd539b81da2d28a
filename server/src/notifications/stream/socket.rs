//! JSON frames over a WebSocket, with pings and timeouts.

use std::time::Duration;

use actix_ws::{AggregatedMessage, AggregatedMessageStream, CloseCode, MessageStream, Session};
use tokio::time::error::Elapsed;
use tokio::time::{Instant, timeout, timeout_at};

use super::frames::{ClientFrame, ServerFrame};
use crate::error::ApiError;

const MAX_FRAME_BYTES: usize = 4_096;

/// Why a stream ends. The discriminant is the WebSocket close code.
#[derive(Clone, Copy, Debug)]
pub enum CloseReason {
    ClientClosed = 1000,
    /// The server is stopping, cannot read the database, or has filled this stream's buffer.
    Unavailable = 1013,
    InvalidFrame = 4400,
    /// Clients sign out on this code, so it is never used for a temporary failure.
    Unauthorized = 4401,
    Timeout = 4408,
}

pub type StreamResult<T> = Result<T, CloseReason>;

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        if matches!(error, ApiError::Unauthorized | ApiError::Forbidden) {
            return Self::Unauthorized;
        }
        tracing::error!(?error, "notification stream failed");
        Self::Unavailable
    }
}

impl From<Elapsed> for CloseReason {
    fn from(_: Elapsed) -> Self {
        Self::Timeout
    }
}

impl From<actix_ws::Closed> for CloseReason {
    fn from(_: actix_ws::Closed) -> Self {
        Self::ClientClosed
    }
}

pub struct FrameSocket {
    session: Session,
    messages: AggregatedMessageStream,
    idle_timeout: Duration,
    last_received_at: Instant,
}

impl FrameSocket {
    pub fn new(session: Session, messages: MessageStream, idle_timeout: Duration) -> Self {
        Self {
            session,
            messages: messages
                .max_frame_size(MAX_FRAME_BYTES)
                .aggregate_continuations()
                .max_continuation_size(MAX_FRAME_BYTES),
            idle_timeout,
            last_received_at: Instant::now(),
        }
    }

    /// A heartbeat also sends a ping, whose pong is the client's sign of activity.
    pub async fn send_frame(&mut self, frame: &ServerFrame) -> StreamResult<()> {
        if matches!(frame, ServerFrame::Heartbeat) {
            timeout(self.idle_timeout, self.session.ping(b"")).await??;
        }
        let json = serde_json::to_string(frame).expect("a frame has only string keys");
        Ok(timeout(self.idle_timeout, self.session.text(json)).await??)
    }

    /// Returns `None` for a data frame that is not a [`ClientFrame`]. Cancellation loses no frame.
    pub async fn receive_frame(&mut self) -> StreamResult<Option<ClientFrame>> {
        loop {
            let message = timeout_at(
                self.last_received_at + self.idle_timeout,
                self.messages.recv(),
            )
            .await?
            .ok_or(CloseReason::ClientClosed)?
            .map_err(|_| CloseReason::InvalidFrame)?;
            self.last_received_at = Instant::now();
            match message {
                AggregatedMessage::Text(text) => return Ok(serde_json::from_str(&text).ok()),
                AggregatedMessage::Binary(_) => return Ok(None),
                AggregatedMessage::Ping(data) => {
                    timeout(self.idle_timeout, self.session.pong(&data)).await??
                }
                AggregatedMessage::Pong(_) => {}
                AggregatedMessage::Close(_) => return Err(CloseReason::ClientClosed),
            }
        }
    }

    pub async fn close(self, reason: CloseReason) {
        let code = CloseCode::from(reason as u16);
        // Fails only when the client has already disconnected.
        let _ = timeout(self.idle_timeout, self.session.close(Some(code.into()))).await;
    }
}
