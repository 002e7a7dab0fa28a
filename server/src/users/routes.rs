use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::dto::{SetPayoutEmailRequest, UpdateUserRequest, UserResponse};
use super::{payout_email, profile, service};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::{ClientAddress, Json};
use crate::i18n::Language;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_profile, update_profile))
        .routes(routes!(request_payout_email_code))
        .routes(routes!(set_payout_email))
}

/// Returns the caller's profile.
#[utoipa::path(get, path = "/me", responses((status = OK, body = UserResponse)))]
async fn get_profile(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<UserResponse>> {
    Ok(Json(
        service::get_user(&state.db, user.user_id).await?.into(),
    ))
}

/// Updates the caller's profile. Changing the roles deletes and pauses nothing.
#[utoipa::path(
    patch,
    path = "/me",
    request_body = UpdateUserRequest,
    responses((status = OK, body = UserResponse)),
)]
async fn update_profile(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<UpdateUserRequest>,
) -> ApiResult<Json<UserResponse>> {
    let user = profile::update_profile(&state, user.user_id, request).await?;
    Ok(Json(user.into()))
}

/// Mails the account's own address a code that authorizes a change of the payout email.
#[utoipa::path(post, path = "/me/payout-email/code", responses((status = NO_CONTENT)))]
async fn request_payout_email_code(
    State(state): State<AppState>,
    user: CurrentUser,
    client_address: ClientAddress,
    language: Language,
) -> ApiResult<StatusCode> {
    payout_email::send_payout_email_code(&state, user.user_id, client_address, language).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sets the address that withdrawals are paid to.
#[utoipa::path(
    put,
    path = "/me/payout-email",
    request_body = SetPayoutEmailRequest,
    responses((status = OK, body = UserResponse)),
)]
async fn set_payout_email(
    State(state): State<AppState>,
    user: CurrentUser,
    client_address: ClientAddress,
    Json(request): Json<SetPayoutEmailRequest>,
) -> ApiResult<Json<UserResponse>> {
    let user =
        payout_email::set_payout_email(&state, user.user_id, client_address, request).await?;
    Ok(Json(user.into()))
}
