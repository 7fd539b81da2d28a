use std::sync::Arc;

use anyhow::{Context, Result};
use clap::{Args, Subcommand};

use crate::config::Config;
use crate::database::Database;
use crate::time::SystemClock;
use crate::users::models::{NewUser, UserPatch, UserSummary};
use crate::users::{queries, service};

#[derive(Subcommand)]
pub enum UserCommand {
    /// Create a staff account and print its application password
    Create(NewUser),
    /// List the staff accounts
    List,
    /// Change an account's email, role or two-step verification, or enable it again
    Update {
        #[command(flatten)]
        selector: UserSelector,
        #[command(flatten)]
        patch: UserPatch,
    },
    /// Print a new application password, and sign the account out on every device
    ResetPassword(UserSelector),
    /// Sign the account out on every device, and refuse its sign-ins
    Disable(UserSelector),
}

#[derive(Args)]
pub struct UserSelector {
    /// The account to change
    #[arg(long)]
    username: String,
}

impl UserSelector {
    async fn get_user_id(&self, database: &Database) -> Result<i64> {
        queries::find_user_id(database.reader(), &self.username)
            .await?
            .with_context(|| format!("no account has the username {:?}", self.username))
    }
}

pub async fn run_command(command: UserCommand, config: &Config) -> Result<()> {
    let clock = Arc::new(SystemClock);
    let database = match command {
        UserCommand::Create(_) => Database::open(config, clock).await?,
        _ => Database::open_existing(config, clock).await?,
    };
    let result = apply_command(command, &database).await;
    database.close().await;
    println!("{}", result?);
    Ok(())
}

/// Returns the text to print. A password is its last line, for scripts.
async fn apply_command(command: UserCommand, database: &Database) -> Result<String> {
    Ok(match command {
        UserCommand::Create(user) => {
            let password = service::create_user(database, user).await?;
            format!("Account created. Its application password is shown only once:\n{password}")
        }
        UserCommand::List => format_user_table(&queries::list_users(database.reader()).await?),
        UserCommand::Update { selector, patch } => {
            service::update_user(database, selector.get_user_id(database).await?, patch).await?;
            "Account updated.".to_owned()
        }
        UserCommand::ResetPassword(selector) => {
            let user_id = selector.get_user_id(database).await?;
            let password = service::reset_password(database, user_id).await?;
            format!("Account signed out. Its new password is shown only once:\n{password}")
        }
        UserCommand::Disable(selector) => {
            service::disable_user(database, selector.get_user_id(database).await?).await?;
            "Account disabled and signed out.".to_owned()
        }
    })
}

fn format_user_table(users: &[UserSummary]) -> String {
    let mut rows = vec![["USERNAME", "EMAIL", "ROLE", "TWO-FACTOR", "STATUS"]];
    for user in users {
        let two_factor = if user.two_factor_enabled { "on" } else { "off" };
        let status = if user.disabled { "disabled" } else { "enabled" };
        rows.push([&user.username, &user.email, &user.role, two_factor, status]);
    }
    let [username_width, email_width] = [0, 1].map(|column_index| {
        let widths = rows.iter().map(|row| row[column_index].chars().count());
        widths.max().unwrap_or_default()
    });
    let lines: Vec<String> = rows
        .iter()
        .map(|[username, email, role, two_factor, status]| {
            let identity = format!("{username:username_width$}  {email:email_width$}");
            format!("{identity}  {role:12}  {two_factor:10}  {status}")
        })
        .collect();
    lines.join("\n")
}
