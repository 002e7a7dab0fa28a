use std::sync::Arc;

use async_trait::async_trait;
use chrono::TimeDelta;
use vouchmint::billing::verifier::{ReceiptError, ReceiptVerifier, VerifiedReceipt};
use vouchmint::clock::Clock;

const PLAN_DURATION: TimeDelta = TimeDelta::days(30);
const MAX_ID_LENGTH: usize = 100;

/// Accepts `sandbox:PLAN_ID:TRANSACTION_ID` as a purchase of 30 days.
pub struct FakeReceiptVerifier {
    clock: Arc<dyn Clock>,
}

impl FakeReceiptVerifier {
    pub fn new(clock: Arc<dyn Clock>) -> Self {
        Self { clock }
    }
}

#[async_trait]
impl ReceiptVerifier for FakeReceiptVerifier {
    async fn verify_receipt(&self, receipt: &str) -> Result<VerifiedReceipt, ReceiptError> {
        let (plan_id, transaction_id) = receipt
            .strip_prefix("sandbox:")
            .and_then(|ids| ids.split_once(':'))
            .filter(|(plan_id, transaction_id)| is_valid_id(plan_id) && is_valid_id(transaction_id))
            .ok_or(ReceiptError::Invalid)?;
        Ok(VerifiedReceipt {
            transaction_id: transaction_id.to_owned(),
            plan_id: plan_id.to_owned(),
            expires_at: self.clock.now() + PLAN_DURATION,
        })
    }
}

fn is_valid_id(id: &str) -> bool {
    (1..=MAX_ID_LENGTH).contains(&id.len()) && id.bytes().all(|byte| byte.is_ascii_graphic())
}
