//! A plan that passes its renewal time gets 7 days of grace, and then expires.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::{LockBehavior, LockType};
use sea_orm::{ColumnTrait, EntityTrait, ExprTrait, IntoActiveModel, QueryFilter, QuerySelect};

use crate::brands::service::save_brand;
use crate::campaigns::status::set_paused;
use crate::entities::brand::{self, PlanStatus};
use crate::entities::campaign::{self, CampaignStatus, PauseReason};
use crate::entities::notification::NotificationKind;
use crate::error::ApiResult;
use crate::events::Topic;
use crate::notifications::NewNotification;
use crate::state::AppState;
use crate::transaction::AppTransaction;

const GRACE_PERIOD: TimeDelta = TimeDelta::days(7);

pub fn get_grace_end(brand: &brand::Model) -> Option<DateTime<Utc>> {
    (brand.plan_status == PlanStatus::Grace).then_some(brand.plan_renews_at? + GRACE_PERIOD)
}

pub async fn update_overdue_plans(state: &AppState) -> ApiResult<()> {
    loop {
        let mut transaction = AppTransaction::begin(state).await?;
        let Some(brand) = claim_overdue_brand(&transaction).await? else {
            return Ok(());
        };
        update_overdue_plan(&mut transaction, brand).await?;
        transaction.commit().await?;
    }
}

async fn claim_overdue_brand(transaction: &AppTransaction) -> ApiResult<Option<brand::Model>> {
    let now = transaction.now();
    let is_overdue = |status: PlanStatus, renews_at: DateTime<Utc>| {
        brand::Column::PlanStatus
            .eq(status)
            .and(brand::Column::PlanRenewsAt.lte(renews_at))
    };
    let brand = brand::Entity::find()
        .filter(
            is_overdue(PlanStatus::Active, now)
                .or(is_overdue(PlanStatus::Grace, now - GRACE_PERIOD)),
        )
        .lock_with_behavior(LockType::NoKeyUpdate, LockBehavior::SkipLocked)
        .one(transaction.db())
        .await?;
    Ok(brand)
}

async fn update_overdue_plan(
    transaction: &mut AppTransaction,
    brand: brand::Model,
) -> ApiResult<()> {
    let is_expired = brand.plan_renews_at <= Some(transaction.now() - GRACE_PERIOD);
    let (status, notification_kind) = if is_expired {
        (PlanStatus::Expired, NotificationKind::PlanExpired)
    } else {
        (PlanStatus::Grace, NotificationKind::PlanGrace)
    };
    let changes = brand::ActiveModel {
        plan_status: Set(status),
        ..brand.into_active_model()
    };
    let brand = save_brand(transaction, changes).await?;
    transaction.queue_notification(NewNotification::new(brand.owner_id, notification_kind));
    if is_expired {
        pause_active_campaigns(transaction, &brand).await?;
    }
    Ok(())
}

async fn pause_active_campaigns(
    transaction: &mut AppTransaction,
    brand: &brand::Model,
) -> ApiResult<()> {
    let active_campaigns = campaign::Entity::find()
        .filter(campaign::Column::BrandId.eq(brand.id))
        .filter(campaign::Column::Status.eq(CampaignStatus::Active))
        .all(transaction.db())
        .await?;
    for campaign in active_campaigns {
        set_paused(transaction, campaign, PauseReason::PlanExpired).await?;
    }
    transaction.queue_event(brand.owner_id, Topic::Campaigns);
    Ok(())
}
