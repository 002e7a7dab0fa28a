//! The state of a WebAuthn ceremony between its two requests, which any instance can receive.

use chrono::TimeDelta;
use sea_orm::ActiveValue::Set;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use serde::Serialize;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use crate::entities::passkey_challenge::{ActiveModel, Column, Entity};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const CHALLENGE_LIFETIME: TimeDelta = TimeDelta::minutes(5);

/// `user_id` is the registering user, or `None` for a sign-in.
pub async fn save_challenge(
    state: &AppState,
    user_id: Option<Uuid>,
    ceremony_state: impl Serialize,
) -> ApiResult<Uuid> {
    // Random, unlike other ids: any client that knows it can consume the challenge.
    let challenge_id = Uuid::new_v4();
    let challenge = ActiveModel {
        id: Set(challenge_id),
        user_id: Set(user_id),
        ceremony_state: Set(serde_json::json!(ceremony_state)),
        expires_at: Set(state.clock.now() + CHALLENGE_LIFETIME),
    };
    Entity::insert(challenge)
        .exec_without_returning(&state.db)
        .await?;
    Ok(challenge_id)
}

/// Deletes the challenge and returns its state, so that a response cannot be replayed.
pub async fn consume_challenge<T: DeserializeOwned>(
    state: &AppState,
    user_id: Option<Uuid>,
    challenge_id: Uuid,
) -> ApiResult<T> {
    let challenge = Entity::delete_by_id(challenge_id)
        .exec_with_returning(&state.db)
        .await?
        .filter(|challenge| {
            challenge.user_id == user_id && challenge.expires_at > state.clock.now()
        })
        .ok_or_else(|| ApiError::unprocessable("passkey_challenge_expired"))?;
    serde_json::from_value(challenge.ceremony_state).map_err(ApiError::internal)
}

pub async fn delete_expired_challenges(state: &AppState) -> ApiResult<()> {
    Entity::delete_many()
        .filter(Column::ExpiresAt.lte(state.clock.now()))
        .exec(&state.db)
        .await?;
    Ok(())
}
