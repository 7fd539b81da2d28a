use reqwest::Method;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn answers_an_unknown_path_with_a_problem_document() {
    let server = spawn_test_server().await;

    let reply = server.anonymous.get("/unknown").await;

    assert_eq!(reply.headers["content-type"], "application/problem+json");
    assert_eq!(
        reply.expect_status(404),
        json!({
            "type": "about:blank",
            "title": "Not Found",
            "status": 404,
            "detail": "the route does not exist",
            "code": "not_found",
        })
    );
}

#[tokio::test]
async fn answers_not_found_for_an_unknown_or_invalid_id() {
    let server = spawn_test_server().await;
    let admin = &server.admin;

    for path in ["/products/9", "/orders/x", "/brands/99999999999999999999"] {
        admin.get(path).await.expect_problem(404, "not_found");
    }
}

#[tokio::test]
async fn rejects_malformed_json() {
    let server = spawn_test_server().await;
    let admin = &server.admin;

    for body in ["", "{", r#"{"name": 1"#, r#"{"name": "A"} x"#] {
        let reply = send_request(admin.build_request(Method::POST, "/rates").body(body)).await;

        reply.expect_problem(400, "malformed_request");
    }
}

#[tokio::test]
async fn rejects_a_body_that_is_not_an_object() {
    let server = spawn_test_server().await;

    let reply = server.admin.post("/rates", json!(["Hostelería"])).await;

    reply.expect_field_error("body", "invalid");
}

#[tokio::test]
async fn rejects_a_body_over_one_mebibyte() {
    let server = spawn_test_server().await;
    let body = json!({ "name": "x".repeat(1024 * 1024) });

    let reply = server.admin.post("/rates", body).await;

    reply.expect_problem(413, "payload_too_large");
}

#[tokio::test]
async fn names_a_missing_field() {
    let server = spawn_test_server().await;

    let reply = server.admin.post("/rates", json!({})).await;

    reply.expect_field_error("name", "required");
}

#[tokio::test]
async fn names_a_missing_nested_field() {
    let server = spawn_test_server().await;
    let order = json!({ "customerId": 1, "lines": [{ "productId": 1 }], "expectedTotal": "1" });

    let reply = server.admin.submit_order(&order).await;

    reply.expect_field_error("lines[0].qty", "required");
}

#[tokio::test]
async fn names_a_field_with_an_invalid_type_or_value() {
    let server = spawn_test_server().await;
    let admin = &server.admin;

    for zone in [json!("madrid"), json!(5), json!(null)] {
        let reply = admin
            .post("/customers", build_customer(json!({ "zone": zone })))
            .await;

        reply.expect_field_error("zone", "invalid");
    }
}

#[tokio::test]
async fn ignores_unknown_fields() {
    let server = spawn_test_server().await;
    let body = json!({ "name": "Hostelería", "color": "red" });

    server.admin.post("/rates", body).await.expect_status(201);
}

#[tokio::test]
async fn names_an_invalid_query_parameter() {
    let server = spawn_test_server().await;
    let admin = &server.admin;

    for (name, value, expected_code) in [
        ("limit", "0", "out_of_range"),
        ("limit", "1001", "out_of_range"),
        ("limit", "many", "invalid"),
        ("cursor", "abc", "invalid"),
        ("status", "lost", "invalid"),
        ("date", "2026-02-30", "invalid"),
        ("date", "+262142-12-31", "invalid"),
        ("updated_since", "yesterday", "invalid"),
    ] {
        let reply = admin.get_with_query("/orders", &[(name, value)]).await;

        reply.expect_field_error(name, expected_code);
    }
}

#[tokio::test]
async fn forbids_caching_of_authenticated_replies() {
    let server = spawn_test_server().await;

    let reply = server.admin.get("/products").await;

    assert_eq!(reply.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn compresses_only_large_replies() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin
        .create_customer(json!({ "address": "x".repeat(5_000) }))
        .await;
    let get_with_gzip = |path| {
        send_request(
            admin
                .build_request(Method::GET, path)
                .header("Accept-Encoding", "gzip"),
        )
    };

    let large_reply = get_with_gzip("/customers").await;
    let small_reply = get_with_gzip("/settings").await;

    assert_eq!(large_reply.headers["content-encoding"], "gzip");
    assert_eq!(small_reply.headers.get("content-encoding"), None);
}
