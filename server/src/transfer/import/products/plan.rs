//! Matches rows with stored products, and keeps SKUs and EANs unique.

use std::collections::HashMap;

use sqlx::SqliteConnection;

use super::merge::merge_row;
use super::row::ProductRow;
use super::woocommerce::ProductType;
use crate::barcode::pad_to_gtin;
use crate::error::ApiResult;
use crate::products::queries::find_products_by_sku_or_ean;
use crate::products::requests::{NewProduct, ProductPatch};
use crate::text::build_unique_key;
use crate::transfer::columns::{EAN, SKU};
use crate::transfer::import::PlannedWrite;
use crate::transfer::import::context::{PlanContext, UniqueValues};
use crate::validation::{FieldErrors, Violation};

#[derive(Default)]
struct Planner {
    products_by_sku_key: HashMap<String, (i64, NewProduct)>,
    ids_by_gtin: HashMap<String, i64>,
    row_sku_keys: UniqueValues<String>,
    row_gtins: UniqueValues<String>,
    writes: Vec<PlannedWrite<NewProduct>>,
}

pub async fn plan_writes(
    connection: &mut SqliteConnection,
    rows: &[ProductRow<'_>],
    context: &mut PlanContext<'_>,
) -> ApiResult<Vec<PlannedWrite<NewProduct>>> {
    if let Some(brand_id) = context.params.default_brand_id
        && !context
            .references
            .brands
            .iter_ids()
            .any(|id| id == brand_id)
    {
        return Err(Violation::not_found().into_api_error("default_brand_id"));
    }
    let mut planner = Planner::load(connection, rows).await?;
    for row in rows {
        if let ProductType::Skipped(reason) = row.product_type {
            context.report.add_skipped_row(row.row_number, reason);
        } else if let Err(errors) = planner.plan_row(row, context) {
            context.errors.add_field_errors(row.row_number, errors);
        }
    }
    Ok(planner.writes)
}

impl Planner {
    async fn load(connection: &mut SqliteConnection, rows: &[ProductRow<'_>]) -> ApiResult<Self> {
        let skus = rows.iter().filter_map(|row| row.sku.as_deref());
        let eans = rows.iter().filter_map(|row| row.ean.as_deref());
        let mut planner = Self::default();
        for product in find_products_by_sku_or_ean(connection, skus, eans).await? {
            if let Some(ean) = &product.ean {
                planner.ids_by_gtin.insert(pad_to_gtin(ean), product.id);
            }
            planner.products_by_sku_key.insert(
                build_unique_key(&product.sku),
                (product.id, ProductPatch::default().apply_to(product)),
            );
        }
        Ok(planner)
    }

    fn plan_row(&mut self, row: &ProductRow, context: &mut PlanContext) -> Result<(), FieldErrors> {
        let sku_key = row.sku.as_deref().map(build_unique_key);
        let stored = sku_key
            .as_ref()
            .and_then(|key| self.products_by_sku_key.get(key));
        let (stored_id, stored_product) = stored.map(|(id, product)| (*id, product)).unzip();
        if let Some(sku_key) = sku_key {
            self.row_sku_keys
                .add_value(sku_key, row.row_number)
                .map_err(|violation| violation.into_field_errors(SKU.field))?;
        }
        if let Some(gtin) = row.ean.as_deref().map(pad_to_gtin) {
            let result = match self.ids_by_gtin.get(&gtin) {
                Some(&owner_id) if Some(owner_id) != stored_id => Err(Violation::duplicate()),
                _ => self.row_gtins.add_value(gtin, row.row_number),
            };
            result.map_err(|violation| violation.into_field_errors(EAN.field))?;
        }
        if !row.has_invalid_cell {
            let product = merge_row(row, stored_product, context)?;
            let write = context.plan_write(row.row_number, stored_id.zip(stored_product), product);
            self.writes.extend(write);
        }
        Ok(())
    }
}
