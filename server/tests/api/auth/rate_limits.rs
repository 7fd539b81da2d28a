use chrono::TimeDelta;
use futures_util::future::join_all;
use granel_server::users::models::Role;
use serde_json::json;

use crate::support::*;

/// Returns a client whose requests arrive as a reverse proxy on loopback would forward them.
fn build_proxied_client(server: &TestServer, address: &str) -> ApiClient {
    server.anonymous.with_header("x-forwarded-for", address)
}

async fn fail_sign_ins(client: &ApiClient, username: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        let reply = client.send_login(username, "wrong").await;
        reply.expect_problem(401, "invalid_credentials");
    }
}

async fn request_resets(client: &ApiClient, request_count: usize) {
    for _ in 0..request_count {
        let reply = client.request_password_reset("unknown@example.com").await;
        reply.expect_status(204);
    }
}

#[tokio::test]
async fn refuses_the_correct_password_for_15_minutes_after_10_failures() {
    let server = spawn_test_server().await;
    let client = &server.anonymous;
    let password = server.create_user("marta", Role::Admin).await;
    server.clock.freeze_time();
    fail_sign_ins(client, " MARTA ", 10).await;

    let reply = client.send_login("marta", &password).await;

    assert_eq!(reply.headers["retry-after"], "900");
    reply.expect_problem(429, "too_many_requests");
    server.clock.advance_time(TimeDelta::seconds(900));
    client
        .send_login("marta", &password)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn limits_an_unknown_user_like_a_known_one() {
    let server = spawn_test_server().await;
    fail_sign_ins(&server.anonymous, "nobody", 10).await;

    let reply = server.anonymous.send_login("nobody", "wrong").await;

    reply.expect_problem(429, "too_many_requests");
}

#[tokio::test]
async fn accepts_the_account_from_another_address() {
    let server = spawn_test_server().await;
    let password = server.create_user("marta", Role::Admin).await;
    fail_sign_ins(&build_proxied_client(&server, "192.0.2.1"), "marta", 10).await;

    let owner = build_proxied_client(&server, "192.0.2.2");

    owner
        .send_login("marta", &password)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn accepts_another_account_from_the_address() {
    let server = spawn_test_server().await;
    let password = server.create_user("marta", Role::Admin).await;
    fail_sign_ins(&server.anonymous, "admin", 10).await;

    let reply = server.anonymous.send_login("marta", &password).await;

    reply.expect_status(200);
}

#[tokio::test]
async fn counts_an_ipv6_prefix_as_one_address() {
    let server = spawn_test_server().await;
    fail_sign_ins(&build_proxied_client(&server, "2001:db8::1"), "admin", 10).await;

    let client = build_proxied_client(&server, "2001:db8::2");

    client.send_login("admin", "wrong").await.expect_status(429);
}

#[tokio::test]
async fn allows_10_failures_among_concurrent_sign_ins() {
    let server = spawn_test_server().await;

    let replies = join_all((0..25).map(|_| server.anonymous.send_login("admin", "wrong"))).await;

    assert_eq!(count_replies(&replies, 401), 10);
    assert_eq!(count_replies(&replies, 429), 15);
}

#[tokio::test]
async fn does_not_limit_concurrent_correct_sign_ins() {
    let server = spawn_test_server().await;
    let password = server.create_user("marta", Role::Admin).await;

    let replies = join_all((0..12).map(|_| server.anonymous.send_login("marta", &password))).await;

    assert_eq!(count_replies(&replies, 200), 12);
}

#[tokio::test]
async fn shares_a_customers_failure_count_between_both_sign_in_routes() {
    let server = spawn_test_server().await;
    let client = &server.anonymous;
    let email = "luis@example.com";
    client.sign_up_customer().await;
    fail_sign_ins(client, email, 9).await;
    client
        .send_customer_login(email, "wrong")
        .await
        .expect_status(401);

    let reply = client.send_customer_login(email, CUSTOMER_PASSWORD).await;

    reply.expect_problem(429, "too_many_requests");
}

#[tokio::test]
async fn refuses_an_address_after_60_sign_ups_and_resets_in_an_hour() {
    let (server, _smtp) = spawn_server_with_mail().await;
    server.clock.freeze_time();
    let client = &server.anonymous;
    let confirm_reset = || client.confirm_password_reset("ana@example.com", "0", CUSTOMER_PASSWORD);
    client.sign_up_customer().await;
    request_resets(client, 58).await;
    confirm_reset().await.expect_problem(422, "invalid_code");

    let registration = build_registration(json!({ "email": "ana@example.com" }));
    for reply in [
        client.post("/storefront/register", registration).await,
        client.request_password_reset("ana@example.com").await,
        confirm_reset().await,
    ] {
        assert_eq!(reply.headers["retry-after"], "3600");
        reply.expect_problem(429, "too_many_requests");
    }
}
