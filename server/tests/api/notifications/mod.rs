mod devices;
mod durability;
mod email_fallback;
mod events;
mod inbox;
mod push_messages;
mod relay;
mod relay_failures;
mod retention;
mod stream;
mod stream_closing;
mod text;

use granel_server::config::Config;
use serde_json::{Value, json};

use crate::support::*;

const NO_PENDING_PUSH: &str = "NOT EXISTS (SELECT 1 FROM push_deliveries WHERE NOT accepted)";

/// A [`Shop`] with a relay and a frozen clock. `admin` has the Android token `admin-token`.
struct RelayFixture {
    shop: Shop,
    relay: RelayStandIn,
}

async fn create_relay_fixture() -> RelayFixture {
    create_configured_relay_fixture(|_| {}).await
}

async fn create_configured_relay_fixture(configure: impl FnOnce(&mut Config)) -> RelayFixture {
    let relay = spawn_relay().await;
    let shop = create_configured_shop(|config| {
        config.push_relay_url = relay.server.uri().parse().ok();
        config.timings.relay_timeout = UNREACHED_TIMEOUT;
        configure(config);
    })
    .await;
    shop.server.clock.freeze_time();
    register_device(&shop.admin, "/devices", "admin-token").await;
    RelayFixture { shop, relay }
}

impl RelayFixture {
    /// Waits until no push is pending, and returns every attempt that the relay received.
    async fn drain_pushes(&self) -> Vec<Value> {
        self.shop.server.wait_for_condition(NO_PENDING_PUSH).await;
        self.relay.list_pushes().await
    }

    async fn drain_push_field(&self, field: &str) -> Vec<Value> {
        collect_field(&json!(self.drain_pushes().await), field)
    }

    async fn wait_for_failure(&self) {
        let condition = "EXISTS (SELECT 1 FROM push_deliveries WHERE failure_count > 0)";
        self.shop.server.wait_for_condition(condition).await;
    }

    /// Raises an order alert whose push fails once with `behavior`. The relay accepts the retry.
    async fn fail_first_push(&self, behavior: RelayBehavior) {
        self.relay.set_behavior(behavior);
        self.shop.customer.place_storefront_order().await;
        self.wait_for_failure().await;
        self.relay.set_behavior(RelayBehavior::Accept);
    }
}

async fn get_delivery_status(client: &ApiClient) -> Value {
    client
        .get("/notifications/delivery")
        .await
        .expect_status(200)
}
