//! Middleware that wraps every route.

mod request_log;
mod security_headers;

pub use request_log::log_request;
pub use security_headers::build_security_headers;
