use std::io::{Cursor, Write};

use rust_xlsxwriter::{Format, Worksheet};
use serde_json::json;
use zip::write::SimpleFileOptions;
use zip::{ZipArchive, ZipWriter};

use super::support::*;

const SHEET_PART: &str = "xl/worksheets/sheet1.xml";

fn build_price_sheet(price: &str) -> Worksheet {
    build_sheet(&[&["SKU", "Price"], &["OIL-1", price]])
}

/// Builds a workbook whose sheet part is the concatenation of `chunks`. Its shared strings are
/// "SKU", "Price" and "OIL-1".
fn build_raw_workbook(chunks: &[&str]) -> Vec<u8> {
    let template = build_workbook([build_price_sheet("")]);
    let mut archive = ZipArchive::new(Cursor::new(template)).unwrap();
    let sheet_index = archive.index_for_name(SHEET_PART).unwrap();
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    for index in (0..archive.len()).filter(|&index| index != sheet_index) {
        writer
            .raw_copy_file(archive.by_index(index).unwrap())
            .unwrap();
    }
    let options = SimpleFileOptions::default().compression_level(Some(1));
    writer.start_file(SHEET_PART, options).unwrap();
    for chunk in chunks {
        writer.write_all(chunk.as_bytes()).unwrap();
    }
    writer.finish().unwrap().into_inner()
}

#[tokio::test]
async fn numbers_the_rows_of_a_table_that_does_not_start_at_a1() {
    let shop = create_shop().await;
    let mut sheet = Worksheet::new();
    sheet.write(2, 1, "Price list").unwrap();
    sheet.write_row(4, 2, ["SKU", "Price"]).unwrap();
    sheet.write_row(6, 2, ["OIL-1", "21"]).unwrap();

    let report = shop
        .admin
        .import_products(build_workbook([sheet]))
        .await
        .expect_status(200);

    assert_eq!(collect_field(&report["updated"], "rowNumber"), [7]);
}

#[tokio::test]
async fn reads_the_visible_sheet_that_has_the_columns() {
    let shop = create_shop().await;
    let mut hidden_sheet = build_price_sheet("5");
    hidden_sheet.set_hidden(true);
    let sheets = [
        build_sheet(&[&["Notes"], &["SKU", "Our reference"]]),
        hidden_sheet,
        build_price_sheet("21"),
    ];

    let reply = shop.admin.import_products(build_workbook(sheets)).await;

    assert_eq!(reply.collect_new_values(), json!({ "price": "21.00" }));
}

#[tokio::test]
async fn rejects_two_sheets_that_could_be_imported() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .import_products(build_workbook(["21", "22"].map(build_price_sheet)))
        .await;

    assert_eq!(reply.collect_import_errors(), ["file multiple_sheets"]);
}

#[tokio::test]
async fn applies_a_merged_cell_to_each_of_its_rows() {
    let shop = create_shop().await;
    shop.admin.create_product(json!({ "sku": "OIL-2" })).await;
    let mut sheet = build_sheet(&[&["SKU", "Price"], &["OIL-1"], &["OIL-2"]]);
    sheet.merge_range(1, 1, 2, 1, "21", &Format::new()).unwrap();

    shop.admin
        .import_products(build_workbook([sheet]))
        .await
        .expect_status(200);

    let prices = shop.admin.get("/products").await.collect_items("price");
    assert_eq!(prices, ["21.00", "21.00"]);
}

#[tokio::test]
async fn rejects_a_formula_that_was_saved_without_a_result() {
    let shop = create_shop().await;
    let file = build_raw_workbook(&[
        r#"<worksheet><sheetData><row><c t="s"><v>0</v></c><c t="s"><v>1</v></c></row>"#,
        r#"<row><c t="s"><v>2</v></c><c><f>20*1.05</f><v/></c></row></sheetData></worksheet>"#,
    ]);

    let reply = shop.admin.import_products(file).await;

    assert_eq!(reply.collect_import_errors(), ["2 price formula_error"]);
}

#[tokio::test]
async fn reads_a_sheet_whose_range_spans_every_cell() {
    let shop = create_shop().await;
    let mut sheet = build_price_sheet("21");
    sheet.write(1_048_575, 16_383, "stray").unwrap();

    let report = shop
        .admin
        .import_products(build_workbook([sheet]))
        .await
        .expect_status(200);

    assert_fields(
        &report,
        json!({ "updatedCount": 1, "ignoredColumns": ["XFD"] }),
    );
}

#[tokio::test]
async fn rejects_a_workbook_that_unpacks_to_over_150_mib() {
    let shop = create_shop().await;
    let mebibyte = " ".repeat(1024 * 1024);

    let reply = shop
        .admin
        .import_products(build_raw_workbook(&[mebibyte.as_str(); 150]))
        .await;

    assert_eq!(reply.collect_import_errors(), ["file too_large"]);
}

#[tokio::test]
async fn rejects_a_truncated_workbook() {
    let shop = create_shop().await;
    let file = build_workbook([build_price_sheet("21")]);

    let reply = shop.admin.import_products(&file[..file.len() / 2]).await;

    assert_eq!(reply.collect_import_errors(), ["file invalid"]);
}

#[tokio::test]
async fn rejects_other_kinds_of_file() {
    let shop = create_shop().await;
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    writer
        .start_file("content.xml", SimpleFileOptions::default())
        .unwrap();
    let ods_file = writer.finish().unwrap().into_inner();
    let xls_file = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1".to_vec();

    for file in [ods_file, xls_file, b"%PDF-1.7".to_vec()] {
        let errors = shop
            .admin
            .import_products(file)
            .await
            .collect_import_errors();

        assert_eq!(errors, ["file unsupported_type"]);
    }
}
