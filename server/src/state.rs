use std::sync::Arc;

use crate::auth::tokens::TokenSigner;
use crate::config::Config;
use crate::database::Database;
use crate::time::Clock;

/// What handlers and background tasks share.
pub struct AppState {
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub database: Database,
    pub token_signer: TokenSigner,
}

impl AppState {
    pub async fn open(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let database = Database::open(&config, clock.clone()).await?;
        let token_signer = TokenSigner::load_or_create(&config.data_directory)?;
        Ok(Self {
            config,
            clock,
            database,
            token_signer,
        })
    }
}
