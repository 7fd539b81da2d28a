use actix_files::NamedFile;
use actix_web::web::{Data, Json};
use actix_web::{get, post};

use super::export::{self, XLSX_CONTENT_TYPE, run_export};
use super::import::{CustomerImporter, ProductImporter, run_import};
use super::models::{ImportParams, ImportReport, OrderExportParams, WorkbookFile};
use crate::auth::AdminUser;
use crate::error::ApiResult;
use crate::http::{FileForm, MultipartBody, QueryParams};
use crate::language::Language;
use crate::state::AppState;

const MAX_IMPORT_BYTES: usize = 100 * 1024 * 1024;

/// Import products from a CSV or .xlsx file
///
/// Rows match products by SKU. Any invalid row answers 422 `import_failed` and stores nothing.
#[utoipa::path(
    tag = "transfer",
    params(ImportParams),
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportReport))
)]
#[post("/products/import")]
pub async fn import_products(
    state: Data<AppState>,
    _admin: AdminUser,
    QueryParams(params): QueryParams<ImportParams>,
    body: MultipartBody<MAX_IMPORT_BYTES>,
) -> ApiResult<Json<ImportReport>> {
    run_import::<ProductImporter>(state, body.file, params)
        .await
        .map(Json)
}

/// Import customers from a CSV or .xlsx file
///
/// Rows match customers by code, else by email. Any invalid row answers 422 `import_failed` and
/// stores nothing.
#[utoipa::path(
    tag = "transfer",
    params(("dry_run" = Option<bool>, Query, description = "Returns the report and stores nothing.")),
    request_body(content = FileForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportReport))
)]
#[post("/customers/import")]
pub async fn import_customers(
    state: Data<AppState>,
    _admin: AdminUser,
    QueryParams(params): QueryParams<ImportParams>,
    body: MultipartBody<MAX_IMPORT_BYTES>,
) -> ApiResult<Json<ImportReport>> {
    run_import::<CustomerImporter>(state, body.file, params)
        .await
        .map(Json)
}

/// Export products in the import's columns
///
/// Headings follow `Accept-Language`.
#[utoipa::path(
    tag = "transfer",
    responses((status = OK, body = WorkbookFile, content_type = XLSX_CONTENT_TYPE))
)]
#[get("/products/export")]
pub async fn export_products(
    state: Data<AppState>,
    _admin: AdminUser,
    language: Language,
) -> ApiResult<NamedFile> {
    let title = language.select_text("Products", "Productos");
    run_export(state, title, async move |connection, sheet| {
        export::write_products(connection, sheet, language).await
    })
    .await
}

/// Export active customers in the import's columns
///
/// Headings follow `Accept-Language`.
#[utoipa::path(
    tag = "transfer",
    responses((status = OK, body = WorkbookFile, content_type = XLSX_CONTENT_TYPE))
)]
#[get("/customers/export")]
pub async fn export_customers(
    state: Data<AppState>,
    _admin: AdminUser,
    language: Language,
) -> ApiResult<NamedFile> {
    let title = language.select_text("Customers", "Clientes");
    run_export(state, title, async move |connection, sheet| {
        export::write_customers(connection, sheet, language).await
    })
    .await
}

/// Export the order lines of a range of store days
///
/// Headings follow `Accept-Language`. A range with more lines than a sheet has rows is a 422.
#[utoipa::path(
    tag = "transfer",
    params(OrderExportParams),
    responses((status = OK, body = WorkbookFile, content_type = XLSX_CONTENT_TYPE))
)]
#[get("/orders/export")]
pub async fn export_orders(
    state: Data<AppState>,
    _admin: AdminUser,
    language: Language,
    QueryParams(params): QueryParams<OrderExportParams>,
) -> ApiResult<NamedFile> {
    let title = language.select_text("Orders", "Pedidos");
    run_export(state, title, async move |connection, sheet| {
        export::write_order_lines(connection, sheet, language, &params).await
    })
    .await
}
