use serde_json::json;

use super::get_delivery_status;
use crate::support::*;

/// The administrator's notifications have the ids 1 to `notification_count`.
async fn spawn_server_with_notifications(notification_count: usize) -> TestServer {
    let server = spawn_test_server().await;
    for _ in 0..notification_count {
        server.admin.send_test_notification().await;
    }
    server
}

#[tokio::test]
async fn describes_an_order_alert() {
    let shop = create_shop().await;
    shop.server.clock.freeze_time();
    shop.server.clock.set_time("2025-03-01T09:30:00Z");

    shop.customer.place_storefront_order().await;

    let expected = json!([{
        "id": 1, "type": "order_created", "resourceId": 1, "title": "New order #1",
        "body": "Bar Sol · €20.00", "createdAt": "2025-03-01T09:30:00.000000Z",
        "read": false, "muted": false, "pushed": false,
    }]);
    assert_eq!(
        shop.admin.get("/notifications").await.body["items"],
        expected
    );
}

#[tokio::test]
async fn pages_from_newest_to_oldest() {
    let server = spawn_server_with_notifications(11).await;

    let items = server
        .admin
        .list_all_items("/notifications", &[("limit", "2")])
        .await;

    assert_eq!(
        Vec::from_iter(items.iter().map(get_id)),
        [11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]
    );
}

#[tokio::test]
async fn pages_from_oldest_to_newest_after_an_id() {
    let server = spawn_server_with_notifications(11).await;

    let items = server
        .admin
        .list_all_items("/notifications", &[("after_id", "7"), ("limit", "2")])
        .await;

    assert_eq!(Vec::from_iter(items.iter().map(get_id)), [8, 9, 10, 11]);
}

#[tokio::test]
async fn filters_by_kind() {
    let shop = create_shop().await;
    shop.customer.place_storefront_order().await;
    shop.customer.open_ticket("Breakage").await;

    let reply = shop.admin.get("/notifications?kind=tickets").await;

    assert_eq!(reply.collect_items("type"), ["ticket_opened"]);
}

#[tokio::test]
async fn marks_the_given_ids_read() {
    let server = spawn_server_with_notifications(3).await;

    server.admin.mark_read(json!({ "ids": [2] })).await;

    assert_eq!(
        server.admin.list_staff_inbox("read").await,
        [false, true, false]
    );
}

#[tokio::test]
async fn marks_read_up_to_an_id() {
    let server = spawn_server_with_notifications(3).await;

    server.admin.mark_read(json!({ "upToId": 2 })).await;

    assert_eq!(
        server.admin.list_staff_inbox("read").await,
        [true, true, false]
    );
}

#[tokio::test]
async fn leaves_another_users_notifications_unread() {
    let shop = create_shop().await;
    shop.admin.send_test_notification().await;

    shop.create_manager()
        .await
        .mark_read(json!({ "ids": [1] }))
        .await;

    assert_eq!(shop.admin.list_staff_inbox("read").await, [false]);
}

#[tokio::test]
async fn rejects_a_read_request_that_names_no_notification() {
    let server = spawn_test_server().await;

    let reply = server.admin.post("/notifications/read", json!({})).await;

    reply.expect_field_error("ids", "required");
}

#[tokio::test]
async fn summarizes_the_unread_count_and_the_latest_id() {
    let server = spawn_server_with_notifications(3).await;
    server.admin.mark_read(json!({ "ids": [3] })).await;

    let reply = server.admin.get("/notifications/summary").await;

    assert_eq!(reply.body, json!({ "unreadCount": 2, "lastId": 3 }));
}

#[tokio::test]
async fn starts_with_every_toggle_on() {
    let server = spawn_test_server().await;

    let reply = server.admin.get("/notifications/preferences").await;

    assert_eq!(
        reply.body,
        json!({ "orders": true, "customers": true, "tickets": true, "emailFallback": true })
    );
}

#[tokio::test]
async fn keeps_the_email_toggle_when_a_request_omits_it() {
    let server = spawn_test_server().await;
    server
        .admin
        .set_preferences(json!({ "emailFallback": false }))
        .await;

    let preferences = server
        .admin
        .set_preferences(json!({ "orders": false }))
        .await;

    assert_eq!(
        preferences,
        json!({ "orders": false, "customers": true, "tickets": true, "emailFallback": false })
    );
}

#[tokio::test]
async fn keeps_a_muted_kind_in_the_inbox() {
    let shop = create_shop().await;
    shop.admin.set_preferences(json!({ "orders": false })).await;

    shop.customer.place_storefront_order().await;
    shop.customer.open_ticket("Breakage").await;
    shop.admin.send_test_notification().await;

    assert_eq!(
        shop.admin.list_staff_inbox("muted").await,
        [true, false, false]
    );
}

#[tokio::test]
async fn reports_that_a_new_store_has_no_delivery_path() {
    let server = spawn_test_server().await;

    let status = get_delivery_status(&server.admin).await;

    for field in ["relayConfigured", "mailConfigured", "deviceRegistered"] {
        assert_eq!(status[field], false, "{field}");
    }
}
