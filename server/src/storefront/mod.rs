//! The routes that a shop's own website or app calls for a customer. Those of carts, devices and
//! notifications are in their own modules.

mod accounts;
mod catalog;
pub mod models;
mod orders;
pub mod requests;
mod tickets;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config
        .service(accounts::register_customer)
        .service(accounts::sign_in_customer)
        .service(accounts::request_password_reset)
        .service(accounts::confirm_password_reset);
}

pub fn configure_customer_routes(config: &mut ServiceConfig) {
    config
        .service(accounts::get_customer_profile)
        .service(catalog::list_storefront_products)
        .service(catalog::get_storefront_product)
        .service(catalog::list_storefront_brands)
        .service(catalog::list_storefront_categories)
        .service(orders::list_customer_orders)
        .service(orders::get_customer_order)
        .service(orders::create_customer_order)
        .service(tickets::list_customer_tickets)
        .service(tickets::get_customer_ticket)
        .service(tickets::open_ticket)
        .service(tickets::create_customer_message);
}
