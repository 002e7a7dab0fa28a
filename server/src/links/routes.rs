use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{LinkResponse, LinksSummaryResponse};
use super::{join, queries, summary};
use crate::auth::{CurrentUser, Promoter};
use crate::error::ApiResult;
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
    State(state): State<AppState>,
    promoter: Promoter,
    Path(campaign_id): Path<Uuid>,
) -> ApiResult<Json<LinkResponse>> {
    let link_id = join::join_campaign(&state, promoter.user_id, campaign_id).await?;
    queries::get_link(&state, promoter.user_id, link_id)
        .await
        .map(Json)
}

/// Lists the caller's links, newest first.
#[utoipa::path(
    get,
    path = "/links",
    params(PageQuery),
    responses((status = OK, body = Page<LinkResponse>)),
)]
async fn list_links(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<LinkResponse>>> {
    queries::list_links(&state, user.user_id, &page)
        .await
        .map(Json)
}

/// Returns today's totals over the caller's links.
#[utoipa::path(
    get,
    path = "/links/summary",
    responses((status = OK, body = LinksSummaryResponse)),
)]
async fn get_links_summary(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<LinksSummaryResponse>> {
    summary::get_summary(&state, user.user_id).await.map(Json)
}

/// Returns one of the caller's links.
#[utoipa::path(
    get,
    path = "/links/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = LinkResponse)),
)]
async fn get_link(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(link_id): Path<Uuid>,
) -> ApiResult<Json<LinkResponse>> {
    queries::get_link(&state, user.user_id, link_id)
        .await
        .map(Json)
}
