use sea_orm::ActiveEnum;
use uuid::{Uuid, uuid};

use super::authentication::authenticate_postback;
use super::dto::{PostbackOutcome, PostbackResponse, TestPostbackResponse};
use super::log::log_postback;
use super::parameters::{Parameters, build_missing_error, build_refusal, quote_value};
use crate::conversions::attribution::{Attribution, Referral};
use crate::conversions::queries::find_by_order_ref;
use crate::conversions::recording::{
    RecordingResult, Sale, SaleRefusal, build_conversion, calculate_sale_commission,
    record_conversion,
};
use crate::entities::campaign::CampaignStatus;
use crate::entities::conversion::ConversionSource;
use crate::entities::postback_log_entry::PostbackResult;
use crate::error::{ApiError, ApiResult};
use crate::money::Amount;
use crate::state::AppState;

/// Lets a brand test its postback before the campaign has a click, or is published.
pub const TEST_CLICK_ID: Uuid = uuid!("00000000-0000-4000-8000-000000007e57");

pub async fn process_postback(
    state: &AppState,
    campaign_id: Uuid,
    parameters: &Parameters,
) -> ApiResult<PostbackOutcome> {
    let attribution = authenticate_postback(state, campaign_id, parameters).await?;
    let outcome = process_sale(state, &attribution, parameters).await;
    let result = outcome.as_ref().map(PostbackOutcome::get_result);
    // The log reads successful postbacks from their conversions, which saves them a write.
    if !matches!(result, Ok(PostbackResult::Created)) {
        log_postback(state, &attribution, parameters, result).await?;
    }
    outcome
}

async fn process_sale(
    state: &AppState,
    attribution: &Attribution,
    parameters: &Parameters,
) -> ApiResult<PostbackOutcome> {
    let sale = Sale {
        order_ref: parameters.parse_reference("orderRef")?,
        referral: parameters
            .get_referral()
            .ok_or_else(|| build_missing_error("clickId"))?,
        amount: parameters.parse_amount("saleAmount")?,
        source: ConversionSource::Postback,
    };
    parameters.check_currency(attribution.currency)?;
    if parameters.parse_flag("test")? {
        return validate_test_sale(state, attribution, &sale)
            .await
            .map(PostbackOutcome::Test);
    }
    let (conversion, is_duplicate) = match record_conversion(state, attribution, &sale).await? {
        RecordingResult::Created(conversion) => (conversion, false),
        RecordingResult::Duplicate(conversion) => (conversion, true),
        RecordingResult::Refused(refusal) => {
            return Err(convert_refusal(refusal, attribution, &sale));
        }
    };
    Ok(PostbackOutcome::Conversion(Box::new(
        PostbackResponse::new(conversion, is_duplicate),
    )))
}

async fn validate_test_sale(
    state: &AppState,
    attribution: &Attribution,
    sale: &Sale<'_>,
) -> ApiResult<TestPostbackResponse> {
    let uses_test_click = sale.referral.parse_click_id() == Some(TEST_CLICK_ID)
        && matches!(
            attribution.status,
            CampaignStatus::Draft | CampaignStatus::Active
        );
    let commission = if uses_test_click {
        calculate_sale_commission(attribution, sale.amount)
    } else {
        build_conversion(attribution, sale, state.clock.now())
            .map(|details| details.conversion.commission)
    };
    let commission = commission.map_err(|refusal| convert_refusal(refusal, attribution, sale))?;
    let original = find_by_order_ref(&state.db, attribution.campaign_id, sale.order_ref).await?;
    Ok(TestPostbackResponse {
        test: true,
        duplicate: original.is_some(),
        commission: Amount::new(commission, attribution.currency),
        currency: attribution.currency,
    })
}

fn convert_refusal(refusal: SaleRefusal, attribution: &Attribution, sale: &Sale<'_>) -> ApiError {
    let (not_found_code, referral) = match sale.referral {
        Referral::ClickId(text) => ("click_not_found", format!("clickId {}", quote_value(text))),
        Referral::LinkCode(text) => (
            "link_code_not_found",
            format!("linkCode {}", quote_value(text)),
        ),
    };
    let (code, message) = match refusal {
        SaleRefusal::CampaignNotActive => (
            "campaign_not_active",
            format!(
                "the campaign's status must be active, got {}",
                attribution.status.to_value()
            ),
        ),
        SaleRefusal::LinkCodesNotAccepted => (
            "link_codes_not_accepted",
            "clickId is required: the campaign's acceptsLinkCodes is false".to_owned(),
        ),
        SaleRefusal::ReferralNotFound => (
            not_found_code,
            format!("{referral} does not belong to this campaign"),
        ),
        SaleRefusal::LinkDeleted => (
            "link_deleted",
            format!("{referral} belongs to a deleted account"),
        ),
        SaleRefusal::ClickExpired => (
            "click_expired",
            format!(
                "{referral} is older than cookieDays ({})",
                attribution.cookie_days
            ),
        ),
        SaleRefusal::SaleAmountRequired => (
            "sale_amount_required",
            "saleAmount is required for a percent commission".to_owned(),
        ),
    };
    build_refusal(code, message)
}
