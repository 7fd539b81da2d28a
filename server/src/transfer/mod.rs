//! Import from and export to spreadsheets.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_admin_routes(_config: &mut ServiceConfig) {}
