use serde_json::json;

use super::create_fixture;

#[tokio::test]
async fn keeps_sold_stock_when_the_name_is_saved() {
    let store = create_fixture().await;
    store.place_order(3, "60.00").await;

    store.update_product(json!({ "name": "Arbequina" })).await;

    assert_eq!(store.get_stock().await, 7);
}

#[tokio::test]
async fn names_the_lines_that_are_short() {
    let store = create_fixture().await;

    let reply = store.submit_order(11, "220.00").await;

    assert_eq!(
        reply.expect_problem(409, "insufficient_stock")["lines"],
        json!([{ "productId": 1, "name": "Aceite", "sku": "OIL-1", "qty": 11, "stock": 10 }])
    );
}

#[tokio::test]
async fn takes_stock_below_zero_for_a_backorder() {
    let store = create_fixture().await;
    store.update_product(json!({ "stock": 0 })).await;

    let reply = store
        .submit_custom_order(json!({ "allowBackorder": true }))
        .await;

    reply.expect_status(201);
    assert_eq!(store.get_stock().await, -1);
}

#[tokio::test]
async fn sells_the_last_unit_once() {
    let store = create_fixture().await;
    store.update_product(json!({ "stock": 1 })).await;

    let (first, second) = tokio::join!(store.submit_order(1, "20"), store.submit_order(1, "20"));

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [201, 409]);
    assert_eq!(store.get_stock().await, 0);
}

#[tokio::test]
async fn restores_stock_once_when_cancelled_twice() {
    let store = create_fixture().await;
    let order_id = store.place_order(3, "60.00").await;

    let first = store.set_status(order_id, "cancelled").await;
    let second = store.set_status(order_id, "cancelled").await;

    assert_eq!(second, first);
    assert_eq!(store.get_stock().await, 10);
}

#[tokio::test]
async fn restores_nothing_that_was_untracked_at_order_time() {
    let store = create_fixture().await;
    store.update_product(json!({ "stock": null })).await;
    let order_id = store.place_order(30, "600.00").await;
    store.update_product(json!({ "stock": 5 })).await;

    store.set_status(order_id, "cancelled").await;

    assert_eq!(store.get_stock().await, 5);
}

#[tokio::test]
async fn moves_among_open_statuses_without_changing_stock() {
    let store = create_fixture().await;
    let order_id = store.place_order(3, "60.00").await;

    for status in ["completed", "pending", "processing"] {
        assert_eq!(store.set_status(order_id, status).await["status"], status);
    }

    assert_eq!(store.get_stock().await, 7);
}

#[tokio::test]
async fn refuses_to_reopen_a_cancelled_order() {
    let store = create_fixture().await;
    let order_id = store.place_order(3, "60.00").await;
    store.set_status(order_id, "cancelled").await;

    let reply = store
        .admin
        .patch("/orders/1", json!({ "status": "pending" }))
        .await;

    reply.expect_problem(409, "order_cancelled");
}
