//! Decides what each row does, and keeps codes and emails unique.

use sqlx::SqliteConnection;

use super::matching::{CustomerIndex, CustomerMatch, StoredCustomer};
use super::merge::merge_row;
use super::record::CustomerRecord;
use super::row::CustomerRow;
use crate::error::ApiResult;
use crate::text::build_unique_key;
use crate::transfer::columns::{CUSTOMER_CODE, EMAIL};
use crate::transfer::import::PlannedWrite;
use crate::transfer::import::context::{PlanContext, UniqueValues};
use crate::transfer::models::SkipReason;
use crate::validation::{FieldErrors, Violation};

#[derive(Default)]
struct Planner {
    /// Pairs of a field and its unique key.
    row_keys: UniqueValues<(&'static str, String)>,
    matched_ids: UniqueValues<i64>,
    writes: Vec<PlannedWrite<CustomerRecord>>,
}

pub async fn plan_writes(
    connection: &mut SqliteConnection,
    rows: &[CustomerRow<'_>],
    context: &mut PlanContext<'_>,
) -> ApiResult<Vec<PlannedWrite<CustomerRecord>>> {
    let index = CustomerIndex::load(connection, rows).await?;
    let mut planner = Planner::default();
    for row in rows {
        if let Err(errors) = planner.plan_row(row, &index, context) {
            context.errors.add_field_errors(row.row_number, errors);
        }
    }
    Ok(planner.writes)
}

impl Planner {
    fn plan_row(
        &mut self,
        row: &CustomerRow,
        index: &CustomerIndex,
        context: &mut PlanContext,
    ) -> Result<(), FieldErrors> {
        self.check_repeated_keys(row)?;
        if row.has_invalid_cell {
            return Ok(());
        }
        let stored = match index.match_row(row) {
            CustomerMatch::ByKey(customer) => Some(customer),
            CustomerMatch::ByName(candidates) => self.select_candidate(row, candidates, context),
            CustomerMatch::EmailConflict => {
                return Err(Violation::duplicate().into_field_errors(EMAIL.field));
            }
            CustomerMatch::Pending => {
                context
                    .report
                    .add_skipped_row(row.row_number, SkipReason::PendingCustomer);
                return Ok(());
            }
        };
        let (stored_id, stored_record) = stored.map(|stored| (stored.id, &stored.record)).unzip();
        if let Some(id) = stored_id {
            // One row may name a customer by code, and another the same customer by email.
            let key_column = if row.code.is_some() {
                CUSTOMER_CODE
            } else {
                EMAIL
            };
            self.matched_ids
                .add_value(id, row.row_number)
                .map_err(|violation| violation.into_field_errors(key_column.field))?;
        }
        let record = merge_row(row, stored_record, context)?;
        let write = context.plan_write(row.row_number, stored_id.zip(stored_record), record);
        self.writes.extend(write);
        Ok(())
    }

    fn check_repeated_keys(&mut self, row: &CustomerRow) -> Result<(), FieldErrors> {
        for (column, value) in [(CUSTOMER_CODE, &row.code), (EMAIL, &row.email)] {
            if let Some(value) = value {
                self.row_keys
                    .add_value((column.field, build_unique_key(value)), row.row_number)
                    .map_err(|violation| violation.into_field_errors(column.field))?;
            }
        }
        Ok(())
    }

    /// Selects the only candidate or, of several, one that the row does not change. A change could
    /// otherwise reach the wrong customer.
    fn select_candidate<'a>(
        &self,
        row: &CustomerRow,
        candidates: Vec<&'a StoredCustomer>,
        context: &mut PlanContext,
    ) -> Option<&'a StoredCustomer> {
        let is_unique = candidates.len() == 1;
        let mut is_unchanged = |stored: &CustomerRecord| {
            merge_row(row, Some(stored), context).is_ok_and(|record| record == *stored)
        };
        candidates
            .into_iter()
            .filter(|candidate| !self.matched_ids.contains(&candidate.id))
            .find(|candidate| is_unique || is_unchanged(&candidate.record))
    }
}
