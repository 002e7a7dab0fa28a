use sea_orm::entity::prelude::*;

use crate::money::Currency;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "ledger_entries")]
pub struct Model {
    #[sea_orm(primary_key)]
    pub id: i64,
    pub brand_id: Uuid,
    pub currency: Currency,
    pub source_account: String,
    pub target_account: String,
    pub amount: Decimal,
    pub conversion_id: Option<Uuid>,
    pub withdrawal_id: Option<Uuid>,
    pub funding_id: Option<Uuid>,
    pub funding_refund_id: Option<Uuid>,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
