use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::models::TicketStatus;
use crate::validation::{FieldErrors, validate_name, validate_note};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TicketFilter {
    /// Terms that must all occur in the subject or match the customer.
    pub search: Option<String>,
    pub status: Option<TicketStatus>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct NewTicket {
    pub subject: String,
    pub body: String,
}

impl NewTicket {
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        errors.check_field("subject", validate_name(&mut self.subject));
        errors.check_field("body", validate_note(&mut self.body));
        errors
    }
}

#[derive(Deserialize, ToSchema)]
pub struct NewTicketMessage {
    pub body: String,
}

#[derive(Deserialize, ToSchema)]
pub struct TicketPatch {
    pub status: TicketStatus,
}
