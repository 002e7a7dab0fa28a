use sea_orm::ActiveValue::Set;
use uuid::Uuid;

use super::dto::SetPayoutEmailRequest;
use super::service::{get_account_email, save_changes};
use crate::auth::codes::{self, CodePurpose, CodeScope};
use crate::entities::user;
use crate::error::{ApiError, ApiResult};
use crate::http::ClientAddress;
use crate::i18n::Language;
use crate::state::AppState;
use crate::validation::validate_email;

pub async fn send_payout_email_code(
    state: &AppState,
    user_id: Uuid,
    client_address: ClientAddress,
    language: Language,
) -> ApiResult<()> {
    let account_email = get_account_email(state, user_id).await?;
    let scope = CodeScope::new(state, &account_email, client_address);
    codes::send_code(state, &scope, CodePurpose::PayoutEmail, language).await
}

/// Another address needs a code sent to the account's, so a stolen token cannot redirect money.
pub async fn set_payout_email(
    state: &AppState,
    user_id: Uuid,
    client_address: ClientAddress,
    request: SetPayoutEmailRequest,
) -> ApiResult<user::Model> {
    let payout_email = validate_email("email", &request.email)?;
    let account_email = get_account_email(state, user_id).await?;
    if payout_email != account_email {
        let code = request
            .code
            .ok_or_else(|| ApiError::unprocessable("code_required"))?;
        let scope = CodeScope::new(state, &account_email, client_address);
        codes::consume_code(state, &scope, &code).await?;
    }
    let changes = user::ActiveModel {
        payout_email: Set(Some(payout_email)),
        ..Default::default()
    };
    save_changes(state, user_id, changes).await
}
