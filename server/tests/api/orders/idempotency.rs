use futures_util::future::join_all;
use granel_server::users::models::Role;
use serde_json::{Value, json};

use super::create_fixture;
use crate::support::*;

async fn submit_with_fixed_key(client: &ApiClient, order: &Value) -> Reply {
    client.post_with_key("/orders", "draft-1", order).await
}

#[tokio::test]
async fn demands_the_key_before_validating_the_body() {
    let store = create_fixture().await;

    let reply = store.admin.post("/orders", json!({})).await;

    reply.expect_problem(400, "idempotency_key_missing");
}

#[tokio::test]
async fn replays_the_first_order_even_after_a_price_change() {
    let store = create_fixture().await;
    let order = store.build_order(1, "20.00");
    let first = submit_with_fixed_key(&store.admin, &order).await;
    store.update_product(json!({ "price": "25.00" })).await;

    let replay = submit_with_fixed_key(&store.admin, &order).await;

    assert_eq!(replay.expect_status(201), first.body);
    assert_eq!(store.get_stock().await, 9);
}

#[tokio::test]
async fn makes_one_order_from_20_simultaneous_submits() {
    let store = create_fixture().await;
    let order = store.build_order(1, "20.00");

    let replies = join_all((0..20).map(|_| submit_with_fixed_key(&store.admin, &order))).await;

    for reply in replies {
        assert_eq!(reply.expect_status(201)["id"], 1);
    }
    assert_eq!(store.list_order_ids("").await, [1]);
    assert_eq!(store.get_stock().await, 9);
}

#[tokio::test]
async fn names_the_existing_order_when_the_body_differs() {
    let store = create_fixture().await;
    let first = submit_with_fixed_key(&store.admin, &store.build_order(1, "20.00")).await;

    let reply = submit_with_fixed_key(&store.admin, &store.build_order(2, "40.00")).await;

    let problem = reply.expect_problem(422, "idempotency_key_reused");
    assert_eq!(problem["orderId"], first.expect_status(201)["id"]);
}

#[tokio::test]
async fn keeps_the_key_usable_after_a_refusal() {
    let store = create_fixture().await;
    let refusal = submit_with_fixed_key(&store.admin, &store.build_order(1, "19.00")).await;
    refusal.expect_status(409);

    let reply = submit_with_fixed_key(&store.admin, &store.build_order(1, "20.00")).await;

    reply.expect_status(201);
}

#[tokio::test]
async fn scopes_keys_to_the_account() {
    let store = create_fixture().await;
    let manager = store
        .server
        .create_staff_client("marta", Role::ShopManager)
        .await;
    let order = store.build_order(1, "20.00");

    for client in [&store.admin, &manager] {
        submit_with_fixed_key(client, &order)
            .await
            .expect_status(201);
    }

    let path = "/orders?idempotency_key=draft-1";
    assert_eq!(store.admin.get(path).await.collect_items("id"), [1]);
    assert_eq!(manager.get(path).await.collect_items("id"), [2]);
}
