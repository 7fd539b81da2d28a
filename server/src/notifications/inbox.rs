//! Reads an account's notifications and marks them read.

use std::ops::RangeInclusive;

use serde::Deserialize;
use sqlx::types::Json;
use sqlx::{AssertSqlSafe, SqliteExecutor};

use super::Event;
use super::acknowledgements::cancel_deliveries;
use super::models::Notification;
use super::requests::{MarkReadRequest, NotificationFilter};
use super::text::{render_body, render_title};
use crate::auth::{AccountId, AuthSession};
use crate::database::{
    ChangedResource, Database, ListQuery, Page, PageParams, RecordSource, SortOrder,
};
use crate::error::ApiResult;
use crate::language::Language;
use crate::time::Timestamp;

/// Gives [`StoredNotification`] records.
pub const NOTIFICATIONS: RecordSource = RecordSource {
    record_name: "notification",
    table: "notifications",
    record_json: "json_object(
        'id', id, 'customerId', customer_id, 'event', json(event), 'createdAt', created_at,
        'read', json(iif(read, 'true', 'false')), 'muted', json(iif(muted, 'true', 'false')),
        'pushedSessionIds', json((
            SELECT json_group_array(session_id)
            FROM push_deliveries WHERE notification_id = notifications.id AND accepted = 1)))",
    sort_order: SortOrder::Descending("id"),
    resource: ChangedResource::Notifications,
};

const NOTIFICATIONS_OLDEST_FIRST: RecordSource = RecordSource {
    sort_order: SortOrder::Ascending("id"),
    ..NOTIFICATIONS
};

/// A notification before it is rendered for a language and an auth session.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StoredNotification {
    pub id: i64,
    customer_id: Option<i64>,
    event: Event,
    created_at: Timestamp,
    read: bool,
    muted: bool,
    pushed_session_ids: Vec<String>,
}

impl StoredNotification {
    pub fn to_notification(&self, language: Language, session_id: &str) -> Notification {
        let is_for_customer = self.customer_id.is_some();
        Notification {
            id: self.id,
            notification_type: self.event.notification_type(),
            resource_id: self.event.resource_id(),
            title: render_title(&self.event, language, is_for_customer),
            body: render_body(&self.event, language, is_for_customer),
            created_at: self.created_at,
            read: self.read,
            muted: self.muted,
            pushed: self.pushed_session_ids.iter().any(|id| id == session_id),
        }
    }
}

/// Returns the column that names a notification's recipient, and its value for `account_id`.
fn get_account_column(account_id: AccountId) -> (&'static str, i64) {
    match account_id {
        AccountId::Staff(id) => ("user_id", id),
        AccountId::Customer(id) => ("customer_id", id),
    }
}

pub async fn list_notifications(
    executor: impl SqliteExecutor<'_>,
    session: &AuthSession,
    language: Language,
    filter: &NotificationFilter,
    page: &PageParams,
) -> ApiResult<Page<Notification>> {
    let source = match filter.after_id {
        Some(_) => &NOTIFICATIONS_OLDEST_FIRST,
        None => &NOTIFICATIONS,
    };
    let mut query = ListQuery::new(source, page)?;
    let (account_column, id) = get_account_column(session.account.id());
    query
        .add_condition(account_column)
        .push(" = ")
        .push_bind(id);
    query.add_filter("id > ", filter.after_id);
    query.add_filter("kind = ", filter.kind);
    let page: Page<StoredNotification> = query.fetch_page(executor).await?;
    Ok(page.map_items(|stored| stored.to_notification(language, &session.id)))
}

pub async fn count_unread_notifications(
    executor: impl SqliteExecutor<'_>,
    user_id: i64,
) -> ApiResult<i64> {
    let query =
        sqlx::query_scalar("SELECT count(*) FROM notifications WHERE user_id = ? AND NOT read");
    Ok(query.bind(user_id).fetch_one(executor).await?)
}

/// Returns the cursors that can be served without a gap. The range ends at the user's latest id.
pub async fn get_cursor_range(
    executor: impl SqliteExecutor<'_>,
    user_id: i64,
) -> ApiResult<RangeInclusive<i64>> {
    let (purged_id, latest_id): (i64, Option<i64>) = sqlx::query_as(
        "SELECT purged_notification_id, (SELECT max(id) FROM notifications WHERE user_id = ?1)
         FROM users WHERE id = ?1",
    )
    .bind(user_id)
    .fetch_one(executor)
    .await?;
    Ok(purged_id..=latest_id.unwrap_or(purged_id))
}

/// Ignores the ids of other accounts. A notification that is read is no longer pushed or emailed.
pub async fn mark_notifications_read(
    database: &Database,
    account_id: AccountId,
    request: MarkReadRequest,
) -> ApiResult<()> {
    request.validate_fields().into_result()?;
    let mut transaction = database.begin_write().await?;
    let (account_column, id) = get_account_column(account_id);
    let sql = format!(
        "UPDATE notifications SET read = TRUE, updated_at = ?1 WHERE id IN (
             SELECT id FROM notifications WHERE {account_column} = ?2 AND NOT read AND id <= ?3
             UNION ALL
             SELECT id FROM notifications WHERE {account_column} = ?2 AND NOT read
                 AND id IN (SELECT value FROM json_each(?4)))
         RETURNING id"
    );
    let read_ids: Vec<i64> = sqlx::query_scalar(AssertSqlSafe(sql))
        .bind(transaction.updated_at())
        .bind(id)
        .bind(request.up_to_id)
        .bind(Json(request.ids.unwrap_or_default()))
        .fetch_all(transaction.connection())
        .await?;
    if read_ids.is_empty() {
        return Ok(());
    }
    cancel_deliveries(&mut transaction, &read_ids).await?;
    transaction.mark_changed(ChangedResource::Notifications);
    transaction.commit().await
}
