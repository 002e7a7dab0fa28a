use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::promoter_balance;
use crate::entities::withdrawal::{self, WithdrawalStatus};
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

impl From<promoter_balance::Model> for PromoterBalanceResponse {
    fn from(balance: promoter_balance::Model) -> Self {
        let to_amount = |value| Amount::new(value, balance.currency);
        Self {
            currency: balance.currency,
            pending: to_amount(balance.pending),
            awaiting_funds: to_amount(balance.awaiting_funds),
            available: to_amount(balance.available),
            processing: to_amount(balance.processing),
            paid: to_amount(balance.paid),
        }
    }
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

impl From<withdrawal::Model> for WithdrawalResponse {
    fn from(withdrawal: withdrawal::Model) -> Self {
        Self {
            id: withdrawal.id,
            promoter_id: withdrawal.promoter_id,
            amount: Amount::new(withdrawal.amount, withdrawal.currency),
            currency: withdrawal.currency,
            status: withdrawal.status,
            payout_email: withdrawal.payout_email,
            requested_at: withdrawal.requested_at,
            completed_at: withdrawal.completed_at,
            provider_ref: withdrawal.provider_ref,
            failure_reason: withdrawal.failure_reason,
        }
    }
}
