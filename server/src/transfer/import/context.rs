use std::collections::HashMap;
use std::collections::hash_map::Entry;
use std::hash::Hash;

use super::PlannedWrite;
use super::errors::RowErrors;
use super::padded_codes::PaddedCodes;
use super::report::ReportedRecord;
use crate::transfer::columns::Column;
use crate::transfer::models::{ImportParams, ImportReport};
use crate::transfer::references::References;
use crate::transfer::table::Header;
use crate::validation::{FieldErrorCode, FieldErrors, Violation};

/// What the planning of all rows of a file shares.
pub struct PlanContext<'table> {
    pub params: ImportParams,
    pub header: &'table Header,
    pub references: References,
    pub padded_codes: PaddedCodes,
    pub errors: RowErrors,
    pub report: ImportReport,
}

impl PlanContext<'_> {
    /// Reports the outcome of a row. `stored` is the id and the current state of the record that
    /// the row matched. Returns `None` if nothing changes.
    pub fn plan_write<T: ReportedRecord>(
        &mut self,
        row_number: usize,
        stored: Option<(i64, &T)>,
        record: T,
    ) -> Option<PlannedWrite<T>> {
        match stored {
            None => self.report.add_created_row(row_number, &record),
            Some((_, old_record)) if *old_record == record => {
                self.report.unchanged_count += 1;
                return None;
            }
            Some((_, old_record)) => {
                self.report
                    .add_updated_row(row_number, old_record, &record, &self.references)
            }
        }
        let id = stored.map(|(id, _)| id);
        Some(PlannedWrite { id, record })
    }

    /// Returns `value`, which a new record needs, and adds an error if it is `None`.
    pub fn require_value<T>(
        &self,
        column: &Column,
        value: Option<T>,
        errors: &mut FieldErrors,
    ) -> Option<T> {
        if value.is_none() {
            let violation = if self.header.has_column(column) {
                Violation::blank()
            } else {
                Violation::missing_column()
            };
            errors.add_violation(column.field, violation);
        }
        value
    }
}

/// Remembers the first row of each value that must not repeat within a file.
#[derive(Default)]
pub struct UniqueValues<T>(HashMap<T, usize>);

impl<T: Eq + Hash> UniqueValues<T> {
    pub fn contains(&self, value: &T) -> bool {
        self.0.contains_key(value)
    }

    pub fn add_value(&mut self, value: T, row_number: usize) -> Result<(), Violation> {
        match self.0.entry(value) {
            Entry::Vacant(entry) => {
                entry.insert(row_number);
                Ok(())
            }
            Entry::Occupied(entry) => {
                let message = format!("repeats row {}", entry.get());
                Err(Violation::new(FieldErrorCode::Duplicate, message))
            }
        }
    }
}
