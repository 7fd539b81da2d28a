use std::collections::HashMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::customers::models::{Customer, PaymentMethod};
use crate::money::{Money, Percent};
use crate::products::models::Product;
use crate::settings::models::PriceMode;

/// Where a unit price comes from.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PriceSource {
    List,
    Brand,
    Category,
    Rate,
}

#[derive(Clone, Copy, Debug)]
pub struct ResolvedPrice {
    pub source: PriceSource,
    pub discount_percent: Percent,
    pub unit_price: Money,
}

#[derive(Clone, Copy, Debug)]
pub struct OrderTotals {
    pub subtotal: Money,
    pub proforma_discount_percent: Percent,
    pub proforma_discount_amount: Money,
    pub total: Money,
}

/// The store-wide inputs of pricing. One value prices any product for any customer.
pub struct PricingRules {
    pub price_mode: PriceMode,
    pub proforma_discount: Percent,
    /// Maps a category's id to its parent's id.
    pub category_parents: HashMap<i64, i64>,
}

impl PricingRules {
    pub fn resolve_price(&self, customer: &Customer, product: &Product) -> ResolvedPrice {
        let customer_price = match self.price_mode {
            PriceMode::Percent => self.find_discounted_price(customer, product),
            PriceMode::Rates => find_rate_price(customer, product),
        };
        customer_price.unwrap_or(ResolvedPrice {
            source: PriceSource::List,
            discount_percent: Percent::ZERO,
            unit_price: product.price,
        })
    }

    pub fn calculate_totals(&self, customer: &Customer, subtotal: Money) -> OrderTotals {
        let proforma_discount_percent = match customer.payment_method {
            PaymentMethod::Proforma => self.proforma_discount,
            _ => Percent::ZERO,
        };
        let proforma_discount_amount = subtotal.calculate_percentage(proforma_discount_percent);
        OrderTotals {
            subtotal,
            proforma_discount_percent,
            proforma_discount_amount,
            total: subtotal - proforma_discount_amount,
        }
    }

    /// A category discount wins over the brand's, even when it is lower.
    fn find_discounted_price(
        &self,
        customer: &Customer,
        product: &Product,
    ) -> Option<ResolvedPrice> {
        let (source, discount_percent) = match self.find_category_discount(customer, product) {
            Some(percent) => (PriceSource::Category, percent),
            None => (PriceSource::Brand, find_brand_discount(customer, product)?),
        };
        Some(ResolvedPrice {
            source,
            discount_percent,
            unit_price: product.price.apply_discount(discount_percent),
        })
    }

    /// The highest discount on the product's own categories, else on their parents, and so on.
    fn find_category_discount(&self, customer: &Customer, product: &Product) -> Option<Percent> {
        let mut category_ids = product.category_ids.clone();
        while !category_ids.is_empty() {
            let highest_percent = customer
                .category_discounts
                .iter()
                .filter(|discount| category_ids.contains(&discount.category_id))
                .map(|discount| discount.percent)
                .max();
            if highest_percent.is_some() {
                return highest_percent;
            }
            category_ids = category_ids
                .iter()
                .filter_map(|id| self.category_parents.get(id).copied())
                .collect();
        }
        None
    }
}

fn find_brand_discount(customer: &Customer, product: &Product) -> Option<Percent> {
    customer
        .brand_discounts
        .iter()
        .find(|discount| discount.brand_id == product.brand_id)
        .map(|discount| discount.percent)
}

fn find_rate_price(customer: &Customer, product: &Product) -> Option<ResolvedPrice> {
    let rate_id = customer.rate_id?;
    let rate_price = product
        .rate_prices
        .iter()
        .find(|rate_price| rate_price.rate_id == rate_id)?;
    Some(ResolvedPrice {
        source: PriceSource::Rate,
        discount_percent: Percent::ZERO,
        unit_price: rate_price.price,
    })
}
