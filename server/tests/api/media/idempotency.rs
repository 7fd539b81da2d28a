use futures_util::future::join_all;
use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::json;

use super::*;
use crate::support::*;

/// Every call uses the same key.
async fn upload_with_key(client: &ApiClient, path: &str, form: Form) -> Reply {
    let request = client.build_request(Method::POST, path).multipart(form);
    send_request(request.header("Idempotency-Key", "upload-1")).await
}

fn build_image_form() -> Form {
    build_file_form(&build_jpeg(8, 8))
}

#[tokio::test]
async fn stores_one_image_for_concurrent_retries() {
    let shop = create_shop().await;

    let uploads = (0..4).map(|_| upload_with_key(&shop.admin, IMAGES_PATH, build_image_form()));
    let replies = join_all(uploads).await;

    let images = shop.get_product_images().await;
    for reply in replies {
        assert_eq!(json!([reply.expect_status(201)]), images);
    }
    shop.assert_files(&[&images[0]["src"], &images[0]["thumbnailSrc"]]);
}

#[tokio::test]
async fn replays_the_tenth_image() {
    let shop = create_shop().await;
    shop.admin.create_images(9).await;
    let first = upload_with_key(&shop.admin, IMAGES_PATH, build_image_form()).await;

    let retry = upload_with_key(&shop.admin, IMAGES_PATH, build_image_form()).await;

    assert_eq!(retry.expect_status(201), first.expect_status(201));
}

#[tokio::test]
async fn replays_a_document() {
    let shop = create_shop().await;
    let build_form = || build_document_form(PDF, json!({}));
    let first = upload_with_key(&shop.admin, DOCUMENTS_PATH, build_form()).await;

    let retry = upload_with_key(&shop.admin, DOCUMENTS_PATH, build_form()).await;

    assert_eq!(retry.expect_status(201), first.body);
    shop.assert_files(&[&first.body["src"]]);
}

#[tokio::test]
async fn replays_a_banner() {
    let shop = create_shop().await;
    let build_form = || build_banner_form(&build_jpeg(8, 8), json!({}));
    let first = upload_with_key(&shop.admin, "/banners", build_form()).await;

    let retry = upload_with_key(&shop.admin, "/banners", build_form()).await;

    assert_eq!(retry.expect_status(201), first.body);
    shop.assert_files(&[&first.body["imageSrc"]]);
}

#[tokio::test]
async fn rejects_a_key_that_is_reused_for_another_request() {
    let shop = create_shop().await;
    shop.admin.create_brand(json!({})).await;
    let form = build_document_form(PDF, json!({}));
    upload_with_key(&shop.admin, DOCUMENTS_PATH, form)
        .await
        .expect_status(201);

    for (path, content, overrides) in [
        ("/brands/2/documents", PDF, json!({})),
        (DOCUMENTS_PATH, b"%PDF-2.0", json!({})),
        (DOCUMENTS_PATH, PDF, json!({ "type": "rates" })),
    ] {
        let reply =
            upload_with_key(&shop.admin, path, build_document_form(content, overrides)).await;

        reply.expect_problem(422, "idempotency_key_reused");
    }
}

#[tokio::test]
async fn leaves_the_key_of_a_rejected_upload_unused() {
    let shop = create_shop().await;
    upload_with_key(&shop.admin, IMAGES_PATH, build_file_form(PDF))
        .await
        .expect_status(422);

    let reply = upload_with_key(&shop.admin, IMAGES_PATH, build_image_form()).await;

    reply.expect_status(201);
}

#[tokio::test]
async fn scopes_a_key_to_its_user() {
    let shop = create_shop().await;

    for client in [&shop.admin, &shop.create_manager().await] {
        upload_with_key(client, IMAGES_PATH, build_image_form())
            .await
            .expect_status(201);
    }

    assert_eq!(
        collect_field(&shop.get_product_images().await, "id"),
        [1, 2]
    );
}
