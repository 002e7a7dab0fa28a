use std::{collections::HashMap, sync::Mutex};

use async_trait::async_trait;
use vouchmint::mail::{Mail, Mailer};

/// Prints each mail's subject, and keeps the last mail to each recipient.
#[derive(Default)]
pub struct FakeMailer(Mutex<HashMap<String, Mail>>);

impl FakeMailer {
    pub fn get_last_mail(&self, email: &str) -> Option<Mail> {
        self.0.lock().unwrap().get(email).cloned()
    }

    pub fn get_last_code(&self, email: &str) -> Option<String> {
        let subject = self.get_last_mail(email)?.subject;
        Some(subject.chars().filter(char::is_ascii_digit).collect())
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        println!("Mail to {}: {}", mail.to, mail.subject);
        self.0.lock().unwrap().insert(mail.to.clone(), mail);
        Ok(())
    }
}
