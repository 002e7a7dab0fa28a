use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::{BrandBalancesResponse, CreateFundingRequest, FundingResponse};
use crate::auth::BrandOwner;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Query};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_brand_balances))
        .routes(routes!(list_fundings))
        .routes(routes!(create_funding))
}

/// Returns the brand's balance in each currency.
#[utoipa::path(
    get,
    path = "/me/brand-balances",
    responses((status = OK, body = BrandBalancesResponse)),
)]
async fn get_brand_balances(
    State(_state): State<AppState>,
    _caller: BrandOwner,
) -> ApiResult<Json<BrandBalancesResponse>> {
    Err(ApiError::not_found())
}

/// Lists the brand's fundings, newest first.
#[utoipa::path(
    get,
    path = "/fundings",
    params(PageQuery),
    responses((status = OK, body = Page<FundingResponse>)),
)]
async fn list_fundings(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Query(_page): Query<PageQuery>,
) -> ApiResult<Json<Page<FundingResponse>>> {
    Err(ApiError::not_found())
}

/// Starts a checkout with the payments provider.
#[utoipa::path(
    post,
    path = "/fundings",
    request_body = CreateFundingRequest,
    responses((status = CREATED, body = FundingResponse)),
)]
async fn create_funding(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Json(_request): Json<CreateFundingRequest>,
) -> ApiResult<(StatusCode, Json<FundingResponse>)> {
    Err(ApiError::not_found())
}
