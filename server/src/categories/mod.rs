//! The category tree.

mod handlers;
pub mod models;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_categories)
        .service(handlers::get_category)
        .service(handlers::create_category)
        .service(handlers::update_category)
        .service(handlers::delete_category);
}
