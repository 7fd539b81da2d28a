use serde_json::json;

use super::support::*;

const CLEAN_FILE: &str = "SKU,Name,Categories,Price\nOIL-1,Atún,Tins,12.50\n";

fn encode_utf16(text: &str, encode_unit: fn(u16) -> [u8; 2]) -> Vec<u8> {
    text.encode_utf16().flat_map(encode_unit).collect()
}

async fn assert_clean_result(shop: &Shop, file: &[u8]) {
    let values = shop.admin.preview_products(file).await.collect_new_values();
    let expected = json!({ "name": "Atún", "categories": "Tins", "price": "12.50" });
    assert_eq!(values, expected, "{}", file.escape_ascii());
}

#[tokio::test]
async fn reads_the_usual_ways_of_saving_and_typing_a_file() {
    let shop = create_shop().await;

    for file in [
        CLEAN_FILE,
        "SKU;Name;Categories;Price\r\nOIL-1;Atún;Tins;12,50\r\n",
        "SKU\tName\tCategories\tPrice\rOIL-1\tAtún\tTins\t12,50",
        "\u{feff}sep=;\r\nSKU;Name;Categories;Price\r\nOIL-1;Atún;Tins;12,50;\r\n",
        "\nSKU;Name;Categories;Price\n\n;;;\n  \nOIL-1;Atún;Tins;12,50\n\n",
        "Prices, 2026\nRef;2026-01\n\nSKU;Name;Categories;Price\nOIL-1;Atún;Tins;12,50",
        "precio (€); NOMBRE ;categorias;REFERENCIA\n12,50;Atún;Tins;OIL-1",
        "\"SKU\", \"Name\", \"Categories\", \"Price\"\n\"OIL-1\", \"Atún\", Tins , 12.50",
        "SKU,Name,Categories,Price\nOIL-1,Atún,Tins,12.50\nSKU,Name,Categories,Price\n",
    ] {
        assert_clean_result(&shop, file.as_bytes()).await;
    }
}

#[tokio::test]
async fn reads_each_encoding_that_a_bom_names() {
    let shop = create_shop().await;
    let text = format!("\u{feff}{CLEAN_FILE}");

    assert_clean_result(&shop, text.as_bytes()).await;
    assert_clean_result(&shop, &encode_utf16(&text, u16::to_le_bytes)).await;
    assert_clean_result(&shop, &encode_utf16(&text, u16::to_be_bytes)).await;
}

#[tokio::test]
async fn rejects_another_encoding_without_a_bom() {
    let shop = create_shop().await;
    let windows_1252 = b"SKU,Name\nOIL-1,At\xfan".to_vec();

    for file in [
        windows_1252,
        encode_utf16("SKU,Name\nOIL-1,Oil", u16::to_le_bytes),
    ] {
        let errors = shop
            .admin
            .import_products(file)
            .await
            .collect_import_errors();

        assert_eq!(errors, ["file invalid_encoding"]);
    }
}

#[tokio::test]
async fn numbers_rows_as_a_spreadsheet_does() {
    let shop = create_shop().await;
    let file = "sep=;\n\nTitle\nSKU;Name;Price\nOIL-1;\"Two\n\nlines\";1\n\n\n;;\nB;Oil;cheap\n";

    for line_break in ["\n", "\r\n"] {
        let reply = shop
            .admin
            .import_products(file.replace('\n', line_break))
            .await;

        assert_eq!(reply.collect_import_errors(), ["8 price invalid"]);
    }
}

#[tokio::test]
async fn keeps_a_quotation_mark_inside_a_value() {
    let shop = create_shop().await;

    for name in ["Pizza 12\"", "\"Pizza 12\"\"\""] {
        let reply = shop
            .admin
            .preview_products(format!("SKU,Name\nOIL-1,{name}\n"))
            .await;

        assert_eq!(reply.collect_new_values()["name"], "Pizza 12\"");
    }
}

#[tokio::test]
async fn rejects_an_unclosed_quote_that_would_swallow_rows() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .import_products("SKU,Price,Notes\nOIL-1,21,\"new\nOIL-2,22,\n")
        .await;

    assert_eq!(reply.collect_import_errors(), ["2 file unclosed_quote"]);
}

#[tokio::test]
async fn rejects_a_value_that_an_unquoted_delimiter_splits() {
    let shop = create_shop().await;

    for file in [
        "SKU,Price\nOIL-1,12,50",
        "SKU,Price,Stock\nOIL-1,12,50,",
        "SKU;Name\nOIL-1;Oil; 5 L",
    ] {
        let errors = shop
            .admin
            .import_products(file)
            .await
            .collect_import_errors();

        assert_eq!(errors, ["2 file extra_cells"], "{file}");
    }
}

#[tokio::test]
async fn rejects_two_columns_for_one_field() {
    let shop = create_shop().await;

    for (headings, field) in [
        ("Price,Precio", "price"),
        ("Brand,Brands", "brand"),
        ("Rate: A,Tarifa: a", "rate:a"),
    ] {
        let reply = shop
            .admin
            .import_products(format!("SKU,{headings}\nOIL-1,1,2"))
            .await;

        assert_eq!(
            reply.collect_import_errors(),
            [format!("1 {field} duplicate_column")]
        );
    }
}

#[tokio::test]
async fn rejects_a_file_without_the_key_column() {
    let shop = create_shop().await;

    let reply = shop.admin.import_products("Name,Price\nOil,1").await;

    assert_eq!(reply.collect_import_errors(), ["sku missing_column"]);
}

#[tokio::test]
async fn rejects_a_file_without_rows() {
    let shop = create_shop().await;

    for file in ["", "\u{feff}\r\n", "SKU,Price\n,\n"] {
        let errors = shop
            .admin
            .import_products(file)
            .await
            .collect_import_errors();

        assert_eq!(errors, ["file required"], "{file}");
    }
}
