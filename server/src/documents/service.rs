use std::io::Read;

use tempfile::NamedTempFile;
use tokio::task::spawn_blocking;

use super::models::{BrandDocument, DocumentType, NewDocument};
use super::queries::{self, DOCUMENTS};
use crate::auth::CustomerUser;
use crate::brands::models::Brand;
use crate::brands::queries::BRANDS;
use crate::customers::models::CustomerStatus;
use crate::error::ApiResult;
use crate::http::FILE_FIELD;
use crate::media::files::{FileDirectory, StagedFile};
use crate::media::storage::FileChanges;
use crate::media::upload_key::UploadKey;
use crate::state::AppState;
use crate::validation::{FieldErrorCode, FieldErrors, Violation, validate_name};

pub const MAX_DOCUMENT_BYTES: usize = 50 * 1024 * 1024;
/// How far into a file PDF readers look for the signature.
const PDF_HEADER_BYTES: u64 = 1_024;
const PDF_SIGNATURE: &[u8] = b"%PDF-";
const UTF8_BOM: &[u8] = b"\xEF\xBB\xBF";

/// Returns the type of document that `customer` may not see: rate sheets hold prices, and anyone
/// can become a pending customer.
pub fn get_restricted_type(customer: &CustomerUser) -> Option<DocumentType> {
    (customer.status == CustomerStatus::Pending).then_some(DocumentType::Rates)
}

/// A replay returns the first document and stores nothing.
pub async fn create_document(
    state: &AppState,
    brand_id: i64,
    key: UploadKey,
    mut request: NewDocument,
    upload: NamedTempFile,
) -> ApiResult<BrandDocument> {
    let mut header = Vec::new();
    upload
        .as_file()
        .take(PDF_HEADER_BYTES)
        .read_to_end(&mut header)?;
    let mut errors = FieldErrors::default();
    errors.check_field("title", validate_name(&mut request.title));
    errors.check_field(FILE_FIELD, validate_pdf_header(&header));
    errors.into_result()?;
    let file = spawn_blocking(|| StagedFile::new(upload, "pdf")).await??;

    let mut transaction = state.database.begin_write().await?;
    let connection = transaction.connection();
    BRANDS
        .get_record::<Brand>(&mut *connection, brand_id)
        .await?;
    if let Some(id) = key
        .find_replayed_id(&mut *connection, DOCUMENTS.table)
        .await?
    {
        return DOCUMENTS.get_record(connection, id).await;
    }
    let document =
        queries::insert_document(&mut transaction, brand_id, &request, &file, key).await?;
    FileChanges::new(state, FileDirectory::Documents)
        .add_file(file)
        .commit_with(transaction)
        .await?;
    Ok(document)
}

pub async fn delete_document(state: &AppState, brand_id: i64, document_id: i64) -> ApiResult<()> {
    let mut transaction = state.database.begin_write().await?;
    let file_name = queries::delete_document(&mut transaction, brand_id, document_id).await?;
    FileChanges::new(state, FileDirectory::Documents)
        .remove_file(file_name)
        .commit_with(transaction)
        .await
}

/// Web applications that generate PDFs often emit a byte order mark or blank lines first.
fn validate_pdf_header(header: &[u8]) -> Result<(), Violation> {
    let content = header.strip_prefix(UTF8_BOM).unwrap_or(header);
    if content.trim_ascii_start().starts_with(PDF_SIGNATURE) {
        return Ok(());
    }
    Err(Violation::new(
        FieldErrorCode::UnsupportedType,
        "must be a PDF document",
    ))
}
