use std::fs;
use std::path::Path;
use std::process::Command;
use std::sync::Arc;

use rcgen::{CertifiedKey, KeyPair};
use rustls::pki_types::CertificateDer;
use rustls::{ClientConfig, RootCertStore};
use tempfile::TempDir;

use crate::support::*;

fn generate_identity() -> CertifiedKey<KeyPair> {
    rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap()
}

fn build_tls_command(directory: &Path, certificate_pem: &str, key_pem: &str) -> Command {
    let mut command = build_command(&directory.join("data"), "serve");
    for (name, pem) in [
        ("GRANEL_TLS_CERT", certificate_pem),
        ("GRANEL_TLS_KEY", key_pem),
    ] {
        let path = directory.join(name.to_lowercase());
        fs::write(&path, pem).unwrap();
        command.env(name, path);
    }
    command
}

fn build_client_config(certificate: &CertificateDer<'static>) -> ClientConfig {
    let mut roots = RootCertStore::empty();
    roots.add(certificate.clone()).unwrap();
    ClientConfig::builder_with_provider(Arc::new(rustls::crypto::aws_lc_rs::default_provider()))
        .with_safe_default_protocol_versions()
        .unwrap()
        .with_root_certificates(roots)
        .with_no_client_auth()
}

/// Returns the server, and a client that has signed in to it over TLS.
async fn spawn_tls_server(directory: &Path) -> (ServerProcess, ApiClient) {
    let CertifiedKey { cert, signing_key } = generate_identity();
    let password = run_user_create(&directory.join("data"), "admin", "--role admin");
    let mut command = build_tls_command(directory, &cert.pem(), &signing_key.serialize_pem());
    let server = spawn_server_process(&mut command);
    let client = ApiClient::new(format!("https://{}", server.address))
        .with_tls_config(build_client_config(cert.der()));
    (server, client.sign_in("admin", &password).await)
}

#[tokio::test]
async fn serves_the_api_over_tls() {
    let directory = TempDir::new().unwrap();
    let (_server, admin) = spawn_tls_server(directory.path()).await;

    admin.create_rate("Hostelería").await;

    assert_eq!(
        admin.get("/rates").await.collect_items("name"),
        ["Hostelería"]
    );
}

#[tokio::test]
async fn streams_notifications_over_tls() {
    let directory = TempDir::new().unwrap();
    let (_server, admin) = spawn_tls_server(directory.path()).await;
    let mut stream = admin.open_live_stream().await;

    let id = admin.send_test_notification().await;

    assert_eq!(stream.wait_for_notification().await["id"], id);
}

#[test]
fn names_the_cause_of_an_unusable_certificate_or_key() {
    let directory = TempDir::new().unwrap();
    let certificate = generate_identity().cert.pem();
    let other_key = generate_identity().signing_key.serialize_pem();

    for (certificate_pem, key_pem, expected_text) in [
        (&other_key, &other_key, "holds no PEM certificate"),
        (&certificate, &certificate, "cannot read a PEM key"),
        (&certificate, &other_key, "a matching certificate and key"),
    ] {
        let mut command = build_tls_command(directory.path(), certificate_pem, key_pem);

        let stderr = expect_failure(&mut command);

        assert!(stderr.contains(expected_text), "{stderr}");
    }
}
