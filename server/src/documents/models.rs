use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::http::FileForm;
use crate::time::Timestamp;

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DocumentType {
    Catalogue,
    Rates,
    Terms,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandDocument {
    pub id: i64,
    pub brand_id: i64,
    pub title: String,
    pub r#type: DocumentType,
    /// The same path as `fileUrl`.
    pub src: String,
    /// A path under the store URL, which needs a staff or customer token.
    pub file_url: String,
    pub size_bytes: i64,
    pub updated_at: Timestamp,
}

/// Carries the brand's name, since a pending customer cannot list brands.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StorefrontDocument {
    #[serde(flatten)]
    pub document: BrandDocument,
    pub brand_name: String,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct NewDocument {
    pub title: String,
    pub r#type: DocumentType,
}

#[derive(Deserialize, ToSchema)]
pub struct DocumentForm {
    #[serde(flatten)]
    pub file: FileForm,
    #[serde(flatten)]
    pub fields: NewDocument,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DocumentFilter {
    pub brand_id: Option<i64>,
}
