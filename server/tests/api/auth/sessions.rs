use chrono::TimeDelta;
use granel_server::auth::passwords::hash_password;
use granel_server::customers::queries::update_password_hash;
use granel_server::users::models::Role;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn signs_in_with_an_application_password() {
    let server = spawn_test_server().await;
    let password = server.create_user("marta", Role::ShopManager).await;

    let reply = server.anonymous.send_login("marta", &password).await;

    let session = reply.expect_status(200);
    assert_eq!(session["role"], "shop_manager");
    assert_eq!(session["twoFactorRequired"], false);
}

#[tokio::test]
async fn returns_the_signed_in_profile() {
    let server = spawn_test_server().await;
    let profile = server.admin.get("/auth/me").await.expect_status(200);

    assert_eq!(
        profile,
        json!({ "id": 1, "username": "admin", "email": "admin@example.com", "role": "admin" })
    );
}

#[tokio::test]
async fn accepts_a_password_without_its_spaces() {
    let server = spawn_test_server().await;
    let password = server.create_user("marta", Role::Admin).await;
    let compact_password = password.replace(' ', "");

    let reply = server
        .anonymous
        .send_login("marta", &compact_password)
        .await;

    reply.expect_status(200);
}

#[tokio::test]
async fn ignores_case_and_whitespace_in_the_username() {
    let server = spawn_test_server().await;
    let password = server.create_user("marta", Role::Admin).await;

    let reply = server.anonymous.send_login(" MARTA ", &password).await;

    reply.expect_status(200);
}

#[tokio::test]
async fn answers_a_wrong_password_and_an_unknown_user_identically() {
    let server = spawn_test_server().await;
    let wrong_password = server.anonymous.send_login("admin", "wrong").await;
    let unknown_user = server.anonymous.send_login("nobody", "wrong").await;

    assert_eq!(wrong_password.body, unknown_user.body);
    wrong_password.expect_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn rejects_the_customer_role_only_for_the_correct_password() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let email = "ana@example.com";
    let customer_id = admin.create_customer(json!({ "email": email })).await;
    let password_hash = hash_password("correct password".into()).await.unwrap();
    let mut transaction = server.state.database.begin_write().await.unwrap();
    update_password_hash(&mut transaction, customer_id, &password_hash)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    let correct = server.anonymous.send_login(email, "correct password").await;
    let incorrect = server.anonymous.send_login(email, "wrong").await;

    correct.expect_problem(403, "role_not_allowed");
    incorrect.expect_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn ends_only_the_session_that_signs_out() {
    let server = spawn_test_server().await;
    let password = server.create_user("marta", Role::Admin).await;
    let phone = server.anonymous.sign_in("marta", &password).await;
    let tablet = server.anonymous.sign_in("marta", &password).await;

    let reply = phone.post("/auth/logout", json!({})).await;

    reply.expect_status(204);
    phone.get("/auth/me").await.expect_status(401);
    tablet.get("/auth/me").await.expect_status(200);
}

#[tokio::test]
async fn accepts_the_revocation_token_only_for_sign_out() {
    let server = spawn_test_server().await;
    let anonymous = &server.anonymous;
    let password = server.create_user("marta", Role::Admin).await;
    let session = anonymous.send_login("marta", &password).await.body;
    let client = anonymous.with_token(session["token"].as_str().unwrap());
    let revoker = anonymous.with_token(session["revocationToken"].as_str().unwrap());

    revoker.get("/auth/me").await.expect_status(401);
    let reply = revoker.post("/auth/logout", json!({})).await;

    reply.expect_status(204);
    client.get("/auth/me").await.expect_status(401);
}

#[tokio::test]
async fn rejects_a_token_from_another_store() {
    let server = spawn_test_server().await;
    let other_server = spawn_test_server().await;
    let token = other_server.admin.token.as_ref().unwrap();

    let reply = server.anonymous.with_token(token).get("/auth/me").await;

    reply.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn expires_a_session_after_30_unused_days() {
    let server = spawn_test_server().await;
    server.clock.advance_time(TimeDelta::days(30));

    server.admin.get("/auth/me").await.expect_status(401);
}

#[tokio::test]
async fn renews_a_session_that_is_used() {
    let server = spawn_test_server().await;
    server.clock.advance_time(TimeDelta::days(29));
    server.admin.get("/auth/me").await.expect_status(200);
    // The renewal is asynchronous; this write queues behind it.
    server.admin.create_rate("Hostelería").await;

    server.clock.advance_time(TimeDelta::days(29));

    server.admin.get("/auth/me").await.expect_status(200);
}
