//! Imports the product and customer exports.

use serde_json::json;

use super::support::*;

/// Names that a spreadsheet, a separator or an escape could alter.
const SPECIAL_NAMES: [&str; 10] = [
    "=SUM(1,2)",
    "Salt, pepper",
    "Aged > 12 months",
    r"A\, B\",
    "Tier: 1",
    "007",
    "'-1",
    "#N/A",
    "R&amp;D <b>_x0041_",
    "Two\r\nlines",
];

/// Has a brand, category, rate, product and customer for each of [`SPECIAL_NAMES`].
async fn spawn_server_with_special_names() -> TestServer {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let root_id = admin.create_category("Food", None).await;
    for name in SPECIAL_NAMES {
        let brand_id = admin.create_brand(json!({ "name": name })).await;
        let category_id = admin.create_category(name, Some(root_id)).await;
        let rate_id = admin.create_rate(name).await;
        let product = json!({
            "sku": name, "name": name, "brandId": brand_id, "categoryIds": [category_id, root_id],
            "price": "1234.10", "stock": -1200, "unitsPerCase": 1000, "status": "draft",
            "ratePrices": [{ "rateId": rate_id, "price": "0.07" }],
        });
        admin.create_product(product).await;
        let customer = json!({
            "customerCode": name, "name": name, "company": name, "phone": "+34 600", "taxId": "01",
            "address": name, "zone": "ceuta_melilla", "paymentMethod": "card", "rateId": rate_id,
        });
        let id = admin.create_customer(customer).await;
        admin.set_discount(id, "brand", brand_id, "0.29").await;
        admin.set_discount(id, "category", category_id, "0").await;
    }
    admin
        .update_record("/products", 1, json!({ "ean": "0012345000010" }))
        .await;
    server
}

#[tokio::test]
async fn changes_nothing_when_an_export_is_imported_again() {
    let server = spawn_server_with_special_names().await;

    for resource in ["products", "customers"] {
        for language in ["en", "es"] {
            let file = server
                .admin
                .export_workbook(&format!("/{resource}/export"), language)
                .await;

            let path = format!("/{resource}/import?update_stock=true");
            let report = server
                .admin
                .import_file(&path, file)
                .await
                .expect_status(200);

            let expected = json!({ "unchangedCount": SPECIAL_NAMES.len(), "ignoredColumns": [] });
            assert_fields(&report, expected);
        }
    }
}

#[tokio::test]
async fn copies_a_store_through_its_exports() {
    let source = spawn_server_with_special_names().await;
    let destination = spawn_test_server().await;

    for resource in ["products", "customers"] {
        let export_path = format!("/{resource}/export");
        let file = source.admin.export_workbook(&export_path, "en").await;

        destination
            .admin
            .import_file(&format!("/{resource}/import"), &file)
            .await
            .expect_status(200);

        let copy = destination.admin.export_workbook(&export_path, "en").await;
        assert_eq!(read_exported_rows(&copy), read_exported_rows(&file));
    }
}

#[tokio::test]
async fn recognizes_exported_customers_without_code_or_email() {
    let server = spawn_test_server().await;
    for overrides in [
        json!({}),
        json!({ "phone": "600" }),
        json!({}),
        json!({ "company": "Luna" }),
    ] {
        server.admin.create_customer(overrides).await;
    }
    let file = server
        .admin
        .export_workbook("/customers/export", "en")
        .await;

    let report = server.admin.import_customers(file).await.expect_status(200);

    assert_eq!(report["unchangedCount"], 4);
}
