//! Import from and export to spreadsheets.

mod csv_files;
mod customer_matching;
mod customers;
mod exports;
mod limits;
mod numbers;
mod order_export;
mod product_errors;
mod products;
mod round_trip;
mod support;
mod transactions;
mod woocommerce;
mod xlsx_cells;
mod xlsx_files;
