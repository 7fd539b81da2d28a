use chrono::TimeDelta;
use granel_server::products::writes::upsert_products;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::*;

const EPOCH: &str = "1970-01-01T00:00:00Z";

/// Stores one product per name, with ids from 1, in a single transaction.
async fn insert_products(server: &TestServer, names: &[String]) {
    let brand_id = server.admin.create_brand(json!({})).await;
    let products = names.iter().map(|name| {
        serde_json::from_value(build_product(brand_id, json!({ "name": name }))).unwrap()
    });
    let rows: Vec<_> = (1..).zip(products).collect();
    let mut transaction = server.state.database.begin_write().await.unwrap();
    upsert_products(&mut transaction, &rows).await.unwrap();
    transaction.commit().await.unwrap();
}

async fn list_ids(client: &ApiClient, path: &str, parameters: &[(&str, &str)]) -> Vec<i64> {
    let items = client.list_all_items(path, parameters).await;
    items.iter().map(get_id).collect()
}

async fn list_ids_updated_after(client: &ApiClient, path: &str, record: &Value) -> Vec<i64> {
    let checkpoint = record["updatedAt"].as_str().unwrap();
    list_ids(client, path, &[("updated_since", checkpoint)]).await
}

#[tokio::test]
async fn returns_50_rows_by_default() {
    let server = spawn_test_server().await;
    insert_products(&server, &vec!["Aceite".to_owned(); 51]).await;

    let reply = server.admin.get("/products").await;

    assert_eq!(reply.collect_items("id").len(), 50);
}

#[tokio::test]
async fn gives_no_cursor_on_a_full_last_page() {
    let server = spawn_test_server().await;
    server.admin.create_rate("Bares").await;

    let page = server.admin.get("/rates?limit=1").await.expect_status(200);

    assert_eq!(page["nextCursor"], json!(null));
}

#[tokio::test]
async fn returns_300_rows_with_one_updated_at_once_each() {
    let server = spawn_test_server().await;
    insert_products(&server, &vec!["Aceite".to_owned(); 300]).await;

    let ids = list_ids(&server.admin, "/products", &[("updated_since", EPOCH)]).await;

    assert_eq!(ids, Vec::from_iter(1..=300));
}

#[tokio::test]
async fn returns_every_row_in_order_for_any_page_size() {
    let server = spawn_test_server().await;
    let mut random = StdRng::seed_from_u64(PROPERTY_TEST_SEED);
    let names: Vec<String> = (0..60)
        .map(|_| random.random_range(0..15).to_string())
        .collect();
    insert_products(&server, &names).await;
    let mut expected_ids = Vec::from_iter(1..=60);
    expected_ids.sort_by_key(|&id| &names[id as usize - 1]);

    for _ in 0..12 {
        let limit = random.random_range(1..=61).to_string();

        let ids = list_ids(&server.admin, "/products", &[("limit", &limit)]).await;

        assert_eq!(ids, expected_ids, "limit={limit}");
    }
}

#[tokio::test]
async fn syncs_a_row_that_changes_between_two_pages() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    insert_products(&server, &vec!["Aceite".to_owned(); 3]).await;
    let first_page = admin
        .get(&format!("/products?updated_since={EPOCH}&limit=2"))
        .await;
    let cursor = first_page.body["nextCursor"].as_str().unwrap();

    admin
        .update_record("/products", 1, json!({ "price": "1" }))
        .await;

    let parameters = [("updated_since", EPOCH), ("cursor", cursor)];
    assert_eq!(list_ids(admin, "/products", &parameters).await, [3, 1]);
}

#[tokio::test]
async fn syncs_a_change_made_after_the_clock_steps_back() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let first_id = admin.create_product(json!({})).await;
    let first = admin.get_record("/products", first_id).await;

    server.clock.advance_time(TimeDelta::hours(-1));
    let second_id = admin.create_product(json!({})).await;

    let ids = list_ids_updated_after(admin, "/products", &first).await;
    assert_eq!(ids, [second_id]);
}

#[tokio::test]
async fn syncs_a_customer_whose_discount_changed() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let brand_id = admin.create_brand(json!({})).await;
    let id = admin.create_customer(json!({})).await;
    let customer = admin.get_record("/customers", id).await;

    admin.set_discount(id, "brand", brand_id, "10").await;

    let ids = list_ids_updated_after(admin, "/customers", &customer).await;
    assert_eq!(ids, [id]);
}

#[tokio::test]
async fn syncs_the_stock_and_the_customer_after_an_order() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let product_id = admin.create_product(json!({ "stock": 10 })).await;
    let customer_id = admin.create_customer(json!({})).await;
    let customer = admin.get_record("/customers", customer_id).await;
    let order = build_order(customer_id, &[(product_id, 1)], "20.00");

    admin.submit_order(&order).await.expect_status(201);

    for path in ["/products", "/customers"] {
        assert_eq!(list_ids_updated_after(admin, path, &customer).await, [1]);
    }
}

#[tokio::test]
async fn rejects_a_cursor_from_another_sort_order() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    insert_products(&server, &vec!["Aceite".to_owned(); 2]).await;
    let page = admin.get("/products?limit=1").await.expect_status(200);
    let cursor = page["nextCursor"].as_str().unwrap();

    let reply = admin
        .get(&format!("/products?updated_since={EPOCH}&cursor={cursor}"))
        .await;

    reply.expect_field_error("cursor", "invalid");
}
