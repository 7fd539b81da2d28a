//! The daily job that deletes old notifications, expired codes, and expired auth sessions with
//! their devices.

use chrono::TimeDelta;
use sqlx::types::Json;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::auth::codes::queries::delete_expired_codes;
use crate::auth::queries::delete_expired_sessions;
use crate::database::{ChangedResource, Database};
use crate::error::ApiResult;
use crate::time::Timestamp;

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(90);
/// 03:17:00 UTC. The scheduler does not follow daylight-saving changes.
const DAILY_SCHEDULE: &str = "0 17 3 * * *";
/// Bounds how long one transaction holds the write lock.
const BATCH_SIZE: i64 = 1_000;

pub async fn start_retention_scheduler(database: Database) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(DAILY_SCHEDULE, move |_, _| {
        let database = database.clone();
        Box::pin(async move {
            if let Err(error) = purge_expired_records(&database).await {
                tracing::error!(?error, "cannot purge expired records");
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

pub async fn purge_expired_records(database: &Database) -> ApiResult<()> {
    while purge_notification_batch(database).await? > 0 {}
    let mut transaction = database.begin_write().await?;
    delete_expired_sessions(&mut transaction).await?;
    delete_expired_codes(&mut transaction).await?;
    transaction.commit().await
}

/// Deletes from the lowest id up to the first unexpired one. Returns the number of deleted rows.
async fn purge_notification_batch(database: &Database) -> ApiResult<usize> {
    let mut transaction = database.begin_write().await?;
    let cutoff = transaction.now() - RETENTION_PERIOD;
    let oldest_rows: Vec<(i64, Timestamp)> =
        sqlx::query_as("SELECT id, created_at FROM notifications ORDER BY id LIMIT ?")
            .bind(BATCH_SIZE)
            .fetch_all(transaction.connection())
            .await?;
    let expired_ids: Vec<i64> = oldest_rows
        .into_iter()
        .map_while(|(id, created_at)| (created_at < cutoff).then_some(id))
        .collect();
    if expired_ids.is_empty() {
        return Ok(0);
    }
    for statement in [
        "UPDATE users SET purged_notification_id = expired.last_id
         FROM (SELECT user_id, max(id) AS last_id FROM notifications
               WHERE id IN (SELECT value FROM json_each(?)) GROUP BY user_id) AS expired
         WHERE users.id = expired.user_id",
        "DELETE FROM notifications WHERE id IN (SELECT value FROM json_each(?))",
    ] {
        sqlx::query(statement)
            .bind(Json(&expired_ids))
            .execute(transaction.connection())
            .await?;
    }
    transaction.mark_changed(ChangedResource::Notifications);
    transaction.commit().await?;
    Ok(expired_ids.len())
}
