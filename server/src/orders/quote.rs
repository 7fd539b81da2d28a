//! An order priced at today's terms, before it is stored. Pure: the caller loads the records.

use std::collections::HashMap;

use super::models::StockShortage;
use super::requests::LineRequest;
use crate::brands::models::Brand;
use crate::customers::models::Customer;
use crate::error::{ApiError, ApiResult};
use crate::money::Money;
use crate::pricing::{OrderTotals, PricingRules, ResolvedPrice};
use crate::products::models::{Product, ProductStatus};

pub struct Quote {
    pub customer: Customer,
    pub lines: Vec<QuoteLine>,
    pub totals: OrderTotals,
}

pub struct QuoteLine {
    pub product: Product,
    pub qty: i64,
    pub price: ResolvedPrice,
    pub line_total: Money,
}

impl QuoteLine {
    pub fn new(rules: &PricingRules, customer: &Customer, product: Product, qty: i64) -> Self {
        let price = rules.resolve_price(customer, &product);
        Self {
            product,
            qty,
            price,
            line_total: price.unit_price * qty,
        }
    }
}

impl Quote {
    /// Fails with `product_unavailable` unless each requested product is published in `products`.
    pub fn new(
        rules: &PricingRules,
        customer: Customer,
        products: Vec<Product>,
        requested_lines: &[LineRequest],
    ) -> ApiResult<Self> {
        let mut published_products: HashMap<i64, Product> = products
            .into_iter()
            .filter(|product| product.status == ProductStatus::Publish)
            .map(|product| (product.id, product))
            .collect();
        let mut lines = Vec::new();
        let mut unavailable_ids = Vec::new();
        for &LineRequest { product_id, qty } in requested_lines {
            let Some(product) = published_products.remove(&product_id) else {
                unavailable_ids.push(product_id);
                continue;
            };
            lines.push(QuoteLine::new(rules, &customer, product, qty));
        }
        if !unavailable_ids.is_empty() {
            return Err(ApiError::ProductUnavailable {
                product_ids: unavailable_ids,
            });
        }
        let subtotal = lines.iter().map(|line| line.line_total).sum();
        let totals = rules.calculate_totals(&customer, subtotal);
        Ok(Self {
            customer,
            lines,
            totals,
        })
    }

    /// A brand's subtotal after line discounts and before the proforma discount.
    pub fn calculate_brand_subtotal(&self, brand_id: i64) -> Money {
        self.lines
            .iter()
            .filter(|line| line.product.brand_id == brand_id)
            .map(|line| line.line_total)
            .sum()
    }

    /// Repeats a brand's id for each of its lines.
    pub fn list_brand_ids(&self) -> Vec<i64> {
        self.lines
            .iter()
            .map(|line| line.product.brand_id)
            .collect()
    }

    pub fn meets_minimum(&self, brand: &Brand) -> bool {
        self.calculate_brand_subtotal(brand.id) >= brand.resolve_minimum(self.customer.zone)
    }

    /// `brands` are the brands of the quote's lines.
    pub fn check_minimums(&self, brands: &[Brand]) -> ApiResult<()> {
        let brand_ids: Vec<i64> = brands
            .iter()
            .filter(|brand| !self.meets_minimum(brand))
            .map(|brand| brand.id)
            .collect();
        if brand_ids.is_empty() {
            Ok(())
        } else {
            Err(ApiError::MinimumNotMet { brand_ids })
        }
    }

    pub fn check_stock(&self) -> ApiResult<()> {
        let shortages: Vec<StockShortage> = self.lines.iter().filter_map(find_shortage).collect();
        if shortages.is_empty() {
            Ok(())
        } else {
            Err(ApiError::InsufficientStock(shortages))
        }
    }
}

fn find_shortage(line: &QuoteLine) -> Option<StockShortage> {
    let stock = line.product.stock.filter(|&stock| stock < line.qty)?;
    Some(StockShortage {
        product_id: line.product.id,
        name: line.product.name.clone(),
        sku: line.product.sku.clone(),
        qty: line.qty,
        stock,
    })
}
