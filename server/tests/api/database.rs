use std::time::Duration;

use futures_util::FutureExt;
use granel_server::database::{ChangedResource, DATABASE_FILE_NAME};
use serde_json::json;
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, Connection};

use crate::support::*;

#[tokio::test]
async fn answers_store_busy_while_another_connection_holds_the_write_lock() {
    let server =
        spawn_configured_server(|config| config.write_timeout = Duration::from_secs(1)).await;
    let path = server.data_directory.path().join(DATABASE_FILE_NAME);
    let mut connection = SqliteConnectOptions::new()
        .filename(path)
        .connect()
        .await
        .unwrap();
    let transaction = connection.begin_with("BEGIN IMMEDIATE").await.unwrap();

    let reply = server.admin.post("/rates", json!({ "name": "A" })).await;

    reply.expect_problem(503, "store_busy");
    transaction.rollback().await.unwrap();
    server.admin.create_rate("B").await;
    assert_eq!(
        server.admin.get("/rates").await.collect_items("name"),
        ["B"]
    );
}

#[tokio::test]
async fn answers_reads_during_a_write_transaction() {
    let server = spawn_test_server().await;
    let _transaction = server.state.database.begin_write().await.unwrap();

    server.admin.get("/products").await.expect_status(200);
}

#[tokio::test]
async fn publishes_changed_resources_after_a_commit() {
    let server = spawn_test_server().await;
    let mut changes = server.state.database.subscribe_to_changes();

    server.admin.create_rate("Hostelería").await;

    assert_eq!(changes.try_recv(), Ok(ChangedResource::Rates));
}

#[tokio::test]
async fn publishes_nothing_after_a_rollback() {
    let server = spawn_test_server().await;
    let changes = server.state.database.subscribe_to_changes();
    let mut transaction = server.state.database.begin_write().await.unwrap();
    transaction.mark_changed(ChangedResource::Rates);

    drop(transaction);

    assert!(changes.is_empty());
}

#[tokio::test]
async fn publishes_a_commit_whose_caller_is_cancelled() {
    let server = spawn_test_server().await;
    let mut changes = server.state.database.subscribe_to_changes();
    let mut transaction = server.state.database.begin_write().await.unwrap();
    transaction.mark_changed(ChangedResource::Rates);

    // Polls the commit once, then drops it.
    assert!(transaction.commit().now_or_never().is_none());

    let change = tokio::time::timeout(Duration::from_secs(10), changes.recv()).await;
    assert_eq!(change, Ok(Ok(ChangedResource::Rates)));
}
