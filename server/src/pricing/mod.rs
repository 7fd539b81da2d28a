//! What a customer pays. `rules` is pure; this module loads its inputs.

mod rules;

use sqlx::SqliteConnection;

pub use rules::{OrderTotals, PriceSource, PricingRules, ResolvedPrice};

use crate::categories::queries::get_category_parents;
use crate::error::ApiResult;
use crate::settings::queries::get_settings;

pub async fn load_pricing_rules(connection: &mut SqliteConnection) -> ApiResult<PricingRules> {
    let settings = get_settings(&mut *connection).await?;
    Ok(PricingRules {
        price_mode: settings.price_mode,
        proforma_discount: settings.proforma_discount,
        category_parents: get_category_parents(connection).await?,
    })
}
