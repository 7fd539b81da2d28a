use super::models::Product;
use super::queries::{self, PRODUCTS};
use super::requests::NewProduct;
use super::writes::upsert_products;
use crate::database::WriteTransaction;
use crate::error::ApiResult;

/// Validates `product`, then updates the row `id`, or inserts a row when `id` is `None`.
pub async fn save_product(
    transaction: &mut WriteTransaction,
    id: Option<i64>,
    mut product: NewProduct,
) -> ApiResult<Product> {
    let id = match id {
        Some(id) => id,
        None => PRODUCTS.get_next_id(transaction).await?,
    };
    let mut errors = product.validate_fields();
    queries::check_constraints(transaction.connection(), id, &product, &mut errors).await?;
    errors.into_result()?;
    upsert_products(transaction, &[(id, product)]).await?;
    PRODUCTS.get_record(transaction.connection(), id).await
}
