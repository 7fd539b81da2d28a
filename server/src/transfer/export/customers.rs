use futures_util::TryStreamExt;
use sqlx::types::Json;
use sqlx::{AssertSqlSafe, SqliteConnection};

use super::sheet::SheetWriter;
use super::value::{CellValue, ValueType};
use crate::customers::discounts::{collect_discounts, list_discount_targets};
use crate::customers::models::Customer;
use crate::customers::queries::CUSTOMERS;
use crate::error::ApiResult;
use crate::language::Language;
use crate::transfer::columns::{self, Column};
use crate::transfer::labels::Label;
use crate::transfer::references::References;

/// A column per discounted brand and category follows these.
const FIXED_COLUMNS: [(&Column, ValueType); 10] = [
    (columns::CUSTOMER_CODE, ValueType::ShortText),
    (columns::NAME, ValueType::LongText),
    (columns::COMPANY, ValueType::LongText),
    (columns::EMAIL, ValueType::LongText),
    (columns::PHONE, ValueType::ShortText),
    (columns::TAX_ID, ValueType::ShortText),
    (columns::ADDRESS, ValueType::LongText),
    (columns::ZONE, ValueType::ShortText),
    (columns::PAYMENT_METHOD, ValueType::ShortText),
    (columns::RATE, ValueType::ShortText),
];

/// Omits pending sign-ups, which an import into another store would create as active customers.
pub async fn write_customers(
    connection: &mut SqliteConnection,
    sheet: &mut SheetWriter,
    language: Language,
) -> ApiResult<()> {
    let references = References::load(connection).await?;
    let targets = list_discount_targets(connection).await?;
    for (column, value_type) in FIXED_COLUMNS {
        sheet.add_column(column.label.get_text(language), value_type)?;
    }
    for &target in &targets {
        let (column, record_name) = references.get_discount_column(target);
        let heading = column.format_record_heading(&record_name, language);
        sheet.add_column(&heading, ValueType::Percentage)?;
    }

    let record_json = CUSTOMERS.record_json;
    let sql = format!(
        "SELECT {record_json} FROM customers WHERE status = 'active' ORDER BY sort_company, id"
    );
    let mut customers = sqlx::query_scalar(AssertSqlSafe(sql)).fetch(connection);
    while let Some(Json(customer)) = customers.try_next().await? {
        let discounts = collect_discounts(&customer);
        let percents = targets
            .iter()
            .map(|target| discounts.get(target).copied().into());
        let fixed_values = build_fixed_values(customer, &references, language);
        sheet.add_row(fixed_values.into_iter().chain(percents))?;
    }
    Ok(())
}

fn build_fixed_values(
    customer: Customer,
    references: &References,
    language: Language,
) -> [CellValue; FIXED_COLUMNS.len()] {
    let rate_name = customer.rate_id.map(|id| references.rates.get_name(id));
    [
        customer.customer_code.into(),
        customer.name.into(),
        customer.company.into(),
        customer.email.into(),
        customer.phone.into(),
        customer.tax_id.into(),
        customer.address.into(),
        Label::from(customer.zone).get_text(language).into(),
        Label::from(customer.payment_method)
            .get_text(language)
            .into(),
        rate_name.into(),
    ]
}
