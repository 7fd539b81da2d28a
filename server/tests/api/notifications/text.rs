use granel_server::language::Language;
use reqwest::Method;
use serde_json::json;

use crate::support::*;

#[test]
fn formats_amounts_in_each_language() {
    for (amount, english, spanish) in [
        ("0.05", "€0.05", "0,05\u{a0}€"),
        ("612.40", "€612.40", "612,40\u{a0}€"),
        ("1234.50", "€1,234.50", "1234,50\u{a0}€"),
        ("10000", "€10,000.00", "10.000,00\u{a0}€"),
        ("1002003.04", "€1,002,003.04", "1.002.003,04\u{a0}€"),
    ] {
        let amount = amount.parse().unwrap();

        assert_eq!(Language::English.format_money(amount), english);
        assert_eq!(Language::Spanish.format_money(amount), spanish);
    }
}

#[tokio::test]
async fn renders_the_inbox_in_the_best_supported_language() {
    let shop = create_shop().await;
    shop.customer.place_storefront_order().await;

    for (header, expected_title) in [
        ("es-ES", "Nuevo pedido #1"),
        ("ca, en;q=0.5, es;q=0.8", "Nuevo pedido #1"),
        ("en-GB, es;q=0.8", "New order #1"),
        ("fr", "New order #1"),
        (";;", "New order #1"),
    ] {
        let request = shop.admin.build_request(Method::GET, "/notifications");
        let reply = send_request(request.header("Accept-Language", header)).await;

        assert_eq!(reply.collect_items("title"), [expected_title], "{header}");
    }
}

#[tokio::test]
async fn renders_the_stream_in_the_locale_of_the_subscription() {
    let shop = create_shop().await;
    shop.customer.place_storefront_order().await;
    let mut stream = shop.admin.connect_stream().await.unwrap();

    let frame =
        json!({ "type": "subscribe", "token": shop.admin.token, "afterId": 0, "locale": "es" });
    stream.send_frame(frame).await.unwrap();

    assert_eq!(
        stream.wait_for_notification().await["body"],
        "Bar Sol · 20,00\u{a0}€"
    );
}

#[tokio::test]
async fn truncates_a_long_ticket_message_to_one_line() {
    let shop = create_shop().await;
    shop.customer.open_ticket("Breakage").await;

    let body = format!("Hola\n{}", "ñ".repeat(4_000));
    shop.admin
        .send_ticket_reply(1, "key", &body)
        .await
        .expect_status(201);

    let expected = format!("Breakage · Hola {}…", "ñ".repeat(115));
    assert_eq!(shop.customer.list_customer_inbox("body").await, [expected]);
}
