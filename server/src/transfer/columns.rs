//! The columns that imports read and exports write.

use super::labels::Label;
use crate::language::Language;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ColumnKind {
    /// Identifies the row's record. A header needs at least one.
    Key,
    Value,
    /// Occurs once per rate, brand or category, which its heading names: `Rate: Shops`.
    PerRecord,
}

#[derive(PartialEq, Eq)]
pub struct Column {
    /// Names the column in errors and reports.
    pub field: &'static str,
    pub kind: ColumnKind,
    pub label: Label,
}

impl Column {
    pub fn format_record_field(&self, record_name: &str) -> String {
        format!("{}:{record_name}", self.field)
    }

    pub fn format_record_heading(&self, record_name: &str, language: Language) -> String {
        format!("{}: {record_name}", self.label.get_text(language))
    }
}

/// Each entry is `CONSTANT: kind, field, English heading, Spanish heading, aliases…;`.
macro_rules! define_columns {
    ($($name:ident: $kind:ident, $field:literal, $english:literal, $spanish:literal $(, $alias:literal)*;)*) => {
        $(pub const $name: &Column = &Column {
            field: $field,
            kind: ColumnKind::$kind,
            label: Label::new($english, $spanish, &[$($alias),*]),
        };)*
    };
}

define_columns! {
    NAME: Value, "name", "Name", "Nombre";

    SKU: Key, "sku", "SKU", "Referencia", "Ref";
    EAN: Value, "ean", "EAN", "EAN", "EAN-13", "Barcode", "Código de barras",
        "GTIN, UPC, EAN, or ISBN", "GTIN, UPC, EAN o ISBN";
    BRAND: Value, "brand", "Brand", "Marca";
    CATEGORIES: Value, "categories", "Categories", "Categorías", "Category", "Categoría";
    PRICE: Value, "price", "Price", "Precio", "Regular price", "Precio normal";
    STOCK: Value, "stock", "Stock", "Inventario", "Existencias";
    UNITS_PER_CASE: Value, "unitsPerCase", "Units per case", "Unidades por caja";
    PUBLISHED: Value, "status", "Published", "Publicado";
    RATE_PRICE: PerRecord, "rate", "Rate", "Tarifa";

    WOOCOMMERCE_ID: Value, "id", "ID", "ID";
    WOOCOMMERCE_TYPE: Value, "type", "Type", "Tipo";
    WOOCOMMERCE_PARENT: Value, "parent", "Parent", "Superior";
    WOOCOMMERCE_BRANDS: Value, "brand", "Brands", "Marcas";

    CUSTOMER_CODE: Key, "customerCode", "Code", "Código", "Customer code", "Código de cliente";
    EMAIL: Key, "email", "Email", "Email", "Correo", "Correo electrónico";
    COMPANY: Value, "company", "Company", "Empresa";
    PHONE: Value, "phone", "Phone", "Teléfono";
    TAX_ID: Value, "taxId", "Tax ID", "NIF", "CIF", "NIF/CIF", "CIF/NIF";
    ADDRESS: Value, "address", "Address", "Dirección";
    ZONE: Value, "zone", "Zone", "Zona";
    PAYMENT_METHOD: Value, "paymentMethod", "Payment method", "Forma de pago";
    RATE: Value, "rate", "Rate", "Tarifa";
    BRAND_DISCOUNT: PerRecord, "brandDiscount", "Brand discount", "Descuento marca";
    CATEGORY_DISCOUNT: PerRecord, "categoryDiscount", "Category discount", "Descuento categoría";
}
