use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn records_the_customer_as_the_author() {
    let shop = create_shop().await;

    let id = shop.customer.place_storefront_order().await;

    let order = shop.customer.get_record("/storefront/orders", id).await;
    assert_eq!(
        order["createdBy"],
        json!({ "type": "customer", "id": 1, "name": "Ana Ruiz" })
    );
}

#[tokio::test]
async fn orders_for_the_caller_and_in_the_callers_zone() {
    let shop = create_shop().await;
    shop.create_other_customer().await;

    let reply = shop
        .customer
        .submit_storefront_order(json!({ "customerId": 2, "zone": "canarias" }))
        .await;

    let order = reply.expect_status(201);
    assert_eq!(order["customerId"], 1);
    assert_eq!(order["zone"], "peninsula");
}

#[tokio::test]
async fn refuses_a_backorder() {
    let shop = create_shop().await;
    shop.admin
        .update_record("/products", 1, json!({ "stock": 0 }))
        .await;

    let reply = shop
        .customer
        .submit_storefront_order(json!({ "allowBackorder": true }))
        .await;

    reply.expect_problem(409, "insufficient_stock");
}

#[tokio::test]
async fn refuses_an_order_below_the_brand_minimum() {
    let shop = create_shop().await;
    shop.admin
        .update_record("/brands", 1, json!({ "minOrder": "20.01" }))
        .await;

    let reply = shop.customer.submit_storefront_order(json!({})).await;

    reply.expect_problem(422, "minimum_not_met");
}

#[tokio::test]
async fn lists_the_orders_that_staff_placed_for_the_customer() {
    let shop = create_shop().await;

    shop.admin
        .submit_staff_order(json!({}))
        .await
        .expect_status(201);

    assert_eq!(
        shop.customer
            .get("/storefront/orders")
            .await
            .collect_items("id"),
        [1]
    );
}
