//! What is pushed, and when a push waits for the stream.

use chrono::TimeDelta;
use serde_json::json;

use super::*;

#[tokio::test]
async fn builds_an_android_push_with_a_channel_and_no_topic() {
    let fixture = create_relay_fixture().await;
    let store_id = get_delivery_status(&fixture.shop.admin).await["storeId"].take();

    fixture.shop.customer.place_storefront_order().await;

    let tag = format!("{}-1", store_id.as_str().unwrap());
    let expected = json!({
        "notif_id": tag, "tokens": ["admin-token"], "platform": 2, "priority": "high",
        "title": "New order #1", "message": "Bar Sol · €20.00", "sound": "default",
        "android": { "notification": { "channel_id": "orders", "tag": tag } },
        "data": { "tag": tag, "body": {
            "notificationId": 1, "type": "order_created", "resourceId": 1, "userId": 1,
            "storeId": store_id,
        } },
    });
    assert_eq!(fixture.drain_pushes().await, [expected]);
}

#[tokio::test]
async fn builds_an_ios_push_with_the_bundle_id_and_locale_of_the_device() {
    let fixture = create_relay_fixture().await;
    let device = json!({
        "token": "ios-token", "platform": "ios", "locale": "es-ES", "bundleId": "com.example.granel",
    });
    fixture
        .shop
        .admin
        .put("/devices", device)
        .await
        .expect_status(200);

    fixture.shop.customer.place_storefront_order().await;

    let push = &fixture.drain_pushes().await[0];
    assert_eq!(push["platform"], 1);
    assert_eq!(push["topic"], "com.example.granel");
    assert_eq!(push["push_type"], "alert");
    assert_eq!(push["collapse_id"], push["notif_id"]);
    assert_eq!(push["title"], "Nuevo pedido #1");
}

#[tokio::test]
async fn sends_the_configured_bearer_token() {
    let fixture = create_configured_relay_fixture(|config| {
        config.push_relay_token = Some("relay-token".to_owned());
    })
    .await;

    fixture.shop.admin.send_test_notification().await;
    fixture.drain_pushes().await;

    let requests = fixture.relay.server.received_requests().await.unwrap();
    assert_eq!(requests[0].headers["Authorization"], "Bearer relay-token");
}

#[tokio::test]
async fn acceptance_check_7_pushes_the_approval_to_the_customer() {
    let fixture = create_relay_fixture().await;
    let customer = fixture.shop.server.anonymous.sign_up_customer().await;
    register_device(&customer, "/storefront/devices", "customer-token").await;
    fixture.drain_pushes().await;

    fixture.shop.admin.activate_customer(2).await;

    assert_eq!(
        fixture.drain_push_field("title").await,
        ["New customer to approve", "Your account is approved"]
    );
    assert_eq!(
        fixture.drain_push_field("tokens").await,
        [json!(["admin-token"]), json!(["customer-token"])]
    );
}

#[tokio::test]
async fn does_not_push_a_muted_kind() {
    let fixture = create_relay_fixture().await;
    fixture
        .shop
        .admin
        .set_preferences(json!({ "orders": false }))
        .await;

    fixture.shop.customer.place_storefront_order().await;
    fixture.shop.customer.open_ticket("Breakage").await;

    assert_eq!(fixture.drain_push_field("title").await, ["New ticket"]);
}

#[tokio::test]
async fn does_not_push_what_the_device_acknowledged_on_its_stream() {
    let fixture = create_relay_fixture().await;
    let mut stream = fixture.shop.admin.open_live_stream().await;

    fixture.shop.customer.place_storefront_order().await;
    stream.acknowledge_notification().await;

    assert!(fixture.drain_pushes().await.is_empty());
}

#[tokio::test]
async fn pushes_after_5_seconds_when_an_open_stream_does_not_acknowledge() {
    let fixture = create_relay_fixture().await;
    let _stream = fixture.shop.admin.open_live_stream().await;
    fixture.shop.customer.place_storefront_order().await;

    fixture
        .shop
        .server
        .clock
        .advance_time(TimeDelta::seconds(4));
    wait_for_delivery_polls().await;
    assert!(fixture.relay.list_pushes().await.is_empty());

    fixture
        .shop
        .server
        .clock
        .advance_time(TimeDelta::seconds(1));
    assert_eq!(fixture.drain_push_field("title").await, ["New order #1"]);
}

#[tokio::test]
async fn still_pushes_to_a_device_when_another_device_acknowledges() {
    let fixture = create_relay_fixture().await;
    let _stream = fixture.shop.admin.open_live_stream().await;
    let tablet = fixture.shop.server.create_admin_session().await;
    fixture.shop.customer.place_storefront_order().await;

    tablet.acknowledge_up_to(1).await;
    fixture
        .shop
        .server
        .clock
        .advance_time(TimeDelta::seconds(5));

    assert_eq!(fixture.drain_push_field("title").await, ["New order #1"]);
}

#[tokio::test]
async fn marks_a_notification_as_pushed_only_for_the_device_that_got_it() {
    let fixture = create_relay_fixture().await;
    let tablet = fixture.shop.server.create_admin_session().await;
    fixture.shop.customer.place_storefront_order().await;
    fixture.drain_pushes().await;

    let mut stream = fixture.shop.admin.subscribe_after(Some(0)).await.unwrap();

    assert_eq!(stream.wait_for_notification().await["pushed"], true);
    assert_eq!(fixture.shop.admin.list_staff_inbox("pushed").await, [true]);
    assert_eq!(tablet.list_staff_inbox("pushed").await, [false]);
}

#[tokio::test]
async fn pushes_an_order_alert_while_a_broadcast_and_new_customers_block_their_queues() {
    let RelayFixture { shop, relay } = create_relay_fixture().await;
    let manager = shop.create_manager().await;
    relay.set_behavior(RelayBehavior::Hang);
    for _ in 0..20 {
        let id = manager.create_customer(json!({})).await;
        let customer = shop.server.create_customer_client(id).await;
        register_device(&customer, "/storefront/devices", &generate_unique_text()).await;
    }
    shop.admin
        .send_push_message(json!({}))
        .await
        .expect_status(201);
    relay.wait_for_push("Offer").await;
    relay.wait_for_push("New customer").await;

    shop.customer.place_storefront_order().await;

    relay.wait_for_push("New order #1").await;
    // Each blocked queue has at most 8 of its 20 requests open.
    assert!(relay.list_pushes().await.len() <= 17);
}
