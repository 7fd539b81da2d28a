//! What is particular to a WooCommerce product export.

use std::collections::HashMap;

use super::row::ProductRow;
use crate::products::models::ProductStatus;
use crate::text::build_unique_key;
use crate::transfer::category_path::{CategoryPath, parse_paths};
use crate::transfer::import::values::{build_value_violation, parse_text};
use crate::transfer::models::SkipReason;
use crate::transfer::table::Cell;
use crate::validation::{FieldErrorCode, Violation};

/// The Stock cell of a variation that has no stock of its own.
pub const PARENT_STOCK: &str = "parent";

#[derive(Clone, Copy, Default, PartialEq, Eq)]
pub enum ProductType {
    #[default]
    Simple,
    Variation,
    Skipped(SkipReason),
}

/// Reads a list such as `simple, virtual`. Other files use a Type column for their own values, so
/// an unknown type is a simple product.
pub fn parse_type(cell: &Cell) -> Result<ProductType, Violation> {
    let text = cell.get_text()?.to_lowercase();
    let product_type = text.split(',').find_map(|name| match name.trim() {
        "variation" => Some(ProductType::Variation),
        "variable" => Some(ProductType::Skipped(SkipReason::VariableProduct)),
        "grouped" => Some(ProductType::Skipped(SkipReason::GroupedProduct)),
        "external" => Some(ProductType::Skipped(SkipReason::ExternalProduct)),
        _ => None,
    });
    Ok(product_type.unwrap_or_default())
}

/// Reads categories or brands, in whose names WordPress stores `&` as an HTML entity.
pub fn parse_terms(cell: &Cell) -> Result<Vec<CategoryPath>, Violation> {
    Ok(parse_paths(&parse_text(cell)?.replace("&amp;", "&")))
}

/// Returns the most specific of nested brands. Unrelated brands are refused, since the brand
/// decides discounts and minimums.
pub fn parse_brand(cell: &Cell) -> Result<String, Violation> {
    let paths = parse_terms(cell)?;
    let brand = paths
        .iter()
        .max_by_key(|path| path.len())
        .filter(|longest_path| paths.iter().all(|path| longest_path.starts_with(path)))
        .and_then(|path| path.last().cloned());
    let text = cell.get_text()?;
    brand.ok_or_else(|| build_value_violation(FieldErrorCode::Invalid, "must name one brand", text))
}

/// Gives each variation its parent's brand and categories, and unpublishes it with its parent.
pub fn inherit_from_parents(rows: &mut [ProductRow]) {
    let parent_indexes = index_parents(rows);
    for index in 0..rows.len() {
        let parent_key = rows[index]
            .unresolved_parent
            .as_deref()
            .map(build_unique_key);
        if let Some(&parent_index) = parent_key.and_then(|key| parent_indexes.get(&key))
            && let Ok([variation, parent]) = rows.get_disjoint_mut([index, parent_index])
        {
            inherit_from_parent(variation, parent);
        }
    }
}

/// Maps each way to name a variable product, its SKU and `id:44`, to its index in `rows`.
fn index_parents(rows: &[ProductRow]) -> HashMap<String, usize> {
    let mut indexes = HashMap::new();
    for (index, row) in rows.iter().enumerate() {
        if row.product_type == ProductType::Skipped(SkipReason::VariableProduct) {
            let sku_key = row.sku.as_deref().map(build_unique_key);
            let id_key = row.woocommerce_id.as_ref().map(|id| format!("id:{id}"));
            indexes.extend(sku_key.into_iter().chain(id_key).map(|key| (key, index)));
        }
    }
    indexes
}

fn inherit_from_parent(variation: &mut ProductRow, parent: &ProductRow) {
    variation.unresolved_parent = None;
    variation.has_invalid_cell |= parent.has_invalid_cell;
    if variation.brand.is_none() {
        variation.brand = parent.brand.clone();
    }
    if variation.categories.is_empty() {
        variation.categories = parent.categories.clone();
    }
    if parent.status == Some(ProductStatus::Draft) {
        variation.status = parent.status;
    }
}
