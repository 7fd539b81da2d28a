use super::models::{Customer, CustomerStatus};
use super::queries::{self, CUSTOMERS};
use super::requests::{CustomerPatch, NewCustomer};
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::notifications::{Event, Recipients};
use crate::state::AppState;

/// Creates an active customer for the staff user `user_id`, and notifies the other staff.
pub async fn create_customer(
    state: &AppState,
    user_id: i64,
    request: NewCustomer,
) -> ApiResult<Customer> {
    let mut transaction = state.database.begin_write().await?;
    let customer = insert_customer(&mut transaction, request, CustomerStatus::Active).await?;
    let event = Event::CustomerRegistered((&customer).into());
    let recipients = Recipients::Staff {
        except_user_id: Some(user_id),
    };
    state
        .outbox
        .enqueue_notification(&mut transaction, &event, recipients)
        .await?;
    transaction.commit().await?;
    Ok(customer)
}

/// Creates the pending customer of a storefront sign-up, and notifies all staff.
pub async fn register_customer(
    state: &AppState,
    request: NewCustomer,
    password_hash: &str,
) -> ApiResult<Customer> {
    let mut transaction = state.database.begin_write().await?;
    let customer = insert_customer(&mut transaction, request, CustomerStatus::Pending).await?;
    queries::update_password_hash(&mut transaction, customer.id, password_hash).await?;
    let event = Event::CustomerRegistered((&customer).into());
    state
        .outbox
        .enqueue_notification(&mut transaction, &event, Recipients::ALL_STAFF)
        .await?;
    transaction.commit().await?;
    Ok(customer)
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

/// Notifies the customer. Changes and sends nothing if the customer is already active.
pub async fn activate_customer(state: &AppState, id: i64) -> ApiResult<Customer> {
    let mut transaction = state.database.begin_write().await?;
    let customer: Customer = CUSTOMERS.get_record(transaction.connection(), id).await?;
    if customer.status == CustomerStatus::Active {
        return Ok(customer);
    }
    queries::update_status(&mut transaction, id, CustomerStatus::Active).await?;
    let customer: Customer = CUSTOMERS.get_record(transaction.connection(), id).await?;
    let event = Event::CustomerApproved((&customer).into());
    state
        .outbox
        .enqueue_notification(&mut transaction, &event, Recipients::Customer(id))
        .await?;
    transaction.commit().await?;
    Ok(customer)
}

async fn insert_customer(
    transaction: &mut WriteTransaction,
    customer: NewCustomer,
    status: CustomerStatus,
) -> ApiResult<Customer> {
    let id = CUSTOMERS.get_next_id(transaction).await?;
    save_customer(transaction, id, customer, status).await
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
