use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn creates_a_product_with_defaults() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let brand_id = admin.create_brand(json!({})).await;
    let body = json!({ "name": " Aceite ", "sku": " 007 ", "brandId": brand_id, "price": "4.5" });

    let product = admin.post("/products", body).await.expect_status(201);

    assert_eq!(
        product,
        json!({
            "id": 1, "name": "Aceite", "sku": "007", "ean": null, "brandId": 1, "categoryIds": [],
            "price": "4.50", "stock": null, "unitsPerCase": null, "status": "publish",
            "ratePrices": [], "images": [], "updatedAt": product["updatedAt"],
        })
    );
}

#[tokio::test]
async fn rejects_invalid_fields_and_stores_nothing() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let brand_id = admin.create_brand(json!({})).await;
    let unknown_rate = json!([{ "rateId": 9, "price": "1" }]);

    for (field, value, expected_code) in [
        ("name", json!(" "), "required"),
        ("name", json!("ñ".repeat(201)), "too_long"),
        ("sku", json!("A\0B"), "invalid"),
        ("price", json!("1000000.00"), "too_large"),
        ("price", json!("1.234"), "invalid"),
        ("price", json!(12.5), "invalid"),
        ("ean", json!("8412345000011"), "invalid_check_digit"),
        ("ean", json!("12345"), "invalid_length"),
        ("stock", json!(1.5), "invalid"),
        ("unitsPerCase", json!(0), "out_of_range"),
        ("brandId", json!(9), "not_found"),
        ("categoryIds", json!([8, 9]), "not_found"),
        ("ratePrices", unknown_rate, "not_found"),
    ] {
        let body = build_product(brand_id, json!({ field: value }));

        admin
            .post("/products", body)
            .await
            .expect_field_error(field, expected_code);
    }
    assert!(admin.get("/products").await.collect_items("id").is_empty());
}

#[tokio::test]
async fn rejects_a_sku_that_differs_only_in_case() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin.create_product(json!({ "sku": "ÑORA-1" })).await;

    let reply = admin
        .post("/products", build_product(1, json!({ "sku": " ñora-1 " })))
        .await;

    reply.expect_field_error("sku", "duplicate");
}

#[tokio::test]
async fn rejects_the_upc_form_of_a_stored_ean() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin
        .create_product(json!({ "ean": "0012345000010" }))
        .await;
    let body = build_product(1, json!({ "ean": "012345000010" }));

    let reply = admin.post("/products", body).await;

    reply.expect_field_error("ean", "duplicate");
}

#[tokio::test]
async fn rejects_two_prices_for_one_rate() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let brand_id = admin.create_brand(json!({})).await;
    let rate_price = json!({ "rateId": admin.create_rate("Bares").await, "price": "1" });
    let body = build_product(brand_id, json!({ "ratePrices": [rate_price, rate_price] }));

    let reply = admin.post("/products", body).await;

    reply.expect_field_error("ratePrices[1].rateId", "duplicate");
}

#[tokio::test]
async fn clears_only_the_field_sent_as_null() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin
        .create_product(json!({ "ean": "8412345000010", "stock": 10 }))
        .await;

    let product = admin
        .update_record("/products", id, json!({ "ean": null }))
        .await;

    assert_eq!(product["ean"], json!(null));
    assert_eq!(product["stock"], 10);
}

#[tokio::test]
async fn replaces_the_categories_in_the_order_sent() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    for name in ["Oils", "Offers", "Organic"] {
        admin.create_category(name, None).await;
    }
    let id = admin.create_product(json!({ "categoryIds": [1, 2] })).await;

    let product = admin
        .update_record("/products", id, json!({ "categoryIds": [3, 2, 3] }))
        .await;

    assert_eq!(product["categoryIds"], json!([3, 2]));
}

#[tokio::test]
async fn keeps_rate_prices_when_another_field_changes() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let rate_prices = json!([{ "rateId": admin.create_rate("Bares").await, "price": "3.20" }]);
    let id = admin
        .create_product(json!({ "ratePrices": rate_prices }))
        .await;

    let product = admin
        .update_record("/products", id, json!({ "price": "4" }))
        .await;

    assert_eq!(product["ratePrices"], rate_prices);
}

#[tokio::test]
async fn sorts_by_name_without_regard_to_case_or_accents() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    for name in ["Zumo", "ñora", "Ámbar", "atún"] {
        admin.create_product(json!({ "name": name })).await;
    }

    let names = admin.get("/products").await.collect_items("name");

    assert_eq!(names, ["Ámbar", "atún", "ñora", "Zumo"]);
}

#[tokio::test]
async fn filters_by_brand_and_status() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let expected_id = admin.create_product(json!({ "status": "draft" })).await;
    admin.create_product(json!({ "brandId": 1 })).await;
    admin.create_product(json!({ "status": "draft" })).await;

    let reply = admin.get("/products?brand_id=1&status=draft").await;

    assert_eq!(reply.collect_items("id"), [expected_id]);
}
