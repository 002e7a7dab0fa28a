use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{LinkResponse, LinksSummaryResponse};
use crate::auth::{CurrentUser, Promoter};
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path, Query};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(join_campaign))
        .routes(routes!(list_links))
        .routes(routes!(get_links_summary))
        .routes(routes!(get_link))
}

/// Returns the caller's link for an active campaign, creating it on the first call.
#[utoipa::path(
    post,
    path = "/campaigns/{id}/join",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = LinkResponse)),
)]
async fn join_campaign(
    State(_state): State<AppState>,
    _caller: Promoter,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<LinkResponse>> {
    Err(ApiError::not_found())
}

/// Lists the caller's links, newest first.
#[utoipa::path(
    get,
    path = "/links",
    params(PageQuery),
    responses((status = OK, body = Page<LinkResponse>)),
)]
async fn list_links(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Query(_page): Query<PageQuery>,
) -> ApiResult<Json<Page<LinkResponse>>> {
    Err(ApiError::not_found())
}

/// Returns today's totals over the caller's links.
#[utoipa::path(
    get,
    path = "/links/summary",
    responses((status = OK, body = LinksSummaryResponse)),
)]
async fn get_links_summary(
    State(_state): State<AppState>,
    _caller: CurrentUser,
) -> ApiResult<Json<LinksSummaryResponse>> {
    Err(ApiError::not_found())
}

/// Returns one of the caller's links.
#[utoipa::path(
    get,
    path = "/links/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = LinkResponse)),
)]
async fn get_link(
    State(_state): State<AppState>,
    _caller: CurrentUser,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<LinkResponse>> {
    Err(ApiError::not_found())
}
