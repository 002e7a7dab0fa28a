use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::dto::{PostbackLogEntryResponse, RotateSecretRequest, SetupResponse};
use crate::auth::BrandOwner;
use crate::error::{ApiError, ApiResult};
use crate::http::{Json, Path, Query};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_setup))
        .routes(routes!(rotate_secret))
        .routes(routes!(revoke_previous_secret))
        .routes(routes!(list_postbacks))
}

/// Returns what a brand's server needs to report sales.
#[utoipa::path(
    get,
    path = "/campaigns/{id}/setup",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = SetupResponse)),
)]
async fn get_setup(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<SetupResponse>> {
    Err(ApiError::not_found())
}

/// Replaces the campaign's secret.
#[utoipa::path(
    post,
    path = "/campaigns/{id}/secret",
    params(("id" = Uuid, Path)),
    request_body = RotateSecretRequest,
    responses((status = OK, body = SetupResponse)),
)]
async fn rotate_secret(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
    Json(_request): Json<RotateSecretRequest>,
) -> ApiResult<Json<SetupResponse>> {
    Err(ApiError::not_found())
}

/// Revokes the previous secret before it expires.
#[utoipa::path(
    delete,
    path = "/campaigns/{id}/previous-secret",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = SetupResponse)),
)]
async fn revoke_previous_secret(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
) -> ApiResult<Json<SetupResponse>> {
    Err(ApiError::not_found())
}

/// Lists the last 100 authenticated postbacks, newest first.
#[utoipa::path(
    get,
    path = "/campaigns/{id}/postbacks",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = OK, body = Page<PostbackLogEntryResponse>)),
)]
async fn list_postbacks(
    State(_state): State<AppState>,
    _caller: BrandOwner,
    Path(_id): Path<Uuid>,
    Query(_page): Query<PageQuery>,
) -> ApiResult<Json<Page<PostbackLogEntryResponse>>> {
    Err(ApiError::not_found())
}
