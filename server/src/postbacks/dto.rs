//! The request types only document the routes: `Parameters` reads the bodies.

use serde::Serialize;
use utoipa::ToSchema;

use crate::conversions::dto::ConversionResponse;
use crate::conversions::queries::ConversionDetails;
use crate::entities::postback_log_entry::PostbackResult;
use crate::money::{Amount, Currency, DecimalInput};

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct PostbackRequest {
    /// May be sent as a bearer token instead.
    pub secret: Option<String>,
    /// At most 200 characters. A JSON number is also accepted.
    pub order_ref: String,
    pub click_id: Option<String>,
    /// An alternative to `clickId` when the campaign accepts link codes.
    pub link_code: Option<String>,
    /// Required for a percent commission.
    pub sale_amount: Option<DecimalInput>,
    /// When given, it must be the campaign's currency.
    pub currency: Option<String>,
    /// Validates the postback and creates nothing.
    pub test: Option<bool>,
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct RefundRequest {
    /// May be sent as a bearer token instead.
    pub secret: Option<String>,
    pub order_ref: String,
    /// Unique within the order; at most 200 characters.
    pub refund_ref: String,
    /// Defaults to the rest of the sale.
    pub amount: Option<DecimalInput>,
    /// When given, it must be the campaign's currency.
    pub currency: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PostbackResponse {
    #[serde(flatten)]
    pub conversion: ConversionResponse,
    /// The request repeats an earlier one and changed nothing.
    pub duplicate: bool,
}

impl PostbackResponse {
    pub fn new(conversion: ConversionDetails, duplicate: bool) -> Self {
        Self {
            conversion: ConversionResponse::for_brand(conversion),
            duplicate,
        }
    }
}

/// What a test postback would have done.
#[derive(Debug, Serialize, ToSchema)]
pub struct TestPostbackResponse {
    pub test: bool,
    /// The `orderRef` already has a conversion.
    pub duplicate: bool,
    pub commission: Amount,
    pub currency: Currency,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(untagged)]
pub enum PostbackOutcome {
    Conversion(Box<PostbackResponse>),
    Test(TestPostbackResponse),
}

impl PostbackOutcome {
    pub fn get_result(&self) -> PostbackResult {
        match self {
            Self::Conversion(response) if response.duplicate => PostbackResult::Duplicate,
            Self::Conversion(_) => PostbackResult::Created,
            Self::Test(_) => PostbackResult::Validated,
        }
    }
}
