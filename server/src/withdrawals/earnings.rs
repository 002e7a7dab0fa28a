use rust_decimal::Decimal;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use super::dto::{EarningsResponse, WithdrawalBlockReason};
use super::eligibility::{MINIMUM_AMOUNT, find_block_reason, get_next_week_start};
use crate::entities::promoter_balance::{self, Column};
use crate::error::ApiResult;
use crate::money::MoneyResponse;
use crate::state::AppState;
use crate::users::service::get_user;

pub async fn list_promoter_balances(
    db: &impl ConnectionTrait,
    promoter_id: Uuid,
) -> ApiResult<Vec<promoter_balance::Model>> {
    let balances = promoter_balance::Entity::find()
        .filter(Column::PromoterId.eq(promoter_id))
        .order_by_asc(Column::Currency)
        .all(db)
        .await?;
    Ok(balances)
}

pub async fn get_earnings(state: &AppState, promoter_id: Uuid) -> ApiResult<EarningsResponse> {
    let now = state.clock.now();
    let user = get_user(&state.db, promoter_id).await?;
    let balances = list_promoter_balances(&state.db, promoter_id).await?;

    let largest_balance = balances
        .iter()
        .max_by_key(|balance| (balance.available, Some(balance.currency) == user.currency));
    let (largest_amount, currency) = match largest_balance {
        Some(balance) => (balance.available, Some(balance.currency)),
        None => (Decimal::ZERO, user.currency),
    };
    let block_reason = find_block_reason(&state.db, &user, largest_amount, now).await?;
    let has_withdrawn = block_reason == Some(WithdrawalBlockReason::AlreadyWithdrawnThisWeek);
    let is_below_minimum = block_reason == Some(WithdrawalBlockReason::BelowMinimum);

    Ok(EarningsResponse {
        balances: balances.into_iter().map(Into::into).collect(),
        withdrawal_block_reason: block_reason,
        next_withdrawal_at: has_withdrawn.then(|| get_next_week_start(now)),
        amount_needed: currency
            .filter(|_| is_below_minimum)
            .map(|currency| MoneyResponse::new(MINIMUM_AMOUNT - largest_amount, currency)),
    })
}
