use rust_decimal::Decimal;

use super::coverage::predict_coverage;
use super::dto::DeletionPreviewResponse;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::fundings::service::list_brand_balances;
use crate::money::{Currency, MoneyResponse};
use crate::state::AppState;
use crate::transaction::begin_snapshot;
use crate::withdrawals::list_promoter_balances;
use crate::withdrawals::service::has_withdrawal_in_progress;

pub async fn get_deletion_preview(
    state: &AppState,
    user: CurrentUser,
) -> ApiResult<DeletionPreviewResponse> {
    let snapshot = begin_snapshot(&state.db).await?;
    let mut preview = DeletionPreviewResponse {
        has_withdrawal_in_progress: has_withdrawal_in_progress(&snapshot, user.user_id).await?,
        ..Default::default()
    };

    for balance in list_promoter_balances(&snapshot, user.user_id).await? {
        let unpaid_commission = balance.pending + balance.awaiting_funds + balance.available;
        push_amount(
            &mut preview.forfeited_commission,
            unpaid_commission,
            balance.currency,
        );
    }
    if let Some(brand_id) = user.brand_id {
        for balance in list_brand_balances(&snapshot, brand_id).await? {
            let coverage = predict_coverage(&snapshot, user.user_id, &balance).await?;
            let currency = balance.currency;
            push_amount(&mut preview.owed_commission, coverage.owed, currency);
            push_amount(
                &mut preview.uncovered_commission,
                coverage.uncovered,
                currency,
            );
            push_amount(&mut preview.unspent_funds, coverage.unspent, currency);
        }
        preview.refund_reference = (!preview.unspent_funds.is_empty()).then_some(brand_id);
    }
    snapshot.commit().await?;
    Ok(preview)
}

fn push_amount(amounts: &mut Vec<MoneyResponse>, amount: Decimal, currency: Currency) {
    if !amount.is_zero() {
        amounts.push(MoneyResponse::new(amount, currency));
    }
}
