//! The WebSocket that carries notifications and list changes to an app in the foreground.

mod connection;
mod dispatcher;
pub mod frames;
mod hub;
mod queries;
mod socket;

use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, get};

pub use hub::StreamHub;

use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::state::AppState;

/// Open the notification stream
///
/// A WebSocket of JSON text frames, for staff: `ClientFrame` in and `ServerFrame` out. The first
/// frame, within 5 s, is `subscribe`. The server sends the backlog, `ready`, and then live frames.
/// Close codes: 4400 invalid first frame; 4401 invalid token or ended session; 4408 timeout; 1013
/// reconnect with the last cursor.
#[utoipa::path(tag = "notifications", responses((status = SWITCHING_PROTOCOLS)))]
#[get("/notifications/stream")]
pub async fn open_stream(
    state: Data<AppState>,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let (response, session, messages) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::MalformedRequest(error.to_string()))?;
    let socket =
        socket::FrameSocket::new(session, messages, state.config.timings.stream_idle_timeout);
    let header_language = Language::from_accept_language(&request);
    actix_web::rt::spawn(connection::serve_connection(state, socket, header_language));
    Ok(response)
}
