use rust_xlsxwriter::{Format, Formula};
use serde_json::json;

use super::support::*;

/// Builds a workbook from `rows`, whose second row also ends in `number`.
fn build_number_workbook(rows: [&[&str]; 2], number: f64, format_code: &str) -> Vec<u8> {
    let mut sheet = build_sheet(&rows);
    let format = Format::new().set_num_format(format_code);
    sheet
        .write_with_format(1, rows[1].len() as u16, number, &format)
        .unwrap();
    build_workbook([sheet])
}

async fn preview_number(shop: &Shop, heading: &str, number: f64) -> Reply {
    let file = build_number_workbook([&["SKU", heading], &["OIL-1"]], number, "General");
    shop.admin.preview_products(file).await
}

async fn preview_numeric_sku(shop: &Shop, number: f64, format_code: &str) -> Reply {
    let rows: [&[&str]; 2] = [&["Name", "Brand", "Price", "SKU"], &["Oil", "Olivar", "1"]];
    shop.admin
        .preview_products(build_number_workbook(rows, number, format_code))
        .await
}

async fn preview_price_formula(result: &str) -> Reply {
    let shop = create_shop().await;
    let mut sheet = build_sheet(&[&["SKU", "Price"], &["OIL-1"]]);
    sheet
        .write(1, 1, Formula::new("=C2*1.05").set_result(result))
        .unwrap();
    shop.admin.preview_products(build_workbook([sheet])).await
}

#[tokio::test]
async fn reads_a_float_price_without_its_binary_error() {
    let shop = create_shop().await;

    for (number, expected) in [(12.1, "12.10"), (1.1 * 3.0, "3.30"), (0.07 * 100.0, "7.00")] {
        let values = preview_number(&shop, "Price", number)
            .await
            .collect_new_values();

        assert_eq!(values["price"], expected);
    }
}

#[tokio::test]
async fn rejects_a_price_with_fractions_of_a_cent() {
    let shop = create_shop().await;

    let reply = preview_number(&shop, "Price", 12.3456).await;

    assert_eq!(reply.collect_import_errors(), ["2 price invalid"]);
}

#[tokio::test]
async fn reads_a_numeric_barcode() {
    let shop = create_shop().await;

    for (number, expected) in [
        (8412345000010.0, "8412345000010"),
        (12345000010.0, "0012345000010"),
    ] {
        let values = preview_number(&shop, "EAN", number)
            .await
            .collect_new_values();

        assert_eq!(values["ean"], expected);
    }
}

#[tokio::test]
async fn rejects_a_numeric_barcode_that_was_rounded() {
    let shop = create_shop().await;

    let reply = preview_number(&shop, "EAN", 8.41235e12).await;

    assert_eq!(
        reply.collect_import_errors(),
        ["2 ean rounded_by_spreadsheet"]
    );
}

#[tokio::test]
async fn reads_a_numeric_sku_as_the_sheet_shows_it() {
    let shop = create_shop().await;

    for (format_code, expected) in [("General", "1001"), ("000000", "001001")] {
        let report = preview_numeric_sku(&shop, 1001.0, format_code)
            .await
            .expect_status(200);

        assert_eq!(report["created"][0]["key"], expected);
    }
}

#[tokio::test]
async fn rejects_a_numeric_sku_that_may_have_lost_digits() {
    let shop = create_shop().await;

    for number in [1.1, 1.2345678901234568e17] {
        let reply = preview_numeric_sku(&shop, number, "General").await;

        assert_eq!(
            reply.collect_import_errors(),
            ["2 sku rounded_by_spreadsheet"]
        );
    }
}

#[tokio::test]
async fn rejects_a_sku_that_became_a_date() {
    let shop = create_shop().await;

    let reply = preview_numeric_sku(&shop, 46_054.0, "d-mmm").await;

    assert_eq!(reply.collect_import_errors(), ["2 sku converted_to_date"]);
}

#[tokio::test]
async fn reads_a_discount_as_the_sheet_shows_it() {
    let server = spawn_test_server().await;
    server
        .admin
        .create_customer(json!({ "customerCode": "C1" }))
        .await;

    for (number, format_code, expected) in [
        (0.125, "0.00%", "12.50"),
        (0.07, "0%", "7.00"),
        (0.005, r"0.0\ %", "0.50"),
        (12.5, "0.0\"%\"", "12.50"),
        (12.5, r"0.0\%", "12.50"),
    ] {
        let file = build_number_workbook(
            [&["Code", "Brand discount: X"], &["C1"]],
            number,
            format_code,
        );

        let values = server
            .admin
            .preview_customers(file)
            .await
            .collect_new_values();

        assert_eq!(values["brandDiscount:X"], expected, "{format_code}");
    }
}

#[tokio::test]
async fn reads_the_result_of_a_formula() {
    let reply = preview_price_formula("21.5").await;

    assert_eq!(reply.collect_new_values()["price"], "21.50");
}

#[tokio::test]
async fn rejects_a_formula_that_failed() {
    let reply = preview_price_formula("#N/A").await;

    assert_eq!(reply.collect_import_errors(), ["2 price formula_error"]);
}
