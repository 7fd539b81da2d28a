//! Notifications. A business transaction writes them through the [`Outbox`]; the stream, the push
//! relay and the email fallback each deliver them from the database, so a restart loses none.

mod acknowledgements;
mod email_fallback;
pub mod events;
mod handlers;
mod inbox;
pub mod models;
mod outbox;
mod preferences;
pub mod relay;
mod requests;
pub mod retention;
pub mod stream;
mod text;

use std::sync::Arc;

use tokio::task::JoinSet;
use utoipa_actix_web::service_config::ServiceConfig;

pub use events::Event;
pub use outbox::{Outbox, Recipients};
pub use stream::StreamHub;

use crate::state::AppState;

/// Starts the relay senders and the email fallback. Dropping the result stops them.
pub fn spawn_delivery_tasks(state: Arc<AppState>) -> anyhow::Result<JoinSet<()>> {
    let mut tasks = JoinSet::new();
    relay::spawn_senders(&state, &mut tasks)?;
    tasks.spawn(email_fallback::run_email_fallback(state));
    Ok(tasks)
}

/// The stream takes its token in its first frame.
pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(stream::open_stream);
}

pub fn configure_customer_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_customer_notifications)
        .service(handlers::mark_customer_notifications_read);
}

pub fn configure_staff_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_notifications)
        .service(handlers::get_notification_summary)
        .service(handlers::mark_notifications_read)
        .service(handlers::acknowledge_notifications)
        .service(handlers::get_notification_preferences)
        .service(handlers::update_notification_preferences)
        .service(handlers::send_test_notification)
        .service(handlers::get_delivery_status);
}
