//! The rules that turn a sale into a conversion, for postbacks and for sales recorded in the app.

use chrono::{DateTime, TimeDelta, Utc};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::attribution::{AttributedLink, Attribution, Referral};
use super::commission::calculate_commission;
use super::queries::{ConversionDetails, find_by_order_ref};
use crate::entities::campaign::{CampaignStatus, CommissionType};
use crate::entities::channel::Channel;
use crate::entities::conversion::{self, ConversionSource, ConversionState};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub struct Sale<'a> {
    pub order_ref: &'a str,
    pub referral: Referral<'a>,
    pub amount: Option<Decimal>,
    pub source: ConversionSource,
}

/// Why a sale earns no commission.
#[derive(Clone, Copy, Debug)]
pub enum SaleRefusal {
    CampaignNotActive,
    LinkCodesNotAccepted,
    ReferralNotFound,
    LinkDeleted,
    ClickExpired,
    SaleAmountRequired,
}

pub enum RecordingResult {
    Created(ConversionDetails),
    Duplicate(ConversionDetails),
    Refused(SaleRefusal),
}

/// Stores the sale's conversion, once per order reference. It updates no shared row: the
/// `process_conversions` job adds the conversion to the ledger.
pub async fn record_conversion(
    state: &AppState,
    attribution: &Attribution,
    sale: &Sale<'_>,
) -> ApiResult<RecordingResult> {
    let refusal = match build_conversion(attribution, sale, state.clock.now()) {
        Ok(details) => {
            let conversion = details.conversion.clone();
            if state.conversion_writer.submit_input(conversion).await? {
                return Ok(RecordingResult::Created(details));
            }
            None
        }
        Err(refusal) => Some(refusal),
    };
    // A retry of a recorded order is a duplicate even if the campaign has paused since.
    match (
        find_by_order_ref(&state.db, attribution.campaign_id, sale.order_ref).await?,
        refusal,
    ) {
        (Some(original), _) => Ok(RecordingResult::Duplicate(original)),
        (None, Some(refusal)) => Ok(RecordingResult::Refused(refusal)),
        (None, None) => Err(ApiError::internal(
            "the conversion that holds the order_ref was not found",
        )),
    }
}

/// Applies the rules to a sale and returns the conversion that it would create.
pub fn build_conversion(
    attribution: &Attribution,
    sale: &Sale<'_>,
    occurred_at: DateTime<Utc>,
) -> Result<ConversionDetails, SaleRefusal> {
    if attribution.status != CampaignStatus::Active {
        return Err(SaleRefusal::CampaignNotActive);
    }
    let link = validate_referral(attribution, sale.referral, occurred_at)?;
    let click = attribution.click.as_ref();
    let conversion = conversion::Model {
        id: Uuid::now_v7(),
        brand_id: attribution.brand_id,
        campaign_id: attribution.campaign_id,
        link_id: link.link_id,
        promoter_id: link.promoter_id,
        click_id: click.map(|click| click.click_id),
        channel: click.map_or(Channel::Code, |click| click.channel),
        source: sale.source,
        order_ref: sale.order_ref.to_owned(),
        sale_amount: sale.amount,
        refunded_amount: Decimal::ZERO,
        commission_percent: (attribution.commission_type == CommissionType::Percent)
            .then_some(attribution.commission_value),
        commission: calculate_sale_commission(attribution, sale.amount)?,
        currency: attribution.currency,
        state: ConversionState::Received,
        occurred_at,
        approvable_at: occurred_at + TimeDelta::days(attribution.hold_days.into()),
        approved_at: None,
        withdrawal_id: None,
        cancelled_at: None,
        cancellation_cause: None,
        cancellation_reason: None,
    };
    Ok(ConversionDetails {
        conversion,
        campaign_title: attribution.campaign_title.clone(),
        brand_name: attribution.brand_name.clone(),
        link_code: link.link_code.clone(),
        promoter_name: link.promoter_name.clone(),
        is_promoter_deleted: false,
    })
}

pub fn calculate_sale_commission(
    attribution: &Attribution,
    sale_amount: Option<Decimal>,
) -> Result<Decimal, SaleRefusal> {
    match (attribution.commission_type, sale_amount) {
        (CommissionType::Fixed, _) => Ok(attribution.commission_value),
        (CommissionType::Percent, Some(amount)) => Ok(calculate_commission(
            amount,
            attribution.commission_value,
            attribution.currency,
        )),
        (CommissionType::Percent, None) => Err(SaleRefusal::SaleAmountRequired),
    }
}

fn validate_referral<'a>(
    attribution: &'a Attribution,
    referral: Referral<'_>,
    now: DateTime<Utc>,
) -> Result<&'a AttributedLink, SaleRefusal> {
    if matches!(referral, Referral::LinkCode(_)) && !attribution.accepts_link_codes {
        return Err(SaleRefusal::LinkCodesNotAccepted);
    }
    let link = attribution
        .link
        .as_ref()
        .filter(|link| link.link_campaign_id == attribution.campaign_id)
        .ok_or(SaleRefusal::ReferralNotFound)?;
    if link.link_deleted_at.is_some() {
        return Err(SaleRefusal::LinkDeleted);
    }
    let cookie_window = TimeDelta::days(attribution.cookie_days.into());
    if attribution
        .click
        .as_ref()
        .is_some_and(|click| now - click.clicked_at > cookie_window)
    {
        return Err(SaleRefusal::ClickExpired);
    }
    Ok(link)
}
