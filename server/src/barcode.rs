//! EAN validation and the 14-digit form (GTIN) in which barcodes are compared.

use crate::text::is_digits;
use crate::validation::{FieldErrorCode, Violation};

const GTIN_LENGTH: usize = 14;
/// The FNC1 character, which some scanners send before a GS1-128 code.
const GS1_SEPARATOR: char = '\u{1d}';

/// Returns a typed EAN as it is stored: without spaces or hyphens, and a UPC-A as 13 digits.
pub fn parse_ean(text: &str) -> Result<String, Violation> {
    let digits = remove_separators(text);
    if !is_digits(&digits) {
        return Err(Violation::new(
            FieldErrorCode::Invalid,
            "must contain only digits",
        ));
    }
    let ean = match digits.len() {
        8 | 13 => digits,
        12 => format!("0{digits}"),
        length => {
            let message = format!("must have 8, 12 or 13 digits, got {length}");
            return Err(Violation::new(FieldErrorCode::InvalidLength, message));
        }
    };
    if !has_valid_check_digit(&ean) {
        let message = format!("must end in a valid check digit, got {ean}");
        return Err(Violation::new(FieldErrorCode::InvalidCheckDigit, message));
    }
    Ok(ean)
}

pub fn pad_to_gtin(digits: &str) -> String {
    format!("{digits:0>GTIN_LENGTH$}")
}

/// Returns the GTIN in a scanned code: a plain barcode, or GS1 application identifier 01.
pub fn extract_gtin(scanned_code: &str) -> Option<String> {
    let code = remove_separators(scanned_code);
    if is_digits(&code) && (8..=GTIN_LENGTH).contains(&code.len()) {
        return Some(pad_to_gtin(&code));
    }
    let element = code
        .trim_start_matches("]C1")
        .trim_start_matches(GS1_SEPARATOR);
    let data = element
        .strip_prefix("01")
        .or_else(|| element.strip_prefix("(01)"))?;
    data.get(..GTIN_LENGTH)
        .filter(|gtin| is_digits(gtin))
        .map(str::to_owned)
}

fn remove_separators(text: &str) -> String {
    text.replace(
        |character: char| character.is_whitespace() || character == '-',
        "",
    )
}

fn has_valid_check_digit(digits: &str) -> bool {
    let weighted_sum: u32 = digits
        .bytes()
        .rev()
        .zip([1, 3].into_iter().cycle())
        .map(|(digit, weight)| u32::from(digit - b'0') * weight)
        .sum();
    weighted_sum.is_multiple_of(10)
}
