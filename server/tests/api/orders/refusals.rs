use serde_json::json;

use super::create_fixture;
use crate::support::*;

#[tokio::test]
async fn rejects_a_quantity_outside_the_limits() {
    let store = create_fixture().await;

    for qty in [-1, 0, 100_000, 8_412_345_000_010] {
        let reply = store.submit_order(qty, "20.00").await;

        reply.expect_field_error("lines[0].qty", "out_of_range");
    }
}

#[tokio::test]
async fn rejects_an_invalid_list_of_lines() {
    let store = create_fixture().await;
    let line = json!({ "productId": store.product_id, "qty": 1 });

    for (line_count, expected_field, expected_code) in [
        (0, "lines", "required"),
        (2, "lines[1].productId", "duplicate"),
        (1_001, "lines", "too_many"),
    ] {
        let lines = vec![&line; line_count];

        let reply = store.submit_custom_order(json!({ "lines": lines })).await;

        reply.expect_field_error(expected_field, expected_code);
    }
}

#[tokio::test]
async fn rejects_a_total_over_the_limit() {
    let store = create_fixture().await;
    store.update_product(json!({ "price": "999999.99" })).await;

    let reply = store.submit_order(99_999, "1.00").await;

    reply.expect_field_error("total", "too_large");
}

#[tokio::test]
async fn rejects_an_unknown_customer() {
    let store = create_fixture().await;

    let reply = store.submit_custom_order(json!({ "customerId": 9 })).await;

    reply.expect_field_error("customerId", "not_found");
}

#[tokio::test]
async fn rejects_a_pending_customer() {
    let store = create_fixture().await;
    let id = store.server.create_pending_customer(json!({})).await;

    let reply = store.submit_custom_order(json!({ "customerId": id })).await;

    reply.expect_problem(422, "customer_not_active");
}

#[tokio::test]
async fn rejects_a_zone_outside_the_allowed_zones() {
    let store = create_fixture().await;
    store
        .update_customer(json!({ "allowedZones": ["baleares"] }))
        .await;

    let reply = store.submit_order(1, "20.00").await;

    reply.expect_problem(422, "zone_not_allowed");
}

#[tokio::test]
async fn names_deactivated_and_unknown_products() {
    let store = create_fixture().await;
    store.update_product(json!({ "status": "draft" })).await;
    let order = build_order(store.customer_id, &[(store.product_id, 1), (9, 1)], "40");

    let reply = store.admin.submit_order(&order).await;

    let problem = reply.expect_problem(422, "product_unavailable");
    assert_eq!(problem["productIds"], json!([1, 9]));
}

#[tokio::test]
async fn rejects_an_order_one_cent_below_the_brand_minimum() {
    let store = create_fixture().await;
    store.update_brand(json!({ "minOrder": "300.00" })).await;
    store.update_product(json!({ "price": "299.99" })).await;

    let reply = store.submit_order(1, "299.99").await;

    let problem = reply.expect_problem(422, "minimum_not_met");
    assert_eq!(problem["brandIds"], json!([1]));
}

#[tokio::test]
async fn reports_a_changed_price_and_stores_nothing() {
    let store = create_fixture().await;
    store.update_product(json!({ "price": "21.00" })).await;

    let reply = store.submit_order(2, "40.00").await;

    assert_eq!(reply.expect_problem(409, "price_changed")["total"], "42.00");
    assert!(store.list_order_ids("").await.is_empty());
    assert_eq!(store.get_stock().await, 10);
}

#[tokio::test]
async fn checks_the_minimum_before_the_price() {
    let store = create_fixture().await;
    store.update_brand(json!({ "minOrder": "300.00" })).await;

    let reply = store.submit_order(1, "1.00").await;

    reply.expect_problem(422, "minimum_not_met");
}

#[tokio::test]
async fn checks_the_price_before_the_stock() {
    let store = create_fixture().await;

    let reply = store.submit_order(11, "1.00").await;

    reply.expect_problem(409, "price_changed");
}

#[tokio::test]
async fn names_an_order_placed_since_the_last_cart_activity() {
    let store = create_fixture().await;
    let overrides = json!({ "cartLastActivity": store.get_customer().await["createdAt"] });
    let order_id = store.place_order(1, "20.00").await;

    let reply = store.submit_custom_order(overrides).await;

    let problem = reply.expect_problem(409, "cart_already_ordered");
    assert_eq!(problem["orderId"], order_id);
}
