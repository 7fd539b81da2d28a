//! The store server behind the Granel app: an HTTP API over one SQLite database.

pub mod auth;
pub mod barcode;
pub mod brands;
pub mod categories;
pub mod cli;
pub mod config;
pub mod customers;
pub mod database;
pub mod error;
pub mod health;
pub mod http;
pub mod money;
pub mod openapi;
pub mod orders;
pub mod pricing;
pub mod products;
pub mod rates;
pub mod routes;
pub mod server;
pub mod settings;
pub mod state;
pub mod text;
pub mod time;
pub mod users;
pub mod validation;
