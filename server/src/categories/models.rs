use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::http::deserialize_present;
use crate::time::Timestamp;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Category {
    pub id: i64,
    pub name: String,
    #[schema(required = true)]
    pub parent_id: Option<i64>,
    pub updated_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCategory {
    pub name: String,
    pub parent_id: Option<i64>,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CategoryPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub parent_id: Option<Option<i64>>,
}

impl CategoryPatch {
    pub fn apply_to(self, category: Category) -> NewCategory {
        NewCategory {
            name: self.name.unwrap_or(category.name),
            parent_id: self.parent_id.unwrap_or(category.parent_id),
        }
    }
}
