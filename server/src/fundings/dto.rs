use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::brand_balance;
use crate::entities::funding::{self, FundingStatus};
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

impl From<funding::Model> for FundingResponse {
    fn from(funding: funding::Model) -> Self {
        Self {
            id: funding.id,
            brand_id: funding.brand_id,
            amount: Amount::new(funding.get_amount(), funding.currency),
            currency: funding.currency,
            status: funding.status,
            provider_ref: funding.provider_ref,
            checkout_url: funding.checkout_url,
            created_at: funding.created_at,
            completed_at: funding.completed_at,
        }
    }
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

impl From<brand_balance::Model> for BrandBalanceResponse {
    fn from(balance: brand_balance::Model) -> Self {
        let to_amount = |value| Amount::new(value, balance.currency);
        let owed = balance.reserved + balance.awaiting_funds;
        let funded = balance.reserved + balance.unreserved;
        Self {
            currency: balance.currency,
            owed: to_amount(owed),
            funded: to_amount(funded),
            shortfall: to_amount((owed - funded).max(Decimal::ZERO)),
            pending: to_amount(balance.pending),
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandBalancesResponse {
    /// Empty until the first conversion or completed funding.
    pub balances: Vec<BrandBalanceResponse>,
}
