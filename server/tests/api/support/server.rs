use std::sync::Arc;
use std::time::Duration;

use actix_web::dev::ServerHandle;
use actix_web::rt::System;
use actix_web::web::Data;
use chrono::TimeDelta;
use granel_server::auth::AccountId;
use granel_server::auth::queries::insert_session;
use granel_server::auth::tokens::TokenPurpose;
use granel_server::config::Config;
use granel_server::server::ApiServer;
use granel_server::state::AppState;
use granel_server::users::models::{NewUser, Role};
use granel_server::users::service::create_user;
use sqlx::AssertSqlSafe;
use tempfile::TempDir;
use tokio::sync::oneshot;

use super::{ApiClient, SmtpStandIn, TestClock, spawn_smtp_server, wait_until};

pub const DELIVERY_POLL_INTERVAL: Duration = Duration::from_millis(20);

/// An empty store in this process, on a real SQLite file and a free port. Stops when dropped.
pub struct TestServer {
    pub anonymous: ApiClient,
    /// Signed in as the administrator `admin`.
    pub admin: ApiClient,
    pub clock: Arc<TestClock>,
    pub state: Data<AppState>,
    pub data_directory: TempDir,
    handle: ServerHandle,
}

pub async fn spawn_test_server() -> TestServer {
    spawn_configured_server(|_| {}).await
}

pub async fn spawn_server_with_mail() -> (TestServer, SmtpStandIn) {
    let smtp = spawn_smtp_server().await;
    let server =
        spawn_configured_server(|config| config.mail = Some(smtp.build_mail_config())).await;
    (server, smtp)
}

pub async fn spawn_configured_server(configure: impl FnOnce(&mut Config)) -> TestServer {
    let data_directory = TempDir::new().unwrap();
    let mut config = Config::from_variables(|_| None).unwrap();
    config.data_directory = data_directory.path().to_owned();
    config.bind_address.set_port(0);
    config.timings.delivery_poll_interval = DELIVERY_POLL_INTERVAL;
    configure(&mut config);
    // Prints the cause of a 500. Only the first call in the process installs the subscriber.
    let _ = tracing_subscriber::fmt()
        .with_env_filter("error")
        .with_test_writer()
        .try_init();

    let clock = Arc::new(TestClock::default());
    let (anonymous, state, handle) = spawn_server_thread(config, clock.clone()).await;
    let mut server = TestServer {
        admin: anonymous.clone(),
        anonymous,
        clock,
        state,
        data_directory,
        handle,
    };
    server.admin = server.create_staff_client("admin", Role::Admin).await;
    server
}

/// Returns a client without a token, and the server's state and handle.
async fn spawn_server_thread(
    config: Config,
    clock: Arc<TestClock>,
) -> (ApiClient, Data<AppState>, ServerHandle) {
    let (sender, receiver) = oneshot::channel();
    std::thread::spawn(move || {
        System::new().block_on(async {
            let server = ApiServer::bind(config, clock).await.unwrap();
            let _ = sender.send((server.address, server.state.clone(), server.handle()));
            server.run_until_stopped().await.unwrap();
        });
    });
    let (address, state, handle) = receiver.await.unwrap();
    (ApiClient::new(format!("http://{address}")), state, handle)
}

impl TestServer {
    /// Stops the server, advances the clock by `downtime`, and starts it again on a new port.
    pub async fn restart_after(&mut self, downtime: TimeDelta) {
        self.handle.stop(false).await;
        self.state.database.close().await;
        self.clock.advance_time(downtime);
        (self.anonymous, self.state, self.handle) =
            spawn_server_thread(self.state.config.clone(), self.clock.clone()).await;
        self.admin.base_url = self.anonymous.base_url.clone();
    }

    /// Waits until the SQL expression `condition` is true in the server's database.
    pub async fn wait_for_condition(&self, condition: &str) {
        wait_until(condition, async || {
            let query = sqlx::query_scalar(AssertSqlSafe(format!("SELECT {condition}")));
            query.fetch_one(self.state.database.reader()).await.unwrap()
        })
        .await;
    }

    /// Creates a user whose email is `{username}@example.com`. Returns the application password.
    pub async fn create_user(&self, username: &str, role: Role) -> String {
        self.insert_user(username, role, false).await
    }

    /// Like [`Self::create_user`], for an administrator with two-step verification.
    pub async fn create_two_factor_user(&self, username: &str) -> String {
        self.insert_user(username, Role::Admin, true).await
    }

    async fn insert_user(&self, username: &str, role: Role, two_factor: bool) -> String {
        let user = NewUser {
            username: username.to_owned(),
            email: format!("{username}@example.com"),
            role,
            two_factor,
        };
        create_user(&self.state.database, user).await.unwrap()
    }

    /// Creates a user and signs in as that user.
    pub async fn create_staff_client(&self, username: &str, role: Role) -> ApiClient {
        let password = self.create_user(username, role).await;
        self.anonymous.sign_in(username, &password).await
    }

    /// Opens a session for an existing customer, who needs no password.
    pub async fn create_customer_client(&self, customer_id: i64) -> ApiClient {
        self.create_session(AccountId::Customer(customer_id)).await
    }

    /// Opens another session for `admin`, as on a second phone.
    pub async fn create_admin_session(&self) -> ApiClient {
        self.create_session(AccountId::Staff(1)).await
    }

    async fn create_session(&self, account_id: AccountId) -> ApiClient {
        let mut transaction = self.state.database.begin_write().await.unwrap();
        let session_id = insert_session(&mut transaction, account_id).await.unwrap();
        transaction.commit().await.unwrap();
        let token = self
            .state
            .token_signer
            .sign_token(&session_id, TokenPurpose::Access);
        self.anonymous.with_token(&token.unwrap())
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        // `stop` sends its command at once; the future only reports completion.
        drop(self.handle.stop(false));
    }
}
