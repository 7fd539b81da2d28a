use serde_json::json;

use super::support::*;

#[tokio::test]
async fn lists_the_errors_of_all_rows_in_order() {
    let shop = create_shop().await;
    let long_name = "n".repeat(201);
    let file = format!(
        "SKU,Name,Brand,Price,Units per case\n\
         A,,,,\n\
         B,Oil,Olivar,cheap,\n\
         ,Oil,Olivar,1,\n\
         C,{long_name},Olivar,1,0"
    );

    let errors = shop
        .admin
        .import_products(file)
        .await
        .collect_import_errors();

    let expected = [
        "2 name required",
        "2 price required",
        "2 brand required",
        "3 price invalid",
        "4 sku required",
        "5 name too_long",
        "5 unitsPerCase out_of_range",
    ];
    assert_eq!(errors, expected);
}

#[tokio::test]
async fn names_the_column_that_a_new_product_needs() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .import_products("SKU,Brand,Price\nOIL-1,,21\nOIL-2,Olivar,22")
        .await;

    assert_eq!(reply.collect_import_errors(), ["3 name missing_column"]);
}

#[tokio::test]
async fn rejects_a_repeated_sku_on_the_later_row() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .import_products("SKU,Price\nOIL-1,21\n oil-1 ,22")
        .await;

    assert_eq!(reply.body["errors"][0]["message"], "sku repeats row 2");
    assert_eq!(reply.collect_import_errors(), ["3 sku duplicate"]);
}

#[tokio::test]
async fn rejects_both_forms_of_one_barcode_in_a_file() {
    let shop = create_shop().await;
    shop.admin.create_product(json!({ "sku": "OIL-2" })).await;

    let reply = shop
        .admin
        .import_products("SKU,EAN\nOIL-1,0012345000010\nOIL-2,012345000010")
        .await;

    assert_eq!(reply.collect_import_errors(), ["3 ean duplicate"]);
}

#[tokio::test]
async fn rejects_the_barcode_of_a_product_outside_the_file() {
    let shop = create_shop().await;
    shop.admin
        .create_product(json!({ "ean": "8412345000010" }))
        .await;

    let reply = shop
        .admin
        .import_products("SKU,EAN\nOIL-1,8412345000010")
        .await;

    assert_eq!(reply.collect_import_errors(), ["2 ean duplicate"]);
}

#[tokio::test]
async fn rejects_a_known_sku_that_has_lost_its_leading_zeros() {
    let shop = create_shop().await;
    shop.admin.create_product(json!({ "sku": "0012" })).await;

    let reply = shop
        .admin
        .import_products("SKU,Name,Brand,Price\n12,Oil,Olivar,1")
        .await;

    assert_eq!(
        reply.collect_import_errors(),
        ["2 sku missing_leading_zeros"]
    );
}

#[tokio::test]
async fn rejects_an_unknown_default_brand() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .import_file(
            "/products/import?default_brand_id=99",
            "SKU,Price\nOIL-1,21",
        )
        .await;

    reply.expect_field_error("default_brand_id", "not_found");
}
