//! Notifications that staff write for one customer or for all.

mod fan_out;
mod handlers;
pub mod models;
mod queries;
mod service;

use utoipa_actix_web::service_config::ServiceConfig;

pub use fan_out::run_fan_out;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_push_messages)
        .service(handlers::send_push_message);
}
