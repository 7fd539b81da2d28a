use chrono::TimeDelta;
use futures_util::future::join_all;
use granel_server::notifications::retention::purge_expired_records;

use crate::support::*;

#[tokio::test]
async fn accepts_the_correct_code_after_four_incorrect_ones() {
    let store = create_two_factor_store().await;
    let sign_in = store.begin_sign_in().await;

    sign_in.send_incorrect_codes(4).await;

    sign_in.send_correct_code().await.expect_status(200);
}

#[tokio::test]
async fn refuses_the_correct_code_after_five_incorrect_ones() {
    let store = create_two_factor_store().await;
    store.server.clock.freeze_time();
    let sign_in = store.begin_sign_in().await;
    sign_in.send_incorrect_codes(5).await;
    store.server.clock.advance_time(TimeDelta::minutes(1));

    let reply = sign_in.send_correct_code().await;

    assert_eq!(reply.headers["retry-after"], "840");
    reply.expect_problem(429, "too_many_requests");
}

#[tokio::test]
async fn keeps_the_failure_count_across_sign_ins_and_restarts() {
    let mut store = create_two_factor_store().await;
    store.begin_sign_in().await.send_incorrect_codes(4).await;

    store.server.restart_after(TimeDelta::minutes(1)).await;
    let sign_in = store.begin_sign_in().await;
    sign_in.send_incorrect_codes(1).await;

    sign_in.send_correct_code().await.expect_status(429);
}

#[tokio::test]
async fn accepts_a_new_code_15_minutes_after_the_failures() {
    let store = create_two_factor_store().await;
    store.begin_sign_in().await.send_incorrect_codes(5).await;

    store.server.clock.advance_time(TimeDelta::minutes(15));

    let sign_in = store.begin_sign_in().await;
    sign_in.send_correct_code().await.expect_status(200);
}

#[tokio::test]
async fn allows_five_attempts_among_concurrent_requests() {
    let store = create_two_factor_store().await;
    let sign_ins = [store.begin_sign_in().await, store.begin_sign_in().await];

    let attempts = sign_ins.iter().cycle().take(30);
    let replies =
        join_all(attempts.map(|sign_in| sign_in.send_code(build_incorrect_code(&sign_in.code))))
            .await;

    assert_eq!(count_replies(&replies, 422), 5);
    assert_eq!(count_replies(&replies, 429), 25);
}

#[tokio::test]
async fn purges_only_expired_codes_and_failures() {
    let store = create_two_factor_store().await;
    let database = &store.server.state.database;
    store.begin_sign_in().await.send_incorrect_codes(3).await;
    store.server.clock.advance_time(TimeDelta::minutes(15));
    store.begin_sign_in().await.send_incorrect_codes(2).await;

    purge_expired_records(database).await.unwrap();

    let row_counts: (i64, i64) = sqlx::query_as(
        "SELECT (SELECT count(*) FROM verification_codes), count(*) FROM verification_failures",
    )
    .fetch_one(database.reader())
    .await
    .unwrap();
    assert_eq!(row_counts, (1, 2));
}
