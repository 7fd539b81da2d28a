use std::sync::Arc;

use crate::auth::tokens::TokenSigner;
use crate::config::Config;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::mail::Mailer;
use crate::notifications::{Outbox, StreamHub};
use crate::rate_limit::{RateLimiter, SELF_SERVICE_LIMIT, SIGN_IN_LIMIT};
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
    pub sign_in_limiter: RateLimiter,
    pub self_service_limiter: RateLimiter,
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
            sign_in_limiter: RateLimiter::new(SIGN_IN_LIMIT, clock.clone()),
            self_service_limiter: RateLimiter::new(SELF_SERVICE_LIMIT, clock.clone()),
            config,
            clock,
            database,
        })
    }

    /// Answers 503 `mail_unavailable` without `GRANEL_SMTP_URL`.
    pub fn require_mailer(&self) -> ApiResult<&Mailer> {
        self.mailer.as_ref().ok_or_else(|| {
            tracing::error!("cannot send email: GRANEL_SMTP_URL is not set");
            ApiError::MailUnavailable
        })
    }
}
