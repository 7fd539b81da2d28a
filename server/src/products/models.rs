use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::money::Money;
use crate::time::Timestamp;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ProductStatus {
    #[default]
    Publish,
    Draft,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    pub id: i64,
    pub name: String,
    pub sku: String,
    #[schema(required = true)]
    pub ean: Option<String>,
    pub brand_id: i64,
    pub category_ids: Vec<i64>,
    pub price: Money,
    /// `null` when stock is not tracked; negative after a backorder.
    #[schema(required = true)]
    pub stock: Option<i64>,
    #[schema(required = true)]
    pub units_per_case: Option<i64>,
    pub status: ProductStatus,
    pub rate_prices: Vec<RatePrice>,
    pub images: Vec<ProductImage>,
    pub updated_at: Timestamp,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RatePrice {
    pub rate_id: i64,
    pub price: Money,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductImage {
    pub id: i64,
    /// A path under the store URL.
    pub src: String,
    pub thumbnail_src: String,
    pub position: i64,
}
