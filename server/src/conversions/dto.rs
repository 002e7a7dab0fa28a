use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::entities::conversion::{CancellationCause, ConversionSource};
use crate::money::{Amount, Currency};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConversionStatus {
    Pending,
    Approved,
    Rejected,
    Paid,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CampaignConversionsQuery {
    /// Voided conversions match no status.
    pub status: Option<ConversionStatus>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PromoterConversionsQuery {
    /// Voided conversions match no status.
    pub status: Option<ConversionStatus>,
    pub link_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectConversionRequest {
    /// 1 to 200 characters; the promoter sees it.
    pub reason: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversionResponse {
    pub id: Uuid,
    pub campaign_id: Uuid,
    pub campaign_title: String,
    pub brand_name: String,
    pub link_id: Uuid,
    pub link_code: String,
    /// Null after the promoter's account is deleted.
    #[schema(required)]
    pub promoter_id: Option<Uuid>,
    #[schema(required)]
    pub promoter_name: Option<String>,
    pub source: ConversionSource,
    /// Present only for the brand's owner. Generated when `source` is `app`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub order_ref: Option<String>,
    /// The amount before refunds.
    #[schema(required)]
    pub sale_amount: Option<Amount>,
    pub refunded_amount: Amount,
    pub commission: Amount,
    pub currency: Currency,
    /// A voided conversion keeps its last status.
    pub status: ConversionStatus,
    /// Approved, and the brand's funds do not cover it yet.
    pub awaiting_funds: bool,
    pub occurred_at: DateTime<Utc>,
    pub approvable_at: DateTime<Utc>,
    #[schema(required)]
    pub approved_at: Option<DateTime<Utc>>,
    /// Set when the conversion is rejected or voided.
    #[schema(required)]
    pub cancellation_cause: Option<CancellationCause>,
    /// The brand's text; null when a refund rejected the conversion.
    #[schema(required)]
    pub rejection_reason: Option<String>,
    #[schema(required)]
    pub voided_at: Option<DateTime<Utc>>,
    /// The operator's text, or `promoter_deleted` or `brand_deleted`.
    #[schema(required)]
    pub void_reason: Option<String>,
}
