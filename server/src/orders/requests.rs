use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::models::OrderStatus;
use crate::customers::models::Zone;
use crate::http::deserialize_or_default;
use crate::money::Money;
use crate::time::{StoreDay, Timestamp};
use crate::validation::{
    FieldErrorCode, FieldErrors, QTY_RANGE, Violation, validate_amount, validate_item_count,
    validate_note, validate_optional_text, validate_range,
};

const MAX_LINE_COUNT: usize = 1_000;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OrderFilter {
    /// An order number, or terms that must all match the customer. A bare number also matches
    /// companies whose name contains it; `#12` matches order 12 only.
    pub search: Option<String>,
    pub status: Option<OrderStatus>,
    pub customer_id: Option<i64>,
    /// A calendar day in the store's time zone.
    #[param(value_type = Option<String>, format = Date)]
    pub date: Option<StoreDay>,
    /// Finds the order that the caller placed with this `Idempotency-Key`.
    pub idempotency_key: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineRequest {
    pub product_id: i64,
    pub qty: i64,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewOrder {
    pub customer_id: i64,
    pub lines: Vec<LineRequest>,
    /// The total that the user saw. The order is refused if the server computes another.
    pub expected_total: Money,
    /// The delivery zone. Defaults to the customer's zone.
    pub zone: Option<Zone>,
    pub note: Option<String>,
    /// Accepts the order even if it takes stock below zero.
    #[serde(default, deserialize_with = "deserialize_or_default")]
    pub allow_backorder: bool,
    /// The `lastActivity` of the abandoned cart that this order completes.
    pub cart_last_activity: Option<Timestamp>,
}

impl NewOrder {
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = validate_lines(&self.lines);
        if self.lines.is_empty() {
            errors.add_violation(
                "lines",
                Violation::new(FieldErrorCode::Required, "must not be empty"),
            );
        }
        errors.check_field(
            "expectedTotal",
            validate_amount(self.expected_total, Money::MAX_TOTAL),
        );
        errors.check_field(
            "note",
            validate_optional_text(&mut self.note, validate_note),
        );
        errors
    }
}

/// Checks the `lines` field of an order or a cart. An empty list passes.
pub fn validate_lines(lines: &[LineRequest]) -> FieldErrors {
    let mut errors = FieldErrors::default();
    if let Err(violation) = validate_item_count(lines.len(), MAX_LINE_COUNT) {
        errors.add_violation("lines", violation);
        return errors;
    }
    let mut product_ids = HashSet::new();
    for (index, line) in lines.iter().enumerate() {
        if !product_ids.insert(line.product_id) {
            errors.add_violation(&format!("lines[{index}].productId"), Violation::duplicate());
        }
        errors.check_field(
            &format!("lines[{index}].qty"),
            validate_range(line.qty, QTY_RANGE),
        );
    }
    errors
}

#[derive(Deserialize, ToSchema)]
pub struct OrderPatch {
    pub status: OrderStatus,
}
