//! Records the result that the provider or the operator reports for a payout.

use axum::http::StatusCode;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveEnum, ColumnTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use crate::entities::notification::NotificationKind;
use crate::entities::withdrawal::{self, Column, WithdrawalStatus};
use crate::error::{ApiError, ApiResult};
use crate::ledger::LedgerTransaction;
use crate::notifications::NewNotification;
use crate::state::AppState;

pub async fn complete_payout(
    state: &AppState,
    withdrawal_id: Uuid,
    provider_ref: Option<String>,
) -> ApiResult<withdrawal::Model> {
    let result = withdrawal::ActiveModel {
        status: Set(WithdrawalStatus::Paid),
        provider_ref: Set(provider_ref),
        ..Default::default()
    };
    let mut ledger = LedgerTransaction::begin_for_withdrawal(state, withdrawal_id).await?;
    let withdrawal = store_result(&ledger, withdrawal_id, result).await?;
    ledger.pay_conversions(&withdrawal).await?;
    ledger.queue_notification(build_notification(
        &withdrawal,
        NotificationKind::WithdrawalPaid,
    ));
    ledger.commit().await?;
    Ok(withdrawal)
}

/// Returns the withdrawal's amount to the promoter's available balance.
pub async fn fail_payout(
    state: &AppState,
    withdrawal_id: Uuid,
    reason: String,
) -> ApiResult<withdrawal::Model> {
    let result = withdrawal::ActiveModel {
        status: Set(WithdrawalStatus::Failed),
        failure_reason: Set(Some(reason)),
        ..Default::default()
    };
    let mut ledger = LedgerTransaction::begin_for_withdrawal(state, withdrawal_id).await?;
    let withdrawal = store_result(&ledger, withdrawal_id, result).await?;
    ledger.release_conversions(&withdrawal).await?;
    ledger.queue_notification(build_notification(
        &withdrawal,
        NotificationKind::WithdrawalFailed,
    ));
    ledger.commit().await?;
    Ok(withdrawal)
}

/// Applies `result` to a withdrawal that is processing. Of several results, only the first applies.
async fn store_result(
    ledger: &LedgerTransaction,
    withdrawal_id: Uuid,
    mut result: withdrawal::ActiveModel,
) -> ApiResult<withdrawal::Model> {
    result.completed_at = Set(Some(ledger.now()));
    result.next_attempt_at = Set(None);
    let mut updated_withdrawals = withdrawal::Entity::update_many()
        .set(result)
        .filter(Column::Id.eq(withdrawal_id))
        .filter(Column::Status.eq(WithdrawalStatus::Processing))
        .exec_with_returning(ledger.db())
        .await?;
    if let Some(withdrawal) = updated_withdrawals.pop() {
        return Ok(withdrawal);
    }

    let Some(withdrawal) = withdrawal::Entity::find_by_id(withdrawal_id)
        .one(ledger.db())
        .await?
    else {
        let message = format!("no withdrawal has the id {withdrawal_id}");
        return Err(ApiError::technical(
            StatusCode::NOT_FOUND,
            "not_found",
            message,
        ));
    };
    let status = withdrawal.status.to_value();
    let message =
        format!("withdrawal {withdrawal_id} is {status}, not processing; nothing changed");
    Err(ApiError::technical(
        StatusCode::CONFLICT,
        "withdrawal_not_processing",
        message,
    ))
}

fn build_notification(withdrawal: &withdrawal::Model, kind: NotificationKind) -> NewNotification {
    NewNotification::new(withdrawal.promoter_id, kind)
        .with_amount(withdrawal.amount, withdrawal.currency)
}
