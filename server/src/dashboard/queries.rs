use chrono::TimeDelta;
use chrono_tz::Tz;
use serde_json::{Value, json};
use sqlx::SqlitePool;

use super::models::{DailySales, Dashboard};
use crate::error::ApiResult;
use crate::settings::queries::get_settings;
use crate::time::{StoreDay, Timestamp};

const SALES_DAY_COUNT: i64 = 14;

pub async fn get_dashboard(pool: &SqlitePool, now: Timestamp) -> ApiResult<Dashboard> {
    let settings = get_settings(pool).await?;
    let today = now.to_store_day(settings.time_zone);
    let sales_by_day = list_daily_sales(pool, today, settings.time_zone).await?;
    let (pending_customers, open_tickets, abandoned_carts) = sqlx::query_as(
        "SELECT (SELECT count(*) FROM customers WHERE status = 'pending'),
             (SELECT count(*) FROM tickets WHERE status = 'open'),
             (SELECT count(*) FROM carts WHERE last_activity <= ?)",
    )
    .bind(settings.calculate_abandonment_cutoff(now))
    .fetch_one(pool)
    .await?;
    Ok(Dashboard {
        date: today,
        pending_customers,
        orders_today: sales_by_day.last().map_or(0, |sales| sales.order_count),
        open_tickets,
        abandoned_carts,
        sales_by_day,
    })
}

async fn list_daily_sales(
    pool: &SqlitePool,
    today: StoreDay,
    time_zone: Tz,
) -> ApiResult<Vec<DailySales>> {
    let days = (0..SALES_DAY_COUNT).rev().map(|day_offset| {
        let day = StoreDay(today.0 - TimeDelta::days(day_offset));
        let range = day.to_range(time_zone);
        json!({ "date": day, "start": range.start, "end": range.end })
    });
    let query = sqlx::query_as(
        "WITH sales AS MATERIALIZED (
             SELECT day.value -> 'date' AS date, (
                 SELECT json_array(coalesce(sum(total_cents), 0), count(*)) FROM orders
                 WHERE status <> 'cancelled'
                     AND created_at >= day.value ->> 'start' AND created_at < day.value ->> 'end'
             ) AS totals
             FROM json_each(?) AS day)
         SELECT date, totals ->> 0 AS total, totals ->> 1 AS order_count FROM sales ORDER BY date",
    );
    Ok(query.bind(days.collect::<Value>()).fetch_all(pool).await?)
}
