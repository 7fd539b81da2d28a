//! Hands the account that the middleware authorized to a handler.

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpMessage, HttpRequest};

use super::models::{Account, ActiveCustomer, AdminUser, AuthSession, CustomerUser, StaffUser};
use crate::customers::models::CustomerStatus;
use crate::error::{ApiError, ApiResult};
use crate::users::models::Role;

fn get_session(request: &HttpRequest) -> ApiResult<AuthSession> {
    request
        .extensions()
        .get()
        .cloned()
        .ok_or(ApiError::Unauthorized)
}

impl FromRequest for AuthSession {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_session(request))
    }
}

impl FromRequest for StaffUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(
            get_session(request).and_then(|session| match session.account {
                Account::Staff(user) => Ok(user),
                Account::Customer(_) => Err(ApiError::Forbidden),
            }),
        )
    }
}

impl FromRequest for AdminUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(
            get_session(request).and_then(|session| match session.account {
                Account::Staff(user) if user.role == Role::Admin => Ok(Self(user)),
                _ => Err(ApiError::Forbidden),
            }),
        )
    }
}

impl FromRequest for CustomerUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(
            get_session(request).and_then(|session| match session.account {
                Account::Customer(customer) => Ok(customer),
                Account::Staff(_) => Err(ApiError::Forbidden),
            }),
        )
    }
}

impl FromRequest for ActiveCustomer {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let customer = CustomerUser::from_request(request, payload).into_inner();
        ready(customer.and_then(|customer| match customer.status {
            CustomerStatus::Active => Ok(Self(customer)),
            CustomerStatus::Pending => Err(ApiError::AccountPending),
        }))
    }
}
