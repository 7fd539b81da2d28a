//! Request bodies with valid defaults, which the fields of `overrides` replace.

use granel_server::customers::models::CustomerStatus;
use granel_server::customers::queries::update_status;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, Reply, TestServer};

pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    for (field, value) in overrides.as_object().unwrap() {
        defaults[field] = value.clone();
    }
    defaults
}

pub fn get_id(record: &Value) -> i64 {
    record["id"].as_i64().unwrap()
}

pub fn generate_unique_text() -> String {
    Uuid::new_v4().to_string()
}

pub fn build_product(brand_id: i64, overrides: Value) -> Value {
    let sku = generate_unique_text();
    let defaults = json!({ "name": "Aceite", "sku": sku, "brandId": brand_id, "price": "20.00" });
    merge_json(defaults, overrides)
}

pub fn build_customer(overrides: Value) -> Value {
    let defaults = json!({ "name": "Ana Ruiz", "company": "Bar Sol", "zone": "peninsula" });
    merge_json(defaults, overrides)
}

/// `lines` are `(product_id, qty)` pairs.
pub fn build_order(customer_id: i64, lines: &[(i64, i64)], expected_total: &str) -> Value {
    let lines: Value = lines
        .iter()
        .map(|(product_id, qty)| json!({ "productId": product_id, "qty": qty }))
        .collect();
    json!({ "customerId": customer_id, "lines": lines, "expectedTotal": expected_total })
}

/// Each `create_*` method returns the new record's id.
impl ApiClient {
    pub async fn create_record(&self, path: &str, body: Value) -> i64 {
        get_id(&self.post(path, body).await.expect_status(201))
    }

    pub async fn get_record(&self, path: &str, id: i64) -> Value {
        self.get(&format!("{path}/{id}")).await.expect_status(200)
    }

    pub async fn update_record(&self, path: &str, id: i64, patch: Value) -> Value {
        self.patch(&format!("{path}/{id}"), patch)
            .await
            .expect_status(200)
    }

    pub async fn create_brand(&self, overrides: Value) -> i64 {
        let defaults = json!({ "name": generate_unique_text(), "minOrder": "0.00" });
        self.create_record("/brands", merge_json(defaults, overrides))
            .await
    }

    pub async fn create_category(&self, name: &str, parent_id: Option<i64>) -> i64 {
        let body = json!({ "name": name, "parentId": parent_id });
        self.create_record("/categories", body).await
    }

    pub async fn create_rate(&self, name: &str) -> i64 {
        self.create_record("/rates", json!({ "name": name })).await
    }

    /// Also creates a brand, unless `overrides` has a `brandId`.
    pub async fn create_product(&self, overrides: Value) -> i64 {
        let brand_id = match overrides["brandId"].as_i64() {
            Some(brand_id) => brand_id,
            None => self.create_brand(json!({})).await,
        };
        self.create_record("/products", build_product(brand_id, overrides))
            .await
    }

    pub async fn create_customer(&self, overrides: Value) -> i64 {
        self.create_record("/customers", build_customer(overrides))
            .await
    }

    /// `kind` is "brand" or "category". Returns the customer.
    pub async fn set_discount(
        &self,
        customer_id: i64,
        kind: &str,
        id: i64,
        percent: &str,
    ) -> Value {
        let path = format!("/customers/{customer_id}/{kind}-discounts/{id}");
        self.put(&path, json!({ "percent": percent }))
            .await
            .expect_status(200)
    }

    /// Submits `order` with a new idempotency key.
    pub async fn submit_order(&self, order: &Value) -> Reply {
        self.post_with_key("/orders", &generate_unique_text(), order)
            .await
    }
}

impl TestServer {
    pub async fn create_pending_customer(&self, overrides: Value) -> i64 {
        let id = self.admin.create_customer(overrides).await;
        let mut transaction = self.state.database.begin_write().await.unwrap();
        update_status(&mut transaction, id, CustomerStatus::Pending)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        id
    }
}
