use axum::http::StatusCode;
use axum::http::header::RETRY_AFTER;
use axum::response::{IntoResponse, Response};

use crate::error::ApiError;
use crate::i18n::Language;
use crate::pages::render_message_page;

const RETRY_AFTER_SECONDS: &str = "1";

/// Renders the error of a route that a browser opens. A 404 gets the texts of `not_found_key`.
pub fn render_error_page(error: &ApiError, language: Language, not_found_key: &str) -> Response {
    let status = error.status();
    if status == StatusCode::NOT_FOUND {
        return render_message_page(status, language, not_found_key);
    }
    tracing::error!(code = error.code(), %error, "browser request failed");
    let page = render_message_page(status, language, "pages.link_unavailable");
    ([(RETRY_AFTER, RETRY_AFTER_SECONDS)], page).into_response()
}
