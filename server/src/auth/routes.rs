use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::codes::{self, CodePurpose, CodeScope};
use super::dto::{RequestCodeRequest, SessionResponse, VerifyCodeRequest};
use super::{CurrentUser, SignInClient, sessions};
use crate::error::ApiResult;
use crate::http::Json;
use crate::i18n::Language;
use crate::state::AppState;
use crate::users;
use crate::validation::validate_email;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(delete_session))
        .routes(routes!(delete_all_sessions))
}

/// Mails a six-digit sign-in code that is valid for 10 minutes.
#[utoipa::path(
    post,
    path = "/auth/code/request",
    request_body = RequestCodeRequest,
    security(()),
    responses((status = NO_CONTENT)),
)]
async fn request_code(
    State(state): State<AppState>,
    client: SignInClient,
    language: Language,
    Json(request): Json<RequestCodeRequest>,
) -> ApiResult<StatusCode> {
    let email = validate_email("email", &request.email)?;
    let scope = CodeScope::new(&state, &email, client.address);
    codes::send_code(&state, &scope, CodePurpose::SignIn, language).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges a code for a session. The first sign-in creates the account.
#[utoipa::path(
    post,
    path = "/auth/code/verify",
    request_body = VerifyCodeRequest,
    security(()),
    responses((status = OK, body = SessionResponse)),
)]
async fn verify_code(
    State(state): State<AppState>,
    client: SignInClient,
    Json(request): Json<VerifyCodeRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let email = validate_email("email", &request.email)?;
    let scope = CodeScope::new(&state, &email, client.address);
    codes::consume_code(&state, &scope, &request.code).await?;
    let user = users::service::find_or_create_user(&state, &email).await?;
    Ok(Json(sessions::create_session(&state, user).await?))
}

/// Signs out this device.
#[utoipa::path(delete, path = "/auth/session", responses((status = NO_CONTENT)))]
async fn delete_session(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    sessions::revoke_session(&state, user.user_id, user.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Signs out every device.
#[utoipa::path(delete, path = "/auth/sessions", responses((status = NO_CONTENT)))]
async fn delete_all_sessions(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<StatusCode> {
    sessions::revoke_all_sessions(&state, user.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
