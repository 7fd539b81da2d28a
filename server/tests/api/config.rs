use granel_server::config::Config;

fn parse_config(variables: &[(&str, &str)]) -> anyhow::Result<Config> {
    Config::from_variables(|name| {
        let variable = variables.iter().find(|(key, _)| *key == name);
        variable.map(|(_, value)| (*value).to_owned())
    })
}

fn parse_smtp_url(url: &str) -> String {
    let variables = [
        ("GRANEL_SMTP_URL", url),
        ("GRANEL_MAIL_FROM", "shop@example.com"),
    ];
    parse_config(&variables)
        .unwrap()
        .mail
        .unwrap()
        .smtp_url
        .into()
}

#[test]
fn defaults_to_loopback_and_a_local_data_directory() {
    let config = parse_config(&[]).unwrap();

    assert_eq!(config.bind_address.to_string(), "127.0.0.1:8080");
    assert_eq!(config.data_directory.to_str(), Some("./data"));
}

#[test]
fn requires_starttls_for_a_remote_smtp_host() {
    let url = parse_smtp_url("smtp://mail.example.com:587?tls=opportunistic");

    assert_eq!(url, "smtp://mail.example.com:587?tls=required");
}

#[test]
fn allows_plaintext_smtp_on_loopback() {
    assert_eq!(parse_smtp_url("smtp://127.0.0.1:25"), "smtp://127.0.0.1:25");
}

#[test]
fn names_the_variable_of_an_invalid_setting() {
    for (name, value, expected_prefix) in [
        ("GRANEL_BIND_ADDRESS", "8080", "GRANEL_BIND_ADDRESS"),
        ("GRANEL_TLS_CERT", "cert.pem", "GRANEL_TLS_KEY"),
        ("GRANEL_SMTP_URL", "smtp://localhost", "GRANEL_MAIL_FROM"),
        ("GRANEL_PUSH_RELAY_URL", "relay", "GRANEL_PUSH_RELAY_URL"),
        ("GRANEL_PUSH_RELAY_TOKEN", "abc", "GRANEL_PUSH_RELAY_URL"),
    ] {
        let message = parse_config(&[(name, value)]).err().unwrap().to_string();

        assert!(message.starts_with(expected_prefix), "{message}");
    }
}

#[test]
fn rejects_an_unencoded_smtp_password_without_repeating_it() {
    for password in ["12/secret", "12?secret", "12#secret", "x/secret"] {
        let url = format!("smtp://shop:{password}@mail.example.com");
        let variables = [
            ("GRANEL_SMTP_URL", url.as_str()),
            ("GRANEL_MAIL_FROM", "shop@example.com"),
        ];

        let message = format!("{:#}", parse_config(&variables).err().unwrap());

        assert!(message.contains("percent-encoded"), "{message}");
        assert!(!message.contains("secret"), "{message}");
    }
}
