use std::io::Cursor;

use calamine::{Reader, Xlsx};
use serde_json::json;

use super::support::*;

const FORMULA_NAME: &str = "=SUM(1,2)";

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
