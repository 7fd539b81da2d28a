//! Customers' brand and category discounts.

use std::collections::BTreeMap;

use sqlx::SqliteConnection;
use sqlx::types::Json;

use super::models::Customer;
use super::queries::CUSTOMERS;
use crate::database::{Database, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::money::Percent;

/// What a discount applies to, with its id.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum DiscountTarget {
    Brand(i64),
    Category(i64),
}

pub fn collect_discounts(customer: &Customer) -> BTreeMap<DiscountTarget, Percent> {
    let mut discounts = BTreeMap::new();
    for discount in &customer.brand_discounts {
        discounts.insert(DiscountTarget::Brand(discount.brand_id), discount.percent);
    }
    for discount in &customer.category_discounts {
        discounts.insert(
            DiscountTarget::Category(discount.category_id),
            discount.percent,
        );
    }
    discounts
}

/// Returns the brands and then the categories on which any customer has a discount.
pub async fn list_discount_targets(
    connection: &mut SqliteConnection,
) -> ApiResult<Vec<DiscountTarget>> {
    let brand_ids = sqlx::query_scalar("SELECT DISTINCT brand_id FROM brand_discounts ORDER BY 1")
        .fetch_all(&mut *connection)
        .await?;
    let category_ids =
        sqlx::query_scalar("SELECT DISTINCT category_id FROM category_discounts ORDER BY 1")
            .fetch_all(connection)
            .await?;
    let brands = brand_ids.into_iter().map(DiscountTarget::Brand);
    let categories = category_ids.into_iter().map(DiscountTarget::Category);
    Ok(brands.chain(categories).collect())
}

/// Writes `(customer_id, target, percent)` triples, in two statements for any number of them.
/// The caller advances the customers' `updated_at`.
pub async fn upsert_discounts(
    transaction: &mut WriteTransaction,
    discounts: &[(i64, DiscountTarget, Percent)],
) -> sqlx::Result<()> {
    let (mut brand_rows, mut category_rows) = (Vec::new(), Vec::new());
    for &(customer_id, target, percent) in discounts {
        let (rows, target_id) = match target {
            DiscountTarget::Brand(id) => (&mut brand_rows, id),
            DiscountTarget::Category(id) => (&mut category_rows, id),
        };
        rows.push([customer_id, target_id, percent.basis_points()]);
    }
    for (rows, statement) in [
        (
            brand_rows,
            "REPLACE INTO brand_discounts (customer_id, brand_id, basis_points)
             SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?)",
        ),
        (
            category_rows,
            "REPLACE INTO category_discounts (customer_id, category_id, basis_points)
             SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?)",
        ),
    ] {
        sqlx::query(statement)
            .bind(Json(rows))
            .execute(transaction.connection())
            .await?;
    }
    Ok(())
}

pub async fn set_discount(
    database: &Database,
    customer_id: i64,
    target: DiscountTarget,
    percent: Percent,
) -> ApiResult<Customer> {
    let target_name = match target {
        DiscountTarget::Brand(_) => "brand",
        DiscountTarget::Category(_) => "category",
    };
    let mut transaction = database.begin_write().await?;
    CUSTOMERS
        .touch_record(&mut transaction, customer_id)
        .await?;
    upsert_discounts(&mut transaction, &[(customer_id, target, percent)])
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
