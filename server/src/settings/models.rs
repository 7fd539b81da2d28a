use chrono::TimeDelta;
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::http::deserialize_present;
use crate::money::Percent;
use crate::time::Timestamp;
use crate::validation::{FieldErrors, validate_name, validate_range};

const MAX_ABANDONED_CART_MINUTES: i64 = 365 * 24 * 60;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PriceMode {
    Percent,
    Rates,
}

#[derive(Clone, Debug, Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct StoreSettings {
    pub store_name: String,
    #[schema(value_type = String, example = "Europe/Madrid")]
    #[sqlx(json)]
    pub time_zone: Tz,
    pub proforma_discount: Percent,
    pub price_mode: PriceMode,
    /// Minutes without activity after which a cart is abandoned. 0 lists every cart.
    pub abandoned_cart_minutes: i64,
    pub updated_at: Timestamp,
}

impl StoreSettings {
    /// A cart is abandoned if its last activity is at or before the result.
    pub fn calculate_abandonment_cutoff(&self, now: Timestamp) -> Timestamp {
        now - TimeDelta::minutes(self.abandoned_cart_minutes)
    }
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoreSettingsPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub store_name: Option<String>,
    /// An IANA time zone name.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<String>, nullable = false)]
    pub time_zone: Option<Tz>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub proforma_discount: Option<Percent>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub price_mode: Option<PriceMode>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub abandoned_cart_minutes: Option<i64>,
}

impl StoreSettingsPatch {
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        if let Some(store_name) = &mut self.store_name {
            errors.check_field("storeName", validate_name(store_name));
        }
        if let Some(minutes) = self.abandoned_cart_minutes {
            errors.check_field(
                "abandonedCartMinutes",
                validate_range(minutes, 0..=MAX_ABANDONED_CART_MINUTES),
            );
        }
        errors
    }
}
