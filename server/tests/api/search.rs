use granel_server::text::build_search_signature;
use proptest::prelude::*;
use serde_json::{Value, json};

use crate::support::*;

async fn spawn_catalog_server() -> TestServer {
    let server = spawn_test_server().await;
    for product in [
        json!({ "name": "Atún claro", "sku": "AB-1234", "ean": "8412345000010" }),
        json!({ "name": "Cacao 50%", "sku": "C_1", "ean": "0012345000010" }),
        json!({ "name": "Pizza 12\"", "sku": "P1" }),
        json!({ "name": "Sal", "sku": "0012345000010" }),
    ] {
        server.admin.create_product(product).await;
    }
    server
}

async fn find_names(server: &TestServer, parameter: &str, value: &str) -> Vec<Value> {
    server
        .admin
        .get_with_query("/products", &[(parameter, value)])
        .await
        .collect_items("name")
}

#[tokio::test]
async fn ignores_case_accents_and_word_order() {
    let server = spawn_catalog_server().await;

    for search in ["atun", "ATÚN", "claro atun", " tun  lar ", "atu\u{301}n"] {
        assert_eq!(find_names(&server, "search", search).await, ["Atún claro"]);
    }
}

#[tokio::test]
async fn treats_every_character_as_text() {
    let server = spawn_catalog_server().await;

    for (search, expected_name) in [
        ("AB-1234", "Atún claro"),
        ("ñ", "Atún claro"),
        ("50%", "Cacao 50%"),
        ("_", "Cacao 50%"),
        ("\"", "Pizza 12\""),
    ] {
        assert_eq!(find_names(&server, "search", search).await, [expected_name]);
    }
}

#[tokio::test]
async fn finds_part_of_an_ean() {
    let server = spawn_catalog_server().await;

    assert_eq!(find_names(&server, "search", "84123").await, ["Atún claro"]);
}

#[tokio::test]
async fn requires_every_term() {
    let server = spawn_catalog_server().await;

    assert!(find_names(&server, "search", "atun cacao").await.is_empty());
}

#[tokio::test]
async fn matches_each_form_of_a_scanned_barcode() {
    let server = spawn_catalog_server().await;

    for (code, expected_name) in [
        ("8412345000010", "Atún claro"),
        ("010841234500001010L7", "Atún claro"),
        ("012345000010", "Cacao 50%"),
    ] {
        let names = find_names(&server, "scanned_code", code).await;

        assert_eq!(names, [expected_name], "{code}");
    }
}

#[tokio::test]
async fn matches_a_scanned_sku() {
    let server = spawn_catalog_server().await;

    let names = find_names(&server, "scanned_code", "ab-1234").await;

    assert_eq!(names, ["Atún claro"]);
}

#[tokio::test]
async fn prefers_an_ean_to_an_equal_sku() {
    let server = spawn_catalog_server().await;

    let names = find_names(&server, "scanned_code", "0012345000010").await;

    assert_eq!(names, ["Cacao 50%"]);
}

#[tokio::test]
async fn matches_nothing_for_an_empty_or_partial_code() {
    let server = spawn_catalog_server().await;

    for code in ["", " ", "AB-12", "84123450"] {
        assert!(find_names(&server, "scanned_code", code).await.is_empty());
    }
}

#[tokio::test]
async fn finds_a_product_by_its_new_name() {
    let server = spawn_catalog_server().await;

    server
        .admin
        .update_record("/products", 1, json!({ "name": "Bonito" }))
        .await;

    assert_eq!(find_names(&server, "search", "bonito").await, ["Bonito"]);
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn a_signature_has_every_bit_of_a_substring(prefix: String, term: String, suffix: String) {
        let text_signature = build_search_signature(&format!("{prefix}{term}{suffix}"));

        prop_assert_eq!(build_search_signature(&term) & !text_signature, 0);
    }
}
