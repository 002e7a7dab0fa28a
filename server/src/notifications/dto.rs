use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::notification::{self, NotificationKind};
use crate::entities::user::AlertCategory;
use crate::money::{Amount, Currency};

/// The values of a notification. The client renders its text from `kind`.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationResponse {
    /// Changes when another event is added to the notification. Later ids sort higher.
    pub id: Uuid,
    pub kind: NotificationKind,
    pub category: AlertCategory,
    /// Set for the conversion, budget, campaign and commission kinds.
    #[schema(required)]
    pub campaign_id: Option<Uuid>,
    #[schema(required)]
    pub campaign_title: Option<String>,
    /// Set when the reader is the campaign's promoter; null when the reader is its brand.
    #[schema(required)]
    pub link_id: Option<Uuid>,
    /// The number of events. The conversion kinds and `funds_needed` group while unread, per UTC day.
    pub count: i64,
    /// The total for the conversion, withdrawal and funds kinds, the cap for the budget kinds, or
    /// the new fixed commission.
    #[schema(required)]
    pub amount: Option<Amount>,
    #[schema(required)]
    pub currency: Option<Currency>,
    /// The new percent commission, for `commission_changed`.
    #[schema(required)]
    pub percent: Option<String>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub read_at: Option<DateTime<Utc>>,
}

impl NotificationResponse {
    pub fn new(notification: notification::Model, campaign_title: Option<String>) -> Self {
        Self {
            id: notification.id,
            kind: notification.kind,
            category: get_category(notification.kind),
            campaign_id: notification.campaign_id,
            campaign_title,
            link_id: notification.link_id,
            count: notification.event_count,
            amount: notification
                .amount
                .zip(notification.currency)
                .map(|(amount, currency)| Amount::new(amount, currency)),
            currency: notification.currency,
            percent: notification
                .percent
                .map(|percent| percent.normalize().to_string()),
            created_at: notification.created_at,
            read_at: notification.read_at,
        }
    }
}

fn get_category(kind: NotificationKind) -> AlertCategory {
    use NotificationKind::*;

    match kind {
        ConversionRecorded | ConversionApproved | ConversionRejected | ConversionVoided => {
            AlertCategory::Conversions
        }
        WithdrawalPaid | WithdrawalFailed | FundsNeeded | FundsReceived | PlanGrace
        | PlanExpired => AlertCategory::Payments,
        BudgetCapWarning | BudgetCapReached | CampaignPaused | CampaignArchived
        | CommissionChanged => AlertCategory::Campaigns,
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnreadCountResponse {
    /// At most 100.
    pub unread_count: u64,
}

#[derive(Deserialize, ToSchema)]
pub struct MarkReadRequest {
    /// The notifications to mark; all of the caller's when absent. Unknown ids are ignored.
    pub ids: Option<Vec<Uuid>>,
}
