use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::association::{get_android_association, get_apple_association};
use super::dto::{
    PasskeyAssertionRequest, PasskeyOptionsResponse, PasskeyRegistrationRequest, PasskeyResponse,
};
use super::{assertion, registration, service};
use crate::auth::dto::SessionResponse;
use crate::auth::{CurrentUser, SignInClient, sessions};
use crate::error::ApiResult;
use crate::http::{Json, Path, Query};
use crate::i18n::Language;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(start_passkey_registration))
        .routes(routes!(finish_passkey_registration))
        .routes(routes!(start_passkey_assertion))
        .routes(routes!(finish_passkey_assertion))
        .routes(routes!(list_passkeys))
        .routes(routes!(delete_passkey))
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_association))
}

/// Returns the options with which the device creates a passkey.
#[utoipa::path(
    post,
    path = "/auth/passkeys/registration/options",
    responses((status = OK, body = PasskeyOptionsResponse)),
)]
async fn start_passkey_registration(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<PasskeyOptionsResponse>> {
    registration::start_registration(&state, user.user_id)
        .await
        .map(Json)
}

/// Stores the passkey that the device created.
#[utoipa::path(
    post,
    path = "/auth/passkeys/registration",
    request_body = PasskeyRegistrationRequest,
    responses((status = CREATED, body = PasskeyResponse)),
)]
async fn finish_passkey_registration(
    State(state): State<AppState>,
    user: CurrentUser,
    language: Language,
    Json(request): Json<PasskeyRegistrationRequest>,
) -> ApiResult<(StatusCode, Json<PasskeyResponse>)> {
    let passkey =
        registration::finish_registration(&state, user.user_id, language, request).await?;
    Ok((StatusCode::CREATED, Json(passkey.into())))
}

/// Returns the options with which the device signs in.
#[utoipa::path(
    post,
    path = "/auth/passkeys/assertion/options",
    security(()),
    responses((status = OK, body = PasskeyOptionsResponse)),
)]
async fn start_passkey_assertion(
    State(state): State<AppState>,
    _client: SignInClient,
) -> ApiResult<Json<PasskeyOptionsResponse>> {
    assertion::start_assertion(&state).await.map(Json)
}

/// Exchanges a signed challenge for a session.
#[utoipa::path(
    post,
    path = "/auth/passkeys/assertion",
    request_body = PasskeyAssertionRequest,
    security(()),
    responses((status = OK, body = SessionResponse)),
)]
async fn finish_passkey_assertion(
    State(state): State<AppState>,
    _client: SignInClient,
    Json(request): Json<PasskeyAssertionRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let user = assertion::finish_assertion(&state, request).await?;
    Ok(Json(sessions::create_session(&state, user).await?))
}

/// Lists the caller's passkeys, newest first.
#[utoipa::path(
    get,
    path = "/me/passkeys",
    params(PageQuery),
    responses((status = OK, body = Page<PasskeyResponse>)),
)]
async fn list_passkeys(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(page_query): Query<PageQuery>,
) -> ApiResult<Json<Page<PasskeyResponse>>> {
    let page = service::list_passkeys(&state, user.user_id, &page_query).await?;
    Ok(Json(page.map(PasskeyResponse::from)))
}

/// Removes one of the caller's passkeys.
#[utoipa::path(
    delete,
    path = "/me/passkeys/{id}",
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn delete_passkey(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    service::delete_passkey(&state, user.user_id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
