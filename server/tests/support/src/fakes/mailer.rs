use std::collections::HashMap;
use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use anyhow::ensure;
use async_trait::async_trait;
use vouchmint::mail::{Mail, Mailer};

/// Prints each mail's subject, and keeps the last mail to each recipient.
#[derive(Default)]
pub struct FakeMailer {
    last_mails: Mutex<HashMap<String, Mail>>,
    is_unreachable: AtomicBool,
}

impl FakeMailer {
    /// While set, every mail fails.
    pub fn set_unreachable(&self, is_unreachable: bool) {
        self.is_unreachable.store(is_unreachable, Ordering::Relaxed);
    }

    pub fn get_last_mail(&self, email: &str) -> Option<Mail> {
        self.last_mails.lock().unwrap().get(email).cloned()
    }

    pub fn get_last_code(&self, email: &str) -> Option<String> {
        let subject = self.get_last_mail(email)?.subject;
        Some(subject.chars().filter(char::is_ascii_digit).collect())
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        ensure!(
            !self.is_unreachable.load(Ordering::Relaxed),
            "connection refused"
        );
        println!("Mail to {}: {}", mail.to, mail.subject);
        self.last_mails
            .lock()
            .unwrap()
            .insert(mail.to.clone(), mail);
        Ok(())
    }
}
