use sqlx::SqliteExecutor;

use super::models::{StoreSettings, StoreSettingsPatch};
use crate::database::{ChangedResource, WriteTransaction};
use crate::error::ApiResult;

pub async fn get_settings(executor: impl SqliteExecutor<'_>) -> ApiResult<StoreSettings> {
    let query = sqlx::query_as(
        "SELECT store_name, json_quote(time_zone) AS time_zone, price_mode,
             proforma_basis_points AS proforma_discount, abandoned_cart_minutes, updated_at
         FROM store_settings",
    );
    Ok(query.fetch_one(executor).await?)
}

/// Returns the random id that this database was given when it was created.
pub async fn get_store_id(executor: impl SqliteExecutor<'_>) -> ApiResult<String> {
    let query = sqlx::query_scalar("SELECT store_id FROM store_settings");
    Ok(query.fetch_one(executor).await?)
}

pub async fn update_settings(
    transaction: &mut WriteTransaction,
    patch: &StoreSettingsPatch,
) -> ApiResult<()> {
    sqlx::query(
        "UPDATE store_settings SET
             store_name = coalesce(?, store_name),
             time_zone = coalesce(?, time_zone),
             proforma_basis_points = coalesce(?, proforma_basis_points),
             price_mode = coalesce(?, price_mode),
             abandoned_cart_minutes = coalesce(?, abandoned_cart_minutes),
             updated_at = ?",
    )
    .bind(&patch.store_name)
    .bind(patch.time_zone.map(|time_zone| time_zone.name()))
    .bind(patch.proforma_discount)
    .bind(patch.price_mode)
    .bind(patch.abandoned_cart_minutes)
    .bind(transaction.updated_at())
    .execute(transaction.connection())
    .await?;
    transaction.mark_changed(ChangedResource::Settings);
    Ok(())
}
