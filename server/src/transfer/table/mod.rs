//! Reads an uploaded file as a header and rows of cells.

mod cell;
mod csv_file;
mod header;
mod xlsx_cell;
mod xlsx_file;

use std::collections::BTreeMap;

pub use cell::Cell;
pub use header::{Header, Heading};

use super::columns::Column;
use crate::error::{ApiError, ApiResult};
use crate::http::FILE_FIELD;
use crate::validation::{FieldErrorCode, Violation};
use cell::PositionedCell;
use header::HeaderFinder;

const MAX_ROW_COUNT: usize = 60_000;
/// The width of a spreadsheet.
const MAX_COLUMN_COUNT: usize = 16_384;
/// Counts the non-blank cells of known columns.
const MAX_CELL_COUNT: usize = 2_000_000;
/// Limits both the unpacked parts of a workbook and the text of all cells.
const MAX_CONTENT_BYTES: usize = 150 * 1024 * 1024;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
/// Of an `.xls` workbook, and of an `.xlsx` workbook with a password.
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xd0\xcf\x11\xe0";
const PDF_AND_IMAGE_SIGNATURES: [&[u8]; 3] = [b"%PDF-", b"\xff\xd8\xff", b"\x89PNG"];

/// The non-blank cells of the known columns, by column index.
pub type Row = BTreeMap<usize, Cell>;

pub struct Table {
    pub header: Header,
    /// By row number, as a spreadsheet shows it.
    pub rows: BTreeMap<usize, Row>,
    cell_count: usize,
    text_byte_count: usize,
}

/// Chooses the format by content. The first of `columns` is named when no header is found.
pub fn read_table(bytes: &[u8], columns: &'static [&'static Column]) -> ApiResult<Table> {
    let finder = HeaderFinder::new(columns);
    let has_signature = |signature: &[u8]| bytes.starts_with(signature);
    let mut table = if has_signature(ZIP_SIGNATURE) {
        xlsx_file::read_table(bytes, &finder)?
    } else if has_signature(COMPOUND_FILE_SIGNATURE) {
        return Err(xlsx_file::build_compound_file_error(bytes));
    } else if PDF_AND_IMAGE_SIGNATURES.into_iter().any(has_signature) {
        return Err(build_unsupported_type_error());
    } else {
        csv_file::read_table(bytes, &finder)?
    };
    table
        .rows
        .retain(|_, row| !table.header.is_repeated_in(row));
    if table.rows.is_empty() {
        return Err(build_empty_file_error());
    }
    Ok(table)
}

impl Table {
    fn new(header: Header) -> ApiResult<Self> {
        header.check_duplicates()?;
        Ok(Self {
            header,
            rows: BTreeMap::new(),
            cell_count: 0,
            text_byte_count: 0,
        })
    }

    /// Keeps the cell if it lies under a known heading.
    fn add_cell(&mut self, positioned_cell: PositionedCell) -> ApiResult<()> {
        let PositionedCell {
            row_number,
            column_index,
            cell,
        } = positioned_cell;
        if row_number <= self.header.row_number {
            return Ok(());
        }
        check_size_limit(column_index + 1, MAX_COLUMN_COUNT, "columns")?;
        self.text_byte_count += cell.get_text().map_or(0, str::len);
        check_size_limit(self.text_byte_count, MAX_CONTENT_BYTES, "bytes of text")?;
        if !self.header.headings.contains_key(&column_index) {
            self.header.ignore_column(column_index);
            return Ok(());
        }
        self.rows
            .entry(row_number)
            .or_default()
            .insert(column_index, cell);
        if self.rows.len() > MAX_ROW_COUNT {
            let message = format!("must have at most {MAX_ROW_COUNT} rows");
            return Err(build_file_error(FieldErrorCode::TooMany, message));
        }
        self.cell_count += 1;
        check_size_limit(self.cell_count, MAX_CELL_COUNT, "cells to import")
    }
}

fn check_size_limit(count: usize, maximum: usize, unit: &str) -> ApiResult<()> {
    if count <= maximum {
        return Ok(());
    }
    let message = format!("must have at most {maximum} {unit}");
    Err(build_file_error(FieldErrorCode::TooLarge, message))
}

fn build_file_error(code: FieldErrorCode, message: impl Into<String>) -> ApiError {
    Violation::new(code, message)
        .into_field_error(FILE_FIELD)
        .into_import_error()
}

fn build_empty_file_error() -> ApiError {
    build_file_error(FieldErrorCode::Required, "must have a row to import")
}

fn build_unsupported_type_error() -> ApiError {
    build_file_error(FieldErrorCode::UnsupportedType, "must be CSV or .xlsx")
}
