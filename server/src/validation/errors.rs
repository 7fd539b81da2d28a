//! How a broken rule becomes an error that names its field.

use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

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
