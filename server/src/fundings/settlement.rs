//! Records the result that the provider or the operator reports for a funding. Each function
//! reads the funding twice: to learn its brand, and then under that brand's lock.

use axum::http::StatusCode;
use rust_decimal::Decimal;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveEnum, ActiveModelTrait, IntoActiveModel};
use uuid::Uuid;

use super::service::get_funding;
use crate::entities::funding::{self, FundingStatus};
use crate::error::{ApiError, ApiResult};
use crate::events::Topic;
use crate::ledger::LedgerTransaction;
use crate::money::validate_positive_amount;
use crate::state::AppState;
use crate::transaction::AppTransaction;

/// Credits the amount that arrived, once. Money that arrives after a failure is credited too.
pub async fn complete_funding(
    state: &AppState,
    funding_id: Uuid,
    received_amount: Decimal,
) -> ApiResult<funding::Model> {
    let brand_id = get_funding(&state.db, funding_id).await?.brand_id;
    let mut ledger = LedgerTransaction::begin(state, vec![brand_id]).await?;
    let funding = get_funding(ledger.db(), funding_id).await?;
    if funding.status == FundingStatus::Completed {
        return Err(create_settled_error(&funding));
    }
    let amount = validate_positive_amount("amount", received_amount, funding.currency)?;

    let mut update = funding.into_active_model();
    update.status = Set(FundingStatus::Completed);
    update.received_amount = Set(Some(amount));
    update.completed_at = Set(Some(ledger.now()));
    let funding = update.update(ledger.db()).await?;
    ledger.deposit_funds(&funding, amount).await?;
    ledger.commit().await?;
    Ok(funding)
}

pub async fn fail_funding(state: &AppState, funding_id: Uuid) -> ApiResult<funding::Model> {
    let brand_id = get_funding(&state.db, funding_id).await?.brand_id;
    let mut transaction = AppTransaction::begin(state).await?;
    let brand = transaction.lock_brand(brand_id).await?;
    let funding = get_funding(transaction.db(), funding_id).await?;
    if funding.status != FundingStatus::Created {
        return Err(create_settled_error(&funding));
    }

    let mut update = funding.into_active_model();
    update.status = Set(FundingStatus::Failed);
    let funding = update.update(transaction.db()).await?;
    transaction.queue_event(brand.owner_id, Topic::Funding);
    transaction.commit().await?;
    Ok(funding)
}

fn create_settled_error(funding: &funding::Model) -> ApiError {
    let message = format!(
        "funding {} is already {}; nothing changed",
        funding.id,
        funding.status.to_value()
    );
    ApiError::technical(StatusCode::CONFLICT, "funding_already_settled", message)
}
