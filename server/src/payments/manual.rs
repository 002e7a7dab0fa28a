use async_trait::async_trait;
use url::Url;

use super::{Checkout, CheckoutRequest, PaymentsProvider, PayoutRequest, PayoutResult};
use crate::links::code::generate_code;

/// The payer types the reference into a bank's form, so it is short and unambiguous.
const REFERENCE_CODE_LENGTH: usize = 8;

/// Payments that the operator makes outside the server, and records with the `funding` and
/// `payout` commands.
pub struct ManualPaymentsProvider {
    public_url: Url,
}

impl ManualPaymentsProvider {
    pub fn new(public_url: Url) -> Self {
        Self { public_url }
    }
}

#[async_trait]
impl PaymentsProvider for ManualPaymentsProvider {
    async fn create_checkout(&self, request: CheckoutRequest) -> anyhow::Result<Checkout> {
        let path = format!("/checkout/{}", request.funding_id);
        Ok(Checkout {
            provider_ref: format!("VM{}", generate_code(REFERENCE_CODE_LENGTH)),
            url: self.public_url.join(&path)?.into(),
        })
    }

    async fn send_payout(&self, _request: PayoutRequest) -> anyhow::Result<PayoutResult> {
        Ok(PayoutResult::Accepted)
    }
}
