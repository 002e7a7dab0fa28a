use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::money::Currency;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "notifications")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub user_id: Uuid,
    pub kind: NotificationKind,
    pub campaign_id: Option<Uuid>,
    pub link_id: Option<Uuid>,
    pub event_count: i64,
    pub amount: Option<Decimal>,
    pub currency: Option<Currency>,
    pub percent: Option<Decimal>,
    pub group_key: Option<String>,
    pub created_at: DateTimeUtc,
    pub read_at: Option<DateTimeUtc>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum NotificationKind {
    ConversionRecorded,
    ConversionApproved,
    ConversionRejected,
    ConversionVoided,
    WithdrawalPaid,
    WithdrawalFailed,
    FundsNeeded,
    FundsReceived,
    BudgetCapWarning,
    BudgetCapReached,
    PlanGrace,
    PlanExpired,
    CampaignPaused,
    CampaignArchived,
    CommissionChanged,
}
