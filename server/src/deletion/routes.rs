use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::DeletionPreviewResponse;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::Json;
use crate::state::AppState;
use crate::users::dto::UserResponse;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_deletion_preview))
        .routes(routes!(delete_account))
}

/// Returns the money involved in deleting the caller's account.
#[utoipa::path(
    get,
    path = "/me/deletion-preview",
    responses((status = OK, body = DeletionPreviewResponse)),
)]
async fn get_deletion_preview(
    State(_state): State<AppState>,
    _caller: CurrentUser,
) -> ApiResult<Json<DeletionPreviewResponse>> {
    Err(ApiError::not_found())
}

/// Deletes the caller's account and returns its last profile.
#[utoipa::path(
    delete,
    path = "/me",
    responses((status = OK, body = UserResponse)),
)]
async fn delete_account(
    State(_state): State<AppState>,
    _caller: CurrentUser,
) -> ApiResult<Json<UserResponse>> {
    Err(ApiError::not_found())
}
