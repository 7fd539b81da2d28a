mod durability;
mod history;
mod idempotency;
mod listing;
mod placing;
mod refusals;
mod stock;

use serde_json::{Value, json};

use crate::support::*;

/// A store with one customer and one product that costs 20.00 and has 10 units in stock.
struct OrderFixture {
    server: TestServer,
    admin: ApiClient,
    brand_id: i64,
    product_id: i64,
    customer_id: i64,
}

async fn create_fixture() -> OrderFixture {
    let server = spawn_test_server().await;
    let admin = server.admin.clone();
    let brand_id = admin.create_brand(json!({ "name": "Olivar" })).await;
    let product = json!({ "brandId": brand_id, "sku": "OIL-1", "stock": 10 });
    OrderFixture {
        product_id: admin.create_product(product).await,
        customer_id: admin.create_customer(json!({})).await,
        server,
        admin,
        brand_id,
    }
}

impl OrderFixture {
    fn build_order(&self, qty: i64, expected_total: &str) -> Value {
        build_order(self.customer_id, &[(self.product_id, qty)], expected_total)
    }

    async fn submit_order(&self, qty: i64, expected_total: &str) -> Reply {
        self.admin
            .submit_order(&self.build_order(qty, expected_total))
            .await
    }

    /// Submits an order for one unit at the list price, with the fields of `overrides` replaced.
    async fn submit_custom_order(&self, overrides: Value) -> Reply {
        let order = merge_json(self.build_order(1, "20.00"), overrides);
        self.admin.submit_order(&order).await
    }

    /// Returns the order's id.
    async fn place_order(&self, qty: i64, expected_total: &str) -> i64 {
        let reply = self.submit_order(qty, expected_total).await;
        get_id(&reply.expect_status(201))
    }

    async fn set_status(&self, order_id: i64, status: &str) -> Value {
        self.admin
            .update_record("/orders", order_id, json!({ "status": status }))
            .await
    }

    async fn update_brand(&self, patch: Value) {
        self.admin
            .update_record("/brands", self.brand_id, patch)
            .await;
    }

    async fn update_product(&self, patch: Value) {
        self.admin
            .update_record("/products", self.product_id, patch)
            .await;
    }

    async fn update_customer(&self, patch: Value) {
        self.admin
            .update_record("/customers", self.customer_id, patch)
            .await;
    }

    async fn update_settings(&self, patch: Value) {
        self.admin
            .patch("/settings", patch)
            .await
            .expect_status(200);
    }

    async fn set_discount(&self, kind: &str, id: i64, percent: &str) {
        self.admin
            .set_discount(self.customer_id, kind, id, percent)
            .await;
    }

    async fn get_customer(&self) -> Value {
        self.admin.get_record("/customers", self.customer_id).await
    }

    async fn get_stock(&self) -> Value {
        self.admin.get_record("/products", self.product_id).await["stock"].take()
    }

    async fn list_order_ids(&self, query: &str) -> Vec<Value> {
        self.admin
            .get(&format!("/orders?{query}"))
            .await
            .collect_items("id")
    }
}
