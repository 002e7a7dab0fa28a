use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, Select};
use uuid::Uuid;

use crate::entities::passkey;
use crate::error::{ApiError, ApiResult};
use crate::events::Topic;
use crate::pagination::{Page, PageQuery, fetch_page};
use crate::state::AppState;

pub async fn list_passkeys(
    state: &AppState,
    user_id: Uuid,
    page_query: &PageQuery,
) -> ApiResult<Page<passkey::Model>> {
    fetch_page(
        &state.db,
        select_passkeys(user_id),
        passkey::Column::Id,
        page_query,
    )
    .await
}

pub async fn delete_passkey(state: &AppState, user_id: Uuid, passkey_id: Uuid) -> ApiResult<()> {
    let result = passkey::Entity::delete_many()
        .filter(passkey::Column::Id.eq(passkey_id))
        .filter(passkey::Column::UserId.eq(user_id))
        .exec(&state.db)
        .await?;
    if result.rows_affected == 0 {
        return Err(ApiError::not_found());
    }
    state.events.publish_event(user_id, Topic::Account);
    Ok(())
}

pub fn select_passkeys(user_id: Uuid) -> Select<passkey::Entity> {
    passkey::Entity::find().filter(passkey::Column::UserId.eq(user_id))
}
