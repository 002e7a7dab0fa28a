use chrono::{DateTime, Utc};
use sea_orm::ActiveEnum;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::queries::ConversionDetails;
use crate::entities::conversion::{CancellationCause, ConversionSource, ConversionState};
use crate::money::{Amount, Currency};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConversionStatus {
    Pending,
    Approved,
    Rejected,
    Paid,
}

impl ConversionStatus {
    /// Returns `None` for a voided conversion.
    pub fn from_state(state: ConversionState) -> Option<Self> {
        use ConversionState::*;

        match state {
            Received | Pending => Some(Self::Pending),
            AwaitingFunds | Available | Processing => Some(Self::Approved),
            Rejected => Some(Self::Rejected),
            Paid => Some(Self::Paid),
            Voided => None,
        }
    }
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CampaignConversionsQuery {
    /// Voided conversions match no status.
    pub status: Option<ConversionStatus>,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PromoterConversionsQuery {
    /// Voided conversions match no status.
    pub status: Option<ConversionStatus>,
    pub link_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectConversionRequest {
    /// 1 to 200 characters; the promoter sees it.
    pub reason: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversionResponse {
    pub id: Uuid,
    pub campaign_id: Uuid,
    pub campaign_title: String,
    pub brand_name: String,
    pub link_id: Uuid,
    pub link_code: String,
    /// Null after the promoter's account is deleted.
    #[schema(required)]
    pub promoter_id: Option<Uuid>,
    #[schema(required)]
    pub promoter_name: Option<String>,
    pub source: ConversionSource,
    /// Present only for the brand's owner. Generated when `source` is `app`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub order_ref: Option<String>,
    /// The amount before refunds.
    #[schema(required)]
    pub sale_amount: Option<Amount>,
    pub refunded_amount: Amount,
    pub commission: Amount,
    pub currency: Currency,
    /// A voided conversion keeps its last status.
    pub status: ConversionStatus,
    /// Approved, and the brand's funds do not cover it yet.
    pub awaiting_funds: bool,
    pub occurred_at: DateTime<Utc>,
    pub approvable_at: DateTime<Utc>,
    #[schema(required)]
    pub approved_at: Option<DateTime<Utc>>,
    /// Set when the conversion is rejected or voided.
    #[schema(required)]
    pub cancellation_cause: Option<CancellationCause>,
    /// The brand's text; null when a refund rejected the conversion.
    #[schema(required)]
    pub rejection_reason: Option<String>,
    #[schema(required)]
    pub voided_at: Option<DateTime<Utc>>,
    /// The operator's text, or `promoter_deleted` or `brand_deleted`.
    #[schema(required)]
    pub void_reason: Option<String>,
}

impl ConversionResponse {
    pub fn for_brand(details: ConversionDetails) -> Self {
        let conversion = details.conversion;
        let to_amount = |value| Amount::new(value, conversion.currency);
        let is_voided = conversion.state == ConversionState::Voided;
        let status_before_voiding = match conversion.approved_at {
            Some(_) => ConversionStatus::Approved,
            None => ConversionStatus::Pending,
        };
        let cause_name = conversion.cancellation_cause.map(|cause| cause.to_value());
        Self {
            id: conversion.id,
            campaign_id: conversion.campaign_id,
            campaign_title: details.campaign_title,
            brand_name: details.brand_name,
            link_id: conversion.link_id,
            link_code: details.link_code,
            promoter_id: (!details.is_promoter_deleted).then_some(conversion.promoter_id),
            promoter_name: details.promoter_name,
            source: conversion.source,
            order_ref: Some(conversion.order_ref),
            sale_amount: conversion.sale_amount.map(to_amount),
            refunded_amount: to_amount(conversion.refunded_amount),
            commission: to_amount(conversion.commission),
            currency: conversion.currency,
            status: ConversionStatus::from_state(conversion.state).unwrap_or(status_before_voiding),
            awaiting_funds: conversion.state == ConversionState::AwaitingFunds,
            occurred_at: conversion.occurred_at,
            approvable_at: conversion.approvable_at,
            approved_at: conversion.approved_at,
            cancellation_cause: conversion.cancellation_cause,
            rejection_reason: conversion
                .cancellation_reason
                .clone()
                .filter(|_| !is_voided),
            voided_at: conversion.cancelled_at.filter(|_| is_voided),
            void_reason: conversion
                .cancellation_reason
                .or(cause_name)
                .filter(|_| is_voided),
        }
    }

    pub fn for_promoter(details: ConversionDetails) -> Self {
        Self {
            order_ref: None,
            ..Self::for_brand(details)
        }
    }
}
