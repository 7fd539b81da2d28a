//! A store with a signed-in customer, and the requests that a shop and a phone send to it.

use granel_server::config::Config;
use granel_server::users::models::Role;
use serde_json::{Value, json};

use super::*;

pub const CUSTOMER_PASSWORD: &str = "correct horse";

/// Has the active customer 1, "Bar Sol", and the product 1, "Aceite", of the brand 1, at 20.00.
pub struct Shop {
    pub server: TestServer,
    pub admin: ApiClient,
    pub customer: ApiClient,
}

pub async fn create_shop() -> Shop {
    create_configured_shop(|_| {}).await
}

pub async fn create_configured_shop(configure: impl FnOnce(&mut Config)) -> Shop {
    let server = spawn_configured_server(configure).await;
    let admin = server.admin.clone();
    let brand_id = admin.create_brand(json!({ "name": "Olivar" })).await;
    admin
        .create_product(json!({ "brandId": brand_id, "sku": "OIL-1" }))
        .await;
    let customer_id = admin.create_customer(json!({})).await;
    Shop {
        customer: server.create_customer_client(customer_id).await,
        server,
        admin,
    }
}

impl Shop {
    /// Creates and signs in the store manager `marta`.
    pub async fn create_manager(&self) -> ApiClient {
        self.server
            .create_staff_client("marta", Role::ShopManager)
            .await
    }

    /// Creates and signs in another active customer.
    pub async fn create_other_customer(&self) -> ApiClient {
        let id = self
            .admin
            .create_customer(json!({ "company": "Casa Luna" }))
            .await;
        self.server.create_customer_client(id).await
    }
}

pub fn build_registration(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Luis Vega",
        "company": "Taberna El Candil",
        "email": "luis@example.com",
        "password": CUSTOMER_PASSWORD,
        "zone": "peninsula",
    });
    merge_json(defaults, overrides)
}

/// One unit of the product 1.
pub fn build_storefront_order(overrides: Value) -> Value {
    let defaults = json!({ "lines": [{ "productId": 1, "qty": 1 }], "expectedTotal": "20.00" });
    merge_json(defaults, overrides)
}

pub fn build_push_message(overrides: Value) -> Value {
    let id = generate_unique_text();
    let defaults = json!({ "id": id, "audience": "all", "title": "Offer", "body": "10% off" });
    merge_json(defaults, overrides)
}

pub async fn register_device(client: &ApiClient, path: &str, token: &str) {
    let device = json!({ "token": token, "platform": "android", "locale": "en-GB" });
    client.put(path, device).await.expect_status(200);
}

/// A customer's requests.
impl ApiClient {
    /// Registers `luis@example.com`, and returns a client that is signed in as that customer.
    pub async fn sign_up_customer(&self) -> Self {
        self.create_record("/storefront/register", build_registration(json!({})))
            .await;
        let session = self
            .send_customer_login("luis@example.com", CUSTOMER_PASSWORD)
            .await
            .expect_status(200);
        self.with_token(session["token"].as_str().unwrap())
    }

    pub async fn submit_storefront_order(&self, overrides: Value) -> Reply {
        let order = build_storefront_order(overrides);
        self.post_with_key("/storefront/orders", &generate_unique_text(), &order)
            .await
    }

    pub async fn place_storefront_order(&self) -> i64 {
        get_id(
            &self
                .submit_storefront_order(json!({}))
                .await
                .expect_status(201),
        )
    }

    /// Sets the cart to `qty` units of the product 1, and returns it.
    pub async fn fill_cart(&self, qty: i64) -> Value {
        let body = json!({ "lines": [{ "productId": 1, "qty": qty }] });
        self.put("/storefront/cart", body).await.expect_status(200)
    }

    pub async fn open_ticket(&self, subject: &str) -> i64 {
        let body = json!({ "subject": subject, "body": "Two bottles arrived broken." });
        self.create_record("/storefront/tickets", body).await
    }
}

/// A staff user's requests, and both inboxes.
impl ApiClient {
    /// Orders one unit of the product 1 for the customer 1.
    pub async fn submit_staff_order(&self, overrides: Value) -> Reply {
        self.submit_order(&merge_json(build_order(1, &[(1, 1)], "20.00"), overrides))
            .await
    }

    /// `path` is "/orders", "/products" or "/tickets".
    pub async fn set_status(&self, path: &str, id: i64, status: &str) {
        self.update_record(path, id, json!({ "status": status }))
            .await;
    }

    pub async fn activate_customer(&self, id: i64) {
        self.post(&format!("/customers/{id}/activate"), json!({}))
            .await
            .expect_status(200);
    }

    pub async fn send_ticket_reply(
        &self,
        ticket_id: i64,
        idempotency_key: &str,
        body: &str,
    ) -> Reply {
        let path = format!("/tickets/{ticket_id}/messages");
        self.post_with_key(&path, idempotency_key, &json!({ "body": body }))
            .await
    }

    pub async fn send_push_message(&self, overrides: Value) -> Reply {
        self.post("/push-messages", build_push_message(overrides))
            .await
    }

    /// Returns the notification's id.
    pub async fn send_test_notification(&self) -> i64 {
        self.create_record("/notifications/test", json!({})).await
    }

    /// Toggles that `overrides` omits are on. Returns the stored preferences.
    pub async fn set_preferences(&self, overrides: Value) -> Value {
        let defaults = json!({ "orders": true, "customers": true, "tickets": true });
        self.put(
            "/notifications/preferences",
            merge_json(defaults, overrides),
        )
        .await
        .expect_status(200)
    }

    pub async fn mark_read(&self, request: Value) {
        self.post("/notifications/read", request)
            .await
            .expect_status(204);
    }

    pub async fn acknowledge_up_to(&self, id: i64) {
        self.post("/notifications/ack", json!({ "upToId": id }))
            .await
            .expect_status(204);
    }

    /// Returns `field` of each notification of a staff user, oldest first.
    pub async fn list_staff_inbox(&self, field: &str) -> Vec<Value> {
        self.get("/notifications?after_id=0")
            .await
            .collect_items(field)
    }

    /// Returns `field` of each notification of a customer, oldest first.
    pub async fn list_customer_inbox(&self, field: &str) -> Vec<Value> {
        self.get("/storefront/notifications?after_id=0")
            .await
            .collect_items(field)
    }
}
