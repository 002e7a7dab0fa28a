use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::channel::Channel;
use crate::money::Currency;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel, Serialize)]
#[sea_orm(table_name = "conversions")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub brand_id: Uuid,
    pub campaign_id: Uuid,
    pub link_id: Uuid,
    pub promoter_id: Uuid,
    pub click_id: Option<Uuid>,
    pub channel: Channel,
    pub source: ConversionSource,
    pub order_ref: String,
    pub sale_amount: Option<Decimal>,
    pub refunded_amount: Decimal,
    pub commission_percent: Option<Decimal>,
    pub commission: Decimal,
    pub currency: Currency,
    pub state: ConversionState,
    pub occurred_at: DateTimeUtc,
    pub approvable_at: DateTimeUtc,
    pub approved_at: Option<DateTimeUtc>,
    pub withdrawal_id: Option<Uuid>,
    pub cancelled_at: Option<DateTimeUtc>,
    pub cancellation_cause: Option<CancellationCause>,
    pub cancellation_reason: Option<String>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

/// The ledger account that holds a conversion's commission. `received` is stored and not yet in
/// the ledger.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, EnumIter, DeriveActiveEnum, Serialize)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ConversionState {
    Received,
    Pending,
    AwaitingFunds,
    Available,
    Processing,
    Paid,
    Rejected,
    Voided,
}

/// `app` is a sale that the brand owner recorded on the phone.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ConversionSource {
    Postback,
    App,
}

/// What rejected (`brand`, `refund`) or voided (the others) a conversion.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum CancellationCause {
    Brand,
    Refund,
    Operator,
    PromoterDeleted,
    BrandDeleted,
}

impl ConversionState {
    /// Compares with a literal: a prepared statement cannot use a partial index for a parameter.
    pub fn to_condition(self) -> Expr {
        Expr::cust(format!("conversions.state = '{}'", self.to_value()))
    }
}
