use std::fs;
use std::os::unix::fs::PermissionsExt;

use tempfile::TempDir;

use crate::support::*;

#[tokio::test]
async fn creates_a_user_while_the_server_runs() {
    let directory = TempDir::new().unwrap();
    let server = spawn_server_process(&mut build_command(directory.path(), "serve"));

    let password = run_user_create(directory.path(), "marta", "--role shop_manager");

    let reply = server.anonymous.send_login("marta", &password).await;
    assert_eq!(reply.expect_status(200)["role"], "shop_manager");
}

#[test]
fn rejects_a_username_that_differs_only_in_case() {
    let directory = TempDir::new().unwrap();
    run_user_create(directory.path(), "marta", "--role admin");
    let arguments = "user create --username MARTA --email other@example.com --role admin";

    let stderr = expect_failure(&mut build_command(directory.path(), arguments));

    assert_eq!(stderr, "Error: username is already in use\n");
}

#[test]
fn migrates_once_when_commands_start_simultaneously() {
    let directory = TempDir::new().unwrap();
    let path = directory.path();

    let password_lengths = std::thread::scope(|scope| {
        ["ana", "luis", "marta"]
            .map(|username| scope.spawn(move || run_user_create(path, username, "--role admin")))
            .map(|thread| thread.join().unwrap().len())
    });

    assert_eq!(password_lengths, [29, 29, 29]);
}

#[tokio::test]
async fn never_skips_two_factor_when_mail_is_not_configured() {
    let directory = TempDir::new().unwrap();
    let password = run_user_create(directory.path(), "marta", "--role admin --two-factor");
    let server = spawn_server_process(&mut build_command(directory.path(), "serve"));

    let reply = server.anonymous.send_login("marta", &password).await;

    reply.expect_problem(503, "mail_unavailable");
}

#[test]
fn keeps_the_database_and_the_signing_key_private() {
    let directory = TempDir::new().unwrap();

    let _server = spawn_server_process(&mut build_command(directory.path(), "serve"));

    for file_name in ["granel.db", "granel.db-wal", "signing.key"] {
        let metadata = fs::metadata(directory.path().join(file_name)).unwrap();
        assert_eq!(metadata.permissions().mode() & 0o777, 0o600, "{file_name}");
    }
}

#[test]
fn refuses_a_non_loopback_address_without_tls() {
    let directory = TempDir::new().unwrap();
    let mut command = build_command(directory.path(), "serve");

    let stderr = expect_failure(command.env("GRANEL_BIND_ADDRESS", "0.0.0.0:0"));

    assert!(
        stderr.contains("GRANEL_BIND_ADDRESS must be a loopback address"),
        "{stderr}"
    );
}

#[tokio::test]
async fn serves_https_with_the_configured_certificate() {
    let directory = TempDir::new().unwrap();
    let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let certificate_path = directory.path().join("certificate.pem");
    let key_path = directory.path().join("key.pem");
    fs::write(&certificate_path, identity.cert.pem()).unwrap();
    fs::write(&key_path, identity.signing_key.serialize_pem()).unwrap();
    let server = spawn_server_process(
        build_command(directory.path(), "serve")
            .env("GRANEL_TLS_CERT", certificate_path)
            .env("GRANEL_TLS_KEY", key_path),
    );
    let certificate = reqwest::Certificate::from_der(identity.cert.der()).unwrap();
    let client = reqwest::Client::builder()
        .no_proxy()
        .tls_certs_only([certificate])
        .build()
        .unwrap();

    let reply = send_request(client.get(format!("https://{}/health", server.address))).await;

    assert_eq!(reply.expect_status(200)["service"], "granel");
}
