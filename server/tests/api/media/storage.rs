use std::fs;

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;

use super::*;
use crate::support::*;

/// `path` has the form that [`Shop::list_files`] returns.
fn create_file(shop: &Shop, path: &str) {
    let path = shop.server.data_directory.path().join(&path[1..]);
    fs::create_dir_all(path.parent().unwrap()).unwrap();
    fs::write(path, []).unwrap();
}

/// Makes each transaction that updates a banner fail at its commit, on a deferred foreign key.
async fn fail_banner_commits(shop: &Shop) {
    let mut transaction = shop.server.state.database.begin_write().await.unwrap();
    let script = sqlx::raw_sql(
        "CREATE TABLE violations (brand_id REFERENCES brands DEFERRABLE INITIALLY DEFERRED);
         CREATE TRIGGER violate AFTER UPDATE ON banners BEGIN INSERT INTO violations VALUES (0); END",
    );
    script.execute(transaction.connection()).await.unwrap();
    transaction.commit().await.unwrap();
}

#[tokio::test]
async fn removes_a_partial_upload_at_startup() {
    let mut shop = create_shop().await;
    create_file(&shop, "/tmp/.tmpAbC123");

    shop.server.restart_after(TimeDelta::zero()).await;

    shop.assert_files(&[]);
}

#[tokio::test]
async fn removes_marked_files_without_a_row_at_startup() {
    let mut shop = create_shop().await;
    for path in [
        "/media/a.jpg",
        "/tmp/a.jpg",
        "/documents/b.pdf",
        "/tmp/b.pdf",
    ] {
        create_file(&shop, path);
    }

    shop.server.restart_after(TimeDelta::zero()).await;

    shop.assert_files(&[]);
}

#[tokio::test]
async fn keeps_marked_files_whose_rows_were_committed() {
    let mut shop = create_shop().await;
    shop.admin.create_images(1).await;
    shop.admin.create_banner(json!({})).await;
    shop.admin.create_document(json!({})).await;
    let paths = shop.list_files();
    for path in &paths {
        let (_, name) = path.as_str().unwrap().rsplit_once('/').unwrap();
        create_file(&shop, &format!("/tmp/{name}"));
    }

    shop.server.restart_after(TimeDelta::zero()).await;

    shop.assert_files(&Vec::from_iter(&paths));
}

#[tokio::test]
async fn keeps_files_that_a_replaced_database_does_not_refer_to() {
    let mut shop = create_shop().await;
    create_file(&shop, "/media/a.jpg");

    shop.server.restart_after(TimeDelta::zero()).await;

    shop.assert_files(&[&json!("/media/a.jpg")]);
}

#[tokio::test]
async fn keeps_only_the_previous_file_when_a_commit_fails() {
    let shop = create_shop().await;
    let banner = shop.admin.create_banner(json!({})).await;
    fail_banner_commits(&shop).await;
    let form = build_file_form(&build_png(8, 8));

    let reply = shop
        .admin
        .send_form(Method::PUT, "/banners/1/image", form)
        .await;

    reply.expect_problem(500, "internal_error");
    assert_eq!(shop.admin.get_record("/banners", 1).await, banner);
    shop.assert_files(&[&banner["imageSrc"]]);
}
