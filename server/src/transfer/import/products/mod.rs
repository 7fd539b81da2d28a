//! The product import.

mod merge;
mod plan;
mod row;
mod woocommerce;

use serde_json::{Value, json};
use sqlx::SqliteConnection;

use super::context::PlanContext;
use super::errors::RowErrors;
use super::report::ReportedRecord;
use super::row_parser::parse_each_row;
use super::{Importer, PlannedWrite};
use crate::database::{RecordSource, WriteTransaction};
use crate::error::ApiResult;
use crate::products::queries::PRODUCTS;
use crate::products::requests::NewProduct;
use crate::products::writes::upsert_products;
use crate::transfer::columns::{self, Column};
use crate::transfer::references::References;
use crate::transfer::table::Table;
use row::ProductRow;

pub struct ProductImporter;

impl Importer for ProductImporter {
    const COLUMNS: &[&Column] = row::COLUMNS;
    const SOURCE: RecordSource = PRODUCTS;
    const CODE_KEY_COLUMN: &str = "sku_key";
    type Row<'table> = ProductRow<'table>;
    type Record = NewProduct;

    fn parse_rows<'table>(table: &'table Table, errors: &mut RowErrors) -> Vec<ProductRow<'table>> {
        let mut rows = parse_each_row(table, errors, row::parse_row);
        woocommerce::inherit_from_parents(&mut rows);
        rows
    }

    async fn plan_writes(
        connection: &mut SqliteConnection,
        rows: &[Self::Row<'_>],
        context: &mut PlanContext<'_>,
    ) -> ApiResult<Vec<PlannedWrite<NewProduct>>> {
        plan::plan_writes(connection, rows, context).await
    }

    async fn upsert_records(
        transaction: &mut WriteTransaction,
        records: Vec<(i64, NewProduct)>,
    ) -> ApiResult<()> {
        upsert_products(transaction, &records).await
    }
}

impl ReportedRecord for NewProduct {
    fn get_key(&self) -> &str {
        &self.sku
    }

    fn get_name(&self) -> &str {
        &self.name
    }

    fn list_fields(&self, references: &References) -> Vec<(String, Value)> {
        let References {
            brands,
            categories,
            rates,
        } = references;
        let category_paths = categories.format_paths(&self.category_ids);
        let fields = [
            (columns::NAME, json!(self.name)),
            (columns::EAN, json!(self.ean)),
            (columns::BRAND, json!(brands.get_name(self.brand_id))),
            (columns::CATEGORIES, json!(category_paths)),
            (columns::PRICE, json!(self.price)),
            (columns::STOCK, json!(self.stock)),
            (columns::UNITS_PER_CASE, json!(self.units_per_case)),
            (columns::PUBLISHED, json!(self.status)),
        ];
        let mut fields = Vec::from(fields.map(|(column, value)| (column.field.to_owned(), value)));
        for rate_price in &self.rate_prices {
            let field = columns::RATE_PRICE.format_record_field(rates.get_name(rate_price.rate_id));
            fields.push((field, json!(rate_price.price)));
        }
        fields
    }
}
