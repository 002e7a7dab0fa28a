use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::brands::dto::PublicBrandResponse;
use crate::entities::campaign::{CampaignStatus, CommissionType, ConversionEvent};
use crate::entities::category::Category;
use crate::money::{Amount, Currency, MoneyResponse};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkCampaignResponse {
    pub id: Uuid,
    pub brand: PublicBrandResponse,
    pub title: String,
    #[schema(required)]
    pub destination_url: Option<String>,
    pub category: Category,
    pub conversion_event: ConversionEvent,
    pub commission_type: CommissionType,
    pub commission_value: String,
    pub currency: Currency,
    pub accepts_link_codes: bool,
    pub status: CampaignStatus,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkResponse {
    pub id: Uuid,
    pub code: String,
    /// Accepts `c` (a channel) and `to` (a URL on the destination's host) as query parameters.
    pub url: String,
    pub campaign_id: Uuid,
    pub campaign: LinkCampaignResponse,
    pub promoter_id: Uuid,
    pub clicks: i64,
    pub conversions: i64,
    pub currency: Currency,
    pub pending_earnings: Amount,
    /// Includes paid commission.
    pub approved_earnings: Amount,
    pub created_at: DateTime<Utc>,
}

/// The caller's results for the current UTC day.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinksSummaryResponse {
    pub active_link_count: i64,
    pub clicks_today: i64,
    /// One item per currency with commission today.
    pub earned_today: Vec<MoneyResponse>,
}
