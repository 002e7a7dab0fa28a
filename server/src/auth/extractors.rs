//! Extractors that carry a permission. A handler that takes one cannot run without it.

use axum::extract::FromRequestParts;
use axum::http::HeaderMap;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use uuid::Uuid;

use super::sessions::{self, AuthenticatedSession};
use crate::entities::user::Role;
use crate::error::{ApiError, ApiResult};
use crate::http::ClientAddress;
use crate::state::AppState;

/// Any signed-in user.
#[derive(Clone, Copy, Debug)]
pub struct CurrentUser {
    pub user_id: Uuid,
    pub session_id: Uuid,
    /// The brand that the user owns, whatever their current roles.
    pub brand_id: Option<Uuid>,
}

/// A user with the promoter role.
#[derive(Clone, Copy, Debug)]
pub struct Promoter {
    pub user_id: Uuid,
}

/// A user with the brand role and a brand.
#[derive(Clone, Copy, Debug)]
pub struct BrandOwner {
    pub user_id: Uuid,
    pub brand_id: Uuid,
}

/// A signed-out client that is within the sign-in rate limit of its address.
pub struct SignInClient {
    pub address: ClientAddress,
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = authenticate_request(&parts.headers, state).await?;
        Ok(Self {
            user_id: session.user_id,
            session_id: session.id,
            brand_id: session.brand_id,
        })
    }
}

impl FromRequestParts<AppState> for Promoter {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = authenticate_request(&parts.headers, state).await?;
        if !session.roles.contains(&Role::Promoter) {
            return Err(ApiError::forbidden("promoter_role_required"));
        }
        Ok(Self {
            user_id: session.user_id,
        })
    }
}

impl FromRequestParts<AppState> for BrandOwner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = authenticate_request(&parts.headers, state).await?;
        if !session.roles.contains(&Role::Brand) {
            return Err(ApiError::forbidden("brand_role_required"));
        }
        let brand_id = session
            .brand_id
            .ok_or_else(|| ApiError::forbidden("brand_required"))?;
        Ok(Self {
            user_id: session.user_id,
            brand_id,
        })
    }
}

impl FromRequestParts<AppState> for SignInClient {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let address = ClientAddress::from_request_parts(parts, state).await?;
        state.rate_limits.check_sign_in_request(address)?;
        Ok(Self { address })
    }
}

pub fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let (scheme, token) = headers.get(AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.trim())
}

async fn authenticate_request(
    headers: &HeaderMap,
    state: &AppState,
) -> ApiResult<AuthenticatedSession> {
    let token = get_bearer_token(headers).ok_or_else(ApiError::unauthorized)?;
    let session = sessions::authenticate_token(state, token).await?;
    state.rate_limits.check_user_request(session.user_id)?;
    Ok(session)
}
