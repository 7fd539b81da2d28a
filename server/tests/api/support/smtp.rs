//! A local SMTP server that records what it receives.

use std::io;
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use granel_server::config::MailConfig;
use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader, Lines};
use tokio::net::tcp::OwnedReadHalf;
use tokio::net::{TcpListener, TcpStream};

use super::wait_until;

#[derive(Clone, Copy, Default, PartialEq)]
pub enum SmtpBehavior {
    #[default]
    Accept,
    /// Answers `MAIL FROM` with a temporary failure.
    Reject,
    /// Never answers `DATA`.
    Hang,
}

#[derive(Clone, Debug)]
pub struct ReceivedEmail {
    pub recipients: Vec<String>,
    pub subject: String,
    /// Decoded, with `\n` line ends.
    pub body: String,
}

impl ReceivedEmail {
    /// Returns the six-digit verification code in the body.
    pub fn extract_code(&self) -> String {
        let mut numbers = self
            .body
            .split(|character: char| !character.is_ascii_digit());
        numbers.find(|digits| digits.len() == 6).unwrap().to_owned()
    }
}

/// Returns a six-digit code that differs from `code`.
pub fn build_incorrect_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

#[derive(Default)]
struct SmtpState {
    behavior: SmtpBehavior,
    connection_count: usize,
    emails: Vec<ReceivedEmail>,
}

/// Stops with the test's runtime.
pub struct SmtpStandIn {
    address: SocketAddr,
    state: Arc<Mutex<SmtpState>>,
}

pub async fn spawn_smtp_server() -> SmtpStandIn {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp = SmtpStandIn {
        address: listener.local_addr().unwrap(),
        state: Arc::default(),
    };
    let state = smtp.state.clone();
    tokio::spawn(async move {
        while let Ok((socket, _)) = listener.accept().await {
            tokio::spawn(serve_connection(socket, state.clone()));
        }
    });
    smtp
}

impl SmtpStandIn {
    pub fn build_mail_config(&self) -> MailConfig {
        MailConfig {
            smtp_url: format!("smtp://{}", self.address).parse().unwrap(),
            sender: "store@example.com".parse().unwrap(),
        }
    }

    /// Applies to later connections.
    pub fn set_behavior(&self, behavior: SmtpBehavior) {
        self.state.lock().unwrap().behavior = behavior;
    }

    pub fn list_emails(&self) -> Vec<ReceivedEmail> {
        self.state.lock().unwrap().emails.clone()
    }

    /// Waits until at least `email_count` emails have arrived, and returns all of them.
    pub async fn wait_for_emails(&self, email_count: usize) -> Vec<ReceivedEmail> {
        wait_until("an email", async || self.list_emails().len() >= email_count).await;
        self.list_emails()
    }

    pub async fn wait_for_connection(&self) {
        wait_until("an SMTP connection", async || {
            self.state.lock().unwrap().connection_count > 0
        })
        .await;
    }
}

async fn serve_connection(socket: TcpStream, state: Arc<Mutex<SmtpState>>) -> io::Result<()> {
    let behavior = state.lock().unwrap().behavior;
    state.lock().unwrap().connection_count += 1;
    let (reader, mut writer) = socket.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipients = Vec::new();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(line) = lines.next_line().await? {
        let (command, argument) = line.split_once(':').unwrap_or((&line, ""));
        let mut reply = "250 OK\r\n";
        match command {
            "MAIL FROM" if behavior == SmtpBehavior::Reject => reply = "451 Try again\r\n",
            "RCPT TO" => recipients.push(argument.trim_matches(['<', '>']).to_owned()),
            "DATA" if behavior == SmtpBehavior::Hang => continue,
            "DATA" => {
                writer.write_all(b"354 Continue\r\n").await?;
                let email = read_email(&mut lines, std::mem::take(&mut recipients)).await?;
                state.lock().unwrap().emails.push(email);
            }
            "QUIT" => reply = "221 Closing\r\n",
            _ => {}
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

async fn read_email(
    lines: &mut Lines<BufReader<OwnedReadHalf>>,
    recipients: Vec<String>,
) -> io::Result<ReceivedEmail> {
    let mut data = String::new();
    while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
        data += line.strip_prefix('.').unwrap_or(&line);
        data += "\r\n";
    }
    let message = MessageParser::default().parse(&data).unwrap();
    Ok(ReceivedEmail {
        recipients,
        subject: message.subject().unwrap().to_owned(),
        body: message
            .body_text(0)
            .unwrap()
            .trim_end()
            .replace("\r\n", "\n"),
    })
}
