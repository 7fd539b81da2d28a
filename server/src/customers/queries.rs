use serde_json::{Value, json};
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};

use super::models::{Customer, CustomerStatus};
use super::requests::{CustomerFilter, NewCustomer};
use crate::database::{
    ChangedResource, ListQuery, Page, PageParams, RawRecord, RecordSource, SortOrder,
    WriteTransaction, parse_search_terms,
};
use crate::error::ApiResult;
use crate::text::{build_search_text, build_unique_key, normalize_search_text};
use crate::validation::{FieldErrors, Violation};

pub const CUSTOMERS: RecordSource = RecordSource {
    record_name: "customer",
    table: "customers",
    record_json: "json_object(
        'id', id, 'name', name, 'company', company, 'email', email, 'customerCode', customer_code,
        'phone', phone, 'taxId', tax_id, 'address', address, 'status', status, 'zone', zone,
        'allowedZones', json(allowed_zones), 'paymentMethod', payment_method, 'rateId', rate_id,
        'recentProductIds', json(recent_product_ids),
        'createdAt', created_at, 'updatedAt', updated_at,
        'brandDiscounts', json((
            SELECT json_group_array(json_object('brandId', brand_id, 'percent', percent))
            FROM brand_discounts WHERE customer_id = customers.id)),
        'categoryDiscounts', json((
            SELECT json_group_array(json_object('categoryId', category_id, 'percent', percent))
            FROM category_discounts WHERE customer_id = customers.id)),
        'lastOrder', json((
            SELECT json_object('id', id, 'createdAt', created_at, 'total', total, 'lines', json((
                SELECT json_group_array(json_object(
                    'productId', product_id, 'name', name, 'sku', sku, 'qty', qty))
                FROM order_lines WHERE order_id = orders.id)))
            FROM orders WHERE customer_id = customers.id AND status <> 'cancelled'
            ORDER BY created_at DESC, id DESC LIMIT 1)))",
    sort_order: SortOrder::Ascending("sort_company"),
    resource: ChangedResource::Customers,
};

pub async fn list_customers(
    executor: impl SqliteExecutor<'_>,
    filter: &CustomerFilter,
    page: &PageParams,
) -> ApiResult<Page<RawRecord>> {
    let mut query = ListQuery::new(&CUSTOMERS, page)?;
    query.add_filter("status = ", filter.status);
    query.add_search_terms(&parse_search_terms(filter.search.as_deref())?);
    query.fetch_page(executor).await
}

/// Returns the customers with one of `codes` or `emails`, and the active ones that have no code
/// and no email.
pub async fn find_import_candidates(
    connection: &mut SqliteConnection,
    codes: impl Iterator<Item = &str>,
    emails: impl Iterator<Item = &str>,
) -> ApiResult<Vec<Customer>> {
    let Json(ids): Json<Vec<i64>> = sqlx::query_scalar(
        "SELECT json_group_array(id) FROM customers
         WHERE customer_code_key IN (SELECT value FROM json_each(?))
             OR email_key IN (SELECT value FROM json_each(?))
             OR (customer_code_key IS NULL AND email_key IS NULL AND status = 'active')",
    )
    .bind(Value::from_iter(codes.map(build_unique_key)))
    .bind(Value::from_iter(emails.map(build_unique_key)))
    .fetch_one(&mut *connection)
    .await?;
    CUSTOMERS.find_records(connection, &ids).await
}

/// Adds to `errors` each unique index and foreign key that saving `customer` as `id` would violate.
pub async fn check_constraints(
    executor: impl SqliteExecutor<'_>,
    id: i64,
    customer: &NewCustomer,
    errors: &mut FieldErrors,
) -> ApiResult<()> {
    let invalid_fields: Vec<String> = sqlx::query_scalar(
        "SELECT 'email' FROM customers WHERE email_key = ?2 AND id <> ?1
         UNION ALL SELECT 'customerCode' FROM customers WHERE customer_code_key = ?3 AND id <> ?1
         UNION ALL SELECT 'rateId' WHERE ?4 IS NOT NULL AND ?4 NOT IN (SELECT id FROM rates)",
    )
    .bind(id)
    .bind(customer.email.as_deref().map(build_unique_key))
    .bind(customer.customer_code.as_deref().map(build_unique_key))
    .bind(customer.rate_id)
    .fetch_all(executor)
    .await?;
    for field in invalid_fields {
        let violation = match field.as_str() {
            "rateId" => Violation::not_found(),
            _ => Violation::duplicate(),
        };
        errors.add_violation(&field, violation);
    }
    Ok(())
}

