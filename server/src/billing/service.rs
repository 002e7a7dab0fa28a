use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, EntityTrait};
use uuid::Uuid;

use super::verifier::ReceiptError;
use crate::brands::service::{lock_existing_brand, save_brand};
use crate::database::is_unique_violation;
use crate::entities::billing_receipt;
use crate::entities::brand::{self, PlanStatus};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::transaction::AppTransaction;

pub async fn submit_receipt(
    state: &AppState,
    brand_id: Uuid,
    receipt: &str,
) -> ApiResult<brand::Model> {
    let receipt = state.receipt_verifier.verify_receipt(receipt).await?;

    let transaction = AppTransaction::begin(state).await?;
    let brand = lock_existing_brand(&transaction, brand_id).await?;
    let is_replay = billing_receipt::Entity::find_by_id(&receipt.transaction_id)
        .one(transaction.db())
        .await?
        .is_some_and(|stored_receipt| stored_receipt.brand_id == brand_id);
    if is_replay {
        return Ok(brand);
    }
    if receipt.expires_at <= transaction.now() {
        return Err(ApiError::unprocessable("receipt_expired"));
    }

    let new_receipt = billing_receipt::ActiveModel {
        transaction_id: Set(receipt.transaction_id),
        brand_id: Set(brand_id),
        plan_id: Set(receipt.plan_id.clone()),
        expires_at: Set(receipt.expires_at),
        created_at: Set(transaction.now()),
    };
    match new_receipt.insert(transaction.db()).await {
        Err(error) if is_unique_violation(&error) => {
            return Err(ApiError::conflict("receipt_in_use"));
        }
        result => result?,
    };
    // A receipt never shortens a period that is already paid for.
    let renews_at = receipt
        .expires_at
        .max(brand.plan_renews_at.unwrap_or_default());
    commit_active_plan(transaction, brand_id, Some(receipt.plan_id), renews_at).await
}

/// Adds `duration` to the time that the plan has left, if any.
pub async fn extend_plan(
    state: &AppState,
    brand_id: Uuid,
    duration: TimeDelta,
) -> ApiResult<brand::Model> {
    let transaction = AppTransaction::begin(state).await?;
    let brand = lock_existing_brand(&transaction, brand_id).await?;
    let starts_at = transaction
        .now()
        .max(brand.plan_renews_at.unwrap_or_default());
    commit_active_plan(transaction, brand_id, None, starts_at + duration).await
}

async fn commit_active_plan(
    mut transaction: AppTransaction,
    brand_id: Uuid,
    plan_id: Option<String>,
    renews_at: DateTime<Utc>,
) -> ApiResult<brand::Model> {
    let changes = brand::ActiveModel {
        id: Set(brand_id),
        plan_status: Set(PlanStatus::Active),
        plan_id: Set(plan_id),
        plan_renews_at: Set(Some(renews_at)),
        ..Default::default()
    };
    let brand = save_brand(&mut transaction, changes).await?;
    transaction.commit().await?;
    Ok(brand)
}

impl From<ReceiptError> for ApiError {
    fn from(error: ReceiptError) -> Self {
        match error {
            ReceiptError::Invalid => ApiError::unprocessable("invalid_receipt"),
            ReceiptError::StoreUnavailable => ApiError::conflict("store_unavailable"),
        }
    }
}
