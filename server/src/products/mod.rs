//! The product catalog.

mod handlers;
pub mod models;
pub mod queries;
pub mod requests;
pub mod service;
pub mod writes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_products)
        .service(handlers::get_product)
        .service(handlers::create_product)
        .service(handlers::update_product);
}
