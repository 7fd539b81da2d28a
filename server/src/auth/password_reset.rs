//! A customer's password reset. An email that is not on file gets a code too, which is never sent,
//! so each request does the same work and gets the same reply for any email.

use std::sync::Arc;

use super::codes::{CodeSubject, consume_code, issue_code, send_code_email};
use super::models::AccountId;
use super::passwords::hash_password;
use super::queries;
use crate::customers::queries::update_password_hash;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

pub async fn request_reset(
    state: Arc<AppState>,
    address: ClientAddress,
    email: String,
    language: Language,
) -> ApiResult<()> {
    state.self_service_limiter.count_request(address).await?;
    state.require_mailer()?;
    let mut transaction = state.database.begin_write().await?;
    let subject = CodeSubject::PasswordReset { email: &email };
    let code = issue_code(&mut transaction, &state.token_signer, subject).await?;
    transaction.commit().await?;

    // In its own task, so that the reply depends on neither the lookup nor the SMTP server.
    tokio::spawn(async move {
        if let Err(error) = send_code_to_customer(&state, &email, &code, language).await {
            tracing::warn!(?error, "cannot deliver the password reset code");
        }
    });
    Ok(())
}

/// Sends to the address on file: `email` may be another mailbox that has the same unique key.
async fn send_code_to_customer(
    state: &AppState,
    email: &str,
    code: &str,
    language: Language,
) -> ApiResult<()> {
    let subject = CodeSubject::PasswordReset { email };
    match queries::find_customer_credentials(state.database.reader(), email).await? {
        Some(customer) => send_code_email(state, subject, &customer.email, code, language).await,
        None => Ok(()),
    }
}

/// Sets the password, and ends the customer's sessions with their devices.
pub async fn confirm_reset(
    state: &AppState,
    address: ClientAddress,
    email: &str,
    code: &str,
    password: String,
) -> ApiResult<()> {
    let limiter = &state.self_service_limiter;
    let permit = limiter.acquire_permit(address, None).await?;
    let password_hash = hash_password(password).await?;
    match replace_password(state, email, code, &password_hash).await {
        // `code_expired` would reveal whether a reset was recently requested for `email`.
        Err(ApiError::InvalidCode | ApiError::CodeExpired) => {
            permit.record_attempt();
            Err(ApiError::InvalidCode)
        }
        result => result,
    }
}

async fn replace_password(
    state: &AppState,
    email: &str,
    code: &str,
    password_hash: &str,
) -> ApiResult<()> {
    let transaction = state.database.begin_write().await?;
    let subject = CodeSubject::PasswordReset { email };
    let mut transaction = consume_code(transaction, &state.token_signer, subject, code).await?;
    let customer = queries::find_customer_credentials(transaction.connection(), email)
        .await?
        .ok_or(ApiError::InvalidCode)?;
    update_password_hash(&mut transaction, customer.id, password_hash).await?;
    queries::delete_account_sessions(&mut transaction, AccountId::Customer(customer.id)).await?;
    transaction.commit().await
}
