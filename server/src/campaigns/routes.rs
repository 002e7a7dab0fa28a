use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{
    BrandChecklistResponse, CampaignListQuery, CampaignResponse, CreateCampaignRequest,
    UpdateCampaignRequest,
};
use crate::auth::{BrandOwner, CurrentUser};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path, Query};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_campaigns))
        .routes(routes!(create_campaign))
        .routes(routes!(list_own_campaigns))
        .routes(routes!(get_brand_checklist))
        .routes(routes!(get_campaign))
        .routes(routes!(update_campaign))
        .routes(routes!(publish_campaign))
        .routes(routes!(pause_campaign))
        .routes(routes!(archive_campaign))
}

/// Lists active campaigns.
#[utoipa::path(
    get,
    path = "/campaigns",
    params(CampaignListQuery, PageQuery),
    responses((status = OK, body = Page<CampaignResponse>)),
)]
async fn list_campaigns(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Query(_query): Query<CampaignListQuery>,
    Query(_page): Query<PageQuery>,
) -> ApiResult<Json<Page<CampaignResponse>>> {
    Err(ApiError::not_found())
}

/// Creates a draft. Refused with `plan_required` unless the plan is active or in grace.
#[utoipa::path(
    post,
    path = "/campaigns",
    request_body = CreateCampaignRequest,
    responses((status = CREATED, body = CampaignResponse)),
)]
async fn create_campaign(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Json(_request): Json<CreateCampaignRequest>,
) -> ApiResult<(StatusCode, Json<CampaignResponse>)> {
    Err(ApiError::not_found())
}

/// Lists the caller's campaigns in every status, newest first.
#[utoipa::path(
    get,
    path = "/me/campaigns",
    params(PageQuery),
    responses((status = OK, body = Page<CampaignResponse>)),
)]
async fn list_own_campaigns(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Query(_page): Query<PageQuery>,
) -> ApiResult<Json<Page<CampaignResponse>>> {
    Err(ApiError::not_found())
}

/// Returns the set-up steps that the caller's brand has completed.
#[utoipa::path(
    get,
    path = "/me/brand-checklist",
    responses((status = OK, body = BrandChecklistResponse)),
)]
async fn get_brand_checklist(
    State(_state): State<AppState>,
    _caller: BrandOwner,
) -> ApiResult<Json<BrandChecklistResponse>> {
    Err(ApiError::not_found())
}

/// Returns a campaign. Another owner's draft is 404.
#[utoipa::path(
    get,
    path = "/campaigns/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CampaignResponse)),
)]
async fn get_campaign(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<CampaignResponse>> {
    Err(ApiError::not_found())
}

/// Updates a campaign. New terms apply to later clicks.
#[utoipa::path(
    patch,
    path = "/campaigns/{id}",
    params(("id" = Uuid, Path)),
    request_body = UpdateCampaignRequest,
    responses((status = OK, body = CampaignResponse)),
)]
async fn update_campaign(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
    Json(_request): Json<UpdateCampaignRequest>,
) -> ApiResult<Json<CampaignResponse>> {
    Err(ApiError::not_found())
}

/// Activates a draft or paused campaign. Refused with `plan_required` or `budget_cap_reached`.
#[utoipa::path(
    post,
    path = "/campaigns/{id}/publish",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CampaignResponse)),
)]
async fn publish_campaign(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<CampaignResponse>> {
    Err(ApiError::not_found())
}

/// Pauses an active campaign.
#[utoipa::path(
    post,
    path = "/campaigns/{id}/pause",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CampaignResponse)),
)]
async fn pause_campaign(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<CampaignResponse>> {
    Err(ApiError::not_found())
}

/// Archives a campaign, which is final.
#[utoipa::path(
    post,
    path = "/campaigns/{id}/archive",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CampaignResponse)),
)]
async fn archive_campaign(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<CampaignResponse>> {
    Err(ApiError::not_found())
}
