use serde::de::DeserializeOwned;
use serde_json::Value;
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};

use super::models::Product;
use super::requests::{NewProduct, ProductFilter};
use crate::barcode::{extract_gtin, pad_to_gtin};
use crate::database::{
    ChangedResource, ListQuery, Page, PageParams, RecordSource, SortOrder, parse_search_terms,
};
use crate::error::ApiResult;
use crate::text::{build_search_signature, build_unique_key};
use crate::validation::{FieldErrors, Violation};

pub const PRODUCTS: RecordSource = RecordSource {
    record_name: "product",
    table: "products",
    record_json:
        "json_object(
        'id', id, 'name', name, 'sku', sku, 'ean', ean, 'brandId', brand_id, 'price', price,
        'stock', stock, 'unitsPerCase', units_per_case, 'status', status, 'updatedAt', updated_at,
        'categoryIds', json((
            SELECT json_group_array(category_id)
            FROM product_categories WHERE product_id = products.id)),
        'ratePrices', json((
            SELECT json_group_array(json_object('rateId', rate_id, 'price', price))
            FROM product_rate_prices WHERE product_id = products.id)),
        'images', json((
            SELECT json_group_array(json_object(
                'id', id, 'src', '/media/' || file_name,
                'thumbnailSrc', '/media/' || thumbnail_file_name, 'position', position))
            FROM (SELECT * FROM product_images WHERE product_id = products.id ORDER BY position))))",
    sort_order: SortOrder::Ascending("sort_name"),
    resource: ChangedResource::Products,
};

pub async fn list_products<T: DeserializeOwned + Send + Unpin + 'static>(
    executor: impl SqliteExecutor<'_>,
    filter: &ProductFilter,
    page: &PageParams,
) -> ApiResult<Page<T>> {
    let mut query = ListQuery::new(&PRODUCTS, page)?;
    let terms = parse_search_terms(filter.search.as_deref())?;
    for term in &terms {
        query
            .add_condition("NOT (~search_signature & ")
            .push_bind(build_search_signature(term))
            .push(")");
    }
    query.add_search_terms(&terms);
    query.add_filter("status = ", filter.status);
    query.add_filter("brand_id = ", filter.brand_id);
    if let Some(category_id) = filter.category_id {
        query.add_condition("id IN (WITH RECURSIVE subtree (id) AS (SELECT ").push_bind(category_id).push(
            " UNION SELECT categories.id FROM categories JOIN subtree ON parent_id = subtree.id)
                 SELECT product_id FROM product_categories WHERE category_id IN subtree)",
        );
    }
    if let Some(scanned_code) = &filter.scanned_code {
        query
            .add_condition("id = coalesce((SELECT id FROM products WHERE gtin = ")
            .push_bind(extract_gtin(scanned_code))
            .push("), (SELECT id FROM products WHERE sku_key = ")
            .push_bind(build_unique_key(scanned_code))
            .push("))");
    }
    query.fetch_page(executor).await
}

pub async fn find_products_by_sku_or_ean(
    connection: &mut SqliteConnection,
    skus: impl Iterator<Item = &str>,
    eans: impl Iterator<Item = &str>,
) -> ApiResult<Vec<Product>> {
    let Json(ids): Json<Vec<i64>> = sqlx::query_scalar(
        "SELECT json_group_array(id) FROM products
         WHERE sku_key IN (SELECT value FROM json_each(?))
             OR gtin IN (SELECT value FROM json_each(?))",
    )
    .bind(Value::from_iter(skus.map(build_unique_key)))
    .bind(Value::from_iter(eans.map(pad_to_gtin)))
    .fetch_one(&mut *connection)
    .await?;
    PRODUCTS.find_records(connection, &ids).await
}

/// Adds to `errors` each unique index and foreign key that saving `product` as `id` would violate.
pub async fn check_constraints(
    executor: impl SqliteExecutor<'_>,
    id: i64,
    product: &NewProduct,
    errors: &mut FieldErrors,
) -> ApiResult<()> {
    let invalid_fields: Vec<String> = sqlx::query_scalar(
        "SELECT 'sku' FROM products WHERE sku_key = ?2 AND id <> ?1
         UNION ALL SELECT 'ean' FROM products WHERE gtin = ?3 AND id <> ?1
         UNION ALL SELECT 'brandId' WHERE ?4 NOT IN (SELECT id FROM brands)
         UNION ALL SELECT DISTINCT 'categoryIds' FROM json_each(?5)
             WHERE value NOT IN (SELECT id FROM categories)
         UNION ALL SELECT DISTINCT 'ratePrices' FROM json_each(?6)
             WHERE value ->> 'rateId' NOT IN (SELECT id FROM rates)",
    )
    .bind(id)
    .bind(build_unique_key(&product.sku))
    .bind(product.ean.as_deref().map(pad_to_gtin))
    .bind(product.brand_id)
    .bind(Json(&product.category_ids))
    .bind(Json(&product.rate_prices))
    .fetch_all(executor)
    .await?;
    for field in invalid_fields {
        let violation = match field.as_str() {
            "sku" | "ean" => Violation::duplicate(),
            _ => Violation::not_found(),
        };
        errors.add_violation(&field, violation);
    }
    Ok(())
}
