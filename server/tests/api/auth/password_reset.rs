use chrono::TimeDelta;
use serde_json::json;

use crate::support::*;

const EMAIL: &str = "kiko@example.com";
const UNKNOWN_EMAIL: &str = "unknown@example.com";
const NEW_PASSWORD: &str = "a new password";

/// Has the customer 1, created by staff with `EMAIL` and no password.
struct Fixture {
    server: TestServer,
    smtp: SmtpStandIn,
}

async fn create_fixture() -> Fixture {
    let smtp = spawn_smtp_server().await;
    let server = spawn_configured_server(|config| {
        config.mail = Some(smtp.build_mail_config());
        config.timings.mail_timeout = UNREACHED_TIMEOUT;
    })
    .await;
    server
        .admin
        .create_customer(json!({ "email": EMAIL }))
        .await;
    Fixture { server, smtp }
}

impl Fixture {
    async fn request_code(&self) -> String {
        let email_index = self.smtp.list_emails().len();
        self.request_reset(EMAIL).await.expect_status(204);
        self.smtp.wait_for_emails(email_index + 1).await[email_index].extract_code()
    }

    async fn request_reset(&self, email: &str) -> Reply {
        self.server.anonymous.request_password_reset(email).await
    }

    async fn confirm_reset(&self, email: &str, code: &str) -> Reply {
        let client = &self.server.anonymous;
        client
            .confirm_password_reset(email, code, NEW_PASSWORD)
            .await
    }
}

#[tokio::test]
async fn sets_the_password_with_the_emailed_code() {
    let fixture = create_fixture().await;
    let code = fixture.request_code().await;

    fixture.confirm_reset(EMAIL, &code).await.expect_status(204);

    let client = &fixture.server.anonymous;
    let reply = client.send_customer_login(EMAIL, NEW_PASSWORD).await;
    reply.expect_status(200);
}

#[tokio::test]
async fn ends_only_that_customers_sessions() {
    let fixture = create_fixture().await;
    let server = &fixture.server;
    let customer = server.create_customer_client(1).await;
    let other = server.anonymous.sign_up_customer().await;
    let code = fixture.request_code().await;

    fixture.confirm_reset(EMAIL, &code).await.expect_status(204);

    customer.get("/storefront/me").await.expect_status(401);
    other.get("/storefront/me").await.expect_status(200);
    server.admin.get("/auth/me").await.expect_status(200);
}

#[tokio::test]
async fn emails_only_an_address_on_file() {
    let fixture = create_fixture().await;

    for email in [UNKNOWN_EMAIL, " KIKO@Example.com "] {
        fixture.request_reset(email).await.expect_status(204);
    }

    fixture.smtp.wait_for_emails(1).await;
    wait_for_delivery_polls().await;
    let emails = fixture.smtp.list_emails();
    assert_eq!(emails.len(), 1);
    assert_eq!(emails[0].recipients, ["kiko@example.com"]);
}

#[tokio::test]
async fn answers_without_waiting_for_the_smtp_server() {
    let fixture = create_fixture().await;
    fixture.smtp.set_behavior(SmtpBehavior::Hang);

    let reply = tokio::time::timeout(WAIT_TIMEOUT, fixture.request_reset(EMAIL)).await;

    reply.unwrap().expect_status(204);
}

#[tokio::test]
async fn blocks_known_and_unknown_emails_alike_after_five_incorrect_codes() {
    let fixture = create_fixture().await;

    for email in [EMAIL, UNKNOWN_EMAIL] {
        for _ in 0..5 {
            fixture.request_reset(email).await.expect_status(204);
            let reply = fixture.confirm_reset(email, "incorrect").await;
            reply.expect_problem(422, "invalid_code");
        }

        let reply = fixture.confirm_reset(email, "incorrect").await;
        reply.expect_problem(429, "too_many_requests");
    }
}

#[tokio::test]
async fn accepts_a_code_once() {
    let fixture = create_fixture().await;
    let code = fixture.request_code().await;
    fixture.confirm_reset(EMAIL, &code).await.expect_status(204);

    let reply = fixture.confirm_reset(EMAIL, &code).await;

    reply.expect_problem(422, "invalid_code");
}

#[tokio::test]
async fn rejects_a_code_after_10_minutes() {
    let fixture = create_fixture().await;
    let code = fixture.request_code().await;
    fixture.server.clock.advance_time(TimeDelta::minutes(10));

    let reply = fixture.confirm_reset(EMAIL, &code).await;

    reply.expect_problem(422, "invalid_code");
}

#[tokio::test]
async fn rejects_a_code_after_staff_change_the_email() {
    let fixture = create_fixture().await;
    let code = fixture.request_code().await;
    let admin = &fixture.server.admin;
    let patch = json!({ "email": "new@example.com" });
    admin.update_record("/customers", 1, patch).await;

    for email in [EMAIL, "new@example.com"] {
        let reply = fixture.confirm_reset(email, &code).await;

        reply.expect_problem(422, "invalid_code");
    }
}

#[tokio::test]
async fn keeps_the_code_when_the_password_is_too_short() {
    let fixture = create_fixture().await;
    let code = fixture.request_code().await;
    let client = &fixture.server.anonymous;

    let reply = client.confirm_password_reset(EMAIL, &code, "short").await;

    reply.expect_field_error("password", "too_short");
    fixture.confirm_reset(EMAIL, &code).await.expect_status(204);
}

#[tokio::test]
async fn answers_mail_unavailable_without_mail_settings() {
    let server = spawn_test_server().await;

    let reply = server.anonymous.request_password_reset(UNKNOWN_EMAIL).await;

    reply.expect_problem(503, "mail_unavailable");
}
