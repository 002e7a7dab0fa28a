use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{AllowHeaders, AllowMethods, AllowOrigin, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::TimeoutLayer;
use tower_http::trace::TraceLayer;
use tracing::Span;

use crate::config::Config;
use crate::error::ApiError;
use crate::i18n::Language;
use crate::state::AppState;

const MAX_BODY_BYTES: usize = 64 * 1024;
const CORS_MAX_AGE: Duration = Duration::from_hours(1);

/// Wraps every route. The layers are listed from the outermost to the innermost.
pub fn apply_layers(router: Router<AppState>, config: &Config) -> Router<AppState> {
    router.layer((
        TraceLayer::new_for_http()
            .make_span_with(create_request_span)
            .on_failure(()),
        create_cors_layer(&config.cors_allowed_origins),
        SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ),
        SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ),
        middleware::from_fn(render_errors),
        CatchPanicLayer::custom(|_| ApiError::internal("handler panicked").into_response()),
        // Not 408, which HTTP clients answer by repeating the request.
        TimeoutLayer::with_status_code(StatusCode::GATEWAY_TIMEOUT, config.request_timeout),
        DefaultBodyLimit::max(MAX_BODY_BYTES),
    ))
}

/// Logs the route's pattern and never the URL, which can hold a download token.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::debug_span!("request", method = %request.method(), route)
}

fn create_cors_layer(allowed_origins: &[HeaderValue]) -> CorsLayer {
    let allow_origin = if allowed_origins.iter().any(|origin| origin == "*") {
        AllowOrigin::any()
    } else {
        AllowOrigin::list(allowed_origins.to_vec())
    };
    CorsLayer::new()
        .allow_origin(allow_origin)
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .max_age(CORS_MAX_AGE)
}

/// Writes the body of each error in the request's language, and logs server errors.
async fn render_errors(request: Request, next: Next) -> Response {
    let accept_language = request.headers().get(header::ACCEPT_LANGUAGE).cloned();
    let route = request.extensions().get::<MatchedPath>().cloned();
    let method = request.method().clone();

    let mut response = next.run(request).await;
    let error = match response.extensions_mut().remove::<ApiError>() {
        Some(error) => error,
        None if response.status() == StatusCode::GATEWAY_TIMEOUT => {
            ApiError::new(StatusCode::GATEWAY_TIMEOUT, "request_timeout")
        }
        None => return response,
    };
    if error.status().is_server_error() {
        let route = route.as_ref().map(MatchedPath::as_str);
        tracing::error!(%method, route, code = error.code(), %error, "request failed");
    }
    error.render_response(Language::from_accept_language(accept_language.as_ref()))
}
