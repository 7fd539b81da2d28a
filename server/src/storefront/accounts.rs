use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};

use super::models::{CustomerLoginResponse, CustomerProfile};
use super::requests::{
    CustomerLoginRequest, CustomerRegistration, PasswordResetConfirmation, PasswordResetRequest,
};
use crate::auth::passwords::hash_password;
use crate::auth::{CustomerUser, password_reset, sign_in};
use crate::customers;
use crate::customers::models::Customer;
use crate::customers::queries::CUSTOMERS;
use crate::error::ApiResult;
use crate::http::JsonBody;
use crate::language::Language;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;
use crate::validation::validate_email;

/// Sign up as a customer
///
/// The account is pending until staff activate it. An email that is already on file is a 422.
#[utoipa::path(
    tag = "storefront",
    request_body = CustomerRegistration,
    responses((status = CREATED, body = CustomerProfile))
)]
#[post("/storefront/register")]
pub async fn register_customer(
    state: Data<AppState>,
    address: ClientAddress,
    JsonBody(request): JsonBody<CustomerRegistration>,
) -> ApiResult<HttpResponse> {
    state.self_service_limiter.count_request(address).await?;
    request.validate_fields().into_result()?;
    let new_customer = request.to_new_customer();
    let password_hash = hash_password(request.password).await?;
    let customer =
        customers::service::register_customer(&state, new_customer, &password_hash).await?;
    Ok(HttpResponse::Created().json(CustomerProfile::from(customer)))
}

/// Sign in as a customer
#[utoipa::path(
    tag = "storefront",
    request_body = CustomerLoginRequest,
    responses((status = OK, body = CustomerLoginResponse))
)]
#[post("/storefront/login")]
pub async fn sign_in_customer(
    state: Data<AppState>,
    address: ClientAddress,
    JsonBody(request): JsonBody<CustomerLoginRequest>,
) -> ApiResult<Json<CustomerLoginResponse>> {
    let token =
        sign_in::sign_in_customer(&state, address, &request.email, request.password).await?;
    Ok(Json(CustomerLoginResponse { token }))
}

/// Request a password reset code
///
/// Emails a six-digit code, in the language of `Accept-Language`, if a customer has this email. The
/// reply is the same if none has. A store without mail settings answers 503 `mail_unavailable`.
#[utoipa::path(
    tag = "storefront",
    request_body = PasswordResetRequest,
    responses((status = NO_CONTENT))
)]
#[post("/storefront/password-reset")]
pub async fn request_password_reset(
    state: Data<AppState>,
    address: ClientAddress,
    language: Language,
    JsonBody(mut request): JsonBody<PasswordResetRequest>,
) -> ApiResult<HttpResponse> {
    validate_email(&mut request.email).map_err(|violation| violation.into_api_error("email"))?;
    password_reset::request_reset(state.into_inner(), address, request.email, language).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Set a password with an emailed code
///
/// Ends every token of the customer. An incorrect, used or expired code is 422 `invalid_code`;
/// after five for one email in 15 minutes, the answer is 429 with `Retry-After`.
#[utoipa::path(
    tag = "storefront",
    request_body = PasswordResetConfirmation,
    responses((status = NO_CONTENT))
)]
#[post("/storefront/password-reset/confirm")]
pub async fn confirm_password_reset(
    state: Data<AppState>,
    address: ClientAddress,
    JsonBody(mut request): JsonBody<PasswordResetConfirmation>,
) -> ApiResult<HttpResponse> {
    request.validate_fields().into_result()?;
    password_reset::confirm_reset(
        &state,
        address,
        &request.email,
        &request.code,
        request.password,
    )
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Get the signed-in customer
#[utoipa::path(tag = "storefront", responses((status = OK, body = CustomerProfile)))]
#[get("/storefront/me")]
pub async fn get_customer_profile(
    state: Data<AppState>,
    customer: CustomerUser,
) -> ApiResult<Json<CustomerProfile>> {
    let customer: Customer = CUSTOMERS
        .get_record(state.database.reader(), customer.id)
        .await?;
    Ok(Json(customer.into()))
}
