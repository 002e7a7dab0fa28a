use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::postback_log_entry::PostbackResult;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RotateSecretRequest {
    /// When false, the previous secret stays valid for 24 hours.
    pub revoke_previous: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetupResponse {
    pub postback_url: String,
    pub refund_url: String,
    pub script_url: String,
    pub secret: String,
    /// A `clickId` that only test postbacks accept, for a campaign without clicks.
    pub test_click_id: Uuid,
    /// Set while a previous secret is valid.
    #[schema(required)]
    pub previous_secret_expires_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub wrong_secret_seen_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostbackLogEntryResponse {
    pub id: Uuid,
    pub result: PostbackResult,
    pub is_test: bool,
    #[schema(required)]
    pub order_ref: Option<String>,
    #[schema(required)]
    pub error_code: Option<String>,
    /// Technical English, as sent to the brand's server.
    #[schema(required)]
    pub error_message: Option<String>,
    pub received_at: DateTime<Utc>,
}
