//! Sends withdrawals to the payments provider, and repeats those whose result is unknown.

use chrono::TimeDelta;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use super::settlement::{complete_payout, fail_payout};
use crate::database::build_statement;
use crate::entities::withdrawal::{self, Column, WithdrawalStatus};
use crate::error::{ApiError, ApiResult};
use crate::events::Topic;
use crate::payments::{PayoutRequest, PayoutResult, call_with_timeout};
use crate::state::AppState;

/// How much longer than the provider's timeout a claim lasts.
const LEASE_MARGIN: TimeDelta = TimeDelta::seconds(20);
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(10);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);

/// Moving `next_attempt_at` to $2 leases the withdrawal without an open transaction. If this
/// instance stops before it stores a result, the withdrawal becomes due again.
const CLAIM_WITHDRAWAL_SQL: &str = "
    UPDATE withdrawals
    SET status = 'processing', attempt_count = attempt_count + 1, next_attempt_at = $2
    WHERE id = (
        SELECT id FROM withdrawals WHERE next_attempt_at <= $1
        ORDER BY next_attempt_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
    )
    RETURNING *";

pub async fn send_due_payouts(state: &AppState) -> ApiResult<()> {
    while !state.shutdown.is_cancelled()
        && let Some(withdrawal) = claim_due_withdrawal(state).await?
    {
        state
            .events
            .publish_event(withdrawal.promoter_id, Topic::Earnings);
        send_payout(state, &withdrawal).await?;
    }
    Ok(())
}

async fn claim_due_withdrawal(state: &AppState) -> ApiResult<Option<withdrawal::Model>> {
    let now = state.clock.now();
    let lease_end = now + state.config.dependency_timeout + LEASE_MARGIN;
    let statement = build_statement(CLAIM_WITHDRAWAL_SQL, [now.into(), lease_end.into()]);
    Ok(withdrawal::Entity::find()
        .from_raw_sql(statement)
        .one(&state.db)
        .await?)
}

async fn send_payout(state: &AppState, withdrawal: &withdrawal::Model) -> ApiResult<()> {
    let &withdrawal::Model {
        id: withdrawal_id,
        amount,
        currency,
        attempt_count,
        ..
    } = withdrawal;
    let email = withdrawal.payout_email.clone().ok_or_else(|| {
        ApiError::internal(format!("withdrawal {withdrawal_id} has no payout_email"))
    })?;
    let request = PayoutRequest {
        withdrawal_id,
        email,
        amount,
        currency,
    };

    match call_with_timeout(state, state.payments.send_payout(request)).await {
        Ok(PayoutResult::Paid { provider_ref }) => {
            complete_payout(state, withdrawal_id, Some(provider_ref)).await?;
        }
        Ok(PayoutResult::Failed { reason }) => {
            fail_payout(state, withdrawal_id, reason).await?;
        }
        Ok(PayoutResult::Accepted) => release_lease(state, withdrawal, None).await?,
        // The provider may have paid, so no number of errors fails a withdrawal.
        Err(error) => {
            tracing::warn!(%withdrawal_id, attempt_count, "payout result is unknown: {error:#}");
            release_lease(
                state,
                withdrawal,
                Some(calculate_retry_delay(attempt_count)),
            )
            .await?;
        }
    }
    Ok(())
}

/// Does nothing if the withdrawal has since been settled or claimed again.
async fn release_lease(
    state: &AppState,
    withdrawal: &withdrawal::Model,
    retry_delay: Option<TimeDelta>,
) -> ApiResult<()> {
    let next_attempt_at = retry_delay.map(|delay| state.clock.now() + delay);
    withdrawal::Entity::update_many()
        .col_expr(Column::NextAttemptAt, Expr::value(next_attempt_at))
        .filter(Column::Id.eq(withdrawal.id))
        .filter(Column::Status.eq(WithdrawalStatus::Processing))
        .filter(Column::AttemptCount.eq(withdrawal.attempt_count))
        .exec(&state.db)
        .await?;
    Ok(())
}

fn calculate_retry_delay(attempt_count: i32) -> TimeDelta {
    let factor = 2_i32.saturating_pow(attempt_count.abs_diff(1));
    (FIRST_RETRY_DELAY * factor).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_with_each_attempt() {
        let delays =
            [1, 2, 3].map(|attempt_count| calculate_retry_delay(attempt_count).num_seconds());

        assert_eq!(delays, [10, 20, 40]);
    }

    #[test]
    fn retry_delay_is_at_most_an_hour() {
        assert_eq!(calculate_retry_delay(10), TimeDelta::hours(1));
        assert_eq!(calculate_retry_delay(i32::MAX), TimeDelta::hours(1));
    }
}
