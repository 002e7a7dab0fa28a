use sea_orm::entity::prelude::*;

use crate::money::Currency;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "promoter_balances")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub promoter_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub currency: Currency,
    pub pending: Decimal,
    pub awaiting_funds: Decimal,
    pub available: Decimal,
    pub processing: Decimal,
    pub paid: Decimal,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
