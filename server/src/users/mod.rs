//! Staff accounts, which are managed from the command line.

pub mod models;
pub mod queries;
pub mod service;
