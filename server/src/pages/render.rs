use std::sync::LazyLock;

use askama::Template;
use axum::http::{HeaderName, StatusCode, header};
use axum::response::{Html, IntoResponse, Response};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use sha2::{Digest, Sha256};

use crate::error::{ApiError, ApiResult};
use crate::i18n::Language;

/// `base.html` inlines it, so a page renders from its first response.
pub const STYLESHEET: &str = include_str!("../../templates/base.css");

pub const COPY_SCRIPT: &str = include_str!("../../templates/copy_reference.js");

/// Allows no style but `STYLESHEET`, no script but `COPY_SCRIPT`, and nothing from another origin.
static CONTENT_SECURITY_POLICY: LazyLock<String> = LazyLock::new(|| {
    let stylesheet_hash = BASE64_STANDARD.encode(Sha256::digest(STYLESHEET));
    let script_hash = BASE64_STANDARD.encode(Sha256::digest(COPY_SCRIPT));
    format!(
        "default-src 'none'; style-src 'sha256-{stylesheet_hash}'; \
         script-src 'sha256-{script_hash}'; font-src 'self'; img-src 'self' data:; \
         form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )
});

#[derive(Template)]
#[template(path = "message.html")]
struct MessagePage<'a> {
    language: Language,
    key: &'a str,
    title: String,
    message: String,
}

pub fn render_page(page: &impl Template) -> ApiResult<Response> {
    let headers = [
        (
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY.as_str(),
        ),
        (header::CACHE_CONTROL, "no-store"),
        (header::REFERRER_POLICY, "no-referrer"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (HeaderName::from_static("x-robots-tag"), "noindex"),
    ];
    let html = page.render().map_err(ApiError::internal)?;
    Ok((headers, Html(html)).into_response())
}

/// Renders the texts `KEY.title` and `KEY.message` from `locales/`, with the icon and the action
/// that `message.html` has for `key`.
pub fn render_message_page(status: StatusCode, language: Language, key: &str) -> Response {
    let page = MessagePage {
        language,
        key,
        title: language.translate_key(&format!("{key}.title")),
        message: language.translate_key(&format!("{key}.message")),
    };
    (status, render_page(&page)).into_response()
}
