use serde_json::{Value, json};
use tempfile::TempDir;

use crate::support::*;

#[tokio::test]
async fn adds_security_headers_to_successes_and_refusals() {
    let server = spawn_test_server().await;

    for path in ["/health", "/orders", "/unknown"] {
        let headers = server.anonymous.get(path).await.headers;

        assert_eq!(headers["strict-transport-security"], "max-age=31536000");
        assert_eq!(headers["x-content-type-options"], "nosniff");
        assert_eq!(headers["referrer-policy"], "no-referrer");
        assert_eq!(
            headers["content-security-policy"],
            "default-src 'none'; frame-ancestors 'none'"
        );
    }
}

#[tokio::test]
async fn logs_a_request_as_one_json_line_without_its_query() {
    let directory = TempDir::new().unwrap();
    let server = spawn_server_process(&mut build_command(directory.path(), "serve"));
    let client = server.anonymous.with_header("x-forwarded-for", "192.0.2.1");

    client.get("/customers?search=Ana").await.expect_status(401);

    let mut entry: Value = serde_json::from_str(&server.wait_for_log("/customers").await).unwrap();
    let duration = entry["fields"]
        .as_object_mut()
        .unwrap()
        .remove("duration_us");
    assert!(duration.unwrap().is_u64());
    assert_eq!(
        entry["fields"],
        json!({ "method": "GET", "path": "/customers", "status": 401, "client": "192.0.2.1" })
    );
}

#[tokio::test]
async fn logs_no_password_code_or_token_at_debug_level() {
    let directory = TempDir::new().unwrap();
    let password = run_user_create(directory.path(), "marta", "--role admin --two-factor");
    let smtp = spawn_smtp_server().await;
    let server = spawn_server_process(
        build_command(directory.path(), "serve")
            .env("RUST_LOG", "debug")
            .env(
                "GRANEL_SMTP_URL",
                smtp.build_mail_config().smtp_url.as_str(),
            )
            .env("GRANEL_MAIL_FROM", "store@example.com"),
    );

    let sign_in = PendingSignIn {
        client: server.anonymous.sign_in("marta", &password).await,
        code: smtp.list_emails()[0].extract_code(),
    };
    let session = sign_in.send_correct_code().await.expect_status(200);

    let log = server.wait_for_log("/auth/verify").await;
    let login_token = sign_in.client.token.unwrap();
    for secret in [
        &password,
        &password.replace(' ', ""),
        &login_token,
        session["token"].as_str().unwrap(),
    ] {
        assert!(!log.contains(secret), "{secret}");
    }
    // The digits of the code may also occur inside a timestamp or a duration.
    let mut numbers = log.split(|character: char| !character.is_ascii_digit() && character != '.');
    assert!(!numbers.any(|number| number == sign_in.code));
}
