use std::time::Duration;

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn emails_a_code_and_demands_it() {
    let store = create_two_factor_store().await;

    let session = store.send_login().await.expect_status(200);

    assert_eq!(session["twoFactorRequired"], true);
    let email = &store.smtp.list_emails()[0];
    assert_eq!(email.recipients, ["marta@example.com"]);
    assert_eq!(email.subject, "Granel: Your sign-in code");
}

#[tokio::test]
async fn writes_the_email_in_the_accepted_language() {
    let store = create_two_factor_store().await;
    let client = store
        .server
        .anonymous
        .with_header("accept-language", "es-ES");

    client.sign_in("marta", &store.password).await;

    assert_eq!(
        store.smtp.list_emails()[0].subject,
        "Granel: Tu código de acceso"
    );
}

#[tokio::test]
async fn returns_an_access_token_for_the_correct_code() {
    let store = create_two_factor_store().await;
    let sign_in = store.begin_sign_in().await;

    let session = sign_in.send_correct_code().await.expect_status(200);

    assert_eq!(session["twoFactorRequired"], false);
    let client = sign_in
        .client
        .with_token(session["token"].as_str().unwrap());
    assert_eq!(client.get("/auth/me").await.body["username"], "marta");
}

#[tokio::test]
async fn accepts_a_code_pasted_with_whitespace() {
    let store = create_two_factor_store().await;
    let sign_in = store.begin_sign_in().await;
    let (prefix, suffix) = sign_in.code.split_at(3);

    let reply = sign_in.send_code(&format!(" {prefix} {suffix}\n")).await;

    reply.expect_status(200);
}

#[tokio::test]
async fn accepts_a_code_once_among_concurrent_requests() {
    let store = create_two_factor_store().await;
    let sign_in = store.begin_sign_in().await;

    let replies = join_all((0..8).map(|_| sign_in.send_correct_code())).await;

    assert_eq!(count_replies(&replies, 200), 1);
    assert_eq!(count_replies(&replies, 401), 7);
}

#[tokio::test]
async fn rejects_the_code_of_another_sign_in() {
    let store = create_two_factor_store().await;
    let first = store.begin_sign_in().await;
    let mut second = store.begin_sign_in().await;
    // Two random codes are equal once in a million sign-ins.
    if second.code == first.code {
        second = store.begin_sign_in().await;
    }

    second
        .send_code(&first.code)
        .await
        .expect_problem(422, "invalid_code");
}

#[tokio::test]
async fn expires_a_code_after_10_minutes() {
    let store = create_two_factor_store().await;
    let clock = &store.server.clock;
    clock.freeze_time();
    let timely = store.begin_sign_in().await;
    let late = store.begin_sign_in().await;

    clock.advance_time(TimeDelta::seconds(599));
    timely.send_correct_code().await.expect_status(200);
    clock.advance_time(TimeDelta::seconds(1));
    late.send_correct_code()
        .await
        .expect_problem(422, "code_expired");
}

#[tokio::test]
async fn stores_only_a_hash_of_the_code() {
    let store = create_two_factor_store().await;

    let sign_in = store.begin_sign_in().await;

    let code_hash: String = sqlx::query_scalar("SELECT code_hash FROM verification_codes")
        .fetch_one(store.server.state.database.reader())
        .await
        .unwrap();
    assert!(!code_hash.contains(&sign_in.code), "{code_hash}");
}

#[tokio::test]
async fn cancels_a_sign_in_with_its_revocation_token() {
    let store = create_two_factor_store().await;
    let session = store.send_login().await.expect_status(200);
    let [client, revoker] = ["token", "revocationToken"].map(|field| {
        store
            .server
            .anonymous
            .with_token(session[field].as_str().unwrap())
    });

    revoker
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    let code = store.smtp.list_emails()[0].extract_code();
    let sign_in = PendingSignIn { client, code };
    sign_in.send_correct_code().await.expect_status(401);
}

#[tokio::test]
async fn sends_no_code_for_a_wrong_password() {
    let store = create_two_factor_store().await;

    let reply = store.server.anonymous.send_login("marta", "wrong").await;

    reply.expect_problem(401, "invalid_credentials");
    assert!(store.smtp.list_emails().is_empty());
}

#[tokio::test]
async fn answers_mail_unavailable_when_the_smtp_server_fails() {
    let smtp = spawn_smtp_server().await;
    let server = spawn_configured_server(|config| {
        config.mail = Some(smtp.build_mail_config());
        config.timings.mail_timeout = Duration::from_millis(200);
    })
    .await;
    let password = server.create_two_factor_user("marta").await;

    for behavior in [SmtpBehavior::Reject, SmtpBehavior::Hang] {
        smtp.set_behavior(behavior);
        let reply = server.anonymous.send_login("marta", &password).await;

        reply.expect_problem(503, "mail_unavailable");
    }
}
