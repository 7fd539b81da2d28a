//! Finds the stored customer that a row refers to.

use std::collections::HashMap;

use sqlx::SqliteConnection;

use super::record::CustomerRecord;
use super::row::CustomerRow;
use crate::customers::models::{Customer, CustomerStatus};
use crate::customers::queries::find_import_candidates;
use crate::error::ApiResult;
use crate::text::build_unique_key;

pub struct StoredCustomer {
    pub id: i64,
    pub record: CustomerRecord,
    status: CustomerStatus,
}

pub enum CustomerMatch<'a> {
    ByKey(&'a StoredCustomer),
    /// The code or the email is that of a sign-up that staff have not reviewed.
    Pending,
    /// The email is that of a customer other than the one that the code names.
    EmailConflict,
    /// No key matches. Holds the customers without code or email that have the row's company and
    /// name, if any.
    ByName(Vec<&'a StoredCustomer>),
}

/// Each map gives indexes into `customers`.
#[derive(Default)]
pub struct CustomerIndex {
    customers: Vec<StoredCustomer>,
    by_code_key: HashMap<String, usize>,
    by_email_key: HashMap<String, usize>,
    /// Only the customers with neither code nor email.
    by_name_key: HashMap<[String; 2], Vec<usize>>,
}

impl CustomerIndex {
    pub async fn load(
        connection: &mut SqliteConnection,
        rows: &[CustomerRow<'_>],
    ) -> ApiResult<Self> {
        let codes = rows.iter().filter_map(|row| row.code.as_deref());
        let emails = rows.iter().filter_map(|row| row.email.as_deref());
        let mut index = Self::default();
        for customer in find_import_candidates(connection, codes, emails).await? {
            index.add_customer(customer);
        }
        Ok(index)
    }

    pub fn match_row(&self, row: &CustomerRow) -> CustomerMatch<'_> {
        let code_owner = self.find_by_key(&self.by_code_key, row.code.as_deref());
        let email_owner = self.find_by_key(&self.by_email_key, row.email.as_deref());
        let mut owners = code_owner.iter().chain(&email_owner);
        if owners.any(|owner| owner.status == CustomerStatus::Pending) {
            return CustomerMatch::Pending;
        }
        match (code_owner, email_owner) {
            (Some(first), Some(second)) if first.id != second.id => CustomerMatch::EmailConflict,
            (None, Some(owner))
                if row.code.is_some() && owner.record.customer.customer_code.is_some() =>
            {
                CustomerMatch::EmailConflict
            }
            (Some(owner), _) | (None, Some(owner)) => CustomerMatch::ByKey(owner),
            (None, None) => CustomerMatch::ByName(self.find_by_name(row).unwrap_or_default()),
        }
    }

    fn find_by_key(
        &self,
        indexes: &HashMap<String, usize>,
        value: Option<&str>,
    ) -> Option<&StoredCustomer> {
        let index = indexes.get(&build_unique_key(value?))?;
        Some(&self.customers[*index])
    }

    fn find_by_name(&self, row: &CustomerRow) -> Option<Vec<&StoredCustomer>> {
        let name_key = build_name_key(row.company.as_ref()?, row.name.as_ref()?);
        let indexes = self.by_name_key.get(&name_key)?.iter();
        Some(indexes.map(|&index| &self.customers[index]).collect())
    }

    fn add_customer(&mut self, customer: Customer) {
        let index = self.customers.len();
        if let Some(code) = &customer.customer_code {
            self.by_code_key.insert(build_unique_key(code), index);
        }
        if let Some(email) = &customer.email {
            self.by_email_key.insert(build_unique_key(email), index);
        }
        if customer.customer_code.is_none() && customer.email.is_none() {
            let name_key = build_name_key(&customer.company, &customer.name);
            self.by_name_key.entry(name_key).or_default().push(index);
        }
        self.customers.push(StoredCustomer {
            id: customer.id,
            status: customer.status,
            record: customer.into(),
        });
    }
}

fn build_name_key(company: &str, name: &str) -> [String; 2] {
    [company, name].map(build_unique_key)
}
