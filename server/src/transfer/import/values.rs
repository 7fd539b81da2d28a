//! Parses text, codes and enumerated values.

use crate::barcode::parse_ean;
use crate::language::Language;
use crate::text::{build_excerpt, is_digits};
use crate::transfer::labels::{Label, build_label_key};
use crate::transfer::table::Cell;
use crate::validation::{FieldErrorCode, MAX_NOTE_LENGTH, Violation, validate_text};

/// A spreadsheet replaces any further digit of a number with zero.
const MAX_EXACT_DIGITS: usize = 15;
/// What remains after the six digits of `8.41235E+12`, once that text is read as a number.
const ROUNDED_EAN_SUFFIX: &str = "0000000";
const UPC_A_LENGTH: usize = 12;
const MAX_QUOTED_VALUE_LENGTH: usize = 40;

/// The record's own validation applies the field's shorter limit.
pub fn parse_text(cell: &Cell) -> Result<String, Violation> {
    let text = cell.get_text()?;
    validate_text(text, MAX_NOTE_LENGTH)?;
    Ok(text.to_owned())
}

/// For a SKU, a phone or any other code that a spreadsheet may have treated as a number.
pub fn parse_code(cell: &Cell) -> Result<String, Violation> {
    let code = parse_text(cell)?;
    let is_rounded = match cell {
        // The code 1.10 is stored as 1.1.
        Cell::Number(_) => code.contains('.') || code.len() > MAX_EXACT_DIGITS,
        _ => is_scientific_notation(&code),
    };
    if is_rounded {
        return Err(build_rounding_violation(&code));
    }
    Ok(code)
}

pub fn parse_barcode(cell: &Cell) -> Result<String, Violation> {
    let code = parse_code(cell)?;
    match cell {
        Cell::Number(_) if code.ends_with(ROUNDED_EAN_SUFFIX) => {
            Err(build_rounding_violation(&code))
        }
        // Most UPC-A codes start with a zero, which a number drops.
        Cell::Number(_) if code.len() == UPC_A_LENGTH - 1 => parse_ean(&format!("0{code}")),
        _ => parse_ean(&code),
    }
}

/// Returns the one of `values` that `cell` names in either language.
pub fn parse_label<T: Copy + Into<Label>>(cell: &Cell, values: &[T]) -> Result<T, Violation> {
    let text = cell.get_text()?;
    let cell_key = build_label_key(text);
    let is_match = |value: &T| (*value).into().iter_keys().any(|key| key == cell_key);
    values.iter().copied().find(is_match).ok_or_else(|| {
        let labels = values
            .iter()
            .map(|&value| value.into().get_text(Language::English));
        let rule = format!("must be one of {:?}", Vec::from_iter(labels));
        build_value_violation(FieldErrorCode::Invalid, &rule, text)
    })
}

pub fn build_value_violation(code: FieldErrorCode, rule: &str, value: &str) -> Violation {
    let value = build_excerpt(value, MAX_QUOTED_VALUE_LENGTH);
    Violation::new(code, format!("{rule}, got {value:?}"))
}

fn build_rounding_violation(code: &str) -> Violation {
    let rule = "was rounded by a spreadsheet; format the column as text and retype it";
    build_value_violation(FieldErrorCode::RoundedBySpreadsheet, rule, code)
}

/// Matches `8,41235E+12` and `8E+12`.
fn is_scientific_notation(text: &str) -> bool {
    let Some((mantissa, exponent)) = text.split_once("E+").or(text.split_once("e+")) else {
        return false;
    };
    let (whole, fraction) = mantissa.split_once(['.', ',']).unwrap_or((mantissa, "0"));
    whole.len() == 1 && [whole, fraction, exponent].into_iter().all(is_digits)
}
