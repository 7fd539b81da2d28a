//! Writes a customer's brand and category discounts.

use super::models::Customer;
use super::queries::CUSTOMERS;
use crate::database::Database;
use crate::error::{ApiError, ApiResult};
use crate::money::Percent;

/// What a discount applies to, with its id.
#[derive(Clone, Copy)]
pub enum DiscountTarget {
    Brand(i64),
    Category(i64),
}

pub async fn set_discount(
    database: &Database,
    customer_id: i64,
    target: DiscountTarget,
    percent: Percent,
) -> ApiResult<Customer> {
    let (target_name, target_id, statement) = match target {
        DiscountTarget::Brand(id) => (
            "brand",
            id,
            "REPLACE INTO brand_discounts (customer_id, brand_id, basis_points) VALUES (?, ?, ?)",
        ),
        DiscountTarget::Category(id) => (
            "category",
            id,
            "REPLACE INTO category_discounts (customer_id, category_id, basis_points)
             VALUES (?, ?, ?)",
        ),
    };
    let mut transaction = database.begin_write().await?;
    CUSTOMERS
        .touch_record(&mut transaction, customer_id)
        .await?;
    sqlx::query(statement)
        .bind(customer_id)
        .bind(target_id)
        .bind(percent)
        .execute(transaction.connection())
        .await
        .map_err(|error| match error {
            sqlx::Error::Database(error) if error.is_foreign_key_violation() => {
                ApiError::NotFound(target_name)
            }
            error => error.into(),
        })?;
    let customer = CUSTOMERS
        .get_record(transaction.connection(), customer_id)
        .await?;
    transaction.commit().await?;
    Ok(customer)
}

/// Succeeds when the discount does not exist, so that a retry is safe.
pub async fn delete_discount(
    database: &Database,
    customer_id: i64,
    target: DiscountTarget,
) -> ApiResult<()> {
    let (target_id, statement) = match target {
        DiscountTarget::Brand(id) => (
            id,
            "DELETE FROM brand_discounts WHERE customer_id = ? AND brand_id = ?",
        ),
        DiscountTarget::Category(id) => (
            id,
            "DELETE FROM category_discounts WHERE customer_id = ? AND category_id = ?",
        ),
    };
    let mut transaction = database.begin_write().await?;
    CUSTOMERS
        .touch_record(&mut transaction, customer_id)
        .await?;
    sqlx::query(statement)
        .bind(customer_id)
        .bind(target_id)
        .execute(transaction.connection())
        .await?;
    transaction.commit().await
}
