use serde_json::{Value, json};
use sqlx::AssertSqlSafe;

use crate::support::*;

/// Past the limit, SQLite fails as on a full disk. It raises a lower limit to the current size.
async fn set_max_page_count(shop: &Shop, page_count: u32) {
    let mut transaction = shop.server.state.database.begin_write().await.unwrap();
    sqlx::query(AssertSqlSafe(format!(
        "PRAGMA max_page_count = {page_count}"
    )))
    .execute(transaction.connection())
    .await
    .unwrap();
}

/// The note needs more pages than the database has free.
async fn submit_large_order(shop: &Shop) -> Reply {
    let note = json!({ "note": "€".repeat(5_000) });
    let order = merge_json(build_order(1, &[(1, 1)], "20.00"), note);
    shop.admin.post_with_key("/orders", "draft-1", &order).await
}

/// Has one confirmed order, which left a stock of 9.
async fn create_full_shop() -> Shop {
    let shop = create_shop().await;
    shop.admin
        .update_record("/products", 1, json!({ "stock": 10 }))
        .await;
    shop.customer.place_storefront_order().await;
    set_max_page_count(&shop, 1).await;
    shop
}

async fn list_order_ids(client: &ApiClient) -> Vec<Value> {
    client.get("/orders").await.collect_items("id")
}

#[tokio::test]
async fn answers_storage_full_and_keeps_only_the_confirmed_order() {
    let shop = create_full_shop().await;

    let reply = submit_large_order(&shop).await;

    reply.expect_problem(507, "storage_full");
    assert_eq!(list_order_ids(&shop.admin).await, [1]);
    assert_eq!(shop.admin.get_record("/products", 1).await["stock"], 9);
}

#[tokio::test]
async fn accepts_the_retry_once_space_is_free() {
    let shop = create_full_shop().await;
    submit_large_order(&shop).await.expect_status(507);

    set_max_page_count(&shop, 1_000_000).await;

    submit_large_order(&shop).await.expect_status(201);
    assert_eq!(list_order_ids(&shop.admin).await, [2, 1]);
}
