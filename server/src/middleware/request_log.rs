use std::time::Instant;

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

use crate::rate_limit::ClientAddress;
use crate::text::build_excerpt;

const MAX_LOGGED_PATH_LENGTH: usize = 200;

/// Logs no header, query or body: they hold tokens, passwords and customers' names.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let started_at = Instant::now();
    let reply = next.call(request).await?;
    let request = reply.request();
    tracing::info!(
        target: "request",
        method = request.method().as_str(),
        path = build_excerpt(request.path(), MAX_LOGGED_PATH_LENGTH),
        status = reply.status().as_u16(),
        duration_us = started_at.elapsed().as_micros() as u64,
        client = %ClientAddress::from(request).0,
    );
    Ok(reply)
}
