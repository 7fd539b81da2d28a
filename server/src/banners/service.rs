use tempfile::NamedTempFile;

use super::models::Banner;
use super::queries::{self, BANNERS};
use super::requests::{BannerPatch, NewBanner};
use crate::database::Database;
use crate::error::ApiResult;
use crate::media::files::FileDirectory;
use crate::media::images::stage_image;
use crate::media::positions::validate_permutation;
use crate::media::storage::FileChanges;
use crate::media::upload_key::UploadKey;
use crate::state::AppState;

/// A replay returns the first banner and stores nothing.
pub async fn create_banner(
    state: &AppState,
    key: UploadKey,
    mut request: NewBanner,
    upload: NamedTempFile,
) -> ApiResult<Banner> {
    request.validate_fields().into_result()?;
    let file = stage_image(state, upload).await?;

    let mut transaction = state.database.begin_write().await?;
    if let Some(id) = key
        .find_replayed_id(transaction.connection(), BANNERS.table)
        .await?
    {
        return BANNERS.get_record(transaction.connection(), id).await;
    }
    let banner = queries::insert_banner(&mut transaction, &request, &file.name, key).await?;
    FileChanges::new(state, FileDirectory::Media)
        .add_file(file)
        .commit_with(transaction)
        .await?;
    Ok(banner)
}

pub async fn update_banner(database: &Database, id: i64, patch: BannerPatch) -> ApiResult<Banner> {
    let mut transaction = database.begin_write().await?;
    let mut request = patch.apply_to(BANNERS.get_record(transaction.connection(), id).await?);
    request.validate_fields().into_result()?;
    let banner = queries::update_fields(&mut transaction, id, &request).await?;
    transaction.commit().await?;
    Ok(banner)
}

/// The new image gets a new name, since clients cache an image forever.
pub async fn replace_image(state: &AppState, id: i64, upload: NamedTempFile) -> ApiResult<Banner> {
    let file = stage_image(state, upload).await?;

    let mut transaction = state.database.begin_write().await?;
    let previous_file_name = queries::get_file_name(transaction.connection(), id).await?;
    let banner = queries::update_file_name(&mut transaction, id, &file.name).await?;
    FileChanges::new(state, FileDirectory::Media)
        .add_file(file)
        .remove_file(previous_file_name)
        .commit_with(transaction)
        .await?;
    Ok(banner)
}

pub async fn reorder_banners(database: &Database, banner_ids: &[i64]) -> ApiResult<()> {
    let mut transaction = database.begin_write().await?;
    let current_ids = queries::list_banner_ids(transaction.connection()).await?;
    validate_permutation(banner_ids, &current_ids)
        .map_err(|error| error.into_api_error("bannerIds"))?;
    queries::update_positions(&mut transaction, banner_ids).await?;
    transaction.commit().await
}

pub async fn delete_banner(state: &AppState, id: i64) -> ApiResult<()> {
    let mut transaction = state.database.begin_write().await?;
    let file_name = queries::get_file_name(transaction.connection(), id).await?;
    BANNERS.delete_record(&mut transaction, id).await?;
    let remaining_ids = queries::list_banner_ids(transaction.connection()).await?;
    queries::update_positions(&mut transaction, &remaining_ids).await?;
    FileChanges::new(state, FileDirectory::Media)
        .remove_file(file_name)
        .commit_with(transaction)
        .await
}
