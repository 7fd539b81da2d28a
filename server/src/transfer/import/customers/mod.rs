//! The customer import.

mod matching;
mod merge;
mod plan;
mod record;
mod row;

use sqlx::SqliteConnection;

use super::context::PlanContext;
use super::errors::RowErrors;
use super::row_parser::parse_each_row;
use super::{Importer, PlannedWrite};
use crate::customers::discounts::upsert_discounts;
use crate::customers::models::CustomerStatus;
use crate::customers::queries::{CUSTOMERS, upsert_customers};
use crate::database::{RecordSource, WriteTransaction};
use crate::error::ApiResult;
use crate::transfer::columns::Column;
use crate::transfer::table::Table;
use record::CustomerRecord;
use row::CustomerRow;

pub struct CustomerImporter;

impl Importer for CustomerImporter {
    const COLUMNS: &[&Column] = row::COLUMNS;
    const SOURCE: RecordSource = CUSTOMERS;
    const CODE_KEY_COLUMN: &str = "customer_code_key";
    type Row<'table> = CustomerRow<'table>;
    type Record = CustomerRecord;

    fn parse_rows<'table>(
        table: &'table Table,
        errors: &mut RowErrors,
    ) -> Vec<CustomerRow<'table>> {
        parse_each_row(table, errors, row::parse_row)
    }

    async fn plan_writes(
        connection: &mut SqliteConnection,
        rows: &[Self::Row<'_>],
        context: &mut PlanContext<'_>,
    ) -> ApiResult<Vec<PlannedWrite<CustomerRecord>>> {
        plan::plan_writes(connection, rows, context).await
    }

    async fn upsert_records(
        transaction: &mut WriteTransaction,
        records: Vec<(i64, CustomerRecord)>,
    ) -> ApiResult<()> {
        let mut customers = Vec::new();
        let mut discounts = Vec::new();
        for (id, record) in records {
            customers.push((id, record.customer));
            for (target, percent) in record.discounts {
                discounts.push((id, target, percent));
            }
        }
        upsert_customers(transaction, &customers, CustomerStatus::Active).await?;
        Ok(upsert_discounts(transaction, &discounts).await?)
    }
}
