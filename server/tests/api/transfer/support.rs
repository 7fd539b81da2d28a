//! Import and export requests, and workbook builders.

use std::io::Cursor;

use calamine::{Data, Reader, Xlsx};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use rust_xlsxwriter::{Workbook, Worksheet};
use serde_json::{Value, json};

pub use crate::support::*;

impl ApiClient {
    pub async fn import_file(&self, path: &str, file: impl AsRef<[u8]>) -> Reply {
        let part = Part::bytes(file.as_ref().to_vec()).file_name("import");
        let request = self.build_request(Method::POST, path);
        send_request(request.multipart(Form::new().part("file", part))).await
    }

    pub async fn import_products(&self, file: impl AsRef<[u8]>) -> Reply {
        self.import_file("/products/import", file).await
    }

    pub async fn import_customers(&self, file: impl AsRef<[u8]>) -> Reply {
        self.import_file("/customers/import", file).await
    }

    pub async fn preview_products(&self, file: impl AsRef<[u8]>) -> Reply {
        self.import_file("/products/import?dry_run=true&update_stock=true", file)
            .await
    }

    pub async fn preview_customers(&self, file: impl AsRef<[u8]>) -> Reply {
        self.import_file("/customers/import?dry_run=true", file)
            .await
    }

    pub async fn export_workbook(&self, path: &str, language: &str) -> Vec<u8> {
        let request = self.build_request(Method::GET, path);
        let response = request.header("Accept-Language", language).send().await;
        let response = response.unwrap().error_for_status().unwrap();
        response.bytes().await.unwrap().into()
    }
}

impl Reply {
    /// Expects a refused import. Returns each error as "ROW FIELD CODE", or "FIELD CODE".
    #[track_caller]
    pub fn collect_import_errors(self) -> Vec<String> {
        let problem = self.expect_problem(422, "import_failed");
        let errors = problem["errors"].as_array().unwrap().iter();
        errors.map(format_import_error).collect()
    }

    /// Expects a report. Returns the new values of its first updated row, by field.
    #[track_caller]
    pub fn collect_new_values(self) -> Value {
        let report = self.expect_status(200);
        let changes = report["updated"][0]["changes"].as_array().unwrap().iter();
        changes
            .map(|change| {
                (
                    change["field"].as_str().unwrap(),
                    change["newValue"].clone(),
                )
            })
            .collect()
    }
}

fn format_import_error(error: &Value) -> String {
    let [field, code] = ["field", "code"].map(|key| error[key].as_str().unwrap());
    match error.get("rowNumber") {
        Some(row_number) => format!("{row_number} {field} {code}"),
        None => format!("{field} {code}"),
    }
}

/// Compares only the fields that `expected` has.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    assert_eq!(*actual, merge_json(actual.clone(), expected));
}

/// Writes `rows` as text, from the cell A1.
pub fn build_sheet(rows: &[&[&str]]) -> Worksheet {
    let mut sheet = Worksheet::new();
    sheet
        .write_row_matrix(0, 0, rows.iter().map(|row| row.to_vec()))
        .unwrap();
    sheet
}

pub fn build_workbook(sheets: impl IntoIterator<Item = Worksheet>) -> Vec<u8> {
    let mut workbook = Workbook::new();
    for sheet in sheets {
        workbook.push_worksheet(sheet);
    }
    workbook.save_to_buffer().unwrap()
}

/// Returns each row of the first sheet as an object, by heading.
pub fn read_exported_rows(workbook: &[u8]) -> Value {
    let mut workbook = Xlsx::new(Cursor::new(workbook)).unwrap();
    let range = workbook.worksheet_range_at(0).unwrap().unwrap();
    let headings = range.headers().unwrap();
    let convert_row =
        |row: &[Data]| Value::from_iter(headings.iter().zip(row.iter().map(convert_cell)));
    range.rows().skip(1).map(convert_row).collect()
}

fn convert_cell(cell: &Data) -> Value {
    match cell {
        Data::Empty => Value::Null,
        Data::Float(number) => json!(number),
        Data::DateTime(time) => {
            let (year, month, day, hour, minute, ..) = time.to_ymd_hms_milli();
            json!([year, month, day, hour, minute])
        }
        cell => json!(cell.to_string()),
    }
}
