use granel_server::barcode::{extract_gtin, parse_ean};
use proptest::prelude::*;

use crate::support::build_proptest_config;

#[test]
fn ignores_spaces_and_hyphens() {
    assert_eq!(parse_ean("84-12345 00001-0").unwrap(), "8412345000010");
}

#[test]
fn stores_a_upc_in_its_13_digit_form() {
    assert_eq!(parse_ean("012345000010").unwrap(), "0012345000010");
}

#[test]
fn stores_an_ean_8_unchanged() {
    assert_eq!(parse_ean("96385074").unwrap(), "96385074");
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn accepts_exactly_one_check_digit(payload in "[0-9]{7}|[0-9]{11,12}") {
        let valid_digits = (0..10).filter(|digit| parse_ean(&format!("{payload}{digit}")).is_ok());

        prop_assert_eq!(valid_digits.count(), 1);
    }

    #[test]
    fn extracts_one_gtin_from_every_form_of_a_code(upc in "[0-9]{12}", lot in "[A-Z0-9]{1,8}") {
        for code in [upc.clone(), format!("0{upc}"), format!("0100{upc}10{lot}")] {
            prop_assert_eq!(extract_gtin(&code), Some(format!("00{upc}")));
        }
    }

    #[test]
    fn extracts_14_digits_or_nothing_from_any_text(code in "(01)?[0-9]{0,14}\\PC{0,6}") {
        prop_assert!(extract_gtin(&code).is_none_or(|gtin| gtin.len() == 14));
    }
}
