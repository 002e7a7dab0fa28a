//! The defaults and validation rules of the editor's fields.

use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::dto::{CreateCampaignRequest, UpdateCampaignRequest};
use super::search::build_search_text;
use super::secret::generate_secret;
use crate::entities::brand;
use crate::entities::campaign::{self, CampaignStatus, CommissionType, ConversionEvent};
use crate::error::{ApiError, ApiResult};
use crate::money::{Currency, DecimalInput, validate_positive_amount};
use crate::validation::{validate_multiline_text, validate_text, validate_web_url};

const TITLE_LENGTH: RangeInclusive<usize> = 3..=80;
const LONG_TEXT_LENGTH: RangeInclusive<usize> = 0..=2000;
const COOKIE_DAYS: RangeInclusive<i32> = 1..=90;
const HOLD_DAYS: RangeInclusive<i32> = 0..=60;
const DEFAULT_COOKIE_DAYS: i32 = 30;
const DEFAULT_HOLD_DAYS: i32 = 14;
const MAX_PERCENT_DECIMALS: u32 = 2;

pub fn build_draft(
    request: CreateCampaignRequest,
    brand: &brand::Model,
    default_currency: Option<Currency>,
    now: DateTime<Utc>,
) -> ApiResult<campaign::Model> {
    let draft = campaign::Model {
        id: Uuid::now_v7(),
        brand_id: brand.id,
        request_id: request.request_id,
        title: request.title,
        description: request.description.unwrap_or_default(),
        terms: request.terms,
        destination_url: request.destination_url,
        category: request.category.unwrap_or(brand.category),
        conversion_event: request.conversion_event.unwrap_or(ConversionEvent::Signup),
        commission_type: request.commission_type,
        commission_value: request.commission_value.parse_field("commissionValue")?,
        currency: request
            .currency
            .or(default_currency)
            .ok_or_else(|| ApiError::invalid_field("currency", "required"))?,
        cookie_days: request.cookie_days.unwrap_or(DEFAULT_COOKIE_DAYS),
        hold_days: request.hold_days.unwrap_or(DEFAULT_HOLD_DAYS),
        budget_cap: parse_optional_decimal("budgetCap", request.budget_cap)?,
        accepts_link_codes: request.accepts_link_codes.unwrap_or(false),
        status: CampaignStatus::Draft,
        pause_reason: None,
        secret: generate_secret(),
        previous_secret: None,
        previous_secret_expires_at: None,
        wrong_secret_seen_at: None,
        search_text: String::new(),
        published_at: None,
        created_at: now,
    };
    validate_campaign(draft, brand)
}

pub fn apply_changes(
    request: UpdateCampaignRequest,
    brand: &brand::Model,
    campaign: campaign::Model,
) -> ApiResult<campaign::Model> {
    check_fixed_fields(&campaign, request.commission_type, request.currency)?;
    let commission_value = parse_optional_decimal("commissionValue", request.commission_value)?;
    let budget_cap = match request.budget_cap {
        Some(input) => parse_optional_decimal("budgetCap", input)?,
        None => campaign.budget_cap,
    };
    let changed_campaign = campaign::Model {
        title: request.title.unwrap_or(campaign.title),
        description: request.description.unwrap_or(campaign.description),
        terms: request.terms.unwrap_or(campaign.terms),
        destination_url: request.destination_url.unwrap_or(campaign.destination_url),
        category: request.category.unwrap_or(campaign.category),
        conversion_event: request
            .conversion_event
            .unwrap_or(campaign.conversion_event),
        commission_type: request.commission_type.unwrap_or(campaign.commission_type),
        commission_value: commission_value.unwrap_or(campaign.commission_value),
        currency: request.currency.unwrap_or(campaign.currency),
        cookie_days: request.cookie_days.unwrap_or(campaign.cookie_days),
        hold_days: request.hold_days.unwrap_or(campaign.hold_days),
        budget_cap,
        accepts_link_codes: request
            .accepts_link_codes
            .unwrap_or(campaign.accepts_link_codes),
        ..campaign
    };
    validate_campaign(changed_campaign, brand)
}

