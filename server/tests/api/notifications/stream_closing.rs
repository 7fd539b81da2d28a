use std::time::Duration;

use chrono::TimeDelta;
use granel_server::database::Database;
use serde_json::json;
use tempfile::TempDir;

use crate::support::*;

async fn expect_close(mut stream: StreamClient, code: u16) {
    assert_eq!(
        stream.receive_frame().await,
        json!({ "type": "close", "code": code })
    );
}

/// Uses its own connection, as a command in another process does, so the server sees no change.
async fn execute_externally(server: &TestServer, statement: &'static str) {
    let database = Database::open(&server.state.config, server.clock.clone())
        .await
        .unwrap();
    let mut transaction = database.begin_write().await.unwrap();
    sqlx::query(statement)
        .execute(transaction.connection())
        .await
        .unwrap();
    transaction.commit().await.unwrap();
}

#[tokio::test]
async fn closes_with_4401_for_an_invalid_token() {
    let server = spawn_test_server().await;

    let stream = server
        .anonymous
        .with_token("invalid")
        .subscribe_after(None)
        .await;

    expect_close(stream.unwrap(), 4401).await;
}

#[tokio::test]
async fn closes_with_4401_for_a_customer_token() {
    let shop = create_shop().await;

    let stream = shop.customer.subscribe_after(Some(0)).await.unwrap();

    expect_close(stream, 4401).await;
}

#[tokio::test]
async fn closes_with_4401_on_sign_out() {
    let server = spawn_test_server().await;
    let stream = server.admin.open_live_stream().await;

    server
        .admin
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    expect_close(stream, 4401).await;
}

#[tokio::test]
async fn sends_nothing_after_another_process_ends_the_session() {
    for statement in [
        "DELETE FROM auth_sessions WHERE user_id = 1",
        "UPDATE users SET disabled = TRUE",
    ] {
        let shop = create_shop().await;
        let stream = shop.admin.open_live_stream().await;

        execute_externally(&shop.server, statement).await;
        shop.customer.place_storefront_order().await;

        expect_close(stream, 4401).await;
    }
}

#[tokio::test]
async fn sends_nothing_after_the_session_expires() {
    let server = spawn_test_server().await;
    let stream = server.admin.open_live_stream().await;

    server.clock.advance_time(TimeDelta::days(31));
    server.anonymous.sign_up_customer().await;

    expect_close(stream, 4401).await;
}

#[tokio::test]
async fn closes_with_1013_instead_of_4401_when_the_database_fails() {
    let server = spawn_test_server().await;
    let stream = server.admin.open_live_stream().await;

    execute_externally(&server, "DROP VIEW enabled_sessions").await;
    server.admin.send_test_notification().await;

    expect_close(stream, 1013).await;
}

#[tokio::test]
async fn closes_with_4400_when_the_first_frame_is_not_a_subscription() {
    let server = spawn_test_server().await;
    let mut stream = server.admin.connect_stream().await.unwrap();

    stream
        .send_frame(json!({ "type": "ack", "id": 1 }))
        .await
        .unwrap();

    expect_close(stream, 4400).await;
}

#[tokio::test]
async fn closes_with_4408_when_no_subscription_arrives() {
    let server = spawn_configured_server(|config| {
        config.timings.subscribe_timeout = Duration::from_millis(20);
    })
    .await;

    let stream = server.anonymous.connect_stream().await.unwrap();

    expect_close(stream, 4408).await;
}

#[tokio::test]
async fn closes_with_4408_when_the_client_is_idle() {
    let server = spawn_configured_server(|config| {
        config.timings.stream_idle_timeout = Duration::from_secs(1);
    })
    .await;

    let mut stream = server.admin.subscribe_after(None).await.unwrap();

    assert_eq!(stream.wait_for_frame("close").await["code"], 4408);
}

#[tokio::test]
async fn closes_with_1013_and_exits_cleanly_on_a_shutdown_signal() {
    let directory = TempDir::new().unwrap();
    let password = run_user_create(directory.path(), "admin", "--role admin");
    for signal_name in ["INT", "TERM"] {
        let mut server = spawn_server_process(&mut build_command(directory.path(), "serve"));
        let admin = server.anonymous.sign_in("admin", &password).await;
        let stream = admin.open_live_stream().await;

        server.send_signal(signal_name);

        expect_close(stream, 1013).await;
        assert!(server.wait_for_exit().success(), "{signal_name}");
    }
}
