use axum::http::StatusCode;
use sea_orm::EntityTrait;
use uuid::Uuid;

use super::dto::{ConversionStatus, PromoterConversionsQuery};
use super::queries::{ConversionDetails, get_details, list_by_parent};
use crate::campaigns::service::get_owned_campaign;
use crate::entities::conversion::{self, CancellationCause, Column, ConversionState};
use crate::error::{ApiError, ApiResult};
use crate::ledger::LedgerTransaction;
use crate::links::require_own_link;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::validation::validate_multiline_text;

const MAX_REASON_LENGTH: usize = 200;

pub async fn list_campaign_conversions(
    state: &AppState,
    brand_id: Uuid,
    campaign_id: Uuid,
    status: Option<ConversionStatus>,
    page_query: &PageQuery,
) -> ApiResult<Page<ConversionDetails>> {
    get_owned_campaign(&state.db, brand_id, campaign_id).await?;
    list_by_parent(
        &state.db,
        Column::CampaignId,
        campaign_id,
        status,
        page_query,
    )
    .await
}

pub async fn list_promoter_conversions(
    state: &AppState,
    promoter_id: Uuid,
    query: &PromoterConversionsQuery,
    page_query: &PageQuery,
) -> ApiResult<Page<ConversionDetails>> {
    let (parent_column, parent_id) = match query.link_id {
        Some(link_id) => {
            require_own_link(state, promoter_id, link_id).await?;
            (Column::LinkId, link_id)
        }
        None => (Column::PromoterId, promoter_id),
    };
    list_by_parent(
        &state.db,
        parent_column,
        parent_id,
        query.status,
        page_query,
    )
    .await
}

pub async fn approve_conversion(
    state: &AppState,
    brand_id: Uuid,
    conversion_id: Uuid,
) -> ApiResult<ConversionDetails> {
    let (mut ledger, conversion) = lock_pending_conversion(state, brand_id, conversion_id).await?;
    ledger.approve_conversions(vec![conversion]).await?;
    commit_change(ledger, conversion_id).await
}

pub async fn reject_conversion(
    state: &AppState,
    brand_id: Uuid,
    conversion_id: Uuid,
    reason: &str,
) -> ApiResult<ConversionDetails> {
    let reason = validate_reason(reason)?;
    let (mut ledger, conversion) = lock_pending_conversion(state, brand_id, conversion_id).await?;
    ledger
        .cancel_conversion(conversion, CancellationCause::Brand, Some(&reason))
        .await?;
    commit_change(ledger, conversion_id).await
}

/// Voids a mistaken conversion for the operator.
pub async fn void_conversion(
    state: &AppState,
    conversion_id: Uuid,
    reason: &str,
) -> ApiResult<ConversionDetails> {
    let reason = validate_reason(reason)?;
    let refuse = |cause: &str| {
        ApiError::technical(
            StatusCode::CONFLICT,
            "conversion_not_voidable",
            format!("conversion {conversion_id} {cause}; nothing changed"),
        )
    };
    let conversion = conversion::Entity::find_by_id(conversion_id)
        .one(&state.db)
        .await?
        .ok_or_else(|| refuse("does not exist"))?;

    let mut ledger = LedgerTransaction::begin(state, vec![conversion.brand_id]).await?;
    let conversion = ledger.find_posted_conversion(conversion_id).await?;
    match conversion.state {
        ConversionState::Voided => return Err(refuse("is already voided")),
        ConversionState::Rejected => return Err(refuse("is rejected")),
        ConversionState::Processing | ConversionState::Paid => {
            return Err(refuse("is in a withdrawal"));
        }
        _ => {}
    }
    ledger
        .cancel_conversion(conversion, CancellationCause::Operator, Some(&reason))
        .await?;
    commit_change(ledger, conversion_id).await
}

/// Commits, and returns the conversion as the transaction left it.
pub async fn commit_change(
    ledger: LedgerTransaction,
    conversion_id: Uuid,
) -> ApiResult<ConversionDetails> {
    let details = get_details(ledger.db(), conversion_id).await?;
    ledger.commit().await?;
    Ok(details)
}

async fn lock_pending_conversion(
    state: &AppState,
    brand_id: Uuid,
    conversion_id: Uuid,
) -> ApiResult<(LedgerTransaction, conversion::Model)> {
    let mut ledger = LedgerTransaction::begin(state, vec![brand_id]).await?;
    let conversion = ledger.find_posted_conversion(conversion_id).await?;
    if conversion.state != ConversionState::Pending {
        return Err(ApiError::conflict("conversion_not_pending"));
    }
    Ok((ledger, conversion))
}

fn validate_reason(reason: &str) -> ApiResult<String> {
    validate_multiline_text("reason", reason, 1..=MAX_REASON_LENGTH)
}
