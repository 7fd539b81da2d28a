use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::{IntoParams, ToSchema};

use super::models::{Banner, BannerPlacement, BannerTargetType};
use crate::http::{FileForm, deserialize_present};
use crate::validation::{FieldErrorCode, FieldErrors, Violation, validate_required_text};

const MAX_TARGET_LENGTH: usize = 2_000;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewBanner {
    pub target_type: BannerTargetType,
    /// A product id, a category id or an https URL, by `targetType`.
    pub target: String,
    pub placement: BannerPlacement,
}

impl NewBanner {
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        errors.check_field("target", self.validate_target());
        errors
    }

    /// Also trims `target`, and rewrites an id in its canonical form.
    fn validate_target(&mut self) -> Result<(), Violation> {
        validate_required_text(&mut self.target, MAX_TARGET_LENGTH)?;
        if self.target_type == BannerTargetType::Url {
            return validate_https_url(&self.target);
        }
        let id: i64 = self.target.parse().map_err(|_| Violation::not_found())?;
        self.target = id.to_string();
        Ok(())
    }
}

/// `Url::parse` alone would accept `https:host` and whitespace, which it repairs.
fn validate_https_url(url: &str) -> Result<(), Violation> {
    let is_valid = url.to_ascii_lowercase().starts_with("https://")
        && !url.contains(char::is_whitespace)
        && Url::parse(url).is_ok();
    if is_valid {
        return Ok(());
    }
    Err(Violation::new(
        FieldErrorCode::Invalid,
        "must be an https URL",
    ))
}

#[derive(Deserialize, ToSchema)]
pub struct BannerForm {
    #[serde(flatten)]
    pub file: FileForm,
    #[serde(flatten)]
    pub fields: NewBanner,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BannerPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub target_type: Option<BannerTargetType>,
    /// Required when `targetType` changes.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub target: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub placement: Option<BannerPlacement>,
}

impl BannerPatch {
    pub fn apply_to(self, mut banner: Banner) -> NewBanner {
        let target_type = self.target_type.unwrap_or(banner.target_type);
        // Otherwise a product's id would be read as the id of an unrelated category.
        if target_type != banner.target_type {
            banner.target.clear();
        }
        NewBanner {
            target_type,
            target: self.target.unwrap_or(banner.target),
            placement: self.placement.unwrap_or(banner.placement),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BannerOrder {
    /// Each banner, once.
    pub banner_ids: Vec<i64>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct BannerFilter {
    /// `app` and `web` each include the banners placed on `both`.
    #[param(inline)]
    pub placement: Option<BannerPlacement>,
}
