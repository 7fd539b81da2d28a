//! A stand-in for gorush's `POST /api/push` with `core.sync: true`.

use std::sync::{Arc, Mutex};

use serde_json::{Value, json};
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use super::{UNREACHED_TIMEOUT, wait_until};

#[derive(Clone, Copy)]
pub enum RelayBehavior {
    Accept,
    /// A 503, as from a proxy whose relay is down.
    Unavailable,
    Hang,
    /// A 200 whose `logs` carry this error from APNs or FCM.
    ReportFailure(&'static str),
    /// A 200 with `counts: 0`, which gorush gives for a platform that is not enabled.
    Discard,
}

pub struct RelayStandIn {
    pub server: MockServer,
    behavior: Arc<Mutex<RelayBehavior>>,
}

pub async fn spawn_relay() -> RelayStandIn {
    let behavior = Arc::new(Mutex::new(RelayBehavior::Accept));
    let current_behavior = behavior.clone();
    // Not from wiremock's pool, where a previous test's server could still post to it.
    let server = MockServer::builder().start().await;
    Mock::given(method("POST"))
        .and(path("/api/push"))
        .respond_with(move |request: &Request| {
            build_response(*current_behavior.lock().unwrap(), &parse_push(request))
        })
        .mount(&server)
        .await;
    RelayStandIn { server, behavior }
}

impl RelayStandIn {
    pub fn set_behavior(&self, behavior: RelayBehavior) {
        *self.behavior.lock().unwrap() = behavior;
    }

    /// Returns every attempt, failed ones included.
    pub async fn list_pushes(&self) -> Vec<Value> {
        let requests = self.server.received_requests().await.unwrap();
        requests.iter().map(parse_push).collect()
    }

    pub async fn wait_for_push(&self, title: &str) {
        wait_until(title, async || {
            self.list_pushes()
                .await
                .iter()
                .any(|push| push["title"] == title)
        })
        .await;
    }
}

fn parse_push(request: &Request) -> Value {
    request.body_json::<Value>().unwrap()["notifications"][0].take()
}

fn build_response(behavior: RelayBehavior, push: &Value) -> ResponseTemplate {
    if !push["platform"].is_u64() || !push["tokens"][0].is_string() {
        return ResponseTemplate::new(400);
    }
    let build_reply = |counts: u32, logs: Value| {
        ResponseTemplate::new(200)
            .set_body_json(json!({ "success": "ok", "counts": counts, "logs": logs }))
    };
    match behavior {
        RelayBehavior::Accept => build_reply(1, json!([])),
        RelayBehavior::Unavailable => ResponseTemplate::new(503),
        RelayBehavior::Hang => build_reply(1, json!([])).set_delay(UNREACHED_TIMEOUT),
        RelayBehavior::Discard => build_reply(0, json!([])),
        RelayBehavior::ReportFailure(error) => {
            let entry = json!({
                "notif_id": push["notif_id"],
                "type": "failed-push",
                "platform": if push["platform"] == 1 { "ios" } else { "android" },
                "token": "**********",
                "message": push["message"],
                "error": error,
            });
            build_reply(1, json!([entry]))
        }
    }
}
