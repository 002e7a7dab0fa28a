use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::conversions::dto::ConversionResponse;
use crate::money::DecimalInput;

/// JSON or form-encoded.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostbackRequest {
    /// May be sent as a bearer token instead.
    pub secret: Option<String>,
    pub order_ref: String,
    pub click_id: Option<String>,
    /// Takes the place of `clickId` when the campaign accepts link codes.
    pub link_code: Option<String>,
    pub sale_amount: Option<DecimalInput>,
    pub currency: Option<String>,
    /// Validates the postback and creates nothing.
    pub test: Option<bool>,
}

/// JSON or form-encoded.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefundRequest {
    pub secret: Option<String>,
    pub order_ref: String,
    pub refund_ref: String,
    /// Defaults to the rest of the sale.
    pub amount: Option<DecimalInput>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostbackResponse {
    #[serde(flatten)]
    pub conversion: ConversionResponse,
    pub duplicate: bool,
}
