use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::http::deserialize_present;
use crate::time::Timestamp;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Rate {
    pub id: i64,
    pub name: String,
    pub updated_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewRate {
    pub name: String,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RatePatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub name: Option<String>,
}

impl RatePatch {
    pub fn apply_to(self, rate: Rate) -> NewRate {
        NewRate {
            name: self.name.unwrap_or(rate.name),
        }
    }
}
