//! The body extractor of every upload route.

use std::io::{self, Seek};
use std::path::Path;
use std::time::Duration;

use actix_multipart::{Field, Multipart, MultipartError};
use actix_web::dev::Payload;
use actix_web::http::header::ContentLength;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;
use futures_util::{Stream, TryStreamExt};
use serde::Deserialize;
use serde::de::{DeserializeOwned, IgnoredAny};
use serde_json::{Map, Value};
use tempfile::NamedTempFile;
use tokio::io::{AsyncWrite, AsyncWriteExt};
use utoipa::ToSchema;

use super::extractors::convert_field_error;
use crate::database::create_private_directory;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::{FieldErrorCode, Violation, validate_item_count};

/// Inside the data directory, so that an upload reaches its destination with a rename.
pub const TEMP_DIRECTORY_NAME: &str = "tmp";
pub const FILE_FIELD: &str = "file";
const MAX_PART_COUNT: usize = 16;
const MAX_TEXT_PART_BYTES: usize = 16 * 1024;
/// What boundaries, part headers and text parts may add to the file in `Content-Length`.
const MAX_OVERHEAD_BYTES: usize = 64 * 1024;
/// A phone that loses coverage does not close its connection, which would keep the file forever.
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);

/// A `multipart/form-data` body with a `file` part, and text parts that deserialize into `T`:
/// 413 when the file exceeds `MAX_FILE_BYTES`, 400 when malformed, 422 when a part is invalid.
pub struct MultipartBody<const MAX_FILE_BYTES: usize, T = IgnoredAny> {
    /// Positioned at its start, and removed when dropped.
    pub file: NamedTempFile,
    pub fields: T,
}

/// A form with only a file.
#[derive(Deserialize, ToSchema)]
pub struct FileForm {
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

impl<const MAX_FILE_BYTES: usize, T: DeserializeOwned> FromRequest
    for MultipartBody<MAX_FILE_BYTES, T>
{
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let multipart = Multipart::new(request.headers(), payload.take());
        let request = request.clone();
        Box::pin(async move {
            check_content_length(&request, MAX_FILE_BYTES)?;
            let state: &Data<AppState> =
                request.app_data().context("AppState is not registered")?;
            let (file, text_parts) =
                read_parts(multipart, &state.config.data_directory, MAX_FILE_BYTES).await?;
            let fields =
                serde_path_to_error::deserialize(text_parts).map_err(convert_field_error)?;
            Ok(Self { file, fields })
        })
    }
}

/// Creates a private file in the temporary directory, which the server empties when it starts.
pub fn create_temp_file(data_directory: &Path) -> io::Result<NamedTempFile> {
    let directory = data_directory.join(TEMP_DIRECTORY_NAME);
    create_private_directory(&directory)?;
    NamedTempFile::new_in(directory)
}

fn check_content_length(request: &HttpRequest, limit_bytes: usize) -> ApiResult<()> {
    match request.get_header::<ContentLength>() {
        Some(length) if length > limit_bytes + MAX_OVERHEAD_BYTES => {
            Err(ApiError::PayloadTooLarge { limit_bytes })
        }
        _ => Ok(()),
    }
}

/// Returns the `file` part, and the text parts as an object.
async fn read_parts(
    mut multipart: Multipart,
    data_directory: &Path,
    max_file_bytes: usize,
) -> ApiResult<(NamedTempFile, Value)> {
    let mut file = None;
    let mut text_parts = Map::new();
    let mut part_count = 0;
    while let Some(part) = read_next(&mut multipart).await? {
        part_count += 1;
        validate_item_count(part_count, MAX_PART_COUNT)
            .map_err(|error| error.into_api_error("body"))?;
        let name = part.name().unwrap_or_default().to_owned();
        if name != FILE_FIELD {
            let text = read_text_part(part, &name).await?;
            text_parts.insert(name, text.into());
        } else if file.is_none() {
            file = Some(read_file_part(part, data_directory, max_file_bytes).await?);
        } else {
            let violation = Violation::new(FieldErrorCode::TooMany, "must be sent once");
            return Err(violation.into_api_error(FILE_FIELD));
        }
    }
    let file = file.ok_or_else(|| {
        Violation::new(FieldErrorCode::Required, "is required").into_api_error(FILE_FIELD)
    })?;
    Ok((file, text_parts.into()))
}

async fn read_file_part(
    part: Field,
    data_directory: &Path,
    limit_bytes: usize,
) -> ApiResult<NamedTempFile> {
    let mut file = create_temp_file(data_directory)?;
    let mut writer = tokio::fs::File::from_std(file.as_file().try_clone()?);
    copy_part(part, &mut writer, limit_bytes).await?;
    file.rewind()?;
    Ok(file)
}

async fn read_text_part(part: Field, name: &str) -> ApiResult<String> {
    let mut bytes = Vec::new();
    match copy_part(part, &mut bytes, MAX_TEXT_PART_BYTES).await {
        Ok(()) => String::from_utf8(bytes).ok(),
        Err(ApiError::PayloadTooLarge { .. }) => None,
        Err(error) => return Err(error),
    }
    .ok_or_else(|| {
        let message = format!(
            "must be UTF-8 text of at most {MAX_TEXT_PART_BYTES} bytes; \
             a file belongs in the part {FILE_FIELD:?}"
        );
        Violation::new(FieldErrorCode::Invalid, message).into_api_error(name)
    })
}

async fn copy_part(
    mut part: Field,
    writer: &mut (impl AsyncWrite + Unpin),
    limit_bytes: usize,
) -> ApiResult<()> {
    let mut byte_count = 0;
    while let Some(chunk) = read_next(&mut part).await? {
        byte_count += chunk.len();
        if byte_count > limit_bytes {
            return Err(ApiError::PayloadTooLarge { limit_bytes });
        }
        writer.write_all(&chunk).await?;
    }
    Ok(writer.flush().await?)
}

async fn read_next<T>(
    stream: &mut (impl Stream<Item = Result<T, MultipartError>> + Unpin),
) -> ApiResult<Option<T>> {
    let reason = match tokio::time::timeout(IDLE_TIMEOUT, stream.try_next()).await {
        Ok(Ok(item)) => return Ok(item),
        Ok(Err(error)) => error.to_string(),
        Err(_) => format!("no data arrived for {} s", IDLE_TIMEOUT.as_secs()),
    };
    Err(ApiError::MalformedRequest(reason))
}
