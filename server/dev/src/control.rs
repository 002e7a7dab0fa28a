//! Routes through which the seed script and the end-to-end tests control the fakes.

use std::net::SocketAddr;
use std::sync::Arc;

use axum::extract::{ConnectInfo, Request, State};
use axum::http::StatusCode;
use axum::middleware::map_request;
use axum::routing::{get, post, put};
use axum::{Extension, Router};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::{Value, json};
use test_support::fakes::{FakeClock, FakeMailer, FakePaymentsProvider, PayoutMode};
use vouchmint::error::{ApiError, ApiResult};
use vouchmint::http::{Json, Query};
use vouchmint::jobs::run_all_jobs;
use vouchmint::state::AppState;
use vouchmint::validation::validate_email;

pub fn create_router(
    clock: Arc<FakeClock>,
    mailer: Arc<FakeMailer>,
    payments: Arc<FakePaymentsProvider>,
) -> Router<AppState> {
    Router::new()
        .route("/dev/code", get(get_code).layer(Extension(mailer)))
        .route("/dev/clock", put(set_clock).layer(Extension(clock)))
        .route(
            "/dev/payouts",
            put(set_payout_mode).layer(Extension(payments)),
        )
        .route("/dev/jobs", post(run_jobs))
        .route_layer(map_request(require_loopback_peer))
}

/// The dev server can be open to the local network, for phones. These routes are not.
async fn require_loopback_peer(
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
) -> ApiResult<Request> {
    if !peer.ip().to_canonical().is_loopback() {
        return Err(ApiError::not_found());
    }
    Ok(request)
}

#[derive(Deserialize)]
struct CodeQuery {
    email: String,
}

async fn get_code(
    Extension(mailer): Extension<Arc<FakeMailer>>,
    Query(query): Query<CodeQuery>,
) -> ApiResult<Json<Value>> {
    let email = validate_email("email", &query.email)?;
    let code = mailer
        .get_last_code(&email)
        .ok_or_else(ApiError::not_found)?;
    Ok(Json(json!({ "code": code })))
}

#[derive(Deserialize)]
struct SetClockRequest {
    /// `null` returns to the system's time.
    now: Option<DateTime<Utc>>,
}

async fn set_clock(
    Extension(clock): Extension<Arc<FakeClock>>,
    Json(request): Json<SetClockRequest>,
) -> StatusCode {
    clock.run_from(request.now.unwrap_or_else(Utc::now));
    StatusCode::NO_CONTENT
}

#[derive(Deserialize)]
struct SetPayoutModeRequest {
    mode: PayoutMode,
}

async fn set_payout_mode(
    Extension(payments): Extension<Arc<FakePaymentsProvider>>,
    Json(request): Json<SetPayoutModeRequest>,
) -> StatusCode {
    payments.set_payout_mode(request.mode);
    StatusCode::NO_CONTENT
}

async fn run_jobs(State(state): State<AppState>) -> ApiResult<StatusCode> {
    run_all_jobs(&state).await?;
    Ok(StatusCode::NO_CONTENT)
}
