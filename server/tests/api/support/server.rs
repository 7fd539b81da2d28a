use std::sync::Arc;

use actix_web::dev::ServerHandle;
use actix_web::rt::System;
use actix_web::web::Data;
use granel_server::auth::AccountId;
use granel_server::auth::queries::insert_session;
use granel_server::auth::tokens::TokenPurpose;
use granel_server::config::Config;
use granel_server::server::ApiServer;
use granel_server::state::AppState;
use granel_server::users::models::{NewUser, Role};
use granel_server::users::service::create_user;
use tempfile::TempDir;
use tokio::sync::oneshot;

use super::{ApiClient, TestClock};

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

pub async fn spawn_configured_server(configure: impl FnOnce(&mut Config)) -> TestServer {
    let data_directory = TempDir::new().unwrap();
    let mut config = Config::from_variables(|_| None).unwrap();
    config.data_directory = data_directory.path().to_owned();
    config.bind_address.set_port(0);
    configure(&mut config);
    // Prints the cause of a 500. Only the first call in the process installs the subscriber.
    let _ = tracing_subscriber::fmt()
        .with_env_filter("error")
        .with_test_writer()
        .try_init();

    let clock = Arc::new(TestClock::default());
    let server_clock = clock.clone();
    let (sender, receiver) = oneshot::channel();
    std::thread::spawn(move || {
        System::new().block_on(async {
            let server = ApiServer::bind(config, server_clock).await.unwrap();
            let _ = sender.send((server.address, server.state.clone(), server.handle()));
            server.run_until_stopped().await.unwrap();
        });
    });
    let (address, state, handle) = receiver.await.unwrap();

    let anonymous = ApiClient::new(format!("http://{address}"));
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

impl TestServer {
    /// Creates a user whose email is `{username}@example.com`. Returns the application password.
    pub async fn create_user(&self, username: &str, role: Role) -> String {
        let user = NewUser {
            username: username.to_owned(),
            email: format!("{username}@example.com"),
            role,
            two_factor: false,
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
        let mut transaction = self.state.database.begin_write().await.unwrap();
        let session_id = insert_session(&mut transaction, AccountId::Customer(customer_id))
            .await
            .unwrap();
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
