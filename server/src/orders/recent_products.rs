//! Maintains `customers.recent_product_ids`. Each write also advances the customer's `updated_at`,
//! which carries the new `lastOrder` to the app's next sync.

use std::collections::HashSet;

use sqlx::types::Json;

use super::quote::Quote;
use crate::database::{ChangedResource, WriteTransaction};
use crate::error::ApiResult;

const MAX_RECENT_PRODUCTS: usize = 200;
const REBUILD_ORDER_COUNT: i64 = 200;

/// Moves a new order's products to the front of the list, without reading the order history.
pub async fn add_recent_products(
    transaction: &mut WriteTransaction,
    quote: &Quote,
) -> ApiResult<()> {
    let mut product_ids: Vec<i64> = quote.lines.iter().map(|line| line.product.id).collect();
    product_ids.extend(&quote.customer.recent_product_ids);
    store_recent_products(transaction, quote.customer.id, product_ids).await
}

/// Rebuilds the list from the customer's latest orders, after a cancellation.
pub async fn rebuild_recent_products(
    transaction: &mut WriteTransaction,
    customer_id: i64,
) -> ApiResult<()> {
    let Json(product_ids) = sqlx::query_scalar(
        "SELECT json_group_array(product_id ORDER BY order_id DESC, position)
         FROM order_lines WHERE order_id IN (
             SELECT id FROM orders WHERE customer_id = ? AND status <> 'cancelled'
             ORDER BY created_at DESC LIMIT ?)",
    )
    .bind(customer_id)
    .bind(REBUILD_ORDER_COUNT)
    .fetch_one(transaction.connection())
    .await?;
    store_recent_products(transaction, customer_id, product_ids).await
}

async fn store_recent_products(
    transaction: &mut WriteTransaction,
    customer_id: i64,
    mut product_ids: Vec<i64>,
) -> ApiResult<()> {
    let mut seen_ids = HashSet::new();
    product_ids.retain(|&id| seen_ids.insert(id));
    product_ids.truncate(MAX_RECENT_PRODUCTS);
    sqlx::query("UPDATE customers SET recent_product_ids = ?, updated_at = ? WHERE id = ?")
        .bind(Json(product_ids))
        .bind(transaction.updated_at())
        .bind(customer_id)
        .execute(transaction.connection())
        .await?;
    transaction.mark_changed(ChangedResource::Customers);
    Ok(())
}
