//! HTTP plumbing that every domain shares.

pub mod compression;
mod extractors;
mod idempotency;
pub mod router;

pub use extractors::{JsonBody, QueryParams, deserialize_or_default, deserialize_present};
pub use idempotency::{IdempotencyKey, OptionalIdempotencyKey, hash_request};
