use serde_json::json;

use super::support::*;

const ENGLISH_HEADER: &str = "SKU,Name,EAN,Brand,Categories,Price,Stock,Units per case,Rate: Shops";
const SPANISH_HEADER: &str =
    "Referencia,Nombre,EAN,Marca,Categorías,Precio,Inventario,Unidades por caja,Tarifa: Shops";
const TUNA_ROW: &str = "T-1,Atún,8412345000010,Ría,\"Tins > Fish, Offers\",2.50,40,12,2.25";

#[tokio::test]
async fn creates_a_product_from_headings_in_either_language() {
    for header in [ENGLISH_HEADER, SPANISH_HEADER] {
        let server = spawn_test_server().await;

        server
            .admin
            .import_products(format!("{header}\n{TUNA_ROW}"))
            .await
            .expect_status(200);

        let expected = json!({
            "sku": "T-1", "name": "Atún", "ean": "8412345000010", "brandId": 1,
            "categoryIds": [2, 3], "price": "2.50", "stock": 40, "unitsPerCase": 12,
            "status": "publish", "ratePrices": [{ "rateId": 1, "price": "2.25" }],
        });
        assert_fields(&server.admin.get_record("/products", 1).await, expected);
    }
}

#[tokio::test]
async fn reports_the_records_that_it_creates() {
    let server = spawn_test_server().await;

    let reply = server
        .admin
        .import_products(format!("{ENGLISH_HEADER}\n{TUNA_ROW}"))
        .await;

    let expected = json!({
        "createdCount": 1, "created": [{ "rowNumber": 2, "key": "T-1", "name": "Atún" }],
        "newBrands": ["Ría"], "newCategories": ["Tins", "Tins > Fish", "Offers"],
        "newRates": ["Shops"],
    });
    assert_fields(&reply.expect_status(200), expected);
}

#[tokio::test]
async fn reports_old_and_new_values() {
    let shop = create_shop().await;
    let file = "SKU,Name,Brand,Price,Published,Rate: Shops\noil-1,Aceite,Ría,21,0,19.5";

    let report = shop.admin.import_products(file).await.expect_status(200);

    let changes = json!([
        { "field": "brand", "oldValue": "Olivar", "newValue": "Ría" },
        { "field": "price", "oldValue": "20.00", "newValue": "21.00" },
        { "field": "status", "oldValue": "publish", "newValue": "draft" },
        { "field": "rate:Shops", "oldValue": null, "newValue": "19.50" },
    ]);
    let expected =
        json!([{ "rowNumber": 2, "key": "OIL-1", "name": "Aceite", "changes": changes }]);
    assert_eq!(report["updated"], expected);
}

#[tokio::test]
async fn stores_a_change_to_any_single_column() {
    let shop = create_shop().await;

    for (heading, text, expected) in [
        ("Name", "Oil", json!({ "name": "Oil" })),
        ("EAN", "8412345000010", json!({ "ean": "8412345000010" })),
        ("Brand", "Ría", json!({ "brandId": 2 })),
        ("Categories", "Food", json!({ "categoryIds": [1] })),
        ("Units per case", "6", json!({ "unitsPerCase": 6 })),
        ("Published", "0", json!({ "status": "draft" })),
    ] {
        let file = format!("SKU,{heading}\nOIL-1,{text}");
        shop.admin.import_products(file).await.expect_status(200);

        assert_fields(&shop.admin.get_record("/products", 1).await, expected);
    }
}

#[tokio::test]
async fn changes_nothing_when_a_file_is_imported_twice() {
    let server = spawn_test_server().await;
    let file = format!("{ENGLISH_HEADER}\n{TUNA_ROW}");
    server.admin.import_products(&file).await.expect_status(200);

    let report = server.admin.import_products(&file).await.expect_status(200);

    let expected = json!({
        "createdCount": 0, "updatedCount": 0, "unchangedCount": 1,
        "newBrands": [], "newCategories": [], "newRates": [],
    });
    assert_fields(&report, expected);
}