/// Inserts or updates validated `(id, customer)` pairs in one statement. New customers get
/// `initial_status`; existing ones keep their status, password and discounts.
pub async fn upsert_customers(
    transaction: &mut WriteTransaction,
    customers: &[(i64, NewCustomer)],
    initial_status: CustomerStatus,
) -> ApiResult<()> {
    let rows: Value = customers
        .iter()
        .map(|(id, customer)| build_row(*id, customer))
        .collect();
    sqlx::query(
        "INSERT INTO customers (id, name, company, email, email_key, customer_code,
             customer_code_key, phone, tax_id, address, zone, allowed_zones, payment_method,
             rate_id, sort_company, search_text, status, created_at, updated_at)
         SELECT value ->> 'id', value ->> 'name', value ->> 'company', value ->> 'email',
             value ->> 'email_key', value ->> 'customer_code', value ->> 'customer_code_key',
             value ->> 'phone', value ->> 'tax_id', value ->> 'address', value ->> 'zone',
             value -> 'allowed_zones', value ->> 'payment_method', value ->> 'rate_id',
             value ->> 'sort_company', value ->> 'search_text', ?, ?, ?
         FROM jsonb_each(?) WHERE TRUE
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, company = excluded.company,
             email = excluded.email, email_key = excluded.email_key,
             customer_code = excluded.customer_code, customer_code_key = excluded.customer_code_key,
             phone = excluded.phone, tax_id = excluded.tax_id, address = excluded.address,
             zone = excluded.zone, allowed_zones = excluded.allowed_zones,
             payment_method = excluded.payment_method, rate_id = excluded.rate_id,
             sort_company = excluded.sort_company, search_text = excluded.search_text,
             updated_at = excluded.updated_at",
    )
    .bind(initial_status)
    .bind(transaction.now())
    .bind(transaction.updated_at())
    .bind(rows)
    .execute(transaction.connection())
    .await?;
    transaction.mark_changed(ChangedResource::Customers);
    Ok(())
}

fn build_row(id: i64, customer: &NewCustomer) -> Value {
    let email = customer.email.as_deref();
    let customer_code = customer.customer_code.as_deref();
    let search_text = build_search_text(&[
        Some(&customer.name),
        Some(&customer.company),
        email,
        customer_code,
        customer.tax_id.as_deref(),
        customer.phone.as_deref(),
    ]);
    json!({
        "id": id,
        "name": customer.name,
        "company": customer.company,
        "email": email,
        "email_key": email.map(build_unique_key),
        "customer_code": customer_code,
        "customer_code_key": customer_code.map(build_unique_key),
        "phone": customer.phone,
        "tax_id": customer.tax_id,
        "address": customer.address,
        "zone": customer.zone,
        "allowed_zones": customer.allowed_zones,
        "payment_method": customer.payment_method,
        "rate_id": customer.rate_id,
        "sort_company": normalize_search_text(&customer.company),
        "search_text": search_text,
    })
}

pub async fn update_status(
    transaction: &mut WriteTransaction,
    id: i64,
    status: CustomerStatus,
) -> ApiResult<()> {
    sqlx::query("UPDATE customers SET status = ?, updated_at = ? WHERE id = ?")
        .bind(status)
        .bind(transaction.updated_at())
        .bind(id)
        .execute(transaction.connection())
        .await?;
    transaction.mark_changed(ChangedResource::Customers);
    Ok(())
}

pub async fn update_password_hash(
    transaction: &mut WriteTransaction,
    id: i64,
    password_hash: &str,
) -> ApiResult<()> {
    sqlx::query("UPDATE customers SET password_hash = ? WHERE id = ?")
        .bind(password_hash)
        .bind(id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}
