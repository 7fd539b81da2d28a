use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn renames_a_rate() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin.create_rate("Bares").await;

    admin
        .update_record("/rates", id, json!({ "name": "Hoteles" }))
        .await;

    assert_eq!(admin.get("/rates").await.collect_items("name"), ["Hoteles"]);
}

#[tokio::test]
async fn deletes_an_unused_rate() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let path = format!("/rates/{}", admin.create_rate("Bares").await);

    admin.delete(&path).await.expect_status(204);

    admin.delete(&path).await.expect_problem(404, "not_found");
}

#[tokio::test]
async fn keeps_a_rate_that_a_customer_has() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin.create_rate("Bares").await;
    admin.create_customer(json!({ "rateId": id })).await;

    let reply = admin.delete(&format!("/rates/{id}")).await;

    reply.expect_problem(409, "in_use");
}
