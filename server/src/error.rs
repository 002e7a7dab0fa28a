//! The error type of every route, job and operator command.

use std::borrow::Cow;
use std::collections::BTreeMap;
use std::fmt;
use std::sync::Arc;
use std::time::Duration;

use axum::Extension;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use sea_orm::DbErr;
use serde::Serialize;
use utoipa::ToSchema;

use crate::database;
use crate::i18n::Language;

pub type ApiResult<T> = Result<T, ApiError>;

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorResponse {
    /// A stable snake_case identifier.
    pub code: &'static str,
    /// Text in the language of `Accept-Language`.
    pub message: String,
    /// For `validation_failed`: the message for each refused field, by its name in the request.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub fields: Option<BTreeMap<String, String>>,
}

/// An HTTP status and a code. The message is the text of `errors.CODE` in `locales/`.
#[derive(Clone, Debug)]
pub struct ApiError(Box<ErrorDetails>);

#[derive(Clone, Debug)]
struct ErrorDetails {
    status: StatusCode,
    code: &'static str,
    message: Message,
    arguments: Vec<(&'static str, String)>,
    retry_after: Option<Duration>,
    cause: Option<String>,
}

#[derive(Clone, Debug)]
enum Message {
    Localized,
    Field {
        name: Cow<'static, str>,
        code: &'static str,
    },
    Technical(String),
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str) -> Self {
        Self(Box::new(ErrorDetails {
            status,
            code,
            message: Message::Localized,
            arguments: Vec::new(),
            retry_after: None,
            cause: None,
        }))
    }

    pub fn bad_request(code: &'static str) -> Self {
        Self::new(StatusCode::BAD_REQUEST, code)
    }

    pub fn unauthorized() -> Self {
        Self::new(StatusCode::UNAUTHORIZED, "unauthorized")
    }

    pub fn forbidden(code: &'static str) -> Self {
        Self::new(StatusCode::FORBIDDEN, code)
    }

    pub fn not_found() -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found")
    }

    pub fn conflict(code: &'static str) -> Self {
        Self::new(StatusCode::CONFLICT, code)
    }

    pub fn unprocessable(code: &'static str) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code)
    }

    pub fn too_many_requests(code: &'static str, retry_after: Duration) -> Self {
        Self::new(StatusCode::TOO_MANY_REQUESTS, code).with_retry_after(retry_after)
    }

    /// 503 with `Retry-After`.
    pub fn unavailable(code: &'static str) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code).with_retry_after(Duration::from_secs(1))
    }

    /// A defect in the server.
    pub fn internal(cause: impl fmt::Display) -> Self {
        Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal_error").with_cause(cause)
    }

    /// 422 `validation_failed`. The message is the text of `fields.CODE` in `locales/`.
    pub fn invalid_field(name: impl Into<Cow<'static, str>>, code: &'static str) -> Self {
        let mut error = Self::unprocessable("validation_failed");
        error.0.message = Message::Field {
            name: name.into(),
            code,
        };
        error
    }

    /// An error that programmers read: `message` is English whatever the request's language.
    pub fn technical(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        let mut error = Self::new(status, code);
        error.0.message = Message::Technical(message.into());
        error
    }

    /// Sets the value of the message's `%{name}` placeholder.
    pub fn with_argument(mut self, name: &'static str, value: impl ToString) -> Self {
        self.0.arguments.push((name, value.to_string()));
        self
    }

    pub fn with_retry_after(mut self, delay: Duration) -> Self {
        self.0.retry_after = Some(delay);
        self
    }

    /// Records the underlying failure, which is logged and never sent to the client.
    pub fn with_cause(mut self, cause: impl fmt::Display) -> Self {
        self.0.cause = Some(format!("{cause:#}"));
        self
    }

    pub fn status(&self) -> StatusCode {
        self.0.status
    }

    pub fn code(&self) -> &'static str {
        self.0.code
    }

    pub fn render_response(&self, language: Language) -> Response {
        let message = self.render_message(language);
        let fields = match &self.0.message {
            Message::Field { name, .. } => Some([(name.to_string(), message.clone())].into()),
            Message::Localized | Message::Technical(_) => None,
        };
        let body = ErrorResponse {
            code: self.code(),
            message,
            fields,
        };

        let mut response = (self.status(), axum::Json(body)).into_response();
        let headers = response.headers_mut();
        if let Some(delay) = self.0.retry_after {
            headers.insert(header::RETRY_AFTER, delay.as_secs().max(1).into());
        }
        if self.status() == StatusCode::UNAUTHORIZED {
            headers.insert(
                header::WWW_AUTHENTICATE,
                header::HeaderValue::from_static("Bearer"),
            );
        }
        response
    }

    fn render_message(&self, language: Language) -> String {
        let key = match &self.0.message {
            Message::Localized => format!("errors.{}", self.code()),
            Message::Field { code, .. } => format!("fields.{code}"),
            Message::Technical(message) => return message.clone(),
        };
        language.translate_with(&key, &self.0.arguments)
    }
}

/// The English message with its field and cause, for logs and operator commands.
impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        if let Message::Field { name, .. } = &self.0.message {
            write!(formatter, "{name}: ")?;
        }
        formatter.write_str(&self.render_message(Language::English))?;
        if let Some(cause) = &self.0.cause {
            write!(formatter, " ({cause})")?;
        }
        Ok(())
    }
}

impl std::error::Error for ApiError {}

/// The body depends on the request's language, so the `render_errors` middleware writes it.
impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        (self.status(), Extension(self)).into_response()
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        if database::is_transient_error(&error) {
            Self::unavailable("service_unavailable").with_cause(error)
        } else {
            Self::internal(error)
        }
    }
}

impl From<Arc<ApiError>> for ApiError {
    fn from(error: Arc<ApiError>) -> Self {
        Arc::unwrap_or_clone(error)
    }
}