/// Returns `campaign` with every editable field taken from a result of `build_draft`.
pub fn replace_fields(
    campaign: campaign::Model,
    draft: campaign::Model,
) -> ApiResult<campaign::Model> {
    check_fixed_fields(&campaign, Some(draft.commission_type), Some(draft.currency))?;
    Ok(campaign::Model {
        title: draft.title,
        description: draft.description,
        terms: draft.terms,
        destination_url: draft.destination_url,
        category: draft.category,
        conversion_event: draft.conversion_event,
        commission_type: draft.commission_type,
        commission_value: draft.commission_value,
        currency: draft.currency,
        cookie_days: draft.cookie_days,
        hold_days: draft.hold_days,
        budget_cap: draft.budget_cap,
        accepts_link_codes: draft.accepts_link_codes,
        search_text: draft.search_text,
        ..campaign
    })
}

/// Returns the campaign in its stored form. Unchanged fields are checked too, because a new
/// currency or commission type can invalidate them.
fn validate_campaign(
    mut campaign: campaign::Model,
    brand: &brand::Model,
) -> ApiResult<campaign::Model> {
    campaign.title = validate_text("title", &campaign.title, TITLE_LENGTH)?;
    campaign.description =
        validate_multiline_text("description", &campaign.description, LONG_TEXT_LENGTH)?;
    campaign.terms = discard_blank(campaign.terms)
        .map(|terms| validate_multiline_text("terms", &terms, LONG_TEXT_LENGTH))
        .transpose()?;
    campaign.destination_url = match discard_blank(campaign.destination_url) {
        Some(url) => Some(validate_web_url("destinationUrl", &url)?.into()),
        None if campaign.accepts_link_codes => None,
        None => {
            return Err(ApiError::invalid_field(
                "destinationUrl",
                "destination_required",
            ));
        }
    };
    campaign.commission_value = match campaign.commission_type {
        CommissionType::Percent => validate_percent("commissionValue", campaign.commission_value)?,
        CommissionType::Fixed => validate_positive_amount(
            "commissionValue",
            campaign.commission_value,
            campaign.currency,
        )?,
    };
    validate_day_count("cookieDays", campaign.cookie_days, COOKIE_DAYS)?;
    validate_day_count("holdDays", campaign.hold_days, HOLD_DAYS)?;
    campaign.budget_cap = campaign
        .budget_cap
        .map(|cap| validate_positive_amount("budgetCap", cap, campaign.currency))
        .transpose()?;
    campaign.search_text = build_search_text(&campaign, brand);
    Ok(campaign)
}

fn validate_percent(field: &'static str, percent: Decimal) -> ApiResult<Decimal> {
    let percent = percent.normalize();
    if percent <= Decimal::ZERO || percent > Decimal::ONE_HUNDRED {
        return Err(ApiError::invalid_field(field, "percent_out_of_range"));
    }
    if percent.scale() > MAX_PERCENT_DECIMALS {
        return Err(ApiError::invalid_field(field, "percent_too_precise")
            .with_argument("max", MAX_PERCENT_DECIMALS));
    }
    Ok(percent)
}

fn validate_day_count(
    field: &'static str,
    day_count: i32,
    range: RangeInclusive<i32>,
) -> ApiResult<()> {
    if range.contains(&day_count) {
        return Ok(());
    }
    Err(ApiError::invalid_field(field, "days_out_of_range")
        .with_argument("min", range.start())
        .with_argument("max", range.end()))
}

fn check_fixed_fields(
    campaign: &campaign::Model,
    commission_type: Option<CommissionType>,
    currency: Option<Currency>,
) -> ApiResult<()> {
    if campaign.published_at.is_some() {
        require_unchanged("commissionType", commission_type, campaign.commission_type)?;
        require_unchanged("currency", currency, campaign.currency)?;
    }
    Ok(())
}

fn require_unchanged<T: PartialEq>(
    field: &'static str,
    requested_value: Option<T>,
    stored_value: T,
) -> ApiResult<()> {
    if requested_value.is_some_and(|value| value != stored_value) {
        return Err(ApiError::invalid_field(field, "fixed_after_publication"));
    }
    Ok(())
}

fn parse_optional_decimal(
    field: &'static str,
    input: Option<DecimalInput>,
) -> ApiResult<Option<Decimal>> {
    input.map(|input| input.parse_field(field)).transpose()
}

fn discard_blank(text: Option<String>) -> Option<String> {
    text.filter(|text| !text.trim().is_empty())
}
