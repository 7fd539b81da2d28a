//! Writes a sheet row by row, in constant memory.

use std::fs::File;
use std::path::Path;

use rust_xlsxwriter::{ColNum, Format, RowNum, Workbook, Worksheet, XlsxError};

use super::value::{CellValue, ValueType};
use crate::error::{ApiError, ApiResult};
use crate::transfer::models::WorkbookFile;

/// A sheet has 1,048,576 rows, of which the header takes one.
pub const MAX_DATA_ROWS: i64 = 1_048_575;
/// In characters.
const FILTER_BUTTON_WIDTH: usize = 4;
const MAX_COLUMN_WIDTH: usize = 60;

pub struct SheetWriter {
    workbook: Workbook,
    worksheet: Worksheet,
    file: File,
    last_row_index: RowNum,
    column_count: ColNum,
}

impl SheetWriter {
    /// Rows are buffered in unnamed files in `temp_directory`, which vanish when they are closed.
    pub fn new(sheet_name: &str, temp_directory: &Path) -> ApiResult<Self> {
        let mut workbook = Workbook::new();
        workbook.set_tempdir(temp_directory)?;
        let mut worksheet = workbook.new_worksheet_with_constant_memory()?;
        worksheet.set_name(sheet_name)?.set_freeze_panes(1, 0)?;
        Ok(Self {
            workbook,
            worksheet,
            file: tempfile::tempfile_in(temp_directory)?,
            last_row_index: 0,
            column_count: 0,
        })
    }

    /// Every column must be added before the first row.
    pub fn add_column(&mut self, heading: &str, value_type: ValueType) -> ApiResult<()> {
        let index = self.column_count;
        let heading_width = heading.chars().count() + FILTER_BUTTON_WIDTH;
        let width = heading_width.clamp(value_type.get_minimum_width(), MAX_COLUMN_WIDTH);
        let format = Format::new().set_num_format(value_type.get_number_format());
        self.worksheet
            .set_column_width(index, width as f64)?
            .set_column_format(index, &format)?
            .write_string_with_format(0, index, heading, &Format::new().set_bold())?;
        self.column_count += 1;
        Ok(())
    }

    pub fn add_row(&mut self, values: impl IntoIterator<Item = CellValue>) -> ApiResult<()> {
        self.last_row_index += 1;
        let row_index = self.last_row_index;
        for (column_index, value) in (0..).zip(values) {
            match value {
                CellValue::Blank => continue,
                CellValue::Text(text) => {
                    self.worksheet.write_string(row_index, column_index, text)?
                }
                CellValue::Number(number) => {
                    self.worksheet
                        .write_number(row_index, column_index, number)?
                }
            };
        }
        Ok(())
    }

    pub fn save_workbook(mut self) -> ApiResult<WorkbookFile> {
        self.worksheet
            .autofilter(0, 0, self.last_row_index, self.column_count - 1)?;
        self.workbook.push_worksheet(self.worksheet);
        self.workbook.save_to_writer(&self.file)?;
        Ok(WorkbookFile(self.file))
    }
}

impl From<XlsxError> for ApiError {
    fn from(error: XlsxError) -> Self {
        match error {
            XlsxError::IoError(error) => error.into(),
            error => Self::Internal(error.into()),
        }
    }
}
