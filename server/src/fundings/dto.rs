use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::funding::FundingStatus;
use crate::money::{Amount, Currency, DecimalInput};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateFundingRequest {
    pub amount: DecimalInput,
    pub currency: Currency,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FundingResponse {
    pub id: Uuid,
    pub brand_id: Uuid,
    /// The amount that arrived once completed; until then, the amount requested.
    pub amount: Amount,
    pub currency: Currency,
    pub status: FundingStatus,
    pub provider_ref: String,
    pub checkout_url: String,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub completed_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandBalanceResponse {
    pub currency: Currency,
    /// Approved and not yet paid.
    pub owed: Amount,
    /// Completed funding less completed payouts and refunds.
    pub funded: Amount,
    /// What the brand must add to cover everything owed.
    pub shortfall: Amount,
    /// Commission not yet approved.
    pub pending: Amount,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandBalancesResponse {
    /// Empty until the first conversion or completed funding.
    pub balances: Vec<BrandBalanceResponse>,
}