#[tokio::test]
async fn keeps_the_values_of_blank_cells_and_absent_columns() {
    let blank_cells = format!("{ENGLISH_HEADER},Published\nT-1,,,,,3.00,,,,");
    for file in [&blank_cells, "SKU,Price\nT-1,3.00"] {
        let server = spawn_test_server().await;
        let admin = &server.admin;
        let draft = format!("{ENGLISH_HEADER},Published\n{TUNA_ROW},0");
        admin.import_products(draft).await.expect_status(200);
        let before = admin.get_record("/products", 1).await;

        admin
            .import_file("/products/import?update_stock=true", file)
            .await
            .expect_status(200);

        let after = admin.get_record("/products", 1).await;
        let changes = json!({ "price": "3.00", "updatedAt": after["updatedAt"] });
        assert_eq!(after, merge_json(before, changes));
    }
}

#[tokio::test]
async fn replaces_existing_stock_only_with_update_stock() {
    let shop = create_shop().await;
    shop.admin
        .update_record("/products", 1, json!({ "stock": 7 }))
        .await;

    for (query, expected_stock) in [("", 7), ("?update_stock=true", 100)] {
        let path = format!("/products/import{query}");
        shop.admin
            .import_file(&path, "SKU,Price,Stock\nOIL-1,22,100")
            .await
            .expect_status(200);

        let product = shop.admin.get_record("/products", 1).await;
        assert_fields(
            &product,
            json!({ "price": "22.00", "stock": expected_stock }),
        );
    }
}

#[tokio::test]
async fn gives_the_default_brand_only_to_new_products_without_one() {
    let shop = create_shop().await;
    let default_id = shop.admin.create_brand(json!({})).await;
    let path = format!("/products/import?default_brand_id={default_id}");
    let file = "SKU,Name,Brand,Price\nOIL-1,A,,1\nN-1,B,,1\nN-2,C,Olivar,1";

    shop.admin.import_file(&path, file).await.expect_status(200);

    let brand_ids = shop.admin.get("/products").await.collect_items("brandId");
    assert_eq!(brand_ids, [1, default_id, 1]);
}

#[tokio::test]
async fn matches_names_despite_case_and_invisible_differences() {
    let server = spawn_test_server().await;
    server.admin.create_brand(json!({ "name": "La Ría" })).await;
    let file = "SKU,Name,Price,Brand\nA,A,1,LA RÍA\nB,B,1,La\u{a0}Ri\u{301}a\u{200b}";

    server.admin.import_products(file).await.expect_status(200);

    let brand_ids = server.admin.get("/products").await.collect_items("brandId");
    assert_eq!(brand_ids, [1, 1]);
}

#[tokio::test]
async fn treats_reordered_categories_as_unchanged() {
    let shop = create_shop().await;
    shop.admin
        .import_products("SKU;Categories\nOIL-1;Oil, Offers")
        .await
        .expect_status(200);

    let reply = shop
        .admin
        .import_products("SKU;Categories\nOIL-1;offers,oil,")
        .await;

    assert_eq!(reply.expect_status(200)["unchangedCount"], 1);
}

#[tokio::test]
async fn does_not_reuse_the_id_of_a_deleted_brand() {
    let shop = create_shop().await;
    let deleted_id = shop.admin.create_brand(json!({})).await;
    shop.admin
        .delete(&format!("/brands/{deleted_id}"))
        .await
        .expect_status(204);

    shop.admin
        .import_products("SKU,Brand\nOIL-1,Ría")
        .await
        .expect_status(200);

    assert_eq!(
        shop.admin.get_record("/products", 1).await["brandId"],
        deleted_id + 1
    );
}

#[tokio::test]
async fn lists_unknown_and_unnamed_columns() {
    let shop = create_shop().await;

    let reply = shop
        .admin
        .import_products("SKU,PVP,,Notes\nOIL-1,25,30,")
        .await;

    let expected = json!({ "ignoredColumns": ["PVP", "C", "Notes"], "unchangedCount": 1 });
    assert_fields(&reply.expect_status(200), expected);
}
