use serde_json::json;

use super::create_fixture;
use crate::support::*;

#[tokio::test]
async fn prefers_the_category_discount_and_returns_the_whole_order() {
    let store = create_fixture().await;
    let parent_id = store.admin.create_category("Pantry", None).await;
    let child_id = store.admin.create_category("Oils", Some(parent_id)).await;
    store
        .update_product(json!({ "categoryIds": [child_id], "unitsPerCase": 6 }))
        .await;
    store
        .update_customer(json!({ "taxId": "B1", "address": "Calle Mayor 1" }))
        .await;
    store.set_discount("brand", store.brand_id, "10").await;
    store.set_discount("category", parent_id, "15").await;

    let order = store.submit_order(2, "34.00").await.expect_status(201);

    assert_eq!(
        order,
        json!({
            "id": 1, "customerId": 1, "customerName": "Ana Ruiz", "customerCompany": "Bar Sol",
            "customerTaxId": "B1", "address": "Calle Mayor 1", "status": "pending",
            "zone": "peninsula", "paymentMethod": "transfer", "note": "",
            "lines": [{
                "productId": 1, "name": "Aceite", "sku": "OIL-1", "brandId": 1,
                "brandName": "Olivar", "qty": 2, "unitsPerCase": 6, "listPrice": "20.00",
                "discountPercent": "15.00", "priceSource": "category", "unitPrice": "17.00",
                "lineTotal": "34.00",
            }],
            "subtotal": "34.00", "proformaDiscountPercent": "0.00",
            "proformaDiscountAmount": "0.00", "total": "34.00",
            "createdBy": { "type": "staff", "id": 1, "name": "admin" },
            "createdAt": order["createdAt"], "updatedAt": order["updatedAt"],
        })
    );
}

#[tokio::test]
async fn applies_the_proforma_discount_to_the_subtotal() {
    let store = create_fixture().await;
    store
        .update_settings(json!({ "proformaDiscount": "3" }))
        .await;
    store
        .update_customer(json!({ "paymentMethod": "proforma" }))
        .await;
    store.update_product(json!({ "price": "30.50" })).await;

    let order = store.submit_order(1, "29.58").await.expect_status(201);

    assert_eq!(order["proformaDiscountAmount"], "0.92");
    assert_eq!(order["total"], "29.58");
}

#[tokio::test]
async fn uses_the_rate_price_without_discounts_in_rates_mode() {
    let store = create_fixture().await;
    let rate_id = store.admin.create_rate("Bares").await;
    store.update_settings(json!({ "priceMode": "rates" })).await;
    store.update_customer(json!({ "rateId": rate_id })).await;
    store
        .update_product(json!({ "ratePrices": [{ "rateId": rate_id, "price": "16" }] }))
        .await;
    store.set_discount("brand", store.brand_id, "10").await;

    let order = store.submit_order(1, "16.00").await.expect_status(201);

    assert_eq!(order["lines"][0]["priceSource"], "rate");
}

#[tokio::test]
async fn keeps_the_customer_zone_minimum_for_another_delivery_zone() {
    let store = create_fixture().await;
    store
        .update_brand(json!({ "minByZone": { "canarias": "300" } }))
        .await;

    let reply = store
        .submit_custom_order(json!({ "zone": "canarias" }))
        .await;

    assert_eq!(reply.expect_status(201)["zone"], "canarias");
}

#[tokio::test]
async fn stores_the_note_as_text() {
    let store = create_fixture().await;
    let note = "{\"puerta\": 2}\n'Almacén' 📦";

    let reply = store.submit_custom_order(json!({ "note": note })).await;

    assert_eq!(reply.expect_status(201)["note"], note);
}

#[tokio::test]
async fn keeps_its_own_copy_of_names_and_prices() {
    let store = create_fixture().await;
    let order = store.submit_order(1, "20.00").await.expect_status(201);

    store
        .update_product(json!({ "name": "Vinagre", "sku": "V-1", "price": "1" }))
        .await;
    store
        .update_customer(json!({ "company": "Bar Luna", "address": "Plaza 2" }))
        .await;
    store.update_brand(json!({ "name": "Almazara" })).await;

    assert_eq!(store.admin.get_record("/orders", 1).await, order);
}

#[tokio::test]
async fn keeps_the_lines_in_the_order_sent() {
    let store = create_fixture().await;
    let second_id = store.admin.create_product(json!({})).await;
    let lines = [(second_id, 1), (store.product_id, 1)];

    let reply = store
        .admin
        .submit_order(&build_order(store.customer_id, &lines, "40"))
        .await;

    let order = reply.expect_status(201);
    assert_eq!(collect_field(&order["lines"], "productId"), [2, 1]);
}
