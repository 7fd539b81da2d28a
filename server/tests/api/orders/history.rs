//! The order history that a customer record carries for offline use.

use serde_json::json;

use super::create_fixture;
use crate::support::*;

#[tokio::test]
async fn gives_the_customer_the_latest_order() {
    let store = create_fixture().await;
    store.place_order(1, "20.00").await;

    let order = store.submit_order(2, "40.00").await.expect_status(201);

    assert_eq!(
        store.get_customer().await["lastOrder"],
        json!({
            "id": 2, "createdAt": order["createdAt"], "total": "40.00",
            "lines": [{ "productId": 1, "name": "Aceite", "sku": "OIL-1", "qty": 2 }],
        })
    );
}

#[tokio::test]
async fn removes_a_cancelled_order_from_the_history() {
    let store = create_fixture().await;
    store.place_order(1, "20.00").await;
    let second_product_id = store.admin.create_product(json!({})).await;
    let order = build_order(store.customer_id, &[(second_product_id, 1)], "20.00");
    store.admin.submit_order(&order).await.expect_status(201);

    store.set_status(2, "cancelled").await;

    let customer = store.get_customer().await;
    assert_eq!(customer["lastOrder"]["id"], 1);
    assert_eq!(customer["recentProductIds"], json!([1]));
}

#[tokio::test]
async fn lists_the_200_most_recent_products_once_each() {
    let store = create_fixture().await;
    let mut lines = Vec::new();
    for _ in 0..200 {
        let product = json!({ "brandId": store.brand_id });
        lines.push((store.admin.create_product(product).await, 1));
    }
    let order = build_order(store.customer_id, &lines, "4000.00");
    store.admin.submit_order(&order).await.expect_status(201);

    store.place_order(1, "20.00").await;
    store.place_order(1, "20.00").await;

    let customer = store.get_customer().await;
    assert_eq!(customer["recentProductIds"], json!(Vec::from_iter(1..=200)));
}
