use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::*;

/// The customer's cart holds one unit, and `GET /carts` lists every cart.
async fn create_shop_with_cart() -> Shop {
    let shop = create_shop().await;
    shop.admin
        .patch("/settings", json!({ "abandonedCartMinutes": 0 }))
        .await
        .expect_status(200);
    shop.customer.fill_cart(1).await;
    shop
}

async fn list_carts(shop: &Shop) -> Vec<Value> {
    shop.admin.list_all_items("/carts", &[]).await
}

#[tokio::test]
async fn prices_the_cart_with_its_totals_and_brand_minimums() {
    let shop = create_shop().await;
    shop.admin
        .patch("/settings", json!({ "proformaDiscount": "3" }))
        .await
        .expect_status(200);
    shop.admin
        .update_record("/customers", 1, json!({ "paymentMethod": "proforma" }))
        .await;
    shop.admin
        .update_record("/brands", 1, json!({ "minOrder": "50" }))
        .await;
    shop.admin.set_discount(1, "brand", 1, "15").await;

    let cart = shop.customer.fill_cart(2).await;

    let expected = json!({
        "lines": [{
            "productId": 1, "name": "Aceite", "sku": "OIL-1", "qty": 2, "unitPrice": "17.00",
            "discountPercent": "15.00", "lineTotal": "34.00",
        }],
        "unavailableProductIds": [],
        "brandMinimums": [{
            "brandId": 1, "brandName": "Olivar", "subtotal": "34.00", "minimum": "50.00",
            "met": false,
        }],
        "subtotal": "34.00", "proformaDiscountPercent": "3.00", "proformaDiscountAmount": "1.02",
        "total": "32.98",
    });
    assert_eq!(cart, expected);
    assert_eq!(shop.customer.get("/storefront/cart").await.body, expected);
}

#[tokio::test]
async fn keeps_the_cart_when_a_new_line_is_unavailable() {
    let shop = create_shop_with_cart().await;

    let body = json!({ "lines": [{ "productId": 9, "qty": 1 }] });
    let reply = shop.customer.put("/storefront/cart", body).await;

    assert_eq!(
        reply.expect_problem(422, "product_unavailable")["productIds"],
        json!([9])
    );
    assert_eq!(list_carts(&shop).await[0]["value"], "20.00");
}

#[tokio::test]
async fn reports_a_product_deactivated_after_it_was_added() {
    let shop = create_shop_with_cart().await;

    shop.admin.set_status("/products", 1, "draft").await;

    let cart = shop
        .customer
        .get("/storefront/cart")
        .await
        .expect_status(200);
    assert_eq!(cart["unavailableProductIds"], json!([1]));
    assert_eq!(cart["total"], "0.00");
    assert_eq!(list_carts(&shop).await[0]["lines"][0]["productId"], 1);
}

#[tokio::test]
async fn lists_a_cart_after_60_minutes_without_a_change() {
    let shop = create_shop().await;
    shop.customer.fill_cart(1).await;

    shop.server.clock.advance_time(TimeDelta::minutes(59));
    shop.customer.fill_cart(1).await;
    assert!(list_carts(&shop).await.is_empty());

    shop.server.clock.advance_time(TimeDelta::minutes(1));
    assert_eq!(list_carts(&shop).await[0]["customerCompany"], "Bar Sol");
}

#[tokio::test]
async fn values_an_abandoned_cart_at_todays_prices() {
    let shop = create_shop_with_cart().await;

    shop.admin
        .update_record("/products", 1, json!({ "price": "25.00" }))
        .await;

    assert_eq!(list_carts(&shop).await[0]["value"], "25.00");
}

#[tokio::test]
async fn deletes_a_cart_that_the_customer_empties() {
    let shop = create_shop_with_cart().await;

    shop.customer
        .put("/storefront/cart", json!({ "lines": [] }))
        .await
        .expect_status(200);

    assert!(list_carts(&shop).await.is_empty());
}

#[tokio::test]
async fn deletes_the_cart_with_the_customers_order() {
    let shop = create_shop_with_cart().await;

    shop.customer.place_storefront_order().await;

    assert!(list_carts(&shop).await.is_empty());
}

#[tokio::test]
async fn keeps_a_new_cart_when_an_earlier_order_is_replayed() {
    let shop = create_shop_with_cart().await;
    let order = build_storefront_order(json!({}));
    let submit_order = || {
        shop.customer
            .post_with_key("/storefront/orders", "key", &order)
    };
    submit_order().await.expect_status(201);
    shop.customer.fill_cart(3).await;

    submit_order().await.expect_status(201);

    assert_eq!(list_carts(&shop).await[0]["value"], "60.00");
}

#[tokio::test]
async fn deletes_the_cart_with_the_staff_order_made_from_it() {
    let shop = create_shop_with_cart().await;
    let origin = json!({ "cartLastActivity": list_carts(&shop).await[0]["lastActivity"] });

    shop.admin
        .submit_staff_order(origin)
        .await
        .expect_status(201);

    assert!(list_carts(&shop).await.is_empty());
}

#[tokio::test]
async fn keeps_a_cart_that_changed_after_staff_copied_it() {
    let shop = create_shop_with_cart().await;
    let origin = json!({ "cartLastActivity": list_carts(&shop).await[0]["lastActivity"] });
    shop.customer.fill_cart(3).await;

    shop.admin
        .submit_staff_order(origin)
        .await
        .expect_status(201);

    assert_eq!(list_carts(&shop).await[0]["value"], "60.00");
}

#[tokio::test]
async fn names_only_an_order_placed_after_the_last_activity() {
    let shop = create_shop_with_cart().await;

    shop.admin
        .submit_staff_order(json!({}))
        .await
        .expect_status(201);
    assert_eq!(list_carts(&shop).await[0]["laterOrderId"], 1);

    shop.customer.fill_cart(2).await;
    assert_eq!(list_carts(&shop).await[0]["laterOrderId"], json!(null));
}
