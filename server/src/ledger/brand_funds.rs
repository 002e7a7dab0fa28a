//! Deposits and refunds of brand funds, and their reservation for approved conversions.

use std::collections::{HashMap, HashSet};

use chrono::DateTime;
use rust_decimal::Decimal;
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder,
    QuerySelect,
};
use uuid::Uuid;

use super::moves::Transition;
use super::{CHUNK_SIZE, LedgerTransaction};
use crate::database::build_statement;
use crate::entities::conversion::{self, Column, ConversionState};
use crate::entities::notification::NotificationKind;
use crate::entities::{brand_balance, funding, funding_refund, ledger_entry};
use crate::error::ApiResult;
use crate::events::Topic;
use crate::money::Currency;
use crate::notifications::NewNotification;

impl LedgerTransaction {
    /// Credits the amount that arrived for a funding, and reserves it for awaiting conversions.
    pub async fn deposit_funds(
        &mut self,
        funding: &funding::Model,
        amount: Decimal,
    ) -> ApiResult<()> {
        let entry = ledger_entry::ActiveModel {
            source_account: Set("external".to_owned()),
            target_account: Set("funded".to_owned()),
            funding_id: Set(Some(funding.id)),
            ..Default::default()
        };
        self.append_funds_entry(
            entry,
            (funding.brand_id, funding.currency),
            brand_balance::Column::Deposited,
            amount,
        )
        .await?;

        let owner_id = self.get_locked_brand(funding.brand_id)?.owner_id;
        self.queue_notification(
            NewNotification::new(owner_id, NotificationKind::FundsReceived)
                .with_amount(amount, funding.currency),
        );
        self.reserve_awaited_funds(funding.brand_id, funding.currency)
            .await
    }

    /// Debits a refund. The database refuses one above `get_unreserved_funds`.
    pub async fn refund_funds(&mut self, refund: &funding_refund::Model) -> ApiResult<()> {
        let entry = ledger_entry::ActiveModel {
            source_account: Set("funded".to_owned()),
            target_account: Set("refunded".to_owned()),
            funding_refund_id: Set(Some(refund.id)),
            ..Default::default()
        };
        self.append_funds_entry(
            entry,
            (refund.brand_id, refund.currency),
            brand_balance::Column::Refunded,
            refund.amount,
        )
        .await
    }

    pub async fn get_unreserved_funds(
        &self,
        brand_id: Uuid,
        currency: Currency,
    ) -> ApiResult<Decimal> {
        let balance = brand_balance::Entity::find_by_id((brand_id, currency))
            .one(self.db())
            .await?;
        Ok(balance.map_or(Decimal::ZERO, |balance| balance.unreserved))
    }

    /// Reserves funds for the brand's awaiting conversions, oldest approval first.
    pub(super) async fn reserve_awaited_funds(
        &mut self,
        brand_id: Uuid,
        currency: Currency,
    ) -> ApiResult<()> {
        let approval_order = Expr::tuple([Expr::col(Column::ApprovedAt), Expr::col(Column::Id)]);
        let (mut last_approved_at, mut last_id) = (Some(DateTime::UNIX_EPOCH), Uuid::nil());
        loop {
            let unreserved_funds = self.get_unreserved_funds(brand_id, currency).await?;
            let conversions = conversion::Entity::find()
                .filter(ConversionState::AwaitingFunds.to_condition())
                .filter(Column::BrandId.eq(brand_id))
                .filter(Column::Currency.eq(currency))
                .filter(Column::Commission.lte(unreserved_funds))
                .filter(approval_order.clone().gt(Expr::tuple([
                    Expr::value(last_approved_at),
                    Expr::value(last_id),
                ])))
                .order_by_asc(Column::ApprovedAt)
                .order_by_asc(Column::Id)
                .limit(CHUNK_SIZE)
                .all(self.db())
                .await?;
            let Some(last_conversion) = conversions.last() else {
                return Ok(());
            };
            (last_approved_at, last_id) = (last_conversion.approved_at, last_conversion.id);
            self.reserve_funds(conversions).await?;
        }
    }

    /// Reserves funds for each whole conversion that fits, in order, and returns the others.
    pub(super) async fn reserve_funds(
        &mut self,
        conversions: Vec<conversion::Model>,
    ) -> ApiResult<Vec<conversion::Model>> {
        let brand_ids: HashSet<Uuid> = conversions
            .iter()
            .map(|conversion| conversion.brand_id)
            .collect();
        let balances = brand_balance::Entity::find()
            .filter(brand_balance::Column::BrandId.eq_any(brand_ids))
            .all(self.db())
            .await?;
        let mut unreserved_funds: HashMap<(Uuid, Currency), Decimal> = balances
            .iter()
            .map(|balance| ((balance.brand_id, balance.currency), balance.unreserved))
            .collect();

        let (mut funded_conversions, mut unfunded_conversions) = (Vec::new(), Vec::new());
        for conversion in conversions {
            let funds = unreserved_funds
                .entry((conversion.brand_id, conversion.currency))
                .or_default();
            if conversion.commission <= *funds {
                *funds -= conversion.commission;
                funded_conversions.push(conversion);
            } else {
                unfunded_conversions.push(conversion);
            }
        }
        self.move_conversions(&mut funded_conversions, Transition::Reserve)
            .await?;
        Ok(unfunded_conversions)
    }

    pub(super) async fn create_brand_balances(
        &self,
        keys: HashSet<(Uuid, Currency)>,
    ) -> ApiResult<()> {
        let (brand_ids, currencies): (Vec<Uuid>, Vec<String>) = keys
            .iter()
            .map(|(brand_id, currency)| (*brand_id, currency.to_string()))
            .unzip();
        let statement = build_statement(
            "INSERT INTO brand_balances (brand_id, currency)
             SELECT * FROM unnest($1::uuid[], $2::text[]) ON CONFLICT DO NOTHING",
            [brand_ids.into(), currencies.into()],
        );
        self.db().execute_raw(statement).await?;
        Ok(())
    }

    async fn append_funds_entry(
        &mut self,
        mut entry: ledger_entry::ActiveModel,
        (brand_id, currency): (Uuid, Currency),
        total_column: brand_balance::Column,
        amount: Decimal,
    ) -> ApiResult<()> {
        entry.brand_id = Set(brand_id);
        entry.currency = Set(currency);
        entry.amount = Set(amount);
        entry.created_at = Set(self.now());
        entry.insert(self.db()).await?;

        self.create_brand_balances([(brand_id, currency)].into())
            .await?;
        brand_balance::Entity::update_many()
            .col_expr(total_column, Expr::col(total_column).add(amount))
            .filter(brand_balance::Column::BrandId.eq(brand_id))
            .filter(brand_balance::Column::Currency.eq(currency))
            .exec(self.db())
            .await?;

        let owner_id = self.get_locked_brand(brand_id)?.owner_id;
        self.queue_event(owner_id, Topic::Funding);
        self.queue_event(owner_id, Topic::Campaigns);
        Ok(())
    }
}
