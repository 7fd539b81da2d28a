use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn hides_a_deactivated_product() {
    let shop = create_shop().await;

    shop.admin.set_status("/products", 1, "draft").await;

    assert!(
        shop.customer
            .get("/storefront/products?status=draft")
            .await
            .collect_items("id")
            .is_empty()
    );
    shop.customer
        .get("/storefront/products/1")
        .await
        .expect_problem(404, "not_found");
}

#[tokio::test]
async fn filters_products_by_a_category_and_its_descendants() {
    let shop = create_shop().await;
    let drinks_id = shop.admin.create_category("Drinks", None).await;
    let wine_id = shop.admin.create_category("Wine", Some(drinks_id)).await;
    shop.admin
        .create_product(json!({ "name": "Rioja", "categoryIds": [wine_id] }))
        .await;

    let reply = shop
        .customer
        .get(&format!("/storefront/products?category_id={drinks_id}"))
        .await;

    assert_eq!(reply.collect_items("name"), ["Rioja"]);
}

#[tokio::test]
async fn lists_brands_with_the_minimum_of_the_customers_zone() {
    let shop = create_shop().await;
    let minimums = json!({ "minOrder": "100", "minByZone": { "canarias": "300" } });
    shop.admin.update_record("/brands", 1, minimums).await;
    shop.admin
        .update_record("/customers", 1, json!({ "zone": "canarias" }))
        .await;

    let reply = shop.customer.get("/storefront/brands").await;

    assert_eq!(
        reply.body["items"],
        json!([{ "id": 1, "name": "Olivar", "minOrder": "300.00" }])
    );
}

#[tokio::test]
async fn lists_categories() {
    let shop = create_shop().await;
    shop.admin.create_category("Drinks", None).await;

    let reply = shop.customer.get("/storefront/categories").await;

    assert_eq!(reply.collect_items("name"), ["Drinks"]);
}
