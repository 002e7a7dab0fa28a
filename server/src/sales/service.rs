use uuid::Uuid;

use super::dto::{PreviewSaleRequest, RecordSaleRequest};
use crate::conversions::attribution::{Attribution, Referral, find_attribution};
use crate::conversions::queries::ConversionDetails;
use crate::conversions::recording::{
    RecordingResult, Sale, SaleRefusal, build_conversion, record_conversion,
};
use crate::entities::conversion::ConversionSource;
use crate::error::{ApiError, ApiResult};
use crate::money::DecimalInput;
use crate::state::AppState;

pub async fn preview_sale(
    state: &AppState,
    brand_id: Uuid,
    campaign_id: Uuid,
    request: &PreviewSaleRequest,
) -> ApiResult<ConversionDetails> {
    let (attribution, sale) = attribute_sale(
        state,
        brand_id,
        campaign_id,
        &request.link_code,
        request.sale_amount.as_ref(),
    )
    .await?;
    build_conversion(&attribution, &sale, state.clock.now()).map_err(convert_refusal)
}

pub async fn record_sale(
    state: &AppState,
    brand_id: Uuid,
    campaign_id: Uuid,
    request: &RecordSaleRequest,
) -> ApiResult<ConversionDetails> {
    let (attribution, sale) = attribute_sale(
        state,
        brand_id,
        campaign_id,
        &request.link_code,
        request.sale_amount.as_ref(),
    )
    .await?;
    let order_ref = &format!("app-{}", request.request_id);
    match record_conversion(state, &attribution, &Sale { order_ref, ..sale }).await? {
        RecordingResult::Created(conversion) | RecordingResult::Duplicate(conversion) => {
            Ok(conversion)
        }
        RecordingResult::Refused(refusal) => Err(convert_refusal(refusal)),
    }
}

/// Returns the sale without an order reference.
async fn attribute_sale<'a>(
    state: &AppState,
    brand_id: Uuid,
    campaign_id: Uuid,
    link_code: &'a str,
    sale_amount: Option<&DecimalInput>,
) -> ApiResult<(Attribution, Sale<'a>)> {
    let referral = Referral::LinkCode(link_code);
    let attribution = find_attribution(state, campaign_id, Some(referral))
        .await?
        .filter(|attribution| attribution.brand_id == brand_id)
        .ok_or_else(ApiError::not_found)?;
    let amount = sale_amount
        .map(|amount| amount.parse_positive_amount("saleAmount", attribution.currency))
        .transpose()?;
    Ok((
        attribution,
        Sale {
            order_ref: "",
            referral,
            amount,
            source: ConversionSource::App,
        },
    ))
}

fn convert_refusal(refusal: SaleRefusal) -> ApiError {
    match refusal {
        SaleRefusal::CampaignNotActive => ApiError::conflict("sale_campaign_not_active"),
        SaleRefusal::LinkCodesNotAccepted => ApiError::conflict("link_codes_not_accepted"),
        SaleRefusal::ReferralNotFound | SaleRefusal::LinkDeleted | SaleRefusal::ClickExpired => {
            ApiError::invalid_field("linkCode", "link_code_not_found")
        }
        SaleRefusal::SaleAmountRequired => ApiError::invalid_field("saleAmount", "required"),
    }
}
