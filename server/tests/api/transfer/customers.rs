use serde_json::{Value, json};

use super::support::*;

const ENGLISH_HEADER: &str = "Code,Name,Company,Email,Phone,Tax ID,Address,Zone,Payment method,\
    Rate,Brand discount: Olivar,Category discount: Drinks > Wine";
const SPANISH_HEADER: &str = "Código,Nombre,Empresa,Email,Teléfono,CIF,Dirección,Zona,\
    Forma de pago,Tarifa,Descuento marca: Olivar,Descuento categoría: Drinks > Wine";
const ANA_ROW: &str =
    "007,Ana,Bar Sol,ana@example.com,+34 600,B123,Mayor 1,Canarias,Proforma,Bars,10,0";

#[tokio::test]
async fn creates_an_active_customer_from_headings_in_either_language() {
    for header in [ENGLISH_HEADER, SPANISH_HEADER] {
        let server = spawn_test_server().await;

        server
            .admin
            .import_customers(format!("{header}\n{ANA_ROW}"))
            .await
            .expect_status(200);

        let expected = json!({
            "customerCode": "007", "name": "Ana", "company": "Bar Sol", "email": "ana@example.com",
            "phone": "+34 600", "taxId": "B123", "address": "Mayor 1", "zone": "canarias",
            "paymentMethod": "proforma", "rateId": 1, "status": "active",
            "brandDiscounts": [{ "brandId": 1, "percent": "10.00" }],
            "categoryDiscounts": [{ "categoryId": 2, "percent": "0.00" }],
        });
        assert_fields(&server.admin.get_record("/customers", 1).await, expected);
    }
}

#[tokio::test]
async fn notifies_nobody_of_an_imported_customer() {
    let shop = create_shop().await;
    let manager = shop.create_manager().await;

    shop.admin
        .import_customers(format!("{ENGLISH_HEADER}\n{ANA_ROW}"))
        .await
        .expect_status(200);

    let customer = shop.server.create_customer_client(2).await;
    assert!(manager.list_staff_inbox("id").await.is_empty());
    assert!(customer.list_customer_inbox("id").await.is_empty());
}

#[tokio::test]
async fn changes_one_discount_and_keeps_everything_else() {
    let server = spawn_test_server().await;
    let admin = &server.admin;
    admin
        .import_customers(format!("{ENGLISH_HEADER}\n{ANA_ROW}"))
        .await
        .expect_status(200);
    let before = admin
        .update_record("/customers", 1, json!({ "allowedZones": ["canarias"] }))
        .await;

    let reply = admin
        .import_customers(format!("{ENGLISH_HEADER}\n007,,,,,,,,,,15,"))
        .await;

    let after = admin.get_record("/customers", 1).await;
    let changes = json!({
        "brandDiscounts": [{ "brandId": 1, "percent": "15.00" }], "updatedAt": after["updatedAt"],
    });
    assert_eq!(
        reply.collect_new_values(),
        json!({ "brandDiscount:Olivar": "15.00" })
    );
    assert_ne!(after["updatedAt"], before["updatedAt"]);
    assert_eq!(after, merge_json(before, changes));
}

#[tokio::test]
async fn reads_zones_and_payment_methods_in_their_usual_spellings() {
    let server = spawn_test_server().await;
    let file = "Code,Name,Company,Zone,Payment method\n\
        1,A,A,PENINSULA,tarjeta\n\
        2,B,B,Balearic Islands,Bank transfer\n\
        3,C,C,Islas Canarias,Contra reembolso\n\
        4,D,D,ceuta_melilla,";

    server.admin.import_customers(file).await.expect_status(200);

    let customers = Value::from(server.admin.list_all_items("/customers", &[]).await);
    assert_eq!(
        collect_field(&customers, "zone"),
        ["peninsula", "baleares", "canarias", "ceuta_melilla"]
    );
    assert_eq!(
        collect_field(&customers, "paymentMethod"),
        ["card", "transfer", "cash_on_delivery", "transfer"]
    );
}

#[tokio::test]
async fn never_guesses_a_zone() {
    let server = spawn_test_server().await;

    let reply = server
        .admin
        .import_customers("Code,Name,Company,Zone\n1,A,A,\n2,B,B,Tenerife")
        .await;

    assert_eq!(
        reply.collect_import_errors(),
        ["2 zone required", "3 zone invalid"]
    );
}

#[tokio::test]
async fn applies_the_rules_of_the_customer_editor() {
    let server = spawn_test_server().await;

    let reply = server
        .admin
        .import_customers("Email,Name,Company,Zone\nana,A,A,Ceuta")
        .await;

    assert_eq!(reply.collect_import_errors(), ["2 email invalid"]);
}

/// Has the customer `C1`, and a category "Wine" under each of `parent_names`.
async fn spawn_server_with_wine(parent_names: &[&str]) -> TestServer {
    let server = spawn_test_server().await;
    server
        .admin
        .create_customer(json!({ "customerCode": "C1" }))
        .await;
    for name in parent_names {
        let parent_id = server.admin.create_category(name, None).await;
        server.admin.create_category("Wine", Some(parent_id)).await;
    }
    server
}

#[tokio::test]
async fn finds_a_discounted_subcategory_by_its_name() {
    let server = spawn_server_with_wine(&["Drinks"]).await;

    let reply = server
        .admin
        .import_customers("Code,Category discount: wine\nC1,5")
        .await;

    assert_eq!(
        reply.collect_new_values(),
        json!({ "categoryDiscount:Drinks > Wine": "5.00" })
    );
}

#[tokio::test]
async fn rejects_a_name_that_two_subcategories_have() {
    let server = spawn_server_with_wine(&["Drinks", "Gifts"]).await;

    let reply = server
        .admin
        .import_customers("Code,Category discount: Wine\nC1,5")
        .await;

    assert_eq!(
        reply.collect_import_errors(),
        ["2 categoryDiscount:Wine ambiguous_name"]
    );
}

#[tokio::test]
async fn rejects_two_discounts_on_one_category() {
    let server = spawn_server_with_wine(&["Drinks"]).await;
    let file = "Code,Category discount: Drinks > Wine,Category discount: Wine\nC1,5,6";

    let reply = server.admin.import_customers(file).await;

    assert_eq!(
        reply.collect_import_errors(),
        ["2 categoryDiscount:Wine duplicate_column"]
    );
}
