//! HTTP plumbing that every domain shares.

pub mod compression;
mod extractors;
mod idempotency;
mod multipart;
pub mod router;

pub use extractors::{JsonBody, QueryParams, deserialize_or_default, deserialize_present};
pub use idempotency::{IdempotencyKey, OptionalIdempotencyKey, hash_request};
pub use multipart::{FILE_FIELD, FileForm, MultipartBody, TEMP_DIRECTORY_NAME, create_temp_file};
