use std::ops::RangeInclusive;

use sea_orm::ActiveValue::Set;
use uuid::Uuid;

use super::dto::UpdateUserRequest;
use super::service::save_changes;
use crate::entities::user;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::validate_text;

const DISPLAY_NAME_LENGTH: RangeInclusive<usize> = 1..=80;
const PUSH_TOKEN_LENGTH: RangeInclusive<usize> = 1..=4096;
/// Devices report this code for Kosovo, which ISO 3166 does not list.
const KOSOVO_COUNTRY_CODE: &str = "XK";

pub async fn update_profile(
    state: &AppState,
    user_id: Uuid,
    request: UpdateUserRequest,
) -> ApiResult<user::Model> {
    let mut changes: user::ActiveModel = Default::default();
    if let Some(name) = request.display_name {
        changes.display_name = Set(Some(validate_text(
            "displayName",
            &name,
            DISPLAY_NAME_LENGTH,
        )?));
    }
    if let Some(country) = request.country {
        changes.country = Set(Some(validate_country(&country)?));
    }
    if let Some(currency) = request.currency {
        changes.currency = Set(Some(currency));
    }
    if let Some(roles) = request.roles {
        if roles.is_empty() {
            return Err(ApiError::invalid_field("roles", "required"));
        }
        changes.roles = Set(roles.into_iter().collect());
    }
    if let Some(language) = request.language {
        changes.language = Set(language);
    }
    if let Some(push_token) = request.push_token {
        let push_token =
            push_token.map(|token| validate_text("pushToken", &token, PUSH_TOKEN_LENGTH));
        changes.push_token = Set(push_token.transpose()?);
    }
    if let Some(muted_alerts) = request.muted_alerts {
        changes.muted_alerts = Set(muted_alerts.into_iter().collect());
    }
    save_changes(state, user_id, changes).await
}

fn validate_country(text: &str) -> ApiResult<String> {
    let code = text.trim().to_ascii_uppercase();
    let is_listed = code.len() == 2 && code.parse::<iso_country::Country>().is_ok();
    if !is_listed && code != KOSOVO_COUNTRY_CODE {
        return Err(ApiError::invalid_field("country", "invalid_country"));
    }
    Ok(code)
}
