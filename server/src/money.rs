//! Exact amounts and percentages: integers in memory and in SQL, two-decimal strings in JSON.

use std::fmt;
use std::iter::Sum;
use std::ops::{Add, Mul, Sub};
use std::str::FromStr;

use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;

use crate::text::is_digits;
use crate::validation::{FieldErrorCode, Violation};

const BASIS_POINTS_PER_UNIT: i64 = 10_000;

/// Euros, excluding tax, with at most two decimals.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String")]
#[schema(value_type = String, example = "17.00")]
#[sqlx(transparent)]
pub struct Money(i64);

impl Money {
    pub const ZERO: Self = Self(0);
    pub const MAX_PRICE: Self = Self(99_999_999);
    pub const MAX_TOTAL: Self = Self(9_999_999_999);

    pub const fn from_cents(cents: i64) -> Self {
        Self(cents)
    }

    pub const fn cents(self) -> i64 {
        self.0
    }

    /// Returns `percent` of this amount, rounded half up to the cent.
    pub fn calculate_percentage(self, percent: Percent) -> Self {
        // Splitting the amount keeps both products within i64.
        let quotient = self.0 / BASIS_POINTS_PER_UNIT;
        let remainder = self.0 % BASIS_POINTS_PER_UNIT;
        let rounded = (remainder * percent.0 + BASIS_POINTS_PER_UNIT / 2) / BASIS_POINTS_PER_UNIT;
        Self(quotient * percent.0 + rounded)
    }

    /// Returns the price after `discount`, rounded half up to the cent.
    pub fn apply_discount(self, discount: Percent) -> Self {
        self.calculate_percentage(Percent(BASIS_POINTS_PER_UNIT - discount.0))
    }
}

impl Add for Money {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self(self.0 + other.0)
    }
}

impl Sub for Money {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self(self.0 - other.0)
    }
}

impl Mul<i64> for Money {
    type Output = Self;

    fn mul(self, qty: i64) -> Self {
        Self(self.0 * qty)
    }
}

impl Sum for Money {
    fn sum<I: Iterator<Item = Self>>(amounts: I) -> Self {
        Self(amounts.map(Self::cents).sum())
    }
}

impl FromStr for Money {
    type Err = Violation;

    fn from_str(text: &str) -> Result<Self, Violation> {
        parse_hundredths(text).map(Self)
    }
}

/// A percentage from 0 to 100, with at most two decimals.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String")]
#[schema(value_type = String, example = "12.50")]
#[sqlx(transparent)]
pub struct Percent(i64);

impl Percent {
    pub const ZERO: Self = Self(0);

    pub const fn basis_points(self) -> i64 {
        self.0
    }
}

impl FromStr for Percent {
    type Err = Violation;

    fn from_str(text: &str) -> Result<Self, Violation> {
        let percent = Self(parse_hundredths(text)?);
        if percent.0 > BASIS_POINTS_PER_UNIT {
            let message = format!("must be between 0 and 100, got {percent}");
            return Err(Violation::new(FieldErrorCode::OutOfRange, message));
        }
        Ok(percent)
    }
}

/// Implements the two-decimal text form for a newtype over a non-negative count of hundredths.
macro_rules! impl_decimal_text {
    ($type:ty) => {
        impl fmt::Display for $type {
            fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
                write!(formatter, "{}.{:02}", self.0 / 100, self.0 % 100)
            }
        }

        impl Serialize for $type {
            fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
                serializer.collect_str(self)
            }
        }

        impl TryFrom<String> for $type {
            type Error = Violation;

            fn try_from(text: String) -> Result<Self, Violation> {
                text.parse()
            }
        }
    };
}

impl_decimal_text!(Money);
impl_decimal_text!(Percent);

fn parse_hundredths(text: &str) -> Result<i64, Violation> {
    let (whole, fraction) = text.split_once('.').unwrap_or((text, "00"));
    if !is_digits(whole) || !is_digits(fraction) || fraction.len() > 2 {
        return Err(Violation::new(
            FieldErrorCode::Invalid,
            "must be a non-negative number with at most two decimals, such as \"12.50\"",
        ));
    }
    whole
        .bytes()
        .chain(fraction.bytes().chain([b'0']).take(2))
        .try_fold(0_i64, |value, digit| {
            value.checked_mul(10)?.checked_add(i64::from(digit - b'0'))
        })
        .ok_or_else(|| Violation::new(FieldErrorCode::TooLarge, "has too many digits"))
}
