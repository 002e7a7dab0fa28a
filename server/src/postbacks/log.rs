//! The log of a campaign's last authenticated postbacks.

use sea_orm::{ActiveEnum, ConnectionTrait, EntityTrait, IntoActiveModel};
use uuid::Uuid;

use super::parameters::Parameters;
use crate::conversions::attribution::Attribution;
use crate::database::build_statement;
use crate::entities::conversion::ConversionState;
use crate::entities::postback_log_entry::{Entity, Model, PostbackResult};
use crate::error::{ApiError, ApiResult};
use crate::events::Topic;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

const MAX_LOG_LENGTH: i64 = 100;

pub(super) async fn log_postback(
    state: &AppState,
    attribution: &Attribution,
    parameters: &Parameters,
    result: Result<PostbackResult, &ApiError>,
) -> ApiResult<()> {
    let error = result.err();
    // A server error is not the postback's fault, and its message can hold internal details.
    if error.is_some_and(|error| error.status().is_server_error()) {
        return Ok(());
    }
    let entry = Model {
        id: Uuid::now_v7(),
        campaign_id: attribution.campaign_id,
        result: result.unwrap_or(PostbackResult::Refused),
        is_test: parameters.parse_flag("test").unwrap_or_default(),
        order_ref: parameters
            .parse_reference("orderRef")
            .ok()
            .map(str::to_owned),
        error_code: error.map(|error| error.code().to_owned()),
        error_message: error.map(ApiError::to_string),
        received_at: state.clock.now(),
    };
    Entity::insert(entry.into_active_model())
        .exec_without_returning(&state.db)
        .await?;
    let values = [attribution.campaign_id.into(), MAX_LOG_LENGTH.into()];
    state
        .db
        .execute_raw(build_statement(include_str!("prune_log.sql"), values))
        .await?;
    state
        .events
        .publish_event(attribution.owner_id, Topic::Campaigns);
    Ok(())
}

pub async fn list_log_entries(
    state: &AppState,
    campaign_id: Uuid,
    page_query: &PageQuery,
) -> ApiResult<Page<Model>> {
    let last_id = page_query.decode_cursor()?.unwrap_or(Uuid::max());
    let states: Vec<String> = ConversionState::values();
    let statement = build_statement(
        include_str!("list_log.sql"),
        [
            campaign_id.into(),
            MAX_LOG_LENGTH.into(),
            states.into(),
            last_id.into(),
            page_query.fetch_limit().into(),
        ],
    );
    let entries = Entity::find()
        .from_raw_sql(statement)
        .all(&state.db)
        .await?;
    Ok(Page::from_rows(entries, page_query, |entry| entry.id))
}
