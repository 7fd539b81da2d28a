//! Uploaded images and their thumbnails.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_public_routes(_config: &mut ServiceConfig) {}

pub fn configure_staff_routes(_config: &mut ServiceConfig) {}
