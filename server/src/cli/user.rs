use std::sync::Arc;

use clap::Subcommand;

use crate::config::Config;
use crate::database::Database;
use crate::time::SystemClock;
use crate::users::models::NewUser;
use crate::users::service::create_user;

#[derive(Subcommand)]
pub enum UserCommand {
    /// Create a staff account and print its application password
    Create(NewUser),
}

pub async fn run_command(command: UserCommand, config: &Config) -> anyhow::Result<()> {
    let database = Database::open(config, Arc::new(SystemClock)).await?;
    match command {
        UserCommand::Create(user) => {
            let password = create_user(&database, user).await?;
            println!("Account created. Its application password is shown only once:");
            println!("{password}");
        }
    }
    database.close().await;
    Ok(())
}
