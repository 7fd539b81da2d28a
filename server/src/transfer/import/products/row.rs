//! Parses a row of a product file.

use std::rc::Rc;

use super::woocommerce::{self, ProductType};
use crate::money::Money;
use crate::products::models::ProductStatus;
use crate::transfer::category_path::{CategoryPath, parse_paths};
use crate::transfer::columns::{self, Column};
use crate::transfer::import::numbers::{parse_amount, parse_integer};
use crate::transfer::import::row_parser::RowParser;
use crate::transfer::import::values::{parse_barcode, parse_code, parse_text};
use crate::transfer::table::Cell;
use crate::validation::{Violation, validate_amount};

pub const COLUMNS: &[&Column] = &[
    columns::SKU,
    columns::NAME,
    columns::EAN,
    columns::BRAND,
    columns::CATEGORIES,
    columns::PRICE,
    columns::STOCK,
    columns::UNITS_PER_CASE,
    columns::PUBLISHED,
    columns::RATE_PRICE,
    columns::WOOCOMMERCE_ID,
    columns::WOOCOMMERCE_TYPE,
    columns::WOOCOMMERCE_PARENT,
    columns::WOOCOMMERCE_BRANDS,
];

/// `None` and an empty list stand for a blank cell or an absent column.
#[derive(Default)]
pub struct ProductRow<'table> {
    pub row_number: usize,
    pub has_invalid_cell: bool,
    pub sku: Option<String>,
    pub name: Option<String>,
    pub ean: Option<String>,
    pub brand: Option<String>,
    /// Shared with the row's variations.
    pub categories: Rc<[CategoryPath]>,
    pub price: Option<Money>,
    pub stock: Option<i64>,
    pub units_per_case: Option<i64>,
    pub status: Option<ProductStatus>,
    /// By rate name.
    pub rate_prices: Vec<(&'table str, Money)>,
    pub product_type: ProductType,
    pub woocommerce_id: Option<String>,
    /// A variation's Parent cell, until the row has inherited from that parent.
    pub unresolved_parent: Option<String>,
}

pub fn parse_row<'table>(mut parser: RowParser<'table, '_>) -> ProductRow<'table> {
    let product_type = parser.parse_cell(columns::WOOCOMMERCE_TYPE, woocommerce::parse_type);
    let woocommerce_brand =
        parser.parse_cell(columns::WOOCOMMERCE_BRANDS, woocommerce::parse_brand);
    let categories = parser.parse_cell(
        columns::CATEGORIES,
        match product_type {
            Some(_) => woocommerce::parse_terms,
            None => parse_categories,
        },
    );
    let mut row = ProductRow {
        row_number: parser.row_number,
        sku: parser.parse_cell(columns::SKU, parse_code),
        brand: parser
            .parse_cell(columns::BRAND, parse_text)
            .or(woocommerce_brand),
        categories: categories.unwrap_or_default().into(),
        status: parser.parse_cell(columns::PUBLISHED, parse_status),
        product_type: product_type.unwrap_or_default(),
        ..ProductRow::default()
    };
    if row.product_type == ProductType::Variation {
        row.unresolved_parent = parser.parse_cell(columns::WOOCOMMERCE_PARENT, parse_code);
    }
    if let ProductType::Skipped(_) = row.product_type {
        // Only what a variation needs from its parent is parsed.
        row.woocommerce_id = parser.parse_cell(columns::WOOCOMMERCE_ID, parse_text);
    } else {
        row.name = parser.parse_cell(columns::NAME, parse_text);
        row.ean = parser.parse_cell(columns::EAN, parse_barcode);
        row.price = parser.parse_cell(columns::PRICE, parse_price);
        row.stock = parser.parse_cell(columns::STOCK, parse_stock).flatten();
        row.units_per_case = parser.parse_cell(columns::UNITS_PER_CASE, parse_integer);
        row.rate_prices = parser.parse_record_cells(columns::RATE_PRICE, parse_price);
    }
    row.has_invalid_cell = parser.has_invalid_cell;
    row
}

fn parse_categories(cell: &Cell) -> Result<Vec<CategoryPath>, Violation> {
    Ok(parse_paths(&parse_text(cell)?))
}

fn parse_price(cell: &Cell) -> Result<Money, Violation> {
    let price = parse_amount(cell)?;
    validate_amount(price, Money::MAX_PRICE)?;
    Ok(price)
}

fn parse_stock(cell: &Cell) -> Result<Option<i64>, Violation> {
    match cell.get_text()? {
        woocommerce::PARENT_STOCK => Ok(None),
        _ => parse_integer(cell).map(Some),
    }
}

/// WooCommerce writes 0 for a private product, -1 for a draft and 2 for one pending review.
fn parse_status(cell: &Cell) -> Result<ProductStatus, Violation> {
    match parse_integer(cell)? {
        1 => Ok(ProductStatus::Publish),
        _ => Ok(ProductStatus::Draft),
    }
}
