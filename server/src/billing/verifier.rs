use async_trait::async_trait;
use chrono::{DateTime, Utc};

/// Checks a receipt with the store that issued it.
#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    async fn verify_receipt(&self, receipt: &str) -> Result<VerifiedReceipt, ReceiptError>;
}

pub struct VerifiedReceipt {
    /// Identifies one paid period. A renewal has a new id.
    pub transaction_id: String,
    pub plan_id: String,
    pub expires_at: DateTime<Utc>,
}

#[derive(Debug)]
pub enum ReceiptError {
    Invalid,
    StoreUnavailable,
}

/// For a deployment with no store integration, where the operator activates plans.
pub struct UnavailableReceiptVerifier;

#[async_trait]
impl ReceiptVerifier for UnavailableReceiptVerifier {
    async fn verify_receipt(&self, _receipt: &str) -> Result<VerifiedReceipt, ReceiptError> {
        Err(ReceiptError::StoreUnavailable)
    }
}
