//! The ceremony in which a passkey signs its user in.

use sea_orm::ActiveValue::Set;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, EntityTrait, QueryFilter, QuerySelect, TransactionTrait,
};
use serde_json::json;
use webauthn_rs::prelude::Passkey;

use super::challenges::{consume_challenge, save_challenge};
use super::dto::{PasskeyAssertionRequest, PasskeyOptionsResponse};
use super::relying_party::create_webauthn;
use crate::entities::{passkey, user};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::service::get_user;

pub async fn start_assertion(state: &AppState) -> ApiResult<PasskeyOptionsResponse> {
    let (challenge, ceremony_state) = create_webauthn(&state.config)?
        .start_discoverable_authentication()
        .map_err(ApiError::internal)?;
    Ok(PasskeyOptionsResponse {
        challenge_id: save_challenge(state, None, ceremony_state).await?,
        options: json!(challenge.public_key),
    })
}

/// Returns the user whose passkey signed the challenge.
pub async fn finish_assertion(
    state: &AppState,
    request: PasskeyAssertionRequest,
) -> ApiResult<user::Model> {
    let ceremony_state = consume_challenge(state, None, request.challenge_id).await?;

    // The row lock keeps the signature counter from going backwards.
    let transaction = state.db.begin().await?;
    let passkey = passkey::Entity::find()
        .filter(passkey::Column::CredentialId.eq(request.credential.get_credential_id()))
        .lock_exclusive()
        .one(&transaction)
        .await?
        .filter(|passkey| {
            request.credential.get_user_unique_id() == Some(passkey.user_id.as_bytes())
        })
        .ok_or_else(|| ApiError::unprocessable("passkey_unknown"))?;

    let mut credential: Passkey =
        serde_json::from_value(passkey.credential).map_err(ApiError::internal)?;
    let result = create_webauthn(&state.config)?
        .finish_discoverable_authentication_v2(&request.credential, ceremony_state, &credential)
        .map_err(|_| ApiError::unprocessable("passkey_invalid"))?;
    credential.update_credential(&result);

    let changes = passkey::ActiveModel {
        id: Set(passkey.id),
        credential: Set(json!(credential)),
        last_used_at: Set(Some(state.clock.now())),
        ..Default::default()
    };
    changes.update(&transaction).await?;
    transaction.commit().await?;
    get_user(&state.db, passkey.user_id).await
}
