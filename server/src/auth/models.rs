use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::customers::models::CustomerStatus;
use crate::database::RecordSource;
use crate::error::{ApiError, ApiResult};
use crate::time::Timestamp;
use crate::users::models::Role;

/// One sign-in. Its tokens stop working as soon as its row is deleted.
#[derive(Clone, Debug, sqlx::FromRow)]
pub struct AuthSession {
    pub id: String,
    #[sqlx(json)]
    pub account: Account,
    pub last_used_at: Timestamp,
}

#[derive(Clone, Debug, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Account {
    Staff(StaffUser),
    Customer(CustomerUser),
}

impl Account {
    pub fn id(&self) -> AccountId {
        match self {
            Self::Staff(user) => AccountId::Staff(user.id),
            Self::Customer(customer) => AccountId::Customer(customer.id),
        }
    }

    pub fn name(&self) -> &str {
        match self {
            Self::Staff(user) => &user.username,
            Self::Customer(customer) => &customer.name,
        }
    }
}

/// Maps to a pair of `user_id` and `customer_id` columns, of which exactly one is set.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum AccountId {
    Staff(i64),
    Customer(i64),
}

impl AccountId {
    pub fn user_id(self) -> Option<i64> {
        match self {
            Self::Staff(id) => Some(id),
            Self::Customer(_) => None,
        }
    }

    pub fn customer_id(self) -> Option<i64> {
        match self {
            Self::Staff(_) => None,
            Self::Customer(id) => Some(id),
        }
    }
}

/// The signed-in administrator or store manager.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[schema(as = StaffProfile)]
pub struct StaffUser {
    pub id: i64,
    pub username: String,
    pub email: String,
    pub role: Role,
}

/// The signed-in administrator.
pub struct AdminUser(pub StaffUser);

/// The signed-in customer, who may still be pending.
#[derive(Clone, Debug, Deserialize)]
pub struct CustomerUser {
    pub id: i64,
    pub name: String,
    pub status: CustomerStatus,
}

impl CustomerUser {
    /// Reports another customer's record exactly like a missing one.
    pub fn check_ownership(&self, source: &RecordSource, owner_id: i64) -> ApiResult<()> {
        if owner_id == self.id {
            Ok(())
        } else {
            Err(ApiError::NotFound(source.record_name))
        }
    }
}

/// The signed-in customer, once activated. Prices, carts and orders demand it.
pub struct ActiveCustomer(pub CustomerUser);

#[derive(PartialEq, sqlx::FromRow)]
pub struct StaffCredentials {
    pub id: i64,
    pub email: String,
    pub role: Role,
    pub password_hash: String,
    pub two_factor_enabled: bool,
}

#[derive(PartialEq, sqlx::FromRow)]
pub struct CustomerCredentials {
    pub id: i64,
    pub email: String,
    pub password_hash: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoginRequest {
    pub username: String,
    /// Accepted with or without its spaces.
    pub application_password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct VerificationRequest {
    /// The six digits of the email.
    pub code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoginResponse {
    /// With `twoFactorRequired`, valid only for `POST /auth/verify`.
    pub token: String,
    pub role: Role,
    pub two_factor_required: bool,
    /// Valid only for `POST /auth/logout`, so a client may keep it after an offline sign-out.
    pub revocation_token: String,
}
