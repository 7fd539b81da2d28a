//! Fills the report of an import.

use serde_json::Value;

use crate::transfer::models::{
    CreatedRow, FieldChange, ImportReport, SkipReason, SkippedRow, UpdatedRow,
};
use crate::transfer::name_index::NameIndex;
use crate::transfer::references::References;

/// Limits each list of rows or errors in a reply.
pub const MAX_LISTED_ITEMS: usize = 500;

/// A record as a report shows it.
pub trait ReportedRecord: PartialEq {
    fn get_key(&self) -> &str;

    fn get_name(&self) -> &str;

    /// Returns each importable field with its value.
    fn list_fields(&self, references: &References) -> Vec<(String, Value)>;
}

impl ImportReport {
    pub(super) fn add_created_row(&mut self, row_number: usize, record: &impl ReportedRecord) {
        self.created_count += 1;
        if self.created.len() < MAX_LISTED_ITEMS {
            self.created.push(CreatedRow {
                row_number,
                key: record.get_key().to_owned(),
                name: record.get_name().to_owned(),
            });
        }
    }

    pub(super) fn add_updated_row<T: ReportedRecord>(
        &mut self,
        row_number: usize,
        old_record: &T,
        new_record: &T,
        references: &References,
    ) {
        self.updated_count += 1;
        if self.updated.len() < MAX_LISTED_ITEMS {
            self.updated.push(UpdatedRow {
                row_number,
                key: new_record.get_key().to_owned(),
                name: new_record.get_name().to_owned(),
                changes: list_changes(old_record, new_record, references),
            });
        }
    }

    pub(super) fn add_skipped_row(&mut self, row_number: usize, reason: SkipReason) {
        self.skipped_count += 1;
        if self.skipped.len() < MAX_LISTED_ITEMS {
            self.skipped.push(SkippedRow { row_number, reason });
        }
    }

    pub(super) fn add_new_references(&mut self, references: &References) {
        let categories = &references.categories;
        self.new_brands = list_new_names(&references.brands);
        self.new_rates = list_new_names(&references.rates);
        self.new_categories = categories
            .iter_new_records()
            .map(|(id, _)| categories.format_path(id))
            .collect();
    }
}

fn list_new_names(index: &NameIndex) -> Vec<String> {
    let records = index.iter_new_records();
    records.map(|(_, record)| record.name.clone()).collect()
}

/// An import removes no value, so `new_record` has every field of `old_record`.
fn list_changes<T: ReportedRecord>(
    old_record: &T,
    new_record: &T,
    references: &References,
) -> Vec<FieldChange> {
    let old_values: Value = old_record.list_fields(references).into_iter().collect();
    new_record
        .list_fields(references)
        .into_iter()
        .filter(|(field, value)| old_values[field] != *value)
        .map(|(field, value)| FieldChange {
            old_value: format_value(&old_values[&field]),
            new_value: format_value(&value),
            field,
        })
        .collect()
}

fn format_value(value: &Value) -> Option<String> {
    match value {
        Value::Null => None,
        Value::String(text) => (!text.is_empty()).then(|| text.clone()),
        value => Some(value.to_string()),
    }
}
