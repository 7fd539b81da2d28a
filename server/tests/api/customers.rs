use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn creates_an_active_customer_with_defaults() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let body = json!({ "name": "Ana", "company": "Bar Sol", "zone": "canarias", "email": " " });

    let customer = admin.post("/customers", body).await.expect_status(201);

    assert_eq!(
        customer,
        json!({
            "id": 1, "name": "Ana", "company": "Bar Sol", "email": null, "customerCode": null,
            "phone": null, "taxId": null, "address": null, "status": "active", "zone": "canarias",
            "allowedZones": [], "paymentMethod": "transfer", "rateId": null, "brandDiscounts": [],
            "categoryDiscounts": [], "lastOrder": null, "recentProductIds": [],
            "createdAt": customer["createdAt"], "updatedAt": customer["updatedAt"],
        })
    );
}

#[tokio::test]
async fn rejects_invalid_and_duplicate_fields() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin
        .create_customer(json!({ "email": "ana@example.com", "customerCode": "C-1" }))
        .await;

    for (field, value, expected_code) in [
        ("company", json!(""), "required"),
        ("email", json!("ana.example.com"), "invalid"),
        ("email", json!(" ANA@example.com "), "duplicate"),
        ("customerCode", json!("c-1"), "duplicate"),
        ("paymentMethod", json!("cheque"), "invalid"),
        ("rateId", json!(9), "not_found"),
    ] {
        let body = build_customer(json!({ field: value }));

        admin
            .post("/customers", body)
            .await
            .expect_field_error(field, expected_code);
    }
}

#[tokio::test]
async fn changes_only_the_fields_sent() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin
        .create_customer(json!({ "email": "ana@example.com", "phone": "600" }))
        .await;
    let patch = json!({ "phone": null, "allowedZones": ["baleares", "peninsula"] });

    let customer = admin.update_record("/customers", id, patch).await;

    assert_eq!(customer["phone"], json!(null));
    assert_eq!(customer["allowedZones"], json!(["baleares", "peninsula"]));
    assert_eq!(customer["email"], "ana@example.com");
}

#[tokio::test]
async fn activates_a_pending_customer_once() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = server.create_pending_customer(json!({})).await;
    let path = format!("/customers/{id}/activate");

    let first = admin.post(&path, json!({})).await.expect_status(200);
    let second = admin.post(&path, json!({})).await.expect_status(200);

    assert_eq!(first["status"], "active");
    assert_eq!(second, first);
}

#[tokio::test]
async fn filters_by_status() {
    let server = spawn_test_server().await;
    server.admin.create_customer(json!({})).await;
    let pending_id = server.create_pending_customer(json!({})).await;

    let reply = server.admin.get("/customers?status=pending").await;

    assert_eq!(reply.collect_items("id"), [pending_id]);
}

#[tokio::test]
async fn searches_every_contact_field() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin.create_customer(json!({})).await;
    let fields = json!({
        "name": "José", "company": "Mesón", "email": "pepe@example.com", "customerCode": "C-77",
        "taxId": "B1234", "phone": "600999",
    });
    let id = admin.create_customer(fields).await;

    for search in ["jose", "MESON", "pepe@", "c-77", "b1234", "0099"] {
        let reply = admin.get(&format!("/customers?search={search}")).await;

        assert_eq!(reply.collect_items("id"), [id], "{search}");
    }
}

#[tokio::test]
async fn replaces_a_discount() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin.create_customer(json!({})).await;
    let brand_id = admin.create_brand(json!({})).await;
    admin.set_discount(id, "brand", brand_id, "10").await;

    let customer = admin.set_discount(id, "brand", brand_id, "12.5").await;

    assert_eq!(
        customer["brandDiscounts"],
        json!([{ "brandId": 1, "percent": "12.50" }])
    );
}

#[tokio::test]
async fn removes_a_discount() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin.create_customer(json!({})).await;
    let category_id = admin.create_category("Drinks", None).await;
    admin.set_discount(id, "category", category_id, "10").await;

    let reply = admin.delete("/customers/1/category-discounts/1").await;

    reply.expect_status(204);
    let customer = admin.get_record("/customers", id).await;
    assert_eq!(customer["categoryDiscounts"], json!([]));
}

#[tokio::test]
async fn rejects_a_discount_on_an_unknown_brand() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin.create_customer(json!({})).await;

    let reply = admin
        .put("/customers/1/brand-discounts/9", json!({ "percent": "5" }))
        .await;

    reply.expect_problem(404, "not_found");
}
