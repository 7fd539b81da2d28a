//! Binds the listener and assembles the Actix application.

use std::net::{SocketAddr, TcpListener};
use std::sync::Arc;
use std::time::Duration;

use actix_web::dev::{Server, ServerHandle};
use actix_web::middleware::{Compress, from_fn};
use actix_web::web::Data;
use actix_web::{App, HttpServer};
use anyhow::{Context, Result, ensure};
use rustls::pki_types::pem::PemObject;
use rustls::pki_types::{CertificateDer, PrivateKeyDer};
use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinSet;
use tokio_cron_scheduler::JobScheduler;

use crate::config::{Config, TlsConfig};
use crate::http::compression::{mark_uncompressed_reply, remove_identity_encoding};
use crate::http::router::mount_routes;
use crate::media::remove_stray_files;
use crate::middleware::{build_security_headers, log_request};
use crate::notifications::retention::start_retention_scheduler;
use crate::notifications::spawn_delivery_tasks;
use crate::push_messages::run_fan_out;
use crate::state::AppState;
use crate::time::Clock;

/// Long enough that a phone does not repeat the TLS handshake between two screens.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);

/// SQLite, hashing, compression and file work run on other threads, so more workers only cost memory.
const WORKER_COUNT: usize = 2;

pub struct ApiServer {
    pub address: SocketAddr,
    pub state: Data<AppState>,
    server: Server,
    delivery_tasks: JoinSet<()>,
    retention_scheduler: JobScheduler,
}

impl ApiServer {
    pub async fn bind(config: Config, clock: Arc<dyn Clock>) -> Result<Self> {
        let bind_address = config.bind_address;
        let tls_config = config.tls.as_ref().map(load_tls_config).transpose()?;
        ensure!(
            tls_config.is_some() || bind_address.ip().is_loopback(),
            "GRANEL_BIND_ADDRESS must be a loopback address unless GRANEL_TLS_CERT and \
             GRANEL_TLS_KEY are set, got {bind_address}"
        );
        let state = Data::new(AppState::open(config, clock).await?);
        let listener = TcpListener::bind(bind_address)
            .with_context(|| format!("cannot listen on GRANEL_BIND_ADDRESS {bind_address}"))?;
        let address = listener.local_addr()?;
        remove_stray_files(&state)
            .await
            .context("cannot clear the temporary files in GRANEL_DATA_DIR")?;

        let worker_state = state.clone();
        let server = HttpServer::new(move || {
            App::new()
                .app_data(worker_state.clone())
                .configure(mount_routes)
                .wrap(from_fn(mark_uncompressed_reply))
                .wrap(Compress::default())
                .wrap(from_fn(remove_identity_encoding))
                .wrap(build_security_headers())
                .wrap(from_fn(log_request))
        })
        .shutdown_signal(build_shutdown_signal(state.clone())?)
        .workers(WORKER_COUNT)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .tcp_nodelay(true);
        let server = match tls_config {
            Some(tls_config) => server.listen_rustls_0_23(listener, tls_config)?,
            None => server.listen(listener)?,
        };

        let mut delivery_tasks = spawn_delivery_tasks(state.clone().into_inner())?;
        delivery_tasks.spawn(run_fan_out(state.clone().into_inner()));
        Ok(Self {
            delivery_tasks,
            retention_scheduler: start_retention_scheduler(state.database.clone()).await?,
            address,
            state,
            server: server.run(),
        })
    }

    pub fn handle(&self) -> ServerHandle {
        self.server.handle()
    }

    /// Serves until SIGINT, SIGTERM or a stop through [`Self::handle`].
    pub async fn run_until_stopped(mut self) -> Result<()> {
        self.server.await?;
        self.delivery_tasks.shutdown().await;
        self.retention_scheduler.shutdown().await?;
        self.state.database.close().await;
        Ok(())
    }
}

/// The result completes on SIGINT or SIGTERM. It first closes the notification streams, for which
/// a graceful shutdown would otherwise wait.
fn build_shutdown_signal(state: Data<AppState>) -> Result<impl Future<Output = ()>> {
    let mut sigint = signal(SignalKind::interrupt())?;
    let mut sigterm = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = sigint.recv() => {}
            _ = sigterm.recv() => {}
        }
        state.stream_hub.close_streams();
    })
}

fn load_tls_config(tls: &TlsConfig) -> Result<rustls::ServerConfig> {
    let certificates: Vec<_> = CertificateDer::pem_file_iter(&tls.certificate_path)
        .and_then(Iterator::collect)
        .with_context(|| format!("cannot read GRANEL_TLS_CERT {:?}", tls.certificate_path))?;
    ensure!(
        !certificates.is_empty(),
        "GRANEL_TLS_CERT {:?} holds no PEM certificate",
        tls.certificate_path
    );
    let key = PrivateKeyDer::from_pem_file(&tls.key_path).with_context(|| {
        format!(
            "cannot read a PEM key from GRANEL_TLS_KEY {:?}",
            tls.key_path
        )
    })?;
    let provider = Arc::new(rustls::crypto::aws_lc_rs::default_provider());
    rustls::ServerConfig::builder_with_provider(provider)
        .with_safe_default_protocol_versions()?
        .with_no_client_auth()
        .with_single_cert(certificates, key)
        .context("GRANEL_TLS_CERT and GRANEL_TLS_KEY must be a matching certificate and key")
}
