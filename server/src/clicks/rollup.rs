use std::time::Duration;

use sea_orm::{ConnectionTrait, FromQueryResult};
use uuid::Uuid;

use crate::database::build_statement;
use crate::error::ApiResult;
use crate::events::Topic;
use crate::state::AppState;

const MAX_BATCHES_PER_STATEMENT: i64 = 2000;

/// A rollup costs up to 90 µs of database CPU per changed link, however many clicks the link has.
/// Waiting in proportion keeps it from taking a whole core when a thousand links are busy.
const DELAY_PER_CHANGE: Duration = Duration::from_micros(250);
const MAX_DELAY: Duration = Duration::from_millis(250);

#[derive(Default, FromQueryResult)]
struct RollupResult {
    batch_count: i64,
    change_count: i32,
    promoter_ids: Vec<Uuid>,
    owner_ids: Vec<Uuid>,
}

/// Adds the committed clicks to the totals, and tells their promoters and brand owners.
pub async fn roll_up_clicks(state: &AppState) -> ApiResult<()> {
    loop {
        let statement = build_statement(
            include_str!("roll_up_clicks.sql"),
            [MAX_BATCHES_PER_STATEMENT.into()],
        );
        let result = RollupResult::find_by_statement(statement)
            .one(&state.db)
            .await?
            .unwrap_or_default();
        for promoter_id in result.promoter_ids {
            state.events.publish_event(promoter_id, Topic::Links);
        }
        for owner_id in result.owner_ids {
            state.events.publish_event(owner_id, Topic::Campaigns);
        }
        if result.batch_count < MAX_BATCHES_PER_STATEMENT {
            let delay = DELAY_PER_CHANGE * result.change_count.unsigned_abs();
            tokio::time::sleep(delay.min(MAX_DELAY)).await;
            return Ok(());
        }
    }
}

/// Under load, the queue table gains dead rows far faster than autovacuum visits it.
pub async fn vacuum_click_batches(state: &AppState) -> ApiResult<()> {
    state
        .db
        .execute_unprepared("VACUUM (SKIP_LOCKED) click_batches")
        .await?;
    Ok(())
}
