//! Exchanges a password, and for some staff an emailed code, for an auth session.

use super::codes::{CodeSubject, consume_code, issue_code, send_code_email};
use super::models::{AccountId, LoginRequest, LoginResponse, StaffCredentials, StaffUser};
use super::passwords::{normalize_application_password, verify_password};
use super::queries;
use super::tokens::TokenPurpose;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;
use crate::users::models::Role;

/// With two-step verification, no access token is ever signed for the session that this creates.
pub async fn sign_in_staff(
    state: &AppState,
    address: ClientAddress,
    request: LoginRequest,
    language: Language,
) -> ApiResult<LoginResponse> {
    let staff = verify_staff_credentials(state, address, &request).await?;

    let mut transaction = state.database.begin_write().await?;
    // The account may have been reset or disabled while its password was being verified.
    let current_credentials =
        queries::find_staff_credentials(transaction.connection(), &request.username).await?;
    if current_credentials.as_ref() != Some(&staff) {
        return Err(ApiError::InvalidCredentials);
    }
    let session_id = queries::insert_session(&mut transaction, AccountId::Staff(staff.id)).await?;
    if !staff.two_factor_enabled {
        transaction.commit().await?;
        return build_login_response(state, &session_id, staff.role, TokenPurpose::Access);
    }

    let subject = CodeSubject::SignIn {
        user_id: staff.id,
        session_id: &session_id,
    };
    let code = issue_code(&mut transaction, &state.token_signer, subject).await?;
    transaction.commit().await?;
    send_code_email(state, subject, &staff.email, &code, language).await?;
    build_login_response(state, &session_id, staff.role, TokenPurpose::Verification)
}

/// Replaces the session that awaits `code` with one that has an access token.
pub async fn verify_sign_in(
    state: &AppState,
    user: &StaffUser,
    session_id: &str,
    code: &str,
) -> ApiResult<LoginResponse> {
    let mut transaction = state.database.begin_write().await?;
    let now = transaction.now();
    // The session may have ended while this request waited for the write lock.
    queries::find_active_session(transaction.connection(), session_id, now)
        .await?
        .ok_or(ApiError::Unauthorized)?;
    let subject = CodeSubject::SignIn {
        user_id: user.id,
        session_id,
    };
    let mut transaction = consume_code(transaction, &state.token_signer, subject, code).await?;
    queries::delete_session(&mut transaction, session_id).await?;
    let session_id = queries::insert_session(&mut transaction, AccountId::Staff(user.id)).await?;
    transaction.commit().await?;
    build_login_response(state, &session_id, user.role, TokenPurpose::Access)
}

/// Returns the new session's token. A pending customer can sign in.
pub async fn sign_in_customer(
    state: &AppState,
    address: ClientAddress,
    email: &str,
    password: String,
) -> ApiResult<String> {
    let credentials = queries::find_customer_credentials(state.database.reader(), email).await?;
    let password_hash = credentials
        .as_ref()
        .and_then(|customer| customer.password_hash.clone());
    check_password(state, address, email, password, password_hash).await?;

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

/// Runs the same queries and one hash, whether `username` names staff, a customer or no account.
async fn verify_staff_credentials(
    state: &AppState,
    address: ClientAddress,
    request: &LoginRequest,
) -> ApiResult<StaffCredentials> {
    let username = &request.username;
    let password = &request.application_password;
    let staff = queries::find_staff_credentials(state.database.reader(), username).await?;
    let customer = queries::find_customer_credentials(state.database.reader(), username).await?;
    let (password, password_hash) = match &staff {
        Some(staff) => (
            normalize_application_password(password),
            Some(staff.password_hash.clone()),
        ),
        None => (
            password.clone(),
            customer.and_then(|customer| customer.password_hash),
        ),
    };
    check_password(state, address, username, password, password_hash).await?;
    staff.ok_or(ApiError::RoleNotAllowed)
}

/// Both sign-in routes share one count, since both confirm a customer's correct password.
async fn check_password(
    state: &AppState,
    address: ClientAddress,
    account_name: &str,
    password: String,
    password_hash: Option<String>,
) -> ApiResult<()> {
    let limiter = &state.sign_in_limiter;
    let permit = limiter.acquire_permit(address, Some(account_name)).await?;
    if verify_password(password, password_hash).await? {
        return Ok(());
    }
    permit.record_attempt();
    Err(ApiError::InvalidCredentials)
}

fn build_login_response(
    state: &AppState,
    session_id: &str,
    role: Role,
    purpose: TokenPurpose,
) -> ApiResult<LoginResponse> {
    let signer = &state.token_signer;
    Ok(LoginResponse {
        token: signer.sign_token(session_id, purpose)?,
        role,
        two_factor_required: purpose == TokenPurpose::Verification,
        revocation_token: signer.sign_token(session_id, TokenPurpose::Revocation)?,
    })
}
