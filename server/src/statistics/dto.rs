use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::entities::channel::Channel;
use crate::money::{Amount, Currency};

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PeriodQuery {
    /// 7, 30 or 90 UTC days, ending today. Defaults to 30.
    pub days: Option<u32>,
}

/// The column that orders promoters, descending.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PromoterSort {
    Earnings,
    Conversions,
    Clicks,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PromoterListQuery {
    /// Defaults to `earnings`.
    #[param(inline)]
    pub sort: Option<PromoterSort>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DailyStatsResponse {
    pub day: NaiveDate,
    pub clicks: i64,
    pub conversions: i64,
    /// Commission, excluding rejected and voided conversions.
    pub earnings: Amount,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChannelStatsResponse {
    pub channel: Channel,
    pub clicks: i64,
    pub conversions: i64,
    pub earnings: Amount,
}

/// A link's results within the requested period.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkStatsResponse {
    pub currency: Currency,
    pub clicks: i64,
    pub conversions: i64,
    /// Conversions per click; null without clicks.
    #[schema(required)]
    pub conversion_rate: Option<f64>,
    pub earnings: Amount,
    /// One item per day, oldest first.
    pub days: Vec<DailyStatsResponse>,
    /// Channels with activity, highest earnings first.
    pub channels: Vec<ChannelStatsResponse>,
}

/// A campaign's results since its creation.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CampaignTotalsResponse {
    pub clicks: i64,
    pub conversions: i64,
    /// Conversions per click; null without clicks.
    #[schema(required)]
    pub conversion_rate: Option<f64>,
    pub pending_conversions: i64,
    pub commission_pending: Amount,
    /// Approved and not yet paid.
    pub commission_owed: Amount,
    pub commission_paid: Amount,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BudgetResponse {
    /// First day of the current UTC month.
    pub month: NaiveDate,
    #[schema(required)]
    pub cap: Option<Amount>,
    /// Approved this month, including paid commission.
    pub approved: Amount,
    pub pending: Amount,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CampaignStatsResponse {
    pub currency: Currency,
    pub totals: CampaignTotalsResponse,
    pub budget: BudgetResponse,
    /// One item per day, oldest first.
    pub days: Vec<DailyStatsResponse>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PromoterStatsResponse {
    pub link_id: Uuid,
    pub link_code: String,
    /// Null after the promoter's account is deleted.
    #[schema(required)]
    pub promoter_name: Option<String>,
    pub clicks: i64,
    pub conversions: i64,
    pub currency: Currency,
    pub earnings: Amount,
}
