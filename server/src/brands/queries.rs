use sqlx::types::Json;

use super::models::{Brand, NewBrand};
use crate::database::{
    ChangedResource, RecordSource, SortOrder, WriteTransaction, map_unique_violation,
};
use crate::error::ApiResult;
use crate::text::{build_unique_key, normalize_search_text};

pub const BRANDS: RecordSource = RecordSource {
    record_name: "brand",
    table: "brands",
    record_json: "json_object(
        'id', id, 'name', name, 'minOrder', min_order, 'minByZone', json(min_by_zone),
        'updatedAt', updated_at)",
    sort_order: SortOrder::Ascending("sort_name"),
    resource: ChangedResource::Brands,
};

/// Validates `brand`, then updates the row `id`, or inserts a row when `id` is `None`.
pub async fn save_brand(
    transaction: &mut WriteTransaction,
    id: Option<i64>,
    mut brand: NewBrand,
) -> ApiResult<Brand> {
    brand.validate_fields().into_result()?;
    let id = sqlx::query_scalar(
        "INSERT INTO brands (id, name, name_key, sort_name, min_order_cents, min_by_zone, updated_at)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7)
         ON CONFLICT (id) DO UPDATE SET name = ?2, name_key = ?3, sort_name = ?4,
             min_order_cents = ?5, min_by_zone = ?6, updated_at = ?7
         RETURNING id",
    )
    .bind(id)
    .bind(&brand.name)
    .bind(build_unique_key(&brand.name))
    .bind(normalize_search_text(&brand.name))
    .bind(brand.min_order)
    .bind(Json(&brand.min_by_zone))
    .bind(transaction.updated_at())
    .fetch_one(transaction.connection())
    .await
    .map_err(|error| map_unique_violation(error, "name"))?;
    transaction.mark_changed(ChangedResource::Brands);
    BRANDS.get_record(transaction.connection(), id).await
}
