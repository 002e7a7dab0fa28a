//! A database transaction that also collects the notifications and live events of its changes.

use std::collections::HashSet;

use chrono::{DateTime, Utc};
use sea_orm::sea_query::{LockBehavior, LockType};
use sea_orm::{
    AccessMode, ColumnTrait, DatabaseConnection, DatabaseTransaction, EntityTrait, IsolationLevel,
    QueryFilter, QueryOrder, QuerySelect, Select, TransactionTrait,
};
use uuid::Uuid;

use crate::entities::brand;
use crate::error::{ApiError, ApiResult};
use crate::events::Topic;
use crate::notifications::{NewNotification, NotificationBatch};
use crate::state::AppState;

/// To prevent deadlocks, rows are locked in this order: brands by id, one user, one funding or
/// withdrawal, and at commit the promoter balances and notifications by key. A brand's lock covers
/// its campaigns, conversions, balances and commission rollups.
pub struct AppTransaction {
    state: AppState,
    db: DatabaseTransaction,
    events: HashSet<(Uuid, Topic)>,
    notifications: NotificationBatch,
}

impl AppTransaction {
    pub async fn begin(state: &AppState) -> ApiResult<Self> {
        Ok(Self {
            state: state.clone(),
            db: state.db.begin().await?,
            events: HashSet::new(),
            notifications: NotificationBatch::default(),
        })
    }

    pub fn db(&self) -> &DatabaseTransaction {
        &self.db
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.state.clock.now()
    }

    pub async fn lock_brands(&self, brand_ids: Vec<Uuid>) -> ApiResult<Vec<brand::Model>> {
        let select = select_brands(brand_ids).lock(LockType::NoKeyUpdate);
        Ok(select.all(&self.db).await?)
    }

    /// Like `lock_brands`, but omits the brands that another transaction has locked.
    pub async fn try_lock_brands(&self, brand_ids: Vec<Uuid>) -> ApiResult<Vec<brand::Model>> {
        let select = select_brands(brand_ids)
            .lock_with_behavior(LockType::NoKeyUpdate, LockBehavior::SkipLocked);
        Ok(select.all(&self.db).await?)
    }

    pub async fn lock_brand(&self, brand_id: Uuid) -> ApiResult<brand::Model> {
        self.lock_brands(vec![brand_id])
            .await?
            .pop()
            .ok_or_else(ApiError::not_found)
    }

    /// Queues a live event, which is sent after the commit.
    pub fn queue_event(&mut self, user_id: Uuid, topic: Topic) {
        self.events.insert((user_id, topic));
    }

    /// Queues a notification, which is stored by the commit.
    pub fn queue_notification(&mut self, notification: NewNotification) {
        self.queue_event(notification.user_id(), Topic::Notifications);
        self.notifications
            .add_notification(notification, self.now());
    }

    pub async fn commit(self) -> ApiResult<()> {
        self.notifications.insert_all(&self.db, self.now()).await?;
        self.db.commit().await?;
        for (user_id, topic) in self.events {
            self.state.events.publish_event(user_id, topic);
        }
        Ok(())
    }
}

fn select_brands(brand_ids: Vec<Uuid>) -> Select<brand::Entity> {
    brand::Entity::find()
        .filter(brand::Column::Id.eq_any(brand_ids))
        .order_by_asc(brand::Column::Id)
}

/// Begins a read-only transaction whose queries all see the same committed data.
pub async fn begin_snapshot(db: &DatabaseConnection) -> ApiResult<DatabaseTransaction> {
    let isolation_level = Some(IsolationLevel::RepeatableRead);
    Ok(db
        .begin_with_config(isolation_level, Some(AccessMode::ReadOnly))
        .await?)
}
