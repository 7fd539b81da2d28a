//! Who is notified of an order event.

use super::models::{AuthorType, Order, OrderStatus};
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::notifications::{Event, Outbox, Recipients};

/// Notifies the customer, and all staff but the order's author.
pub async fn notify_order_created(
    outbox: &Outbox,
    transaction: &mut WriteTransaction,
    order: &Order,
) -> ApiResult<()> {
    let event = Event::OrderCreated(order.into());
    let author = &order.created_by;
    let except_user_id = (author.author_type == AuthorType::Staff).then_some(author.id);
    for recipients in [
        Recipients::Staff { except_user_id },
        Recipients::Customer(order.customer_id),
    ] {
        outbox
            .enqueue_notification(transaction, &event, recipients)
            .await?;
    }
    Ok(())
}

/// Notifies the customer. A cancellation also goes to all staff but `user_id`, who made it.
pub async fn notify_status_changed(
    outbox: &Outbox,
    transaction: &mut WriteTransaction,
    order: &Order,
    user_id: i64,
) -> ApiResult<()> {
    let event = Event::OrderStatusChanged(order.into());
    if order.status == OrderStatus::Cancelled {
        let other_staff = Recipients::Staff {
            except_user_id: Some(user_id),
        };
        outbox
            .enqueue_notification(transaction, &event, other_staff)
            .await?;
    }
    outbox
        .enqueue_notification(transaction, &event, Recipients::Customer(order.customer_id))
        .await?;
    Ok(())
}
