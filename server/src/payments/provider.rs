/// Collects brands' funds and sends promoters' payouts.
pub trait PaymentsProvider: Send + Sync {}

/// Payments that the operator makes and records.
pub struct ManualPaymentsProvider;

impl PaymentsProvider for ManualPaymentsProvider {}
