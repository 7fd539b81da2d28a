//! Writes any number of products in a fixed number of statements.

use serde::Serialize;
use sqlx::types::Json;

use super::models::ProductStatus;
use super::requests::NewProduct;
use crate::barcode::pad_to_gtin;
use crate::database::{ChangedResource, WriteTransaction};
use crate::error::ApiResult;
use crate::text::{
    build_search_signature, build_search_text, build_unique_key, normalize_search_text,
};

#[derive(Serialize)]
struct ProductColumns<'a> {
    id: i64,
    price_cents: i64,
    stock: Option<i64>,
    units_per_case: Option<i64>,
    name: &'a str,
    sku: &'a str,
    sku_key: String,
    ean: Option<&'a str>,
    gtin: Option<String>,
    brand_id: i64,
    status: ProductStatus,
    sort_name: String,
    search_text: String,
    search_signature: i64,
}

/// Inserts or updates validated `(id, product)` pairs.
pub async fn upsert_products(
    transaction: &mut WriteTransaction,
    products: &[(i64, NewProduct)],
) -> ApiResult<()> {
    let rows: Vec<_> = products.iter().map(build_columns).collect();
    // SQLite rewrites the indexes of every assigned column, so the second statement leaves the
    // name, code and search indexes alone when only a price or the stock changes.
    for statement in [
        "UPDATE products SET price_cents = value ->> 'price_cents', stock = value ->> 'stock',
             units_per_case = value ->> 'units_per_case', updated_at = ?
         FROM jsonb_each(?) WHERE products.id = value ->> 'id'",
        "INSERT INTO products (id, name, sku, sku_key, ean, gtin, brand_id, price_cents, stock,
             units_per_case, status, sort_name, search_text, search_signature, updated_at)
         SELECT value ->> 'id', value ->> 'name', value ->> 'sku', value ->> 'sku_key',
             value ->> 'ean', value ->> 'gtin', value ->> 'brand_id', value ->> 'price_cents',
             value ->> 'stock', value ->> 'units_per_case', value ->> 'status',
             value ->> 'sort_name', value ->> 'search_text', value ->> 'search_signature', ?
         FROM jsonb_each(?) WHERE TRUE
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, sku = excluded.sku,
             sku_key = excluded.sku_key, ean = excluded.ean, gtin = excluded.gtin,
             brand_id = excluded.brand_id, status = excluded.status,
             sort_name = excluded.sort_name, search_text = excluded.search_text,
             search_signature = excluded.search_signature
         WHERE (name, sku, ean, brand_id, status) IS NOT
             (excluded.name, excluded.sku, excluded.ean, excluded.brand_id, excluded.status)",
    ] {
        sqlx::query(statement)
            .bind(transaction.updated_at())
            .bind(Json(&rows))
            .execute(transaction.connection())
            .await?;
    }
    replace_child_rows(transaction, products).await?;
    transaction.mark_changed(ChangedResource::Products);
    Ok(())
}

async fn replace_child_rows(
    transaction: &mut WriteTransaction,
    products: &[(i64, NewProduct)],
) -> ApiResult<()> {
    let ids: Vec<i64> = products.iter().map(|(id, _)| *id).collect();
    let (mut category_rows, mut rate_rows) = (Vec::new(), Vec::new());
    for (id, product) in products {
        for (position, &category_id) in (0..).zip(&product.category_ids) {
            category_rows.push([*id, position, category_id]);
        }
        for rate_price in &product.rate_prices {
            rate_rows.push([*id, rate_price.rate_id, rate_price.price.cents()]);
        }
    }
    for (rows, delete_statement, insert_statement) in [
        (
            category_rows,
            "DELETE FROM product_categories WHERE product_id IN (SELECT value FROM json_each(?))",
            "INSERT INTO product_categories (product_id, position, category_id)
             SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?)",
        ),
        (
            rate_rows,
            "DELETE FROM product_rate_prices WHERE product_id IN (SELECT value FROM json_each(?))",
            "INSERT INTO product_rate_prices (product_id, rate_id, price_cents)
             SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?)",
        ),
    ] {
        let delete = sqlx::query(delete_statement).bind(Json(&ids));
        delete.execute(transaction.connection()).await?;
        let insert = sqlx::query(insert_statement).bind(Json(rows));
        insert.execute(transaction.connection()).await?;
    }
    Ok(())
}

fn build_columns((id, product): &(i64, NewProduct)) -> ProductColumns<'_> {
    let ean = product.ean.as_deref();
    let search_text = build_search_text(&[Some(&product.name), Some(&product.sku), ean]);
    ProductColumns {
        id: *id,
        price_cents: product.price.cents(),
        stock: product.stock,
        units_per_case: product.units_per_case,
        name: &product.name,
        sku: &product.sku,
        sku_key: build_unique_key(&product.sku),
        ean,
        gtin: ean.map(pad_to_gtin),
        brand_id: product.brand_id,
        status: product.status,
        sort_name: normalize_search_text(&product.name),
        search_signature: build_search_signature(&search_text),
        search_text,
    }
}
