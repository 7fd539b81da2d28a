use serde_json::json;

use super::support::*;

fn build_file(row_count: usize, build_row: impl Fn(usize) -> String) -> String {
    let rows: Vec<String> = (1..=row_count).map(build_row).collect();
    format!("SKU,Name,Price,Brand\n{}", rows.join("\n"))
}

#[tokio::test]
async fn stores_every_row_of_a_file_larger_than_a_write_batch() {
    let server = spawn_test_server().await;
    let file = build_file(2_001, |number| format!("P-{number},Oil,1,Olivar"));

    server.admin.import_products(file).await.expect_status(200);

    let products = server
        .admin
        .list_all_items("/products", &[("limit", "1000")])
        .await;
    assert_eq!(products.len(), 2_001);
    assert_fields(&products[2_000], json!({ "id": 2_001, "sku": "P-2001" }));
}

#[tokio::test]
async fn lists_the_first_500_rows_and_counts_all() {
    let server = spawn_test_server().await;
    let file = build_file(600, |number| format!("P-{number},Oil,1,Olivar"));

    let report = server.admin.preview_products(file).await.expect_status(200);

    assert_eq!(report["createdCount"], 600);
    assert_eq!(
        collect_field(&report["created"], "rowNumber"),
        Vec::from_iter(2..=501)
    );
}

#[tokio::test]
async fn lists_the_first_500_errors_and_counts_all() {
    let server = spawn_test_server().await;
    let prices = ["", "cheap"];
    let file = build_file(1_200, |number| {
        format!("P-{number},Oil,{},Olivar", prices[number % 2])
    });

    let problem = server
        .admin
        .import_products(file)
        .await
        .expect_problem(422, "import_failed");

    assert_eq!(problem["errorCount"], 1_200);
    assert_eq!(
        collect_field(&problem["errors"], "rowNumber"),
        Vec::from_iter(2..=501)
    );
}

#[tokio::test]
async fn accepts_60_000_rows_and_no_more() {
    let server = spawn_test_server().await;
    let build_row = |number| format!("P-{number},Oil,1,Olivar");

    let accepted = server
        .admin
        .preview_products(build_file(60_000, build_row))
        .await;
    let refused = server
        .admin
        .preview_products(build_file(60_001, build_row))
        .await;

    assert_eq!(accepted.expect_status(200)["createdCount"], 60_000);
    assert_eq!(refused.collect_import_errors(), ["file too_many"]);
}

#[tokio::test]
async fn rejects_a_row_wider_than_a_sheet() {
    let server = spawn_test_server().await;

    let reply = server
        .admin
        .import_products(build_file(1, |_| "1,".repeat(20_000)))
        .await;

    assert_eq!(reply.collect_import_errors(), ["file too_large"]);
}

#[tokio::test]
async fn rejects_more_than_5_000_new_brands() {
    let server = spawn_test_server().await;
    let file = build_file(5_001, |number| format!("P-{number},Oil,1,B-{number}"));

    let reply = server.admin.import_products(file).await;

    assert_eq!(reply.collect_import_errors(), ["5002 brand too_many"]);
}
