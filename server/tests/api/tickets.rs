use serde_json::{Value, json};

use crate::support::*;

async fn create_shop_with_ticket() -> Shop {
    let shop = create_shop().await;
    shop.customer.open_ticket("Envío dañado").await;
    shop
}

async fn list_message_field(shop: &Shop, field: &str) -> Vec<Value> {
    collect_field(
        &shop.admin.get_record("/tickets", 1).await["messages"],
        field,
    )
}

#[tokio::test]
async fn acceptance_check_10_stores_the_reply_and_the_closed_status() {
    let shop = create_shop_with_ticket().await;

    shop.admin
        .send_ticket_reply(1, "key", "Replaced.")
        .await
        .expect_status(201);
    shop.admin.set_status("/tickets", 1, "closed").await;

    assert_eq!(
        shop.admin.get_record("/tickets", 1).await["status"],
        "closed"
    );
    assert_eq!(
        list_message_field(&shop, "body").await,
        ["Two bottles arrived broken.", "Replaced."]
    );
    assert_eq!(
        list_message_field(&shop, "author").await,
        ["customer", "staff"]
    );
    assert_eq!(
        list_message_field(&shop, "authorName").await,
        ["Ana Ruiz", "admin"]
    );
}

#[tokio::test]
async fn stores_and_announces_a_retried_reply_once() {
    let shop = create_shop_with_ticket().await;

    let send_reply = || shop.admin.send_ticket_reply(1, "key", "Replaced.");
    let (first, second) = tokio::join!(send_reply(), send_reply());

    assert_eq!(first.expect_status(201), second.expect_status(201));
    assert_eq!(list_message_field(&shop, "id").await, [1, 2]);
    assert_eq!(
        shop.customer.list_customer_inbox("type").await,
        ["ticket_reply"]
    );
}

#[tokio::test]
async fn rejects_a_key_reused_with_other_text_or_another_ticket() {
    let shop = create_shop_with_ticket().await;
    shop.customer.open_ticket("Invoice").await;
    shop.admin
        .send_ticket_reply(1, "key", "Replaced.")
        .await
        .expect_status(201);

    for (ticket_id, body) in [(1, "Refunded."), (2, "Replaced.")] {
        let reply = shop.admin.send_ticket_reply(ticket_id, "key", body).await;

        reply.expect_problem(422, "idempotency_key_reused");
    }
}

#[tokio::test]
async fn opens_a_retried_ticket_once() {
    let shop = create_shop().await;
    let ticket = json!({ "subject": "Invoice", "body": "Please send it." });

    for _ in 0..2 {
        shop.customer
            .post_with_key("/storefront/tickets", "key", &ticket)
            .await
            .expect_status(201);
    }

    assert_eq!(shop.admin.get("/tickets").await.collect_items("id"), [1]);
}

#[tokio::test]
async fn keeps_the_status_after_a_staff_reply() {
    let shop = create_shop_with_ticket().await;
    shop.admin.set_status("/tickets", 1, "pending").await;

    shop.admin
        .send_ticket_reply(1, "key", "Checking.")
        .await
        .expect_status(201);

    assert_eq!(
        shop.admin.get_record("/tickets", 1).await["status"],
        "pending"
    );
}

#[tokio::test]
async fn reopens_a_ticket_on_a_message_from_a_pending_customer() {
    let server = spawn_test_server().await;
    let customer = server.anonymous.sign_up_customer().await;
    customer.open_ticket("My account").await;
    server.admin.set_status("/tickets", 1, "closed").await;

    customer
        .create_record(
            "/storefront/tickets/1/messages",
            json!({ "body": "Any news?" }),
        )
        .await;

    assert_eq!(
        server.admin.get_record("/tickets", 1).await["status"],
        "open"
    );
}

#[tokio::test]
async fn lists_the_ticket_with_the_latest_message_first() {
    let shop = create_shop_with_ticket().await;
    shop.customer.open_ticket("Invoice").await;
    shop.admin
        .send_ticket_reply(1, "key", "Replaced.")
        .await
        .expect_status(201);

    let tickets = shop
        .admin
        .list_all_items("/tickets", &[("limit", "1")])
        .await;

    assert_eq!(Vec::from_iter(tickets.iter().map(get_id)), [1, 2]);
    assert_eq!(tickets[0]["lastMessage"]["body"], "Replaced.");
}

#[tokio::test]
async fn filters_by_status_subject_and_customer() {
    let shop = create_shop_with_ticket().await;
    shop.create_other_customer()
        .await
        .open_ticket("Invoice")
        .await;
    shop.admin.set_status("/tickets", 2, "closed").await;

    for query in [
        "status=open",
        "search=ENVIO",
        "search=sol",
        "search=sol+danado",
    ] {
        let reply = shop.admin.get(&format!("/tickets?{query}")).await;

        assert_eq!(reply.collect_items("id"), [1], "{query}");
    }
}

#[tokio::test]
async fn rejects_a_blank_or_oversized_message() {
    let shop = create_shop_with_ticket().await;

    for (body, code) in [(" \n", "required"), (&"a".repeat(5_001), "too_long")] {
        shop.admin
            .send_ticket_reply(1, "key", body)
            .await
            .expect_field_error("body", code);
    }
}
