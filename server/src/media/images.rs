//! Encodes the pixels of an uploaded image into new files, so that none of its metadata is kept.

use std::io::Write;
use std::path::Path;

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::codecs::png::PngEncoder;
use image::{ImageFormat, ImageResult};
use tempfile::NamedTempFile;
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

use super::decoding::{DecodedImage, decode_image};
use super::files::StagedFile;
use super::thumbnails::create_thumbnail;
use crate::error::ApiResult;
use crate::http::{FILE_FIELD, create_temp_file};
use crate::state::AppState;

pub const MAX_IMAGE_BYTES: usize = 15 * 1024 * 1024;
const JPEG_QUALITY: u8 = 85;
const MAX_CONCURRENT_DECODES: usize = 2;

static DECODING_PERMITS: Semaphore = Semaphore::const_new(MAX_CONCURRENT_DECODES);

pub async fn stage_image(state: &AppState, upload: NamedTempFile) -> ApiResult<StagedFile> {
    process_upload(state, upload, stage_file).await
}

/// Returns the image and its thumbnail.
pub async fn stage_image_with_thumbnail(
    state: &AppState,
    upload: NamedTempFile,
) -> ApiResult<(StagedFile, StagedFile)> {
    process_upload(state, upload, |image, data_directory| {
        let thumbnail = create_thumbnail(&image.pixels);
        Ok((
            stage_file(image, data_directory)?,
            stage_file(&thumbnail, data_directory)?,
        ))
    })
    .await
}

/// Decodes `upload` and passes it to `stage`, with the data directory, off the async workers.
async fn process_upload<T: Send + 'static>(
    state: &AppState,
    upload: NamedTempFile,
    stage: fn(&DecodedImage, &Path) -> ApiResult<T>,
) -> ApiResult<T> {
    let data_directory = state.config.data_directory.clone();
    let permit = DECODING_PERMITS
        .acquire()
        .await
        .context("DECODING_PERMITS is closed")?;
    spawn_blocking(move || {
        // The task owns the permit, since it keeps running when the request is cancelled.
        let _permit = permit;
        let image = decode_image(&std::fs::read(upload)?)
            .map_err(|error| error.into_api_error(FILE_FIELD))?;
        stage(&image, &data_directory)
    })
    .await?
}

fn stage_file(image: &DecodedImage, data_directory: &Path) -> ApiResult<StagedFile> {
    let bytes = encode_image(image).context("cannot encode the image")?;
    let mut file = create_temp_file(data_directory)?;
    file.write_all(&bytes)?;
    Ok(StagedFile::new(file, image.format.extensions_str()[0])?)
}

fn encode_image(DecodedImage { pixels, format }: &DecodedImage) -> ImageResult<Vec<u8>> {
    let mut bytes = Vec::new();
    if *format == ImageFormat::Png {
        pixels.write_with_encoder(PngEncoder::new(&mut bytes))?;
    } else {
        pixels.write_with_encoder(JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY))?;
    }
    Ok(bytes)
}
