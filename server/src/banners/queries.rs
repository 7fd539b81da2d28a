use sqlx::SqliteExecutor;
use sqlx::types::Json;

use super::models::Banner;
use super::requests::{BannerFilter, NewBanner};
use crate::database::{
    ChangedResource, ListQuery, Page, PageParams, RecordSource, SortOrder, WriteTransaction,
};
use crate::error::{ApiError, ApiResult};
use crate::media::positions::assign_positions;
use crate::media::upload_key::UploadKey;
use crate::validation::Violation;

pub const BANNERS: RecordSource = RecordSource {
    record_name: "banner",
    table: "banners",
    record_json: "json_object(
        'id', id, 'imageSrc', '/media/' || file_name, 'targetType', target_type, 'target', target,
        'placement', placement, 'position', position, 'updatedAt', updated_at)",
    sort_order: SortOrder::Ascending("position"),
    resource: ChangedResource::Banners,
};

/// Leaves out the banners whose product is deactivated.
pub async fn list_visible_banners(
    executor: impl SqliteExecutor<'_>,
    filter: &BannerFilter,
    page: &PageParams,
) -> ApiResult<Page<Banner>> {
    let mut query = ListQuery::new(&BANNERS, page)?;
    query.add_condition(
        "NOT EXISTS (SELECT 1 FROM products WHERE products.id = product_id AND status = 'draft')",
    );
    if let Some(placement) = filter.placement {
        query
            .add_condition("placement IN ('both', ")
            .push_bind(placement)
            .push(")");
    }
    query.fetch_page(executor).await
}

pub async fn list_banner_ids(executor: impl SqliteExecutor<'_>) -> ApiResult<Vec<i64>> {
    let query = sqlx::query_scalar("SELECT id FROM banners ORDER BY position");
    Ok(query.fetch_all(executor).await?)
}

pub async fn get_file_name(executor: impl SqliteExecutor<'_>, id: i64) -> ApiResult<String> {
    sqlx::query_scalar("SELECT file_name FROM banners WHERE id = ?")
        .bind(id)
        .fetch_optional(executor)
        .await?
        .ok_or(ApiError::NotFound(BANNERS.record_name))
}

/// Appends `banner` to the others.
pub async fn insert_banner(
    transaction: &mut WriteTransaction,
    banner: &NewBanner,
    file_name: &str,
    key: UploadKey,
) -> ApiResult<Banner> {
    let result = sqlx::query(
        "INSERT INTO banners (target_type, target, placement, file_name, idempotency_key,
             request_hash, updated_at, position)
         VALUES (?, ?, ?, ?, ?, ?, ?, (SELECT count(*) FROM banners))",
    )
    .bind(banner.target_type)
    .bind(&banner.target)
    .bind(banner.placement)
    .bind(file_name)
    .bind(key.idempotency_key)
    .bind(key.request_hash)
    .bind(transaction.updated_at())
    .execute(transaction.connection())
    .await
    .map_err(map_missing_target)?;
    transaction.mark_changed(BANNERS.resource);
    BANNERS
        .get_record(transaction.connection(), result.last_insert_rowid())
        .await
}

pub async fn update_fields(
    transaction: &mut WriteTransaction,
    id: i64,
    banner: &NewBanner,
) -> ApiResult<Banner> {
    sqlx::query("UPDATE banners SET target_type = ?, target = ?, placement = ? WHERE id = ?")
        .bind(banner.target_type)
        .bind(&banner.target)
        .bind(banner.placement)
        .bind(id)
        .execute(transaction.connection())
        .await
        .map_err(map_missing_target)?;
    BANNERS.touch_record(transaction, id).await?;
    BANNERS.get_record(transaction.connection(), id).await
}

pub async fn update_file_name(
    transaction: &mut WriteTransaction,
    id: i64,
    file_name: &str,
) -> ApiResult<Banner> {
    sqlx::query("UPDATE banners SET file_name = ? WHERE id = ?")
        .bind(file_name)
        .bind(id)
        .execute(transaction.connection())
        .await?;
    BANNERS.touch_record(transaction, id).await?;
    BANNERS.get_record(transaction.connection(), id).await
}

/// Sorts the banners as in `ids`, and advances `updated_at` of those that moved.
pub async fn update_positions(transaction: &mut WriteTransaction, ids: &[i64]) -> ApiResult<()> {
    let moved_ids = assign_positions(transaction, BANNERS.table, ids).await?;
    sqlx::query("UPDATE banners SET updated_at = ? WHERE id IN (SELECT value FROM json_each(?))")
        .bind(transaction.updated_at())
        .bind(Json(moved_ids))
        .execute(transaction.connection())
        .await?;
    transaction.mark_changed(BANNERS.resource);
    Ok(())
}

/// The only foreign keys of `banners` are the two that are generated from `target`.
fn map_missing_target(error: sqlx::Error) -> ApiError {
    match error {
        sqlx::Error::Database(error) if error.is_foreign_key_violation() => {
            Violation::not_found().into_api_error("target")
        }
        error => error.into(),
    }
}
