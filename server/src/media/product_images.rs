use sqlx::SqliteConnection;
use tempfile::NamedTempFile;

use super::files::FileDirectory;
use super::images::stage_image_with_thumbnail;
use super::positions::{assign_positions, validate_permutation};
use super::storage::FileChanges;
use super::upload_key::UploadKey;
use crate::database::{Database, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::http::FILE_FIELD;
use crate::products::models::{Product, ProductImage};
use crate::products::queries::PRODUCTS;
use crate::state::AppState;
use crate::validation::{FieldErrorCode, Violation};

const TABLE: &str = "product_images";
const MAX_IMAGE_COUNT: usize = 10;

/// Appends `upload` to the product's images. A replay returns the first image and stores nothing.
pub async fn add_image(
    state: &AppState,
    product_id: i64,
    key: UploadKey,
    upload: NamedTempFile,
) -> ApiResult<ProductImage> {
    // This check only saves decoding the image. The one under the write lock decides.
    let mut snapshot = state.database.reader().begin().await?;
    if let Some(image) = check_upload(&mut snapshot, product_id, &key).await? {
        return Ok(image);
    }
    drop(snapshot);
    let (file, thumbnail) = stage_image_with_thumbnail(state, upload).await?;

    let mut transaction = state.database.begin_write().await?;
    if let Some(image) = check_upload(transaction.connection(), product_id, &key).await? {
        return Ok(image);
    }
    let image_id = sqlx::query_scalar(
        "INSERT INTO product_images
             (product_id, file_name, thumbnail_file_name, idempotency_key, request_hash, position)
         VALUES (?1, ?2, ?3, ?4, ?5, (SELECT count(*) FROM product_images WHERE product_id = ?1))
         RETURNING id",
    )
    .bind(product_id)
    .bind(&file.name)
    .bind(&thumbnail.name)
    .bind(key.idempotency_key)
    .bind(key.request_hash)
    .fetch_one(transaction.connection())
    .await?;
    let image = select_image(touch_product(&mut transaction, product_id).await?, image_id)?;
    FileChanges::new(state, FileDirectory::Media)
        .add_file(file)
        .add_file(thumbnail)
        .commit_with(transaction)
        .await?;
    Ok(image)
}

pub async fn reorder_images(
    database: &Database,
    product_id: i64,
    image_ids: &[i64],
) -> ApiResult<Product> {
    let mut transaction = database.begin_write().await?;
    let current = PRODUCTS
        .get_record(transaction.connection(), product_id)
        .await?;
    validate_permutation(image_ids, &collect_image_ids(&current))
        .map_err(|error| error.into_api_error("imageIds"))?;
    assign_positions(&mut transaction, TABLE, image_ids).await?;
    let product = touch_product(&mut transaction, product_id).await?;
    transaction.commit().await?;
    Ok(product)
}

pub async fn delete_image(state: &AppState, product_id: i64, image_id: i64) -> ApiResult<()> {
    let mut transaction = state.database.begin_write().await?;
    let (file_name, thumbnail_file_name) = sqlx::query_as(
        "DELETE FROM product_images WHERE id = ? AND product_id = ?
         RETURNING file_name, thumbnail_file_name",
    )
    .bind(image_id)
    .bind(product_id)
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ApiError::NotFound("image"))?;
    let product = touch_product(&mut transaction, product_id).await?;
    assign_positions(&mut transaction, TABLE, &collect_image_ids(&product)).await?;
    FileChanges::new(state, FileDirectory::Media)
        .remove_file(file_name)
        .remove_file(thumbnail_file_name)
        .commit_with(transaction)
        .await
}

/// Returns the image that `key` already stored, or `None` if the product has room for another.
async fn check_upload(
    connection: &mut SqliteConnection,
    product_id: i64,
    key: &UploadKey,
) -> ApiResult<Option<ProductImage>> {
    let product: Product = PRODUCTS.get_record(&mut *connection, product_id).await?;
    if let Some(image_id) = key.find_replayed_id(connection, TABLE).await? {
        return select_image(product, image_id).map(Some);
    }
    if product.images.len() >= MAX_IMAGE_COUNT {
        let message = format!("exceeds the limit of {MAX_IMAGE_COUNT} images per product");
        return Err(Violation::new(FieldErrorCode::TooMany, message).into_api_error(FILE_FIELD));
    }
    Ok(None)
}

/// Advances the product's `updated_at`, and returns the product.
async fn touch_product(transaction: &mut WriteTransaction, id: i64) -> ApiResult<Product> {
    PRODUCTS.touch_record(transaction, id).await?;
    PRODUCTS.get_record(transaction.connection(), id).await
}

fn select_image(product: Product, image_id: i64) -> ApiResult<ProductImage> {
    let mut images = product.images.into_iter();
    images
        .find(|image| image.id == image_id)
        .ok_or(ApiError::NotFound("image"))
}

fn collect_image_ids(product: &Product) -> Vec<i64> {
    product.images.iter().map(|image| image.id).collect()
}
