use super::models::{Customer, CustomerStatus};
use super::queries::{self, CUSTOMERS};
use super::requests::{CustomerPatch, NewCustomer};
use crate::database::WriteTransaction;
use crate::error::ApiResult;

pub async fn create_customer(
    transaction: &mut WriteTransaction,
    customer: NewCustomer,
    status: CustomerStatus,
) -> ApiResult<Customer> {
    let id = CUSTOMERS.get_next_id(transaction).await?;
    save_customer(transaction, id, customer, status).await
}

pub async fn update_customer(
    transaction: &mut WriteTransaction,
    id: i64,
    patch: CustomerPatch,
) -> ApiResult<Customer> {
    let customer: Customer = CUSTOMERS.get_record(transaction.connection(), id).await?;
    let status = customer.status;
    save_customer(transaction, id, patch.apply_to(customer), status).await
}

/// Changes nothing if the customer is already active.
pub async fn activate_customer(transaction: &mut WriteTransaction, id: i64) -> ApiResult<Customer> {
    let customer: Customer = CUSTOMERS.get_record(transaction.connection(), id).await?;
    if customer.status == CustomerStatus::Active {
        return Ok(customer);
    }
    queries::update_status(transaction, id, CustomerStatus::Active).await?;
    CUSTOMERS.get_record(transaction.connection(), id).await
}

async fn save_customer(
    transaction: &mut WriteTransaction,
    id: i64,
    mut customer: NewCustomer,
    status: CustomerStatus,
) -> ApiResult<Customer> {
    let mut errors = customer.validate_fields();
    queries::check_constraints(transaction.connection(), id, &customer, &mut errors).await?;
    errors.into_result()?;
    queries::upsert_customers(transaction, &[(id, customer)], status).await?;
    CUSTOMERS.get_record(transaction.connection(), id).await
}
