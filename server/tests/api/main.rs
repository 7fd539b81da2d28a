//! The server's tests. They form one binary, which links once.

mod auth;
mod authorization;
mod barcodes;
mod brands;
mod carts;
mod categories;
mod cli;
mod config;
mod customers;
mod dashboard;
mod database;
mod http;
mod money;
mod notifications;
mod openapi;
mod orders;
mod paging;
mod pricing;
mod products;
mod rates;
mod search;
mod settings;
mod storefront;
mod support;
mod tickets;
