use serde::de::DeserializeOwned;
use sqlx::{SqliteExecutor, SqlitePool};

use super::models::OrderAuthor;
use super::requests::OrderFilter;
use super::search::resolve_search;
use crate::database::{ChangedResource, ListQuery, Page, PageParams, RecordSource, SortOrder};
use crate::error::ApiResult;
use crate::http::IdempotencyKey;
use crate::settings::queries::get_settings;
use crate::time::Timestamp;

pub const ORDERS: RecordSource = RecordSource {
    record_name: "order",
    table: "orders",
    record_json: "json_object(
        'id', id, 'customerId', customer_id, 'customerName', customer_name,
        'customerCompany', customer_company, 'customerTaxId', customer_tax_id, 'address', address,
        'status', status, 'zone', zone, 'paymentMethod', payment_method, 'note', note,
        'subtotal', subtotal, 'proformaDiscountPercent', proforma_percent,
        'proformaDiscountAmount', proforma_amount, 'total', total,
        'createdBy', json_object('type', author_type, 'id', author_id, 'name', author_name),
        'createdAt', created_at, 'updatedAt', updated_at,
        'lines', json((
            SELECT json_group_array(json_object(
                'productId', product_id, 'name', name, 'sku', sku, 'brandId', brand_id,
                'brandName', brand_name, 'qty', qty, 'unitsPerCase', units_per_case,
                'listPrice', list_price, 'discountPercent', discount_percent,
                'priceSource', price_source, 'unitPrice', unit_price, 'lineTotal', line_total))
            FROM order_lines WHERE order_id = orders.id)))",
    sort_order: SortOrder::Descending("created_at"),
    resource: ChangedResource::Orders,
};

const ORDER_SUMMARIES: RecordSource = RecordSource {
    record_json: "json_object(
        'id', id, 'customerId', customer_id, 'customerName', customer_name,
        'customerCompany', customer_company, 'status', status, 'zone', zone,
        'paymentMethod', payment_method, 'lineCount', line_count, 'total', total,
        'createdAt', created_at, 'updatedAt', updated_at)",
    ..ORDERS
};

/// `caller` scopes the `idempotency_key` filter only, since keys belong to an account.
pub async fn list_orders<T: DeserializeOwned + Send + Unpin + 'static>(
    pool: &SqlitePool,
    caller: &OrderAuthor,
    filter: &OrderFilter,
    page: &PageParams,
) -> ApiResult<Page<T>> {
    let mut query = ListQuery::new(&ORDER_SUMMARIES, page)?;
    let search = resolve_search(pool, filter.search.as_deref().unwrap_or_default()).await?;
    if let Some(search) = &search {
        search.add_condition(&mut query);
    }
    if filter.customer_id.is_some() || search.is_some_and(|search| search.is_selective) {
        // The unary plus keeps SQLite on the customer index, which is far more selective.
        query.add_filter("+status = ", filter.status);
    } else {
        query.add_filter("status = ", filter.status);
    }
    query.add_filter("customer_id = ", filter.customer_id);
    if let Some(date) = filter.date {
        let day = date.to_range(get_settings(pool).await?.time_zone);
        query.add_condition("created_at >= ").push_bind(day.start);
        query.add_condition("created_at < ").push_bind(day.end);
    }
    if let Some(key) = &filter.idempotency_key {
        query.add_condition("idempotency_key = ").push_bind(key);
        query
            .add_condition("author_type = ")
            .push_bind(caller.author_type);
        query.add_condition("author_id = ").push_bind(caller.id);
    }
    query.fetch_page(pool).await
}

/// Returns the id and the request hash of the order that `author` placed with `idempotency_key`.
pub async fn find_submission(
    executor: impl SqliteExecutor<'_>,
    author: &OrderAuthor,
    idempotency_key: &IdempotencyKey,
) -> ApiResult<Option<(i64, Vec<u8>)>> {
    let query = sqlx::query_as(
        "SELECT id, request_hash FROM orders
         WHERE idempotency_key = ? AND author_type = ? AND author_id = ?",
    );
    Ok(query
        .bind(&idempotency_key.0)
        .bind(author.author_type)
        .bind(author.id)
        .fetch_optional(executor)
        .await?)
}

/// Returns the customer's latest order that was placed after `since` and is not cancelled.
pub async fn find_order_id_since(
    executor: impl SqliteExecutor<'_>,
    customer_id: i64,
    since: Timestamp,
) -> ApiResult<Option<i64>> {
    let query = sqlx::query_scalar(
        "SELECT id FROM orders WHERE customer_id = ? AND created_at > ? AND status <> 'cancelled'
         ORDER BY created_at DESC LIMIT 1",
    );
    Ok(query
        .bind(customer_id)
        .bind(since)
        .fetch_optional(executor)
        .await?)
}
