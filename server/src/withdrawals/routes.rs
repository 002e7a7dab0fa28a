use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::{EarningsResponse, WithdrawalResponse};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Query};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_earnings))
        .routes(routes!(list_withdrawals))
        .routes(routes!(create_withdrawals))
}

/// Returns the caller's balances and whether a withdrawal is allowed.
#[utoipa::path(
    get,
    path = "/earnings",
    responses((status = OK, body = EarningsResponse)),
)]
async fn get_earnings(
    State(_state): State<AppState>,
    _caller: CurrentUser,
) -> ApiResult<Json<EarningsResponse>> {
    Err(ApiError::not_found())
}

/// Lists the caller's withdrawals, newest first.
#[utoipa::path(
    get,
    path = "/withdrawals",
    params(PageQuery),
    responses((status = OK, body = Page<WithdrawalResponse>)),
)]
async fn list_withdrawals(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Query(_page): Query<PageQuery>,
) -> ApiResult<Json<Page<WithdrawalResponse>>> {
    Err(ApiError::not_found())
}

/// Withdraws every available balance. A refusal is 409 with the block reason as its code.
#[utoipa::path(
    post,
    path = "/withdrawals",
    responses((status = CREATED, body = Page<WithdrawalResponse>)),
)]
async fn create_withdrawals(
    State(_state): State<AppState>,
    _caller: CurrentUser,
) -> ApiResult<(StatusCode, Json<Page<WithdrawalResponse>>)> {
    Err(ApiError::not_found())
}
