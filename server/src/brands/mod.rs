//! Brands and their minimum orders.

mod handlers;
pub mod models;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_brands)
        .service(handlers::get_brand);
}

pub fn configure_admin_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_brand)
        .service(handlers::update_brand)
        .service(handlers::delete_brand);
}
