use clap::Parser;
use granel_server::cli::Cli;

/// glibc's allocator keeps the memory of a large import or export; jemalloc returns it.
#[cfg(target_os = "linux")]
#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    Cli::parse().run_command().await
}
