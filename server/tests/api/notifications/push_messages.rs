use chrono::TimeDelta;
use granel_server::customers::models::CustomerStatus;
use granel_server::customers::queries::upsert_customers;
use granel_server::customers::requests::NewCustomer;
use serde_json::json;

use super::*;

async fn insert_customers(server: &TestServer, customer_count: i64) {
    let customer: NewCustomer = serde_json::from_value(build_customer(json!({}))).unwrap();
    let rows = Vec::from_iter((1..=customer_count).map(|id| (id, customer.clone())));
    let mut transaction = server.state.database.begin_write().await.unwrap();
    upsert_customers(&mut transaction, &rows, CustomerStatus::Active)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
}

/// Returns the numbers of notifications and of distinct customers that have one.
async fn count_notifications(server: &TestServer) -> (i64, i64) {
    let query = sqlx::query_as("SELECT count(*), count(DISTINCT customer_id) FROM notifications");
    query
        .fetch_one(server.state.database.reader())
        .await
        .unwrap()
}

#[tokio::test]
async fn resumes_a_large_broadcast_for_its_original_audience_after_a_restart() {
    let mut server = spawn_configured_server(|config| {
        config.timings.delivery_poll_interval = UNREACHED_TIMEOUT;
    })
    .await;
    insert_customers(&server, 450).await;
    let message = server
        .admin
        .send_push_message(json!({}))
        .await
        .expect_status(201);
    assert_eq!(count_notifications(&server).await, (200, 200));
    server.admin.create_customer(json!({})).await;

    server.restart_after(TimeDelta::zero()).await;

    server
        .wait_for_condition("(SELECT next_customer_id > last_customer_id FROM push_messages)")
        .await;
    assert_eq!(count_notifications(&server).await, (450, 450));
    assert_eq!(message["recipientCount"], 450);
}

#[tokio::test]
async fn sends_a_broadcast_to_every_customer_and_no_staff() {
    let shop = create_shop().await;
    let pending_id = shop.server.create_pending_customer(json!({})).await;
    let pending_customer = shop.server.create_customer_client(pending_id).await;

    let message = shop
        .admin
        .send_push_message(json!({}))
        .await
        .expect_status(201);

    assert_eq!(message["recipientCount"], 2);
    assert_eq!(shop.customer.list_customer_inbox("type").await, ["manual"]);
    assert_eq!(
        pending_customer.list_customer_inbox("type").await,
        ["manual"]
    );
    assert!(shop.admin.list_staff_inbox("type").await.is_empty());
}

#[tokio::test]
async fn sends_a_message_to_one_customer() {
    let shop = create_shop().await;
    let other_customer = shop.create_other_customer().await;

    let reply = shop
        .admin
        .send_push_message(json!({ "audience": "one", "customerId": 2 }))
        .await;

    assert_eq!(reply.expect_status(201)["customerCompany"], "Casa Luna");
    assert_eq!(
        other_customer.list_customer_inbox("body").await,
        ["10% off"]
    );
    assert!(shop.customer.list_customer_inbox("body").await.is_empty());
}

#[tokio::test]
async fn sends_the_same_id_once() {
    let shop = create_shop().await;
    let message = shop
        .admin
        .send_push_message(json!({}))
        .await
        .expect_status(201);

    let reply = shop
        .admin
        .send_push_message(json!({ "id": message["id"] }))
        .await;

    assert_eq!(reply.expect_status(201), message);
    assert_eq!(shop.customer.list_customer_inbox("title").await, ["Offer"]);
}

#[tokio::test]
async fn rejects_the_same_id_with_other_text() {
    let shop = create_shop().await;
    let message = shop
        .admin
        .send_push_message(json!({}))
        .await
        .expect_status(201);

    let reply = shop
        .admin
        .send_push_message(json!({ "id": message["id"], "body": "20% off" }))
        .await;

    reply.expect_problem(422, "idempotency_key_reused");
}

#[tokio::test]
async fn counts_the_devices_queued_for_the_relay() {
    let fixture = create_relay_fixture().await;
    register_device(
        &fixture.shop.customer,
        "/storefront/devices",
        "customer-token",
    )
    .await;
    fixture.shop.create_other_customer().await;

    let reply = fixture.shop.admin.send_push_message(json!({})).await;

    assert_eq!(reply.expect_status(201)["deviceCount"], 1);
    assert_eq!(
        fixture.drain_push_field("tokens").await,
        [json!(["customer-token"])]
    );
}

#[tokio::test]
async fn counts_no_device_without_a_relay() {
    let shop = create_shop().await;
    register_device(&shop.customer, "/storefront/devices", "customer-token").await;

    let reply = shop.admin.send_push_message(json!({})).await;

    assert_eq!(reply.expect_status(201)["deviceCount"], 0);
}

#[tokio::test]
async fn counts_length_in_code_points() {
    let shop = create_shop().await;

    let text = json!({ "title": "🍷".repeat(60), "body": "🍷".repeat(180) });

    shop.admin.send_push_message(text).await.expect_status(201);
}

#[tokio::test]
async fn names_the_invalid_field() {
    let shop = create_shop().await;

    for (overrides, field, code) in [
        (json!({ "title": "a".repeat(61) }), "title", "too_long"),
        (json!({ "body": "a".repeat(181) }), "body", "too_long"),
        (json!({ "body": " " }), "body", "required"),
        (json!({ "audience": "one" }), "customerId", "required"),
        (
            json!({ "audience": "one", "customerId": 9 }),
            "customerId",
            "not_found",
        ),
        (json!({ "customerId": 1 }), "customerId", "invalid"),
    ] {
        shop.admin
            .send_push_message(overrides)
            .await
            .expect_field_error(field, code);
    }
}

#[tokio::test]
async fn pages_the_history_from_newest_to_oldest() {
    let shop = create_shop().await;
    for title in ["First", "Second"] {
        shop.admin
            .send_push_message(json!({ "title": title }))
            .await
            .expect_status(201);
    }

    let messages = shop
        .admin
        .list_all_items("/push-messages", &[("limit", "1")])
        .await;

    assert_eq!(
        collect_field(&json!(messages), "title"),
        ["Second", "First"]
    );
}
