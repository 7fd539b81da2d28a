use std::sync::Arc;

use crate::auth::tokens::TokenSigner;
use crate::config::Config;
use crate::database::Database;
use crate::mail::Mailer;
use crate::notifications::{Outbox, StreamHub};
use crate::time::Clock;

/// What handlers and background tasks share.
pub struct AppState {
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub database: Database,
    pub token_signer: TokenSigner,
    /// `None` without `GRANEL_SMTP_URL`.
    pub mailer: Option<Mailer>,
    pub outbox: Outbox,
    pub stream_hub: StreamHub,
}

impl AppState {
    pub async fn open(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let timings = config.timings;
        let database = Database::open(&config, clock.clone()).await?;
        let mailer = config
            .mail
            .as_ref()
            .map(|mail| Mailer::new(mail, timings.mail_timeout));
        Ok(Self {
            token_signer: TokenSigner::load_or_create(&config.data_directory)?,
            mailer: mailer.transpose()?,
            outbox: Outbox::new(&config),
            stream_hub: StreamHub::start(
                database.clone(),
                clock.clone(),
                timings.heartbeat_interval,
            ),
            config,
            clock,
            database,
        })
    }
}
