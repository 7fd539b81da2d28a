use reqwest::Method;
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::sync::mpsc;

use crate::support::*;

const INITIAL_STOCK: usize = 100_000;
const CLIENT_COUNT: usize = 8;
const CONFIRMATIONS_BEFORE_KILL: usize = 50;

/// Sends the id of each confirmed order to `sender`, until the connection fails.
async fn submit_until_disconnected(
    client: ApiClient,
    order: Value,
    sender: mpsc::UnboundedSender<i64>,
) -> reqwest::Result<()> {
    loop {
        let request = client
            .build_request(Method::POST, "/orders")
            .header("Idempotency-Key", generate_unique_text())
            .json(&order);
        let confirmed_order = request.send().await?.json().await?;
        sender.send(get_id(&confirmed_order)).unwrap();
    }
}

#[tokio::test]
async fn keeps_every_confirmed_order_and_its_stock_after_sigkill() {
    let directory = TempDir::new().unwrap();
    let password = run_user_create(directory.path(), "admin", "--role admin");
    let server = spawn_server_process(&mut build_command(directory.path(), "serve"));
    let admin = server.anonymous.sign_in("admin", &password).await;
    let product_id = admin
        .create_product(json!({ "stock": INITIAL_STOCK }))
        .await;
    let customer_id = admin.create_customer(json!({})).await;
    let order = build_order(customer_id, &[(product_id, 3)], "60.00");
    let (sender, mut receiver) = mpsc::unbounded_channel();
    for sender in vec![sender; CLIENT_COUNT] {
        tokio::spawn(submit_until_disconnected(
            admin.clone(),
            order.clone(),
            sender,
        ));
    }

    let mut confirmed_ids = Vec::new();
    while confirmed_ids.len() < CONFIRMATIONS_BEFORE_KILL {
        confirmed_ids.push(receiver.recv().await.unwrap());
    }
    drop(server);
    while let Some(id) = receiver.recv().await {
        confirmed_ids.push(id);
    }

    let server = spawn_server_process(&mut build_command(directory.path(), "serve"));
    let admin = server.anonymous.with_token(&admin.token.unwrap());
    let stored_orders = admin.list_all_items("/orders", &[]).await;
    let stored_ids: Vec<i64> = stored_orders.iter().map(get_id).collect();
    assert!(confirmed_ids.iter().all(|id| stored_ids.contains(id)));
    let product = admin.get_record("/products", product_id).await;
    assert_eq!(product["stock"], INITIAL_STOCK - 3 * stored_ids.len());
}
