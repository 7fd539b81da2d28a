//! Orders: placing them, listing them and changing their status.

mod handlers;
pub mod models;
mod notifications;
pub mod queries;
pub mod quote;
mod recent_products;
pub mod requests;
mod search;
pub mod service;
mod writes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_orders)
        .service(handlers::get_order)
        .service(handlers::create_order)
        .service(handlers::update_order);
}
