use std::collections::BTreeSet;

use anyhow::Context;
use chrono::DateTime;
use serde::Serialize;
use sqlx::{SqliteConnection, SqliteTransaction};
use tokio::sync::broadcast;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::time::Timestamp;

/// A list that a committed write has changed.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ChangedResource {
    Orders,
    Customers,
    Products,
    Brands,
    Categories,
    Rates,
    Settings,
    Carts,
    Tickets,
    Banners,
    Documents,
    Notifications,
}

impl ChangedResource {
    pub const ALL: [Self; 12] = [
        Self::Orders,
        Self::Customers,
        Self::Products,
        Self::Brands,
        Self::Categories,
        Self::Rates,
        Self::Settings,
        Self::Carts,
        Self::Tickets,
        Self::Banners,
        Self::Documents,
        Self::Notifications,
    ];
}

/// Holds the database's write lock. Dropping it without [`Self::commit`] rolls back.
pub struct WriteTransaction {
    transaction: SqliteTransaction<'static>,
    now: Timestamp,
    updated_at: Timestamp,
    changed_resources: BTreeSet<ChangedResource>,
    change_sender: broadcast::Sender<ChangedResource>,
}

impl WriteTransaction {
    pub(super) async fn new(
        mut transaction: SqliteTransaction<'static>,
        now: Timestamp,
        change_sender: broadcast::Sender<ChangedResource>,
    ) -> ApiResult<Self> {
        let microseconds: i64 = sqlx::query_scalar(
            "UPDATE write_clock SET last_microseconds = max(last_microseconds + 1, ?)
             RETURNING last_microseconds",
        )
        .bind(now.to_datetime().timestamp_micros())
        .fetch_one(&mut *transaction)
        .await?;
        let updated_at = DateTime::from_timestamp_micros(microseconds)
            .with_context(|| format!("write_clock is out of range, got {microseconds}"))?;
        Ok(Self {
            transaction,
            now,
            updated_at: updated_at.into(),
            changed_resources: BTreeSet::new(),
            change_sender,
        })
    }

    pub fn connection(&mut self) -> &mut SqliteConnection {
        &mut self.transaction
    }

    /// The clock's time when the transaction began, for `created_at` columns and deadlines.
    pub fn now(&self) -> Timestamp {
        self.now
    }

    /// The value for `updated_at` columns. It is later than that of every earlier transaction, in
    /// any process, even if the clock has stepped back.
    pub fn updated_at(&self) -> Timestamp {
        self.updated_at
    }

    pub fn mark_changed(&mut self, resource: ChangedResource) {
        self.changed_resources.insert(resource);
    }

    /// Commits, then publishes the changed resources. Both run in their own task, so a caller that
    /// is cancelled by a client's disconnect cannot leave a commit unpublished.
    pub async fn commit(self) -> ApiResult<()> {
        tokio::spawn(async move {
            self.transaction.commit().await?;
            for resource in self.changed_resources {
                // Sending fails only when there is no subscriber.
                let _ = self.change_sender.send(resource);
            }
            Ok(())
        })
        .await?
    }
}
