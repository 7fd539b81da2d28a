//! Keyset paging, `updated_since` and search for every list route.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::types::Json;
use sqlx::{Encode, QueryBuilder, Sqlite, SqliteExecutor, Type};
use utoipa::{IntoParams, ToSchema};

use super::{RecordSource, SortOrder};
use crate::error::ApiResult;
use crate::text::normalize_search_text;
use crate::time::Timestamp;
use crate::validation::{
    FieldErrorCode, MAX_NAME_LENGTH, Violation, validate_range, validate_text,
};

const DEFAULT_PAGE_SIZE: i64 = 50;
const MAX_PAGE_SIZE: i64 = 1_000;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageParams {
    /// The page size.
    #[param(minimum = 1, maximum = 1000, default = 50)]
    pub limit: Option<i64>,
    /// The previous page's `nextCursor`. Repeat the other parameters with it.
    pub cursor: Option<String>,
    /// Returns only records with a later `updatedAt`, ordered by `updatedAt` and `id`.
    pub updated_since: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// `null` on the last page.
    #[schema(required = true)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    pub fn map_items<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

/// Builds the single statement that reads a page. Its subquery selects only the page's ids, which
/// an index can answer alone, and the outer query builds their records.
pub struct ListQuery {
    builder: QueryBuilder<Sqlite>,
    table: &'static str,
    sort_column: &'static str,
    sort_direction: &'static str,
    limit: i64,
}

impl ListQuery {
    pub fn new(source: &RecordSource, params: &PageParams) -> ApiResult<Self> {
        let limit = params.limit.unwrap_or(DEFAULT_PAGE_SIZE);
        validate_range(limit, 1..=MAX_PAGE_SIZE).map_err(|error| error.into_api_error("limit"))?;
        let (sort_column, sort_direction, comparison) =
            match (params.updated_since, source.sort_order) {
                (Some(_), _) => ("updated_at", "ASC", ">"),
                (None, SortOrder::Ascending(column)) => (column, "ASC", ">"),
                (None, SortOrder::Descending(column)) => (column, "DESC", "<"),
            };

        let RecordSource {
            table, record_json, ..
        } = source;
        let mut builder = QueryBuilder::new(format!(
            "SELECT json_group_array(json_array(CAST({sort_column} AS TEXT), id, {record_json}))
             FROM (SELECT id FROM {table} WHERE TRUE"
        ));
        if let Some(cursor) = &params.cursor {
            // The cursor lies after `updated_since`, so it is the only bound that the index needs.
            let (sort_key, id) = decode_cursor(cursor, sort_column)?;
            builder.push(format_args!(" AND ({sort_column}, id) {comparison} ("));
            builder
                .push_bind(sort_key)
                .push(", ")
                .push_bind(id)
                .push(")");
        } else if let Some(updated_since) = params.updated_since {
            builder.push(" AND updated_at > ").push_bind(updated_since);
        }
        Ok(Self {
            builder,
            table,
            sort_column,
            sort_direction,
            limit,
        })
    }

    /// Starts a condition with `sql`. The caller may continue it on the returned builder.
    pub fn add_condition(&mut self, sql: &'static str) -> &mut QueryBuilder<Sqlite> {
        self.builder.push(" AND ").push(sql)
    }

    /// Adds a comparison such as `"status = "` with `value`, unless `value` is `None`.
    pub fn add_filter<'v, V>(&mut self, comparison: &'static str, value: Option<V>)
    where
        V: Encode<'v, Sqlite> + Type<Sqlite>,
    {
        if let Some(value) = value {
            self.add_condition(comparison).push_bind(value);
        }
    }

    /// Requires each of `terms` to occur in the `search_text` column.
    pub fn add_search_terms(&mut self, terms: &[String]) {
        for term in terms {
            self.add_condition("instr(search_text, ")
                .push_bind(term)
                .push(")");
        }
    }

    pub async fn fetch_page<T>(mut self, executor: impl SqliteExecutor<'_>) -> ApiResult<Page<T>>
    where
        T: DeserializeOwned + Send + Unpin + 'static,
    {
        let Self {
            table,
            sort_column,
            sort_direction,
            limit,
            ..
        } = self;
        // One extra row tells whether there is a next page.
        let Json(mut rows): Json<Vec<(String, i64, T)>> = self
            .builder
            .push(format!(
                " ORDER BY {sort_column} {sort_direction}, id {sort_direction} LIMIT "
            ))
            .push_bind(limit)
            .push(format!(" + 1) CROSS JOIN {table} USING (id)"))
            .build_query_scalar()
            .fetch_one(executor)
            .await?;

        let has_next_page = rows.len() > limit as usize;
        rows.truncate(limit as usize);
        let last_row = rows.last().filter(|_| has_next_page);
        Ok(Page {
            next_cursor: last_row
                .map(|(sort_key, id, _)| encode_cursor(sort_column, sort_key, *id)),
            items: rows.into_iter().map(|(_, _, record)| record).collect(),
        })
    }
}

/// Validates a `search` parameter and splits it into normalized terms.
pub fn parse_search_terms(search: Option<&str>) -> ApiResult<Vec<String>> {
    let search = search.unwrap_or_default();
    validate_text(search, MAX_NAME_LENGTH).map_err(|error| error.into_api_error("search"))?;
    Ok(normalize_search_text(search)
        .split_whitespace()
        .map(str::to_owned)
        .collect())
}

fn encode_cursor(sort_column: &str, sort_key: &str, id: i64) -> String {
    URL_SAFE_NO_PAD.encode(json!([sort_column, sort_key, id]).to_string())
}

fn decode_cursor(cursor: &str, expected_column: &str) -> ApiResult<(String, i64)> {
    let json = URL_SAFE_NO_PAD.decode(cursor).unwrap_or_default();
    match serde_json::from_slice::<(String, String, i64)>(&json) {
        Ok((sort_column, sort_key, id)) if sort_column == expected_column => Ok((sort_key, id)),
        _ => {
            let message = "must be the nextCursor of a request with the same parameters";
            Err(Violation::new(FieldErrorCode::Invalid, message).into_api_error("cursor"))
        }
    }
}
