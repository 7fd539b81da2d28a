use sqlx::SqliteExecutor;

use super::models::{BrandDocument, DocumentType, NewDocument};
use crate::database::{ChangedResource, RecordSource, SortOrder, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::media::files::StagedFile;
use crate::media::upload_key::UploadKey;
use crate::text::normalize_search_text;

pub const DOCUMENTS: RecordSource = RecordSource {
    record_name: "document",
    table: "brand_documents",
    record_json:
        "json_object(
        'id', id, 'brandId', brand_id, 'title', title, 'type', type, 'sizeBytes', size_bytes,
        'src', '/documents/' || file_name, 'fileUrl', '/documents/' || file_name,
        'brandName', (SELECT name FROM brands WHERE brands.id = brand_id), 'updatedAt', updated_at)",
    sort_order: SortOrder::Ascending("sort_title"),
    resource: ChangedResource::Documents,
};

pub async fn get_document_type(
    executor: impl SqliteExecutor<'_>,
    file_name: &str,
) -> ApiResult<DocumentType> {
    sqlx::query_scalar("SELECT type FROM brand_documents WHERE file_name = ?")
        .bind(file_name)
        .fetch_optional(executor)
        .await?
        .ok_or(ApiError::NotFound(DOCUMENTS.record_name))
}

pub async fn insert_document(
    transaction: &mut WriteTransaction,
    brand_id: i64,
    document: &NewDocument,
    file: &StagedFile,
    key: UploadKey,
) -> ApiResult<BrandDocument> {
    let id = sqlx::query_scalar(
        "INSERT INTO brand_documents (brand_id, title, sort_title, type, file_name, size_bytes,
             idempotency_key, request_hash, updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
         RETURNING id",
    )
    .bind(brand_id)
    .bind(&document.title)
    .bind(normalize_search_text(&document.title))
    .bind(document.r#type)
    .bind(&file.name)
    .bind(file.size_bytes.cast_signed())
    .bind(key.idempotency_key)
    .bind(key.request_hash)
    .bind(transaction.updated_at())
    .fetch_one(transaction.connection())
    .await?;
    transaction.mark_changed(DOCUMENTS.resource);
    DOCUMENTS.get_record(transaction.connection(), id).await
}

/// Returns the name of the document's file.
pub async fn delete_document(
    transaction: &mut WriteTransaction,
    brand_id: i64,
    document_id: i64,
) -> ApiResult<String> {
    transaction.mark_changed(DOCUMENTS.resource);
    sqlx::query_scalar(
        "DELETE FROM brand_documents WHERE id = ? AND brand_id = ? RETURNING file_name",
    )
    .bind(document_id)
    .bind(brand_id)
    .fetch_optional(transaction.connection())
    .await?
    .ok_or(ApiError::NotFound(DOCUMENTS.record_name))
}
