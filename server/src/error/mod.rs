//! The one error type of the API. Each variant becomes an RFC 9457 problem document.

mod problem;

use std::io;

pub use problem::{PROBLEM_CONTENT_TYPE, Problem, ProblemCode};

use crate::money::Money;
use crate::orders::models::StockShortage;
use crate::validation::FieldError;

const SQLITE_BUSY: i32 = 5;
const SQLITE_FULL: i32 = 13;
/// The write-ahead log's index cannot grow, as when the database is opened on a full disk.
const SQLITE_IOERR_SHMSIZE: i32 = 4_874;
const MAX_ERRORS_IN_DETAIL: usize = 5;

pub type ApiResult<T> = Result<T, ApiError>;

/// The `Display` text is the problem document's `detail`.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("the request is malformed: {0}")]
    MalformedRequest(String),
    #[error("the Idempotency-Key header is required")]
    IdempotencyKeyMissing,
    #[error("a valid bearer token is required")]
    Unauthorized,
    #[error("the credentials do not match an account")]
    InvalidCredentials,
    #[error("the token does not grant access to this route")]
    Forbidden,
    #[error("only the admin and shop_manager roles can sign in")]
    RoleNotAllowed,
    /// The caller is a pending customer. Staff who order for one get `CustomerNotActive`.
    #[error("the account has not been activated")]
    AccountPending,
    /// Holds the kind of record, such as "product".
    #[error("the {0} does not exist")]
    NotFound(&'static str),
    #[error("other records refer to the {0}")]
    InUse(&'static str),
    #[error("a cancelled order cannot change status")]
    OrderCancelled,
    #[error("order {order_id} was placed after cartLastActivity")]
    CartAlreadyOrdered { order_id: i64 },
    #[error("expectedTotal differs from the current total, {total}")]
    PriceChanged { total: Money },
    #[error("qty exceeds stock on {} line(s)", .0.len())]
    InsufficientStock(Vec<StockShortage>),
    #[error("the body must be at most {limit_bytes} bytes")]
    PayloadTooLarge { limit_bytes: usize },
    #[error("{}", join_messages(.0))]
    ValidationFailed(Vec<FieldError>),
    /// `errors` holds the first ones of `error_count`.
    #[error("nothing was imported: {}", join_messages(.errors))]
    ImportFailed {
        errors: Vec<FieldError>,
        error_count: usize,
    },
    /// `order_id` is set when the key belongs to an order.
    #[error("the Idempotency-Key was already used with a different body")]
    IdempotencyKeyReused { order_id: Option<i64> },
    #[error("the customer has not been activated")]
    CustomerNotActive,
    #[error("the delivery zone is not in the customer's allowedZones")]
    ZoneNotAllowed,
    #[error("products {product_ids:?} are not published or do not exist")]
    ProductUnavailable { product_ids: Vec<i64> },
    #[error("brands {brand_ids:?} are below their minimum order")]
    MinimumNotMet { brand_ids: Vec<i64> },
    #[error("the code is not valid")]
    InvalidCode,
    #[error("the code has expired")]
    CodeExpired,
    #[error("too many requests; retry after {retry_after_seconds} s")]
    TooManyRequests { retry_after_seconds: u64 },
    /// The cause is logged and never sent to the client.
    #[error("an internal error occurred")]
    Internal(#[from] anyhow::Error),
    #[error("the database is busy; nothing was stored")]
    StoreBusy,
    #[error("the email could not be sent")]
    MailUnavailable,
    #[error("the server's disk is full; nothing was stored")]
    StorageFull,
}

fn join_messages(errors: &[FieldError]) -> String {
    let messages: Vec<&str> = errors
        .iter()
        .take(MAX_ERRORS_IN_DETAIL)
        .map(|error| error.message.as_str())
        .collect();
    messages.join("; ")
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match get_extended_result_code(&error) {
            Some(SQLITE_FULL | SQLITE_IOERR_SHMSIZE) => Self::StorageFull,
            // The low byte is the primary result code.
            Some(code) if code & 0xff == SQLITE_BUSY => Self::StoreBusy,
            _ if matches!(error, sqlx::Error::PoolTimedOut) => Self::StoreBusy,
            _ => Self::Internal(error.into()),
        }
    }
}

fn get_extended_result_code(error: &sqlx::Error) -> Option<i32> {
    error.as_database_error()?.code()?.parse().ok()
}

impl From<io::Error> for ApiError {
    fn from(error: io::Error) -> Self {
        match error.kind() {
            io::ErrorKind::StorageFull | io::ErrorKind::QuotaExceeded => Self::StorageFull,
            _ => Self::Internal(error.into()),
        }
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::Internal(error.into())
    }
}
