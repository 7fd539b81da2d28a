use actix_files::NamedFile;
use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};

use super::models::{BrandDocument, DocumentFilter, DocumentForm, NewDocument, StorefrontDocument};
use super::queries::{DOCUMENTS, get_document_type};
use super::service::{MAX_DOCUMENT_BYTES, create_document, delete_document, get_restricted_type};
use crate::auth::{Account, AdminUser, AuthSession, CustomerUser};
use crate::brands::models::Brand;
use crate::brands::queries::BRANDS;
use crate::database::{ListQuery, Page, PageParams};
use crate::error::{ApiError, ApiResult};
use crate::http::{MultipartBody, OptionalIdempotencyKey, QueryParams};
use crate::media::files::FileDirectory;
use crate::media::upload_key::UploadKey;
use crate::state::AppState;

/// List a brand's documents by title
#[utoipa::path(
    tag = "documents",
    params(PageParams),
    responses((status = OK, body = Page<BrandDocument>))
)]
#[get("/brands/{id}/documents")]
pub async fn list_brand_documents(
    state: Data<AppState>,
    id: Path<i64>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<BrandDocument>>> {
    let reader = state.database.reader();
    let brand: Brand = BRANDS.get_record(reader, *id).await?;
    let mut query = ListQuery::new(&DOCUMENTS, &page)?;
    query.add_filter("brand_id = ", Some(brand.id));
    query.fetch_page(reader).await.map(Json)
}

/// Add a document to a brand
///
/// Takes a PDF of at most 50 MiB.
#[utoipa::path(
    tag = "documents",
    params(OptionalIdempotencyKey),
    request_body(content = DocumentForm, content_type = "multipart/form-data"),
    responses((status = CREATED, body = BrandDocument))
)]
#[post("/brands/{id}/documents")]
pub async fn upload_brand_document(
    state: Data<AppState>,
    AdminUser(user): AdminUser,
    id: Path<i64>,
    idempotency_key: OptionalIdempotencyKey,
    body: MultipartBody<MAX_DOCUMENT_BYTES, NewDocument>,
) -> ApiResult<HttpResponse> {
    let key = UploadKey::new(&user, idempotency_key, &(*id, &body.fields), &body.file).await?;
    let document = create_document(&state, *id, key, body.fields, body.file).await?;
    Ok(HttpResponse::Created().json(document))
}

/// Delete a brand's document
#[utoipa::path(tag = "documents", responses((status = NO_CONTENT)))]
#[delete("/brands/{id}/documents/{documentId}")]
pub async fn delete_brand_document(
    state: Data<AppState>,
    _admin: AdminUser,
    path: Path<(i64, i64)>,
) -> ApiResult<HttpResponse> {
    let (brand_id, document_id) = *path;
    delete_document(&state, brand_id, document_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Download a document
///
/// A pending customer gets 403 `customer_not_active` for a `rates` document.
#[utoipa::path(tag = "documents", responses((status = OK, content_type = "application/pdf")))]
#[get("/documents/{name}")]
pub async fn download_document(
    state: Data<AppState>,
    session: AuthSession,
    name: Path<String>,
) -> ApiResult<NamedFile> {
    let document_type = get_document_type(state.database.reader(), &name).await?;
    if let Account::Customer(customer) = &session.account
        && get_restricted_type(customer) == Some(document_type)
    {
        return Err(ApiError::AccountPending);
    }
    FileDirectory::Documents
        .open_file(&state.config.data_directory, &name)
        .await
}

/// List the documents of all brands by title
///
/// A pending customer's list has no `rates` documents.
#[utoipa::path(
    tag = "storefront",
    params(DocumentFilter, PageParams),
    responses((status = OK, body = Page<StorefrontDocument>))
)]
#[get("/storefront/documents")]
pub async fn list_storefront_documents(
    state: Data<AppState>,
    customer: CustomerUser,
    QueryParams(filter): QueryParams<DocumentFilter>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<StorefrontDocument>>> {
    let mut query = ListQuery::new(&DOCUMENTS, &page)?;
    query.add_filter("brand_id = ", filter.brand_id);
    query.add_filter("type <> ", get_restricted_type(&customer));
    query.fetch_page(state.database.reader()).await.map(Json)
}
