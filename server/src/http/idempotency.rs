use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use anyhow::Context;
use serde::Serialize;
use sha2::{Digest, Sha256};
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult};
use crate::validation::{FieldErrorCode, MAX_NAME_LENGTH, Violation, validate_text};

const HEADER_NAME: &str = "Idempotency-Key";

#[derive(IntoParams)]
#[into_params(names("Idempotency-Key"), parameter_in = Header)]
pub struct IdempotencyKey(
    /// Chosen by the client. Repeating a request with the same key returns the first result.
    pub String,
);

impl FromRequest for IdempotencyKey {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_header(request))
    }
}

/// Unlike `Option<IdempotencyKey>`, it rejects a key that is present but invalid.
#[derive(IntoParams)]
#[into_params(names("Idempotency-Key"), parameter_in = Header)]
pub struct OptionalIdempotencyKey(
    /// Chosen by the client. Repeating a request with the same key returns the first result.
    pub Option<String>,
);

impl FromRequest for OptionalIdempotencyKey {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(match parse_header(request) {
            Err(ApiError::IdempotencyKeyMissing) => Ok(Self(None)),
            result => result.map(|key| Self(Some(key.0))),
        })
    }
}

fn parse_header(request: &HttpRequest) -> ApiResult<IdempotencyKey> {
    let header = request
        .headers()
        .get(HEADER_NAME)
        .filter(|header| !header.is_empty());
    let key = header
        .ok_or(ApiError::IdempotencyKeyMissing)?
        .to_str()
        .map_err(|_| {
            Violation::new(FieldErrorCode::Invalid, "must be ASCII").into_api_error(HEADER_NAME)
        })?;
    validate_text(key, MAX_NAME_LENGTH).map_err(|error| error.into_api_error(HEADER_NAME))?;
    Ok(IdempotencyKey(key.to_owned()))
}

/// Hashes a parsed body, so that whitespace and key order do not make a replay look different.
pub fn hash_request(request: &impl Serialize) -> ApiResult<Vec<u8>> {
    let json = serde_json::to_vec(request).context("cannot serialize the request")?;
    Ok(Sha256::digest(json).to_vec())
}
