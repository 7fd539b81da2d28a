//! Reads a CSV file.

use std::iter::from_fn;

use csv::{ReaderBuilder, StringRecord};

use super::cell::{Cell, PositionedCell};
use super::header::{Header, HeaderFinder};
use super::{MAX_COLUMN_COUNT, Table, build_empty_file_error, build_file_error, check_size_limit};
use crate::error::ApiResult;
use crate::http::FILE_FIELD;
use crate::text::is_digits;
use crate::validation::{FieldErrorCode, Violation};

const DELIMITERS: [u8; 4] = *b",;\t|";
/// The parser allocates for each field of a record, blank or not.
const MAX_DELIMITER_COUNT: usize = 16_000_000;
/// What English and Spanish spreadsheets save for a failed formula.
const FORMULA_ERRORS: [&str; 12] = [
    "#N/A",
    "#REF!",
    "#VALUE!",
    "#DIV/0!",
    "#NAME?",
    "#NUM!",
    "#N/D",
    "#¡REF!",
    "#¡VALOR!",
    "#¡DIV/0!",
    "#¿NOMBRE?",
    "#¡NUM!",
];

struct Record<'a> {
    row_number: usize,
    fields: StringRecord,
    source: &'a str,
}

pub fn read_table(bytes: &[u8], finder: &HeaderFinder) -> ApiResult<Table> {
    let (text, _, is_malformed) = encoding_rs::UTF_8.decode(bytes);
    if is_malformed || text.contains('\0') {
        let message = "must be saved as \"CSV UTF-8\" or as .xlsx";
        return Err(build_file_error(FieldErrorCode::InvalidEncoding, message));
    }
    let text = strip_separator_line(&text);
    if text.trim().is_empty() {
        return Err(build_empty_file_error());
    }
    let delimiters = text.bytes().filter(|byte| DELIMITERS.contains(byte));
    check_size_limit(delimiters.count(), MAX_DELIMITER_COUNT, "delimiters")?;

    let (delimiter, header) = find_delimiter_and_header(text, finder)?;
    let mut table = Table::new(header)?;
    let mut header_field_count = None;
    for record in read_records(text, delimiter) {
        check_size_limit(record.fields.len(), MAX_COLUMN_COUNT, "columns")?;
        if record.row_number < table.header.row_number {
            continue;
        }
        let field_count = *header_field_count.get_or_insert(record.fields.len());
        check_structure(&record, delimiter, field_count).map_err(|violation| {
            violation
                .into_row_error(record.row_number, FILE_FIELD)
                .into_import_error()
        })?;
        list_cells(&record)
            .into_iter()
            .try_for_each(|cell| table.add_cell(cell))?;
    }
    Ok(table)
}

/// Excel reads a first line such as `sep=;` as a setting, and does not count it as a row.
fn strip_separator_line(text: &str) -> &str {
    let first_line = text.split_inclusive('\n').next().unwrap_or_default();
    let setting = first_line.trim_end().trim_matches('"');
    match setting.split_once('=') {
        Some((name, value)) if name.eq_ignore_ascii_case("sep") && value.len() <= 1 => {
            &text[first_line.len()..]
        }
        _ => text,
    }
}

/// The file's delimiter is the one that gives the most known headings.
fn find_delimiter_and_header(text: &str, finder: &HeaderFinder) -> ApiResult<(u8, Header)> {
    let mut candidates = Vec::new();
    for delimiter in DELIMITERS {
        let cells = read_records(text, delimiter).flat_map(|record| list_cells(&record));
        let header = finder.find_header(cells.map(Ok))?;
        candidates.extend(header.map(|header| (delimiter, header)));
    }
    candidates
        .into_iter()
        .max_by_key(|(_, header)| header.headings.len())
        .ok_or_else(|| finder.build_missing_header_error())
}

fn read_records(text: &str, delimiter: u8) -> impl Iterator<Item = Record<'_>> {
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut row_number = 1;
    let mut previous_end_index = 0;
    from_fn(move || {
        let mut fields = StringRecord::new();
        let has_record = reader
            .read_record(&mut fields)
            .expect("a flexible reader accepts any UTF-8 text");
        // The parser skips empty lines, which a spreadsheet counts as rows.
        let consumed_text = &text[previous_end_index..reader.position().byte() as usize];
        let consumed_text = consumed_text.trim_end_matches(['\r', '\n']);
        let source = consumed_text.trim_start_matches(['\r', '\n']);
        let line_breaks = &consumed_text[..consumed_text.len() - source.len()];
        row_number += line_breaks.len() - line_breaks.matches("\r\n").count();
        previous_end_index += consumed_text.len();
        has_record.then_some(Record {
            row_number,
            fields,
            source,
        })
    })
}

/// The parser accepts both faults, and would merge rows or shift cells to other columns.
fn check_structure(
    record: &Record,
    delimiter: u8,
    header_field_count: usize,
) -> Result<(), Violation> {
    let spans_lines = record.fields.as_slice().contains(['\r', '\n']);
    if spans_lines && !record.source.matches('"').count().is_multiple_of(2) {
        let message = "has a quotation mark that is never closed";
        return Err(Violation::new(FieldErrorCode::UnclosedQuote, message));
    }
    // An unquoted `12,50` before a blank last cell leaves only a blank field beyond the header.
    let mut extra_fields = record.fields.iter().skip(header_field_count);
    if extra_fields.any(|field| delimiter == b',' || !field.trim().is_empty()) {
        let message = format!(
            "has a row of {} cells under a header of {header_field_count}; \
             quote each value that contains {:?}",
            record.fields.len(),
            char::from(delimiter),
        );
        return Err(Violation::new(FieldErrorCode::ExtraCells, message));
    }
    Ok(())
}

fn list_cells(record: &Record) -> Vec<PositionedCell> {
    let fields = record.fields.iter().take(MAX_COLUMN_COUNT).enumerate();
    let cells = fields.filter_map(|(column_index, field)| {
        Some(PositionedCell {
            row_number: record.row_number,
            column_index,
            cell: convert_field(field)?,
        })
    });
    cells.collect()
}

fn convert_field(field: &str) -> Option<Cell> {
    let field = strip_indented_quotes(field).unwrap_or(field).trim();
    if FORMULA_ERRORS.contains(&field) {
        return Some(Cell::FormulaError);
    }
    Cell::from_text(strip_text_marker(field).unwrap_or(field))
}

/// The parser keeps the quotes of a field that follows a space, as in `A-1, "Oil"`.
fn strip_indented_quotes(field: &str) -> Option<&str> {
    let text = field.strip_prefix(' ')?.trim();
    text.strip_prefix('"')?.strip_suffix('"')
}

/// Exporters write `="007"`, `'007` or `'-1` to keep a spreadsheet from evaluating a value.
fn strip_text_marker(field: &str) -> Option<&str> {
    match field.strip_prefix('\'') {
        Some(text) => (text.starts_with(['=', '+', '-', '@']) || is_digits(text)).then_some(text),
        None => field.strip_prefix("=\"")?.strip_suffix('"'),
    }
}
