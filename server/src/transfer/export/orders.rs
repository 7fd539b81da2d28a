use std::ops::Range;

use chrono_tz::Tz;
use futures_util::TryStreamExt;
use rust_xlsxwriter::ExcelDateTime;
use sqlx::{AssertSqlSafe, FromRow, SqliteConnection};

use super::sheet::{MAX_DATA_ROWS, SheetWriter};
use super::value::{CellValue, ValueType};
use crate::error::ApiResult;
use crate::language::Language;
use crate::money::Money;
use crate::orders::models::Order;
use crate::orders::queries::ORDERS;
use crate::settings::queries::get_settings;
use crate::time::Timestamp;
use crate::transfer::labels::Label;
use crate::transfer::models::OrderExportParams;
use crate::validation::{FieldErrorCode, Violation};

/// The English heading, the Spanish heading and the type.
const COLUMNS: [(&str, &str, ValueType); 21] = [
    ("Order", "Pedido", ValueType::Integer),
    ("Date", "Fecha", ValueType::DateTime),
    ("Status", "Estado", ValueType::ShortText),
    ("Customer code", "Código de cliente", ValueType::ShortText),
    ("Company", "Empresa", ValueType::LongText),
    ("Contact", "Contacto", ValueType::ShortText),
    ("Tax ID", "NIF", ValueType::ShortText),
    ("Zone", "Zona", ValueType::ShortText),
    ("Payment method", "Forma de pago", ValueType::ShortText),
    ("Placed by", "Realizado por", ValueType::ShortText),
    ("Source", "Origen", ValueType::ShortText),
    ("SKU", "Referencia", ValueType::ShortText),
    ("Product", "Producto", ValueType::LongText),
    ("Brand", "Marca", ValueType::ShortText),
    ("Quantity", "Cantidad", ValueType::Integer),
    ("List price", "Precio de lista", ValueType::Amount),
    ("Discount", "Descuento", ValueType::Percentage),
    ("Unit price", "Precio unitario", ValueType::Amount),
    ("Line total", "Importe", ValueType::Amount),
    ("Proforma discount", "Descuento proforma", ValueType::Amount),
    (
        "Net total excl. tax",
        "Neto sin impuestos",
        ValueType::Amount,
    ),
];

#[derive(FromRow)]
struct ExportedOrder {
    #[sqlx(json, rename = "record")]
    order: Order,
    customer_code: Option<String>,
    /// The order's copy, else the one that the customer was given later.
    tax_id: Option<String>,
}

pub async fn write_order_lines(
    connection: &mut SqliteConnection,
    sheet: &mut SheetWriter,
    language: Language,
    params: &OrderExportParams,
) -> ApiResult<()> {
    let time_zone = get_settings(&mut *connection).await?.time_zone;
    let range = params.from.to_range(time_zone).start..params.to.to_range(time_zone).end;
    check_range(connection, &range).await?;
    for (english, spanish, value_type) in COLUMNS {
        sheet.add_column(language.select_text(english, spanish), value_type)?;
    }

    let record_json = ORDERS.record_json;
    let sql = format!(
        "SELECT {record_json} AS record,
             (SELECT customer_code FROM customers WHERE id = customer_id) AS customer_code,
             coalesce(customer_tax_id, (SELECT tax_id FROM customers WHERE id = customer_id))
                 AS tax_id
         FROM orders WHERE created_at >= ? AND created_at < ? ORDER BY created_at, id"
    );
    let mut orders = sqlx::query_as(AssertSqlSafe(sql))
        .bind(range.start)
        .bind(range.end)
        .fetch(connection);
    while let Some(order) = orders.try_next().await? {
        write_order(sheet, &order, language, time_zone)?;
    }
    Ok(())
}

async fn check_range(connection: &mut SqliteConnection, range: &Range<Timestamp>) -> ApiResult<()> {
    if range.is_empty() {
        let violation = Violation::new(FieldErrorCode::OutOfRange, "must not be before from");
        return Err(violation.into_api_error("to"));
    }
    let line_count: i64 = sqlx::query_scalar(
        "SELECT coalesce(sum(line_count), 0) FROM orders WHERE created_at >= ? AND created_at < ?",
    )
    .bind(range.start)
    .bind(range.end)
    .fetch_one(connection)
    .await?;
    if line_count > MAX_DATA_ROWS {
        let message = format!(
            "must end a range of at most {MAX_DATA_ROWS} order lines, the rows of a sheet, \
             got {line_count}"
        );
        return Err(Violation::new(FieldErrorCode::TooMany, message).into_api_error("to"));
    }
    Ok(())
}

fn write_order(
    sheet: &mut SheetWriter,
    exported: &ExportedOrder,
    language: Language,
    time_zone: Tz,
) -> ApiResult<()> {
    let order = &exported.order;
    let local_time = order.created_at.to_datetime().with_timezone(&time_zone);
    let date = ExcelDateTime::from_timestamp(local_time.naive_local().and_utc().timestamp())?;
    let translate_label = |label: Label| CellValue::from(label.get_text(language));
    for (line, discount) in order.lines.iter().zip(allocate_proforma_discount(order)) {
        let values: [CellValue; COLUMNS.len()] = [
            order.id.into(),
            CellValue::Number(date.to_excel()),
            translate_label(order.status.into()),
            exported.customer_code.as_deref().into(),
            order.customer_company.as_str().into(),
            order.customer_name.as_str().into(),
            exported.tax_id.as_deref().into(),
            translate_label(order.zone.into()),
            translate_label(order.payment_method.into()),
            order.created_by.name.as_str().into(),
            translate_label(order.created_by.author_type.into()),
            line.sku.as_str().into(),
            line.name.as_str().into(),
            line.brand_name.as_str().into(),
            line.qty.into(),
            line.list_price.into(),
            line.discount_percent.into(),
            line.unit_price.into(),
            line.line_total.into(),
            discount.into(),
            (line.line_total - discount).into(),
        ];
        sheet.add_row(values)?;
    }
    Ok(())
}

/// Returns each line's share. Rounding the running subtotal, not each line, makes the shares add up
/// to the order's discount, which was rounded once.
fn allocate_proforma_discount(order: &Order) -> impl Iterator<Item = Money> {
    let percent = order.proforma_discount_percent;
    let mut subtotal = Money::ZERO;
    order.lines.iter().map(move |line| {
        let allocated = subtotal.calculate_percentage(percent);
        subtotal = subtotal + line.line_total;
        subtotal.calculate_percentage(percent) - allocated
    })
}
