//! Push tokens. Each belongs to one auth session, and ends with it.

mod handlers;
pub mod models;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_customer_routes(config: &mut ServiceConfig) {
    config.service(handlers::register_customer_device);
}

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::register_staff_device)
        .service(handlers::unregister_staff_device);
}
