//! Resolves the `search` parameter of the order list.

use sqlx::{QueryBuilder, SqliteExecutor};

use crate::database::{ListQuery, parse_search_terms};
use crate::error::ApiResult;

/// From this many matching orders on, scanning in list order is faster than sorting the matches.
/// SQLite cannot estimate the count, so it is measured first.
const SCAN_THRESHOLD: i64 = 5_000;

pub struct OrderSearch {
    order_id: Option<i64>,
    customer_ids_json: String,
    /// Whether few enough orders match for the customer index to be the best plan.
    pub is_selective: bool,
}

impl OrderSearch {
    pub fn add_condition(&self, query: &mut ListQuery) {
        // A unary plus stops SQLite from using the column's index.
        let column = if self.is_selective {
            "customer_id"
        } else {
            "+customer_id"
        };
        let builder = query
            .add_condition("(")
            .push(column)
            .push(" IN (SELECT value FROM json_each(")
            .push_bind(&self.customer_ids_json)
            .push("))");
        if let Some(order_id) = self.order_id {
            builder.push(" OR id = ").push_bind(order_id);
        }
        builder.push(")");
    }
}

/// Returns `None` for a blank `search`.
pub async fn resolve_search(
    executor: impl SqliteExecutor<'_>,
    search: &str,
) -> ApiResult<Option<OrderSearch>> {
    let terms = parse_search_terms(Some(search))?;
    if terms.is_empty() {
        return Ok(None);
    }
    let order_id = search.trim().trim_start_matches('#').parse().ok();
    // A number would also occur in many phone numbers and tax IDs.
    let column = if order_id.is_some() {
        "sort_company"
    } else {
        "search_text"
    };
    let mut builder = QueryBuilder::new("WITH matches AS (SELECT id FROM customers WHERE TRUE");
    for term in terms {
        builder
            .push(format_args!(" AND instr({column}, "))
            .push_bind(term)
            .push(")");
    }
    builder.push(format_args!(
        ") SELECT json_group_array(id), (SELECT count(*) FROM (
             SELECT 1 FROM orders WHERE customer_id IN matches LIMIT {SCAN_THRESHOLD}))
         FROM matches"
    ));
    let (customer_ids_json, order_count): (String, i64) =
        builder.build_query_as().fetch_one(executor).await?;
    Ok(Some(OrderSearch {
        order_id,
        customer_ids_json,
        is_selective: order_count < SCAN_THRESHOLD,
    }))
}
