use sea_orm::ActiveValue::Set;
use sea_orm::sea_query::Expr;
use sea_orm::{ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::erasure::erase_personal_data;
use crate::brands::logo::delete_logo;
use crate::campaigns::status::set_archived;
use crate::database::build_statement;
use crate::entities::brand::{self, PlanStatus};
use crate::entities::campaign::{self, CampaignStatus};
use crate::entities::{link, user};
use crate::error::{ApiError, ApiResult};
use crate::events::Topic;
use crate::ledger::LedgerTransaction;
use crate::state::AppState;
use crate::users::service::lock_user;
use crate::withdrawals::service::has_withdrawal_in_progress;

const FIND_RELATED_BRANDS_SQL: &str = "
    SELECT * FROM brands
    WHERE owner_id = $1 OR id = ANY(ARRAY(
        SELECT brand_id FROM links JOIN campaigns ON campaigns.id = campaign_id
        WHERE promoter_id = $1
    ))";

struct LockedAccount {
    ledger: LedgerTransaction,
    user: user::Model,
    /// The user's own brand, and those whose campaigns the user joined.
    brands: Vec<brand::Model>,
}

/// Deletes the account in one transaction, and returns its last profile.
pub async fn delete_account(state: &AppState, user_id: Uuid) -> ApiResult<user::Model> {
    let LockedAccount {
        mut ledger,
        user,
        brands,
    } = lock_account(state, user_id).await?;
    if has_withdrawal_in_progress(ledger.db(), user_id).await? {
        return Err(ApiError::conflict("withdrawal_in_progress"));
    }

    // The promoter closes first, so that the brand's funds are not reserved for its own owner.
    close_promoter(&mut ledger, user_id).await?;
    let own_brand = brands.iter().find(|brand| brand.owner_id == user_id);
    if let Some(brand) = own_brand {
        close_brand(&mut ledger, brand.id).await?;
    }
    erase_personal_data(&ledger, &user).await?;

    for brand in &brands {
        ledger.queue_event(brand.owner_id, Topic::Campaigns);
        ledger.queue_event(brand.owner_id, Topic::Conversions);
    }
    // Each stream rechecks its session on this event, and ends.
    ledger.queue_event(user_id, Topic::Account);
    ledger.commit().await?;

    state.link_cache.clear();
    if let Some(logo_name) = own_brand.and_then(|brand| brand.logo_name.as_deref()) {
        delete_logo(state, logo_name).await;
    }
    Ok(user)
}

/// Brands must be locked before the user, but only the user's lock stops a join from adding one.
/// The transaction therefore restarts if one was added in between.
async fn lock_account(state: &AppState, user_id: Uuid) -> ApiResult<LockedAccount> {
    let mut brands = find_related_brands(&state.db, user_id).await?;
    loop {
        let locked_brand_count = brands.len();
        let ledger =
            LedgerTransaction::begin(state, brands.iter().map(|brand| brand.id).collect()).await?;
        let user = lock_user(ledger.db(), user_id).await?;
        brands = find_related_brands(ledger.db(), user_id).await?;
        if brands.len() == locked_brand_count {
            return Ok(LockedAccount {
                ledger,
                user,
                brands,
            });
        }
    }
}

/// The result only grows, because rows of links and brands are never removed.
async fn find_related_brands(
    db: &impl ConnectionTrait,
    user_id: Uuid,
) -> ApiResult<Vec<brand::Model>> {
    let statement = build_statement(FIND_RELATED_BRANDS_SQL, [user_id.into()]);
    Ok(brand::Entity::find()
        .from_raw_sql(statement)
        .all(db)
        .await?)
}

async fn close_promoter(ledger: &mut LedgerTransaction, promoter_id: Uuid) -> ApiResult<()> {
    link::Entity::update_many()
        .col_expr(link::Column::DeletedAt, Expr::value(ledger.now()))
        .filter(link::Column::PromoterId.eq(promoter_id))
        .exec(ledger.db())
        .await?;
    ledger.close_promoter_account(promoter_id).await
}

async fn close_brand(ledger: &mut LedgerTransaction, brand_id: Uuid) -> ApiResult<()> {
    let deleted_brand = brand::ActiveModel {
        id: Set(brand_id),
        plan_status: Set(PlanStatus::None),
        plan_id: Set(None),
        plan_renews_at: Set(None),
        deleted_at: Set(Some(ledger.now())),
        ..Default::default()
    };
    deleted_brand.update(ledger.db()).await?;

    let campaigns = campaign::Entity::find()
        .filter(campaign::Column::BrandId.eq(brand_id))
        .filter(campaign::Column::Status.ne(CampaignStatus::Archived))
        .all(ledger.db())
        .await?;
    for campaign in campaigns {
        set_archived(ledger, campaign).await?;
    }
    ledger.close_brand_account(brand_id).await
}
