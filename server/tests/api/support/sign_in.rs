use serde_json::json;

use super::*;

/// A store with mail, and the administrator `marta`, who has two-step verification.
pub struct TwoFactorStore {
    pub server: TestServer,
    pub smtp: SmtpStandIn,
    pub password: String,
}

/// A sign-in that awaits its emailed `code`.
pub struct PendingSignIn {
    pub client: ApiClient,
    pub code: String,
}

pub async fn create_two_factor_store() -> TwoFactorStore {
    let (server, smtp) = spawn_server_with_mail().await;
    TwoFactorStore {
        password: server.create_two_factor_user("marta").await,
        server,
        smtp,
    }
}

impl TwoFactorStore {
    pub async fn send_login(&self) -> Reply {
        self.server
            .anonymous
            .send_login("marta", &self.password)
            .await
    }

    pub async fn begin_sign_in(&self) -> PendingSignIn {
        PendingSignIn {
            client: self.server.anonymous.sign_in("marta", &self.password).await,
            code: self.smtp.list_emails().last().unwrap().extract_code(),
        }
    }
}

impl PendingSignIn {
    pub async fn send_code(&self, code: &str) -> Reply {
        self.client
            .post("/auth/verify", json!({ "code": code }))
            .await
    }

    pub async fn send_correct_code(&self) -> Reply {
        self.send_code(&self.code).await
    }

    /// Expects each to be refused as `invalid_code`.
    pub async fn send_incorrect_codes(&self, attempt_count: usize) {
        for _ in 0..attempt_count {
            let reply = self.send_code(build_incorrect_code(&self.code)).await;
            reply.expect_problem(422, "invalid_code");
        }
    }
}

/// A customer's requests.
impl ApiClient {
    pub async fn send_customer_login(&self, email: &str, password: &str) -> Reply {
        let body = json!({ "email": email, "password": password });
        self.post("/storefront/login", body).await
    }

    pub async fn request_password_reset(&self, email: &str) -> Reply {
        let body = json!({ "email": email });
        self.post("/storefront/password-reset", body).await
    }

    pub async fn confirm_password_reset(&self, email: &str, code: &str, password: &str) -> Reply {
        let body = json!({ "email": email, "code": code, "password": password });
        self.post("/storefront/password-reset/confirm", body).await
    }
}
