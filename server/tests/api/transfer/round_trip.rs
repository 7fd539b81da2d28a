//! The product and customer exports, and importing them again.

use std::io::Cursor;

use calamine::{Reader, Xlsx};
use serde_json::json;

use super::support::*;

const FORMULA_NAME: &str = "=SUM(1,2)";
/// Names that a spreadsheet, a separator or an escape could alter.
const SPECIAL_NAMES: [&str; 10] = [
    FORMULA_NAME,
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

#[tokio::test]
async fn exports_products_in_the_language_of_the_request() {
    let shop = create_shop().await;
    let file = "SKU,EAN,Categories,Stock,Rate: Bars\nOIL-1,012345000010,Food > Oil,8,18.5";
    shop.admin
        .import_file("/products/import?update_stock=true", file)
        .await
        .expect_status(200);

    let workbook = shop
        .admin
        .export_workbook("/products/export", "es-ES")
        .await;

    let expected = json!([{
        "Referencia": "OIL-1", "Nombre": "Aceite", "EAN": "0012345000010", "Marca": "Olivar",
        "Categorías": "Food > Oil", "Precio": 20.0, "Inventario": 8.0, "Unidades por caja": null,
        "Publicado": 1.0, "Tarifa: Bars": 18.5,
    }]);
    assert_eq!(read_exported_rows(&workbook), expected);
}

#[tokio::test]
async fn exports_active_customers_with_their_discounts() {
    let shop = create_shop().await;
    shop.admin.set_discount(1, "brand", 1, "12.5").await;
    shop.server.anonymous.sign_up_customer().await;

    let workbook = shop.admin.export_workbook("/customers/export", "en").await;

    let expected = json!([{
        "Code": null, "Name": "Ana Ruiz", "Company": "Bar Sol", "Email": null, "Phone": null,
        "Tax ID": null, "Address": null, "Zone": "Peninsula", "Payment method": "Bank transfer",
        "Rate": null, "Brand discount: Olivar": 0.125,
    }]);
    assert_eq!(read_exported_rows(&workbook), expected);
}

#[tokio::test]
async fn exports_a_name_that_starts_with_an_equals_sign_as_text() {
    let server = spawn_test_server().await;
    server
        .admin
        .create_product(json!({ "name": FORMULA_NAME }))
        .await;

    let file = server.admin.export_workbook("/products/export", "en").await;

    let mut workbook = Xlsx::new(Cursor::new(&file)).unwrap();
    assert!(workbook.worksheet_formula("Products").unwrap().is_empty());
    assert_eq!(read_exported_rows(&file)[0]["Name"], FORMULA_NAME);
}

#[tokio::test]
async fn serves_an_export_as_an_attachment() {
    let server = spawn_test_server().await;

    let headers = server.admin.get("/products/export").await.headers;

    assert_eq!(
        headers["content-type"],
        "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    );
    assert_eq!(
        headers["content-disposition"],
        "attachment; filename=\"Products.xlsx\""
    );
}

#[tokio::test]
async fn refuses_imports_and_exports_to_a_manager() {
    let shop = create_shop().await;
    let manager = shop.create_manager().await;

    for reply in [
        manager.get("/products/export").await,
        manager.get("/customers/export").await,
        manager.get("/orders/export").await,
        manager.import_products("").await,
        manager.import_customers("").await,
    ] {
        reply.expect_problem(403, "forbidden");
    }
}
