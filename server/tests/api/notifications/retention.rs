use chrono::TimeDelta;
use granel_server::notifications::retention::purge_expired_records;
use serde_json::json;

use crate::support::*;

/// Advances the clock, runs the job, and replaces the administrator's expired session.
async fn purge_after(server: &mut TestServer, day_count: i64) {
    server.clock.advance_time(TimeDelta::days(day_count));
    purge_expired_records(&server.state.database).await.unwrap();
    server.admin = server.create_admin_session().await;
}

#[tokio::test]
async fn deletes_only_notifications_older_than_90_days() {
    let mut server = spawn_test_server().await;
    server.admin.send_test_notification().await;
    server.clock.advance_time(TimeDelta::days(2));
    server.admin.send_test_notification().await;

    purge_after(&mut server, 89).await;

    assert_eq!(server.admin.list_staff_inbox("id").await, [2]);
}

#[tokio::test]
async fn demands_a_resync_for_a_cursor_before_a_deleted_notification() {
    let mut server = spawn_test_server().await;
    server.admin.send_test_notification().await;
    purge_after(&mut server, 91).await;

    let mut stream = server.admin.subscribe_after(Some(0)).await.unwrap();

    assert_eq!(
        stream.receive_frame().await,
        json!({ "type": "resync_required" })
    );
    assert_eq!(
        stream.receive_frame().await,
        json!({ "type": "ready", "lastId": 1 })
    );
}

#[tokio::test]
async fn serves_a_cursor_at_the_last_deleted_notification() {
    let mut server = spawn_test_server().await;
    server.admin.send_test_notification().await;
    purge_after(&mut server, 91).await;
    server.admin.send_test_notification().await;

    let mut stream = server.admin.subscribe_after(Some(1)).await.unwrap();

    assert_eq!(stream.receive_frame().await["notification"]["id"], 2);
}
