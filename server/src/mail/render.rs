use askama::Template;

use super::Mail;
use crate::error::{ApiError, ApiResult};
use crate::i18n::Language;

#[derive(Default)]
pub struct MailContent<'a> {
    /// The texts are `KEY.subject`, `KEY.title`, `KEY.message` and `KEY.warning` in `locales/`.
    pub key: &'a str,
    pub arguments: &'a [(&'a str, &'a str)],
    /// Shown in large type below the message.
    pub code: Option<&'a str>,
}

#[derive(Template)]
#[template(path = "mail.html")]
struct MailTemplate<'a> {
    language_tag: &'a str,
    title: &'a str,
    message: &'a str,
    code: Option<&'a str>,
    warning: &'a str,
}

pub fn render_mail(to: &str, language: Language, content: MailContent<'_>) -> ApiResult<Mail> {
    let [subject, title, message, warning] = ["subject", "title", "message", "warning"]
        .map(|part| language.translate_with(&format!("{}.{part}", content.key), content.arguments));
    let template = MailTemplate {
        language_tag: language.tag(),
        title: &title,
        message: &message,
        code: content.code,
        warning: &warning,
    };
    let text = match content.code {
        Some(code) => format!("{title}\n\n{message}\n\n{code}\n\n{warning}\n"),
        None => format!("{title}\n\n{message}\n\n{warning}\n"),
    };
    Ok(Mail {
        to: to.to_owned(),
        subject,
        text,
        html: template.render().map_err(ApiError::internal)?,
    })
}
