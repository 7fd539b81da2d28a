//! Converts a workbook's typed value to a cell.

use calamine::{DataRef, Style};

use super::cell::Cell;
use crate::text::is_digits;

/// Returns `None` for a blank value.
pub fn convert_value(value: &DataRef, style: Option<&Style>) -> Option<Cell> {
    let number_format = style.and_then(|style| style.number_format.as_ref());
    let format_code = number_format.map_or("General", |format| &format.format_code);
    match value {
        DataRef::Empty => None,
        DataRef::String(text) => Cell::from_text(text),
        DataRef::SharedString(text) => Cell::from_text(text),
        DataRef::Bool(value) => Some(Cell::Text(value.to_string().to_uppercase())),
        DataRef::Int(number) => Some(convert_number(*number as f64, format_code)),
        DataRef::Float(number) => Some(convert_number(*number, format_code)),
        DataRef::DateTime(_) | DataRef::DateTimeIso(_) | DataRef::DurationIso(_) => {
            Some(Cell::Date)
        }
        DataRef::Error(_) => Some(Cell::FormulaError),
    }
}

/// Applies the two formats that change what a number means: 0.125 as `12.5%`, and 7 as `007`.
fn convert_number(number: f64, format_code: &str) -> Cell {
    if is_percent_format(format_code) {
        return Cell::Text(format!("{}%", format_number(number * 100.0)));
    }
    let text = format_number(number);
    let width = format_code.len();
    let is_zero_padded = format_code.bytes().all(|byte| byte == b'0') && text.len() < width;
    if is_zero_padded && is_digits(&text) {
        Cell::Text(format!("{text:0>width$}"))
    } else {
        Cell::Number(text)
    }
}

/// Keeps a spreadsheet's 15 significant digits, so that a stored 12.100000000000001 is 12.1.
fn format_number(number: f64) -> String {
    let significant_digits = format!("{number:.14e}");
    significant_digits.parse().unwrap_or(number).to_string()
}

/// A quoted or escaped percent sign is only a suffix, and does not scale the number.
fn is_percent_format(format_code: &str) -> bool {
    let mut unquoted_parts = format_code.split('"').step_by(2);
    unquoted_parts.any(|part| {
        part.match_indices('%')
            .any(|(index, _)| !part[..index].ends_with(['\\', '_']))
    })
}
