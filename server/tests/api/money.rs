use granel_server::money::{Money, Percent};
use proptest::prelude::*;

use crate::support::build_proptest_config;

#[test]
fn parses_up_to_two_decimals() {
    for (text, expected_cents) in [("17", 1700), ("17.5", 1750), ("17.05", 1705), ("0", 0)] {
        assert_eq!(text.parse(), Ok(Money::from_cents(expected_cents)));
    }
}

#[test]
fn rejects_any_other_number_format() {
    for text in [
        "", ".5", "1.", "1.234", "1,50", "-1", "+1", "1e3", " 1", "NaN", "١٢",
    ] {
        assert!(text.parse::<Money>().is_err(), "{text:?}");
    }
}

#[test]
fn rejects_an_amount_that_overflows() {
    assert!("92233720368547758.08".parse::<Money>().is_err());
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn parses_its_own_text_form(cents in 0..=i64::MAX) {
        let amount = Money::from_cents(cents);

        prop_assert_eq!(amount.to_string().parse(), Ok(amount));
    }

    #[test]
    fn rounds_a_percentage_to_the_nearest_cent(cents in 0..=i64::MAX, basis_points in 0..=10_000) {
        let percent_text = format!("{}.{:02}", basis_points / 100, basis_points % 100);
        let percent: Percent = percent_text.parse().unwrap();

        let result = Money::from_cents(cents).calculate_percentage(percent);

        let exact_product = i128::from(cents) * i128::from(basis_points);
        let rounding_error = i128::from(result.cents()) * 10_000 - exact_product;
        prop_assert!((-4_999..=5_000).contains(&rounding_error));
    }
}
