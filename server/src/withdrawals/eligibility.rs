//! The rules that allow or block a withdrawal.

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc, Weekday};
use rust_decimal::Decimal;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};

use super::dto::WithdrawalBlockReason;
use crate::entities::user;
use crate::entities::withdrawal::{self, Column};
use crate::error::{ApiError, ApiResult};

/// The same number in every currency.
pub const MINIMUM_AMOUNT: Decimal = Decimal::TEN;

/// Returns the Monday of the ISO week of `time`, in UTC.
pub fn get_week_start(time: DateTime<Utc>) -> NaiveDate {
    time.date_naive().week(Weekday::Mon).first_day()
}

pub fn get_next_week_start(time: DateTime<Utc>) -> DateTime<Utc> {
    (get_week_start(time) + Days::new(7))
        .and_time(NaiveTime::MIN)
        .and_utc()
}

/// `largest_amount` is the user's highest available balance in any one currency.
pub async fn find_block_reason(
    db: &impl ConnectionTrait,
    user: &user::Model,
    largest_amount: Decimal,
    now: DateTime<Utc>,
) -> ApiResult<Option<WithdrawalBlockReason>> {
    let withdrawal_this_week = withdrawal::Entity::find()
        .filter(Column::PromoterId.eq(user.id))
        .filter(Column::WeekStart.eq(get_week_start(now)))
        // A prepared statement can use the partial index only with a literal.
        .filter(Expr::cust("status <> 'failed'"))
        .one(db)
        .await?;

    Ok(if withdrawal_this_week.is_some() {
        Some(WithdrawalBlockReason::AlreadyWithdrawnThisWeek)
    } else if largest_amount < MINIMUM_AMOUNT {
        Some(WithdrawalBlockReason::BelowMinimum)
    } else if user.payout_email.is_none() {
        Some(WithdrawalBlockReason::PayoutEmailMissing)
    } else {
        None
    })
}

impl From<WithdrawalBlockReason> for ApiError {
    fn from(reason: WithdrawalBlockReason) -> Self {
        use WithdrawalBlockReason::*;

        match reason {
            AlreadyWithdrawnThisWeek => Self::conflict("already_withdrawn_this_week"),
            BelowMinimum => Self::conflict("below_minimum").with_argument("min", MINIMUM_AMOUNT),
            PayoutEmailMissing => Self::conflict("payout_email_missing"),
        }
    }
}
