use serde_json::json;

use super::support::*;

const ENGLISH_HEADER: &str = "ID,Type,SKU,\"GTIN, UPC, EAN, or ISBN\",Name,Published,Stock,\
    Regular price,Categories,Parent,Brands";
const SPANISH_HEADER: &str = "ID,Tipo,SKU,\"GTIN, UPC, EAN o ISBN\",Nombre,Publicado,Inventario,\
    Precio normal,Categorías,Superior,Marcas";
const WINE_PARENT: &str = "10,variable,WINE,,Wine,1,,,Drinks > Wine,,Bodega";

async fn import_rows(server: &TestServer, rows: &[&str]) -> Reply {
    let file = format!("{ENGLISH_HEADER}\n{}", rows.join("\n"));
    server.admin.import_products(file).await
}

#[tokio::test]
async fn reads_the_headings_of_either_language() {
    for header in [ENGLISH_HEADER, SPANISH_HEADER] {
        let server = spawn_test_server().await;
        let file = format!("{header}\n7,\"simple, virtual\",A,8412345000010,Oil,1,'-3,9.5,,,Ría");

        let report = server.admin.import_products(file).await.expect_status(200);

        let expected = json!({ "ean": "8412345000010", "stock": -3, "price": "9.50" });
        assert_fields(&server.admin.get_record("/products", 1).await, expected);
        assert_eq!(report["ignoredColumns"], json!([]));
    }
}

#[tokio::test]
async fn skips_variable_grouped_and_external_products() {
    let server = spawn_test_server().await;
    let rows = [
        WINE_PARENT,
        "11,grouped,,,Set,1",
        "12,external,X,,Book,1,,5",
    ];

    let report = import_rows(&server, &rows).await.expect_status(200);

    let skipped = json!([
        { "rowNumber": 2, "reason": "variable_product" },
        { "rowNumber": 3, "reason": "grouped_product" },
        { "rowNumber": 4, "reason": "external_product" },
    ]);
    assert_fields(
        &report,
        json!({ "skipped": skipped, "createdCount": 0, "newBrands": [] }),
    );
}

#[tokio::test]
async fn gives_variations_the_brand_and_categories_of_their_parent() {
    let server = spawn_test_server().await;
    let rows = [
        "11,variation,RED,,Red,1,parent,8,,wine,",
        WINE_PARENT,
        "12,variation,ROSE,,Rosé,1,,7,,id:10,",
    ];

    import_rows(&server, &rows).await.expect_status(200);

    for id in [1, 2] {
        let expected = json!({ "brandId": 1, "categoryIds": [2], "stock": null });
        assert_fields(&server.admin.get_record("/products", id).await, expected);
    }
}

#[tokio::test]
async fn rejects_a_new_variation_without_its_parent() {
    let server = spawn_test_server().await;

    let reply = import_rows(&server, &["11,variation,RED,,Red,1,,8,,WINE,"]).await;

    assert_eq!(reply.collect_import_errors(), ["2 parent not_found"]);
}

#[tokio::test]
async fn publishes_only_the_value_1() {
    let server = spawn_test_server().await;
    let file = "SKU,Name,Brand,Price,Published\nA,A,B,1,1\nB,B,B,1,0\nC,C,B,1,'-1\nD,D,B,1,2";

    server.admin.import_products(file).await.expect_status(200);

    let statuses = server.admin.get("/products").await.collect_items("status");
    assert_eq!(statuses, ["publish", "draft", "draft", "draft"]);
}

#[tokio::test]
async fn does_not_publish_the_variation_of_a_private_product() {
    let server = spawn_test_server().await;
    let rows = [
        "10,variable,WINE,,Wine,0,,,,,Bodega",
        "11,variation,RED,,Red,1,,8,,WINE,",
    ];

    import_rows(&server, &rows).await.expect_status(200);

    assert_eq!(
        server.admin.get_record("/products", 1).await["status"],
        "draft"
    );
}

#[tokio::test]
async fn unescapes_category_and_brand_names() {
    let server = spawn_test_server().await;
    let row = r#"7,simple,A,,Oil,1,,9,"Oil\, salt &amp; spices",,"Group, Group > Ruiz\, S.L.""#;

    let report = import_rows(&server, &[row]).await.expect_status(200);

    let expected =
        json!({ "newCategories": [r"Oil\, salt & spices"], "newBrands": ["Ruiz, S.L."] });
    assert_fields(&report, expected);
}

#[tokio::test]
async fn rejects_a_product_with_two_brands() {
    let server = spawn_test_server().await;

    let reply = import_rows(&server, &["7,simple,A,,Oil,1,,9,,,\"Ría, Olivar\""]).await;

    assert_eq!(reply.collect_import_errors(), ["2 brand invalid"]);
}
