use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::{MarkReadRequest, NotificationResponse, UnreadCountResponse};
use super::service;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_notifications))
        .routes(routes!(get_unread_count))
        .routes(routes!(mark_notifications_read))
}

/// Lists the caller's notifications, newest first.
#[utoipa::path(
    get,
    path = "/notifications",
    params(PageQuery),
    responses((status = OK, body = Page<NotificationResponse>)),
)]
async fn list_notifications(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(page_query): Query<PageQuery>,
) -> ApiResult<Json<Page<NotificationResponse>>> {
    Ok(Json(
        service::list_notifications(&state, user.user_id, &page_query).await?,
    ))
}

/// Returns the number of unread notifications.
#[utoipa::path(
    get,
    path = "/notifications/unread-count",
    responses((status = OK, body = UnreadCountResponse)),
)]
async fn get_unread_count(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<UnreadCountResponse>> {
    let unread_count = service::count_unread(&state, user.user_id).await?;
    Ok(Json(UnreadCountResponse { unread_count }))
}

/// Marks notifications as read.
#[utoipa::path(
    post,
    path = "/notifications/read",
    request_body = MarkReadRequest,
    responses((status = NO_CONTENT)),
)]
async fn mark_notifications_read(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<MarkReadRequest>,
) -> ApiResult<StatusCode> {
    service::mark_read(&state, user.user_id, request.ids).await?;
    Ok(StatusCode::NO_CONTENT)
}
