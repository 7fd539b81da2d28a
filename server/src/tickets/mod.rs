//! Support tickets, which customers open and staff answer.

mod handlers;
pub mod models;
pub mod queries;
pub mod requests;
pub mod service;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_tickets)
        .service(handlers::get_ticket)
        .service(handlers::update_ticket)
        .service(handlers::create_ticket_reply);
}
