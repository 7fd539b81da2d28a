//! Sign-in, auth sessions and authorization, for staff and for customers.

mod access;
pub mod codes;
mod extractors;
mod handlers;
pub mod models;
pub mod password_reset;
pub mod passwords;
pub mod queries;
pub mod service;
pub mod sign_in;
pub mod tokens;

use utoipa_actix_web::service_config::ServiceConfig;

pub use access::{Access, authorize_request};
pub use models::{
    Account, AccountId, ActiveCustomer, AdminUser, AuthSession, CustomerUser, StaffUser,
};

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(handlers::sign_in_staff);
}

pub fn configure_verification_routes(config: &mut ServiceConfig) {
    config.service(handlers::verify_sign_in);
}

pub fn configure_sign_out_routes(config: &mut ServiceConfig) {
    config.service(handlers::sign_out_staff);
}

pub fn configure_customer_routes(config: &mut ServiceConfig) {
    config.service(handlers::sign_out_customer);
}

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config.service(handlers::get_profile);
}
