use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::validation::{
    FieldErrors, validate_name, validate_optional_text, validate_required_text,
};

const MAX_TOKEN_LENGTH: usize = 4_096;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DevicePlatform {
    Ios,
    Android,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceRegistration {
    /// The native APNs or FCM token.
    pub token: String,
    pub platform: DevicePlatform,
    /// The language of the pushes, such as `es-ES`. An unsupported one gives English.
    pub locale: String,
    /// The APNs topic. An iOS push needs it.
    pub bundle_id: Option<String>,
}

impl DeviceRegistration {
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        errors.check_field(
            "token",
            validate_required_text(&mut self.token, MAX_TOKEN_LENGTH),
        );
        errors.check_field("locale", validate_name(&mut self.locale));
        errors.check_field(
            "bundleId",
            validate_optional_text(&mut self.bundle_id, validate_name),
        );
        errors
    }
}
