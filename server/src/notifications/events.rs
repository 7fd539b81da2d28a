//! What happened. Events are stored as JSON, so renaming a field or a variant needs a migration.

use serde::{Deserialize, Serialize};

use super::models::{NotificationKind, NotificationType, PushChannel};
use crate::customers::models::{Customer, CustomerStatus};
use crate::money::Money;
use crate::orders::models::{Order, OrderStatus};
use crate::text::build_excerpt;
use crate::tickets::models::TicketSummary;

const MESSAGE_EXCERPT_LENGTH: usize = 120;

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Event {
    OrderCreated(OrderSnapshot),
    OrderStatusChanged(OrderSnapshot),
    CustomerRegistered(CustomerSnapshot),
    CustomerApproved(CustomerSnapshot),
    TicketOpened(TicketSnapshot),
    TicketMessage(TicketSnapshot),
    TicketReply(TicketSnapshot),
    Manual { title: String, body: String },
    Test,
}

impl Event {
    pub fn notification_type(&self) -> NotificationType {
        match self {
            Self::OrderCreated(_) => NotificationType::OrderCreated,
            Self::OrderStatusChanged(_) => NotificationType::OrderStatusChanged,
            Self::CustomerRegistered(_) => NotificationType::CustomerRegistered,
            Self::CustomerApproved(_) => NotificationType::CustomerApproved,
            Self::TicketOpened(_) => NotificationType::TicketOpened,
            Self::TicketMessage(_) => NotificationType::TicketMessage,
            Self::TicketReply(_) => NotificationType::TicketReply,
            Self::Manual { .. } => NotificationType::Manual,
            Self::Test => NotificationType::Test,
        }
    }

    /// `None` for an event that no toggle mutes.
    pub fn kind(&self) -> Option<NotificationKind> {
        self.resource().map(|(kind, _)| kind)
    }

    pub fn resource_id(&self) -> Option<i64> {
        self.resource().map(|(_, id)| id)
    }

    pub fn push_channel(&self) -> PushChannel {
        match (self, self.kind()) {
            // A test takes the path of an order alert.
            (Self::Test, _) | (_, Some(NotificationKind::Orders)) => PushChannel::Orders,
            (_, Some(NotificationKind::Customers)) => PushChannel::Customers,
            (_, Some(NotificationKind::Tickets)) => PushChannel::Tickets,
            (_, None) => PushChannel::Messages,
        }
    }

    fn resource(&self) -> Option<(NotificationKind, i64)> {
        match self {
            Self::OrderCreated(order) | Self::OrderStatusChanged(order) => {
                Some((NotificationKind::Orders, order.id))
            }
            Self::CustomerRegistered(customer) | Self::CustomerApproved(customer) => {
                Some((NotificationKind::Customers, customer.id))
            }
            Self::TicketOpened(ticket)
            | Self::TicketMessage(ticket)
            | Self::TicketReply(ticket) => Some((NotificationKind::Tickets, ticket.id)),
            Self::Manual { .. } | Self::Test => None,
        }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct OrderSnapshot {
    pub id: i64,
    pub company: String,
    pub status: OrderStatus,
    pub total: Money,
}

impl From<&Order> for OrderSnapshot {
    fn from(order: &Order) -> Self {
        Self {
            id: order.id,
            company: order.customer_company.clone(),
            status: order.status,
            total: order.total,
        }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct CustomerSnapshot {
    pub id: i64,
    pub name: String,
    pub company: String,
    pub status: CustomerStatus,
}

impl From<&Customer> for CustomerSnapshot {
    fn from(customer: &Customer) -> Self {
        Self {
            id: customer.id,
            name: customer.name.clone(),
            company: customer.company.clone(),
            status: customer.status,
        }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct TicketSnapshot {
    pub id: i64,
    pub company: String,
    pub subject: String,
    pub message_excerpt: String,
}

impl From<&TicketSummary> for TicketSnapshot {
    fn from(ticket: &TicketSummary) -> Self {
        Self {
            id: ticket.id,
            company: ticket.customer_company.clone(),
            subject: ticket.subject.clone(),
            message_excerpt: build_excerpt(&ticket.last_message.body, MESSAGE_EXCERPT_LENGTH),
        }
    }
}
