use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};

use super::models::{CustomerLoginResponse, CustomerProfile};
use super::requests::{CustomerLoginRequest, CustomerRegistration};
use crate::auth::passwords::hash_password;
use crate::auth::{self, CustomerUser};
use crate::customers;
use crate::customers::models::Customer;
use crate::customers::queries::CUSTOMERS;
use crate::error::ApiResult;
use crate::http::JsonBody;
use crate::state::AppState;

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
    JsonBody(request): JsonBody<CustomerRegistration>,
) -> ApiResult<HttpResponse> {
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
    JsonBody(request): JsonBody<CustomerLoginRequest>,
) -> ApiResult<Json<CustomerLoginResponse>> {
    let token = auth::service::sign_in_customer(&state, &request.email, request.password).await?;
    Ok(Json(CustomerLoginResponse { token }))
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
