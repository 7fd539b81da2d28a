use reqwest::Method;
use serde_json::json;

use super::*;
use crate::support::*;

#[tokio::test]
async fn stores_a_document_unchanged() {
    let shop = create_shop().await;

    let document = shop
        .admin
        .create_document(json!({ "title": " Tarifa de otoño ", "type": "rates" }))
        .await;

    assert_eq!(document["brandId"], 1);
    assert_eq!(document["title"], "Tarifa de otoño");
    assert_eq!(document["type"], "rates");
    assert_eq!(document["sizeBytes"], PDF.len());
    assert_eq!(document["src"], document["fileUrl"]);
    assert_eq!(shop.admin.download_file(&document["fileUrl"]).await, PDF);
}

#[tokio::test]
async fn lists_the_documents_of_one_brand_by_title() {
    let shop = create_shop().await;
    shop.admin.create_brand(json!({})).await;
    for title in ["Vinos", "Índice", "aceites"] {
        shop.admin.create_document(json!({ "title": title })).await;
    }

    let titles = shop.admin.get(DOCUMENTS_PATH).await.collect_items("title");
    let other_brand_reply = shop.admin.get("/brands/2/documents").await;

    assert_eq!(titles, ["aceites", "Índice", "Vinos"]);
    assert!(other_brand_reply.collect_items("title").is_empty());
}

#[tokio::test]
async fn accepts_a_pdf_after_a_byte_order_mark_and_blank_lines() {
    let shop = create_shop().await;
    let content = [b"\xEF\xBB\xBF\r\n", PDF].concat();

    shop.admin
        .upload_document(&content, json!({}))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn rejects_a_file_that_is_not_a_pdf() {
    let shop = create_shop().await;

    for content in [build_jpeg(8, 8).as_slice(), b"<html>%PDF-1.7</html>", b""] {
        let reply = shop.admin.upload_document(content, json!({})).await;

        reply.expect_field_error("file", "unsupported_type");
        shop.assert_files(&[]);
    }
}

#[tokio::test]
async fn accepts_a_document_of_exactly_50_mib() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .upload_document(&pad_file(PDF, 50 * MEBIBYTE), json!({}))
        .await;

    assert_eq!(reply.expect_status(201)["sizeBytes"], 50 * MEBIBYTE);
}

#[tokio::test]
async fn rejects_a_document_over_50_mib() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .upload_document(&pad_file(PDF, 50 * MEBIBYTE + 1), json!({}))
        .await;

    reply.expect_problem(413, "payload_too_large");
    shop.assert_files(&[]);
}

#[tokio::test]
async fn names_an_invalid_field() {
    let shop = create_shop().await;

    for (field, value, code) in [
        ("title", " ", "required"),
        ("title", &"ñ".repeat(201), "too_long"),
        ("type", "invoice", "invalid"),
    ] {
        let reply = shop
            .admin
            .upload_document(PDF, json!({ field: value }))
            .await;

        reply.expect_field_error(field, code);
        shop.assert_files(&[]);
    }
}

#[tokio::test]
async fn names_a_missing_field() {
    let shop = create_shop().await;
    let form = build_file_form(PDF).text("title", "Catálogo");

    let reply = shop
        .admin
        .send_form(Method::POST, DOCUMENTS_PATH, form)
        .await;

    reply.expect_field_error("type", "required");
}

#[tokio::test]
async fn answers_404_for_a_missing_brand() {
    let server = spawn_test_server().await;

    server
        .admin
        .upload_document(PDF, json!({}))
        .await
        .expect_problem(404, "not_found");
    server
        .admin
        .get(DOCUMENTS_PATH)
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn removes_the_file_of_a_deleted_document() {
    let shop = create_shop().await;
    let document = shop.admin.create_document(json!({})).await;

    shop.admin
        .delete("/brands/1/documents/1")
        .await
        .expect_status(204);

    assert_eq!(shop.admin.request_file(&document["src"]).await.status, 404);
    shop.assert_files(&[]);
}

#[tokio::test]
async fn does_not_delete_a_document_through_another_brand() {
    let shop = create_shop().await;
    let document = shop.admin.create_document(json!({})).await;
    shop.admin.create_brand(json!({})).await;

    let reply = shop.admin.delete("/brands/2/documents/1").await;

    reply.expect_problem(404, "not_found");
    shop.assert_files(&[&document["src"]]);
}

#[tokio::test]
async fn keeps_a_brand_that_has_documents() {
    let server = spawn_test_server().await;
    server.admin.create_brand(json!({})).await;
    server.admin.create_document(json!({})).await;

    let reply = server.admin.delete("/brands/1").await;

    reply.expect_problem(409, "in_use");
}

#[tokio::test]
async fn announces_a_new_document() {
    let shop = create_shop().await;
    let mut stream = shop.admin.open_live_stream().await;

    shop.admin.create_document(json!({})).await;

    assert_eq!(
        stream.wait_for_frame("changed").await["resource"],
        "documents"
    );
}
