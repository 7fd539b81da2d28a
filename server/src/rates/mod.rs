//! Named rates: the price lists of the `rates` price mode.

mod handlers;
pub mod models;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_rates)
        .service(handlers::get_rate);
}

pub fn configure_admin_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_rate)
        .service(handlers::update_rate)
        .service(handlers::delete_rate);
}
