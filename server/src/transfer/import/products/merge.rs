//! Builds the product that a row results in.

use std::collections::BTreeSet;

use super::row::ProductRow;
use crate::products::models::{ProductStatus, RatePrice};
use crate::products::requests::NewProduct;
use crate::transfer::columns::{
    BRAND, CATEGORIES, NAME, PRICE, RATE_PRICE, SKU, WOOCOMMERCE_PARENT,
};
use crate::transfer::import::context::PlanContext;
use crate::transfer::import::values::build_value_violation;
use crate::transfer::name_index::NameIndex;
use crate::validation::{FieldErrorCode, FieldErrors, Violation};

/// Returns `stored`, or a new product, with the row's non-blank values.
pub fn merge_row(
    row: &ProductRow,
    stored: Option<&NewProduct>,
    context: &mut PlanContext,
) -> Result<NewProduct, FieldErrors> {
    let brand_id = row
        .brand
        .as_deref()
        .map(|name| context.references.brands.resolve_name(name))
        .transpose()
        .map_err(|violation| violation.into_field_errors(BRAND.field))?;
    let base = match stored {
        Some(product) => product.clone(),
        None => build_new_product(row, brand_id, context)?,
    };
    let takes_stock = stored.is_none() || context.params.update_stock;
    let references = &mut context.references;
    let mut product = NewProduct {
        sku: base.sku,
        name: row.name.clone().unwrap_or(base.name),
        brand_id: brand_id.unwrap_or(base.brand_id),
        price: row.price.unwrap_or(base.price),
        ean: row.ean.clone().or(base.ean),
        category_ids: merge_categories(row, base.category_ids, &mut references.categories)?,
        stock: row.stock.filter(|_| takes_stock).or(base.stock),
        units_per_case: row.units_per_case.or(base.units_per_case),
        status: row.status.unwrap_or(base.status),
        rate_prices: merge_rate_prices(row, base.rate_prices, &mut references.rates)?,
    };
    product.validate_fields().into_result_with(product)
}

/// Returns a product with only the required values.
fn build_new_product(
    row: &ProductRow,
    brand_id: Option<i64>,
    context: &PlanContext,
) -> Result<NewProduct, FieldErrors> {
    let mut errors = FieldErrors::default();
    let Some(sku) = context.require_value(SKU, row.sku.clone(), &mut errors) else {
        return Err(errors);
    };
    context
        .padded_codes
        .check_new_code(&sku)
        .map_err(|violation| violation.into_field_errors(SKU.field))?;
    if let Some(parent) = &row.unresolved_parent {
        let rule = "must name a variable product in the file";
        let violation = build_value_violation(FieldErrorCode::NotFound, rule, parent);
        return Err(violation.into_field_errors(WOOCOMMERCE_PARENT.field));
    }
    let name = context.require_value(NAME, row.name.clone(), &mut errors);
    let price = context.require_value(PRICE, row.price, &mut errors);
    let brand_id = brand_id.or(context.params.default_brand_id);
    if brand_id.is_none() {
        let message = "is required for a new product unless default_brand_id is given";
        errors.add_violation(
            BRAND.field,
            Violation::new(FieldErrorCode::Required, message),
        );
    }
    let (Some(name), Some(price), Some(brand_id)) = (name, price, brand_id) else {
        return Err(errors);
    };
    Ok(NewProduct {
        sku,
        name,
        brand_id,
        price,
        ean: None,
        category_ids: Vec::new(),
        stock: None,
        units_per_case: None,
        status: ProductStatus::default(),
        rate_prices: Vec::new(),
    })
}

/// The row's categories replace `stored_ids`. The same ones in another order are no change.
fn merge_categories(
    row: &ProductRow,
    stored_ids: Vec<i64>,
    categories: &mut NameIndex,
) -> Result<Vec<i64>, FieldErrors> {
    let ids: Vec<i64> = row
        .categories
        .iter()
        .map(|path| categories.resolve_path(path))
        .collect::<Result<_, _>>()
        .map_err(|violation| violation.into_field_errors(CATEGORIES.field))?;
    let is_unchanged =
        ids.is_empty() || BTreeSet::from_iter(&ids) == BTreeSet::from_iter(&stored_ids);
    Ok(if is_unchanged { stored_ids } else { ids })
}

fn merge_rate_prices(
    row: &ProductRow,
    mut rate_prices: Vec<RatePrice>,
    rates: &mut NameIndex,
) -> Result<Vec<RatePrice>, FieldErrors> {
    for &(name, price) in &row.rate_prices {
        let rate_id = rates.resolve_name(name).map_err(|violation| {
            violation.into_field_errors(&RATE_PRICE.format_record_field(name))
        })?;
        match rate_prices
            .iter_mut()
            .find(|entry| entry.rate_id == rate_id)
        {
            Some(entry) => entry.price = price,
            None => rate_prices.push(RatePrice { rate_id, price }),
        }
    }
    Ok(rate_prices)
}
