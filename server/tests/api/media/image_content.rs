use image::codecs::png::PngEncoder;
use image::{
    DynamicImage, GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage, Rgba, RgbaImage,
};
use moxcms::ColorProfile;

use super::*;
use crate::support::*;

/// JPEG compression shifts each channel slightly.
const CHANNEL_TOLERANCE: u8 = 4;

/// Returns the stored image and its thumbnail.
async fn store_files(content: &[u8]) -> [Vec<u8>; 2] {
    let shop = create_shop().await;
    let image = shop.admin.upload_image(content).await.expect_status(201);
    [
        shop.admin.download_file(&image["src"]).await,
        shop.admin.download_file(&image["thumbnailSrc"]).await,
    ]
}

async fn store_and_decode(content: &[u8]) -> [DynamicImage; 2] {
    let files = store_files(content).await;
    files.map(|file| image::load_from_memory(&file).unwrap())
}

fn build_png_with_profile(color: [u8; 3], icc_profile: Vec<u8>) -> Vec<u8> {
    let mut bytes = Vec::new();
    let mut encoder = PngEncoder::new(&mut bytes);
    encoder.set_icc_profile(icc_profile).unwrap();
    RgbImage::from_pixel(8, 8, Rgb(color))
        .write_with_encoder(encoder)
        .unwrap();
    bytes
}

#[track_caller]
fn assert_color(Rgba(actual): Rgba<u8>, expected: [u8; 3]) {
    let is_close = (0..3).all(|index| actual[index].abs_diff(expected[index]) <= CHANNEL_TOLERANCE);
    assert!(is_close, "expected {expected:?}, got {actual:?}");
}

#[tokio::test]
async fn applies_each_exif_orientation_to_the_image_and_the_thumbnail() {
    for (orientation, dimensions, (red_x, red_y)) in [
        (1, (64, 32), (0, 0)),
        (2, (64, 32), (63, 0)),
        (3, (64, 32), (63, 31)),
        (4, (64, 32), (0, 31)),
        (5, (32, 64), (0, 0)),
        (6, (32, 64), (31, 0)),
        (7, (32, 64), (31, 63)),
        (8, (32, 64), (0, 63)),
    ] {
        for image in store_and_decode(&build_exif_jpeg(orientation, b"")).await {
            assert_eq!(image.dimensions(), dimensions, "orientation {orientation}");
            assert_color(image.get_pixel(red_x, red_y), RED);
        }
    }
}

#[tokio::test]
async fn keeps_no_exif_data() {
    let photo = build_exif_jpeg(1, b"40.4168 N, 3.7038 W");

    let files = store_files(&photo).await;

    assert_eq!(files, store_files(&build_jpeg(64, 32)).await);
}

#[tokio::test]
async fn drops_the_video_of_a_motion_photo() {
    let photo = build_jpeg(64, 32);
    let motion_photo = [photo.as_slice(), b"\0\0\0\x18ftypmp42\xFF\xDA\xFF\xFF"].concat();

    let files = store_files(&motion_photo).await;

    assert_eq!(files, store_files(&photo).await);
}

#[tokio::test]
async fn converts_display_p3_colors_to_srgb() {
    let profile = ColorProfile::new_display_p3().encode().unwrap();

    for image in store_and_decode(&build_png_with_profile([200, 100, 50], profile)).await {
        assert_color(image.get_pixel(0, 0), [215, 93, 31]);
    }
}

#[tokio::test]
async fn ignores_an_invalid_color_profile() {
    let png = build_png_with_profile([200, 100, 50], b"invalid".to_vec());

    let [image, _] = store_and_decode(&png).await;

    assert_color(image.get_pixel(0, 0), [200, 100, 50]);
}

#[tokio::test]
async fn scales_only_the_thumbnail_and_never_up() {
    for ((width, height), thumbnail_dimensions) in [
        ((2_048, 128), (400, 25)),
        ((1, 2_048), (1, 400)),
        ((1, 1), (1, 1)),
    ] {
        let [image, thumbnail] = store_and_decode(&build_png(width, height)).await;

        assert_eq!(image.dimensions(), (width, height));
        assert_eq!(thumbnail.dimensions(), thumbnail_dimensions);
    }
}

#[tokio::test]
async fn keeps_transparency_in_the_image_and_the_thumbnail() {
    let pixels = RgbaImage::from_fn(800, 8, |x, _| {
        Rgba([255, 0, 0, if x < 400 { 0 } else { 255 }])
    });

    for image in store_and_decode(&encode_image(pixels, ImageFormat::Png)).await {
        assert_eq!(image.get_pixel(0, 0)[3], 0);
        assert_eq!(image.get_pixel(image.width() - 1, 0).0, [255, 0, 0, 255]);
    }
}

#[tokio::test]
async fn does_not_blend_transparent_pixels_into_thumbnail_colors() {
    let get_pixel = |x, _| {
        Rgba(if x % 2 == 0 {
            [0; 4]
        } else {
            [250, 240, 200, 255]
        })
    };
    let png = encode_image(RgbaImage::from_fn(800, 8, get_pixel), ImageFormat::Png);

    let [_, thumbnail] = store_and_decode(&png).await;

    assert_color(thumbnail.get_pixel(0, 0), [250, 240, 200]);
}

#[tokio::test]
async fn gives_an_opaque_png_a_jpeg_thumbnail() {
    let png = encode_image(draw_image(8, 8).into_rgba8(), ImageFormat::Png);

    let formats = store_files(&png)
        .await
        .map(|file| image::guess_format(&file).unwrap());

    assert_eq!(formats, [ImageFormat::Png, ImageFormat::Jpeg]);
}

#[tokio::test]
async fn accepts_a_16_bit_png() {
    let png = encode_image(draw_image(8, 8).into_rgb16(), ImageFormat::Png);

    let [image, _] = store_and_decode(&png).await;

    assert_eq!(image, draw_image(8, 8));
}

#[tokio::test]
async fn accepts_a_grayscale_jpeg() {
    let pixels = image::GrayImage::from_pixel(8, 8, image::Luma([90]));

    let [image, _] = store_and_decode(&encode_image(pixels, ImageFormat::Jpeg)).await;

    assert_color(image.get_pixel(0, 0), [90, 90, 90]);
}
