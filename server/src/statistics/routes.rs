use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{
    CampaignStatsResponse, LinkStatsResponse, PeriodQuery, PromoterListQuery, PromoterStatsResponse,
};
use crate::auth::{BrandOwner, CurrentUser};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path, Query};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_link_stats))
        .routes(routes!(get_campaign_stats))
        .routes(routes!(list_campaign_promoters))
}

/// Returns a link's results by day and by channel.
#[utoipa::path(
    get,
    path = "/links/{id}/stats",
    params(("id" = Uuid, Path), PeriodQuery),
    responses((status = OK, body = LinkStatsResponse)),
)]
async fn get_link_stats(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Path(_id): Path<Uuid>,
    Query(_query): Query<PeriodQuery>,
) -> ApiResult<Json<LinkStatsResponse>> {
    Err(ApiError::not_found())
}

/// Returns a campaign's totals, budget use and results by day.
#[utoipa::path(
    get,
    path = "/campaigns/{id}/stats",
    params(("id" = Uuid, Path), PeriodQuery),
    responses((status = OK, body = CampaignStatsResponse)),
)]
async fn get_campaign_stats(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
    Query(_query): Query<PeriodQuery>,
) -> ApiResult<Json<CampaignStatsResponse>> {
    Err(ApiError::not_found())
}

/// Lists a campaign's promoters with their results.
#[utoipa::path(
    get,
    path = "/campaigns/{id}/promoters",
    params(("id" = Uuid, Path), PromoterListQuery, PageQuery),
    responses((status = OK, body = Page<PromoterStatsResponse>)),
)]
async fn list_campaign_promoters(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
    Query(_query): Query<PromoterListQuery>,
    Query(_page): Query<PageQuery>,
) -> ApiResult<Json<Page<PromoterStatsResponse>>> {
    Err(ApiError::not_found())
}
