//! Validates uploaded images and encodes their pixels again, upright and without any metadata.

use std::fmt::Display;
use std::io::{Cursor, Write};
use std::path::Path;

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::codecs::png::PngEncoder;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, ImageResult};
use tempfile::NamedTempFile;
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

use super::files::StagedFile;
use super::jpeg::has_end_marker;
use crate::error::ApiResult;
use crate::http::{FILE_FIELD, create_temp_file};
use crate::state::AppState;
use crate::validation::{FieldErrorCode, Violation};

pub const MAX_IMAGE_BYTES: usize = 15 * 1024 * 1024;
const MAX_SIDE_PIXELS: u32 = 2_048;
const THUMBNAIL_SIDE_PIXELS: u32 = 400;
const JPEG_QUALITY: u8 = 85;
const MAX_CONCURRENT_DECODES: usize = 2;

static DECODING_PERMITS: Semaphore = Semaphore::const_new(MAX_CONCURRENT_DECODES);

pub async fn stage_image(state: &AppState, upload: NamedTempFile) -> ApiResult<StagedFile> {
    process_upload(state, upload, DecodedImage::stage_file).await
}

/// Returns the image and its thumbnail.
pub async fn stage_image_with_thumbnail(
    state: &AppState,
    upload: NamedTempFile,
) -> ApiResult<(StagedFile, StagedFile)> {
    process_upload(state, upload, |image, data_directory| {
        let thumbnail = image.create_thumbnail();
        Ok((
            image.stage_file(data_directory)?,
            thumbnail.stage_file(data_directory)?,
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

struct DecodedImage {
    /// 8-bit RGB, with an alpha channel only if some pixel is transparent.
    pixels: DynamicImage,
    /// JPEG or PNG.
    format: ImageFormat,
}

impl DecodedImage {
    /// Never scales up. An opaque thumbnail is a JPEG, which is several times smaller than a PNG.
    fn create_thumbnail(&self) -> Self {
        let longest_side = self.pixels.width().max(self.pixels.height());
        let side = longest_side.min(THUMBNAIL_SIDE_PIXELS);
        Self {
            pixels: self.pixels.thumbnail(side, side),
            format: if self.pixels.has_alpha() {
                ImageFormat::Png
            } else {
                ImageFormat::Jpeg
            },
        }
    }

    fn stage_file(&self, data_directory: &Path) -> ApiResult<StagedFile> {
        let bytes = self.encode_pixels().context("cannot encode the image")?;
        let mut file = create_temp_file(data_directory)?;
        file.write_all(&bytes)?;
        Ok(StagedFile::new(file, self.format.extensions_str()[0])?)
    }

    fn encode_pixels(&self) -> ImageResult<Vec<u8>> {
        let mut bytes = Vec::new();
        if self.format == ImageFormat::Png {
            self.pixels
                .write_with_encoder(PngEncoder::new(&mut bytes))?;
        } else {
            let encoder = JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY);
            self.pixels.write_with_encoder(encoder)?;
        }
        Ok(bytes)
    }
}

/// Checks the dimensions in the header before it allocates any pixel.
fn decode_image(bytes: &[u8]) -> Result<DecodedImage, Violation> {
    let Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png)) = image::guess_format(bytes) else {
        let message = "must be a JPEG or PNG image";
        return Err(Violation::new(FieldErrorCode::UnsupportedType, message));
    };
    let decoder = ImageReader::with_format(Cursor::new(bytes), format)
        .into_decoder()
        .map_err(describe_corruption)?;
    validate_dimensions(decoder.dimensions())?;
    if format == ImageFormat::Jpeg && !has_end_marker(bytes) {
        return Err(describe_corruption("the end-of-image marker is missing"));
    }
    let pixels = read_upright_pixels(decoder).map_err(describe_corruption)?;
    Ok(DecodedImage { pixels, format })
}

fn read_upright_pixels(mut decoder: impl ImageDecoder) -> ImageResult<DynamicImage> {
    let orientation = decoder.orientation()?;
    let mut pixels = DynamicImage::from_decoder(decoder)?;
    pixels.apply_orientation(orientation);
    Ok(if has_transparency(&pixels) {
        pixels.into_rgba8().into()
    } else {
        pixels.into_rgb8().into()
    })
}

fn has_transparency(pixels: &DynamicImage) -> bool {
    pixels.has_alpha() && pixels.to_rgba8().pixels().any(|pixel| pixel[3] < u8::MAX)
}

fn validate_dimensions((width, height): (u32, u32)) -> Result<(), Violation> {
    if width.max(height) <= MAX_SIDE_PIXELS {
        return Ok(());
    }
    let message = format!("must be at most {MAX_SIDE_PIXELS} px a side, got {width}x{height}");
    Err(Violation::new(FieldErrorCode::TooLarge, message))
}

fn describe_corruption(cause: impl Display) -> Violation {
    let message = format!("is a truncated or corrupt image: {cause}");
    Violation::new(FieldErrorCode::Invalid, message)
}
