//! Product images, and the file handling that they share with banners and documents.

mod decoding;
pub mod files;
mod handlers;
pub mod images;
mod jpeg;
pub mod positions;
mod product_images;
pub mod storage;
mod thumbnails;
pub mod upload_key;

use utoipa_actix_web::service_config::ServiceConfig;

pub use storage::remove_stray_files;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(handlers::download_image);
}

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::upload_product_image)
        .service(handlers::reorder_product_images)
        .service(handlers::delete_product_image);
}
