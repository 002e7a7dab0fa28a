//! The checkout of `ManualPaymentsProvider`: the operator's bank details and a reference.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::config::Config;
use crate::entities::funding::{self, FundingStatus};
use crate::error::{ApiError, ApiResult};
use crate::fundings::service::get_funding;
use crate::http::{Path, render_error_page};
use crate::i18n::Language;
use crate::pages::render_page;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(show_checkout_page))
}

#[derive(Template)]
#[template(path = "checkout.html")]
struct CheckoutPage<'a> {
    language: Language,
    config: &'a Config,
    funding: funding::Model,
}

/// Shows how to pay a funding by bank transfer, or its result. Opening it changes nothing.
#[utoipa::path(
    get,
    path = "/checkout/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, content_type = "text/html", body = String)),
    security(()),
)]
async fn show_checkout_page(
    State(state): State<AppState>,
    language: Language,
    path: ApiResult<Path<Uuid>>,
) -> Response {
    let result = match path {
        Ok(Path(funding_id)) => render_checkout_page(&state, funding_id, language).await,
        Err(_) => Err(ApiError::not_found()),
    };
    result.unwrap_or_else(|error| render_error_page(&error, language, "pages.checkout_not_found"))
}

async fn render_checkout_page(
    state: &AppState,
    funding_id: Uuid,
    language: Language,
) -> ApiResult<Response> {
    let funding = get_funding(&state.db, funding_id).await?;
    render_page(&CheckoutPage {
        language,
        config: &state.config,
        funding,
    })
}
