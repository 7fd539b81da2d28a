//! Field rules shared by the API, the command line and imports.
//!
//! A `validate_*` function that takes `&mut` also normalizes its value: it trims text and turns
//! blank optional text into `None`.

mod errors;

use std::ops::RangeInclusive;

pub use errors::{FieldError, FieldErrorCode, FieldErrors, Violation};

use crate::money::Money;

pub const MAX_NAME_LENGTH: usize = 200;
pub const MAX_NOTE_LENGTH: usize = 5_000;
pub const QTY_RANGE: RangeInclusive<i64> = 1..=99_999;
const MAX_EMAIL_LENGTH: usize = 254;
const MIN_PASSWORD_LENGTH: usize = 8;
const MAX_PASSWORD_LENGTH: usize = 200;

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
