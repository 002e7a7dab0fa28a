//! The checkout of `ManualPaymentsProvider`: the operator's bank details and a reference.

use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::config::Config;
use crate::entities::funding::{self, FundingStatus};
use crate::error::ApiResult;
use crate::fundings::service::find_funding;
use crate::http::Path;
use crate::i18n::Language;
use crate::pages::{render_message_page, render_page};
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
) -> ApiResult<Response> {
    let funding = match path {
        Ok(Path(funding_id)) => find_funding(&state.db, funding_id).await?,
        Err(_) => None,
    };
    let Some(funding) = funding else {
        return Ok(render_message_page(
            StatusCode::NOT_FOUND,
            language,
            "pages.checkout_not_found",
        ));
    };
    render_page(&CheckoutPage {
        language,
        config: &state.config,
        funding,
    })
}
