use chrono::TimeDelta;
use serde_json::json;

use super::*;

#[tokio::test]
async fn pushes_once_to_a_token_that_is_registered_twice() {
    let fixture = create_relay_fixture().await;
    let new_session = fixture.shop.server.create_admin_session().await;
    register_device(&new_session, "/devices", "admin-token").await;
    register_device(&new_session, "/devices", "admin-token").await;

    fixture.shop.customer.place_storefront_order().await;

    assert_eq!(fixture.drain_push_field("title").await, ["New order #1"]);
}

#[tokio::test]
async fn stops_pushes_on_sign_out_and_resumes_them_on_sign_in() {
    let fixture = create_relay_fixture().await;

    fixture
        .shop
        .admin
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);
    fixture.shop.customer.place_storefront_order().await;
    let new_session = fixture.shop.server.create_admin_session().await;
    register_device(&new_session, "/devices", "admin-token").await;
    fixture.shop.customer.place_storefront_order().await;

    assert_eq!(fixture.drain_push_field("title").await, ["New order #2"]);
}

#[tokio::test]
async fn pushes_only_for_the_last_user_who_registered_the_token() {
    let fixture = create_relay_fixture().await;
    register_device(
        &fixture.shop.create_manager().await,
        "/devices",
        "admin-token",
    )
    .await;

    fixture.shop.customer.place_storefront_order().await;

    let pushes = fixture.drain_pushes().await;
    assert_eq!(pushes.len(), 1);
    assert_eq!(pushes[0]["data"]["body"]["userId"], 2);
}

#[tokio::test]
async fn drops_a_pending_push_when_another_user_registers_the_token() {
    let fixture = create_relay_fixture().await;
    fixture.fail_first_push(RelayBehavior::Unavailable).await;

    register_device(
        &fixture.shop.create_manager().await,
        "/devices",
        "admin-token",
    )
    .await;

    assert_eq!(fixture.drain_pushes().await.len(), 1);
}

#[tokio::test]
async fn retries_a_pending_push_with_the_devices_new_token() {
    let fixture = create_relay_fixture().await;
    fixture.fail_first_push(RelayBehavior::Unavailable).await;

    register_device(&fixture.shop.admin, "/devices", "new-token").await;
    fixture
        .shop
        .server
        .clock
        .advance_time(TimeDelta::seconds(2));

    assert_eq!(
        fixture.drain_push_field("tokens").await,
        [json!(["admin-token"]), json!(["new-token"])]
    );
}

#[tokio::test]
async fn does_not_push_to_the_device_of_an_expired_session() {
    let fixture = create_relay_fixture().await;
    fixture.shop.server.clock.advance_time(TimeDelta::days(31));

    fixture.shop.server.anonymous.sign_up_customer().await;

    assert!(fixture.drain_pushes().await.is_empty());
}

#[tokio::test]
async fn reports_the_registration_of_the_calling_session_only() {
    let fixture = create_relay_fixture().await;
    let tablet = fixture.shop.server.create_admin_session().await;

    assert_eq!(
        get_delivery_status(&fixture.shop.admin).await["deviceRegistered"],
        true
    );
    assert_eq!(
        get_delivery_status(&tablet).await["deviceRegistered"],
        false
    );
}

#[tokio::test]
async fn rejects_a_blank_token() {
    let server = spawn_test_server().await;

    let device = json!({ "token": " ", "platform": "ios", "locale": "en" });
    let reply = server.admin.put("/devices", device).await;

    reply.expect_field_error("token", "required");
}

#[tokio::test]
async fn stops_pushes_only_to_the_device_that_unregisters() {
    let fixture = create_relay_fixture().await;
    let tablet = fixture.shop.server.create_admin_session().await;
    register_device(&tablet, "/devices", "tablet-token").await;

    fixture
        .shop
        .admin
        .delete("/devices")
        .await
        .expect_status(204);
    fixture.shop.customer.place_storefront_order().await;

    assert_eq!(
        fixture.drain_push_field("tokens").await,
        [json!(["tablet-token"])]
    );
}
