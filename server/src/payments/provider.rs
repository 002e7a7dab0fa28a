use anyhow::Context;
use async_trait::async_trait;
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::money::Currency;
use crate::state::AppState;

/// Collects brands' funds and sends promoters' payouts.
#[async_trait]
pub trait PaymentsProvider: Send + Sync {
    /// Opens a checkout. Its result arrives later, through `fundings::settlement`.
    async fn create_checkout(&self, request: CheckoutRequest) -> anyhow::Result<Checkout>;

    /// Pays at most once per `withdrawal_id`. An error means that the result is unknown, and the
    /// same request is sent again later.
    async fn send_payout(&self, request: PayoutRequest) -> anyhow::Result<PayoutResult>;
}

#[derive(Clone, Debug)]
pub struct CheckoutRequest {
    pub funding_id: Uuid,
    pub amount: Decimal,
    pub currency: Currency,
}

#[derive(Clone, Debug)]
pub struct Checkout {
    pub provider_ref: String,
    pub url: String,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct PayoutRequest {
    /// The idempotency key.
    pub withdrawal_id: Uuid,
    pub email: String,
    pub amount: Decimal,
    pub currency: Currency,
}

#[derive(Clone, Debug)]
pub enum PayoutResult {
    Paid {
        provider_ref: String,
    },
    /// No money was sent, and none will be. The promoter sees `reason`.
    Failed {
        reason: String,
    },
    /// The result arrives later, through `withdrawals::settlement`.
    Accepted,
}

/// Limits a call to the provider to `DEPENDENCY_TIMEOUT_SECONDS`.
pub async fn call_with_timeout<T>(
    state: &AppState,
    call: impl Future<Output = anyhow::Result<T>>,
) -> anyhow::Result<T> {
    let timeout = state.config.dependency_timeout;
    tokio::time::timeout(timeout, call)
        .await
        .with_context(|| format!("the payments provider did not respond within {timeout:?}"))?
}
