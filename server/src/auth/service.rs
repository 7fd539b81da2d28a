use chrono::TimeDelta;

use super::models::{AccountId, AuthSession, LoginRequest, LoginResponse, StaffCredentials};
use super::passwords::{normalize_application_password, verify_password};
use super::tokens::TokenPurpose;
use super::{Access, queries};
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const SESSION_RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

pub async fn sign_in_staff(state: &AppState, request: LoginRequest) -> ApiResult<LoginResponse> {
    let credentials = verify_staff_credentials(&state.database, &request).await?;
    if credentials.two_factor_enabled {
        // The second step is never skipped: without an emailed code there is no session.
        return Err(ApiError::MailUnavailable);
    }

    let mut transaction = state.database.begin_write().await?;
    // The account may have been reset or disabled while its password was being verified.
    let current_credentials =
        queries::find_staff_credentials(transaction.connection(), &request.username).await?;
    if current_credentials.as_ref() != Some(&credentials) {
        return Err(ApiError::InvalidCredentials);
    }
    let session_id =
        queries::insert_session(&mut transaction, AccountId::Staff(credentials.id)).await?;
    transaction.commit().await?;

    let signer = &state.token_signer;
    Ok(LoginResponse {
        token: signer.sign_token(&session_id, TokenPurpose::Access)?,
        role: credentials.role,
        two_factor_required: false,
        revocation_token: signer.sign_token(&session_id, TokenPurpose::Revocation)?,
    })
}

/// Computes exactly one hash, whether `username` names staff, a customer or no account.
async fn verify_staff_credentials(
    database: &Database,
    request: &LoginRequest,
) -> ApiResult<StaffCredentials> {
    let LoginRequest {
        username,
        application_password,
    } = request;
    if let Some(staff) = queries::find_staff_credentials(database.reader(), username).await? {
        let password = normalize_application_password(application_password);
        let is_valid = verify_password(password, Some(staff.password_hash.clone())).await?;
        return is_valid
            .then_some(staff)
            .ok_or(ApiError::InvalidCredentials);
    }
    let customer = queries::find_customer_credentials(database.reader(), username).await?;
    let password_hash = customer.and_then(|customer| customer.password_hash);
    if verify_password(application_password.clone(), password_hash).await? {
        Err(ApiError::RoleNotAllowed)
    } else {
        Err(ApiError::InvalidCredentials)
    }
}

/// Returns the new session's token. A pending customer can sign in.
pub async fn sign_in_customer(
    state: &AppState,
    email: &str,
    password: String,
) -> ApiResult<String> {
    let credentials = queries::find_customer_credentials(state.database.reader(), email).await?;
    let password_hash = credentials
        .as_ref()
        .and_then(|customer| customer.password_hash.clone());
    if !verify_password(password, password_hash).await? {
        return Err(ApiError::InvalidCredentials);
    }

    let mut transaction = state.database.begin_write().await?;
    // The email or the password may have changed while the password was being verified.
    let customer = queries::find_customer_credentials(transaction.connection(), email)
        .await?
        .filter(|current_credentials| Some(current_credentials) == credentials.as_ref())
        .ok_or(ApiError::InvalidCredentials)?;
    let session_id =
        queries::insert_session(&mut transaction, AccountId::Customer(customer.id)).await?;
    transaction.commit().await?;
    Ok(state
        .token_signer
        .sign_token(&session_id, TokenPurpose::Access)?)
}

/// Resolves `token` to its session: 401 if it is not valid, 403 if its account lacks `access`.
pub async fn authenticate_token(
    state: &AppState,
    token: &str,
    access: Access,
) -> ApiResult<AuthSession> {
    let claims = state
        .token_signer
        .verify_token(token)
        .filter(|claims| access.accepts_purpose(claims.purpose))
        .ok_or(ApiError::Unauthorized)?;
    let now = state.clock.now();
    let session = queries::find_active_session(state.database.reader(), &claims.session_id, now)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    if !access.accepts_account(&session.account) {
        return Err(ApiError::Forbidden);
    }
    if session.last_used_at + SESSION_RENEWAL_INTERVAL <= now {
        // In its own task, so that a read never waits for the write lock.
        let database = state.database.clone();
        tokio::spawn(async move {
            if let Err(error) = renew_session(&database, &claims.session_id).await {
                tracing::warn!(?error, "cannot renew the auth session");
            }
        });
    }
    Ok(session)
}

async fn renew_session(database: &Database, session_id: &str) -> ApiResult<()> {
    let mut transaction = database.begin_write().await?;
    queries::update_last_used_at(&mut transaction, session_id).await?;
    transaction.commit().await
}

pub async fn end_session(database: &Database, session_id: &str) -> ApiResult<()> {
    let mut transaction = database.begin_write().await?;
    queries::delete_session(&mut transaction, session_id).await?;
    transaction.commit().await
}
