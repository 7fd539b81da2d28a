use image::{DynamicImage, ImageFormat};

use super::decoding::DecodedImage;

const THUMBNAIL_SIDE_PIXELS: u32 = 400;

/// Never scales up. An opaque thumbnail is a JPEG, which is several times smaller than a PNG.
pub fn create_thumbnail(pixels: &DynamicImage) -> DecodedImage {
    let longest_side = pixels.width().max(pixels.height());
    let side = longest_side.min(THUMBNAIL_SIDE_PIXELS);
    if !pixels.has_alpha() {
        return DecodedImage {
            pixels: pixels.thumbnail(side, side),
            format: ImageFormat::Jpeg,
        };
    }
    // Without premultiplied alpha, the color of transparent pixels would outline the subject.
    let premultiplied =
        map_colors(pixels, |sample, opacity| sample * opacity).thumbnail(side, side);
    let thumbnail = map_colors(&premultiplied, |sample, opacity| {
        sample / opacity.max(f32::EPSILON)
    });
    DecodedImage {
        pixels: thumbnail.into_rgba8().into(),
        format: ImageFormat::Png,
    }
}

/// Passes each color sample to `convert`, with its pixel's opacity from 0 to 1.
fn map_colors(pixels: &DynamicImage, convert: impl Fn(f32, f32) -> f32) -> DynamicImage {
    let mut buffer = pixels.to_rgba16();
    for pixel in buffer.pixels_mut() {
        let [samples @ .., alpha] = &mut pixel.0;
        let opacity = f32::from(*alpha) / f32::from(u16::MAX);
        *samples = samples.map(|sample| convert(sample.into(), opacity) as u16);
    }
    buffer.into()
}
