use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::auth::{CustomerUser, StaffUser};
use crate::customers::models::{PaymentMethod, Zone};
use crate::money::{Money, Percent};
use crate::pricing::PriceSource;
use crate::time::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum OrderStatus {
    Pending,
    Processing,
    Completed,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AuthorType {
    Staff,
    Customer,
}

/// The account that placed an order.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderAuthor {
    #[serde(rename = "type")]
    pub author_type: AuthorType,
    pub id: i64,
    pub name: String,
}

impl From<StaffUser> for OrderAuthor {
    fn from(user: StaffUser) -> Self {
        Self {
            author_type: AuthorType::Staff,
            id: user.id,
            name: user.username,
        }
    }
}

impl From<CustomerUser> for OrderAuthor {
    fn from(customer: CustomerUser) -> Self {
        Self {
            author_type: AuthorType::Customer,
            id: customer.id,
            name: customer.name,
        }
    }
}

/// Names, prices and the address are copies taken when the order was placed.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Order {
    pub id: i64,
    pub customer_id: i64,
    pub customer_name: String,
    pub customer_company: String,
    #[schema(required = true)]
    pub customer_tax_id: Option<String>,
    #[schema(required = true)]
    pub address: Option<String>,
    pub status: OrderStatus,
    pub zone: Zone,
    pub payment_method: PaymentMethod,
    /// Empty when there is no note.
    pub note: String,
    pub lines: Vec<OrderLine>,
    pub subtotal: Money,
    pub proforma_discount_percent: Percent,
    pub proforma_discount_amount: Money,
    pub total: Money,
    pub created_by: OrderAuthor,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderLine {
    pub product_id: i64,
    pub name: String,
    pub sku: String,
    pub brand_id: i64,
    pub brand_name: String,
    pub qty: i64,
    #[schema(required = true)]
    pub units_per_case: Option<i64>,
    pub list_price: Money,
    pub discount_percent: Percent,
    pub price_source: PriceSource,
    pub unit_price: Money,
    pub line_total: Money,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderSummary {
    pub id: i64,
    pub customer_id: i64,
    pub customer_name: String,
    pub customer_company: String,
    pub status: OrderStatus,
    pub zone: Zone,
    pub payment_method: PaymentMethod,
    pub line_count: i64,
    pub total: Money,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

/// A line whose `qty` exceeds the product's `stock`.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockShortage {
    pub product_id: i64,
    pub name: String,
    pub sku: String,
    pub qty: i64,
    pub stock: i64,
}
