use crate::support::*;

#[tokio::test]
async fn lists_each_account_with_its_state() {
    let store = create_two_factor_store().await;
    store.server.run_command("user disable --username marta");

    assert_eq!(
        store.server.run_command("user list"),
        "USERNAME  EMAIL              ROLE          TWO-FACTOR  STATUS\n\
         admin     admin@example.com  admin         off         enabled\n\
         marta     marta@example.com  admin         on          disabled\n"
    );
}

#[tokio::test]
async fn applies_a_new_email_and_role_to_an_open_session() {
    let server = spawn_test_server().await;

    server.run_command("user update --username ADMIN --email new@example.com --role shop_manager");

    let profile = server.admin.get("/auth/me").await.expect_status(200);
    assert_eq!(profile["email"], "new@example.com");
    assert_eq!(profile["role"], "shop_manager");
}

#[tokio::test]
async fn changes_two_factor_only_when_asked() {
    let store = create_two_factor_store().await;

    for (option, expected) in [
        ("--role admin", true),
        ("--no-two-factor", false),
        ("--two-factor", true),
    ] {
        store
            .server
            .run_command(&format!("user update --username marta {option}"));

        let session = store.send_login().await.expect_status(200);
        assert_eq!(session["twoFactorRequired"], expected, "{option}");
    }
}

#[tokio::test]
async fn voids_a_code_that_went_to_the_previous_email() {
    let store = create_two_factor_store().await;
    let sign_in = store.begin_sign_in().await;

    store
        .server
        .run_command("user update --username marta --email new@example.com");

    sign_in
        .send_correct_code()
        .await
        .expect_problem(422, "code_expired");
}

#[tokio::test]
async fn replaces_the_password() {
    let store = create_two_factor_store().await;

    let stdout = store
        .server
        .run_command("user reset-password --username marta");

    let password = stdout.lines().last().unwrap();
    store.send_login().await.expect_status(401);
    store
        .server
        .anonymous
        .send_login("marta", password)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn clears_the_code_failures_with_a_password_reset() {
    let mut store = create_two_factor_store().await;
    store.begin_sign_in().await.send_incorrect_codes(5).await;

    let stdout = store
        .server
        .run_command("user reset-password --username marta");

    store.password = stdout.lines().last().unwrap().to_owned();
    let sign_in = store.begin_sign_in().await;
    sign_in.send_correct_code().await.expect_status(200);
}

#[tokio::test]
async fn ends_only_that_users_tokens_streams_and_devices() {
    for command in ["reset-password", "disable"] {
        let shop = create_shop().await;
        let manager = shop.create_manager().await;
        register_device(&manager, "/devices", "phone").await;
        let mut stream = manager.open_live_stream().await;

        shop.server
            .run_command(&format!("user {command} --username marta"));
        shop.customer.place_storefront_order().await;

        manager.get("/auth/me").await.expect_status(401);
        assert_eq!(stream.receive_frame().await["code"], 4401);
        shop.server
            .wait_for_condition("NOT EXISTS (SELECT 1 FROM devices)")
            .await;
        shop.admin.get("/auth/me").await.expect_status(200);
    }
}

#[tokio::test]
async fn refuses_a_disabled_account_until_it_is_enabled() {
    let store = create_two_factor_store().await;

    for (command, expected_status) in [
        ("disable", 401),
        ("update --role admin", 401),
        ("update --enable", 200),
    ] {
        store
            .server
            .run_command(&format!("user {command} --username marta"));

        store.send_login().await.expect_status(expected_status);
    }
}

#[tokio::test]
async fn names_the_cause_of_a_refused_change() {
    let store = create_two_factor_store().await;

    for (arguments, expected_text) in [
        ("disable --username nobody", "no account has the username"),
        ("update --username marta", "required arguments"),
        (
            "update --username marta --email x",
            "must be an email address",
        ),
        (
            "update --username marta --email ADMIN@example.com",
            "email is already in use",
        ),
    ] {
        let stderr = expect_failure(&mut store.server.build_command(&format!("user {arguments}")));

        assert!(stderr.contains(expected_text), "{stderr}");
    }
}
