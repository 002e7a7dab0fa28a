use askama::Template;

use super::codes::{CODE_LIFETIME, CodePurpose};
use crate::{
    error::{ApiError, ApiResult},
    i18n::Language,
    mail::Mail,
};

#[derive(Template)]
#[template(path = "mail/code.html")]
struct CodeTemplate<'a> {
    language_tag: &'a str,
    title: &'a str,
    instruction: &'a str,
    code: &'a str,
    warning: &'a str,
}

pub fn create_code_mail(
    email: &str,
    purpose: CodePurpose,
    code: &str,
    language: Language,
) -> ApiResult<Mail> {
    let minutes = CODE_LIFETIME.num_minutes().to_string();
    let [subject, title, instruction, warning] = ["subject", "title", "instruction", "warning"]
        .map(|part| {
            let key = format!("mail.{}.{part}", purpose.name());
            language.translate_with(&key, &[("code", code), ("minutes", &minutes)])
        });
    let template = CodeTemplate {
        language_tag: language.tag(),
        title: &title,
        instruction: &instruction,
        code,
        warning: &warning,
    };
    Ok(Mail {
        to: email.to_owned(),
        subject,
        text: format!("{title}\n\n{instruction}\n\n{code}\n\n{warning}\n"),
        html: template.render().map_err(ApiError::internal)?,
    })
}
