use serde_json::{Value, json};

use super::*;
use crate::support::*;

async fn create_pending_client(shop: &Shop) -> ApiClient {
    let id = shop.server.create_pending_customer(json!({})).await;
    shop.server.create_customer_client(id).await
}

async fn create_rate_sheet(shop: &Shop) -> Value {
    shop.admin.create_document(json!({ "type": "rates" })).await
}

#[tokio::test]
async fn demands_a_token_for_a_document() {
    let shop = create_shop().await;
    let document = shop.admin.create_document(json!({})).await;

    let reply = shop.server.anonymous.request_file(&document["src"]).await;

    reply.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn serves_an_uncached_pdf_to_managers_and_active_customers() {
    let shop = create_shop().await;
    let document = create_rate_sheet(&shop).await;

    for client in [&shop.create_manager().await, &shop.customer] {
        let reply = client.request_file(&document["fileUrl"]).await;

        assert_eq!(reply.headers["content-type"], "application/pdf");
        assert_eq!(reply.headers["cache-control"], "no-store");
    }
}

#[tokio::test]
async fn makes_documents_read_only_for_a_manager() {
    let shop = create_shop().await;
    let manager = shop.create_manager().await;
    shop.admin.create_document(json!({})).await;

    manager
        .upload_document(PDF, json!({}))
        .await
        .expect_status(403);
    manager
        .delete("/brands/1/documents/1")
        .await
        .expect_status(403);

    assert_eq!(manager.get(DOCUMENTS_PATH).await.collect_items("id"), [1]);
}

#[tokio::test]
async fn lists_rate_sheets_only_for_active_customers() {
    let shop = create_shop().await;
    let pending_customer = create_pending_client(&shop).await;
    for document_type in ["catalogue", "rates", "terms"] {
        shop.admin
            .create_document(json!({ "type": document_type }))
            .await;
    }

    let active_reply = shop.customer.get("/storefront/documents").await;
    let pending_reply = pending_customer.get("/storefront/documents").await;

    assert_eq!(
        active_reply.collect_items("type"),
        ["catalogue", "rates", "terms"]
    );
    assert_eq!(pending_reply.collect_items("type"), ["catalogue", "terms"]);
}

#[tokio::test]
async fn serves_a_catalogue_to_a_pending_customer() {
    let shop = create_shop().await;
    let pending_customer = create_pending_client(&shop).await;
    let document = shop.admin.create_document(json!({})).await;

    assert_eq!(pending_customer.download_file(&document["src"]).await, PDF);
}

#[tokio::test]
async fn serves_a_rate_sheet_only_after_activation() {
    let shop = create_shop().await;
    let customer = create_pending_client(&shop).await;
    let document = create_rate_sheet(&shop).await;

    let pending_reply = customer.request_file(&document["src"]).await;
    shop.admin.activate_customer(2).await;

    pending_reply.expect_problem(403, "customer_not_active");
    assert_eq!(customer.download_file(&document["src"]).await, PDF);
}

#[tokio::test]
async fn filters_storefront_documents_by_brand() {
    let shop = create_shop().await;
    shop.admin.create_document(json!({})).await;

    let reply = shop.customer.get("/storefront/documents?brand_id=1").await;
    let other_brand_reply = shop.customer.get("/storefront/documents?brand_id=2").await;

    assert_eq!(reply.collect_items("brandName"), ["Olivar"]);
    assert!(other_brand_reply.collect_items("brandName").is_empty());
}
