use std::fs;
use std::path::PathBuf;

use serde_json::json;
use tempfile::TempDir;

use crate::support::*;

/// Uploads a document and removes its file. Returns the file's path.
async fn create_missing_document(shop: &Shop) -> PathBuf {
    let document = shop.admin.create_document(json!({})).await;
    let path = resolve_file_path(&shop.server.data_directory, &document["fileUrl"]);
    fs::remove_file(&path).unwrap();
    path
}

#[tokio::test]
async fn refuses_a_directory_that_is_not_empty() {
    let server = spawn_test_server().await;
    let directory = TempDir::new().unwrap();
    let path = directory.path().join("granel.db");
    fs::write(&path, "earlier backup").unwrap();

    let stderr = expect_failure(server.build_command("backup").arg(directory.path()));

    assert!(stderr.contains("the directory must be empty"), "{stderr}");
    assert_eq!(fs::read_to_string(path).unwrap(), "earlier backup");
}

#[test]
fn creates_nothing_for_a_mistyped_data_directory() {
    let parent = TempDir::new().unwrap();
    let mut command = build_command(&parent.path().join("mistyped"), "backup");

    let stderr = expect_failure(command.arg(parent.path().join("backup")));

    assert!(
        stderr.contains("cannot find granel.db in GRANEL_DATA_DIR"),
        "{stderr}"
    );
    assert_eq!(parent.path().read_dir().unwrap().count(), 0);
}

#[tokio::test]
async fn leaves_nothing_when_a_file_cannot_be_copied() {
    let shop = create_shop().await;
    // Reading a directory fails for any user, root included.
    fs::create_dir(create_missing_document(&shop).await).unwrap();
    let parent = TempDir::new().unwrap();
    let mut command = shop.server.build_command("backup");

    let stderr = expect_failure(command.arg(parent.path().join("backup")));

    assert!(stderr.contains("cannot copy"), "{stderr}");
    assert_eq!(parent.path().read_dir().unwrap().count(), 0);
}

#[tokio::test]
async fn reports_a_file_that_the_store_has_lost_and_keeps_the_rest() {
    let shop = create_shop().await;
    let path = create_missing_document(&shop).await;
    let backup = TempDir::new().unwrap();

    let stderr = expect_failure(shop.server.build_command("backup").arg(backup.path()));

    assert!(stderr.contains(path.to_str().unwrap()), "{stderr}");
    let users = expect_success(&mut build_command(backup.path(), "user list"));
    assert!(users.contains("admin@example.com"), "{users}");
}

#[test]
fn refuses_to_serve_an_interrupted_backup() {
    let backup = TempDir::new().unwrap();
    fs::create_dir(backup.path().join("incomplete-backup")).unwrap();

    let stderr = expect_failure(&mut build_command(backup.path(), "serve"));

    assert!(stderr.contains("holds an incomplete backup"), "{stderr}");
}
