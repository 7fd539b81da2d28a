use std::collections::{HashMap, HashSet};

use sqlx::SqliteConnection;

use super::models::{AbandonedCart, Cart, CartBrandMinimum, CartLine, StoredCart};
use super::queries::{CARTS, save_cart};
use crate::brands::models::Brand;
use crate::brands::queries::BRANDS;
use crate::customers::models::Customer;
use crate::customers::queries::CUSTOMERS;
use crate::database::{Database, ListQuery, Page, PageParams};
use crate::error::{ApiError, ApiResult};
use crate::orders::quote::{Quote, QuoteLine};
use crate::orders::requests::{LineRequest, validate_lines};
use crate::pricing::{PricingRules, load_pricing_rules};
use crate::products::models::{Product, ProductStatus};
use crate::products::queries::PRODUCTS;
use crate::settings::queries::get_settings;
use crate::state::AppState;

pub async fn get_cart(database: &Database, customer_id: i64) -> ApiResult<Cart> {
    let mut snapshot = database.reader().begin().await?;
    let cart: Option<StoredCart> = CARTS.find_record(&mut *snapshot, customer_id).await?;
    let lines = cart.map(|cart| cart.lines).unwrap_or_default();
    price_cart(&mut snapshot, customer_id, &lines).await
}

pub async fn replace_cart(
    database: &Database,
    customer_id: i64,
    lines: &[LineRequest],
) -> ApiResult<Cart> {
    validate_lines(lines).into_result()?;
    let mut transaction = database.begin_write().await?;
    let cart = price_cart(transaction.connection(), customer_id, lines).await?;
    if !cart.unavailable_product_ids.is_empty() {
        return Err(ApiError::ProductUnavailable {
            product_ids: cart.unavailable_product_ids,
        });
    }
    save_cart(&mut transaction, customer_id, lines).await?;
    transaction.commit().await?;
    Ok(cart)
}

/// Prices `lines` with the same [`Quote`] as an order, so the two totals are equal.
async fn price_cart(
    connection: &mut SqliteConnection,
    customer_id: i64,
    lines: &[LineRequest],
) -> ApiResult<Cart> {
    let rules = load_pricing_rules(connection).await?;
    let customer = CUSTOMERS.get_record(&mut *connection, customer_id).await?;
    let product_ids: Vec<i64> = lines.iter().map(|line| line.product_id).collect();
    let products: Vec<Product> = PRODUCTS
        .find_records(&mut *connection, &product_ids)
        .await?;
    let published_ids: HashSet<i64> = products
        .iter()
        .filter(|product| product.status == ProductStatus::Publish)
        .map(|product| product.id)
        .collect();
    let (available_lines, unavailable_lines): (Vec<LineRequest>, Vec<LineRequest>) = lines
        .iter()
        .partition(|line| published_ids.contains(&line.product_id));

    let quote = Quote::new(&rules, customer, products, &available_lines)?;
    let brands: Vec<Brand> = BRANDS
        .find_records(connection, &quote.list_brand_ids())
        .await?;
    Ok(Cart {
        unavailable_product_ids: unavailable_lines
            .iter()
            .map(|line| line.product_id)
            .collect(),
        brand_minimums: brands
            .into_iter()
            .map(|brand| build_brand_minimum(&quote, brand))
            .collect(),
        lines: quote.lines.into_iter().map(CartLine::from).collect(),
        subtotal: quote.totals.subtotal,
        proforma_discount_percent: quote.totals.proforma_discount_percent,
        proforma_discount_amount: quote.totals.proforma_discount_amount,
        total: quote.totals.total,
    })
}

fn build_brand_minimum(quote: &Quote, brand: Brand) -> CartBrandMinimum {
    CartBrandMinimum {
        subtotal: quote.calculate_brand_subtotal(brand.id),
        minimum: brand.resolve_minimum(quote.customer.zone),
        met: quote.meets_minimum(&brand),
        brand_id: brand.id,
        brand_name: brand.name,
    }
}

pub async fn list_abandoned_carts(
    state: &AppState,
    page: &PageParams,
) -> ApiResult<Page<AbandonedCart>> {
    let mut snapshot = state.database.reader().begin().await?;
    let cutoff = get_settings(&mut *snapshot)
        .await?
        .calculate_abandonment_cutoff(state.clock.now());
    let mut query = ListQuery::new(&CARTS, page)?;
    query.add_condition("last_activity <= ").push_bind(cutoff);
    let carts: Page<StoredCart> = query.fetch_page(&mut *snapshot).await?;

    let customer_ids: Vec<i64> = carts.items.iter().map(|cart| cart.customer_id).collect();
    let lines = carts.items.iter().flat_map(|cart| &cart.lines);
    let product_ids: Vec<i64> = lines.map(|line| line.product_id).collect();
    let rules = load_pricing_rules(&mut snapshot).await?;
    let customers: Vec<Customer> = CUSTOMERS
        .find_records(&mut *snapshot, &customer_ids)
        .await?;
    let products: Vec<Product> = PRODUCTS.find_records(&mut *snapshot, &product_ids).await?;

    // Customers and products are never deleted, so every id of a cart is in these maps.
    let customers: HashMap<i64, Customer> = customers
        .into_iter()
        .map(|customer| (customer.id, customer))
        .collect();
    let products = products
        .into_iter()
        .map(|product| (product.id, product))
        .collect();
    Ok(carts.map_items(|cart| {
        build_abandoned_cart(&cart, &rules, &customers[&cart.customer_id], &products)
    }))
}

fn build_abandoned_cart(
    cart: &StoredCart,
    rules: &PricingRules,
    customer: &Customer,
    products: &HashMap<i64, Product>,
) -> AbandonedCart {
    let lines: Vec<CartLine> = cart
        .lines
        .iter()
        .map(|line| {
            let product = products[&line.product_id].clone();
            QuoteLine::new(rules, customer, product, line.qty).into()
        })
        .collect();
    let later_order = customer
        .last_order
        .as_ref()
        .filter(|order| order.created_at > cart.last_activity);
    AbandonedCart {
        customer_id: customer.id,
        customer_name: customer.name.clone(),
        customer_company: customer.company.clone(),
        value: lines.iter().map(|line| line.line_total).sum(),
        lines,
        last_activity: cart.last_activity,
        later_order_id: later_order.map(|order| order.id),
        updated_at: cart.updated_at,
    }
}
