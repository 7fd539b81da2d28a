//! Customers, their activation and their discounts.

pub mod discounts;
mod handlers;
pub mod models;
pub mod queries;
pub mod requests;
pub mod service;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_customers)
        .service(handlers::get_customer)
        .service(handlers::create_customer)
        .service(handlers::update_customer)
        .service(handlers::activate_customer)
        .service(handlers::set_brand_discount)
        .service(handlers::delete_brand_discount)
        .service(handlers::set_category_discount)
        .service(handlers::delete_category_discount);
}
