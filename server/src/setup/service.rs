use chrono::TimeDelta;
use sea_orm::ActiveModelTrait;
use sea_orm::ActiveValue::{Set, Unchanged};
use uuid::Uuid;

use crate::campaigns::secret::generate_secret;
use crate::campaigns::service::get_owned_campaign;
use crate::entities::campaign;
use crate::error::ApiResult;
use crate::events::Topic;
use crate::state::AppState;
use crate::transaction::AppTransaction;

const PREVIOUS_SECRET_LIFETIME: TimeDelta = TimeDelta::hours(24);

pub async fn rotate_secret(
    state: &AppState,
    brand_id: Uuid,
    campaign_id: Uuid,
    revoke_previous: bool,
) -> ApiResult<campaign::Model> {
    let expires_at = (!revoke_previous).then(|| state.clock.now() + PREVIOUS_SECRET_LIFETIME);
    update_secrets(state, brand_id, campaign_id, |current_secret| {
        campaign::ActiveModel {
            secret: Set(generate_secret()),
            previous_secret: Set(expires_at.and(Some(current_secret))),
            previous_secret_expires_at: Set(expires_at),
            ..Default::default()
        }
    })
    .await
}

pub async fn revoke_previous_secret(
    state: &AppState,
    brand_id: Uuid,
    campaign_id: Uuid,
) -> ApiResult<campaign::Model> {
    update_secrets(state, brand_id, campaign_id, |_| campaign::ActiveModel {
        previous_secret: Set(None),
        previous_secret_expires_at: Set(None),
        ..Default::default()
    })
    .await
}

async fn update_secrets(
    state: &AppState,
    brand_id: Uuid,
    campaign_id: Uuid,
    build_update: impl FnOnce(String) -> campaign::ActiveModel,
) -> ApiResult<campaign::Model> {
    let mut transaction = AppTransaction::begin(state).await?;
    let brand = transaction.lock_brand(brand_id).await?;
    let campaign = get_owned_campaign(transaction.db(), brand_id, campaign_id).await?;
    let update = campaign::ActiveModel {
        id: Unchanged(campaign.id),
        ..build_update(campaign.secret)
    };
    let campaign = update.update(transaction.db()).await?;
    transaction.queue_event(brand.owner_id, Topic::Campaigns);
    transaction.commit().await?;
    Ok(campaign)
}
