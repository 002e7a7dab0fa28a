use axum::http::StatusCode;
use rust_decimal::Decimal;
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, EntityTrait, IntoActiveModel};
use uuid::Uuid;

use super::authentication::authenticate_postback;
use super::dto::PostbackResponse;
use super::log::log_postback;
use super::parameters::{Parameters, build_refusal, quote_value};
use crate::conversions::attribution::Attribution;
use crate::conversions::commission::calculate_commission;
use crate::conversions::queries::find_by_order_ref;
use crate::conversions::service::commit_change;
use crate::entities::conversion::{self, CancellationCause, ConversionState};
use crate::entities::postback_log_entry::PostbackResult;
use crate::entities::sale_refund;
use crate::error::{ApiError, ApiResult};
use crate::events::Topic;
use crate::ledger::LedgerTransaction;
use crate::state::AppState;

const PARAMETER_NAMES: [&str; 5] = ["secret", "orderRef", "refundRef", "amount", "currency"];

pub async fn process_refund(
    state: &AppState,
    campaign_id: Uuid,
    parameters: &Parameters,
) -> ApiResult<PostbackResponse> {
    let attribution = authenticate_postback(state, campaign_id, parameters).await?;
    let response = refund_sale(state, &attribution, parameters).await;
    let result = response.as_ref().map(|response| {
        if response.duplicate {
            PostbackResult::Duplicate
        } else {
            PostbackResult::Refunded
        }
    });
    log_postback(state, &attribution, parameters, result).await?;
    response
}

async fn refund_sale(
    state: &AppState,
    attribution: &Attribution,
    parameters: &Parameters,
) -> ApiResult<PostbackResponse> {
    // Ignoring a misspelled `amount` would turn a partial refund into a full one.
    parameters.check_names(&PARAMETER_NAMES)?;
    parameters.check_currency(attribution.currency)?;
    let order_ref = parameters.parse_reference("orderRef")?;
    let refund_ref = parameters.parse_reference("refundRef")?.to_owned();
    let amount = parameters.parse_amount("amount")?;
    let conversion_id = find_by_order_ref(&state.db, attribution.campaign_id, order_ref)
        .await?
        .map(|details| details.conversion.id)
        .ok_or_else(|| {
            build_refusal(
                "order_not_found",
                format!(
                    "orderRef {} has no conversion in this campaign",
                    quote_value(order_ref)
                ),
            )
        })?;

    let mut ledger = LedgerTransaction::begin(state, vec![attribution.brand_id]).await?;
    let conversion = ledger.find_posted_conversion(conversion_id).await?;
    let earlier_refund = sale_refund::Entity::find_by_id((conversion_id, refund_ref.clone()))
        .one(ledger.db())
        .await?;
    if earlier_refund.is_none() {
        for user_id in [attribution.owner_id, conversion.promoter_id] {
            ledger.queue_event(user_id, Topic::Conversions);
        }
        apply_refund(&mut ledger, conversion, refund_ref, amount).await?;
    }
    Ok(PostbackResponse::new(
        commit_change(ledger, conversion_id).await?,
        earlier_refund.is_some(),
    ))
}

async fn apply_refund(
    ledger: &mut LedgerTransaction,
    conversion: conversion::Model,
    refund_ref: String,
    requested_amount: Option<Decimal>,
) -> ApiResult<()> {
    if conversion.state != ConversionState::Pending {
        let message = format!(
            "the conversion of orderRef {} is no longer pending, so its commission is final",
            quote_value(&conversion.order_ref)
        );
        return Err(ApiError::technical(
            StatusCode::CONFLICT,
            "conversion_not_pending",
            message,
        ));
    }
    let amount = validate_refund_amount(&conversion, requested_amount)?;
    let refund = sale_refund::Model {
        conversion_id: conversion.id,
        refund_ref,
        amount,
        created_at: ledger.now(),
    };
    refund.into_active_model().insert(ledger.db()).await?;

    let refunded_amount = conversion.refunded_amount + amount;
    let mut update = conversion.into_active_model();
    update.refunded_amount = Set(refunded_amount);
    let conversion = update.update(ledger.db()).await?;

    let remaining_amount = get_remaining_amount(&conversion);
    if conversion.currency.round_amount(remaining_amount).is_zero() {
        ledger
            .cancel_conversion(conversion, CancellationCause::Refund, None)
            .await?;
    } else if let Some(percent) = conversion.commission_percent {
        let commission = calculate_commission(remaining_amount, percent, conversion.currency);
        ledger.reduce_commission(&conversion, commission).await?;
    }
    Ok(())
}

fn validate_refund_amount(
    conversion: &conversion::Model,
    requested_amount: Option<Decimal>,
) -> ApiResult<Decimal> {
    let remaining_amount = get_remaining_amount(conversion);
    let Some(amount) = requested_amount else {
        return Ok(remaining_amount);
    };
    // Compared after rounding, since a sale amount can carry a float's error, as in 59.969999999.
    let max_amount = conversion.currency.round_amount(remaining_amount);
    let message = if conversion.sale_amount.is_none() {
        format!("amount must be omitted when the conversion has no saleAmount, got {amount}")
    } else if amount.is_zero() || conversion.currency.round_amount(amount) > max_amount {
        format!("amount must be above 0 and at most the unrefunded {max_amount}, got {amount}")
    } else {
        return Ok(amount.min(remaining_amount));
    };
    Err(build_refusal("invalid_refund_amount", message))
}

fn get_remaining_amount(conversion: &conversion::Model) -> Decimal {
    conversion.sale_amount.unwrap_or_default() - conversion.refunded_amount
}
