use sqlx::SqliteConnection;

use super::models::{AuthorType, Order, OrderAuthor, OrderStatus};
use super::notifications::{notify_order_created, notify_status_changed};
use super::queries::{self, ORDERS};
use super::quote::Quote;
use super::recent_products::{add_recent_products, rebuild_recent_products};
use super::requests::NewOrder;
use super::writes::{self, AcceptedOrder};
use crate::brands::queries::BRANDS;
use crate::carts::queries::delete_cart;
use crate::customers::models::{Customer, CustomerStatus, Zone};
use crate::customers::queries::CUSTOMERS;
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::http::{IdempotencyKey, hash_request};
use crate::money::Money;
use crate::pricing::load_pricing_rules;
use crate::products::queries::PRODUCTS;
use crate::state::AppState;
use crate::validation::{Violation, validate_amount};

/// Places an order for staff or for a customer. A replay returns the first order and stores
/// nothing; a refusal does not use up `idempotency_key`.
pub async fn create_order(
    state: &AppState,
    author: &OrderAuthor,
    idempotency_key: &IdempotencyKey,
    mut request: NewOrder,
) -> ApiResult<Order> {
    request.validate_fields().into_result()?;
    let request_hash = hash_request(&request)?;

    let mut transaction = state.database.begin_write().await?;
    let connection = transaction.connection();
    if let Some((order_id, stored_hash)) =
        queries::find_submission(&mut *connection, author, idempotency_key).await?
    {
        if stored_hash != request_hash {
            return Err(ApiError::IdempotencyKeyReused {
                order_id: Some(order_id),
            });
        }
        return ORDERS.get_record(connection, order_id).await;
    }

    let customer = get_active_customer(connection, request.customer_id).await?;
    let zone = resolve_delivery_zone(&customer, request.zone)?;
    let quote = build_quote(connection, customer, &request).await?;
    check_conflicts(connection, author, &request, &quote).await?;

    let accepted_order = AcceptedOrder {
        quote: &quote,
        zone,
        note: request.note.as_deref().unwrap_or_default(),
        author,
        idempotency_key,
        request_hash: &request_hash,
    };
    let order_id = writes::insert_order(&mut transaction, &accepted_order).await?;
    writes::deduct_stock(&mut transaction, order_id).await?;
    add_recent_products(&mut transaction, &quote).await?;
    delete_ordered_cart(&mut transaction, author, &request).await?;
    let order: Order = ORDERS
        .get_record(transaction.connection(), order_id)
        .await?;
    notify_order_created(&state.outbox, &mut transaction, &order).await?;
    transaction.commit().await?;
    Ok(order)
}

/// Setting the current status again changes nothing. Cancelling is final and restores stock.
pub async fn update_order_status(
    state: &AppState,
    user_id: i64,
    id: i64,
    status: OrderStatus,
) -> ApiResult<Order> {
    let mut transaction = state.database.begin_write().await?;
    let order: Order = ORDERS.get_record(transaction.connection(), id).await?;
    if order.status == status {
        return Ok(order);
    }
    if order.status == OrderStatus::Cancelled {
        return Err(ApiError::OrderCancelled);
    }
    writes::update_status(&mut transaction, id, status).await?;
    if status == OrderStatus::Cancelled {
        writes::restore_stock(&mut transaction, id).await?;
        rebuild_recent_products(&mut transaction, order.customer_id).await?;
    }
    let order: Order = ORDERS.get_record(transaction.connection(), id).await?;
    notify_status_changed(&state.outbox, &mut transaction, &order, user_id).await?;
    transaction.commit().await?;
    Ok(order)
}

/// A customer's own order empties the cart. A staff order does so only if it was made from that
/// cart and the customer has not changed the cart since.
async fn delete_ordered_cart(
    transaction: &mut WriteTransaction,
    author: &OrderAuthor,
    request: &NewOrder,
) -> ApiResult<()> {
    if author.author_type == AuthorType::Staff && request.cart_last_activity.is_none() {
        return Ok(());
    }
    delete_cart(transaction, request.customer_id, request.cart_last_activity).await
}

async fn get_active_customer(connection: &mut SqliteConnection, id: i64) -> ApiResult<Customer> {
    match CUSTOMERS.find_record::<Customer>(connection, id).await? {
        Some(customer) if customer.status == CustomerStatus::Active => Ok(customer),
        Some(_) => Err(ApiError::CustomerNotActive),
        None => Err(Violation::not_found().into_api_error("customerId")),
    }
}

fn resolve_delivery_zone(customer: &Customer, requested_zone: Option<Zone>) -> ApiResult<Zone> {
    let zone = requested_zone.unwrap_or(customer.zone);
    if customer.allowed_zones.is_empty() || customer.allowed_zones.contains(&zone) {
        Ok(zone)
    } else {
        Err(ApiError::ZoneNotAllowed)
    }
}

/// Prices `request`, and checks the order total limit and the brand minimums.
async fn build_quote(
    connection: &mut SqliteConnection,
    customer: Customer,
    request: &NewOrder,
) -> ApiResult<Quote> {
    let rules = load_pricing_rules(connection).await?;
    let product_ids: Vec<i64> = request.lines.iter().map(|line| line.product_id).collect();
    let products = PRODUCTS
        .find_records(&mut *connection, &product_ids)
        .await?;
    let quote = Quote::new(&rules, customer, products, &request.lines)?;
    validate_amount(quote.totals.total, Money::MAX_TOTAL)
        .map_err(|error| error.into_api_error("total"))?;

    let brand_ids = quote.list_brand_ids();
    quote.check_minimums(&BRANDS.find_records(connection, &brand_ids).await?)?;
    Ok(quote)
}

/// Checks the 409 refusals: what changed in the store since the user last saw it.
async fn check_conflicts(
    connection: &mut SqliteConnection,
    author: &OrderAuthor,
    request: &NewOrder,
    quote: &Quote,
) -> ApiResult<()> {
    if let Some(last_activity) = request.cart_last_activity
        && let Some(order_id) =
            queries::find_order_id_since(connection, request.customer_id, last_activity).await?
    {
        return Err(ApiError::CartAlreadyOrdered { order_id });
    }
    let total = quote.totals.total;
    if total != request.expected_total {
        return Err(ApiError::PriceChanged { total });
    }
    if request.allow_backorder && author.author_type == AuthorType::Staff {
        return Ok(());
    }
    quote.check_stock()
}
