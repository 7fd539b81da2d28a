use reqwest::Method;

use super::*;
use crate::support::*;

async fn assert_image_rejected(content: &[u8], expected_code: &str) {
    let shop = create_shop().await;

    let reply = shop.admin.upload_image(content).await;

    reply.expect_field_error("file", expected_code);
    shop.assert_files(&[]);
}

#[tokio::test]
async fn rejects_a_heic_photo_named_jpg() {
    assert_image_rejected(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", "unsupported_type").await;
}

#[tokio::test]
async fn rejects_other_content_named_jpg() {
    for content in [PDF, b"<svg></svg>", b"GIF89a", b"RIFF\0\0\0\0WEBPVP8 ", b""] {
        assert_image_rejected(content, "unsupported_type").await;
    }
}

#[tokio::test]
async fn rejects_a_side_over_2048_pixels() {
    assert_image_rejected(&build_jpeg(2_049, 1), "too_large").await;
    assert_image_rejected(&build_png(1, 2_049), "too_large").await;
}

#[tokio::test]
async fn checks_dimensions_before_it_decodes_pixels() {
    let png = build_png(4_000, 16);

    assert_image_rejected(&png[..64], "too_large").await;
}

#[tokio::test]
async fn rejects_a_truncated_image() {
    for content in [build_jpeg(256, 256), build_png(256, 256)] {
        for length in [16, content.len() / 2, content.len() * 9 / 10] {
            assert_image_rejected(&content[..length], "invalid").await;
        }
    }
}

#[tokio::test]
async fn rejects_a_truncated_jpeg_whose_exif_thumbnail_is_complete() {
    let photo = build_exif_jpeg(1, &build_jpeg(8, 8));

    assert_image_rejected(&photo[..photo.len() - 20], "invalid").await;
}

#[tokio::test]
async fn accepts_an_image_of_exactly_15_mib() {
    let shop = create_shop().await;
    let content = pad_file(&build_jpeg(8, 8), 15 * MEBIBYTE);

    shop.admin.upload_image(&content).await.expect_status(201);
}

#[tokio::test]
async fn rejects_an_image_over_15_mib() {
    let shop = create_shop().await;
    let content = pad_file(&build_jpeg(8, 8), 15 * MEBIBYTE + 1);

    let reply = shop.admin.upload_image(&content).await;

    reply.expect_problem(413, "payload_too_large");
    shop.assert_files(&[]);
}

#[tokio::test]
async fn rejects_an_image_for_a_missing_product() {
    let shop = create_shop().await;
    let form = build_file_form(&build_jpeg(8, 8));

    let reply = shop
        .admin
        .send_form(Method::POST, "/products/2/images", form)
        .await;

    reply.expect_problem(404, "not_found");
    shop.assert_files(&[]);
}
