//! Writes notifications and their deliveries inside the transaction of the change they report.

use std::ops::RangeInclusive;

use sqlx::types::Json;
use sqlx::{QueryBuilder, Sqlite};

use super::Event;
use crate::auth::queries::SESSION_IDLE_TIMEOUT;
use crate::config::Config;
use crate::database::{ChangedResource, WriteTransaction};
use crate::error::ApiResult;

#[derive(Clone, Copy)]
pub enum Recipients {
    /// Every enabled staff user but the one who caused the event.
    Staff {
        except_user_id: Option<i64>,
    },
    StaffUser(i64),
    /// Every customer in an inclusive range of ids.
    Customers {
        first_id: i64,
        last_id: i64,
    },
    Customer(i64),
}

impl Recipients {
    pub const ALL_STAFF: Self = Self::Staff {
        except_user_id: None,
    };
}

pub struct Outbox {
    is_relay_configured: bool,
    is_mail_configured: bool,
}

impl Outbox {
    pub fn new(config: &Config) -> Self {
        Self {
            is_relay_configured: config.push_relay_url.is_some(),
            is_mail_configured: config.mail.is_some(),
        }
    }

    /// Runs at most three statements, for any number of recipients. Returns the new
    /// notifications' ids.
    pub async fn enqueue_notification(
        &self,
        transaction: &mut WriteTransaction,
        event: &Event,
        recipients: Recipients,
    ) -> ApiResult<RangeInclusive<i64>> {
        let ids = insert_notifications(transaction, event, recipients).await?;
        if ids.is_empty() {
            return Ok(ids);
        }
        if self.is_relay_configured {
            insert_push_deliveries(transaction, event, &ids).await?;
        }
        if self.is_mail_configured {
            insert_email_deliveries(transaction, &ids).await?;
        }
        transaction.mark_changed(ChangedResource::Notifications);
        Ok(ids)
    }
}

async fn insert_notifications(
    transaction: &mut WriteTransaction,
    event: &Event,
    recipients: Recipients,
) -> ApiResult<RangeInclusive<i64>> {
    let mut builder = QueryBuilder::new(
        "INSERT INTO notifications (event, kind, created_at, updated_at, user_id, customer_id, muted)
         SELECT ",
    );
    builder
        .separated(", ")
        .push_bind(Json(event))
        .push_bind(event.kind())
        .push_bind(transaction.now())
        .push_bind(transaction.updated_at());
    match recipients {
        Recipients::Staff { except_user_id } => select_staff(&mut builder, event)
            .push(" AND id IS NOT ")
            .push_bind(except_user_id),
        Recipients::StaffUser(id) => select_staff(&mut builder, event)
            .push(" AND id = ")
            .push_bind(id),
        Recipients::Customers { first_id, last_id } => {
            select_customers(&mut builder, first_id..=last_id)
        }
        Recipients::Customer(id) => select_customers(&mut builder, id..=id),
    };
    let result = builder.build().execute(transaction.connection()).await?;

    // The rows of one INSERT get consecutive ids.
    let recipient_count = result.rows_affected() as i64;
    let last_id = result.last_insert_rowid();
    Ok(last_id - recipient_count + 1..=last_id)
}

fn select_staff<'a>(
    builder: &'a mut QueryBuilder<Sqlite>,
    event: &Event,
) -> &'a mut QueryBuilder<Sqlite> {
    builder
        .push(", id, NULL, (notification_preferences ->> ")
        .push_bind(event.kind())
        .push(") IS FALSE FROM users WHERE NOT disabled")
}

fn select_customers(
    builder: &mut QueryBuilder<Sqlite>,
    ids: RangeInclusive<i64>,
) -> &mut QueryBuilder<Sqlite> {
    builder
        .push(", NULL, id, FALSE FROM customers WHERE id BETWEEN ")
        .push_bind(ids.start())
        .push(" AND ")
        .push_bind(ids.end())
}

async fn insert_push_deliveries(
    transaction: &mut WriteTransaction,
    event: &Event,
    notification_ids: &RangeInclusive<i64>,
) -> ApiResult<()> {
    sqlx::query(
        "INSERT INTO push_deliveries (notification_id, session_id, channel, next_attempt_at)
         SELECT notifications.id, session_id, ?, ?
         FROM notifications
         CROSS JOIN auth_sessions AS sessions ON sessions.user_id = notifications.user_id
             OR sessions.customer_id = notifications.customer_id
         CROSS JOIN devices ON session_id = sessions.id
         WHERE notifications.id BETWEEN ? AND ? AND NOT muted AND last_used_at > ?",
    )
    .bind(event.push_channel())
    .bind(transaction.now())
    .bind(notification_ids.start())
    .bind(notification_ids.end())
    .bind(transaction.now() - SESSION_IDLE_TIMEOUT)
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn insert_email_deliveries(
    transaction: &mut WriteTransaction,
    notification_ids: &RangeInclusive<i64>,
) -> ApiResult<()> {
    sqlx::query(
        "INSERT INTO email_deliveries (notification_id, user_id, created_at)
         SELECT notifications.id, user_id, notifications.created_at
         FROM notifications JOIN users ON users.id = user_id
         WHERE notifications.id BETWEEN ? AND ? AND NOT muted
             AND notification_preferences ->> 'emailFallback'",
    )
    .bind(notification_ids.start())
    .bind(notification_ids.end())
    .execute(transaction.connection())
    .await?;
    Ok(())
}
