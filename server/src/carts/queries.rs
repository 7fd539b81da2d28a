use sqlx::types::Json;

use crate::database::{ChangedResource, RecordSource, SortOrder, WriteTransaction};
use crate::error::ApiResult;
use crate::orders::requests::LineRequest;
use crate::time::Timestamp;

/// Gives `StoredCart` records. A cart's id is its customer's id.
pub const CARTS: RecordSource = RecordSource {
    record_name: "cart",
    table: "carts",
    record_json: "json_object(
        'customerId', id, 'lines', json(lines), 'lastActivity', last_activity,
        'updatedAt', updated_at)",
    sort_order: SortOrder::Descending("last_activity"),
    resource: ChangedResource::Carts,
};

/// Saving the stored `lines` again is not activity, and changes nothing.
pub async fn save_cart(
    transaction: &mut WriteTransaction,
    customer_id: i64,
    lines: &[LineRequest],
) -> ApiResult<()> {
    if lines.is_empty() {
        return delete_cart(transaction, customer_id, None).await;
    }
    let result = sqlx::query(
        "INSERT INTO carts (id, lines, last_activity, updated_at) VALUES (?1, ?2, ?3, ?4)
         ON CONFLICT (id) DO UPDATE SET lines = ?2, last_activity = ?3, updated_at = ?4
         WHERE lines <> ?2",
    )
    .bind(customer_id)
    .bind(Json(lines))
    .bind(transaction.now())
    .bind(transaction.updated_at())
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() > 0 {
        transaction.mark_changed(ChangedResource::Carts);
    }
    Ok(())
}

/// With `expected_last_activity`, keeps a cart that has changed since that time.
pub async fn delete_cart(
    transaction: &mut WriteTransaction,
    customer_id: i64,
    expected_last_activity: Option<Timestamp>,
) -> ApiResult<()> {
    let result = sqlx::query(
        "DELETE FROM carts WHERE id = ? AND last_activity = coalesce(?, last_activity)",
    )
    .bind(customer_id)
    .bind(expected_last_activity)
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() > 0 {
        transaction.mark_changed(ChangedResource::Carts);
    }
    Ok(())
}
