//! What a customer may see. Each type lists its fields, so a new staff field stays private.

use serde::Serialize;
use utoipa::ToSchema;

use crate::customers::models::{Customer, CustomerStatus, PaymentMethod, Zone};
use crate::money::Money;
use crate::pricing::PricingRules;
use crate::products::models::{Product, ProductImage};
use crate::time::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerProfile {
    pub id: i64,
    pub name: String,
    pub company: String,
    #[schema(required = true)]
    pub email: Option<String>,
    #[schema(required = true)]
    pub phone: Option<String>,
    #[schema(required = true)]
    pub tax_id: Option<String>,
    #[schema(required = true)]
    pub address: Option<String>,
    pub status: CustomerStatus,
    pub zone: Zone,
    pub payment_method: PaymentMethod,
    pub created_at: Timestamp,
}

impl From<Customer> for CustomerProfile {
    fn from(customer: Customer) -> Self {
        Self {
            id: customer.id,
            name: customer.name,
            company: customer.company,
            email: customer.email,
            phone: customer.phone,
            tax_id: customer.tax_id,
            address: customer.address,
            status: customer.status,
            zone: customer.zone,
            payment_method: customer.payment_method,
            created_at: customer.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct CustomerLoginResponse {
    pub token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StorefrontProduct {
    pub id: i64,
    pub name: String,
    pub sku: String,
    #[schema(required = true)]
    pub ean: Option<String>,
    pub brand_id: i64,
    pub category_ids: Vec<i64>,
    /// This customer's price.
    pub unit_price: Money,
    /// The units that can be ordered. `null` when stock is not tracked.
    #[schema(required = true)]
    pub stock: Option<i64>,
    #[schema(required = true)]
    pub units_per_case: Option<i64>,
    pub images: Vec<ProductImage>,
    /// Does not advance when the customer's discounts or rate change.
    pub updated_at: Timestamp,
}

impl StorefrontProduct {
    pub fn new(rules: &PricingRules, customer: &Customer, product: Product) -> Self {
        Self {
            unit_price: rules.resolve_price(customer, &product).unit_price,
            id: product.id,
            name: product.name,
            sku: product.sku,
            ean: product.ean,
            brand_id: product.brand_id,
            category_ids: product.category_ids,
            stock: product.stock.map(|stock| stock.max(0)),
            units_per_case: product.units_per_case,
            images: product.images,
            updated_at: product.updated_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StorefrontBrand {
    pub id: i64,
    pub name: String,
    /// The minimum in this customer's zone.
    pub min_order: Money,
}
