//! Sends plain-text email over SMTP.

use std::time::Duration;

use anyhow::{Context, Result};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::config::MailConfig;

pub struct Email {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    timeout: Duration,
}

impl Mailer {
    /// `timeout` bounds a whole send, from the connection to the server's last reply.
    pub fn new(config: &MailConfig, timeout: Duration) -> Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("GRANEL_SMTP_URL must be a valid SMTP URL")?
            .build();
        Ok(Self {
            transport,
            sender: config.sender.clone(),
            timeout,
        })
    }

    pub async fn send_email(&self, email: Email) -> Result<()> {
        let address = email
            .recipient
            .parse()
            .context("recipient must be an email address")?;
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, address))
            .subject(email.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(email.body)?;
        tokio::time::timeout(self.timeout, self.transport.send(message))
            .await
            .with_context(|| format!("the SMTP send timed out after {:?}", self.timeout))??;
        Ok(())
    }
}
