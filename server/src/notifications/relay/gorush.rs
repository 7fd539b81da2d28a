//! The gorush HTTP protocol.

use anyhow::{Context, Result, bail, ensure};
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::queries::Delivery;
use crate::config::Config;
use crate::devices::models::DevicePlatform;
use crate::notifications::models::PushPayload;

const PLATFORM_IOS: u8 = 1;
const PLATFORM_ANDROID: u8 = 2;
const FAILED_PUSH: &str = "failed-push";
/// `BadDeviceToken` is absent: APNs also gives it when the relay uses the wrong environment.
const UNREGISTERED_TOKEN_ERRORS: [&str; 4] = [
    "Unregistered",
    "ExpiredToken",
    "NotRegistered",
    "Requested entity was not found.",
];

pub enum PushOutcome {
    /// The relay took the push. That does not prove that the device received it.
    Accepted,
    TokenUnregistered,
    Failed,
}

/// The status is 200 even when the push fails.
#[derive(Deserialize)]
struct PushReply {
    counts: u32,
    logs: Option<Vec<LogEntry>>,
}

#[derive(Deserialize)]
struct LogEntry {
    r#type: String,
    error: String,
}

#[derive(Clone)]
pub struct RelayClient {
    http_client: reqwest::Client,
    push_url: Url,
    bearer_token: Option<String>,
}

impl RelayClient {
    pub fn new(base_url: &Url, config: &Config) -> Result<Self> {
        let mut push_url = base_url.clone();
        push_url.set_path(&format!(
            "{}/api/push",
            base_url.path().trim_end_matches('/')
        ));
        let http_client = reqwest::Client::builder()
            .timeout(config.timings.relay_timeout)
            .redirect(reqwest::redirect::Policy::none())
            .no_proxy()
            .build()
            .context("cannot build the HTTP client for GRANEL_PUSH_RELAY_URL")?;
        Ok(Self {
            http_client,
            push_url,
            bearer_token: config.push_relay_token.clone(),
        })
    }

    /// One request carries one token, because the reply's logs mask tokens.
    pub async fn send_push(&self, delivery: &Delivery) -> PushOutcome {
        let reply = self.post_notification(build_notification(delivery)).await;
        // The URL may hold credentials.
        let reply = reply.map_err(|error| error.without_url().into());
        reply.and_then(interpret_reply).unwrap_or_else(|error| {
            let notification_id = delivery.notification.id;
            tracing::warn!(notification_id, error = format!("{error:#}"), "push failed");
            PushOutcome::Failed
        })
    }

    async fn post_notification(&self, notification: Value) -> reqwest::Result<PushReply> {
        let mut request = self.http_client.post(self.push_url.clone());
        if let Some(token) = &self.bearer_token {
            request = request.bearer_auth(token);
        }
        let body = json!({ "notifications": [notification] });
        request
            .json(&body)
            .send()
            .await?
            .error_for_status()?
            .json()
            .await
    }
}

fn interpret_reply(reply: PushReply) -> Result<PushOutcome> {
    let mut logs = reply.logs.into_iter().flatten();
    if let Some(LogEntry { error, .. }) = logs.find(|entry| entry.r#type == FAILED_PUSH) {
        if UNREGISTERED_TOKEN_ERRORS.contains(&error.as_str()) {
            return Ok(PushOutcome::TokenUnregistered);
        }
        bail!("the relay reported {error:?}");
    }
    ensure!(
        reply.counts > 0,
        "the relay answered counts: 0; the device's platform is not enabled there"
    );
    Ok(PushOutcome::Accepted)
}

fn build_notification(delivery: &Delivery) -> Value {
    let notification = delivery
        .notification
        .to_notification(delivery.language, &delivery.session_id);
    // A retry after a lost reply has the same tag, so it replaces the first push on the device.
    let tag = format!("{}-{}", delivery.store_id, notification.id);
    let payload = PushPayload {
        notification_id: notification.id,
        notification_type: notification.notification_type,
        resource_id: notification.resource_id,
        user_id: delivery.account_id,
        store_id: delivery.store_id.clone(),
    };
    let mut push = json!({
        "notif_id": tag,
        "tokens": [delivery.token],
        "title": notification.title,
        "message": notification.body,
        "priority": "high",
        "sound": "default",
        // expo-notifications reads custom data from `body`, and its Android identifier from `tag`.
        "data": { "body": payload, "tag": tag },
    });
    match delivery.platform {
        DevicePlatform::Ios => {
            push["platform"] = json!(PLATFORM_IOS);
            push["topic"] = json!(delivery.bundle_id);
            push["push_type"] = json!("alert");
            push["collapse_id"] = json!(tag);
        }
        // On Android a `topic` would broadcast to that FCM topic.
        DevicePlatform::Android => {
            push["platform"] = json!(PLATFORM_ANDROID);
            push["android"] =
                json!({ "notification": { "channel_id": delivery.channel, "tag": tag } });
        }
    }
    push
}
