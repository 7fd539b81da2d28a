//! Limits Actix's `Compress` middleware to the replies that gain from it: large JSON bodies.

use actix_web::Error;
use actix_web::body::{BodySize, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{CONTENT_ENCODING, CONTENT_TYPE, HeaderValue};
use actix_web::middleware::Next;

const MIN_COMPRESSED_BYTES: u64 = 4_096;
const IDENTITY_ENCODING: &str = "identity";

/// Runs inside `Compress`, which skips any reply that already has a `Content-Encoding`.
pub async fn mark_uncompressed_reply(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let mut reply = next.call(request).await?;
    let is_json = reply
        .headers()
        .get(CONTENT_TYPE)
        .is_some_and(|value| value.as_bytes().ends_with(b"json"));
    let is_large = matches!(
        reply.response().body().size(),
        BodySize::Sized(MIN_COMPRESSED_BYTES..)
    );
    if !(is_json && is_large) {
        reply.headers_mut().insert(
            CONTENT_ENCODING,
            HeaderValue::from_static(IDENTITY_ENCODING),
        );
    }
    Ok(reply)
}

/// Runs outside `Compress` and removes the mark, since RFC 9110 reserves `identity` for requests.
pub async fn remove_identity_encoding(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let mut reply = next.call(request).await?;
    let headers = reply.headers_mut();
    if headers
        .get(CONTENT_ENCODING)
        .is_some_and(|value| value == IDENTITY_ENCODING)
    {
        headers.remove(CONTENT_ENCODING);
    }
    Ok(reply)
}
