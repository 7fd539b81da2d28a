use serde_json::{Value, json};

use crate::support::*;

fn build_target(target_type: &str, target: &str) -> Value {
    json!({ "targetType": target_type, "target": target })
}

#[tokio::test]
async fn normalizes_the_target() {
    let shop = create_shop().await;
    shop.admin.create_category("Vinos", None).await;

    for (target_type, target, expected) in [
        ("product", " 01 ", "1"),
        ("category", "1", "1"),
        (
            "url",
            " https://example.com/?q=ñ ",
            "https://example.com/?q=ñ",
        ),
    ] {
        let banner = shop
            .admin
            .create_banner(build_target(target_type, target))
            .await;

        assert_eq!(banner["targetType"], target_type);
        assert_eq!(banner["target"], expected);
    }
}

#[tokio::test]
async fn rejects_an_invalid_target_on_create_and_update() {
    let shop = create_shop().await;
    let banner = shop.admin.create_banner(json!({})).await;
    let long_url = format!("https://example.com/{}", "a".repeat(2_000));

    for (target_type, target, code) in [
        ("product", "2", "not_found"),
        ("product", "OIL-1", "not_found"),
        ("category", "1", "not_found"),
        ("url", "", "required"),
        ("url", "example.com", "invalid"),
        ("url", "http://example.com", "invalid"),
        ("url", "javascript:alert(1)", "invalid"),
        ("url", "https://", "invalid"),
        ("url", "https:example.com", "invalid"),
        ("url", "https://example.com/a b", "invalid"),
        ("url", &long_url, "too_long"),
    ] {
        let fields = build_target(target_type, target);

        let create_reply = shop.admin.upload_banner(fields.clone()).await;
        let update_reply = shop.admin.patch("/banners/1", fields).await;

        create_reply.expect_field_error("target", code);
        update_reply.expect_field_error("target", code);
    }
    shop.assert_files(&[&banner["imageSrc"]]);
}

#[tokio::test]
async fn requires_a_target_with_a_new_target_type() {
    let shop = create_shop().await;
    shop.admin.create_category("Vinos", None).await;
    shop.admin.create_banner(build_target("product", "1")).await;

    let reply = shop
        .admin
        .patch("/banners/1", json!({ "targetType": "category" }))
        .await;

    reply.expect_field_error("target", "required");
}

#[tokio::test]
async fn keeps_a_category_only_while_a_banner_targets_it() {
    let shop = create_shop().await;
    let admin = &shop.admin;
    admin.create_category("Vinos", None).await;
    admin.create_banner(build_target("category", "1")).await;

    let targeted_reply = admin.delete("/categories/1").await;
    admin
        .update_record("/banners", 1, build_target("product", "1"))
        .await;
    let untargeted_reply = admin.delete("/categories/1").await;

    targeted_reply.expect_problem(409, "in_use");
    untargeted_reply.expect_status(204);
}

#[tokio::test]
async fn hides_the_banner_of_a_deactivated_product_from_the_storefront() {
    let shop = create_shop().await;
    let admin = &shop.admin;
    admin.create_category("Vinos", None).await;
    admin.create_banner(build_target("product", "1")).await;
    admin.create_banner(build_target("category", "1")).await;

    let published_reply = shop.server.anonymous.get("/storefront/banners").await;
    admin.set_status("/products", 1, "draft").await;
    let deactivated_reply = shop.server.anonymous.get("/storefront/banners").await;

    assert_eq!(published_reply.collect_items("id"), [1, 2]);
    assert_eq!(deactivated_reply.collect_items("id"), [2]);
    assert_eq!(admin.get("/banners").await.collect_items("id"), [1, 2]);
}
