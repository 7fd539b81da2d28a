//! Runs the pricing cases that the app's tests also read.

use granel_server::brands::models::Brand;
use granel_server::orders::quote::Quote;
use granel_server::orders::requests::LineRequest;
use granel_server::pricing::PricingRules;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use crate::support::*;

const PRICING_CASES: &str = include_str!("../../../test/data/pricing-cases.json");

/// Completes a case's partial record with the fields that pricing does not read.
fn parse_record<T: DeserializeOwned>(id: i64, fields: &Value) -> T {
    let defaults = json!({
        "id": id, "name": "", "company": "", "sku": "", "images": [], "allowedZones": [],
        "recentProductIds": [], "status": "publish",
        "createdAt": "2026-01-01T00:00:00Z", "updatedAt": "2026-01-01T00:00:00Z",
    });
    serde_json::from_value(merge_json(defaults, fields.clone())).unwrap()
}

fn iter_array(array: &Value) -> impl Iterator<Item = &Value> {
    array.as_array().unwrap().iter()
}

fn build_quote(case: &Value) -> Quote {
    let settings = &case["settings"];
    let rules = PricingRules {
        price_mode: serde_json::from_value(settings["priceMode"].clone()).unwrap(),
        proforma_discount: serde_json::from_value(settings["proformaDiscount"].clone()).unwrap(),
        category_parents: iter_array(&case["categories"])
            .filter_map(|category| Some((get_id(category), category["parentId"].as_i64()?)))
            .collect(),
    };
    let (products, lines): (Vec<_>, Vec<_>) = (1..)
        .zip(iter_array(&case["lines"]))
        .map(|(product_id, line)| {
            let qty = line["qty"].as_i64().unwrap();
            (
                parse_record(product_id, line),
                LineRequest { product_id, qty },
            )
        })
        .unzip();
    let customer = merge_json(case["customer"].clone(), json!({ "status": "active" }));
    Quote::new(&rules, parse_record(1, &customer), products, &lines).unwrap()
}

/// Returns the result in the shape of a case's `expected` field.
fn calculate_result(case: &Value) -> Value {
    let quote = build_quote(case);
    let mut brands: Vec<Brand> = iter_array(&case["brands"])
        .map(|brand| parse_record(get_id(brand), brand))
        .collect();
    brands.retain(|brand| {
        quote
            .lines
            .iter()
            .any(|line| line.product.brand_id == brand.id)
    });
    let line_results = quote.lines.iter().map(|line| {
        json!({
            "priceSource": line.price.source,
            "discountPercent": line.price.discount_percent,
            "unitPrice": line.price.unit_price,
            "lineTotal": line.line_total,
        })
    });
    let brand_results = brands.iter().map(|brand| {
        json!({
            "brandId": brand.id,
            "subtotal": quote.calculate_brand_subtotal(brand.id),
            "minimum": brand.resolve_minimum(quote.customer.zone),
        })
    });
    json!({
        "lines": Value::from_iter(line_results),
        "brands": Value::from_iter(brand_results),
        "minimumsMet": quote.check_minimums(&brands).is_ok(),
        "subtotal": quote.totals.subtotal,
        "proformaDiscountAmount": quote.totals.proforma_discount_amount,
        "total": quote.totals.total,
    })
}

#[test]
fn passes_every_shared_pricing_case() {
    let cases: Vec<Value> = serde_json::from_str(PRICING_CASES).unwrap();
    assert!(!cases.is_empty());

    for case in cases {
        let mut expected = case["expected"].clone();
        // Only the app displays progress.
        for brand in expected["brands"].as_array_mut().unwrap() {
            brand.as_object_mut().unwrap().remove("progressPercent");
        }

        assert_eq!(calculate_result(&case), expected, "{}", case["name"]);
    }
}
