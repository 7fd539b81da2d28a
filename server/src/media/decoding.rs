//! Validates an uploaded image by its content, and decodes it.

use std::fmt::Display;
use std::io::Cursor;

use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, ImageResult};
use moxcms::{ColorProfile, DataColorSpace, Layout};

use super::jpeg::has_end_marker;
use crate::validation::{FieldErrorCode, Violation};

const MAX_SIDE_PIXELS: u32 = 2_048;

pub struct DecodedImage {
    /// Upright 8-bit sRGB, with an alpha channel only if some pixel is transparent.
    pub pixels: DynamicImage,
    /// JPEG or PNG.
    pub format: ImageFormat,
}

/// Checks the dimensions in the header before it allocates any pixel.
pub fn decode_image(bytes: &[u8]) -> Result<DecodedImage, Violation> {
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
    let pixels = read_pixels(decoder).map_err(describe_corruption)?;
    Ok(DecodedImage { pixels, format })
}

/// Applies the two kinds of metadata that change how an image looks.
fn read_pixels(mut decoder: impl ImageDecoder) -> ImageResult<DynamicImage> {
    let orientation = decoder.orientation()?;
    let icc_profile = decoder.icc_profile()?;
    let decoded = DynamicImage::from_decoder(decoder)?;
    let mut pixels: DynamicImage = if has_transparency(&decoded) {
        decoded.into_rgba8().into()
    } else {
        decoded.into_rgb8().into()
    };
    pixels.apply_orientation(orientation);
    Ok(icc_profile
        .and_then(|profile| convert_to_srgb(&pixels, &profile))
        .unwrap_or(pixels))
}

/// Returns `None` for an `icc_profile` that is invalid or does not describe RGB pixels.
fn convert_to_srgb(pixels: &DynamicImage, icc_profile: &[u8]) -> Option<DynamicImage> {
    let profile = ColorProfile::new_from_slice(icc_profile)
        .ok()
        .filter(|profile| profile.color_space == DataColorSpace::Rgb)?;
    let mut converted = pixels.clone();
    let (layout, samples): (_, &mut [u8]) = match &mut converted {
        DynamicImage::ImageRgba8(buffer) => (Layout::Rgba, buffer),
        opaque => (Layout::Rgb, opaque.as_mut_rgb8()?),
    };
    profile
        .create_transform_8bit(
            layout,
            &ColorProfile::new_srgb(),
            layout,
            Default::default(),
        )
        .and_then(|transform| transform.transform(pixels.as_bytes(), samples))
        .ok()?;
    Some(converted)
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
