use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::time::Timestamp;
use crate::validation::{FieldErrorCode, FieldErrors, Violation, validate_required_text};

const MAX_TITLE_LENGTH: usize = 60;
const MAX_BODY_LENGTH: usize = 180;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PushAudience {
    All,
    One,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub id: Uuid,
    pub audience: PushAudience,
    #[schema(required = true)]
    pub customer_id: Option<i64>,
    #[schema(required = true)]
    pub customer_company: Option<String>,
    pub title: String,
    pub body: String,
    pub sent_at: Timestamp,
    /// The customers, pending ones included, whose inbox received the message.
    pub recipient_count: i64,
    /// The devices queued for the relay. 0 without a relay.
    pub device_count: i64,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPushMessage {
    /// Chosen by the client. Repeating a request with the same `id` sends nothing more.
    pub id: Uuid,
    pub audience: PushAudience,
    /// Required for the audience `one`, and invalid for `all`.
    pub customer_id: Option<i64>,
    pub title: String,
    pub body: String,
}

impl NewPushMessage {
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        errors.check_field(
            "title",
            validate_required_text(&mut self.title, MAX_TITLE_LENGTH),
        );
        errors.check_field(
            "body",
            validate_required_text(&mut self.body, MAX_BODY_LENGTH),
        );
        errors.check_field("customerId", self.validate_customer_id());
        errors
    }

    fn validate_customer_id(&self) -> Result<(), Violation> {
        match (self.audience, self.customer_id) {
            (PushAudience::One, None) => Err(Violation::new(
                FieldErrorCode::Required,
                "is required when audience is \"one\"",
            )),
            (PushAudience::All, Some(_)) => Err(Violation::new(
                FieldErrorCode::Invalid,
                "must be null when audience is \"all\"",
            )),
            _ => Ok(()),
        }
    }
}
