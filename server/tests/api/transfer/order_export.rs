use serde_json::{Value, json};

use super::support::*;

const EXPORT_PATH: &str = "/orders/export?from=2026-01-15&to=2026-01-16";

/// Its clock is within the range of [`EXPORT_PATH`].
async fn create_dated_shop() -> Shop {
    let shop = create_shop().await;
    shop.server.clock.freeze_time();
    shop.server.clock.set_time("2026-01-15T09:30:00Z");
    shop
}

async fn export_rows(shop: &Shop, language: &str) -> Value {
    read_exported_rows(&shop.admin.export_workbook(EXPORT_PATH, language).await)
}

#[tokio::test]
async fn exports_a_line_with_its_customer_and_author() {
    let shop = create_dated_shop().await;
    shop.admin
        .update_record(
            "/customers",
            1,
            json!({ "customerCode": "007", "taxId": "B123" }),
        )
        .await;
    shop.admin.set_discount(1, "brand", 1, "10").await;
    shop.admin
        .submit_order(&build_order(1, &[(1, 3)], "54.00"))
        .await
        .expect_status(201);

    let expected = json!([{
        "Order": 1.0, "Date": [2026, 1, 15, 10, 30], "Status": "Pending", "Customer code": "007",
        "Company": "Bar Sol", "Contact": "Ana Ruiz", "Tax ID": "B123", "Zone": "Peninsula",
        "Payment method": "Bank transfer", "Placed by": "admin", "Source": "Staff",
        "SKU": "OIL-1", "Product": "Aceite", "Brand": "Olivar", "Quantity": 3.0,
        "List price": 20.0, "Discount": 0.1, "Unit price": 18.0, "Line total": 54.0,
        "Proforma discount": 0.0, "Net total excl. tax": 54.0,
    }]);
    assert_eq!(export_rows(&shop, "en").await, expected);
}

#[tokio::test]
async fn writes_headings_and_values_in_spanish() {
    let shop = create_dated_shop().await;
    let id = shop.customer.place_storefront_order().await;
    shop.admin.set_status("/orders", id, "cancelled").await;

    let expected = json!({
        "Estado": "Cancelado", "Zona": "Península", "Realizado por": "Ana Ruiz", "Origen": "Cliente",
    });
    assert_fields(&export_rows(&shop, "es").await[0], expected);
}

#[tokio::test]
async fn selects_orders_by_store_day() {
    let shop = create_dated_shop().await;
    for time in ["14T22:59:59", "14T23:00:00", "16T22:59:59", "16T23:00:00"] {
        shop.server.clock.set_time(&format!("2026-01-{time}Z"));
        shop.customer.place_storefront_order().await;
    }

    let rows = export_rows(&shop, "en").await;

    assert_eq!(collect_field(&rows, "Order"), [2.0, 3.0]);
}

#[tokio::test]
async fn splits_the_proforma_discount_so_that_lines_add_up_to_the_total() {
    let shop = create_dated_shop().await;
    let admin = &shop.admin;
    admin
        .patch("/settings", json!({ "proformaDiscount": "3" }))
        .await
        .expect_status(200);
    admin
        .update_record("/customers", 1, json!({ "paymentMethod": "proforma" }))
        .await;
    let mut lines = Vec::new();
    for _ in 0..3 {
        lines.push((admin.create_product(json!({ "price": "10.50" })).await, 1));
    }
    // 3% of 31.50 is 0.95, while three times 3% of 10.50 would be 0.96.
    admin
        .submit_order(&build_order(1, &lines, "30.55"))
        .await
        .expect_status(201);

    let rows = export_rows(&shop, "en").await;

    assert_eq!(
        collect_field(&rows, "Proforma discount"),
        [0.32, 0.31, 0.32]
    );
    assert_eq!(
        collect_field(&rows, "Net total excl. tax"),
        [10.18, 10.19, 10.18]
    );
}

#[tokio::test]
async fn exports_a_tax_id_that_was_entered_after_the_order() {
    let shop = create_dated_shop().await;
    shop.customer.place_storefront_order().await;

    shop.admin
        .update_record("/customers", 1, json!({ "taxId": "B123" }))
        .await;

    assert_eq!(export_rows(&shop, "en").await[0]["Tax ID"], "B123");
}

#[tokio::test]
async fn rejects_an_incomplete_or_reversed_range() {
    let server = spawn_test_server().await;

    for (query, code) in [
        ("from=2026-01-15", "required"),
        ("from=2026-01-15&to=2026-01-14", "out_of_range"),
    ] {
        let reply = server.admin.get(&format!("/orders/export?{query}")).await;

        reply.expect_field_error("to", code);
    }
}

#[tokio::test]
async fn rejects_a_range_with_more_lines_than_a_sheet_has_rows() {
    let shop = create_dated_shop().await;
    shop.customer.place_storefront_order().await;
    let mut transaction = shop.server.state.database.begin_write().await.unwrap();
    let statement = sqlx::query("UPDATE orders SET line_count = 1048576");
    statement.execute(transaction.connection()).await.unwrap();
    transaction.commit().await.unwrap();

    shop.admin
        .get(EXPORT_PATH)
        .await
        .expect_field_error("to", "too_many");
}
