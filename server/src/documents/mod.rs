//! PDF documents, kept per brand.

mod handlers;
pub mod models;
mod queries;
mod service;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_customer_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_storefront_documents);
}

pub fn configure_staff_or_customer_routes(config: &mut ServiceConfig) {
    config.service(handlers::download_document);
}

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_brand_documents);
}

pub fn configure_admin_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::upload_brand_document)
        .service(handlers::delete_brand_document);
}
