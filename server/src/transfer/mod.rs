//! Import from and export to spreadsheets.

mod category_path;
mod columns;
mod export;
mod handlers;
mod import;
mod job;
mod labels;
mod models;
mod name_index;
mod references;
mod table;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_admin_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::import_products)
        .service(handlers::import_customers)
        .service(handlers::export_products)
        .service(handlers::export_customers)
        .service(handlers::export_orders);
}
