use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::brands::dto::PublicBrandResponse;
use crate::entities::campaign::{CampaignStatus, CommissionType, ConversionEvent, PauseReason};
use crate::entities::category::Category;
use crate::http::deserialize_nullable;
use crate::money::{Amount, Currency, DecimalInput};
use crate::statistics::dto::CampaignTotalsResponse;

/// `earnings` ranks the campaigns in the caller's currency by earnings per click, then lists the others.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CampaignSort {
    Newest,
    Earnings,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CampaignListQuery {
    /// Matches the title, description and brand name.
    pub query: Option<String>,
    pub category: Option<Category>,
    pub brand_id: Option<Uuid>,
    /// Defaults to `newest`.
    #[param(inline)]
    pub sort: Option<CampaignSort>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateCampaignRequest {
    /// Idempotency key: a repeat replaces the fields of the campaign that it first created.
    pub request_id: Option<Uuid>,
    /// 3 to 80 characters.
    pub title: String,
    /// At most 2,000 characters.
    pub description: Option<String>,
    /// At most 2,000 characters.
    pub terms: Option<String>,
    /// Required unless `acceptsLinkCodes` is true.
    pub destination_url: Option<String>,
    /// Defaults to the brand's category.
    pub category: Option<Category>,
    /// Defaults to `signup`.
    pub conversion_event: Option<ConversionEvent>,
    pub commission_type: CommissionType,
    pub commission_value: DecimalInput,
    /// Defaults to the owner's currency.
    pub currency: Option<Currency>,
    /// 1 to 90; defaults to 30.
    pub cookie_days: Option<i32>,
    /// 0 to 60; defaults to 14.
    pub hold_days: Option<i32>,
    /// Limit on approved commission per UTC month.
    pub budget_cap: Option<DecimalInput>,
    /// Accepts a link code instead of a click id. Defaults to false.
    pub accepts_link_codes: Option<bool>,
}

/// Absent fields keep their values; `null` clears `terms`, `destinationUrl` and `budgetCap`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCampaignRequest {
    pub title: Option<String>,
    pub description: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub terms: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub destination_url: Option<Option<String>>,
    pub category: Option<Category>,
    pub conversion_event: Option<ConversionEvent>,
    /// Cannot change after the first publication.
    pub commission_type: Option<CommissionType>,
    pub commission_value: Option<DecimalInput>,
    /// Cannot change after the first publication.
    pub currency: Option<Currency>,
    pub cookie_days: Option<i32>,
    pub hold_days: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub budget_cap: Option<Option<DecimalInput>>,
    pub accepts_link_codes: Option<bool>,
}

/// How a campaign has paid over 90 days, excluding its owner's own link.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentRecordResponse {
    /// Nothing awaits funds, and unreserved funds cover pending commission plus one typical commission.
    pub is_funded: bool,
    /// From 0 to 1; null under 10 decided conversions.
    #[schema(required)]
    pub approval_rate: Option<f64>,
    /// Null under 10 decided conversions or without clicks.
    #[schema(required)]
    pub earnings_per_100_clicks: Option<Amount>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CampaignResponse {
    pub id: Uuid,
    pub brand_id: Uuid,
    pub brand: PublicBrandResponse,
    pub title: String,
    pub description: String,
    #[schema(required)]
    pub terms: Option<String>,
    /// Null when links open the offer page.
    #[schema(required)]
    pub destination_url: Option<String>,
    pub category: Category,
    pub conversion_event: ConversionEvent,
    pub commission_type: CommissionType,
    /// A percent (`12`) or an amount (`8.00`).
    pub commission_value: String,
    pub currency: Currency,
    pub cookie_days: i32,
    pub hold_days: i32,
    pub accepts_link_codes: bool,
    pub status: CampaignStatus,
    pub payment_record: PaymentRecordResponse,
    /// The caller's link, once joined.
    #[schema(required)]
    pub link_id: Option<Uuid>,
    /// Time of the first publication.
    #[schema(required)]
    pub published_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    /// Present only for the brand's owner.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub budget_cap: Option<Option<Amount>>,
    /// Present only for the brand's owner.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub pause_reason: Option<Option<PauseReason>>,
    /// Present only for the brand's owner.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub totals: Option<CampaignTotalsResponse>,
}

/// The steps that a new brand has completed.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandChecklistResponse {
    pub has_plan: bool,
    pub has_published_campaign: bool,
    /// A test postback passed, or a conversion was recorded.
    pub has_verified_tracking: bool,
    /// A funding has completed.
    pub has_funds: bool,
}
