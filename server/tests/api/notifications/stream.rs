use std::time::Duration;

use granel_server::notifications::{Event, Recipients};
use serde_json::json;

use crate::support::*;

/// Commits `notification_count` notifications for `admin` in one transaction.
async fn enqueue_notifications(server: &TestServer, notification_count: usize) {
    let mut transaction = server.state.database.begin_write().await.unwrap();
    for _ in 0..notification_count {
        server
            .state
            .outbox
            .enqueue_notification(&mut transaction, &Event::Test, Recipients::StaffUser(1))
            .await
            .unwrap();
    }
    transaction.commit().await.unwrap();
}

#[tokio::test]
async fn sends_the_backlog_then_ready_then_live_notifications() {
    let server = spawn_test_server().await;
    enqueue_notifications(&server, 2).await;

    let mut stream = server.admin.subscribe_after(Some(1)).await.unwrap();

    assert_eq!(stream.receive_frame().await["notification"]["id"], 2);
    assert_eq!(
        stream.receive_frame().await,
        json!({ "type": "ready", "lastId": 2 })
    );
    server.admin.send_test_notification().await;
    assert_eq!(stream.receive_frame().await["notification"]["id"], 3);
}

#[tokio::test]
async fn replays_nothing_without_a_cursor() {
    let server = spawn_test_server().await;
    enqueue_notifications(&server, 2).await;

    let mut stream = server.admin.subscribe_after(None).await.unwrap();

    assert_eq!(
        stream.receive_frame().await,
        json!({ "type": "ready", "lastId": 2 })
    );
}

#[tokio::test]
async fn sends_a_backlog_that_is_larger_than_the_frame_buffer() {
    let server = spawn_test_server().await;
    enqueue_notifications(&server, 1_000).await;

    let mut stream = server.admin.subscribe_after(Some(0)).await.unwrap();

    for expected_id in 1..=1_000 {
        assert_eq!(
            stream.receive_frame().await["notification"]["id"],
            expected_id
        );
    }
}

#[tokio::test]
async fn sends_a_live_burst_that_is_larger_than_one_query_batch() {
    let server = spawn_test_server().await;
    let mut stream = server.admin.open_live_stream().await;

    enqueue_notifications(&server, 250).await;

    for expected_id in 1..=250 {
        assert_eq!(
            stream.receive_frame().await["notification"]["id"],
            expected_id
        );
    }
}

#[tokio::test]
async fn demands_a_resync_for_a_cursor_beyond_the_latest_id() {
    let server = spawn_test_server().await;
    server.admin.send_test_notification().await;

    let mut stream = server.admin.subscribe_after(Some(900)).await.unwrap();

    assert_eq!(
        stream.receive_frame().await,
        json!({ "type": "resync_required" })
    );
    assert_eq!(
        stream.receive_frame().await,
        json!({ "type": "ready", "lastId": 1 })
    );
}

#[tokio::test]
async fn sends_a_notification_to_each_device_of_its_user() {
    let shop = create_shop().await;
    let mut phone = shop.admin.open_live_stream().await;
    let mut tablet = shop
        .server
        .create_admin_session()
        .await
        .open_live_stream()
        .await;

    shop.customer.place_storefront_order().await;

    assert_eq!(phone.wait_for_notification().await["title"], "New order #1");
    assert_eq!(
        tablet.wait_for_notification().await["title"],
        "New order #1"
    );
}

#[tokio::test]
async fn sends_no_notification_of_another_user() {
    let shop = create_shop().await;
    let mut stream = shop.admin.open_live_stream().await;

    shop.create_manager().await.send_test_notification().await;
    shop.customer.open_ticket("Breakage").await;

    assert_eq!(
        stream.wait_for_notification().await["type"],
        "ticket_opened"
    );
}

#[tokio::test]
async fn announces_each_list_that_an_order_changes() {
    let shop = create_shop().await;
    shop.admin
        .update_record("/products", 1, json!({ "stock": 5 }))
        .await;
    shop.customer.fill_cart(1).await;
    let mut stream = shop.admin.open_live_stream().await;

    shop.customer.place_storefront_order().await;

    for expected in ["orders", "customers", "products", "carts", "notifications"] {
        assert_eq!(stream.wait_for_frame("changed").await["resource"], expected);
    }
}

#[tokio::test]
async fn announces_a_write_that_raises_no_notification() {
    let server = spawn_test_server().await;
    let mut stream = server.admin.open_live_stream().await;

    server.admin.create_brand(json!({})).await;

    assert_eq!(
        stream.receive_frame().await,
        json!({ "type": "changed", "resource": "brands" })
    );
}

#[tokio::test]
async fn sends_heartbeats() {
    let server = spawn_configured_server(|config| {
        config.timings.heartbeat_interval = Duration::from_millis(20);
    })
    .await;

    let mut stream = server.admin.open_live_stream().await;

    assert_eq!(stream.receive_frame().await, json!({ "type": "heartbeat" }));
}

#[tokio::test]
async fn ignores_an_unknown_frame_after_the_subscription() {
    let server = spawn_test_server().await;
    let mut stream = server.admin.open_live_stream().await;

    stream
        .send_frame(json!({ "type": "unknown" }))
        .await
        .unwrap();
    server.admin.send_test_notification().await;

    assert_eq!(stream.receive_frame().await["type"], "notification");
}
