use clap::Parser;
use granel_server::cli::Cli;

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    Cli::parse().run_command().await
}
