use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn starts_with_the_default_settings() {
    let server = spawn_test_server().await;
    let settings = server.admin.get("/settings").await.expect_status(200);

    assert_eq!(settings["timeZone"], "Europe/Madrid");
    assert_eq!(settings["proformaDiscount"], "0.00");
    assert_eq!(settings["priceMode"], "percent");
    assert_eq!(settings["abandonedCartMinutes"], 60);
}

#[tokio::test]
async fn changes_only_the_fields_sent() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    let patch = json!({ "proformaDiscount": "2.5", "timeZone": "Atlantic/Canary" });

    let settings = admin.patch("/settings", patch).await.expect_status(200);

    assert_eq!(settings["proformaDiscount"], "2.50");
    assert_eq!(settings["timeZone"], "Atlantic/Canary");
    assert_eq!(settings["abandonedCartMinutes"], 60);
}

#[tokio::test]
async fn rejects_invalid_settings() {
    let server = spawn_test_server().await;
    let admin = &server.admin;

    for (field, value, expected_code) in [
        ("storeName", json!(" "), "required"),
        ("timeZone", json!("Europe/Atlantis"), "invalid"),
        ("proformaDiscount", json!("100.01"), "invalid"),
        ("priceMode", json!(null), "invalid"),
        ("abandonedCartMinutes", json!(-1), "out_of_range"),
    ] {
        let reply = admin.patch("/settings", json!({ field: value })).await;

        reply.expect_field_error(field, expected_code);
    }
}
