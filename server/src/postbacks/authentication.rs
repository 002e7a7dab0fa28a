use axum::http::StatusCode;
use chrono::TimeDelta;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use subtle::ConstantTimeEq;
use uuid::Uuid;

use super::parameters::Parameters;
use crate::conversions::attribution::{Attribution, find_attribution};
use crate::entities::campaign::{self, Column};
use crate::error::{ApiError, ApiResult};
use crate::events::Topic;
use crate::state::AppState;

/// Limits the writes that unauthenticated requests can cause.
const WRONG_SECRET_WRITE_INTERVAL: TimeDelta = TimeDelta::seconds(10);

/// Checks the campaign's secret, and returns the postback's attribution from the same query.
pub async fn authenticate_postback(
    state: &AppState,
    campaign_id: Uuid,
    parameters: &Parameters,
) -> ApiResult<Attribution> {
    let attribution = find_attribution(state, campaign_id, parameters.get_referral())
        .await?
        .ok_or_else(|| {
            ApiError::technical(
                StatusCode::NOT_FOUND,
                "not_found",
                format!("campaign {campaign_id} does not exist"),
            )
        })?;

    let build_error =
        |message| ApiError::technical(StatusCode::UNAUTHORIZED, "invalid_secret", message);
    let secret = parameters
        .get_text("secret")
        .ok_or_else(|| build_error("secret is required, in the body or as a bearer token"))?;
    let matches_secret =
        |valid_secret: &str| bool::from(valid_secret.as_bytes().ct_eq(secret.as_bytes()));
    let previous_secret = attribution
        .previous_secret
        .as_deref()
        .filter(|_| attribution.previous_secret_expires_at > Some(state.clock.now()));
    if matches_secret(&attribution.secret) || previous_secret.is_some_and(matches_secret) {
        return Ok(attribution);
    }
    record_wrong_secret(state, &attribution).await?;
    Err(build_error("secret does not match the campaign's secret"))
}

async fn record_wrong_secret(state: &AppState, attribution: &Attribution) -> ApiResult<()> {
    let now = state.clock.now();
    let result = campaign::Entity::update_many()
        .col_expr(Column::WrongSecretSeenAt, Expr::value(now))
        .filter(Column::Id.eq(attribution.campaign_id))
        .filter(
            Column::WrongSecretSeenAt
                .is_null()
                .or(Column::WrongSecretSeenAt.lt(now - WRONG_SECRET_WRITE_INTERVAL)),
        )
        .exec(&state.db)
        .await?;
    if result.rows_affected > 0 {
        state
            .events
            .publish_event(attribution.owner_id, Topic::Campaigns);
    }
    Ok(())
}
