//! Finds the header row and maps its headings to columns.

use std::collections::{BTreeMap, HashMap, HashSet};

use rust_xlsxwriter::utility::column_number_to_name;

use super::Row;
use super::cell::PositionedCell;
use crate::error::{ApiError, ApiResult};
use crate::text::{build_excerpt, build_unique_key};
use crate::transfer::columns::{Column, ColumnKind};
use crate::transfer::labels::build_label_key;
use crate::validation::{FieldErrorCode, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, Violation};

/// How many non-blank rows are searched for the header.
const MAX_SEARCHED_ROWS: usize = 100;

pub struct Heading {
    pub column: &'static Column,
    /// The text after the colon. Empty unless the column is [`ColumnKind::PerRecord`].
    pub record_name: String,
    text: String,
}

impl Heading {
    pub fn format_field(&self) -> String {
        match self.column.kind {
            ColumnKind::PerRecord => self.column.format_record_field(&self.record_name),
            _ => self.column.field.to_owned(),
        }
    }
}

#[derive(Default)]
pub struct Header {
    pub row_number: usize,
    /// The known columns, by column index.
    pub headings: BTreeMap<usize, Heading>,
    ignored_columns: BTreeMap<usize, String>,
}

impl Header {
    pub fn has_column(&self, column: &Column) -> bool {
        self.headings
            .values()
            .any(|heading| heading.column == column)
    }

    pub fn list_ignored_columns(&self) -> Vec<String> {
        self.ignored_columns.values().cloned().collect()
    }

    /// A key heading without a second known heading could also be a title or a note.
    pub(super) fn is_definite(&self) -> bool {
        self.has_key() && self.headings.len() > 1
    }

    /// Lists a column without a heading under its letter.
    pub(super) fn ignore_column(&mut self, column_index: usize) {
        self.ignored_columns
            .entry(column_index)
            .or_insert_with(|| column_number_to_name(column_index as u16));
    }

    /// Paged reports and concatenated files repeat their header.
    pub(super) fn is_repeated_in(&self, row: &Row) -> bool {
        let heading_texts = self.headings.values().map(|heading| Ok(&*heading.text));
        heading_texts.eq(row.values().map(|cell| cell.get_text()))
    }

    pub(super) fn check_duplicates(&self) -> ApiResult<()> {
        let mut keys = HashSet::new();
        for heading in self.headings.values() {
            if !keys.insert((heading.column.field, build_unique_key(&heading.record_name))) {
                let message = format!("must have one column, got another in {:?}", heading.text);
                return Err(Violation::new(FieldErrorCode::DuplicateColumn, message)
                    .into_row_error(self.row_number, &heading.format_field())
                    .into_import_error());
            }
        }
        Ok(())
    }

    fn has_key(&self) -> bool {
        self.headings
            .values()
            .any(|heading| heading.column.kind == ColumnKind::Key)
    }
}

pub struct HeaderFinder {
    /// By label key, and by whether the heading names a record.
    columns: HashMap<(String, bool), &'static Column>,
    key_field: &'static str,
}

impl HeaderFinder {
    pub fn new(columns: &'static [&'static Column]) -> Self {
        let entries = columns.iter().flat_map(|&column| {
            let names_record = column.kind == ColumnKind::PerRecord;
            column
                .label
                .iter_keys()
                .map(move |key| ((key, names_record), column))
        });
        Self {
            columns: entries.collect(),
            key_field: columns[0].field,
        }
    }

    /// Returns the first definite header, else the first row with a key heading.
    pub fn find_header(
        &self,
        cells: impl Iterator<Item = ApiResult<PositionedCell>>,
    ) -> ApiResult<Option<Header>> {
        let mut earlier_rows = Vec::new();
        let mut header = Header::default();
        for cell in cells {
            let PositionedCell {
                row_number,
                column_index,
                cell,
            } = cell?;
            if row_number != header.row_number {
                if header.is_definite() || earlier_rows.len() == MAX_SEARCHED_ROWS {
                    break;
                }
                earlier_rows.push(header);
                header = Header {
                    row_number,
                    ..Header::default()
                };
            }
            if let Ok(text) = cell.get_text() {
                self.add_heading(&mut header, column_index, text);
            }
        }
        if header.is_definite() {
            return Ok(Some(header));
        }
        Ok(earlier_rows
            .into_iter()
            .chain([header])
            .find(Header::has_key))
    }

    pub fn build_missing_header_error(&self) -> ApiError {
        Violation::missing_column()
            .into_field_error(self.key_field)
            .into_import_error()
    }

    fn add_heading(&self, header: &mut Header, column_index: usize, text: &str) {
        let text = build_excerpt(text, MAX_NOTE_LENGTH);
        let (label, record_name) = text.split_once(':').unwrap_or((&text, ""));
        let record_name = record_name.trim().to_owned();
        let key = (build_label_key(label), !record_name.is_empty());
        if let Some(&column) = self.columns.get(&key) {
            let heading = Heading {
                column,
                record_name,
                text,
            };
            header.headings.insert(column_index, heading);
        } else {
            let excerpt = build_excerpt(&text, MAX_NAME_LENGTH);
            header.ignored_columns.insert(column_index, excerpt);
        }
    }
}
