//! Stores a campaign's new status. The caller holds the brand's lock, has checked the transition,
//! and queues the owner's live event.

use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter};

use super::announcements::announce_change;
use crate::entities::campaign::{self, CampaignStatus, PauseReason};
use crate::entities::link;
use crate::entities::notification::NotificationKind;
use crate::error::ApiResult;
use crate::transaction::AppTransaction;

pub async fn set_active(
    transaction: &mut AppTransaction,
    campaign: campaign::Model,
) -> ApiResult<()> {
    update_status(transaction, campaign, CampaignStatus::Active, None).await
}

pub async fn set_paused(
    transaction: &mut AppTransaction,
    campaign: campaign::Model,
    reason: PauseReason,
) -> ApiResult<()> {
    update_status(transaction, campaign, CampaignStatus::Paused, Some(reason)).await
}

pub async fn set_archived(
    transaction: &mut AppTransaction,
    campaign: campaign::Model,
) -> ApiResult<()> {
    update_status(transaction, campaign, CampaignStatus::Archived, None).await
}

async fn update_status(
    transaction: &mut AppTransaction,
    campaign: campaign::Model,
    status: CampaignStatus,
    pause_reason: Option<PauseReason>,
) -> ApiResult<()> {
    let is_active = status == CampaignStatus::Active;
    let is_first_publication = is_active && campaign.published_at.is_none();
    let mut changes = campaign.into_active_model();
    changes.status = Set(status);
    changes.pause_reason = Set(pause_reason);
    if is_first_publication {
        changes.published_at = Set(Some(transaction.now()));
    }
    // This update waits for the joins in progress, so the statements after it see every link.
    let campaign = changes.update(transaction.db()).await?;

    link::Entity::update_many()
        .col_expr(link::Column::IsCampaignActive, is_active.into())
        .filter(link::Column::CampaignId.eq(campaign.id))
        .exec(transaction.db())
        .await?;
    let notification_kind = match status {
        CampaignStatus::Paused => Some(NotificationKind::CampaignPaused),
        CampaignStatus::Archived => Some(NotificationKind::CampaignArchived),
        CampaignStatus::Draft | CampaignStatus::Active => None,
    };
    announce_change(transaction, &campaign, notification_kind).await
}
