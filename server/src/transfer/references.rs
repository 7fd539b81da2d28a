//! The records that a spreadsheet refers to by name.

use sqlx::SqliteConnection;

use super::columns::{BRAND_DISCOUNT, CATEGORY_DISCOUNT, Column};
use super::name_index::NameIndex;
use crate::brands::models::{NewBrand, ZoneMinimums};
use crate::brands::queries::{BRANDS, save_brand};
use crate::categories::models::NewCategory;
use crate::categories::queries::{CATEGORIES, save_category};
use crate::customers::discounts::DiscountTarget;
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::money::Money;
use crate::rates::models::NewRate;
use crate::rates::queries::{RATES, save_rate};

pub struct References {
    pub brands: NameIndex,
    pub categories: NameIndex,
    pub rates: NameIndex,
}

impl References {
    pub async fn load(connection: &mut SqliteConnection) -> ApiResult<Self> {
        Ok(Self {
            brands: NameIndex::load(connection, BRANDS.table, "NULL").await?,
            categories: NameIndex::load(connection, CATEGORIES.table, "parent_id").await?,
            rates: NameIndex::load(connection, RATES.table, "NULL").await?,
        })
    }

    /// Returns the column of the discounts on `target`, and the record name in its heading.
    pub fn get_discount_column(&self, target: DiscountTarget) -> (&'static Column, String) {
        match target {
            DiscountTarget::Brand(id) => (BRAND_DISCOUNT, self.brands.get_name(id).to_owned()),
            DiscountTarget::Category(id) => (CATEGORY_DISCOUNT, self.categories.format_path(id)),
        }
    }

    /// `transaction` must be the one that loaded the indexes, or the new ids may be taken.
    pub async fn insert_new_records(&self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        for (id, record) in self.brands.iter_new_records() {
            let brand = NewBrand {
                name: record.name.clone(),
                min_order: Money::ZERO,
                min_by_zone: ZoneMinimums::default(),
            };
            save_brand(transaction, Some(id), brand).await?;
        }
        for (id, record) in self.categories.iter_new_records() {
            let category = NewCategory {
                name: record.name.clone(),
                parent_id: record.parent_id,
            };
            save_category(transaction, Some(id), category).await?;
        }
        for (id, record) in self.rates.iter_new_records() {
            let name = record.name.clone();
            save_rate(transaction, Some(id), NewRate { name }).await?;
        }
        Ok(())
    }
}
