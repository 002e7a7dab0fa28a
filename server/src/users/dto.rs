use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::user::{self, AlertCategory, Role};
use crate::http::deserialize_nullable;
use crate::i18n::Language;
use crate::money::Currency;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserResponse {
    pub id: Uuid,
    pub email: String,
    #[schema(required)]
    pub display_name: Option<String>,
    #[schema(required)]
    pub country: Option<String>,
    #[schema(required)]
    pub currency: Option<Currency>,
    /// Empty until the user has chosen.
    pub roles: Vec<Role>,
    /// `null` follows the device.
    #[schema(required)]
    pub language: Option<Language>,
    #[schema(required)]
    pub payout_email: Option<String>,
    #[schema(required)]
    pub push_token: Option<String>,
    pub muted_alerts: Vec<AlertCategory>,
    pub created_at: DateTime<Utc>,
}

impl From<user::Model> for UserResponse {
    fn from(user: user::Model) -> Self {
        Self {
            id: user.id,
            email: user.email.unwrap_or_default(),
            display_name: user.display_name,
            country: user.country,
            currency: user.currency,
            roles: user.roles,
            language: user.language,
            payout_email: user.payout_email,
            push_token: user.push_token,
            muted_alerts: user.muted_alerts,
            created_at: user.created_at,
        }
    }
}

/// Absent fields keep their values.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateUserRequest {
    /// 1 to 80 characters.
    pub display_name: Option<String>,
    /// An ISO 3166-1 alpha-2 code.
    pub country: Option<String>,
    pub currency: Option<Currency>,
    /// At least one.
    pub roles: Option<BTreeSet<Role>>,
    /// `null` follows the device.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub language: Option<Option<Language>>,
    /// `null` removes it.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub push_token: Option<Option<String>>,
    pub muted_alerts: Option<BTreeSet<AlertCategory>>,
}

#[derive(Deserialize, ToSchema)]
pub struct SetPayoutEmailRequest {
    pub email: String,
    /// From `POST /me/payout-email/code`. Required unless `email` is the account's own address.
    pub code: Option<String>,
}
