//! No customer can read another's orders, tickets, prices or notifications.

use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn reports_another_customers_record_like_a_missing_one() {
    let shop = create_shop().await;
    let other_customer = shop.create_other_customer().await;
    shop.customer.place_storefront_order().await;
    shop.customer.open_ticket("Breakage").await;

    for path in ["/storefront/orders", "/storefront/tickets"] {
        let existing = other_customer.get(&format!("{path}/1")).await;
        let missing = other_customer.get(&format!("{path}/2")).await;

        assert_eq!(existing.expect_problem(404, "not_found"), missing.body);
    }
}

#[tokio::test]
async fn lists_no_record_of_another_customer() {
    let shop = create_shop().await;
    let other_customer = shop.create_other_customer().await;
    shop.customer.place_storefront_order().await;
    shop.customer.open_ticket("Breakage").await;

    for list in ["orders", "tickets", "notifications"] {
        let path = format!("/storefront/{list}?customer_id=1");

        assert_eq!(
            shop.customer.get(&path).await.collect_items("id").len(),
            1,
            "{list}"
        );
        assert!(
            other_customer
                .get(&path)
                .await
                .collect_items("id")
                .is_empty(),
            "{list}"
        );
    }
}

#[tokio::test]
async fn rejects_a_message_to_another_customers_ticket() {
    let shop = create_shop().await;
    let other_customer = shop.create_other_customer().await;
    shop.customer.open_ticket("Breakage").await;

    let reply = other_customer
        .post("/storefront/tickets/1/messages", json!({ "body": "Hello" }))
        .await;

    reply.expect_problem(404, "not_found");
}

#[tokio::test]
async fn replays_no_record_for_another_customers_idempotency_key() {
    let shop = create_shop().await;
    let other_customer = shop.create_other_customer().await;

    for (path, body) in [
        ("/storefront/orders", build_storefront_order(json!({}))),
        (
            "/storefront/tickets",
            json!({ "subject": "Hello", "body": "Hello" }),
        ),
    ] {
        shop.customer
            .post_with_key(path, "key", &body)
            .await
            .expect_status(201);
        let reply = other_customer.post_with_key(path, "key", &body).await;

        assert_eq!(reply.expect_status(201)["customerId"], 2, "{path}");
    }
}

#[tokio::test]
async fn marks_only_the_callers_notifications_read() {
    let shop = create_shop().await;
    let other_customer = shop.create_other_customer().await;
    shop.admin.send_test_notification().await;
    shop.admin
        .send_push_message(json!({}))
        .await
        .expect_status(201);

    shop.customer
        .post("/storefront/notifications/read", json!({ "upToId": 99 }))
        .await
        .expect_status(204);

    assert_eq!(shop.customer.list_customer_inbox("read").await, [true]);
    assert_eq!(other_customer.list_customer_inbox("read").await, [false]);
    assert_eq!(shop.admin.list_staff_inbox("read").await, [false]);
}

#[tokio::test]
async fn keeps_a_cart_for_each_customer() {
    let shop = create_shop().await;
    let other_customer = shop.create_other_customer().await;

    shop.customer.fill_cart(1).await;

    assert_eq!(
        other_customer.get("/storefront/cart").await.body["lines"],
        json!([])
    );
}

#[tokio::test]
async fn applies_only_the_callers_discount() {
    let shop = create_shop().await;
    let other_customer = shop.create_other_customer().await;

    shop.admin.set_discount(1, "brand", 1, "15").await;

    assert_eq!(
        shop.customer
            .get("/storefront/products")
            .await
            .collect_items("unitPrice"),
        ["17.00"]
    );
    assert_eq!(
        other_customer
            .get("/storefront/products")
            .await
            .collect_items("unitPrice"),
        ["20.00"]
    );
}

#[tokio::test]
async fn shows_the_callers_rate_price_and_no_other_price() {
    let shop = create_shop().await;
    let rate_prices = json!([
        { "rateId": shop.admin.create_rate("Retail").await, "price": "18.00" },
        { "rateId": shop.admin.create_rate("Wholesale").await, "price": "12.00" },
    ]);
    let product = shop
        .admin
        .update_record("/products", 1, json!({ "ratePrices": rate_prices }))
        .await;
    shop.admin
        .update_record("/customers", 1, json!({ "rateId": 1 }))
        .await;
    shop.admin
        .patch("/settings", json!({ "priceMode": "rates" }))
        .await
        .expect_status(200);

    let expected = json!({
        "id": 1, "name": "Aceite", "sku": "OIL-1", "ean": null, "brandId": 1, "categoryIds": [],
        "unitPrice": "18.00", "stock": null, "unitsPerCase": null, "images": [],
        "updatedAt": product["updatedAt"],
    });
    assert_eq!(
        shop.customer.get_record("/storefront/products", 1).await,
        expected
    );
    assert_eq!(
        shop.customer
            .list_all_items("/storefront/products", &[])
            .await,
        [expected]
    );
}

#[tokio::test]
async fn replaces_staff_usernames_with_the_store_name() {
    let shop = create_shop().await;
    shop.admin
        .submit_staff_order(json!({}))
        .await
        .expect_status(201);
    shop.customer.open_ticket("Breakage").await;
    shop.admin
        .send_ticket_reply(1, "key", "Replaced.")
        .await
        .expect_status(201);

    for (path, pointer) in [
        ("/storefront/orders/1", "/createdBy/name"),
        ("/storefront/tickets/1", "/messages/1/authorName"),
        ("/storefront/tickets", "/items/0/lastMessage/authorName"),
    ] {
        let reply = shop.customer.get(path).await;

        assert_eq!(reply.body.pointer(pointer).unwrap(), "Granel", "{path}");
    }
}
