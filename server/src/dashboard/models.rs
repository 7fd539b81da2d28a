use serde::Serialize;
use utoipa::ToSchema;

use crate::money::Money;
use crate::time::StoreDay;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dashboard {
    /// Today in the store's time zone.
    #[schema(value_type = String, format = Date)]
    pub date: StoreDay,
    pub pending_customers: i64,
    pub orders_today: i64,
    pub open_tickets: i64,
    pub abandoned_carts: i64,
    /// The last 14 days, oldest first.
    pub sales_by_day: Vec<DailySales>,
}

/// Cancelled orders are not counted.
#[derive(Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct DailySales {
    #[schema(value_type = String, format = Date)]
    #[sqlx(json)]
    pub date: StoreDay,
    pub total: Money,
    pub order_count: i64,
}
