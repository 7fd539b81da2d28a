//! Field rules shared by the API, the command line and imports.
//!
//! A `validate_*` function that takes `&mut` also normalizes its value: it trims text and turns
//! blank optional text into `None`.

use std::ops::RangeInclusive;

use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::money::Money;

pub const MAX_NAME_LENGTH: usize = 200;
pub const MAX_NOTE_LENGTH: usize = 5_000;
pub const QTY_RANGE: RangeInclusive<i64> = 1..=99_999;
const MAX_EMAIL_LENGTH: usize = 254;
const MIN_PASSWORD_LENGTH: usize = 8;
const MAX_PASSWORD_LENGTH: usize = 200;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    Invalid,
    TooLong,
    TooShort,
    TooMany,
    TooLarge,
    OutOfRange,
    Duplicate,
    NotFound,
    InvalidLength,
    InvalidCheckDigit,
    Cycle,
    UnsupportedType,
    AmbiguousNumber,
    RoundedBySpreadsheet,
    InvalidEncoding,
    MissingColumn,
    DuplicateColumn,
    MultipleSheets,
    ExtraCells,
    UnclosedQuote,
    ConvertedToDate,
    FormulaError,
    AmbiguousName,
    MissingLeadingZeros,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldError {
    /// The path of the field, such as `sku` or `lines[2].qty`.
    pub field: String,
    pub code: FieldErrorCode,
    pub message: String,
    /// The row of an import file, as a spreadsheet counts it.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub row_number: Option<usize>,
}

impl FieldError {
    /// Refuses an import for this one error.
    pub fn into_import_error(self) -> ApiError {
        ApiError::ImportFailed {
            errors: vec![self],
            error_count: 1,
        }
    }
}

/// A broken rule, not yet tied to a field. `message` continues the field's name: "must be …".
#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("{message}")]
pub struct Violation {
    pub code: FieldErrorCode,
    pub message: String,
}

impl Violation {
    pub fn new(code: FieldErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
        }
    }

    pub fn blank() -> Self {
        Self::new(FieldErrorCode::Required, "must not be blank")
    }

    pub fn missing_column() -> Self {
        Self::new(
            FieldErrorCode::MissingColumn,
            "must have a column in the header",
        )
    }

    pub fn duplicate() -> Self {
        Self::new(FieldErrorCode::Duplicate, "is already in use")
    }

    pub fn not_found() -> Self {
        Self::new(FieldErrorCode::NotFound, "must refer to an existing record")
    }

    pub fn into_field_error(self, field: &str) -> FieldError {
        FieldError {
            field: field.to_owned(),
            code: self.code,
            message: format!("{field} {}", self.message),
            row_number: None,
        }
    }

    pub fn into_row_error(self, row_number: usize, field: &str) -> FieldError {
        FieldError {
            row_number: Some(row_number),
            ..self.into_field_error(field)
        }
    }

    pub fn into_field_errors(self, field: &str) -> FieldErrors {
        FieldErrors(vec![self.into_field_error(field)])
    }

    pub fn into_api_error(self, field: &str) -> ApiError {
        ApiError::ValidationFailed(vec![self.into_field_error(field)])
    }
}

/// Collects a record's violations, so that one reply names every invalid field.
#[derive(Debug, Default)]
#[must_use]
pub struct FieldErrors(pub Vec<FieldError>);

impl FieldErrors {
    pub fn add_violation(&mut self, field: &str, violation: Violation) {
        self.0.push(violation.into_field_error(field));
    }

    pub fn check_field(&mut self, field: &str, result: Result<(), Violation>) {
        if let Err(violation) = result {
            self.add_violation(field, violation);
        }
    }

    pub fn into_result(self) -> ApiResult<()> {
        self.into_result_with(())
            .map_err(|errors| ApiError::ValidationFailed(errors.0))
    }

    /// Returns `value` if there is no error.
    pub fn into_result_with<T>(self, value: T) -> Result<T, Self> {
        if self.0.is_empty() {
            Ok(value)
        } else {
            Err(self)
        }
    }
}

/// `max_length` counts Unicode code points.
pub fn validate_text(text: &str, max_length: usize) -> Result<(), Violation> {
    let length = text.chars().count();
    if length > max_length {
        let message = format!("must have at most {max_length} characters, got {length}");
        return Err(Violation::new(FieldErrorCode::TooLong, message));
    }
    if text.contains('\0') {
        return Err(Violation::new(
            FieldErrorCode::Invalid,
            "must not contain U+0000",
        ));
    }
    Ok(())
}

pub fn validate_required_text(text: &mut String, max_length: usize) -> Result<(), Violation> {
    *text = text.trim().to_owned();
    if text.is_empty() {
        return Err(Violation::blank());
    }
    validate_text(text, max_length)
}

/// For names, SKUs, subjects and other short text.
pub fn validate_name(name: &mut String) -> Result<(), Violation> {
    validate_required_text(name, MAX_NAME_LENGTH)
}

/// For notes, addresses and messages.
pub fn validate_note(note: &mut String) -> Result<(), Violation> {
    validate_required_text(note, MAX_NOTE_LENGTH)
}

pub fn validate_email(email: &mut String) -> Result<(), Violation> {
    validate_required_text(email, MAX_EMAIL_LENGTH)?;
    match email.parse::<lettre::Address>() {
        Ok(_) => Ok(()),
        Err(_) => Err(Violation::new(
            FieldErrorCode::Invalid,
            "must be an email address",
        )),
    }
}

/// For a password that a customer chooses. It is not trimmed.
pub fn validate_password(password: &str) -> Result<(), Violation> {
    if password.chars().count() < MIN_PASSWORD_LENGTH {
        let message = format!("must have at least {MIN_PASSWORD_LENGTH} characters");
        return Err(Violation::new(FieldErrorCode::TooShort, message));
    }
    validate_text(password, MAX_PASSWORD_LENGTH)
}

/// Clears blank text, and applies `validate` to any other.
pub fn validate_optional_text(
    text: &mut Option<String>,
    validate: impl FnOnce(&mut String) -> Result<(), Violation>,
) -> Result<(), Violation> {
    text.take_if(|text| text.trim().is_empty());
    text.as_mut().map_or(Ok(()), validate)
}

pub fn validate_range(value: i64, range: RangeInclusive<i64>) -> Result<(), Violation> {
    if range.contains(&value) {
        return Ok(());
    }
    let (minimum, maximum) = range.into_inner();
    let message = format!("must be between {minimum} and {maximum}, got {value}");
    Err(Violation::new(FieldErrorCode::OutOfRange, message))
}

pub fn validate_amount(amount: Money, maximum: Money) -> Result<(), Violation> {
    if amount <= maximum {
        return Ok(());
    }
    let message = format!("must be at most {maximum}, got {amount}");
    Err(Violation::new(FieldErrorCode::TooLarge, message))
}

pub fn validate_item_count(item_count: usize, maximum: usize) -> Result<(), Violation> {
    if item_count <= maximum {
        return Ok(());
    }
    let message = format!("must have at most {maximum} items, got {item_count}");
    Err(Violation::new(FieldErrorCode::TooMany, message))
}
