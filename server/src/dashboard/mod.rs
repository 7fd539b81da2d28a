//! The counts and the sales chart of the app's Home screen.

mod handlers;
pub mod models;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config.service(handlers::get_dashboard);
}
