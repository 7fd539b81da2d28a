//! The title and body of each event, in English and Spanish.

use super::events::{CustomerSnapshot, Event, OrderSnapshot};
use crate::customers::models::CustomerStatus;
use crate::language::Language;
use crate::orders::models::OrderStatus;
use crate::text::collapse_whitespace;

pub fn render_title(event: &Event, language: Language, is_for_customer: bool) -> String {
    let translate =
        |english: &str, spanish: &str| language.select_text(english, spanish).to_owned();
    match event {
        Event::OrderCreated(OrderSnapshot { id, .. }) if is_for_customer => language.select_text(
            format!("Order #{id} received"),
            format!("Pedido #{id} recibido"),
        ),
        Event::OrderCreated(OrderSnapshot { id, .. }) => {
            language.select_text(format!("New order #{id}"), format!("Nuevo pedido #{id}"))
        }
        Event::OrderStatusChanged(OrderSnapshot { id, status, .. }) => {
            let status = match status {
                OrderStatus::Pending => translate("is pending", "pendiente"),
                OrderStatus::Processing => translate("is being prepared", "en preparación"),
                OrderStatus::Completed => translate("completed", "completado"),
                OrderStatus::Cancelled => translate("cancelled", "cancelado"),
            };
            format!("{} #{id} {status}", translate("Order", "Pedido"))
        }
        Event::CustomerRegistered(CustomerSnapshot { status, .. }) => match status {
            CustomerStatus::Pending => {
                translate("New customer to approve", "Nuevo cliente por aprobar")
            }
            CustomerStatus::Active => translate("New customer", "Nuevo cliente"),
        },
        Event::CustomerApproved(_) => {
            translate("Your account is approved", "Tu cuenta está aprobada")
        }
        Event::TicketOpened(_) => translate("New ticket", "Nueva consulta"),
        Event::TicketMessage(_) => translate("New ticket message", "Nuevo mensaje en una consulta"),
        Event::TicketReply(_) => translate("Reply to your ticket", "Respuesta a tu consulta"),
        Event::Manual { title, .. } => title.clone(),
        Event::Test => translate("Test notification", "Notificación de prueba"),
    }
}

pub fn render_body(event: &Event, language: Language, is_for_customer: bool) -> String {
    match event {
        Event::OrderCreated(order) | Event::OrderStatusChanged(order) => {
            let total = language.format_money(order.total);
            if is_for_customer {
                total
            } else {
                join_fields(&order.company, &total)
            }
        }
        Event::CustomerRegistered(customer) => join_fields(&customer.company, &customer.name),
        Event::CustomerApproved(_) => String::from(language.select_text(
            "You can now see your prices and place orders.",
            "Ya puedes ver tus precios y hacer pedidos.",
        )),
        Event::TicketOpened(ticket) => join_fields(&ticket.company, &ticket.subject),
        Event::TicketMessage(ticket) => join_fields(&ticket.company, &ticket.message_excerpt),
        Event::TicketReply(ticket) => join_fields(&ticket.subject, &ticket.message_excerpt),
        Event::Manual { body, .. } => body.clone(),
        Event::Test => String::from(language.select_text(
            "Notifications from your store are working.",
            "Las notificaciones de tu tienda funcionan.",
        )),
    }
}

/// The result is one line, so a customer's text cannot pass for another alert in an email.
fn join_fields(first: &str, second: &str) -> String {
    format!(
        "{} · {}",
        collapse_whitespace(first),
        collapse_whitespace(second)
    )
}
