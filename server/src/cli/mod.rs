//! The `granel-server` command line.

mod backup;
mod serve;
mod user;

use std::path::PathBuf;

use clap::{Parser, Subcommand};

use crate::config::Config;
use crate::openapi::build_openapi;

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
    /// Copy the store, also while it runs, to a directory that can serve as GRANEL_DATA_DIR
    Backup {
        /// A new or empty directory
        directory: PathBuf,
    },
    /// Print the OpenAPI document
    Openapi,
}

impl Cli {
    pub async fn run_command(self) -> anyhow::Result<()> {
        match self.command {
            Command::Serve => serve::run_command(Config::from_env()?).await,
            Command::User(command) => user::run_command(command, &Config::from_env()?).await,
            Command::Backup { directory } => {
                backup::run_command(&directory, &Config::from_env()?).await
            }
            Command::Openapi => {
                println!("{}", build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}
