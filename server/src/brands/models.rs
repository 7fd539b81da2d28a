use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::customers::models::Zone;
use crate::http::{deserialize_or_default, deserialize_present};
use crate::money::Money;
use crate::time::Timestamp;
use crate::validation::{FieldErrors, validate_amount, validate_name};

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Brand {
    pub id: i64,
    pub name: String,
    pub min_order: Money,
    pub min_by_zone: ZoneMinimums,
    pub updated_at: Timestamp,
}

impl Brand {
    /// The minimum order for a customer of `customer_zone`, whatever the delivery zone is.
    pub fn resolve_minimum(&self, customer_zone: Zone) -> Money {
        let zone_minimum = match customer_zone {
            Zone::Peninsula => self.min_by_zone.peninsula,
            Zone::CeutaMelilla => self.min_by_zone.ceuta_melilla,
            Zone::Baleares => self.min_by_zone.baleares,
            Zone::Canarias => self.min_by_zone.canarias,
        };
        zone_minimum.unwrap_or(self.min_order)
    }
}

/// Minimums that replace `minOrder` in a zone. An explicit 0 counts as set.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct ZoneMinimums {
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub peninsula: Option<Money>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub ceuta_melilla: Option<Money>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub baleares: Option<Money>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub canarias: Option<Money>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewBrand {
    pub name: String,
    pub min_order: Money,
    #[serde(default, deserialize_with = "deserialize_or_default")]
    pub min_by_zone: ZoneMinimums,
}

impl NewBrand {
    pub fn validate_fields(&mut self) -> FieldErrors {
        let mut errors = FieldErrors::default();
        errors.check_field("name", validate_name(&mut self.name));
        for (field, minimum) in [
            ("minOrder", Some(self.min_order)),
            ("minByZone.peninsula", self.min_by_zone.peninsula),
            ("minByZone.ceuta_melilla", self.min_by_zone.ceuta_melilla),
            ("minByZone.baleares", self.min_by_zone.baleares),
            ("minByZone.canarias", self.min_by_zone.canarias),
        ] {
            if let Some(minimum) = minimum {
                errors.check_field(field, validate_amount(minimum, Money::MAX_TOTAL));
            }
        }
        errors
    }
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub min_order: Option<Money>,
    /// Replaces the whole map.
    #[serde(default, deserialize_with = "deserialize_present")]
    pub min_by_zone: Option<Option<ZoneMinimums>>,
}

impl BrandPatch {
    pub fn apply_to(self, brand: Brand) -> NewBrand {
        NewBrand {
            name: self.name.unwrap_or(brand.name),
            min_order: self.min_order.unwrap_or(brand.min_order),
            min_by_zone: self
                .min_by_zone
                .map_or(brand.min_by_zone, Option::unwrap_or_default),
        }
    }
}
