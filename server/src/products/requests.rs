use std::collections::HashSet;
use std::ops::RangeInclusive;

use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::models::{Product, ProductStatus, RatePrice};
use crate::barcode::parse_ean;
use crate::http::{deserialize_or_default, deserialize_present};
use crate::money::Money;
use crate::validation::{
    FieldErrors, QTY_RANGE, Violation, validate_amount, validate_name, validate_optional_text,
    validate_range,
};

const STOCK_RANGE: RangeInclusive<i64> = -1_000_000_000..=1_000_000_000;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ProductFilter {
    /// Terms that must all occur in the name, SKU or EAN.
    pub search: Option<String>,
    /// A scanned code, tried as an EAN and then as a whole SKU.
    pub scanned_code: Option<String>,
    pub status: Option<ProductStatus>,
    pub brand_id: Option<i64>,
    /// Includes the category's descendants.
    pub category_id: Option<i64>,
}

#[derive(Clone, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewProduct {
    pub name: String,
    pub sku: String,
    pub brand_id: i64,
    pub price: Money,
    /// An EAN-8, EAN-13 or UPC-A. Spaces and hyphens are ignored.
    pub ean: Option<String>,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    pub category_ids: Vec<i64>,
    pub stock: Option<i64>,
    pub units_per_case: Option<i64>,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    pub status: ProductStatus,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    pub rate_prices: Vec<RatePrice>,
}

impl NewProduct {
    /// Normalizes the fields and checks the rules that need no database.
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        errors.check_field("name", validate_name(&mut self.name));
        errors.check_field("sku", validate_name(&mut self.sku));
        errors.check_field("ean", validate_optional_text(&mut self.ean, validate_ean));
        errors.check_field("price", validate_amount(self.price, Money::MAX_PRICE));
        if let Some(stock) = self.stock {
            errors.check_field("stock", validate_range(stock, STOCK_RANGE));
        }
        if let Some(units_per_case) = self.units_per_case {
            errors.check_field("unitsPerCase", validate_range(units_per_case, QTY_RANGE));
        }

        let mut category_ids = HashSet::new();
        self.category_ids.retain(|&id| category_ids.insert(id));

        let mut rate_ids = HashSet::new();
        for (index, rate_price) in self.rate_prices.iter().enumerate() {
            if !rate_ids.insert(rate_price.rate_id) {
                errors.add_violation(
                    &format!("ratePrices[{index}].rateId"),
                    Violation::duplicate(),
                );
            }
            errors.check_field(
                &format!("ratePrices[{index}].price"),
                validate_amount(rate_price.price, Money::MAX_PRICE),
            );
        }
        errors
    }
}

fn validate_ean(ean: &mut String) -> Result<(), Violation> {
    *ean = parse_ean(ean)?;
    Ok(())
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub sku: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub brand_id: Option<i64>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub price: Option<Money>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub ean: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub category_ids: Option<Option<Vec<i64>>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub stock: Option<Option<i64>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub units_per_case: Option<Option<i64>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub status: Option<ProductStatus>,
    /// Replaces the whole list.
    #[serde(default, deserialize_with = "deserialize_present")]
    pub rate_prices: Option<Option<Vec<RatePrice>>>,
}

impl ProductPatch {
    /// `product` must come from the transaction that saves the result, or its stock may be stale.
    pub fn apply_to(self, product: Product) -> NewProduct {
        NewProduct {
            name: self.name.unwrap_or(product.name),
            sku: self.sku.unwrap_or(product.sku),
            brand_id: self.brand_id.unwrap_or(product.brand_id),
            price: self.price.unwrap_or(product.price),
            ean: self.ean.unwrap_or(product.ean),
            category_ids: self
                .category_ids
                .map_or(product.category_ids, Option::unwrap_or_default),
            stock: self.stock.unwrap_or(product.stock),
            units_per_case: self.units_per_case.unwrap_or(product.units_per_case),
            status: self.status.unwrap_or(product.status),
            rate_prices: self
                .rate_prices
                .map_or(product.rate_prices, Option::unwrap_or_default),
        }
    }
}
