//! Who is notified of each event.

use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn notifies_all_staff_and_the_customer_of_a_storefront_order() {
    let shop = create_shop().await;
    let manager = shop.create_manager().await;

    shop.customer.place_storefront_order().await;

    assert_eq!(shop.admin.list_staff_inbox("type").await, ["order_created"]);
    assert_eq!(manager.list_staff_inbox("type").await, ["order_created"]);
    assert_eq!(
        shop.customer.list_customer_inbox("type").await,
        ["order_created"]
    );
}

#[tokio::test]
async fn notifies_everyone_but_the_author_of_a_staff_order() {
    let shop = create_shop().await;
    let manager = shop.create_manager().await;

    shop.admin
        .submit_staff_order(json!({}))
        .await
        .expect_status(201);

    assert!(shop.admin.list_staff_inbox("type").await.is_empty());
    assert_eq!(manager.list_staff_inbox("type").await, ["order_created"]);
    assert_eq!(
        shop.customer.list_customer_inbox("type").await,
        ["order_created"]
    );
}

#[tokio::test]
async fn notifies_only_the_customer_when_an_order_goes_to_processing() {
    let shop = create_shop().await;
    shop.customer.place_storefront_order().await;

    shop.create_manager()
        .await
        .set_status("/orders", 1, "processing")
        .await;

    assert_eq!(shop.admin.list_staff_inbox("type").await, ["order_created"]);
    assert_eq!(
        shop.customer.list_customer_inbox("type").await,
        ["order_created", "order_status_changed"]
    );
}

#[tokio::test]
async fn notifies_everyone_but_the_canceller_of_a_cancellation() {
    let shop = create_shop().await;
    let manager = shop.create_manager().await;
    shop.customer.place_storefront_order().await;

    manager.set_status("/orders", 1, "cancelled").await;

    assert_eq!(manager.list_staff_inbox("title").await, ["New order #1"]);
    assert_eq!(
        shop.admin.list_staff_inbox("title").await,
        ["New order #1", "Order #1 cancelled"]
    );
    assert_eq!(
        shop.customer.list_customer_inbox("title").await,
        ["Order #1 received", "Order #1 cancelled"]
    );
}

#[tokio::test]
async fn raises_nothing_when_an_order_is_set_to_its_current_status() {
    let shop = create_shop().await;
    shop.customer.place_storefront_order().await;

    shop.admin.set_status("/orders", 1, "pending").await;

    assert_eq!(
        shop.customer.list_customer_inbox("type").await,
        ["order_created"]
    );
}

#[tokio::test]
async fn raises_nothing_for_a_replayed_order() {
    let shop = create_shop().await;
    let order = build_storefront_order(json!({}));

    for _ in 0..2 {
        shop.customer
            .post_with_key("/storefront/orders", "key", &order)
            .await
            .expect_status(201);
    }

    assert_eq!(shop.admin.list_staff_inbox("type").await, ["order_created"]);
}

#[tokio::test]
async fn raises_nothing_for_a_refused_order() {
    let shop = create_shop().await;

    let reply = shop
        .customer
        .submit_storefront_order(json!({ "expectedTotal": "1.00" }))
        .await;

    reply.expect_problem(409, "price_changed");
    assert!(shop.admin.list_staff_inbox("type").await.is_empty());
}

#[tokio::test]
async fn stores_no_order_whose_notification_cannot_be_written() {
    let shop = create_shop().await;
    let trigger = "CREATE TRIGGER fail_insert BEFORE INSERT ON notifications
                   BEGIN SELECT raise(ABORT, 'injected failure'); END";
    let mut transaction = shop.server.state.database.begin_write().await.unwrap();
    sqlx::query(trigger)
        .execute(transaction.connection())
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    let reply = shop.customer.submit_storefront_order(json!({})).await;

    reply.expect_problem(500, "internal_error");
    assert!(
        shop.admin
            .get("/orders")
            .await
            .collect_items("id")
            .is_empty()
    );
}

#[tokio::test]
async fn notifies_only_staff_of_a_sign_up() {
    let shop = create_shop().await;

    let customer = shop.server.anonymous.sign_up_customer().await;

    assert_eq!(
        shop.admin.list_staff_inbox("type").await,
        ["customer_registered"]
    );
    assert_eq!(shop.admin.list_staff_inbox("resourceId").await, [2]);
    assert!(customer.list_customer_inbox("type").await.is_empty());
}

#[tokio::test]
async fn notifies_the_other_staff_of_a_customer_that_staff_created() {
    let shop = create_shop().await;
    let manager = shop.create_manager().await;

    manager.create_customer(json!({})).await;

    assert_eq!(
        shop.admin.list_staff_inbox("type").await,
        ["customer_registered"]
    );
    assert!(manager.list_staff_inbox("type").await.is_empty());
}

#[tokio::test]
async fn notifies_only_the_customer_and_only_once_of_an_activation() {
    let shop = create_shop().await;
    let customer = shop.server.anonymous.sign_up_customer().await;
    let manager = shop.create_manager().await;

    tokio::join!(
        shop.admin.activate_customer(2),
        shop.admin.activate_customer(2)
    );

    assert_eq!(
        customer.list_customer_inbox("type").await,
        ["customer_approved"]
    );
    assert!(manager.list_staff_inbox("type").await.is_empty());
}

#[tokio::test]
async fn notifies_only_staff_of_a_new_ticket_and_of_a_customer_message() {
    let shop = create_shop().await;

    shop.customer.open_ticket("Breakage").await;
    shop.customer
        .create_record(
            "/storefront/tickets/1/messages",
            json!({ "body": "Any news?" }),
        )
        .await;

    assert_eq!(
        shop.admin.list_staff_inbox("type").await,
        ["ticket_opened", "ticket_message"]
    );
    assert_eq!(shop.admin.list_staff_inbox("resourceId").await, [1, 1]);
    assert!(shop.customer.list_customer_inbox("type").await.is_empty());
}

#[tokio::test]
async fn notifies_only_the_customer_of_a_staff_reply() {
    let shop = create_shop().await;
    shop.customer.open_ticket("Breakage").await;
    let manager = shop.create_manager().await;

    shop.admin
        .send_ticket_reply(1, "key", "Replaced.")
        .await
        .expect_status(201);

    assert_eq!(
        shop.customer.list_customer_inbox("type").await,
        ["ticket_reply"]
    );
    assert!(manager.list_staff_inbox("type").await.is_empty());
}

#[tokio::test]
async fn sends_a_test_notification_to_the_caller_only() {
    let shop = create_shop().await;
    let manager = shop.create_manager().await;

    manager.send_test_notification().await;

    assert_eq!(manager.list_staff_inbox("type").await, ["test"]);
    assert!(shop.admin.list_staff_inbox("type").await.is_empty());
}
