use chrono::{DateTime, Utc};
use serde::de::{self, DeserializeOwned};
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::{Map, Value};
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::prelude::{PublicKeyCredential, RegisterPublicKeyCredential};

use crate::entities::passkey;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyOptionsResponse {
    /// Works once, within 5 minutes.
    pub challenge_id: Uuid,
    /// WebAuthn's `publicKey` options, in their JSON form.
    pub options: Value,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyRegistrationRequest {
    pub challenge_id: Uuid,
    /// WebAuthn's `RegistrationResponseJSON`.
    #[serde(deserialize_with = "deserialize_credential")]
    #[schema(value_type = Value)]
    pub credential: RegisterPublicKeyCredential,
    /// A label such as the device's model; at most 80 characters.
    pub name: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyAssertionRequest {
    pub challenge_id: Uuid,
    /// WebAuthn's `AuthenticationResponseJSON`.
    #[serde(deserialize_with = "deserialize_credential")]
    #[schema(value_type = Value)]
    pub credential: PublicKeyCredential,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyResponse {
    pub id: Uuid,
    #[schema(required)]
    pub name: Option<String>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub last_used_at: Option<DateTime<Utc>>,
}

impl From<passkey::Model> for PasskeyResponse {
    fn from(passkey: passkey::Model) -> Self {
        Self {
            id: passkey.id,
            name: passkey.name,
            created_at: passkey.created_at,
            last_used_at: passkey.last_used_at,
        }
    }
}

/// Native modules send `null` for an absent member, which webauthn-rs refuses.
fn deserialize_credential<'de, T, D>(deserializer: D) -> Result<T, D::Error>
where
    T: DeserializeOwned,
    D: Deserializer<'de>,
{
    let mut members = Map::deserialize(deserializer)?;
    members.retain(|_, value| !value.is_null());
    serde_json::from_value(members.into()).map_err(de::Error::custom)
}
