use std::time::Duration;

use chrono::TimeDelta;
use granel_server::mail::{Email, Mailer};
use serde_json::json;

use super::*;

const NO_PENDING_EMAIL: &str = "NOT EXISTS (SELECT 1 FROM email_deliveries)";

/// Returns a shop with a frozen clock, in which `admin` has one alert: "New order #1".
async fn create_shop_with_alert() -> (Shop, SmtpStandIn) {
    let smtp = spawn_smtp_server().await;
    let shop = create_configured_shop(|config| config.mail = Some(smtp.build_mail_config())).await;
    shop.server.clock.freeze_time();
    shop.customer.place_storefront_order().await;
    (shop, smtp)
}

/// Advances the clock, waits until no email is pending, and returns every email received.
async fn drain_emails_after(shop: &Shop, smtp: &SmtpStandIn, minutes: i64) -> Vec<ReceivedEmail> {
    shop.server.clock.advance_time(TimeDelta::minutes(minutes));
    shop.server.wait_for_condition(NO_PENDING_EMAIL).await;
    smtp.list_emails()
}

#[tokio::test]
async fn emails_an_unacknowledged_alert_after_2_minutes() {
    let (shop, smtp) = create_shop_with_alert().await;

    shop.server.clock.advance_time(TimeDelta::seconds(119));
    wait_for_delivery_polls().await;
    assert!(smtp.list_emails().is_empty());

    shop.server.clock.advance_time(TimeDelta::seconds(1));
    let email = &smtp.wait_for_emails(1).await[0];
    assert_eq!(email.recipients, ["admin@example.com"]);
    assert_eq!(email.subject, "Granel: New order #1");
    assert!(
        email.body.starts_with("New order #1\nBar Sol · €20.00\n"),
        "{email:?}"
    );
}

#[tokio::test]
async fn combines_later_alerts_in_one_email_5_minutes_after_the_last() {
    let (shop, smtp) = create_shop_with_alert().await;
    drain_emails_after(&shop, &smtp, 2).await;
    shop.customer.open_ticket("Breakage").await;
    shop.customer.place_storefront_order().await;

    shop.server.clock.advance_time(TimeDelta::minutes(4));
    wait_for_delivery_polls().await;
    assert_eq!(smtp.list_emails().len(), 1);

    let email = &drain_emails_after(&shop, &smtp, 1).await[1];
    assert_eq!(email.subject, "Granel: 2 new notifications");
    let expected_start = "New order #2\nBar Sol · €20.00\n\nNew ticket\nBar Sol · Breakage\n";
    assert!(email.body.starts_with(expected_start), "{email:?}");
}

#[tokio::test]
async fn does_not_email_an_alert_acknowledged_on_the_stream() {
    let (shop, smtp) = create_shop_with_alert().await;
    let mut stream = shop.admin.subscribe_after(Some(0)).await.unwrap();

    stream.acknowledge_notification().await;
    shop.server.wait_for_condition(NO_PENDING_EMAIL).await;

    assert!(drain_emails_after(&shop, &smtp, 2).await.is_empty());
}

#[tokio::test]
async fn emails_only_the_alerts_after_a_background_acknowledgement() {
    let (shop, smtp) = create_shop_with_alert().await;
    shop.customer.place_storefront_order().await;

    shop.admin.acknowledge_up_to(1).await;

    assert_eq!(
        drain_emails_after(&shop, &smtp, 2).await[0].subject,
        "Granel: New order #2"
    );
}

#[tokio::test]
async fn does_not_email_an_alert_that_is_read() {
    let (shop, smtp) = create_shop_with_alert().await;

    shop.admin.mark_read(json!({ "upToId": 1 })).await;

    assert!(drain_emails_after(&shop, &smtp, 2).await.is_empty());
}

#[tokio::test]
async fn does_not_email_a_muted_kind() {
    let (shop, smtp) = create_shop_with_alert().await;

    shop.admin
        .set_preferences(json!({ "tickets": false }))
        .await;
    shop.customer.open_ticket("Breakage").await;

    assert_eq!(
        drain_emails_after(&shop, &smtp, 2).await[0].subject,
        "Granel: New order #1"
    );
}

#[tokio::test]
async fn emails_neither_earlier_nor_later_alerts_once_turned_off() {
    let (shop, smtp) = create_shop_with_alert().await;

    shop.admin
        .set_preferences(json!({ "emailFallback": false }))
        .await;
    shop.customer.place_storefront_order().await;

    assert!(drain_emails_after(&shop, &smtp, 2).await.is_empty());
}

#[tokio::test]
async fn emails_only_the_alert_that_the_relay_did_not_accept() {
    let smtp = spawn_smtp_server().await;
    let fixture =
        create_configured_relay_fixture(|config| config.mail = Some(smtp.build_mail_config()))
            .await;
    fixture.shop.customer.place_storefront_order().await;
    fixture.drain_pushes().await;

    fixture.relay.set_behavior(RelayBehavior::Unavailable);
    fixture.shop.customer.place_storefront_order().await;

    let emails = drain_emails_after(&fixture.shop, &smtp, 2).await;
    assert_eq!(emails[0].subject, "Granel: New order #2");
}

#[tokio::test]
async fn retries_a_rejected_email_after_a_server_restart() {
    let (mut shop, smtp) = create_shop_with_alert().await;
    smtp.set_behavior(SmtpBehavior::Reject);
    shop.server.clock.advance_time(TimeDelta::minutes(2));
    smtp.wait_for_connection().await;

    smtp.set_behavior(SmtpBehavior::Accept);
    shop.server.restart_after(TimeDelta::minutes(5)).await;

    assert_eq!(
        smtp.wait_for_emails(1).await[0].subject,
        "Granel: New order #1"
    );
}

#[tokio::test]
async fn emails_in_the_language_of_the_users_last_stream() {
    let (shop, smtp) = create_shop_with_alert().await;
    let mut stream = shop.admin.connect_stream().await.unwrap();

    let frame = json!({ "type": "subscribe", "token": shop.admin.token, "locale": "es" });
    stream.send_frame(frame).await.unwrap();
    shop.server
        .wait_for_condition("(SELECT language = 'es' FROM users)")
        .await;

    assert_eq!(
        drain_emails_after(&shop, &smtp, 2).await[0].subject,
        "Granel: Nuevo pedido #1"
    );
}

#[tokio::test]
async fn times_out_when_the_smtp_server_hangs() {
    let smtp = spawn_smtp_server().await;
    smtp.set_behavior(SmtpBehavior::Hang);
    let mailer = Mailer::new(&smtp.build_mail_config(), Duration::from_millis(100)).unwrap();
    let email = Email {
        recipient: "admin@example.com".to_owned(),
        subject: "Subject".to_owned(),
        body: "Body".to_owned(),
    };

    let error = mailer.send_email(email).await.unwrap_err();

    assert_eq!(error.to_string(), "the SMTP send timed out after 100ms");
}
