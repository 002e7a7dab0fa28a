use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::{EarningsResponse, WithdrawalResponse};
use super::{earnings, service};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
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
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<EarningsResponse>> {
    Ok(Json(earnings::get_earnings(&state, user.user_id).await?))
}

/// Lists the caller's withdrawals, newest first.
#[utoipa::path(
    get,
    path = "/withdrawals",
    params(PageQuery),
    responses((status = OK, body = Page<WithdrawalResponse>)),
)]
async fn list_withdrawals(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(page_query): Query<PageQuery>,
) -> ApiResult<Json<Page<WithdrawalResponse>>> {
    let page = service::list_withdrawals(&state, user.user_id, &page_query).await?;
    Ok(Json(page.map(Into::into)))
}

/// Withdraws every available balance. A refusal is 409 with the block reason as its code.
#[utoipa::path(
    post,
    path = "/withdrawals",
    responses((status = CREATED, body = Page<WithdrawalResponse>)),
)]
async fn create_withdrawals(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<(StatusCode, Json<Page<WithdrawalResponse>>)> {
    let items = service::create_withdrawals(&state, user.user_id).await?;
    let page = Page {
        items,
        next_cursor: None,
    };
    Ok((StatusCode::CREATED, Json(page.map(Into::into))))
}
