use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::conversions::dto::ConversionStatus;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StatementKind {
    PromoterConversions,
    BrandConversions,
    Withdrawals,
    Fundings,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateStatementRequest {
    pub kind: StatementKind,
    /// Limits `brand_conversions` to one campaign.
    pub campaign_id: Option<Uuid>,
    /// Limits `promoter_conversions` to one link.
    pub link_id: Option<Uuid>,
    /// Limits `promoter_conversions` to one status.
    pub status: Option<ConversionStatus>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementResponse {
    /// Downloads the CSV file without a session token.
    pub url: String,
    pub expires_at: DateTime<Utc>,
}
