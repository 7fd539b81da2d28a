//! Settings from `GRANEL_*` environment variables. Each error names its variable.

use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;
use std::time::Duration;

use anyhow::{Context, Result, bail, ensure};
use lettre::message::Mailbox;
use url::{Position, Url};

const DEFAULT_DATA_DIRECTORY: &str = "./data";
const DEFAULT_BIND_ADDRESS: &str = "127.0.0.1:8080";
const WRITE_TIMEOUT: Duration = Duration::from_secs(10);

/// Not `Debug`: the SMTP URL can hold a password.
#[derive(Clone)]
pub struct Config {
    pub data_directory: PathBuf,
    pub bind_address: SocketAddr,
    pub tls: Option<TlsConfig>,
    pub mail: Option<MailConfig>,
    pub push_relay_url: Option<Url>,
    /// The bearer token of a relay that demands one.
    pub push_relay_token: Option<String>,
    /// How long a write waits for the database before it answers `store_busy`.
    pub write_timeout: Duration,
    pub timings: Timings,
}

/// The network timeouts and intervals of notification delivery. No variable sets them.
#[derive(Clone, Copy)]
pub struct Timings {
    /// How long a new stream may take to send its `subscribe` frame.
    pub subscribe_timeout: Duration,
    pub heartbeat_interval: Duration,
    pub stream_idle_timeout: Duration,
    /// How often the relay senders and the email fallback look for deliveries that became due.
    pub delivery_poll_interval: Duration,
    pub relay_timeout: Duration,
    pub mail_timeout: Duration,
}

impl Default for Timings {
    fn default() -> Self {
        Self {
            subscribe_timeout: Duration::from_secs(5),
            heartbeat_interval: Duration::from_secs(25),
            stream_idle_timeout: Duration::from_secs(60),
            delivery_poll_interval: Duration::from_millis(500),
            relay_timeout: Duration::from_secs(10),
            mail_timeout: Duration::from_secs(10),
        }
    }
}

#[derive(Clone)]
pub struct TlsConfig {
    pub certificate_path: PathBuf,
    pub key_path: PathBuf,
}

#[derive(Clone)]
pub struct MailConfig {
    /// In the format of lettre's `from_url`. Demands TLS unless the host is loopback.
    pub smtp_url: Url,
    pub sender: Mailbox,
}

impl Config {
    pub fn from_env() -> Result<Self> {
        for (name, value) in std::env::vars_os() {
            let name = name.to_string_lossy();
            ensure!(
                !name.starts_with("GRANEL_") || value.to_str().is_some(),
                "{name} must be valid UTF-8"
            );
        }
        Self::from_variables(|name| std::env::var(name).ok())
    }

    /// An empty variable counts as unset.
    pub fn from_variables(read_variable: impl Fn(&str) -> Option<String>) -> Result<Self> {
        let get_value = |name: &str| read_variable(name).filter(|value| !value.is_empty());
        let get_pair = |first: &str, second: &str| match (get_value(first), get_value(second)) {
            (Some(_), None) => bail!("{second} must be set when {first} is set"),
            (None, Some(_)) => bail!("{first} must be set when {second} is set"),
            (first_value, second_value) => Ok(first_value.zip(second_value)),
        };
        let data_directory = get_value("GRANEL_DATA_DIR").unwrap_or(DEFAULT_DATA_DIRECTORY.into());
        let bind_address = get_value("GRANEL_BIND_ADDRESS").unwrap_or(DEFAULT_BIND_ADDRESS.into());
        let push_relay_token = get_value("GRANEL_PUSH_RELAY_TOKEN");
        if let Some(token) = &push_relay_token {
            get_pair("GRANEL_PUSH_RELAY_URL", "GRANEL_PUSH_RELAY_TOKEN")?;
            ensure!(
                token.bytes().all(|byte| byte.is_ascii_graphic()),
                "GRANEL_PUSH_RELAY_TOKEN must be printable ASCII without spaces"
            );
        }

        Ok(Self {
            data_directory: data_directory.into(),
            bind_address: bind_address.parse().with_context(|| {
                format!("GRANEL_BIND_ADDRESS must be IP:PORT, got {bind_address:?}")
            })?,
            tls: get_pair("GRANEL_TLS_CERT", "GRANEL_TLS_KEY")?.map(|(certificate, key)| {
                TlsConfig {
                    certificate_path: certificate.into(),
                    key_path: key.into(),
                }
            }),
            mail: get_pair("GRANEL_SMTP_URL", "GRANEL_MAIL_FROM")?
                .map(|(smtp_url, sender)| parse_mail_config(&smtp_url, &sender))
                .transpose()?,
            push_relay_url: get_value("GRANEL_PUSH_RELAY_URL")
                .map(|url| parse_relay_url(&url))
                .transpose()?,
            push_relay_token,
            write_timeout: WRITE_TIMEOUT,
            timings: Timings::default(),
        })
    }
}

fn parse_mail_config(smtp_url: &str, sender: &str) -> Result<MailConfig> {
    // The message omits the value, which can hold a password.
    let mut smtp_url = Url::parse(smtp_url).ok().filter(is_smtp_url).context(
        "GRANEL_SMTP_URL must be smtp[s]://[USER:PASSWORD@]HOST[:PORT], with USER and PASSWORD \
         percent-encoded",
    )?;
    if smtp_url.scheme() == "smtp" && !has_loopback_host(&smtp_url) {
        // lettre treats a bare smtp:// as plaintext; this makes STARTTLS mandatory.
        smtp_url.set_query(Some("tls=required"));
    }
    let sender = sender
        .parse()
        .with_context(|| format!("GRANEL_MAIL_FROM must be an email address, got {sender:?}"))?;
    Ok(MailConfig { smtp_url, sender })
}

fn is_smtp_url(url: &Url) -> bool {
    // An unencoded `/`, `?` or `#` in the password would make the user name the host.
    matches!(url.scheme(), "smtp" | "smtps")
        && url.has_host()
        && url.username().is_empty() == url.password().is_none()
        && !url[Position::BeforePath..].contains('@')
}

fn parse_relay_url(text: &str) -> Result<Url> {
    let url = Url::parse(text).context("GRANEL_PUSH_RELAY_URL must be a URL")?;
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "GRANEL_PUSH_RELAY_URL must start with http:// or https://"
    );
    Ok(url)
}

fn has_loopback_host(url: &Url) -> bool {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost" || host.parse().is_ok_and(|ip: IpAddr| ip.is_loopback())
}
