//! Slider banners for the shop's app and website.

mod handlers;
pub mod models;
mod queries;
pub mod requests;
mod service;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_storefront_banners);
}

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_banners)
        .service(handlers::get_banner);
}

pub fn configure_admin_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_banner)
        .service(handlers::reorder_banners)
        .service(handlers::update_banner)
        .service(handlers::replace_banner_image)
        .service(handlers::delete_banner);
}
