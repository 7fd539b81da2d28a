use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn signs_up_and_signs_in_a_pending_customer() {
    let server = spawn_test_server().await;

    let customer = server.anonymous.sign_up_customer().await;

    let profile = customer.get("/storefront/me").await.expect_status(200);
    assert_eq!(profile["company"], "Taberna El Candil");
    assert_eq!(profile["status"], "pending");
}

#[tokio::test]
async fn acceptance_check_2_refuses_a_signed_up_customer_at_the_staff_sign_in() {
    let server = spawn_test_server().await;
    server.anonymous.sign_up_customer().await;

    let reply = server
        .anonymous
        .send_login("luis@example.com", CUSTOMER_PASSWORD)
        .await;

    assert_eq!(
        reply.expect_problem(403, "role_not_allowed").get("token"),
        None
    );
}

#[tokio::test]
async fn ignores_the_fields_that_only_staff_set() {
    let server = spawn_test_server().await;
    let rate_id = server.admin.create_rate("Wholesale").await;
    let terms = json!({ "status": "active", "rateId": rate_id, "paymentMethod": "proforma" });

    let id = server
        .anonymous
        .create_record("/storefront/register", build_registration(terms))
        .await;

    let customer = server.admin.get_record("/customers", id).await;
    assert_eq!(customer["status"], "pending");
    assert_eq!(customer["rateId"], json!(null));
    assert_eq!(customer["paymentMethod"], "transfer");
}

#[tokio::test]
async fn names_the_invalid_field_of_a_sign_up() {
    let server = spawn_test_server().await;
    server
        .admin
        .create_customer(json!({ "email": "ana@example.com" }))
        .await;

    for (field, value, code) in [
        ("email", " ANA@example.com ", "duplicate"),
        ("email", " ", "required"),
        ("email", "luis", "invalid"),
        ("password", "1234567", "too_short"),
        ("password", &"a".repeat(201), "too_long"),
        ("company", "", "required"),
    ] {
        let registration = build_registration(json!({ field: value }));
        let reply = server
            .anonymous
            .post("/storefront/register", registration)
            .await;

        reply.expect_field_error(field, code);
    }
}

#[tokio::test]
async fn gives_one_refusal_for_a_wrong_password_and_an_unusable_email() {
    let server = spawn_test_server().await;
    server.anonymous.sign_up_customer().await;
    server
        .admin
        .create_customer(json!({ "email": "no-password@example.com" }))
        .await;

    for (email, password) in [
        ("luis@example.com", "wrong password"),
        ("unknown@example.com", CUSTOMER_PASSWORD),
        ("no-password@example.com", ""),
    ] {
        let reply = server.anonymous.send_customer_login(email, password).await;

        reply.expect_problem(401, "invalid_credentials");
    }
}

#[tokio::test]
async fn denies_a_pending_customer_prices_carts_and_orders() {
    let shop = create_shop().await;
    let customer = shop.server.anonymous.sign_up_customer().await;

    for reply in [
        customer.get("/storefront/products").await,
        customer.get("/storefront/products/1").await,
        customer.get("/storefront/brands").await,
        customer.get("/storefront/cart").await,
        customer.get("/storefront/orders").await,
        customer
            .put("/storefront/cart", json!({ "lines": [] }))
            .await,
        customer.submit_storefront_order(json!({})).await,
    ] {
        reply.expect_problem(403, "customer_not_active");
    }
}

#[tokio::test]
async fn shows_prices_to_the_same_session_after_activation() {
    let shop = create_shop().await;
    let customer = shop.server.anonymous.sign_up_customer().await;

    shop.admin.activate_customer(2).await;

    assert_eq!(
        customer
            .get("/storefront/products")
            .await
            .collect_items("unitPrice"),
        ["20.00"]
    );
}
