use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post};

use super::requests::NewStorefrontOrder;
use crate::auth::ActiveCustomer;
use crate::database::{Page, PageParams};
use crate::error::ApiResult;
use crate::http::{IdempotencyKey, JsonBody, QueryParams};
use crate::orders::models::{AuthorType, Order, OrderSummary};
use crate::orders::queries::{ORDERS, list_orders};
use crate::orders::requests::OrderFilter;
use crate::orders::service::create_order;
use crate::settings::queries::get_settings;
use crate::state::AppState;

/// List the customer's orders, newest first
#[utoipa::path(
    tag = "storefront",
    params(PageParams),
    responses((status = OK, body = Page<OrderSummary>))
)]
#[get("/storefront/orders")]
pub async fn list_customer_orders(
    state: Data<AppState>,
    ActiveCustomer(customer): ActiveCustomer,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<OrderSummary>>> {
    let filter = OrderFilter {
        customer_id: Some(customer.id),
        ..OrderFilter::default()
    };
    list_orders(state.database.reader(), &customer.into(), &filter, &page)
        .await
        .map(Json)
}

/// Get one of the customer's orders
#[utoipa::path(tag = "storefront", responses((status = OK, body = Order)))]
#[get("/storefront/orders/{id}")]
pub async fn get_customer_order(
    state: Data<AppState>,
    ActiveCustomer(customer): ActiveCustomer,
    id: Path<i64>,
) -> ApiResult<Json<Order>> {
    let mut order: Order = ORDERS.get_record(state.database.reader(), *id).await?;
    customer.check_ownership(&ORDERS, order.customer_id)?;
    if order.created_by.author_type == AuthorType::Staff {
        // A staff author's name is a sign-in username.
        order.created_by.name = get_settings(state.database.reader()).await?.store_name;
    }
    Ok(Json(order))
}

/// Place an order and empty the cart
///
/// The rules and refusals are those of `POST /orders`, in the customer's zone and with no backorder.
#[utoipa::path(
    tag = "storefront",
    params(IdempotencyKey),
    request_body = NewStorefrontOrder,
    responses((status = CREATED, body = Order))
)]
#[post("/storefront/orders")]
pub async fn create_customer_order(
    state: Data<AppState>,
    ActiveCustomer(customer): ActiveCustomer,
    idempotency_key: IdempotencyKey,
    JsonBody(request): JsonBody<NewStorefrontOrder>,
) -> ApiResult<HttpResponse> {
    let request = request.into_new_order(customer.id);
    let order = create_order(&state, &customer.into(), &idempotency_key, request).await?;
    Ok(HttpResponse::Created().json(order))
}
