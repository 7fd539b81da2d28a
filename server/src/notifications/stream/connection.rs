//! One stream's protocol: subscribe, backlog, ready, live frames.

use std::convert::Infallible;
use std::sync::Arc;

use actix_web::web::Data;
use tokio::time::timeout;

use super::frames::{ClientFrame, ServerFrame};
use super::hub::Peer;
use super::queries::{BATCH_SIZE, fetch_batches};
use super::socket::{CloseReason, FrameSocket, StreamResult};
use crate::auth::Access;
use crate::auth::service::authenticate_token;
use crate::language::Language;
use crate::notifications::inbox::get_cursor_range;
use crate::notifications::preferences::save_email_language;
use crate::state::AppState;

pub async fn serve_connection(
    state: Data<AppState>,
    mut socket: FrameSocket,
    header_language: Option<Language>,
) {
    let Err(reason) = run_protocol(&state, &mut socket, header_language).await;
    socket.close(reason).await;
}

async fn run_protocol(
    state: &AppState,
    socket: &mut FrameSocket,
    header_language: Option<Language>,
) -> StreamResult<Infallible> {
    let first_frame = timeout(
        state.config.timings.subscribe_timeout,
        socket.receive_frame(),
    );
    let Some(ClientFrame::Subscribe {
        token,
        after_id,
        locale,
    }) = first_frame.await??
    else {
        return Err(CloseReason::InvalidFrame);
    };
    let session = authenticate_token(state, &token, Access::Staff).await?;
    let user_id = session
        .account
        .id()
        .user_id()
        .ok_or(CloseReason::Unauthorized)?;
    let language = locale
        .as_deref()
        .and_then(Language::from_locale)
        .or(header_language);
    if let Some(language) = language {
        spawn_language_update(state, user_id, language);
    }
    let peer = state
        .stream_hub
        .register_peer(session.id, language.unwrap_or_default());

    let cursor_range = get_cursor_range(state.database.reader(), user_id).await?;
    let last_id = match after_id {
        None => *cursor_range.end(),
        Some(id) if cursor_range.contains(&id) => send_backlog(state, socket, &peer, id).await?,
        Some(_) => {
            socket.send_frame(&ServerFrame::ResyncRequired).await?;
            *cursor_range.end()
        }
    };
    exchange_live_frames(state, socket, peer, last_id).await
}

/// Runs in its own task, so that a stream never waits for the write lock.
fn spawn_language_update(state: &AppState, user_id: i64, language: Language) {
    let database = state.database.clone();
    tokio::spawn(async move {
        if let Err(error) = save_email_language(&database, user_id, language).await {
            tracing::warn!(user_id, ?error, "cannot save the email language");
        }
    });
}

/// Sends the notifications after `last_id`, at the client's rate. Returns the new `last_id`.
async fn send_backlog(
    state: &AppState,
    socket: &mut FrameSocket,
    peer: &Peer,
    mut last_id: i64,
) -> StreamResult<i64> {
    loop {
        let cursors = [(peer.session_id.as_str(), last_id)];
        let batch = fetch_batches(state.database.reader(), &cursors, state.clock.now())
            .await?
            .remove(&0)
            .ok_or(CloseReason::Unauthorized)?;
        for notification in &batch {
            socket.send_frame(&peer.build_frame(notification)).await?;
            last_id = notification.id;
        }
        if batch.len() < BATCH_SIZE {
            return Ok(last_id);
        }
    }
}

async fn exchange_live_frames(
    state: &AppState,
    socket: &mut FrameSocket,
    peer: Arc<Peer>,
    mut last_id: i64,
) -> StreamResult<Infallible> {
    // The dispatcher continues from `last_id`, so there is no gap after the backlog.
    let mut live_frames = state.stream_hub.subscribe_peer(peer.clone(), last_id);
    loop {
        tokio::select! {
            frame = live_frames.recv() => {
                let frame = frame.ok_or(CloseReason::Unavailable)??;
                socket.send_frame(&frame).await?;
                if let ServerFrame::Notification { notification } = frame {
                    last_id = notification.id;
                }
            }
            frame = socket.receive_frame() => {
                if let Some(ClientFrame::Ack { id }) = frame? {
                    state.stream_hub.queue_acknowledgement(peer.clone(), id.min(last_id)).await;
                }
            }
        }
    }
}
