use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::models::NotificationKind;
use crate::validation::{FieldErrorCode, FieldErrors, Violation, validate_item_count};

const MAX_ID_COUNT: usize = 1_000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NotificationFilter {
    /// Returns only later notifications, oldest first.
    pub after_id: Option<i64>,
    pub kind: Option<NotificationKind>,
}

/// Needs `ids` or `upToId`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkReadRequest {
    #[schema(nullable = false)]
    pub ids: Option<Vec<i64>>,
    #[schema(nullable = false)]
    pub up_to_id: Option<i64>,
}

impl MarkReadRequest {
    pub fn validate_fields(&self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        if let Some(ids) = &self.ids {
            errors.check_field("ids", validate_item_count(ids.len(), MAX_ID_COUNT));
        } else if self.up_to_id.is_none() {
            let violation = Violation::new(FieldErrorCode::Required, "or upToId is required");
            errors.add_violation("ids", violation);
        }
        errors
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcknowledgeRequest {
    pub up_to_id: i64,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferencesRequest {
    pub orders: bool,
    pub customers: bool,
    pub tickets: bool,
    /// Unchanged when omitted.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub email_fallback: Option<bool>,
}
