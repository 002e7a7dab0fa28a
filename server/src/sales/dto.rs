use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::conversions::dto::ConversionResponse;
use crate::money::{Amount, Currency, DecimalInput};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewSaleRequest {
    /// In any letter case. A refusal names it in `fields`.
    pub link_code: String,
    /// Required for a percent commission.
    pub sale_amount: Option<DecimalInput>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordSaleRequest {
    /// Idempotency key: a repeat returns the first sale.
    pub request_id: Uuid,
    pub link_code: String,
    pub sale_amount: Option<DecimalInput>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SalePreviewResponse {
    pub link_code: String,
    #[schema(required)]
    pub promoter_name: Option<String>,
    #[schema(required)]
    pub sale_amount: Option<Amount>,
    pub commission: Amount,
    pub currency: Currency,
}

impl From<ConversionResponse> for SalePreviewResponse {
    fn from(conversion: ConversionResponse) -> Self {
        Self {
            link_code: conversion.link_code,
            promoter_name: conversion.promoter_name,
            sale_amount: conversion.sale_amount,
            commission: conversion.commission,
            currency: conversion.currency,
        }
    }
}
