mod accounts;
mod catalog;
mod isolation;
mod orders;
