use actix_web::get;
use actix_web::web::{Data, Json, Path};

use super::models::{StorefrontBrand, StorefrontProduct};
use super::requests::StorefrontProductFilter;
use crate::auth::ActiveCustomer;
use crate::brands::models::Brand;
use crate::brands::queries::BRANDS;
use crate::categories::models::Category;
use crate::categories::queries::CATEGORIES;
use crate::customers::models::Customer;
use crate::customers::queries::CUSTOMERS;
use crate::database::{ListQuery, Page, PageParams};
use crate::error::{ApiError, ApiResult};
use crate::http::QueryParams;
use crate::pricing::load_pricing_rules;
use crate::products::models::{Product, ProductStatus};
use crate::products::queries::{PRODUCTS, list_products};
use crate::state::AppState;

/// List published products at the customer's prices
#[utoipa::path(
    tag = "storefront",
    params(StorefrontProductFilter, PageParams),
    responses((status = OK, body = Page<StorefrontProduct>))
)]
#[get("/storefront/products")]
pub async fn list_storefront_products(
    state: Data<AppState>,
    ActiveCustomer(customer): ActiveCustomer,
    QueryParams(filter): QueryParams<StorefrontProductFilter>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<StorefrontProduct>>> {
    let mut snapshot = state.database.reader().begin().await?;
    let products: Page<Product> = list_products(&mut *snapshot, &filter.into(), &page).await?;
    let customer = CUSTOMERS.get_record(&mut *snapshot, customer.id).await?;
    let rules = load_pricing_rules(&mut snapshot).await?;
    Ok(Json(products.map_items(|product| {
        StorefrontProduct::new(&rules, &customer, product)
    })))
}

/// Get a published product at the customer's price
#[utoipa::path(tag = "storefront", responses((status = OK, body = StorefrontProduct)))]
#[get("/storefront/products/{id}")]
pub async fn get_storefront_product(
    state: Data<AppState>,
    ActiveCustomer(customer): ActiveCustomer,
    id: Path<i64>,
) -> ApiResult<Json<StorefrontProduct>> {
    let mut snapshot = state.database.reader().begin().await?;
    let product: Product = PRODUCTS.get_record(&mut *snapshot, *id).await?;
    if product.status != ProductStatus::Publish {
        return Err(ApiError::NotFound(PRODUCTS.record_name));
    }
    let customer = CUSTOMERS.get_record(&mut *snapshot, customer.id).await?;
    let rules = load_pricing_rules(&mut snapshot).await?;
    Ok(Json(StorefrontProduct::new(&rules, &customer, product)))
}

/// List brands with the customer's minimum orders
#[utoipa::path(
    tag = "storefront",
    params(PageParams),
    responses((status = OK, body = Page<StorefrontBrand>))
)]
#[get("/storefront/brands")]
pub async fn list_storefront_brands(
    state: Data<AppState>,
    ActiveCustomer(customer): ActiveCustomer,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<StorefrontBrand>>> {
    let reader = state.database.reader();
    let customer: Customer = CUSTOMERS.get_record(reader, customer.id).await?;
    let brands: Page<Brand> = ListQuery::new(&BRANDS, &page)?.fetch_page(reader).await?;
    Ok(Json(brands.map_items(|brand| StorefrontBrand {
        min_order: brand.resolve_minimum(customer.zone),
        id: brand.id,
        name: brand.name,
    })))
}

/// List categories by name
#[utoipa::path(
    tag = "storefront",
    params(PageParams),
    responses((status = OK, body = Page<Category>))
)]
#[get("/storefront/categories")]
pub async fn list_storefront_categories(
    state: Data<AppState>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<Category>>> {
    let query = ListQuery::new(&CATEGORIES, &page)?;
    query.fetch_page(state.database.reader()).await.map(Json)
}
