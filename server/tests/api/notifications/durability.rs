use std::time::Duration;

use futures_util::{StreamExt, stream};
use reqwest::Method;
use serde_json::json;
use tempfile::TempDir;
use tokio::sync::watch;
use tokio_tungstenite::tungstenite;

use crate::support::*;

const EVENT_COUNT: usize = 500;
const CONCURRENT_REQUEST_COUNT: usize = 4;
const EVENT_COUNT_BEFORE_KILL: usize = 250;
const RETRY_DELAY: Duration = Duration::from_millis(10);

/// Holds a client of the running server, and `None` while the server restarts.
type ServerWatch = watch::Sender<Option<ApiClient>>;

async fn wait_for_server(server: &ServerWatch, token: &str) -> ApiClient {
    let mut receiver = server.subscribe();
    let client = receiver.wait_for(Option::is_some).await.unwrap();
    client.as_ref().unwrap().with_token(token)
}

async fn submit_until_confirmed(server: &ServerWatch, token: &str) {
    let idempotency_key = generate_unique_text();
    loop {
        let request = wait_for_server(server, token)
            .await
            .build_request(Method::POST, "/orders")
            .header("Idempotency-Key", &idempotency_key)
            .json(&build_order(1, &[(1, 1)], "20.00"));
        if let Ok(response) = request.send().await {
            return assert_eq!(response.status(), 201);
        }
    }
}

/// Records every notification that it receives, with no deduplication.
#[derive(Default)]
struct StreamConsumer {
    last_id: i64,
    order_ids: Vec<i64>,
    connection_count: usize,
}

impl StreamConsumer {
    async fn receive_all_events(&mut self, server: &ServerWatch, token: &str) {
        while self.order_ids.len() < EVENT_COUNT {
            let client = wait_for_server(server, token).await;
            if self.receive_then_disconnect(&client).await.is_err() {
                tokio::time::sleep(RETRY_DELAY).await;
            }
        }
    }

    /// Reads from 1 to 23 frames, so the connection ends in the backlog, at `ready` or after it.
    async fn receive_then_disconnect(&mut self, client: &ApiClient) -> tungstenite::Result<()> {
        let mut stream = client.subscribe_after(Some(self.last_id)).await?;
        self.connection_count += 1;
        for _ in 0..=self.connection_count % 23 {
            let frame = stream.try_receive_frame().await?;
            if let Some(notification) = frame.get("notification") {
                self.last_id = get_id(notification);
                self.order_ids
                    .push(notification["resourceId"].as_i64().unwrap());
                stream
                    .send_frame(json!({ "type": "ack", "id": self.last_id }))
                    .await?;
            }
            if self.order_ids.len() == EVENT_COUNT {
                break;
            }
        }
        Ok(())
    }
}

#[tokio::test]
async fn delivers_500_events_once_and_in_order_through_disconnects_and_sigkill() {
    let directory = TempDir::new().unwrap();
    let spawn_server = || spawn_server_process(&mut build_command(directory.path(), "serve"));
    let first_server = spawn_server();
    let password = run_user_create(directory.path(), "admin", "--role admin");
    let admin = first_server.anonymous.sign_in("admin", &password).await;
    admin.create_product(json!({})).await;
    admin.create_customer(json!({})).await;
    let password = run_user_create(directory.path(), "marta", "--role shop_manager");
    let manager = first_server.anonymous.sign_in("marta", &password).await;
    let (admin_token, manager_token) = (admin.token.unwrap(), manager.token.unwrap());
    let server = ServerWatch::new(Some(first_server.anonymous.clone()));
    let (confirmed_count, mut progress) = watch::channel(0);
    let mut consumer = StreamConsumer::default();

    let produce =
        stream::iter(0..EVENT_COUNT).for_each_concurrent(CONCURRENT_REQUEST_COUNT, async |_| {
            submit_until_confirmed(&server, &admin_token).await;
            confirmed_count.send_modify(|count| *count += 1);
        });
    let restart = async {
        progress
            .wait_for(|&count| count >= EVENT_COUNT_BEFORE_KILL)
            .await
            .unwrap();
        server.send_replace(None);
        drop(first_server);
        let second_server = spawn_server();
        server.send_replace(Some(second_server.anonymous.clone()));
        second_server
    };
    let consume = consumer.receive_all_events(&server, &manager_token);
    let scenario = async { tokio::join!(restart, produce, consume) };
    let (second_server, ..) = tokio::time::timeout(WAIT_TIMEOUT * 4, scenario)
        .await
        .unwrap();

    assert_eq!(consumer.order_ids, Vec::from_iter(1..=500));
    assert!(consumer.connection_count > 40);
    let manager = second_server.anonymous.with_token(&manager_token);
    let summary = manager.get("/notifications/summary").await.body;
    assert_eq!(
        summary,
        json!({ "unreadCount": 500, "lastId": consumer.last_id })
    );
}
