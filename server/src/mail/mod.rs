//! Outgoing mail.

mod render;
mod smtp;

use async_trait::async_trait;

pub use self::render::{MailContent, render_mail};
pub use self::smtp::SmtpMailer;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

#[derive(Clone)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}

/// Sends `mail`. A failure or a timeout of the mail server is 503 `mail_unavailable`.
pub async fn send_mail(state: &AppState, mail: Mail) -> ApiResult<()> {
    tokio::time::timeout(
        state.config.dependency_timeout,
        state.mailer.send_mail(mail),
    )
    .await
    .unwrap_or_else(|elapsed| Err(elapsed.into()))
    .map_err(|error| ApiError::unavailable("mail_unavailable").with_cause(error))
}
