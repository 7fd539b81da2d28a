use granel_server::language::Language;
use granel_server::money::Money;
use serde_json::json;

use super::support::*;

async fn preview_cell(shop: &Shop, heading: &str, text: &str) -> Reply {
    shop.admin
        .preview_products(format!("SKU;{heading}\nOIL-1;{text}"))
        .await
}

/// `field` is also the column's heading. Each case is a cell's text and its value.
async fn assert_values(field: &str, cases: &[(&str, &str)]) {
    let shop = create_shop().await;
    for (text, expected) in cases {
        let values = preview_cell(&shop, field, text).await.collect_new_values();
        assert_eq!(values[field], *expected, "{text}");
    }
}

/// Each case is a cell's text and its error code.
async fn assert_errors(field: &str, cases: &[(&str, &str)]) {
    let shop = create_shop().await;
    for (text, code) in cases {
        let errors = preview_cell(&shop, field, text)
            .await
            .collect_import_errors();
        assert_eq!(errors, [format!("2 {field} {code}")], "{text}");
    }
}

async fn preview_discount(text: &str) -> Reply {
    let server = spawn_test_server().await;
    server
        .admin
        .create_customer(json!({ "customerCode": "C1" }))
        .await;
    server
        .admin
        .preview_customers(format!("Code;Brand discount: X\nC1;{text}"))
        .await
}

#[tokio::test]
async fn reads_prices_in_english_and_spanish_notation() {
    let cases = [
        ("12,5", "12.50"),
        ("12.5000", "12.50"),
        (",50", "0.50"),
        ("0", "0.00"),
        ("12,50 EUR", "12.50"),
        ("1.234,50", "1234.50"),
        ("1,234.50", "1234.50"),
        ("1\u{a0}234,50", "1234.50"),
    ];
    assert_values("price", &cases).await;
}

#[tokio::test]
async fn reads_prices_as_the_app_shows_them() {
    let shop = create_shop().await;

    for price in [1, 110, 100_000, 1_234_500, 99_999_999].map(Money::from_cents) {
        for language in [Language::English, Language::Spanish] {
            let reply = preview_cell(&shop, "Price", &language.format_money(price)).await;

            assert_eq!(reply.collect_new_values()["price"], price.to_string());
        }
    }
}

#[tokio::test]
async fn never_guesses_or_rounds_a_price() {
    let cases = [
        ("1.234", "ambiguous_number"),
        ("12,500 €", "ambiguous_number"),
        ("0.125", "invalid"),
        ("-5", "invalid"),
        ("12 50", "invalid"),
        ("1.23.4", "invalid"),
        ("$12", "invalid"),
        ("12%", "invalid"),
        ("€", "invalid"),
        ("1000000", "too_large"),
        ("#N/D", "formula_error"),
    ];
    assert_errors("price", &cases).await;
}

#[tokio::test]
async fn reads_whole_numbers() {
    let cases = [
        ("0", "0"),
        ("-3", "-3"),
        ("12,00", "12"),
        ("1 200", "1200"),
        ("1.200.000", "1200000"),
    ];
    assert_values("stock", &cases).await;
}

#[tokio::test]
async fn never_guesses_or_rounds_a_whole_number() {
    let cases = [
        ("1.200", "ambiguous_number"),
        ("1,5", "invalid"),
        ("8412345000010", "out_of_range"),
    ];
    assert_errors("stock", &cases).await;
}

#[tokio::test]
async fn reads_barcodes_with_separators_or_a_text_marker() {
    let cases = [
        ("84-12345-00001-0", "8412345000010"),
        ("'012345000010", "0012345000010"),
        ("=\"0012345000010\"", "0012345000010"),
    ];
    assert_values("ean", &cases).await;
}

#[tokio::test]
async fn names_what_is_wrong_with_a_barcode() {
    let cases = [
        ("8,41235E+12", "rounded_by_spreadsheet"),
        ("8412345000011", "invalid_check_digit"),
        ("84123", "invalid_length"),
    ];
    assert_errors("ean", &cases).await;
}

#[tokio::test]
async fn reads_discounts_with_or_without_a_percent_sign() {
    for (text, expected) in [("12,5", "12.50"), ("0,5 %", "0.50"), ("0", "0.00")] {
        let values = preview_discount(text).await.collect_new_values();

        assert_eq!(values["brandDiscount:X"], expected);
    }
}

#[tokio::test]
async fn rejects_a_discount_that_is_unclear_or_over_100() {
    for (text, code) in [
        ("0.15", "ambiguous_number"),
        ("0.125", "ambiguous_number"),
        ("101", "out_of_range"),
    ] {
        let errors = preview_discount(text).await.collect_import_errors();

        assert_eq!(errors, [format!("2 brandDiscount:X {code}")]);
    }
}
