use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::money::MoneyResponse;

/// What deleting the account would do. Each list has one item per currency with an amount.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionPreviewResponse {
    /// Deletion is refused while this is true.
    pub has_withdrawal_in_progress: bool,
    /// Unpaid commission that the promoter gives up.
    pub forfeited_commission: Vec<MoneyResponse>,
    /// Pending and approved commission that the brand has not paid.
    pub owed_commission: Vec<MoneyResponse>,
    /// The part of `owedCommission` that the brand's funds do not cover.
    pub uncovered_commission: Vec<MoneyResponse>,
    /// Brand funds left for the operator to refund.
    pub unspent_funds: Vec<MoneyResponse>,
    /// Identifies the unspent funds to the operator.
    #[schema(required)]
    pub refund_reference: Option<Uuid>,
}
