use std::ffi::OsStr;
use std::fs::{self, Permissions};
use std::net::TcpListener;
use std::os::unix::ffi::OsStrExt;
use std::os::unix::fs::PermissionsExt;

use tempfile::TempDir;

use crate::support::*;

fn create_public_directory() -> TempDir {
    let directory = TempDir::new().unwrap();
    fs::set_permissions(&directory, Permissions::from_mode(0o755)).unwrap();
    directory
}

#[test]
fn keeps_the_data_directory_and_its_files_private() {
    let directory = create_public_directory();

    let _server = spawn_server_process(&mut build_command(directory.path(), "serve"));

    assert_eq!(read_file_mode(directory.path()), "700");
    for name in ["granel.db", "granel.db-wal", "granel.db-shm", "signing.key"] {
        assert_eq!(
            read_file_mode(&directory.path().join(name)),
            "600",
            "{name}"
        );
    }
}

#[tokio::test]
async fn keeps_uploaded_files_private() {
    let shop = create_shop().await;

    let image = shop.admin.create_images(1).await.remove(0);

    let path = resolve_file_path(&shop.server.data_directory, &image["src"]);
    assert_eq!(read_file_mode(&path), "600");
    assert_eq!(read_file_mode(path.parent().unwrap()), "700");
}

#[test]
fn keeps_the_mode_of_a_directory_that_holds_other_files() {
    let directory = create_public_directory();
    fs::write(directory.path().join("index.html"), "").unwrap();

    run_user_create(directory.path(), "admin", "--role admin");

    assert_eq!(read_file_mode(directory.path()), "755");
}

#[test]
fn names_the_setting_that_prevents_a_start() {
    let directory = TempDir::new().unwrap();
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let used_address = listener.local_addr().unwrap().to_string();
    let file = tempfile::NamedTempFile::new().unwrap();

    for (name, value, expected_text) in [
        (
            "GRANEL_BIND_ADDRESS",
            OsStr::new("0.0.0.0:0"),
            "must be a loopback address",
        ),
        ("GRANEL_BIND_ADDRESS", OsStr::new(&used_address), "in use"),
        ("GRANEL_DATA_DIR", file.path().as_os_str(), "cannot open"),
        ("GRANEL_DATA_DIR", OsStr::from_bytes(b"\xF1"), "UTF-8"),
        ("RUST_LOG", OsStr::new("request=loud"), "log filter"),
    ] {
        let stderr = expect_failure(build_command(directory.path(), "serve").env(name, value));

        assert!(
            stderr.contains(name) && stderr.contains(expected_text),
            "{stderr}"
        );
    }
}

#[tokio::test]
async fn refuses_a_database_from_a_newer_release() {
    let server = spawn_test_server().await;
    let mut transaction = server.state.database.begin_write().await.unwrap();
    sqlx::query(
        "INSERT INTO _sqlx_migrations (version, description, success, checksum, execution_time)
         VALUES (9999, 'future', TRUE, x'', 0)",
    )
    .execute(transaction.connection())
    .await
    .unwrap();
    transaction.commit().await.unwrap();

    for arguments in ["serve", "user list"] {
        let stderr = expect_failure(&mut server.build_command(arguments));

        assert!(stderr.contains("is from a newer release"), "{stderr}");
    }
}
