//! Exports records as an `.xlsx` workbook with one sheet.

mod customers;
mod orders;
mod products;
mod sheet;
mod value;

use actix_files::NamedFile;
use actix_web::web::Data;
use sqlx::SqliteConnection;

pub use customers::write_customers;
pub use orders::write_order_lines;
pub use products::write_products;

use super::job::run_job;
use super::models::WorkbookFile;
use crate::error::ApiResult;
use crate::state::AppState;
use sheet::SheetWriter;

pub const XLSX_CONTENT_TYPE: &str =
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/// Calls `write_rows` with one snapshot of the store. `title` names the sheet and the file.
pub async fn run_export(
    state: Data<AppState>,
    title: &'static str,
    write_rows: impl AsyncFnOnce(&mut SqliteConnection, &mut SheetWriter) -> ApiResult<()>
    + Send
    + 'static,
) -> ApiResult<NamedFile> {
    let WorkbookFile(file) = run_job(async move || {
        let mut sheet = SheetWriter::new(title, &state.config.data_directory)?;
        let mut snapshot = state.database.reader().begin().await?;
        write_rows(&mut snapshot, &mut sheet).await?;
        drop(snapshot);
        sheet.save_workbook()
    })
    .await?;
    // Each request writes a new file, so its metadata says nothing about the content.
    Ok(NamedFile::from_file(file, format!("{title}.xlsx"))?
        .use_etag(false)
        .use_last_modified(false))
}
