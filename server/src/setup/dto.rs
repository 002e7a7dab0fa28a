use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::campaign;
use crate::entities::postback_log_entry::{self, PostbackResult};
use crate::postbacks::TEST_CLICK_ID;
use crate::state::AppState;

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

impl SetupResponse {
    pub fn new(state: &AppState, campaign: campaign::Model) -> Self {
        let postback_url = state
            .config
            .build_public_url(&format!("/postback/{}", campaign.id));
        Self {
            refund_url: format!("{postback_url}/refund"),
            postback_url,
            script_url: state.config.build_public_url("/track.js"),
            secret: campaign.secret,
            test_click_id: TEST_CLICK_ID,
            previous_secret_expires_at: campaign
                .previous_secret_expires_at
                .filter(|&expires_at| expires_at > state.clock.now()),
            wrong_secret_seen_at: campaign.wrong_secret_seen_at,
        }
    }
}

impl From<postback_log_entry::Model> for PostbackLogEntryResponse {
    fn from(entry: postback_log_entry::Model) -> Self {
        Self {
            id: entry.id,
            result: entry.result,
            is_test: entry.is_test,
            order_ref: entry.order_ref,
            error_code: entry.error_code,
            error_message: entry.error_message,
            received_at: entry.received_at,
        }
    }
}
