use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::Timestamp;

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum BannerTargetType {
    Product,
    Category,
    Url,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum BannerPlacement {
    App,
    Web,
    Both,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Banner {
    pub id: i64,
    /// A path under the store URL.
    pub image_src: String,
    pub target_type: BannerTargetType,
    /// A product id, a category id or an https URL, by `targetType`.
    pub target: String,
    pub placement: BannerPlacement,
    pub position: i64,
    pub updated_at: Timestamp,
}
