//! The fake provider's checkout. Unlike the control routes, a phone on the network can reach it.

use axum::{Router, extract::State, http::StatusCode, response::Redirect, routing::post};
use uuid::Uuid;
use vouchmint::{
    entities::funding,
    error::{ApiError, ApiResult},
    fundings::{service::find_funding, settlement},
    http::Path,
    state::AppState,
};

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/dev/checkout/{id}/complete", post(complete_checkout))
        .route("/dev/checkout/{id}/fail", post(fail_checkout))
}

async fn complete_checkout(
    State(state): State<AppState>,
    Path(funding_id): Path<Uuid>,
) -> ApiResult<Redirect> {
    let funding = find_funding(&state.db, funding_id)
        .await?
        .ok_or_else(ApiError::not_found)?;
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
