use std::collections::HashMap;
use std::future;
use std::sync::Mutex;

use anyhow::bail;
use async_trait::async_trait;
use serde::Deserialize;
use url::Url;
use uuid::Uuid;
use vouchmint::payments::{
    Checkout, CheckoutRequest, PaymentsProvider, PayoutRequest, PayoutResult,
};

/// What the provider does with a withdrawal that it has not seen before.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum PayoutMode {
    #[default]
    Complete,
    Fail,
    /// Pays, and reports a timeout without the wait.
    PayThenTimeOut,
    /// Pays, and never responds.
    PayThenHang,
}

/// A provider that moves no money. Like a real one, it answers a repeated withdrawal id with the
/// first result.
pub struct FakePaymentsProvider {
    public_url: Url,
    state: Mutex<ProviderState>,
}

#[derive(Default)]
struct ProviderState {
    is_unreachable: bool,
    payout_mode: PayoutMode,
    payout_request_count: usize,
    payout_results: HashMap<Uuid, PayoutResult>,
    paid_payouts: Vec<PayoutRequest>,
}

impl FakePaymentsProvider {
    pub const FAILURE_REASON: &str = "The payout account declined the payment.";

    pub fn new(public_url: Url) -> Self {
        Self {
            public_url,
            state: Mutex::default(),
        }
    }

    pub fn set_payout_mode(&self, mode: PayoutMode) {
        self.state.lock().unwrap().payout_mode = mode;
    }

    /// While set, every call fails without any effect.
    pub fn set_unreachable(&self, is_unreachable: bool) {
        self.state.lock().unwrap().is_unreachable = is_unreachable;
    }

    /// Returns what was really paid, whatever the server was told.
    pub fn get_paid_payouts(&self) -> Vec<PayoutRequest> {
        self.state.lock().unwrap().paid_payouts.clone()
    }

    /// Counts every call of `send_payout`, including repeats and failures.
    pub fn get_payout_request_count(&self) -> usize {
        self.state.lock().unwrap().payout_request_count
    }

    fn check_reachable(&self) -> anyhow::Result<()> {
        if self.state.lock().unwrap().is_unreachable {
            bail!("connection refused");
        }
        Ok(())
    }

    /// Returns the payout's result, and the mode that applied if the request is new.
    fn process_payout(&self, request: PayoutRequest) -> (PayoutResult, Option<PayoutMode>) {
        let mut state = self.state.lock().unwrap();
        let withdrawal_id = request.withdrawal_id;
        if let Some(result) = state.payout_results.get(&withdrawal_id) {
            return (result.clone(), None);
        }
        let result = if state.payout_mode == PayoutMode::Fail {
            PayoutResult::Failed {
                reason: Self::FAILURE_REASON.to_owned(),
            }
        } else {
            state.paid_payouts.push(request);
            PayoutResult::Paid {
                provider_ref: format!("payout_{}", withdrawal_id.simple()),
            }
        };
        state.payout_results.insert(withdrawal_id, result.clone());
        (result, Some(state.payout_mode))
    }
}

#[async_trait]
impl PaymentsProvider for FakePaymentsProvider {
    async fn create_checkout(&self, request: CheckoutRequest) -> anyhow::Result<Checkout> {
        self.check_reachable()?;
        let path = format!("/dev/checkout/{}", request.funding_id);
        Ok(Checkout {
            provider_ref: format!("checkout_{}", request.funding_id.simple()),
            url: self.public_url.join(&path)?.into(),
        })
    }

    async fn send_payout(&self, request: PayoutRequest) -> anyhow::Result<PayoutResult> {
        self.state.lock().unwrap().payout_request_count += 1;
        self.check_reachable()?;
        match self.process_payout(request) {
            (_, Some(PayoutMode::PayThenTimeOut)) => bail!("request timed out"),
            (_, Some(PayoutMode::PayThenHang)) => future::pending().await,
            (result, _) => Ok(result),
        }
    }
}
