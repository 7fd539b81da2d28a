//! Body and query extractors whose errors name the offending field.

use std::fmt::Display;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::error::JsonPayloadError;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer};
use serde_json::value::RawValue;

use crate::error::{ApiError, ApiResult};
use crate::validation::{FieldErrorCode, Violation};

const MAX_JSON_BYTES: usize = 1024 * 1024;

/// A JSON object body: 413 when oversized, 400 when malformed, 422 when it does not fit `T`.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = web::JsonBody::<Box<RawValue>>::new(request, payload, None, false)
            .limit(MAX_JSON_BYTES);
        Box::pin(async move {
            let json = body.await.map_err(convert_payload_error)?;
            // Serde would also fill a struct from an array, by position.
            if !json.get().starts_with('{') {
                let violation = Violation::new(FieldErrorCode::Invalid, "must be a JSON object");
                return Err(violation.into_api_error("body"));
            }
            serde_path_to_error::deserialize(&*json)
                .map(Self)
                .map_err(convert_field_error)
        })
    }
}

/// Query parameters: 422 when they do not fit `T`. A handler may take several.
pub struct QueryParams<T>(pub T);

impl<T: DeserializeOwned> FromRequest for QueryParams<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        let result = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs));
        ready(result.map(Self).map_err(convert_field_error))
    }
}

/// Deserializes a `PATCH` field, with `#[serde(default)]`: `None` means that it was not sent.
/// `null` clears an `Option<Option<T>>` field and is invalid for an `Option<T>` field.
pub fn deserialize_present<'de, T, D>(deserializer: D) -> Result<Option<T>, D::Error>
where
    T: Deserialize<'de>,
    D: Deserializer<'de>,
{
    T::deserialize(deserializer).map(Some)
}

/// Deserializes an optional field of a create request, for which `null` means the default.
pub fn deserialize_or_default<'de, T, D>(deserializer: D) -> Result<T, D::Error>
where
    T: Deserialize<'de> + Default,
    D: Deserializer<'de>,
{
    Option::deserialize(deserializer).map(Option::unwrap_or_default)
}

fn convert_payload_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { limit }
        | JsonPayloadError::OverflowKnownLength { limit, .. } => {
            ApiError::PayloadTooLarge { limit_bytes: limit }
        }
        error => ApiError::MalformedRequest(error.to_string()),
    }
}

pub(super) fn convert_field_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let path = error.path().to_string();
    let reason = error.inner().to_string();
    // Serde reports a missing field at its parent's path, and names it only in the message.
    match reason
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split_once('`'))
    {
        Some((name, _)) => Violation::new(FieldErrorCode::Required, "is required")
            .into_api_error(format!("{path}.{name}").trim_start_matches('.')),
        None => Violation::new(FieldErrorCode::Invalid, format!("is invalid: {reason}"))
            .into_api_error(&path),
    }
}
