use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn omits_zones_without_a_minimum() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let minimums = json!({ "canarias": "300", "baleares": "0", "peninsula": null });
    let body = json!({ "name": "Olivar", "minOrder": "150.5", "minByZone": minimums });

    let brand = admin.post("/brands", body).await.expect_status(201);

    assert_eq!(brand["minOrder"], "150.50");
    assert_eq!(
        brand["minByZone"],
        json!({ "canarias": "300.00", "baleares": "0.00" })
    );
}

#[tokio::test]
async fn replaces_the_zone_minimums() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin
        .create_brand(json!({ "minByZone": { "canarias": "300" } }))
        .await;
    let patch = json!({ "minByZone": { "baleares": "200" } });

    let brand = admin.update_record("/brands", id, patch).await;

    assert_eq!(brand["minByZone"], json!({ "baleares": "200.00" }));
}

#[tokio::test]
async fn rejects_a_minimum_for_an_unknown_zone() {
    let server = spawn_test_server().await;
    let body = json!({ "name": "Olivar", "minOrder": "0", "minByZone": { "canary": "300" } });

    let reply = server.admin.post("/brands", body).await;

    reply.expect_field_error("minByZone.canary", "invalid");
}

#[tokio::test]
async fn rejects_a_duplicate_name() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin.create_brand(json!({ "name": "Olivar" })).await;

    let reply = admin
        .post("/brands", json!({ "name": " OLIVAR", "minOrder": "0" }))
        .await;

    reply.expect_field_error("name", "duplicate");
}

#[tokio::test]
async fn never_reuses_the_id_of_a_deleted_brand() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin.create_brand(json!({})).await;

    admin.delete("/brands/1").await.expect_status(204);

    assert_eq!(admin.create_brand(json!({})).await, 2);
    admin.get("/brands/1").await.expect_status(404);
}

#[tokio::test]
async fn keeps_a_brand_that_has_products() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin.create_brand(json!({})).await;
    admin.create_product(json!({ "brandId": id })).await;

    let reply = admin.delete(&format!("/brands/{id}")).await;

    reply.expect_problem(409, "in_use");
}
