//! Store-wide settings.

mod handlers;
pub mod models;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config.service(handlers::get_settings);
}

pub fn configure_admin_routes(config: &mut ServiceConfig) {
    config.service(handlers::update_settings);
}
