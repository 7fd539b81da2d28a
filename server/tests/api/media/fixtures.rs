//! Files to upload.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageEncoder, ImageFormat, Rgb, RgbImage};

pub const MEBIBYTE: usize = 1024 * 1024;
pub const PDF: &[u8] = b"%PDF-1.7\n%%EOF\n";
pub const RED: [u8; 3] = [255, 0, 0];
pub const BLUE: [u8; 3] = [0, 0, 255];

/// Blue, with a red top left quarter.
pub fn draw_image(width: u32, height: u32) -> DynamicImage {
    let get_pixel = |x, y| {
        Rgb(if x < width / 2 && y < height / 2 {
            RED
        } else {
            BLUE
        })
    };
    RgbImage::from_fn(width, height, get_pixel).into()
}

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.into().write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(draw_image(width, height), ImageFormat::Jpeg)
}

pub fn build_png(width: u32, height: u32) -> Vec<u8> {
    encode_image(draw_image(width, height), ImageFormat::Png)
}

/// A 64x32 JPEG whose EXIF segment holds `orientation`, followed by `extra_data`.
pub fn build_exif_jpeg(orientation: u8, extra_data: &[u8]) -> Vec<u8> {
    let tiff_header = b"MM\0\x2A\0\0\0\x08".as_slice();
    let entry_count = [0, 1];
    let orientation_entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    let next_directory_offset = [0; 4];
    let exif = [
        tiff_header,
        &entry_count,
        &orientation_entry,
        &next_directory_offset,
        extra_data,
    ];

    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata(exif.concat()).unwrap();
    draw_image(64, 32).write_with_encoder(encoder).unwrap();
    bytes
}

/// Appends zeros, which readers of JPEG, PNG and PDF ignore.
pub fn pad_file(content: &[u8], size_bytes: usize) -> Vec<u8> {
    [content, &vec![0; size_bytes - content.len()]].concat()
}
