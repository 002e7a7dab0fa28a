use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::DeletionPreviewResponse;
use super::{preview, service};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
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
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<DeletionPreviewResponse>> {
    Ok(Json(preview::get_deletion_preview(&state, user).await?))
}

/// Deletes the caller's account and returns its last profile.
#[utoipa::path(
    delete,
    path = "/me",
    responses((status = OK, body = UserResponse)),
)]
async fn delete_account(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<UserResponse>> {
    let last_profile = service::delete_account(&state, user.user_id).await?;
    Ok(Json(last_profile.into()))
}
