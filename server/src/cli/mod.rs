//! The `granel-server` command line.

mod user;

use std::sync::Arc;

use clap::{Parser, Subcommand};
use tracing_subscriber::EnvFilter;

use crate::config::Config;
use crate::openapi::build_openapi;
use crate::server::ApiServer;
use crate::time::SystemClock;

const DEFAULT_LOG_FILTER: &str = "info,tokio_cron_scheduler=warn";

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Run the API
    Serve,
    /// Manage staff accounts
    #[command(subcommand)]
    User(user::UserCommand),
    /// Print the OpenAPI document
    Openapi,
}

impl Cli {
    pub async fn run_command(self) -> anyhow::Result<()> {
        match self.command {
            Command::Serve => run_server(Config::from_env()?).await,
            Command::User(command) => user::run_command(command, &Config::from_env()?).await,
            Command::Openapi => {
                println!("{}", build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}

async fn run_server(config: Config) -> anyhow::Result<()> {
    tracing_subscriber::fmt()
        .json()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_writer(std::io::stderr)
        .init();
    let server = ApiServer::bind(config, Arc::new(SystemClock)).await?;
    tracing::info!(address = %server.address, "listening");
    server.run_until_stopped().await
}
