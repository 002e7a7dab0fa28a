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
    footer: &'a str,
}

pub fn render_mail(to: &str, language: Language, content: MailContent<'_>) -> ApiResult<Mail> {
    let [subject, title, message, warning] = ["subject", "title", "message", "warning"]
        .map(|part| language.translate_with(&format!("{}.{part}", content.key), content.arguments));
    let footer = language.translate_with("mail.footer", &[("email", to)]);
    let template = MailTemplate {
        language_tag: language.tag(),
        title: &title,
        message: &message,
        code: content.code,
        warning: &warning,
        footer: &footer,
    };
    let text = match content.code {
        Some(code) => format!("{title}\n\n{message}\n\n{code}\n\n{warning}\n\n{footer}\n"),
        None => format!("{title}\n\n{message}\n\n{warning}\n\n{footer}\n"),
    };
    Ok(Mail {
        to: to.to_owned(),
        subject,
        text,
        html: template.render().map_err(ApiError::internal)?,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn render_sign_in_mail(to: &str) -> Mail {
        let content = MailContent {
            key: "mail.sign_in",
            arguments: &[("code", "123456"), ("minutes", "10")],
            code: Some("123456"),
        };
        render_mail(to, Language::English, content).unwrap()
    }

    #[test]
    fn text_part_has_the_code_on_its_own_line() {
        let mail = render_sign_in_mail("name@example.com");

        assert!(mail.text.lines().any(|line| line == "123456"));
    }

    #[test]
    fn html_part_escapes_the_address() {
        let mail = render_sign_in_mail("a&lt@example.com");

        assert!(mail.html.contains("a&#38;lt@example.com"));
    }
}
