use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use crate::customers::models::{PaymentMethod, Zone};
use crate::customers::requests::NewCustomer;
use crate::money::Money;
use crate::orders::requests::{LineRequest, NewOrder};
use crate::products::models::ProductStatus;
use crate::products::requests::ProductFilter;
use crate::validation::{
    FieldErrorCode, FieldErrors, Violation, validate_email, validate_password,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerRegistration {
    pub name: String,
    pub company: String,
    pub email: String,
    /// From 8 to 200 characters.
    pub password: String,
    pub zone: Zone,
    pub phone: Option<String>,
    pub tax_id: Option<String>,
    pub address: Option<String>,
}

impl CustomerRegistration {
    pub fn validate_fields(&self) -> FieldErrors {
        let mut customer = self.to_new_customer();
        let mut errors = customer.validate_fields();
        if customer.email.is_none() {
            errors.add_violation(
                "email",
                Violation::new(FieldErrorCode::Required, "must not be blank"),
            );
        }
        errors.check_field("password", validate_password(&self.password));
        errors
    }

    /// Only staff set a customer's terms, so those fields take their defaults.
    pub fn to_new_customer(&self) -> NewCustomer {
        NewCustomer {
            name: self.name.clone(),
            company: self.company.clone(),
            email: Some(self.email.clone()),
            zone: self.zone,
            phone: self.phone.clone(),
            tax_id: self.tax_id.clone(),
            address: self.address.clone(),
            customer_code: None,
            payment_method: PaymentMethod::default(),
            allowed_zones: Vec::new(),
            rate_id: None,
        }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct CustomerLoginRequest {
    pub email: String,
    pub password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetConfirmation {
    pub email: String,
    /// The six digits of the latest email.
    pub code: String,
    /// The new password, from 8 to 200 characters.
    pub password: String,
}

impl PasswordResetConfirmation {
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        errors.check_field("email", validate_email(&mut self.email));
        errors.check_field("password", validate_password(&self.password));
        errors
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StorefrontProductFilter {
    /// Terms that must all occur in the name, SKU or EAN.
    pub search: Option<String>,
    /// A scanned code, tried as an EAN and then as a whole SKU.
    pub scanned_code: Option<String>,
    pub brand_id: Option<i64>,
    /// Includes the category's descendants.
    pub category_id: Option<i64>,
}

impl From<StorefrontProductFilter> for ProductFilter {
    fn from(filter: StorefrontProductFilter) -> Self {
        Self {
            search: filter.search,
            scanned_code: filter.scanned_code,
            status: Some(ProductStatus::Publish),
            brand_id: filter.brand_id,
            category_id: filter.category_id,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewStorefrontOrder {
    pub lines: Vec<LineRequest>,
    /// The total that the customer saw, such as the cart's `total`.
    pub expected_total: Money,
    pub note: Option<String>,
}

impl NewStorefrontOrder {
    pub fn into_new_order(self, customer_id: i64) -> NewOrder {
        NewOrder {
            customer_id,
            lines: self.lines,
            expected_total: self.expected_total,
            note: self.note,
            zone: None,
            allow_backorder: false,
            cart_last_activity: None,
        }
    }
}
