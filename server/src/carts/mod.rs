//! Customers' carts. A cart stores products and quantities, and is priced when it is read.

mod handlers;
pub mod models;
pub mod queries;
mod service;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_customer_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_cart)
        .service(handlers::replace_cart);
}

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_abandoned_carts);
}
