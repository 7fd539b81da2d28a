use std::time::Duration;

use serde_json::{Value, json};

use super::support::*;

const MIXED_FILE: &str = "SKU,Name,Brand,Categories,Price,Rate: Shops\n\
    OIL-1,,,,21,\n\
    T-1,Atún,Ría,Tins > Fish,2,1.80";

async fn list_catalog(shop: &Shop) -> Vec<Value> {
    let mut records = Vec::new();
    for path in ["/products", "/brands", "/categories", "/rates"] {
        records.extend(shop.admin.list_all_items(path, &[]).await);
    }
    records
}

#[tokio::test]
async fn stores_nothing_when_one_row_is_invalid() {
    let shop = create_shop().await;
    let before = list_catalog(&shop).await;

    let reply = shop
        .admin
        .import_products(format!("{MIXED_FILE}\nT-2,,Ría,,2,"))
        .await;

    assert_eq!(reply.collect_import_errors(), ["4 name required"]);
    assert_eq!(list_catalog(&shop).await, before);
}

#[tokio::test]
async fn stores_nothing_when_the_last_write_fails() {
    let shop = create_shop().await;
    let before = list_catalog(&shop).await;
    let mut transaction = shop.server.state.database.begin_write().await.unwrap();
    let trigger = "CREATE TRIGGER fail_insert BEFORE INSERT ON product_rate_prices
                   BEGIN SELECT raise(ABORT, 'simulated failure'); END";
    sqlx::query(trigger)
        .execute(transaction.connection())
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    shop.admin
        .import_products(MIXED_FILE)
        .await
        .expect_status(500);

    assert_eq!(list_catalog(&shop).await, before);
}

#[tokio::test]
async fn stores_nothing_in_a_dry_run() {
    let shop = create_shop().await;
    let before = list_catalog(&shop).await;

    shop.admin
        .preview_products(MIXED_FILE)
        .await
        .expect_status(200);

    assert_eq!(list_catalog(&shop).await, before);
}

#[tokio::test]
async fn gives_the_same_report_in_a_dry_run() {
    let shop = create_shop().await;

    let preview = shop.admin.preview_products(MIXED_FILE).await;
    let result = shop.admin.import_products(MIXED_FILE).await;

    assert_eq!(preview.expect_status(200), result.expect_status(200));
}

#[tokio::test]
async fn needs_no_write_lock_for_a_dry_run_or_an_invalid_cell() {
    let shop = create_shop().await;
    let _transaction = shop.server.state.database.begin_write().await.unwrap();

    let preview = shop.admin.preview_products(MIXED_FILE).await;
    let refusal = shop.admin.import_products("SKU,Price\nOIL-1,cheap").await;

    assert_eq!([preview.status, refusal.status], [200, 422]);
}

#[tokio::test]
async fn keeps_a_stock_change_that_commits_while_the_import_waits() {
    let shop = create_configured_shop(|config| config.write_timeout = WAIT_TIMEOUT).await;
    shop.admin
        .update_record("/products", 1, json!({ "stock": 10 }))
        .await;
    let mut transaction = shop.server.state.database.begin_write().await.unwrap();
    let sell_three_units = async {
        tokio::time::sleep(Duration::from_millis(300)).await;
        let statement = sqlx::query("UPDATE products SET stock = stock - 3");
        statement.execute(transaction.connection()).await.unwrap();
        transaction.commit().await.unwrap();
    };

    let import = shop.admin.import_products("SKU,Price,Stock\nOIL-1,21,10");
    let (reply, ()) = tokio::join!(import, sell_three_units);

    reply.expect_status(200);
    let product = shop.admin.get_record("/products", 1).await;
    assert_fields(&product, json!({ "price": "21.00", "stock": 7 }));
}

#[tokio::test]
async fn advances_updated_at_only_for_changed_rows() {
    let shop = create_shop().await;
    let id = shop.admin.create_product(json!({ "sku": "OIL-2" })).await;
    let product = shop.admin.get_record("/products", id).await;

    shop.admin
        .import_products("SKU,Price\nOIL-1,21\nOIL-2,20")
        .await
        .expect_status(200);

    let parameters = [("updated_since", product["updatedAt"].as_str().unwrap())];
    let reply = shop.admin.get_with_query("/products", &parameters).await;
    assert_eq!(reply.collect_items("sku"), ["OIL-1"]);
}

#[tokio::test]
async fn announces_each_changed_list() {
    let server = spawn_test_server().await;
    let mut stream = server.admin.open_live_stream().await;

    server
        .admin
        .import_products("SKU,Name,Brand,Price\nA,Oil,Olivar,1")
        .await
        .expect_status(200);

    for expected in ["products", "brands"] {
        assert_eq!(stream.wait_for_frame("changed").await["resource"], expected);
    }
}
