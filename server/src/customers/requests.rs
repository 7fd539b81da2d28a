use std::collections::HashSet;

use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::models::{Customer, CustomerStatus, PaymentMethod, Zone};
use crate::http::{deserialize_or_default, deserialize_present};
use crate::money::Percent;
use crate::validation::{
    FieldErrors, validate_email, validate_name, validate_note, validate_optional_text,
};

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CustomerFilter {
    /// Terms that must all occur in the name, company, email, code, tax ID or phone.
    pub search: Option<String>,
    pub status: Option<CustomerStatus>,
}

#[derive(Clone, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCustomer {
    pub name: String,
    pub company: String,
    pub zone: Zone,
    pub email: Option<String>,
    pub customer_code: Option<String>,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    pub payment_method: PaymentMethod,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    pub allowed_zones: Vec<Zone>,
    pub rate_id: Option<i64>,
    pub phone: Option<String>,
    pub tax_id: Option<String>,
    pub address: Option<String>,
}

impl NewCustomer {
    /// Normalizes the fields and checks the rules that need no database.
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        errors.check_field("name", validate_name(&mut self.name));
        errors.check_field("company", validate_name(&mut self.company));
        errors.check_field(
            "email",
            validate_optional_text(&mut self.email, validate_email),
        );
        errors.check_field(
            "address",
            validate_optional_text(&mut self.address, validate_note),
        );
        for (field, text) in [
            ("customerCode", &mut self.customer_code),
            ("phone", &mut self.phone),
            ("taxId", &mut self.tax_id),
        ] {
            errors.check_field(field, validate_optional_text(text, validate_name));
        }
        let mut zones = HashSet::new();
        self.allowed_zones.retain(|&zone| zones.insert(zone));
        errors
    }
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub company: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub zone: Option<Zone>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub email: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub customer_code: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub payment_method: Option<PaymentMethod>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub allowed_zones: Option<Option<Vec<Zone>>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub rate_id: Option<Option<i64>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub phone: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub tax_id: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub address: Option<Option<String>>,
}

impl CustomerPatch {
    pub fn apply_to(self, customer: Customer) -> NewCustomer {
        NewCustomer {
            name: self.name.unwrap_or(customer.name),
            company: self.company.unwrap_or(customer.company),
            zone: self.zone.unwrap_or(customer.zone),
            email: self.email.unwrap_or(customer.email),
            customer_code: self.customer_code.unwrap_or(customer.customer_code),
            payment_method: self.payment_method.unwrap_or(customer.payment_method),
            allowed_zones: self
                .allowed_zones
                .map_or(customer.allowed_zones, Option::unwrap_or_default),
            rate_id: self.rate_id.unwrap_or(customer.rate_id),
            phone: self.phone.unwrap_or(customer.phone),
            tax_id: self.tax_id.unwrap_or(customer.tax_id),
            address: self.address.unwrap_or(customer.address),
        }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct DiscountRequest {
    pub percent: Percent,
}
