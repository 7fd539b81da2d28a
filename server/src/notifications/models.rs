use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NotificationType {
    OrderCreated,
    OrderStatusChanged,
    CustomerRegistered,
    CustomerApproved,
    TicketOpened,
    TicketMessage,
    TicketReply,
    Manual,
    Test,
}

/// The notification types that one toggle mutes.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum NotificationKind {
    Orders,
    Customers,
    Tickets,
}

/// An Android notification channel, and the relay queue that feeds it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PushChannel {
    Orders,
    Customers,
    Tickets,
    Messages,
}

impl PushChannel {
    pub const ALL: [Self; 4] = [Self::Orders, Self::Customers, Self::Tickets, Self::Messages];
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    /// Increases with each notification. One account's ids are not consecutive.
    pub id: i64,
    #[serde(rename = "type")]
    pub notification_type: NotificationType,
    /// The id of the order, customer or ticket.
    #[schema(required = true)]
    pub resource_id: Option<i64>,
    pub title: String,
    pub body: String,
    pub created_at: Timestamp,
    pub read: bool,
    /// The kind's toggle was off when the event occurred, so the client raises no alert.
    pub muted: bool,
    /// The relay accepted it for this auth session's device, so the client raises no second alert.
    pub pushed: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationSummary {
    pub unread_count: i64,
    /// The id of the user's latest notification, or 0 if there has been none.
    pub last_id: i64,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    pub orders: bool,
    pub customers: bool,
    pub tickets: bool,
    pub email_fallback: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeliveryStatus {
    pub relay_configured: bool,
    pub mail_configured: bool,
    /// Whether this auth session has a device token.
    pub device_registered: bool,
    /// A random id of the store's database, which each push repeats.
    pub store_id: String,
}

/// The `data.body` of a push.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushPayload {
    pub notification_id: i64,
    #[serde(rename = "type")]
    pub notification_type: NotificationType,
    #[schema(required = true)]
    pub resource_id: Option<i64>,
    /// The recipient: a staff user's id, or a customer's id on a customer's device.
    pub user_id: i64,
    pub store_id: String,
}
