use std::fs;

use granel_server::backup::lock_stored_files;
use granel_server::database::Database;
use granel_server::settings::queries::get_store_id;
use granel_server::users::models::Role;
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::task::{JoinHandle, spawn_blocking};

use crate::support::*;

const INITIAL_STOCK: usize = 100_000;

/// Starts `backup` in another process. The result is the backup's directory.
fn start_backup(server: &TestServer) -> JoinHandle<TempDir> {
    let mut command = server.build_command("backup");
    spawn_blocking(move || {
        let directory = TempDir::new().unwrap();
        expect_success(command.arg(directory.path()));
        directory
    })
}

fn serve_backup(backup: &TempDir) -> ServerProcess {
    spawn_server_process(&mut build_command(backup.path(), "serve"))
}

async fn place_order(shop: &Shop) {
    shop.admin
        .submit_staff_order(json!({}))
        .await
        .expect_status(201);
}

async fn delete_image(shop: &Shop, image: &Value) {
    let path = format!("/products/1/images/{}", image["id"]);
    shop.admin.delete(&path).await.expect_status(204);
}

#[tokio::test]
async fn restores_a_consistent_store_from_a_backup_taken_during_writes() {
    let shop = create_shop().await;
    let password = shop.server.create_user("marta", Role::Admin).await;
    shop.admin
        .update_record("/products", 1, json!({ "stock": INITIAL_STOCK }))
        .await;
    let mut image = shop.admin.create_images(1).await.remove(0);
    place_order(&shop).await;

    let backup = start_backup(&shop.server);
    let place_orders = async {
        while !backup.is_finished() {
            place_order(&shop).await;
        }
    };
    let replace_images = async {
        while !backup.is_finished() {
            let new_image = shop.admin.create_images(1).await.remove(0);
            delete_image(&shop, &std::mem::replace(&mut image, new_image)).await;
        }
    };
    tokio::join!(place_orders, replace_images);

    let backup = backup.await.unwrap();
    let restored = serve_backup(&backup);
    let admin = restored.anonymous.sign_in("marta", &password).await;
    let order_count = admin.list_all_items("/orders", &[]).await.len();
    let product = admin.get_record("/products", 1).await;
    let images = product["images"].as_array().unwrap();
    assert!(order_count > 0 && !images.is_empty());
    assert_eq!(product["stock"], INITIAL_STOCK - order_count);
    for image in images {
        for field in ["src", "thumbnailSrc"] {
            assert_eq!(admin.download_image(&image[field]).await.width(), 8);
        }
    }
}

#[tokio::test]
async fn copies_documents_and_banners_as_private_files() {
    let shop = create_shop().await;
    let document = shop.admin.create_document(json!({})).await;
    let banner = shop.admin.create_banner(json!({})).await;

    let backup = start_backup(&shop.server).await.unwrap();

    for url_path in [&document["fileUrl"], &banner["imageSrc"]] {
        let path = resolve_file_path(&backup, url_path);
        assert_eq!(
            fs::read(&path).unwrap(),
            shop.admin.download_file(url_path).await
        );
        assert_eq!(read_file_mode(&path), "600");
    }
    assert_eq!(read_file_mode(&backup.path().join("granel.db")), "600");
    assert_eq!(read_file_mode(backup.path()), "700");
}

#[tokio::test]
async fn refuses_earlier_tokens_after_a_restore() {
    let server = spawn_test_server().await;
    let backup = start_backup(&server).await.unwrap();

    let restored = serve_backup(&backup);

    let client = restored
        .anonymous
        .with_token(server.admin.token.as_ref().unwrap());
    client.get("/auth/me").await.expect_status(401);
}

#[tokio::test]
async fn leaves_no_bytes_of_sessions_devices_or_codes() {
    let store = create_two_factor_store().await;
    let server = &store.server;
    store.begin_sign_in().await;
    register_device(&server.admin, "/devices", &generate_unique_text()).await;
    let secrets: Vec<String> = sqlx::query_scalar(
        "SELECT id FROM auth_sessions UNION SELECT token FROM devices
         UNION SELECT code_hash FROM verification_codes",
    )
    .fetch_all(server.state.database.reader())
    .await
    .unwrap();

    let backup = start_backup(server).await.unwrap();

    let bytes = fs::read(backup.path().join("granel.db")).unwrap();
    let content = String::from_utf8_lossy(&bytes);
    assert_eq!(secrets.len(), 4);
    assert!(!secrets.iter().any(|secret| content.contains(secret)));
}

#[tokio::test]
async fn keeps_the_store_id() {
    let server = spawn_test_server().await;

    let backup = start_backup(&server).await.unwrap();

    let mut config = server.state.config.clone();
    config.data_directory = backup.path().to_owned();
    let restored = Database::open(&config, server.clock.clone()).await.unwrap();
    assert_eq!(
        get_store_id(restored.reader()).await.unwrap(),
        get_store_id(server.state.database.reader()).await.unwrap()
    );
}

#[tokio::test]
async fn removes_a_deleted_image_only_after_the_backup() {
    let shop = create_shop().await;
    let data_directory = &shop.server.data_directory;
    let image = shop.admin.create_images(1).await.remove(0);
    let path = resolve_file_path(data_directory, &image["src"]);
    let backup_locks = lock_stored_files(data_directory.path()).unwrap();

    delete_image(&shop, &image).await;

    assert!(path.exists());
    drop(backup_locks);
    wait_until("the removal of the image", async || !path.exists()).await;
}
