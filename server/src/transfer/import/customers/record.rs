use std::collections::BTreeMap;

use serde_json::{Value, json};

use crate::customers::discounts::{DiscountTarget, collect_discounts};
use crate::customers::models::Customer;
use crate::customers::requests::{CustomerPatch, NewCustomer};
use crate::money::Percent;
use crate::transfer::columns;
use crate::transfer::import::report::ReportedRecord;
use crate::transfer::references::References;

/// The part of a customer that an import can write.
#[derive(Clone, PartialEq)]
pub struct CustomerRecord {
    pub customer: NewCustomer,
    pub discounts: BTreeMap<DiscountTarget, Percent>,
}

impl From<Customer> for CustomerRecord {
    fn from(customer: Customer) -> Self {
        Self {
            discounts: collect_discounts(&customer),
            customer: CustomerPatch::default().apply_to(customer),
        }
    }
}

impl ReportedRecord for CustomerRecord {
    fn get_key(&self) -> &str {
        let code = self.customer.customer_code.as_deref();
        code.or(self.customer.email.as_deref()).unwrap_or_default()
    }

    fn get_name(&self) -> &str {
        &self.customer.company
    }

    fn list_fields(&self, references: &References) -> Vec<(String, Value)> {
        let customer = &self.customer;
        let rate_name = customer.rate_id.map(|id| references.rates.get_name(id));
        let fields = [
            (columns::CUSTOMER_CODE, json!(customer.customer_code)),
            (columns::NAME, json!(customer.name)),
            (columns::COMPANY, json!(customer.company)),
            (columns::EMAIL, json!(customer.email)),
            (columns::PHONE, json!(customer.phone)),
            (columns::TAX_ID, json!(customer.tax_id)),
            (columns::ADDRESS, json!(customer.address)),
            (columns::ZONE, json!(customer.zone)),
            (columns::PAYMENT_METHOD, json!(customer.payment_method)),
            (columns::RATE, json!(rate_name)),
        ];
        let mut fields = Vec::from(fields.map(|(column, value)| (column.field.to_owned(), value)));
        for (&target, percent) in &self.discounts {
            let (column, record_name) = references.get_discount_column(target);
            fields.push((column.format_record_field(&record_name), json!(percent)));
        }
        fields
    }
}
