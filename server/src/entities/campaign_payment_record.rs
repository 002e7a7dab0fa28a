use sea_orm::entity::prelude::*;

use crate::money::Currency;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "campaign_payment_records")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub campaign_id: Uuid,
    pub currency: Currency,
    pub click_count: i64,
    pub approved_count: i64,
    pub rejected_count: i64,
    #[sea_orm(column_name = "earnings_per_100_clicks")]
    pub earnings_per_100_clicks: Decimal,
    pub typical_commission: Option<Decimal>,
    pub refresh_due_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
