//! The statements that store an order and move its stock, each one for any number of lines.

use serde_json::{Value, json};

use super::models::{OrderAuthor, OrderStatus};
use super::quote::{Quote, QuoteLine};
use crate::customers::models::Zone;
use crate::database::{ChangedResource, WriteTransaction};
use crate::error::ApiResult;
use crate::http::IdempotencyKey;

/// An order that has passed every check.
pub struct AcceptedOrder<'a> {
    pub quote: &'a Quote,
    pub zone: Zone,
    pub note: &'a str,
    pub author: &'a OrderAuthor,
    pub idempotency_key: &'a IdempotencyKey,
    pub request_hash: &'a [u8],
}

pub async fn insert_order(
    transaction: &mut WriteTransaction,
    order: &AcceptedOrder<'_>,
) -> ApiResult<i64> {
    let Quote {
        customer,
        lines,
        totals,
    } = order.quote;
    let order_id = sqlx::query(
        "INSERT INTO orders (customer_id, customer_name, customer_company, customer_tax_id, address,
             payment_method, zone, note, line_count, subtotal_cents, proforma_basis_points,
             proforma_cents, total_cents, author_type, author_id, author_name, idempotency_key,
             request_hash, created_at, updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
    )
    .bind(customer.id).bind(&customer.name).bind(&customer.company).bind(&customer.tax_id).bind(&customer.address)
    .bind(customer.payment_method).bind(order.zone).bind(order.note).bind(lines.len() as i64)
    .bind(totals.subtotal).bind(totals.proforma_discount_percent).bind(totals.proforma_discount_amount).bind(totals.total)
    .bind(order.author.author_type).bind(order.author.id).bind(&order.author.name)
    .bind(&order.idempotency_key.0).bind(order.request_hash)
    .bind(transaction.now()).bind(transaction.updated_at())
    .execute(transaction.connection())
    .await?
    .last_insert_rowid();
    insert_lines(transaction, order_id, lines).await?;
    transaction.mark_changed(ChangedResource::Orders);
    Ok(order_id)
}

async fn insert_lines(
    transaction: &mut WriteTransaction,
    order_id: i64,
    lines: &[QuoteLine],
) -> ApiResult<()> {
    sqlx::query(
        "INSERT INTO order_lines (order_id, position, product_id, name, sku, brand_id, brand_name,
             units_per_case, list_price_cents, stock_deducted, qty, discount_basis_points,
             price_source, unit_price_cents, line_total_cents)
         SELECT ?, line.key, products.id, products.name, sku, brand_id, brands.name,
             units_per_case, price_cents, stock IS NOT NULL, value ->> 'qty',
             value ->> 'discount_basis_points', value ->> 'price_source',
             value ->> 'unit_price_cents', value ->> 'line_total_cents'
         FROM jsonb_each(?) AS line
         JOIN products ON products.id = value ->> 'product_id'
         JOIN brands ON brands.id = brand_id",
    )
    .bind(order_id)
    .bind(lines.iter().map(build_line_row).collect::<Value>())
    .execute(transaction.connection())
    .await?;
    Ok(())
}

fn build_line_row(line: &QuoteLine) -> Value {
    json!({
        "product_id": line.product.id,
        "qty": line.qty,
        "discount_basis_points": line.price.discount_percent.basis_points(),
        "price_source": line.price.source,
        "unit_price_cents": line.price.unit_price.cents(),
        "line_total_cents": line.line_total.cents(),
    })
}

pub async fn update_status(
    transaction: &mut WriteTransaction,
    order_id: i64,
    status: OrderStatus,
) -> ApiResult<()> {
    sqlx::query("UPDATE orders SET status = ?, updated_at = ? WHERE id = ?")
        .bind(status)
        .bind(transaction.updated_at())
        .bind(order_id)
        .execute(transaction.connection())
        .await?;
    transaction.mark_changed(ChangedResource::Orders);
    Ok(())
}

pub async fn deduct_stock(transaction: &mut WriteTransaction, order_id: i64) -> ApiResult<()> {
    adjust_stock(transaction, order_id, -1).await
}

pub async fn restore_stock(transaction: &mut WriteTransaction, order_id: i64) -> ApiResult<()> {
    adjust_stock(transaction, order_id, 1).await
}

/// Adds `sign * qty` to each product whose stock was tracked at order time and still is.
async fn adjust_stock(
    transaction: &mut WriteTransaction,
    order_id: i64,
    sign: i64,
) -> ApiResult<()> {
    let result = sqlx::query(
        "UPDATE products SET stock = stock + ? * qty, updated_at = ?
         FROM order_lines
         WHERE order_id = ? AND product_id = products.id AND stock_deducted AND stock IS NOT NULL",
    )
    .bind(sign)
    .bind(transaction.updated_at())
    .bind(order_id)
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() > 0 {
        transaction.mark_changed(ChangedResource::Products);
    }
    Ok(())
}
