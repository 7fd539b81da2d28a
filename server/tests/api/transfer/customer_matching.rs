use serde_json::json;

use super::support::*;

/// Has the customer 1 with a code and an email, and the customer 2 with only an email.
async fn spawn_server_with_customers() -> TestServer {
    let server = spawn_test_server().await;
    server
        .admin
        .create_customer(json!({ "customerCode": "C1", "email": "ana@example.com" }))
        .await;
    server
        .admin
        .create_customer(json!({ "email": "luis@example.com" }))
        .await;
    server
}

#[tokio::test]
async fn matches_by_code_else_by_email() {
    let server = spawn_server_with_customers().await;
    let file = "Code,Email\nc1,new@example.com\nC2,LUIS@example.com";

    server.admin.import_customers(file).await.expect_status(200);

    let customers = server.admin.list_all_items("/customers", &[]).await.into();
    assert_eq!(collect_field(&customers, "customerCode"), ["C1", "C2"]);
    assert_eq!(
        collect_field(&customers, "email"),
        ["new@example.com", "luis@example.com"]
    );
}

#[tokio::test]
async fn rejects_the_email_of_another_customer() {
    let server = spawn_server_with_customers().await;

    for row in ["C1,luis@example.com", "C9,ana@example.com"] {
        let reply = server
            .admin
            .import_customers(format!("Code,Email\n{row}"))
            .await;

        assert_eq!(reply.collect_import_errors(), ["2 email duplicate"]);
    }
}

#[tokio::test]
async fn rejects_a_repeated_key_on_the_later_row() {
    let server = spawn_test_server().await;
    let file = "Code,Email,Name,Company,Zone\n\
        N1,new@example.com,A,A,Ceuta\n\
        n1,,B,B,Ceuta\n\
        N2,NEW@example.com,C,C,Ceuta";

    let reply = server.admin.import_customers(file).await;

    assert_eq!(
        reply.collect_import_errors(),
        ["3 customerCode duplicate", "4 email duplicate"]
    );
}

#[tokio::test]
async fn rejects_two_rows_that_match_one_customer() {
    let server = spawn_server_with_customers().await;

    let reply = server
        .admin
        .import_customers("Code,Email,Phone\nC1,,1\n,ana@example.com,2")
        .await;

    assert_eq!(reply.collect_import_errors(), ["3 email duplicate"]);
}

#[tokio::test]
async fn rejects_a_known_code_that_has_lost_its_leading_zeros() {
    let server = spawn_test_server().await;
    server
        .admin
        .create_customer(json!({ "customerCode": "007" }))
        .await;

    let reply = server
        .admin
        .import_customers("Code,Name,Company,Zone\n7,A,A,Ceuta")
        .await;

    assert_eq!(
        reply.collect_import_errors(),
        ["2 customerCode missing_leading_zeros"]
    );
}

#[tokio::test]
async fn skips_a_row_that_matches_a_pending_sign_up() {
    let server = spawn_test_server().await;
    server.anonymous.sign_up_customer().await;
    let before = server.admin.list_all_items("/customers", &[]).await;
    let file = "Code,Email,Brand discount: Olivar\nC1,luis@example.com,40";

    let report = server.admin.import_customers(file).await.expect_status(200);

    assert_eq!(
        report["skipped"],
        json!([{ "rowNumber": 2, "reason": "pending_customer" }])
    );
    assert_eq!(server.admin.list_all_items("/customers", &[]).await, before);
}

#[tokio::test]
async fn demands_a_code_or_an_email_of_a_new_customer() {
    let server = spawn_server_with_customers().await;

    let reply = server
        .admin
        .import_customers("Code,Name,Company,Zone\n,Ana Ruiz,Bar Sol,Ceuta")
        .await;

    assert_eq!(reply.collect_import_errors(), ["2 customerCode required"]);
}

#[tokio::test]
async fn matches_a_customer_without_code_or_email_by_company_and_name() {
    let shop = create_shop().await;

    for (cells, expected) in [
        (",600", json!({ "phone": "600" })),
        ("C1,", json!({ "customerCode": "C1" })),
    ] {
        let file = format!("Code,Phone,Name,Company\n{cells},Ana Ruiz,Bar Sol");

        assert_eq!(
            shop.admin
                .preview_customers(file)
                .await
                .collect_new_values(),
            expected
        );
    }
}

#[tokio::test]
async fn does_not_choose_between_customers_with_the_same_company_and_name() {
    let shop = create_shop().await;
    shop.admin.create_customer(json!({})).await;

    let reply = shop
        .admin
        .import_customers("Code,Phone,Name,Company\n,600,Ana Ruiz,Bar Sol")
        .await;

    assert_eq!(reply.collect_import_errors(), ["2 customerCode required"]);
}
