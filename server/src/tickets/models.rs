use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::orders::models::AuthorType;
use crate::time::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TicketStatus {
    Open,
    Pending,
    Closed,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Ticket {
    pub id: i64,
    pub customer_id: i64,
    pub customer_name: String,
    pub customer_company: String,
    pub subject: String,
    pub status: TicketStatus,
    /// Oldest first.
    pub messages: Vec<TicketMessage>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TicketSummary {
    pub id: i64,
    pub customer_id: i64,
    pub customer_name: String,
    pub customer_company: String,
    pub subject: String,
    pub status: TicketStatus,
    pub last_message: TicketMessage,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TicketMessage {
    pub id: i64,
    pub author: AuthorType,
    /// On storefront routes, a staff message carries the store's name.
    pub author_name: String,
    pub body: String,
    pub sent_at: Timestamp,
}
