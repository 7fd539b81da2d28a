//! Parses a row of a customer file.

use crate::customers::models::{PaymentMethod, Zone};
use crate::money::Percent;
use crate::transfer::columns::{self, Column};
use crate::transfer::import::numbers::parse_percent;
use crate::transfer::import::row_parser::RowParser;
use crate::transfer::import::values::{parse_code, parse_label, parse_text};

pub const COLUMNS: &[&Column] = &[
    columns::CUSTOMER_CODE,
    columns::NAME,
    columns::COMPANY,
    columns::EMAIL,
    columns::PHONE,
    columns::TAX_ID,
    columns::ADDRESS,
    columns::ZONE,
    columns::PAYMENT_METHOD,
    columns::RATE,
    columns::BRAND_DISCOUNT,
    columns::CATEGORY_DISCOUNT,
];

/// `None` stands for a blank cell or an absent column.
pub struct CustomerRow<'table> {
    pub row_number: usize,
    pub has_invalid_cell: bool,
    pub code: Option<String>,
    pub name: Option<String>,
    pub company: Option<String>,
    pub email: Option<String>,
    pub phone: Option<String>,
    pub tax_id: Option<String>,
    pub address: Option<String>,
    pub zone: Option<Zone>,
    pub payment_method: Option<PaymentMethod>,
    pub rate: Option<String>,
    /// By brand name.
    pub brand_discounts: Vec<(&'table str, Percent)>,
    /// By category name or path.
    pub category_discounts: Vec<(&'table str, Percent)>,
}

pub fn parse_row<'table>(mut parser: RowParser<'table, '_>) -> CustomerRow<'table> {
    CustomerRow {
        row_number: parser.row_number,
        code: parser.parse_cell(columns::CUSTOMER_CODE, parse_code),
        name: parser.parse_cell(columns::NAME, parse_text),
        company: parser.parse_cell(columns::COMPANY, parse_text),
        email: parser.parse_cell(columns::EMAIL, parse_text),
        phone: parser.parse_cell(columns::PHONE, parse_code),
        tax_id: parser.parse_cell(columns::TAX_ID, parse_code),
        address: parser.parse_cell(columns::ADDRESS, parse_text),
        zone: parser.parse_cell(columns::ZONE, |cell| parse_label(cell, &Zone::ALL)),
        payment_method: parser.parse_cell(columns::PAYMENT_METHOD, |cell| {
            parse_label(cell, &PaymentMethod::ALL)
        }),
        rate: parser.parse_cell(columns::RATE, parse_text),
        brand_discounts: parser.parse_record_cells(columns::BRAND_DISCOUNT, parse_percent),
        category_discounts: parser.parse_record_cells(columns::CATEGORY_DISCOUNT, parse_percent),
        // Last, since the calls above set it.
        has_invalid_cell: parser.has_invalid_cell,
    }
}
