use futures_util::TryStreamExt;
use sqlx::types::Json;
use sqlx::{AssertSqlSafe, SqliteConnection};

use super::sheet::SheetWriter;
use super::value::{CellValue, ValueType};
use crate::error::ApiResult;
use crate::language::Language;
use crate::products::models::{Product, ProductStatus};
use crate::products::queries::PRODUCTS;
use crate::transfer::columns::{self, Column};
use crate::transfer::references::References;

/// A column per rate follows these.
const FIXED_COLUMNS: [(&Column, ValueType); 9] = [
    (columns::SKU, ValueType::ShortText),
    (columns::NAME, ValueType::LongText),
    (columns::EAN, ValueType::ShortText),
    (columns::BRAND, ValueType::ShortText),
    (columns::CATEGORIES, ValueType::LongText),
    (columns::PRICE, ValueType::Amount),
    (columns::STOCK, ValueType::Integer),
    (columns::UNITS_PER_CASE, ValueType::Integer),
    (columns::PUBLISHED, ValueType::Integer),
];

pub async fn write_products(
    connection: &mut SqliteConnection,
    sheet: &mut SheetWriter,
    language: Language,
) -> ApiResult<()> {
    let references = References::load(connection).await?;
    for (column, value_type) in FIXED_COLUMNS {
        sheet.add_column(column.label.get_text(language), value_type)?;
    }
    for rate_id in references.rates.iter_ids() {
        let rate_name = references.rates.get_name(rate_id);
        let heading = columns::RATE_PRICE.format_record_heading(rate_name, language);
        sheet.add_column(&heading, ValueType::Amount)?;
    }

    let record_json = PRODUCTS.record_json;
    let sql = format!("SELECT {record_json} FROM products ORDER BY sort_name, id");
    let mut products = sqlx::query_scalar(AssertSqlSafe(sql)).fetch(connection);
    while let Some(Json(product)) = products.try_next().await? {
        sheet.add_row(build_row(product, &references))?;
    }
    Ok(())
}

fn build_row(product: Product, references: &References) -> impl Iterator<Item = CellValue> {
    let fixed_values: [CellValue; FIXED_COLUMNS.len()] = [
        product.sku.into(),
        product.name.into(),
        product.ean.into(),
        references.brands.get_name(product.brand_id).into(),
        references
            .categories
            .format_paths(&product.category_ids)
            .into(),
        product.price.into(),
        product.stock.into(),
        product.units_per_case.into(),
        i64::from(product.status == ProductStatus::Publish).into(),
    ];
    let rate_prices = references.rates.iter_ids().map(move |rate_id| {
        let mut entries = product.rate_prices.iter();
        let entry = entries.find(|entry| entry.rate_id == rate_id);
        entry.map(|entry| entry.price).into()
    });
    fixed_values.into_iter().chain(rate_prices)
}
