use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::money::{Money, Percent};
use crate::orders::quote::QuoteLine;
use crate::orders::requests::LineRequest;
use crate::time::Timestamp;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StoredCart {
    pub customer_id: i64,
    pub lines: Vec<LineRequest>,
    pub last_activity: Timestamp,
    pub updated_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
pub struct CartRequest {
    /// Replaces every line. An empty list empties the cart.
    pub lines: Vec<LineRequest>,
}

/// A line at today's price.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CartLine {
    pub product_id: i64,
    pub name: String,
    pub sku: String,
    pub qty: i64,
    pub unit_price: Money,
    pub discount_percent: Percent,
    pub line_total: Money,
}

impl From<QuoteLine> for CartLine {
    fn from(line: QuoteLine) -> Self {
        Self {
            product_id: line.product.id,
            name: line.product.name,
            sku: line.product.sku,
            qty: line.qty,
            unit_price: line.price.unit_price,
            discount_percent: line.price.discount_percent,
            line_total: line.line_total,
        }
    }
}

/// The customer's view of the cart.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Cart {
    pub lines: Vec<CartLine>,
    /// Products that were deactivated after they were added. `lines` and the totals omit them.
    pub unavailable_product_ids: Vec<i64>,
    pub brand_minimums: Vec<CartBrandMinimum>,
    pub subtotal: Money,
    pub proforma_discount_percent: Percent,
    pub proforma_discount_amount: Money,
    /// The `expectedTotal` of an order of `lines`.
    pub total: Money,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CartBrandMinimum {
    pub brand_id: i64,
    pub brand_name: String,
    pub subtotal: Money,
    pub minimum: Money,
    pub met: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AbandonedCart {
    pub customer_id: i64,
    pub customer_name: String,
    pub customer_company: String,
    /// Includes products that have been deactivated since they were added.
    pub lines: Vec<CartLine>,
    /// The sum of the line totals.
    pub value: Money,
    pub last_activity: Timestamp,
    /// The customer's latest order, if it was placed after `lastActivity`.
    #[schema(required = true)]
    pub later_order_id: Option<i64>,
    pub updated_at: Timestamp,
}
