use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn moves_a_category_to_the_root() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let drinks_id = admin.create_category("Drinks", None).await;
    let wine_id = admin.create_category("Wine", Some(drinks_id)).await;

    let wine = admin
        .update_record("/categories", wine_id, json!({ "parentId": null }))
        .await;

    assert_eq!(wine["parentId"], json!(null));
    assert_eq!(wine["name"], "Wine");
}

#[tokio::test]
async fn rejects_a_cycle() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let drinks_id = admin.create_category("Drinks", None).await;
    let wine_id = admin.create_category("Wine", Some(drinks_id)).await;
    let red_id = admin.create_category("Red", Some(wine_id)).await;
    let path = format!("/categories/{drinks_id}");

    for parent_id in [drinks_id, red_id] {
        let reply = admin.patch(&path, json!({ "parentId": parent_id })).await;

        reply.expect_field_error("parentId", "cycle");
    }
}

#[tokio::test]
async fn rejects_an_unknown_parent() {
    let server = spawn_test_server().await;
    let body = json!({ "name": "Wine", "parentId": 1 });

    let reply = server.admin.post("/categories", body).await;

    reply.expect_field_error("parentId", "not_found");
}

#[tokio::test]
async fn rejects_a_duplicate_name_only_among_siblings() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let root_id = admin.create_category("Other", None).await;

    let child = admin
        .post(
            "/categories",
            json!({ "name": "Other", "parentId": root_id }),
        )
        .await;
    let sibling = admin.post("/categories", json!({ "name": "other" })).await;

    child.expect_status(201);
    sibling.expect_field_error("name", "duplicate");
}

#[tokio::test]
async fn keeps_a_category_that_has_a_subcategory() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin.create_category("Drinks", None).await;
    admin.create_category("Wine", Some(id)).await;

    let reply = admin.delete(&format!("/categories/{id}")).await;

    reply.expect_problem(409, "in_use");
}

#[tokio::test]
async fn keeps_a_category_that_has_a_discount() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let id = admin.create_category("Drinks", None).await;
    let customer_id = admin.create_customer(json!({})).await;
    admin.set_discount(customer_id, "category", id, "5").await;

    let reply = admin.delete(&format!("/categories/{id}")).await;

    reply.expect_problem(409, "in_use");
}
