//! Tells a campaign's promoters that it changed.

use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use crate::entities::campaign::{self, CommissionType};
use crate::entities::link;
use crate::entities::notification::NotificationKind;
use crate::error::ApiResult;
use crate::events::Topic;
use crate::notifications::NewNotification;
use crate::transaction::AppTransaction;

/// Refreshes each promoter's screens and, when `kind` is given, sends that notification.
pub async fn announce_change(
    transaction: &mut AppTransaction,
    campaign: &campaign::Model,
    kind: Option<NotificationKind>,
) -> ApiResult<()> {
    let links = link::Entity::find()
        .filter(link::Column::CampaignId.eq(campaign.id))
        .filter(link::Column::DeletedAt.is_null())
        .all(transaction.db())
        .await?;
    for link in links {
        transaction.queue_event(link.promoter_id, Topic::Campaigns);
        transaction.queue_event(link.promoter_id, Topic::Links);
        if let Some(kind) = kind {
            transaction.queue_notification(build_notification(campaign, &link, kind));
        }
    }
    Ok(())
}

fn build_notification(
    campaign: &campaign::Model,
    link: &link::Model,
    kind: NotificationKind,
) -> NewNotification {
    let notification = NewNotification::new(link.promoter_id, kind)
        .with_campaign(campaign.id)
        .with_link(link.id);
    if kind != NotificationKind::CommissionChanged {
        return notification;
    }
    match campaign.commission_type {
        CommissionType::Percent => notification.with_percent(campaign.commission_value),
        CommissionType::Fixed => {
            notification.with_amount(campaign.commission_value, campaign.currency)
        }
    }
}
