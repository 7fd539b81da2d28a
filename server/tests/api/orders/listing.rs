use serde_json::json;

use super::create_fixture;
use crate::support::*;

#[tokio::test]
async fn pages_from_newest_to_oldest() {
    let store = create_fixture().await;
    for _ in 0..3 {
        store.place_order(1, "20.00").await;
    }

    let orders = store
        .admin
        .list_all_items("/orders", &[("limit", "2")])
        .await;

    assert_eq!(Vec::from_iter(orders.iter().map(get_id)), [3, 2, 1]);
}

#[tokio::test]
async fn filters_by_status() {
    let store = create_fixture().await;
    store.place_order(1, "20.00").await;
    store.place_order(1, "20.00").await;
    store.set_status(1, "completed").await;

    assert_eq!(store.list_order_ids("status=completed").await, [1]);
    assert_eq!(store.list_order_ids("status=pending&search=sol").await, [2]);
}

#[tokio::test]
async fn finds_orders_by_number_or_customer() {
    let store = create_fixture().await;
    let id = store
        .admin
        .create_customer(json!({ "name": "José", "company": "Mesón 24" }))
        .await;
    store.place_order(1, "20.00").await;
    store
        .submit_custom_order(json!({ "customerId": id }))
        .await
        .expect_status(201);

    for query in [
        "customer_id=2",
        "search=2",
        "search=%232",
        "search=24",
        "search=MESON+jose",
    ] {
        assert_eq!(store.list_order_ids(query).await, [2], "{query}");
    }
}

#[tokio::test]
async fn assigns_an_order_to_the_day_in_the_store_time_zone() {
    let store = create_fixture().await;
    store.server.clock.set_time("2025-01-14T23:30:00Z");

    store.place_order(1, "20.00").await;

    assert_eq!(store.list_order_ids("date=2025-01-15").await, [1]);
    assert!(store.list_order_ids("date=2025-01-14").await.is_empty());
}

#[tokio::test]
async fn includes_the_25th_hour_when_daylight_saving_ends() {
    let store = create_fixture().await;
    store.server.clock.set_time("2025-10-26T22:30:00Z");

    store.place_order(1, "20.00").await;

    assert_eq!(store.list_order_ids("date=2025-10-26").await, [1]);
}

#[tokio::test]
async fn filters_by_a_day_that_has_no_midnight() {
    let store = create_fixture().await;
    store
        .update_settings(json!({ "timeZone": "America/Santiago" }))
        .await;
    store.server.clock.set_time("2025-09-07T04:00:00Z");

    store.place_order(1, "20.00").await;

    assert_eq!(store.list_order_ids("date=2025-09-07").await, [1]);
}
