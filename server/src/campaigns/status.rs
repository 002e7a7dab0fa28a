//! Stores a campaign's new status. The caller holds the brand's lock, has checked the transition,
//! and queues the owner's live event.

use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, IntoActiveModel};

use super::announcements::announce_change;
use crate::entities::campaign::{self, CampaignStatus, PauseReason};
use crate::entities::notification::NotificationKind;
use crate::error::ApiResult;
use crate::transaction::AppTransaction;

pub async fn set_paused(
    transaction: &mut AppTransaction,
    campaign: campaign::Model,
    reason: PauseReason,
) -> ApiResult<campaign::Model> {
    announce_change(
        transaction,
        &campaign,
        Some(NotificationKind::CampaignPaused),
    )
    .await?;
    update_status(transaction, campaign, CampaignStatus::Paused, Some(reason)).await
}

pub async fn set_archived(
    transaction: &mut AppTransaction,
    campaign: campaign::Model,
) -> ApiResult<campaign::Model> {
    announce_change(
        transaction,
        &campaign,
        Some(NotificationKind::CampaignArchived),
    )
    .await?;
    update_status(transaction, campaign, CampaignStatus::Archived, None).await
}

async fn update_status(
    transaction: &AppTransaction,
    campaign: campaign::Model,
    status: CampaignStatus,
    pause_reason: Option<PauseReason>,
) -> ApiResult<campaign::Model> {
    let mut update = campaign.into_active_model();
    update.status = Set(status);
    update.pause_reason = Set(pause_reason);
    Ok(update.update(transaction.db()).await?)
}
