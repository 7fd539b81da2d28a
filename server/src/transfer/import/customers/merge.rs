//! Builds the customer that a row results in.

use std::collections::BTreeMap;

use super::record::CustomerRecord;
use super::row::CustomerRow;
use crate::customers::discounts::DiscountTarget;
use crate::customers::models::PaymentMethod;
use crate::customers::requests::NewCustomer;
use crate::money::Percent;
use crate::text::build_unique_key;
use crate::transfer::category_path::parse_path;
use crate::transfer::columns::{
    BRAND_DISCOUNT, CATEGORY_DISCOUNT, COMPANY, CUSTOMER_CODE, NAME, RATE, ZONE,
};
use crate::transfer::import::context::PlanContext;
use crate::transfer::references::References;
use crate::validation::{FieldErrorCode, FieldErrors, Violation};

/// Returns `stored`, or a new customer, with the row's non-blank values.
pub fn merge_row(
    row: &CustomerRow,
    stored: Option<&CustomerRecord>,
    context: &mut PlanContext,
) -> Result<CustomerRecord, FieldErrors> {
    let (base, mut discounts) = match stored {
        Some(record) => (record.customer.clone(), record.discounts.clone()),
        None => (build_new_customer(row, context)?, BTreeMap::new()),
    };
    discounts.extend(resolve_discounts(row, &mut context.references)?);
    let rate_id = row
        .rate
        .as_deref()
        .map(|name| context.references.rates.resolve_name(name))
        .transpose()
        .map_err(|violation| violation.into_field_errors(RATE.field))?;
    let mut customer = NewCustomer {
        customer_code: merge_key(row.code.as_deref(), base.customer_code),
        email: merge_key(row.email.as_deref(), base.email),
        name: row.name.clone().unwrap_or(base.name),
        company: row.company.clone().unwrap_or(base.company),
        phone: row.phone.clone().or(base.phone),
        tax_id: row.tax_id.clone().or(base.tax_id),
        address: row.address.clone().or(base.address),
        zone: row.zone.unwrap_or(base.zone),
        payment_method: row.payment_method.unwrap_or(base.payment_method),
        rate_id: rate_id.or(base.rate_id),
        allowed_zones: base.allowed_zones,
    };
    let errors = customer.validate_fields();
    errors.into_result_with(CustomerRecord {
        customer,
        discounts,
    })
}

/// Returns a customer with only the required values.
fn build_new_customer(
    row: &CustomerRow,
    context: &PlanContext,
) -> Result<NewCustomer, FieldErrors> {
    let key_result = match (&row.code, &row.email) {
        (Some(code), _) => context.padded_codes.check_new_code(code),
        (None, Some(_)) => Ok(()),
        (None, None) => Err(Violation::new(
            FieldErrorCode::Required,
            "or email is required",
        )),
    };
    key_result.map_err(|violation| violation.into_field_errors(CUSTOMER_CODE.field))?;
    let mut errors = FieldErrors::default();
    let name = context.require_value(NAME, row.name.clone(), &mut errors);
    let company = context.require_value(COMPANY, row.company.clone(), &mut errors);
    let zone = context.require_value(ZONE, row.zone, &mut errors);
    let (Some(name), Some(company), Some(zone)) = (name, company, zone) else {
        return Err(errors);
    };
    Ok(NewCustomer {
        name,
        company,
        zone,
        email: None,
        customer_code: None,
        payment_method: PaymentMethod::default(),
        allowed_zones: Vec::new(),
        rate_id: None,
        phone: None,
        tax_id: None,
        address: None,
    })
}

/// A code or an email that differs only in case keeps its stored spelling.
fn merge_key(row_value: Option<&str>, stored_value: Option<String>) -> Option<String> {
    let stored_key = stored_value.as_deref().map(build_unique_key);
    let new_value = row_value.filter(|value| Some(build_unique_key(value)) != stored_key);
    new_value.map(str::to_owned).or(stored_value)
}

fn resolve_discounts(
    row: &CustomerRow,
    references: &mut References,
) -> Result<BTreeMap<DiscountTarget, Percent>, FieldErrors> {
    let mut discounts = BTreeMap::new();
    for &(name, percent) in &row.brand_discounts {
        let id = references.brands.resolve_name(name).map_err(|violation| {
            violation.into_field_errors(&BRAND_DISCOUNT.format_record_field(name))
        })?;
        discounts.insert(DiscountTarget::Brand(id), percent);
    }
    for &(path, percent) in &row.category_discounts {
        let build_errors = |violation: Violation| {
            violation.into_field_errors(&CATEGORY_DISCOUNT.format_record_field(path))
        };
        let id = references
            .categories
            .resolve_path_or_name(&parse_path(path))
            .map_err(build_errors)?;
        // The header cannot tell that "Wine" and "Drinks > Wine" are one category.
        if discounts
            .insert(DiscountTarget::Category(id), percent)
            .is_some()
        {
            let message = "names the same category as another column";
            return Err(build_errors(Violation::new(
                FieldErrorCode::DuplicateColumn,
                message,
            )));
        }
    }
    Ok(discounts)
}
