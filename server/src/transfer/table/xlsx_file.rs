//! Reads an `.xlsx` workbook cell by cell, so that the range a sheet claims allocates nothing.

use std::fmt::Display;
use std::io::{Cursor, Read};
use std::iter::from_fn;

use calamine::{DataRef, Reader, SheetType, SheetVisible, Xlsx, XlsxError};
use memchr::memmem;
use zip::ZipArchive;

use super::cell::{Cell, PositionedCell};
use super::header::{Header, HeaderFinder};
use super::xlsx_cell::convert_value;
use super::{
    MAX_CONTENT_BYTES, Table, build_file_error, build_unsupported_type_error, check_size_limit,
};
use crate::error::{ApiError, ApiResult};
use crate::text::build_excerpt;
use crate::validation::{FieldErrorCode, MAX_NAME_LENGTH};

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

/// Each of these costs another pass over the sheet, and most files have neither.
#[derive(Default)]
struct WorkbookFeatures {
    has_formulas: bool,
    has_merged_cells: bool,
}

pub fn read_table(bytes: &[u8], finder: &HeaderFinder) -> ApiResult<Table> {
    let features = inspect_archive(bytes)?;
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(build_unreadable_error)?;
    let (sheet_name, header) = find_sheet_and_header(&mut workbook, finder)?;
    let mut table = Table::new(header)?;
    for cell in read_cells(&mut workbook, &sheet_name)? {
        table.add_cell(cell?)?;
    }
    if features.has_formulas {
        add_formulas_without_result(&mut workbook, &sheet_name, &mut table)?;
    }
    if features.has_merged_cells {
        fill_merged_cells(&mut workbook, &sheet_name, &mut table)?;
    }
    Ok(table)
}

pub fn build_compound_file_error(bytes: &[u8]) -> ApiError {
    match Xlsx::new(Cursor::new(bytes)) {
        Err(error @ XlsxError::Password) => build_unreadable_error(error),
        _ => build_unsupported_type_error(),
    }
}

/// Measures the parts by unpacking them, since an archive can declare false sizes.
fn inspect_archive(bytes: &[u8]) -> ApiResult<WorkbookFeatures> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(build_unreadable_error)?;
    let mut byte_count = 0;
    let mut is_workbook = false;
    let mut features = WorkbookFeatures::default();
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(build_unreadable_error)?;
        is_workbook |= part.name_raw().ends_with(b"workbook.xml");
        let mut content = Vec::new();
        byte_count += part
            .take((MAX_CONTENT_BYTES - byte_count) as u64 + 1)
            .read_to_end(&mut content)
            .map_err(build_unreadable_error)?;
        check_size_limit(byte_count, MAX_CONTENT_BYTES, "bytes when unpacked")?;

        let contains_text = |text: &str| memmem::find(&content, text.as_bytes()).is_some();
        // A formula's closing tag may have a namespace prefix.
        features.has_formulas |= contains_text("</f>") || contains_text(":f>");
        features.has_merged_cells |= contains_text("mergeCell");
    }
    if is_workbook {
        Ok(features)
    } else {
        Err(build_unsupported_type_error())
    }
}

/// Returns the visible sheet that has a header. Choosing between two would drop rows in silence.
fn find_sheet_and_header(
    workbook: &mut Workbook,
    finder: &HeaderFinder,
) -> ApiResult<(String, Header)> {
    let mut candidates = Vec::new();
    for sheet in workbook.sheets_metadata().to_vec() {
        if sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible {
            let header = finder.find_header(read_cells(workbook, &sheet.name)?)?;
            candidates.extend(header.map(|header| (sheet.name, header)));
        }
    }
    if candidates.iter().any(|(_, header)| header.is_definite()) {
        candidates.retain(|(_, header)| header.is_definite());
    }
    if let [(first_name, _), (second_name, _), ..] = candidates.as_slice() {
        let message =
            format!("must have one sheet to import, got {first_name:?} and {second_name:?}");
        return Err(build_file_error(FieldErrorCode::MultipleSheets, message));
    }
    candidates
        .pop()
        .ok_or_else(|| finder.build_missing_header_error())
}

fn read_cells(
    workbook: &mut Workbook,
    sheet_name: &str,
) -> ApiResult<impl Iterator<Item = ApiResult<PositionedCell>>> {
    let mut reader = workbook
        .worksheet_cells_reader(sheet_name)
        .map_err(build_unreadable_error)?;
    let mut read_next_cell = move || {
        while let Some((source, style_id)) = reader
            .next_cell_with_style_id()
            .map_err(build_unreadable_error)?
        {
            if let Some(cell) = convert_value(source.get_value(), reader.styles().get(style_id)) {
                return Ok(Some(position_cell(source.get_position(), cell)));
            }
        }
        Ok(None)
    };
    Ok(from_fn(move || read_next_cell().transpose()))
}

/// Libraries that write workbooks save formulas uncalculated, which would read as blank cells.
/// Calamine reports a cell's formula or its style but not both, hence the second pass.
fn add_formulas_without_result(
    workbook: &mut Workbook,
    sheet_name: &str,
    table: &mut Table,
) -> ApiResult<()> {
    let mut reader = workbook
        .worksheet_cells_reader(sheet_name)
        .map_err(build_unreadable_error)?;
    while let Some(source) = reader
        .next_cell_with_formula_metadata()
        .map_err(build_unreadable_error)?
    {
        if source.formula.is_some() && source.value == DataRef::Empty {
            table.add_cell(position_cell(source.pos, Cell::FormulaError))?;
        }
    }
    Ok(())
}

/// A value that is merged across rows shows in each of them, but is stored only in the first.
fn fill_merged_cells(
    workbook: &mut Workbook,
    sheet_name: &str,
    table: &mut Table,
) -> ApiResult<()> {
    let ranges = workbook
        .merge_cells_by_sheet_name(sheet_name)
        .map_err(build_unreadable_error)?;
    for range in ranges.iter().filter(|range| range.start.0 < range.end.0) {
        let column_index = range.start.1 as usize;
        let first_row_number = to_row_number(range.start.0);
        let first_row = table.rows.get(&first_row_number);
        let Some(cell) = first_row.and_then(|row| row.get(&column_index)).cloned() else {
            continue;
        };
        let other_rows = table
            .rows
            .range(first_row_number + 1..=to_row_number(range.end.0));
        let row_numbers: Vec<usize> = other_rows.map(|(&row_number, _)| row_number).collect();
        for row_number in row_numbers {
            table.add_cell(PositionedCell {
                row_number,
                column_index,
                cell: cell.clone(),
            })?;
        }
    }
    Ok(())
}

fn position_cell((row_index, column_index): (u32, u32), cell: Cell) -> PositionedCell {
    PositionedCell {
        row_number: to_row_number(row_index),
        column_index: column_index as usize,
        cell,
    }
}

fn to_row_number(row_index: u32) -> usize {
    row_index as usize + 1
}

fn build_unreadable_error(cause: impl Display) -> ApiError {
    let cause = build_excerpt(&cause.to_string(), MAX_NAME_LENGTH);
    let message = format!("is a damaged or protected workbook: {cause}");
    build_file_error(FieldErrorCode::Invalid, message)
}
