use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::money::{Money, Percent};
use crate::time::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Zone {
    Peninsula,
    CeutaMelilla,
    Baleares,
    Canarias,
}

impl Zone {
    pub const ALL: [Self; 4] = [
        Self::Peninsula,
        Self::CeutaMelilla,
        Self::Baleares,
        Self::Canarias,
    ];
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PaymentMethod {
    Card,
    #[default]
    Transfer,
    Proforma,
    CashOnDelivery,
}

impl PaymentMethod {
    pub const ALL: [Self; 4] = [
        Self::Card,
        Self::Transfer,
        Self::Proforma,
        Self::CashOnDelivery,
    ];
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum CustomerStatus {
    Pending,
    Active,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Customer {
    pub id: i64,
    pub name: String,
    pub company: String,
    #[schema(required = true)]
    pub email: Option<String>,
    #[schema(required = true)]
    pub customer_code: Option<String>,
    #[schema(required = true)]
    pub phone: Option<String>,
    #[schema(required = true)]
    pub tax_id: Option<String>,
    #[schema(required = true)]
    pub address: Option<String>,
    pub status: CustomerStatus,
    pub zone: Zone,
    /// The permitted delivery zones. Empty means no restriction.
    pub allowed_zones: Vec<Zone>,
    pub payment_method: PaymentMethod,
    #[schema(required = true)]
    pub rate_id: Option<i64>,
    pub brand_discounts: Vec<BrandDiscount>,
    pub category_discounts: Vec<CategoryDiscount>,
    /// The latest order that is not cancelled.
    #[schema(required = true)]
    pub last_order: Option<LastOrder>,
    /// Up to 200 ordered products, the most recent first.
    pub recent_product_ids: Vec<i64>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandDiscount {
    pub brand_id: i64,
    pub percent: Percent,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CategoryDiscount {
    pub category_id: i64,
    pub percent: Percent,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LastOrder {
    pub id: i64,
    pub created_at: Timestamp,
    pub total: Money,
    pub lines: Vec<LastOrderLine>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LastOrderLine {
    pub product_id: i64,
    pub name: String,
    pub sku: String,
    pub qty: i64,
}
