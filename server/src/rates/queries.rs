use super::models::{NewRate, Rate};
use crate::database::{
    ChangedResource, RecordSource, SortOrder, WriteTransaction, map_unique_violation,
};
use crate::error::ApiResult;
use crate::text::{build_unique_key, normalize_search_text};
use crate::validation::validate_name;

pub const RATES: RecordSource = RecordSource {
    record_name: "rate",
    table: "rates",
    record_json: "json_object('id', id, 'name', name, 'updatedAt', updated_at)",
    sort_order: SortOrder::Ascending("sort_name"),
    resource: ChangedResource::Rates,
};

/// Validates `rate`, then updates the row `id`, or inserts a row when `id` is `None`.
pub async fn save_rate(
    transaction: &mut WriteTransaction,
    id: Option<i64>,
    mut rate: NewRate,
) -> ApiResult<Rate> {
    validate_name(&mut rate.name).map_err(|error| error.into_api_error("name"))?;
    let id = sqlx::query_scalar(
        "INSERT INTO rates (id, name, name_key, sort_name, updated_at) VALUES (?1, ?2, ?3, ?4, ?5)
         ON CONFLICT (id) DO UPDATE SET name = ?2, name_key = ?3, sort_name = ?4, updated_at = ?5
         RETURNING id",
    )
    .bind(id)
    .bind(&rate.name)
    .bind(build_unique_key(&rate.name))
    .bind(normalize_search_text(&rate.name))
    .bind(transaction.updated_at())
    .fetch_one(transaction.connection())
    .await
    .map_err(|error| map_unique_violation(error, "name"))?;
    transaction.mark_changed(ChangedResource::Rates);
    RATES.get_record(transaction.connection(), id).await
}
