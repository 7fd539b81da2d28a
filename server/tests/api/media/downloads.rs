use super::*;
use crate::support::*;

#[tokio::test]
async fn serves_an_image_without_a_token_as_its_real_type() {
    let shop = create_shop().await;

    for (content, content_type) in [
        (build_jpeg(8, 8), "image/jpeg"),
        (build_png(8, 8), "image/png"),
    ] {
        let image = shop.admin.upload_image(&content).await.expect_status(201);

        let reply = shop.server.anonymous.request_file(&image["src"]).await;

        assert_eq!(reply.headers["content-type"], content_type);
        assert_eq!(reply.headers["x-content-type-options"], "nosniff");
    }
}

#[tokio::test]
async fn marks_an_image_as_immutable() {
    let shop = create_shop().await;
    let images = shop.admin.create_images(1).await;

    let reply = shop.server.anonymous.request_file(&images[0]["src"]).await;

    assert_eq!(
        reply.headers["cache-control"],
        "public, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn answers_an_uncached_404_for_a_deleted_image() {
    let shop = create_shop().await;
    let images = shop.admin.create_images(1).await;
    shop.admin
        .delete("/products/1/images/1")
        .await
        .expect_status(204);

    let reply = shop.server.anonymous.request_file(&images[0]["src"]).await;

    assert_eq!(reply.headers["cache-control"], "no-store");
    reply.expect_problem(404, "not_found");
}

#[tokio::test]
async fn serves_no_file_outside_the_requested_directory() {
    let shop = create_shop().await;
    shop.admin.create_images(1).await;
    let document = shop.admin.create_document(serde_json::json!({})).await;
    let document_name = document["src"].as_str().unwrap().replace("/documents/", "");

    for path in [
        "/media/..%2Fgranel.db",
        "/media/%2E%2E%252Fgranel.db",
        "/media/%00.jpg",
        "/documents/..%2Fgranel.db",
        &format!("/media/{document_name}"),
        &format!("/media/..%2Fdocuments%2F{document_name}"),
    ] {
        shop.admin.get(path).await.expect_problem(404, "not_found");
    }
}
