//! Parses numbers as English and Spanish spreadsheets write them.

use super::values::build_value_violation;
use crate::money::{Money, Percent};
use crate::text::is_digits;
use crate::transfer::table::Cell;
use crate::validation::{FieldErrorCode, Violation};

const CURRENCY_SYMBOLS: [&str; 3] = ["€", "EUR", "eur"];
const GROUP_LENGTH: usize = 3;

pub fn parse_amount(cell: &Cell) -> Result<Money, Violation> {
    let text = cell.get_text()?;
    let number = CURRENCY_SYMBOLS
        .into_iter()
        .find_map(|symbol| text.strip_prefix(symbol).or(text.strip_suffix(symbol)));
    normalize_decimal(number.unwrap_or(text).trim())?.parse()
}

pub fn parse_percent(cell: &Cell) -> Result<Percent, Violation> {
    let text = cell.get_text()?;
    if let Some(number) = text.strip_suffix('%') {
        return normalize_decimal(number.trim())?.parse();
    }
    let number = normalize_decimal(text)?;
    // 0.15 is what a 15% cell holds once it has lost its format.
    if number.starts_with("0.") {
        let rule = "could be a fraction or a percentage; write it with a % sign";
        return Err(build_value_violation(
            FieldErrorCode::AmbiguousNumber,
            rule,
            text,
        ));
    }
    number.parse()
}

pub fn parse_integer(cell: &Cell) -> Result<i64, Violation> {
    let text = cell.get_text()?;
    let (sign, magnitude) = match text.strip_prefix(['-', '\u{2212}']) {
        Some(magnitude) => (-1, magnitude),
        None => (1, text),
    };
    match normalize_decimal(magnitude)?.parse::<i64>() {
        Ok(magnitude) => Ok(sign * magnitude),
        Err(_) => Err(build_value_violation(
            FieldErrorCode::Invalid,
            "must be an integer",
            text,
        )),
    }
}

/// Rewrites an unsigned number such as `1.234,50` as `1234.5`.
fn normalize_decimal(text: &str) -> Result<String, Violation> {
    let (whole, fraction) = split_at_decimal_separator(text);
    if is_leading_group(whole) && is_group(fraction) {
        let rule = "could have a thousands separator or three decimals";
        return Err(build_value_violation(
            FieldErrorCode::AmbiguousNumber,
            rule,
            text,
        ));
    }
    let whole = match whole {
        "" if is_digits(fraction) => Some("0".to_owned()),
        _ => remove_group_separators(whole),
    };
    match (whole, fraction.trim_end_matches('0')) {
        (Some(whole), "") => Ok(whole),
        (Some(whole), fraction) if is_digits(fraction) => Ok(format!("{whole}.{fraction}")),
        _ => Err(build_value_violation(
            FieldErrorCode::Invalid,
            "must be a plain number",
            text,
        )),
    }
}

/// The last point or comma is the decimal separator, unless it occurs more than once.
fn split_at_decimal_separator(text: &str) -> (&str, &str) {
    let separator = text.rmatches(['.', ',']).next();
    separator
        .filter(|&separator| text.matches(separator).count() == 1)
        .and_then(|separator| text.split_once(separator))
        .unwrap_or((text, ""))
}

/// Returns `None` unless `whole` is plain digits, or groups of three with one kind of separator.
fn remove_group_separators(whole: &str) -> Option<String> {
    if is_digits(whole) {
        return Some(whole.to_owned());
    }
    let separator = whole
        .chars()
        .find(|&character| matches!(character, '.' | ',') || character.is_whitespace())?;
    let mut groups = whole.split(separator);
    (groups.next().is_some_and(is_leading_group) && groups.all(is_group))
        .then(|| whole.replace(separator, ""))
}

fn is_leading_group(text: &str) -> bool {
    is_digits(text) && text.len() <= GROUP_LENGTH && !text.starts_with('0')
}

fn is_group(text: &str) -> bool {
    is_digits(text) && text.len() == GROUP_LENGTH
}
