//! The fake provider's checkout. Unlike the control routes, a phone on the network can reach it.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{Redirect, Response};
use axum::routing::{get, post};
use uuid::Uuid;
use vouchmint::entities::funding::{self, FundingStatus};
use vouchmint::error::ApiResult;
use vouchmint::fundings::service::get_funding;
use vouchmint::fundings::settlement;
use vouchmint::http::Path;
use vouchmint::i18n::Language;
use vouchmint::pages::render_page;
use vouchmint::state::AppState;

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/dev/checkout/{id}", get(show_checkout_page))
        .route("/dev/checkout/{id}/complete", post(complete_checkout))
        .route("/dev/checkout/{id}/fail", post(fail_checkout))
}

#[derive(Template)]
#[template(path = "fake_checkout.html")]
struct FakeCheckoutPage {
    language: Language,
    funding: funding::Model,
}

async fn show_checkout_page(
    State(state): State<AppState>,
    Path(funding_id): Path<Uuid>,
) -> ApiResult<Response> {
    render_page(&FakeCheckoutPage {
        language: Language::English,
        funding: get_funding(&state.db, funding_id).await?,
    })
}

async fn complete_checkout(
    State(state): State<AppState>,
    Path(funding_id): Path<Uuid>,
) -> ApiResult<Redirect> {
    let funding = get_funding(&state.db, funding_id).await?;
    let result = settlement::complete_funding(&state, funding_id, funding.requested_amount).await;
    redirect_to_page(funding_id, result)
}

async fn fail_checkout(
    State(state): State<AppState>,
    Path(funding_id): Path<Uuid>,
) -> ApiResult<Redirect> {
    redirect_to_page(
        funding_id,
        settlement::fail_funding(&state, funding_id).await,
    )
}

/// A conflict is a second tap on a button, and the page shows the result of the first.
fn redirect_to_page(funding_id: Uuid, result: ApiResult<funding::Model>) -> ApiResult<Redirect> {
    match result {
        Err(error) if error.status() != StatusCode::CONFLICT => Err(error),
        _ => Ok(Redirect::to(&format!("/dev/checkout/{funding_id}"))),
    }
}
