//! An in-memory index of one table of named records: brands, categories or rates.

use std::collections::{BTreeMap, HashMap};
use std::iter::successors;

use sqlx::types::Json;
use sqlx::{AssertSqlSafe, SqliteConnection};

use super::category_path::{self, CategoryPath};
use crate::error::ApiResult;
use crate::text::build_unique_key;
use crate::validation::{FieldErrorCode, Violation, validate_item_count, validate_name};

/// Each new record costs its own statements under the write lock.
const MAX_NEW_RECORDS: i64 = 5_000;
const MAX_PATH_LENGTH: usize = 20;

pub struct NamedRecord {
    pub name: String,
    /// Only a category has one.
    pub parent_id: Option<i64>,
}

/// Holds the stored records, and those that an import will create under the ids they will get.
#[derive(Default)]
pub struct NameIndex {
    records: BTreeMap<i64, NamedRecord>,
    ids_by_key: HashMap<String, Vec<i64>>,
    first_new_id: i64,
    new_record_count: i64,
}

impl NameIndex {
    /// `parent_id_sql` is an expression over one row of `table`, which must use `AUTOINCREMENT`.
    pub async fn load(
        connection: &mut SqliteConnection,
        table: &'static str,
        parent_id_sql: &'static str,
    ) -> ApiResult<Self> {
        let sql = format!(
            "SELECT json_group_array(json_array(id, name, {parent_id_sql})),
                 coalesce((SELECT seq FROM sqlite_sequence WHERE name = '{table}'), 0) + 1
             FROM {table}"
        );
        let (Json(rows), first_new_id): (Json<Vec<_>>, i64) = sqlx::query_as(AssertSqlSafe(sql))
            .fetch_one(connection)
            .await?;
        let mut index = Self {
            first_new_id,
            ..Self::default()
        };
        for (id, name, parent_id) in rows {
            index.insert_record(id, NamedRecord { name, parent_id });
        }
        Ok(index)
    }

    pub fn get_name(&self, id: i64) -> &str {
        &self.records[&id].name
    }

    pub fn format_path(&self, id: i64) -> String {
        let ids: Vec<i64> = successors(Some(id), |id| self.records[id].parent_id).collect();
        category_path::format_path(ids.iter().rev().map(|&id| self.get_name(id)))
    }

    pub fn format_paths(&self, ids: &[i64]) -> String {
        let paths: Vec<String> = ids.iter().map(|&id| self.format_path(id)).collect();
        category_path::join_paths(&paths)
    }

    pub fn iter_ids(&self) -> impl Iterator<Item = i64> {
        self.records.keys().copied()
    }

    /// Yields a parent before its children.
    pub fn iter_new_records(&self) -> impl Iterator<Item = (i64, &NamedRecord)> {
        self.records
            .range(self.first_new_id..)
            .map(|(&id, record)| (id, record))
    }

    /// Returns the id of the top-level record `name`, which is added if there is none.
    pub fn resolve_name(&mut self, name: &str) -> Result<i64, Violation> {
        self.resolve_child(None, name)
    }

    /// Returns the id of the last record of `path`, and adds the missing ones.
    pub fn resolve_path(&mut self, path: &CategoryPath) -> Result<i64, Violation> {
        validate_item_count(path.len(), MAX_PATH_LENGTH)?;
        let mut id = None;
        for name in path {
            id = Some(self.resolve_child(id, name)?);
        }
        id.ok_or_else(Violation::blank)
    }

    /// Like [`Self::resolve_path`], but a single name also finds the only nested record of that name.
    pub fn resolve_path_or_name(&mut self, path: &CategoryPath) -> Result<i64, Violation> {
        let [name] = path.as_slice() else {
            return self.resolve_path(path);
        };
        match self.find_ids(name) {
            [] => self.resolve_name(name),
            [id] => Ok(*id),
            _ => self.find_child(None, name).ok_or_else(|| {
                let message = "names several categories; write the path, such as \"Drinks > Wine\"";
                Violation::new(FieldErrorCode::AmbiguousName, message)
            }),
        }
    }

    fn resolve_child(&mut self, parent_id: Option<i64>, name: &str) -> Result<i64, Violation> {
        if let Some(id) = self.find_child(parent_id, name) {
            return Ok(id);
        }
        let mut name = name.to_owned();
        validate_name(&mut name)?;
        if self.new_record_count == MAX_NEW_RECORDS {
            let message = format!("must add at most {MAX_NEW_RECORDS} new names in one file");
            return Err(Violation::new(FieldErrorCode::TooMany, message));
        }
        let id = self.first_new_id + self.new_record_count;
        self.new_record_count += 1;
        self.insert_record(id, NamedRecord { name, parent_id });
        Ok(id)
    }

    fn find_ids(&self, name: &str) -> &[i64] {
        self.ids_by_key
            .get(&build_unique_key(name))
            .map_or(&[], Vec::as_slice)
    }

    fn find_child(&self, parent_id: Option<i64>, name: &str) -> Option<i64> {
        let mut ids = self.find_ids(name).iter().copied();
        ids.find(|id| self.records[id].parent_id == parent_id)
    }

    fn insert_record(&mut self, id: i64, record: NamedRecord) {
        let key = build_unique_key(&record.name);
        self.ids_by_key.entry(key).or_default().push(id);
        self.records.insert(id, record);
    }
}
