//! PDF documents, kept per brand.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_customer_routes(_config: &mut ServiceConfig) {}

pub fn configure_staff_or_customer_routes(_config: &mut ServiceConfig) {}

pub fn configure_staff_routes(_config: &mut ServiceConfig) {}

pub fn configure_admin_routes(_config: &mut ServiceConfig) {}
