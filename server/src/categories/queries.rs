use std::collections::HashMap;

use sqlx::SqliteExecutor;
use sqlx::types::Json;

use super::models::{Category, NewCategory};
use crate::database::{
    ChangedResource, RecordSource, SortOrder, WriteTransaction, map_unique_violation,
};
use crate::error::ApiResult;
use crate::text::{build_unique_key, normalize_search_text};
use crate::validation::{FieldErrorCode, Violation, validate_name};

pub const CATEGORIES: RecordSource = RecordSource {
    record_name: "category",
    table: "categories",
    record_json: "json_object('id', id, 'name', name, 'parentId', parent_id, 'updatedAt', updated_at)",
    sort_order: SortOrder::Ascending("sort_name"),
    resource: ChangedResource::Categories,
};

/// Maps the id of each category that has a parent to the parent's id.
pub async fn get_category_parents(
    executor: impl SqliteExecutor<'_>,
) -> ApiResult<HashMap<i64, i64>> {
    let query = sqlx::query_scalar(
        "SELECT json_group_object(id, parent_id) FROM categories WHERE parent_id IS NOT NULL",
    );
    let Json(parents) = query.fetch_one(executor).await?;
    Ok(parents)
}

/// Validates `category`, then updates the row `id`, or inserts a row when `id` is `None`.
pub async fn save_category(
    transaction: &mut WriteTransaction,
    id: Option<i64>,
    mut category: NewCategory,
) -> ApiResult<Category> {
    validate_name(&mut category.name).map_err(|error| error.into_api_error("name"))?;
    if let Some(parent_id) = category.parent_id {
        check_parent(transaction.connection(), id, parent_id).await?;
    }
    let id = sqlx::query_scalar(
        "INSERT INTO categories (id, name, name_key, sort_name, parent_id, updated_at)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6)
         ON CONFLICT (id) DO UPDATE SET name = ?2, name_key = ?3, sort_name = ?4, parent_id = ?5,
             updated_at = ?6
         RETURNING id",
    )
    .bind(id)
    .bind(&category.name)
    .bind(build_unique_key(&category.name))
    .bind(normalize_search_text(&category.name))
    .bind(category.parent_id)
    .bind(transaction.updated_at())
    .fetch_one(transaction.connection())
    .await
    .map_err(|error| map_unique_violation(error, "name"))?;
    transaction.mark_changed(ChangedResource::Categories);
    CATEGORIES.get_record(transaction.connection(), id).await
}

/// The parent must exist, and must be neither the category `id` nor one of its descendants.
async fn check_parent(
    executor: impl SqliteExecutor<'_>,
    id: Option<i64>,
    parent_id: i64,
) -> ApiResult<()> {
    let ancestor_ids: Vec<i64> = sqlx::query_scalar(
        "WITH RECURSIVE ancestors AS (
             SELECT id, parent_id FROM categories WHERE id = ?
             UNION
             SELECT categories.id, categories.parent_id
             FROM categories JOIN ancestors ON categories.id = ancestors.parent_id)
         SELECT id FROM ancestors",
    )
    .bind(parent_id)
    .fetch_all(executor)
    .await?;
    if ancestor_ids.is_empty() {
        return Err(Violation::not_found().into_api_error("parentId"));
    }
    if id.is_some_and(|id| ancestor_ids.contains(&id)) {
        let message = format!("must not be the category or a descendant, got {parent_id}");
        return Err(Violation::new(FieldErrorCode::Cycle, message).into_api_error("parentId"));
    }
    Ok(())
}
