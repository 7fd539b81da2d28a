//! Slider banners for the shop's app and website.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_public_routes(_config: &mut ServiceConfig) {}

pub fn configure_staff_routes(_config: &mut ServiceConfig) {}

pub fn configure_admin_routes(_config: &mut ServiceConfig) {}
