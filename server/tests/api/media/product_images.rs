use futures_util::future::join_all;
use serde_json::json;

use super::*;
use crate::support::*;

const ORDER_PATH: &str = "/products/1/images/order";

/// Runs `change` on a product that has the images 1 and 2.
async fn assert_announces_product_change(change: impl AsyncFnOnce(&ApiClient) -> Reply) {
    let shop = create_shop().await;
    shop.admin.create_images(2).await;
    let product = shop.admin.get_record("/products", 1).await;
    let checkpoint = [("updated_since", product["updatedAt"].as_str().unwrap())];
    let mut stream = shop.admin.open_live_stream().await;

    let reply = change(&shop.admin).await;

    let changed_products = shop.admin.get_with_query("/products", &checkpoint).await;
    assert_eq!(changed_products.collect_items("id"), [1], "{reply:?}");
    assert_eq!(
        stream.wait_for_frame("changed").await["resource"],
        "products"
    );
}

#[tokio::test]
async fn adds_two_photos_to_a_product_without_images() {
    let shop = create_shop().await;

    for photo in [build_jpeg(40, 30), build_jpeg(30, 40)] {
        shop.admin.upload_image(&photo).await.expect_status(201);
    }

    let images = shop.get_product_images().await;
    assert_eq!(collect_field(&images, "position"), [0, 1]);
    assert_eq!(
        shop.admin.download_image(&images[0]["src"]).await.width(),
        40
    );
    assert_eq!(
        shop.admin.download_image(&images[1]["src"]).await.width(),
        30
    );
}

#[tokio::test]
async fn lets_a_manager_add_an_image() {
    let shop = create_shop().await;

    let images = shop.create_manager().await.create_images(1).await;

    assert_eq!(shop.get_product_images().await, json!(images));
}

#[tokio::test]
async fn keeps_images_when_the_product_is_edited() {
    let shop = create_shop().await;
    let images = shop.admin.create_images(1).await;

    let product = shop
        .admin
        .update_record("/products", 1, json!({ "name": "Vinagre" }))
        .await;

    assert_eq!(product["images"], json!(images));
}

#[tokio::test]
async fn rejects_an_eleventh_image() {
    let shop = create_shop().await;
    shop.admin.create_images(10).await;

    let reply = shop.admin.upload_image(&build_jpeg(8, 8)).await;

    reply.expect_field_error("file", "too_many");
    assert_eq!(shop.list_files().len(), 20);
}

#[tokio::test]
async fn enforces_the_image_limit_under_concurrent_uploads() {
    let shop = create_shop().await;
    let photo = build_jpeg(64, 64);

    let replies = join_all((0..16).map(|_| shop.admin.upload_image(&photo))).await;

    assert_eq!(
        replies.iter().filter(|reply| reply.status == 422).count(),
        6
    );
    let positions = collect_field(&shop.get_product_images().await, "position");
    assert_eq!(positions, Vec::from_iter(0..10));
    assert_eq!(shop.list_files().len(), 20);
}

#[tokio::test]
async fn reorders_images() {
    let shop = create_shop().await;
    shop.admin.create_images(3).await;

    let reply = shop
        .admin
        .put(ORDER_PATH, json!({ "imageIds": [3, 1, 2] }))
        .await;

    let product = reply.expect_status(200);
    assert_eq!(collect_field(&product["images"], "id"), [3, 1, 2]);
    assert_eq!(collect_field(&product["images"], "position"), [0, 1, 2]);
}

#[tokio::test]
async fn rejects_an_order_that_does_not_list_each_image_once() {
    let shop = create_shop().await;
    shop.admin.create_images(2).await;

    for ids in [vec![2], vec![2, 2], vec![2, 3], vec![2, 1, 1]] {
        let reply = shop.admin.put(ORDER_PATH, json!({ "imageIds": ids })).await;

        reply.expect_field_error("imageIds", "invalid");
    }
}

#[tokio::test]
async fn renumbers_the_images_after_a_deleted_one() {
    let shop = create_shop().await;
    shop.admin.create_images(3).await;

    shop.admin
        .delete("/products/1/images/1")
        .await
        .expect_status(204);

    let images = shop.get_product_images().await;
    assert_eq!(collect_field(&images, "id"), [2, 3]);
    assert_eq!(collect_field(&images, "position"), [0, 1]);
}

#[tokio::test]
async fn removes_the_files_of_a_deleted_image() {
    let shop = create_shop().await;
    let images = shop.admin.create_images(2).await;

    shop.admin
        .delete("/products/1/images/1")
        .await
        .expect_status(204);

    shop.assert_files(&[&images[1]["src"], &images[1]["thumbnailSrc"]]);
}

#[tokio::test]
async fn does_not_delete_an_image_through_another_product() {
    let shop = create_shop().await;
    let images = shop.admin.create_images(1).await;
    shop.admin.create_product(json!({})).await;

    let reply = shop.admin.delete("/products/2/images/1").await;

    reply.expect_problem(404, "not_found");
    assert_eq!(shop.get_product_images().await, json!(images));
}

#[tokio::test]
async fn announces_an_upload_as_a_product_change() {
    assert_announces_product_change(async |admin| admin.upload_image(&build_png(8, 8)).await).await;
}

#[tokio::test]
async fn announces_a_reordering_as_a_product_change() {
    let order = json!({ "imageIds": [2, 1] });

    assert_announces_product_change(async |admin| admin.put(ORDER_PATH, order).await).await;
}

#[tokio::test]
async fn announces_a_deletion_as_a_product_change() {
    assert_announces_product_change(async |admin| admin.delete("/products/1/images/2").await).await;
}
