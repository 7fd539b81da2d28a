use std::time::Duration;

use chrono::TimeDelta;
use granel_server::notifications::relay::calculate_retry_delay;
use serde_json::json;
use tokio::net::TcpSocket;

use super::*;

async fn expect_one_successful_retry(fixture: RelayFixture) {
    fixture
        .shop
        .server
        .clock
        .advance_time(TimeDelta::seconds(2));

    assert_eq!(
        fixture.drain_push_field("title").await,
        ["New order #1", "New order #1"]
    );
    assert_eq!(fixture.shop.admin.list_staff_inbox("pushed").await, [true]);
}

#[test]
fn backs_off_from_2_seconds_to_1_hour() {
    let delays = [0, 1, 2, 10, 11, 100].map(|count| calculate_retry_delay(count).num_seconds());

    assert_eq!(delays, [2, 4, 8, 2_048, 3_600, 3_600]);
}

#[tokio::test]
async fn retries_after_an_outage() {
    let fixture = create_relay_fixture().await;

    fixture.fail_first_push(RelayBehavior::Unavailable).await;

    expect_one_successful_retry(fixture).await;
}

#[tokio::test]
async fn retries_after_a_200_that_reports_a_failure() {
    let fixture = create_relay_fixture().await;

    fixture
        .fail_first_push(RelayBehavior::ReportFailure("max capacity reached"))
        .await;

    expect_one_successful_retry(fixture).await;
}

#[tokio::test]
async fn retries_after_a_200_with_counts_0() {
    let fixture = create_relay_fixture().await;

    fixture.fail_first_push(RelayBehavior::Discard).await;

    expect_one_successful_retry(fixture).await;
}

#[tokio::test]
async fn retries_after_a_hang() {
    let fixture = create_configured_relay_fixture(|config| {
        config.timings.relay_timeout = Duration::from_secs(2);
    })
    .await;

    fixture.fail_first_push(RelayBehavior::Hang).await;

    expect_one_successful_retry(fixture).await;
}

#[tokio::test]
async fn leaves_the_alert_to_the_app_when_the_relay_refuses_connections() {
    // The socket reserves its port and never listens.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    let url = format!("http://{}", socket.local_addr().unwrap());
    let fixture =
        create_configured_relay_fixture(|config| config.push_relay_url = url.parse().ok()).await;

    fixture.shop.customer.place_storefront_order().await;
    fixture.wait_for_failure().await;

    assert_eq!(fixture.shop.admin.list_staff_inbox("pushed").await, [false]);
}

#[tokio::test]
async fn pushes_the_next_order_while_one_request_hangs() {
    let RelayFixture { shop, relay } = create_relay_fixture().await;
    relay.set_behavior(RelayBehavior::Hang);
    shop.customer.place_storefront_order().await;
    relay.wait_for_push("New order #1").await;
    relay.set_behavior(RelayBehavior::Accept);

    shop.customer.place_storefront_order().await;

    shop.server
        .wait_for_condition("EXISTS (SELECT 1 FROM push_deliveries WHERE accepted)")
        .await;
    assert_eq!(shop.admin.list_staff_inbox("pushed").await, [false, true]);
}

#[tokio::test]
async fn does_not_retry_before_the_delay_has_elapsed() {
    let fixture = create_relay_fixture().await;
    fixture.fail_first_push(RelayBehavior::Unavailable).await;

    fixture
        .shop
        .server
        .clock
        .advance_time(TimeDelta::seconds(1));
    wait_for_delivery_polls().await;

    assert_eq!(fixture.relay.list_pushes().await.len(), 1);
}

#[tokio::test]
async fn pushes_after_an_outage_of_an_hour_and_a_server_restart() {
    let mut fixture = create_relay_fixture().await;
    fixture.fail_first_push(RelayBehavior::Unavailable).await;

    fixture.shop.server.restart_after(TimeDelta::hours(1)).await;

    assert_eq!(fixture.drain_pushes().await.len(), 2);
    assert_eq!(
        fixture.shop.server.admin.list_staff_inbox("pushed").await,
        [true]
    );
}

#[tokio::test]
async fn stops_retrying_after_24_hours() {
    let fixture = create_relay_fixture().await;
    fixture.fail_first_push(RelayBehavior::Unavailable).await;

    fixture.shop.server.clock.advance_time(TimeDelta::hours(25));

    assert_eq!(fixture.drain_pushes().await.len(), 1);
}

#[tokio::test]
async fn stops_retrying_once_the_device_has_caught_up() {
    let fixture = create_relay_fixture().await;
    fixture.fail_first_push(RelayBehavior::Unavailable).await;

    fixture.shop.admin.acknowledge_up_to(1).await;

    assert_eq!(fixture.drain_pushes().await.len(), 1);
}

#[tokio::test]
async fn stops_retrying_once_the_notification_is_read() {
    let fixture = create_relay_fixture().await;
    fixture.fail_first_push(RelayBehavior::Unavailable).await;

    fixture.shop.admin.mark_read(json!({ "ids": [1] })).await;

    assert_eq!(fixture.drain_pushes().await.len(), 1);
}

#[tokio::test]
async fn removes_an_unregistered_token() {
    let fixture = create_relay_fixture().await;
    let admin = &fixture.shop.admin;
    for error in [
        "Unregistered",
        "ExpiredToken",
        "Requested entity was not found.",
    ] {
        register_device(admin, "/devices", "admin-token").await;
        fixture
            .relay
            .set_behavior(RelayBehavior::ReportFailure(error));

        admin.send_test_notification().await;
        fixture.drain_pushes().await;

        assert_eq!(
            get_delivery_status(admin).await["deviceRegistered"],
            false,
            "{error}"
        );
    }
}
