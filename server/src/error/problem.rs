use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use super::ApiError;
use crate::money::Money;
use crate::orders::models::StockShortage;
use crate::validation::FieldError;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProblemCode {
    MalformedRequest,
    IdempotencyKeyMissing,
    Unauthorized,
    InvalidCredentials,
    Forbidden,
    RoleNotAllowed,
    NotFound,
    InUse,
    OrderCancelled,
    CartAlreadyOrdered,
    PriceChanged,
    InsufficientStock,
    PayloadTooLarge,
    ValidationFailed,
    ImportFailed,
    IdempotencyKeyReused,
    CustomerNotActive,
    ZoneNotAllowed,
    ProductUnavailable,
    MinimumNotMet,
    InvalidCode,
    CodeExpired,
    TooManyRequests,
    InternalError,
    StoreBusy,
    MailUnavailable,
    StorageFull,
}

/// An RFC 9457 problem document. Clients branch on `code`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    r#type: &'static str,
    title: &'static str,
    status: u16,
    detail: String,
    code: ProblemCode,
    /// With `validation_failed` and `import_failed`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    errors: Option<Vec<FieldError>>,
    /// With `import_failed`, whose `errors` lists only the first ones.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    error_count: Option<usize>,
    /// With `idempotency_key_reused` and `cart_already_ordered`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    order_id: Option<i64>,
    /// With `price_changed`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    total: Option<Money>,
    /// With `product_unavailable`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    product_ids: Option<Vec<i64>>,
    /// With `minimum_not_met`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    brand_ids: Option<Vec<i64>>,
    /// With `insufficient_stock`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    lines: Option<Vec<StockShortage>>,
}

fn classify_error(error: &ApiError) -> (StatusCode, ProblemCode) {
    use ProblemCode as Code;
    const UNPROCESSABLE: StatusCode = StatusCode::UNPROCESSABLE_ENTITY;

    match error {
        ApiError::MalformedRequest(_) => (StatusCode::BAD_REQUEST, Code::MalformedRequest),
        ApiError::IdempotencyKeyMissing => (StatusCode::BAD_REQUEST, Code::IdempotencyKeyMissing),
        ApiError::Unauthorized => (StatusCode::UNAUTHORIZED, Code::Unauthorized),
        ApiError::InvalidCredentials => (StatusCode::UNAUTHORIZED, Code::InvalidCredentials),
        ApiError::Forbidden => (StatusCode::FORBIDDEN, Code::Forbidden),
        ApiError::RoleNotAllowed => (StatusCode::FORBIDDEN, Code::RoleNotAllowed),
        ApiError::AccountPending => (StatusCode::FORBIDDEN, Code::CustomerNotActive),
        ApiError::NotFound(_) => (StatusCode::NOT_FOUND, Code::NotFound),
        ApiError::InUse(_) => (StatusCode::CONFLICT, Code::InUse),
        ApiError::OrderCancelled => (StatusCode::CONFLICT, Code::OrderCancelled),
        ApiError::CartAlreadyOrdered { .. } => (StatusCode::CONFLICT, Code::CartAlreadyOrdered),
        ApiError::PriceChanged { .. } => (StatusCode::CONFLICT, Code::PriceChanged),
        ApiError::InsufficientStock(_) => (StatusCode::CONFLICT, Code::InsufficientStock),
        ApiError::PayloadTooLarge { .. } => (StatusCode::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
        ApiError::ValidationFailed(_) => (UNPROCESSABLE, Code::ValidationFailed),
        ApiError::ImportFailed { .. } => (UNPROCESSABLE, Code::ImportFailed),
        ApiError::IdempotencyKeyReused { .. } => (UNPROCESSABLE, Code::IdempotencyKeyReused),
        ApiError::CustomerNotActive => (UNPROCESSABLE, Code::CustomerNotActive),
        ApiError::ZoneNotAllowed => (UNPROCESSABLE, Code::ZoneNotAllowed),
        ApiError::ProductUnavailable { .. } => (UNPROCESSABLE, Code::ProductUnavailable),
        ApiError::MinimumNotMet { .. } => (UNPROCESSABLE, Code::MinimumNotMet),
        ApiError::InvalidCode => (UNPROCESSABLE, Code::InvalidCode),
        ApiError::CodeExpired => (UNPROCESSABLE, Code::CodeExpired),
        ApiError::TooManyRequests { .. } => (StatusCode::TOO_MANY_REQUESTS, Code::TooManyRequests),
        ApiError::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, Code::InternalError),
        ApiError::StoreBusy => (StatusCode::SERVICE_UNAVAILABLE, Code::StoreBusy),
        ApiError::MailUnavailable => (StatusCode::SERVICE_UNAVAILABLE, Code::MailUnavailable),
        ApiError::StorageFull => (StatusCode::INSUFFICIENT_STORAGE, Code::StorageFull),
    }
}

impl From<&ApiError> for Problem {
    fn from(error: &ApiError) -> Self {
        let (status, code) = classify_error(error);
        let mut problem = Self {
            r#type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            detail: error.to_string(),
            code,
            errors: None,
            error_count: None,
            order_id: None,
            total: None,
            product_ids: None,
            brand_ids: None,
            lines: None,
        };
        match error {
            ApiError::ValidationFailed(errors) => problem.errors = Some(errors.clone()),
            ApiError::ImportFailed {
                errors,
                error_count,
            } => {
                problem.errors = Some(errors.clone());
                problem.error_count = Some(*error_count);
            }
            ApiError::IdempotencyKeyReused { order_id } => problem.order_id = *order_id,
            ApiError::CartAlreadyOrdered { order_id } => problem.order_id = Some(*order_id),
            ApiError::PriceChanged { total } => problem.total = Some(*total),
            ApiError::ProductUnavailable { product_ids } => {
                problem.product_ids = Some(product_ids.clone());
            }
            ApiError::MinimumNotMet { brand_ids } => problem.brand_ids = Some(brand_ids.clone()),
            ApiError::InsufficientStock(lines) => problem.lines = Some(lines.clone()),
            _ => {}
        }
        problem
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        classify_error(self).0
    }

    fn error_response(&self) -> HttpResponse {
        let status = self.status_code();
        match self {
            Self::Internal(cause) => {
                tracing::error!(error = format!("{cause:#}"), "request failed")
            }
            _ if status.is_server_error() => tracing::error!(error = %self, "request failed"),
            _ => {}
        }
        let mut response = HttpResponse::build(status);
        if status == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        if let Self::TooManyRequests {
            retry_after_seconds,
        } = self
        {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        response
            .content_type(PROBLEM_CONTENT_TYPE)
            .json(Problem::from(self))
    }
}
