use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::*;

async fn get_dashboard(shop: &Shop) -> Value {
    shop.admin.get("/dashboard").await.expect_status(200)
}

#[tokio::test]
async fn counts_pending_customers() {
    let shop = create_shop().await;

    shop.server.create_pending_customer(json!({})).await;

    assert_eq!(get_dashboard(&shop).await["pendingCustomers"], 1);
}

#[tokio::test]
async fn counts_only_open_tickets() {
    let shop = create_shop().await;

    for status in ["open", "pending", "closed"] {
        let id = shop.customer.open_ticket("Breakage").await;
        shop.admin.set_status("/tickets", id, status).await;
    }

    assert_eq!(get_dashboard(&shop).await["openTickets"], 1);
}

#[tokio::test]
async fn counts_only_abandoned_carts() {
    let shop = create_shop().await;

    shop.customer.fill_cart(1).await;
    shop.server.clock.advance_time(TimeDelta::hours(1));
    shop.create_other_customer().await.fill_cart(1).await;

    assert_eq!(get_dashboard(&shop).await["abandonedCarts"], 1);
}

#[tokio::test]
async fn omits_cancelled_orders() {
    let shop = create_shop().await;
    shop.server.clock.freeze_time();
    shop.customer.place_storefront_order().await;
    shop.customer.place_storefront_order().await;

    shop.admin.set_status("/orders", 1, "cancelled").await;

    let dashboard = get_dashboard(&shop).await;
    assert_eq!(dashboard["ordersToday"], 1);
    assert_eq!(dashboard["salesByDay"][13]["total"], "20.00");
}

#[tokio::test]
async fn sums_sales_over_14_days_of_the_store_time_zone() {
    let shop = create_shop().await;
    for time in [
        "2025-01-01T22:30:00Z",
        "2025-01-14T22:30:00Z",
        "2025-01-14T23:30:00Z",
        "2025-01-15T10:00:00Z",
    ] {
        shop.server.clock.set_time(time);
        shop.customer.place_storefront_order().await;
    }

    let dashboard = get_dashboard(&shop).await;

    let sales = dashboard["salesByDay"].as_array().unwrap();
    assert_eq!(dashboard["date"], "2025-01-15");
    assert_eq!(
        sales[0],
        json!({ "date": "2025-01-02", "total": "0.00", "orderCount": 0 })
    );
    assert_eq!(
        sales[12..],
        [
            json!({ "date": "2025-01-14", "total": "20.00", "orderCount": 1 }),
            json!({ "date": "2025-01-15", "total": "40.00", "orderCount": 2 }),
        ]
    );
}
