use anyhow::Context;
use async_trait::async_trait;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use uuid::Uuid;

use super::{Mail, Mailer};
use crate::config::Config;

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        // Some providers reject mail that has no Message-ID, and lettre adds none by default.
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.parse()?))
            .subject(mail.subject)
            .multipart(MultiPart::alternative_plain_html(mail.text, mail.html))?;
        self.transport.send(message).await?;
        Ok(())
    }
}
