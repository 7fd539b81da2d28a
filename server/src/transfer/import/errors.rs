use super::report::MAX_LISTED_ITEMS;
use crate::error::{ApiError, ApiResult};
use crate::validation::{FieldError, FieldErrors, Violation};

/// Counts the errors of a file, and keeps those of its first rows, in row order.
#[derive(Default)]
pub struct RowErrors {
    errors: Vec<FieldError>,
    error_count: usize,
}

impl RowErrors {
    pub fn is_empty(&self) -> bool {
        self.error_count == 0
    }

    pub fn add_violation(&mut self, row_number: usize, field: &str, violation: Violation) {
        self.add_error(violation.into_row_error(row_number, field));
    }

    pub fn add_field_errors(&mut self, row_number: usize, errors: FieldErrors) {
        for error in errors.0 {
            self.add_error(FieldError {
                row_number: Some(row_number),
                ..error
            });
        }
    }

    pub fn into_result(self) -> ApiResult<()> {
        if self.is_empty() {
            return Ok(());
        }
        Err(ApiError::ImportFailed {
            errors: self.errors,
            error_count: self.error_count,
        })
    }

    fn add_error(&mut self, error: FieldError) {
        let index = self
            .errors
            .partition_point(|other| other.row_number <= error.row_number);
        self.errors.insert(index, error);
        self.errors.truncate(MAX_LISTED_ITEMS);
        self.error_count += 1;
    }
}
