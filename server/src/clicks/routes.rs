//! These routes are served without the API's middleware, so they set their own headers, and their
//! errors are pages.

use axum::extract::{Request, State};
use axum::http::header::{CACHE_CONTROL, LOCATION};
use axum::http::{HeaderMap, HeaderValue, StatusCode};
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::offer_page::render_offer_page;
use super::visit::Visit;
use crate::entities::channel::Channel;
use crate::error::{ApiError, ApiResult};
use crate::http::{Path, render_error_page};
use crate::i18n::Language;
use crate::links::code::parse_link_code;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(open_link))
        .route("/r/{code}/", get(open_link))
}

/// Records a click, then redirects to the destination with `ref` and `rclid` added.
#[utoipa::path(
    get,
    path = "/r/{code}",
    security(()),
    params(
        ("code" = String, Path, description = "The link's code, in any letter case."),
        ("c" = Option<Channel>, Query, description = "Where the link was shared. An unknown value is `direct`."),
        ("to" = Option<String>, Query, description = "A URL on the destination's host. Any other is ignored."),
    ),
    responses(
        (status = FOUND, description = "The click is committed"),
        (status = OK, description = "The offer page of a campaign without a destination", body = String, content_type = "text/html"),
        (status = NOT_FOUND, description = "The code is unknown or deleted", body = String, content_type = "text/html"),
        (status = SERVICE_UNAVAILABLE, description = "The click could not be stored", body = String, content_type = "text/html"),
    ),
)]
async fn open_link(
    State(state): State<AppState>,
    code: ApiResult<Path<String>>,
    request: Request,
) -> Response {
    let visit = Visit::from_request(&request);
    let headers = request.into_parts().0.headers;
    let result = match code {
        Ok(Path(code)) => record_visit(&state, &code, visit, &headers).await,
        Err(error) => Err(error),
    };
    result.unwrap_or_else(|error| {
        let language = Language::from_headers(&headers);
        render_error_page(&error, language, "pages.link_not_found")
    })
}

async fn record_visit(
    state: &AppState,
    code: &str,
    mut visit: Visit,
    headers: &HeaderMap,
) -> ApiResult<Response> {
    // A link at the end of a sentence is often copied with the punctuation after it.
    let code = code.trim_end_matches(|character: char| !character.is_alphanumeric());
    let code = parse_link_code(code).ok_or_else(ApiError::not_found)?;
    let link = state
        .link_cache
        .find_link(&code)
        .await?
        .ok_or_else(ApiError::not_found)?;

    let product_url = visit.product_url.take();
    let click = visit.into_click(link.id, state.clock.now());
    let click_id = click.id;
    state.click_writer.submit_input(click).await?;

    let Some(destination) = &link.destination else {
        // Boxing keeps the page's queries out of the future that every redirect allocates.
        return Box::pin(render_offer_page(
            state,
            link.campaign_id,
            &code,
            Language::from_headers(headers),
        ))
        .await;
    };
    let product = product_url.and_then(|url| destination.resolve_product_url(&url, &code));
    let location = product
        .as_ref()
        .unwrap_or(destination)
        .build_location(click_id)?;
    let headers = [
        (LOCATION, location),
        (CACHE_CONTROL, HeaderValue::from_static("no-store")),
    ];
    Ok((StatusCode::FOUND, headers).into_response())
}
