use reqwest::Method;
use serde_json::{Value, json};

use super::*;
use crate::support::*;

async fn create_shop_with_banners(banner_count: usize) -> Shop {
    let shop = create_shop().await;
    for _ in 0..banner_count {
        shop.admin.create_banner(json!({})).await;
    }
    shop
}

async fn reorder_banners(shop: &Shop, banner_ids: &[i64]) -> Reply {
    let order = json!({ "bannerIds": banner_ids });
    shop.admin.put("/banners/order", order).await
}

async fn replace_image(shop: &Shop, content: &[u8]) -> Reply {
    shop.admin
        .send_form(Method::PUT, "/banners/1/image", build_file_form(content))
        .await
}

async fn list_banners(shop: &Shop) -> Value {
    json!(
        shop.admin
            .list_all_items("/banners", &[("limit", "3")])
            .await
    )
}

#[tokio::test]
async fn appends_a_new_banner() {
    let shop = create_shop_with_banners(1).await;

    let banner = shop
        .admin
        .create_banner(json!({ "placement": "web" }))
        .await;

    assert_eq!(banner["position"], 1);
    assert_eq!(banner["placement"], "web");
    assert_eq!(shop.admin.get_record("/banners", 2).await, banner);
}

#[tokio::test]
async fn rejects_a_banner_whose_file_is_not_an_image() {
    let shop = create_shop().await;
    let form = build_banner_form(PDF, json!({}));

    let reply = shop.admin.send_form(Method::POST, "/banners", form).await;

    reply.expect_field_error("file", "unsupported_type");
    shop.assert_files(&[]);
}

#[tokio::test]
async fn changes_only_the_patched_field() {
    let shop = create_shop().await;
    let original = shop.admin.create_banner(json!({})).await;

    let banner = shop
        .admin
        .update_record("/banners", 1, json!({ "placement": "app" }))
        .await;

    let changes = json!({ "placement": "app", "updatedAt": banner["updatedAt"] });
    assert_eq!(banner, merge_json(original, changes));
}

#[tokio::test]
async fn replaces_the_image_under_a_new_name() {
    let shop = create_shop().await;
    let original = shop.admin.create_banner(json!({})).await;

    let banner = replace_image(&shop, &build_jpeg(48, 16))
        .await
        .expect_status(200);

    let image_src = &banner["imageSrc"];
    assert_ne!(*image_src, original["imageSrc"]);
    assert_eq!(shop.admin.download_image(image_src).await.width(), 48);
    shop.assert_files(&[image_src]);
}

#[tokio::test]
async fn keeps_the_image_when_its_replacement_is_rejected() {
    let shop = create_shop().await;
    let banner = shop.admin.create_banner(json!({})).await;

    let reply = replace_image(&shop, &build_png(2_049, 1)).await;

    reply.expect_field_error("file", "too_large");
    shop.assert_files(&[&banner["imageSrc"]]);
}

#[tokio::test]
async fn lists_reordered_banners_across_pages() {
    let shop = create_shop_with_banners(12).await;
    let reversed_ids = Vec::from_iter((1..=12).rev());

    reorder_banners(&shop, &reversed_ids)
        .await
        .expect_status(204);

    let banners = list_banners(&shop).await;
    assert_eq!(collect_field(&banners, "id"), reversed_ids);
    assert_eq!(collect_field(&banners, "position"), Vec::from_iter(0..12));
}

#[tokio::test]
async fn reports_moved_banners_as_updated() {
    let shop = create_shop_with_banners(2).await;
    let last_banner = shop.admin.create_banner(json!({})).await;
    let checkpoint = [("updated_since", last_banner["updatedAt"].as_str().unwrap())];

    reorder_banners(&shop, &[2, 1, 3]).await.expect_status(204);

    let reply = shop.admin.get_with_query("/banners", &checkpoint).await;
    assert_eq!(reply.collect_items("id"), [1, 2]);
}

#[tokio::test]
async fn rejects_an_order_that_omits_a_banner() {
    let shop = create_shop_with_banners(3).await;

    let reply = reorder_banners(&shop, &[2, 1]).await;

    reply.expect_field_error("bannerIds", "invalid");
}

#[tokio::test]
async fn deletes_a_banner_with_its_image() {
    let shop = create_shop_with_banners(2).await;

    shop.admin.delete("/banners/1").await.expect_status(204);

    let banners = list_banners(&shop).await;
    assert_eq!(collect_field(&banners, "id"), [2]);
    assert_eq!(banners[0]["position"], 0);
    shop.assert_files(&[&banners[0]["imageSrc"]]);
}

#[tokio::test]
async fn answers_404_for_a_missing_banner() {
    let shop = create_shop().await;

    for reply in [
        shop.admin.get("/banners/1").await,
        shop.admin.patch("/banners/1", json!({})).await,
        shop.admin.delete("/banners/1").await,
        replace_image(&shop, &build_jpeg(8, 8)).await,
    ] {
        reply.expect_problem(404, "not_found");
    }
    shop.assert_files(&[]);
}

#[tokio::test]
async fn makes_banners_read_only_for_a_manager() {
    let shop = create_shop_with_banners(1).await;
    let manager = shop.create_manager().await;

    manager.upload_banner(json!({})).await.expect_status(403);
    manager.delete("/banners/1").await.expect_status(403);

    assert_eq!(manager.get("/banners").await.collect_items("id"), [1]);
}

#[tokio::test]
async fn lists_the_banners_of_a_placement_without_a_token() {
    let server = spawn_test_server().await;
    for placement in ["app", "both", "web"] {
        server
            .admin
            .create_banner(json!({ "placement": placement }))
            .await;
    }

    for (placement, expected_ids) in [("app", [1, 2]), ("web", [2, 3])] {
        let path = format!("/storefront/banners?placement={placement}");

        assert_eq!(
            server.anonymous.get(&path).await.collect_items("id"),
            expected_ids
        );
    }
}

#[tokio::test]
async fn announces_a_new_banner() {
    let server = spawn_test_server().await;
    let mut stream = server.admin.open_live_stream().await;

    server.admin.create_banner(json!({})).await;

    assert_eq!(
        stream.wait_for_frame("changed").await["resource"],
        "banners"
    );
}
