//! Pushes to closed apps, through a self-hosted relay that speaks the gorush protocol.

mod gorush;
mod queries;
mod sender;

use std::sync::Arc;

use tokio::task::JoinSet;

pub use sender::calculate_retry_delay;

use super::models::PushChannel;
use crate::state::AppState;

/// Each channel has its own sender, so a broadcast or many sign-ups never delay an order alert.
pub fn spawn_senders(state: &Arc<AppState>, tasks: &mut JoinSet<()>) -> anyhow::Result<()> {
    let Some(base_url) = &state.config.push_relay_url else {
        return Ok(());
    };
    let client = gorush::RelayClient::new(base_url, &state.config)?;
    for channel in PushChannel::ALL {
        let sender = sender::RelaySender::new(state.clone(), client.clone(), channel);
        tasks.spawn(sender.run_until_aborted());
    }
    Ok(())
}
