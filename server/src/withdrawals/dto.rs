use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::withdrawal::WithdrawalStatus;
use crate::money::{Amount, Currency, MoneyResponse};

/// When several apply, the first in this order is reported.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WithdrawalBlockReason {
    AlreadyWithdrawnThisWeek,
    BelowMinimum,
    PayoutEmailMissing,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PromoterBalanceResponse {
    pub currency: Currency,
    pub pending: Amount,
    pub awaiting_funds: Amount,
    pub available: Amount,
    pub processing: Amount,
    pub paid: Amount,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EarningsResponse {
    /// Empty until the first conversion.
    pub balances: Vec<PromoterBalanceResponse>,
    /// Null when a withdrawal is allowed.
    #[schema(required)]
    pub withdrawal_block_reason: Option<WithdrawalBlockReason>,
    /// Set for `already_withdrawn_this_week`.
    #[schema(required)]
    pub next_withdrawal_at: Option<DateTime<Utc>>,
    /// Set for `below_minimum`: what the balance nearest to the minimum lacks.
    #[schema(required)]
    pub amount_needed: Option<MoneyResponse>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WithdrawalResponse {
    pub id: Uuid,
    pub promoter_id: Uuid,
    pub amount: Amount,
    pub currency: Currency,
    pub status: WithdrawalStatus,
    #[schema(required)]
    pub payout_email: Option<String>,
    pub requested_at: DateTime<Utc>,
    #[schema(required)]
    pub completed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub provider_ref: Option<String>,
    #[schema(required)]
    pub failure_reason: Option<String>,
}
