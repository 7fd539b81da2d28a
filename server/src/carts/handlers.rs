use actix_web::web::{Data, Json};
use actix_web::{get, put};

use super::models::{AbandonedCart, Cart, CartRequest};
use super::service;
use crate::auth::ActiveCustomer;
use crate::database::{Page, PageParams};
use crate::error::ApiResult;
use crate::http::{JsonBody, QueryParams};
use crate::state::AppState;

/// List abandoned carts, the most recently active first
#[utoipa::path(
    tag = "carts",
    params(PageParams),
    responses((status = OK, body = Page<AbandonedCart>))
)]
#[get("/carts")]
pub async fn list_abandoned_carts(
    state: Data<AppState>,
    QueryParams(page): QueryParams<PageParams>,
) -> ApiResult<Json<Page<AbandonedCart>>> {
    service::list_abandoned_carts(&state, &page).await.map(Json)
}

/// Get the customer's cart at today's prices
#[utoipa::path(tag = "storefront", responses((status = OK, body = Cart)))]
#[get("/storefront/cart")]
pub async fn get_cart(
    state: Data<AppState>,
    ActiveCustomer(customer): ActiveCustomer,
) -> ApiResult<Json<Cart>> {
    service::get_cart(&state.database, customer.id)
        .await
        .map(Json)
}

/// Replace the customer's cart
///
/// Answers 422 `product_unavailable` unless every product is published.
#[utoipa::path(tag = "storefront", request_body = CartRequest, responses((status = OK, body = Cart)))]
#[put("/storefront/cart")]
pub async fn replace_cart(
    state: Data<AppState>,
    ActiveCustomer(customer): ActiveCustomer,
    JsonBody(request): JsonBody<CartRequest>,
) -> ApiResult<Json<Cart>> {
    service::replace_cart(&state.database, customer.id, &request.lines)
        .await
        .map(Json)
}
