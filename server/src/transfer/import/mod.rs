//! Imports a file in three steps: parse its rows, plan the writes, and apply them.

mod context;
mod customers;
mod errors;
mod numbers;
mod padded_codes;
mod products;
mod report;
mod row_parser;
mod values;

use actix_web::web::Data;
use sqlx::SqliteConnection;
use tempfile::NamedTempFile;

pub use customers::CustomerImporter;
pub use products::ProductImporter;

use super::columns::Column;
use super::job::run_job;
use super::models::{ImportParams, ImportReport};
use super::references::References;
use super::table::{Table, read_table};
use crate::database::{Database, RecordSource, WriteTransaction};
use crate::error::ApiResult;
use crate::state::AppState;
use context::PlanContext;
use errors::RowErrors;
use padded_codes::PaddedCodes;

const WRITE_BATCH_SIZE: usize = 2_000;

/// What differs between the imports of two kinds of record.
pub trait Importer {
    const COLUMNS: &[&Column];
    const SOURCE: RecordSource;
    /// The SQL column that holds the unique key of a record's code.
    const CODE_KEY_COLUMN: &str;
    /// The typed values of a row.
    type Row<'table>;
    /// A validated record to write.
    type Record;

    fn parse_rows<'table>(table: &'table Table, errors: &mut RowErrors) -> Vec<Self::Row<'table>>;

    /// Compares `rows` with the store, and adds each row's outcome or errors to `context`.
    async fn plan_writes(
        connection: &mut SqliteConnection,
        rows: &[Self::Row<'_>],
        context: &mut PlanContext<'_>,
    ) -> ApiResult<Vec<PlannedWrite<Self::Record>>>;

    async fn upsert_records(
        transaction: &mut WriteTransaction,
        records: Vec<(i64, Self::Record)>,
    ) -> ApiResult<()>;
}

pub struct PlannedWrite<T> {
    /// `None` for a new record.
    id: Option<i64>,
    record: T,
}

struct Plan<T> {
    writes: Vec<PlannedWrite<T>>,
    references: References,
    report: ImportReport,
}

pub async fn run_import<I: Importer>(
    state: Data<AppState>,
    file: NamedTempFile,
    params: ImportParams,
) -> ApiResult<ImportReport> {
    run_job(async move || {
        let table = read_table(&std::fs::read(file)?, I::COLUMNS)?;
        import_table::<I>(&state.database, &table, params).await
    })
    .await
}

async fn import_table<I: Importer>(
    database: &Database,
    table: &Table,
    params: ImportParams,
) -> ApiResult<ImportReport> {
    let mut errors = RowErrors::default();
    let rows = I::parse_rows(table, &mut errors);
    // Invalid cells still get a plan, so that one reply also names the other rows' errors.
    if params.dry_run || !errors.is_empty() {
        let mut snapshot = database.reader().begin().await?;
        let plan = build_plan::<I>(&mut snapshot, table, &rows, errors, params).await?;
        return Ok(plan.report);
    }
    // Planning under the write lock keeps an order or an edit from outdating the plan.
    let mut transaction = database.begin_write().await?;
    let plan = build_plan::<I>(transaction.connection(), table, &rows, errors, params).await?;
    plan.references.insert_new_records(&mut transaction).await?;
    apply_writes::<I>(&mut transaction, plan.writes).await?;
    transaction.commit().await?;
    Ok(plan.report)
}

async fn build_plan<I: Importer>(
    connection: &mut SqliteConnection,
    table: &Table,
    rows: &[I::Row<'_>],
    errors: RowErrors,
    params: ImportParams,
) -> ApiResult<Plan<I::Record>> {
    let mut context = PlanContext {
        params,
        header: &table.header,
        references: References::load(connection).await?,
        padded_codes: PaddedCodes::load(connection, I::SOURCE.table, I::CODE_KEY_COLUMN).await?,
        errors,
        report: ImportReport::default(),
    };
    let writes = I::plan_writes(connection, rows, &mut context).await?;
    let PlanContext {
        references,
        errors,
        mut report,
        ..
    } = context;
    errors.into_result()?;
    report.ignored_columns = table.header.list_ignored_columns();
    report.add_new_references(&references);
    Ok(Plan {
        writes,
        references,
        report,
    })
}

async fn apply_writes<I: Importer>(
    transaction: &mut WriteTransaction,
    writes: Vec<PlannedWrite<I::Record>>,
) -> ApiResult<()> {
    let mut new_ids = I::SOURCE.get_next_id(transaction).await?..;
    let mut records = writes
        .into_iter()
        .filter_map(|write| Some((write.id.or_else(|| new_ids.next())?, write.record)))
        .peekable();
    while records.peek().is_some() {
        let batch = records.by_ref().take(WRITE_BATCH_SIZE).collect();
        I::upsert_records(transaction, batch).await?;
    }
    Ok(())
}
