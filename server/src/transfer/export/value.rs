//! The values of exported cells, and how a column shows them.

use crate::money::{Money, Percent};

#[derive(Clone, Copy)]
pub enum ValueType {
    ShortText,
    LongText,
    Integer,
    Amount,
    Percentage,
    DateTime,
}

impl ValueType {
    pub fn get_number_format(self) -> &'static str {
        match self {
            // The text format also keeps a spreadsheet from converting what is typed later.
            Self::ShortText | Self::LongText => "@",
            Self::Integer => "0",
            Self::Amount => "#,##0.00",
            Self::Percentage => "0.00%",
            Self::DateTime => "dd/mm/yyyy hh:mm",
        }
    }

    /// In characters.
    pub fn get_minimum_width(self) -> usize {
        match self {
            Self::LongText => 36,
            Self::ShortText | Self::DateTime => 18,
            Self::Amount => 14,
            Self::Integer | Self::Percentage => 10,
        }
    }
}

pub enum CellValue {
    Blank,
    /// Never evaluated, even if it starts with `=`.
    Text(String),
    Number(f64),
}

impl From<String> for CellValue {
    fn from(text: String) -> Self {
        Self::Text(text)
    }
}

impl From<&str> for CellValue {
    fn from(text: &str) -> Self {
        Self::Text(text.to_owned())
    }
}

impl From<i64> for CellValue {
    fn from(integer: i64) -> Self {
        Self::Number(integer as f64)
    }
}

impl From<Money> for CellValue {
    fn from(amount: Money) -> Self {
        Self::Number(amount.cents() as f64 / 100.0)
    }
}

impl From<Percent> for CellValue {
    fn from(percent: Percent) -> Self {
        Self::Number(percent.basis_points() as f64 / 10_000.0)
    }
}

impl<T: Into<Self>> From<Option<T>> for CellValue {
    fn from(value: Option<T>) -> Self {
        value.map_or(Self::Blank, T::into)
    }
}
