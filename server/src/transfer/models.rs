use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::time::StoreDay;

#[derive(Clone, Copy, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(default)]
pub struct ImportParams {
    /// Returns the report and stores nothing.
    pub dry_run: bool,
    /// The brand of a new product whose row names none.
    pub default_brand_id: Option<i64>,
    /// Replaces the stock of existing products with the file's.
    pub update_stock: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OrderExportParams {
    /// The first store day.
    #[param(value_type = String, format = Date)]
    pub from: StoreDay,
    /// The last store day, inclusive.
    #[param(value_type = String, format = Date)]
    pub to: StoreDay,
}

/// An `.xlsx` file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct WorkbookFile(pub std::fs::File);

/// The counts are exact. `created`, `updated` and `skipped` list the first 500 rows of each.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportReport {
    pub created_count: usize,
    pub updated_count: usize,
    pub unchanged_count: usize,
    pub skipped_count: usize,
    pub created: Vec<CreatedRow>,
    pub updated: Vec<UpdatedRow>,
    pub skipped: Vec<SkippedRow>,
    /// Unknown headings, and the letter of each column that has values but no heading.
    pub ignored_columns: Vec<String>,
    pub new_brands: Vec<String>,
    /// Paths, such as `Drinks > Wine`.
    pub new_categories: Vec<String>,
    pub new_rates: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatedRow {
    pub row_number: usize,
    /// A product's SKU, or a customer's code or else email.
    pub key: String,
    /// A product's name or a customer's company.
    pub name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdatedRow {
    pub row_number: usize,
    /// Empty for a customer with neither code nor email.
    pub key: String,
    pub name: String,
    pub changes: Vec<FieldChange>,
}

/// Values are spelled as in the API, with names in place of ids. `null` is a blank value.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldChange {
    /// Such as `price`, `rate:NAME`, `brandDiscount:NAME` or `categoryDiscount:PATH`.
    pub field: String,
    #[schema(required = true)]
    pub old_value: Option<String>,
    #[schema(required = true)]
    pub new_value: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SkippedRow {
    pub row_number: usize,
    pub reason: SkipReason,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SkipReason {
    VariableProduct,
    GroupedProduct,
    ExternalProduct,
    PendingCustomer,
}
