//! Six-digit codes that prove control of an email address.

use chrono::TimeDelta;
use sea_orm::ActiveValue::Set;
use sea_orm::{ColumnTrait, ConnectionTrait, EntityTrait, QueryFilter};
use unicode_normalization::UnicodeNormalization;
use uuid::Uuid;

use super::attempts;
use super::hashing::hash_code;
use crate::database::build_statement;
use crate::entities::email_code;
use crate::entities::email_code_attempt::AttemptKind;
use crate::error::{ApiError, ApiResult};
use crate::http::ClientAddress;
use crate::i18n::Language;
use crate::mail::{Mail, MailContent, render_mail, send_mail};
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const CODE_LENGTH: usize = 6;

/// A client can use the codes that it requested, and the two newest ones in case its address has
/// changed. If every unexpired code were valid, requesting many would make a guess likelier.
const CONSUME_CODE_SQL: &str = "
    DELETE FROM email_codes
    WHERE email_key = $1 AND code_hash = $2 AND expires_at > $3
      AND (client_key = $4
           OR id IN (SELECT id FROM email_codes WHERE email_key = $1 ORDER BY id DESC LIMIT 2))";

/// Selects the text of the mail. Any valid code proves control of the address, whatever its purpose.
#[derive(Clone, Copy)]
pub enum CodePurpose {
    SignIn,
    PayoutEmail,
}

/// Whom a code is for. The keys are HMACs, so that the database holds no address.
pub struct CodeScope {
    email: String,
    pub(super) email_key: Vec<u8>,
    pub(super) client_key: Vec<u8>,
}

impl CodeScope {
    pub fn new(state: &AppState, email: &str, client_address: ClientAddress) -> Self {
        let derive_key = |text: &str| {
            state
                .config
                .secret_key
                .sign_message("email_code", text.as_bytes())
                .to_vec()
        };
        Self {
            email: email.to_owned(),
            email_key: derive_key(email),
            client_key: derive_key(&format!("{email} {}", client_address.0)),
        }
    }
}

pub async fn send_code(
    state: &AppState,
    scope: &CodeScope,
    purpose: CodePurpose,
    language: Language,
) -> ApiResult<()> {
    let code = format!("{:0CODE_LENGTH$}", rand::random_range(0..1_000_000));
    let mail = render_code_mail(&scope.email, purpose, &code, language)?;
    let (attempt_id, code_hash) = start_attempt(state, scope, AttemptKind::Request, &code).await?;

    let code_id = Uuid::now_v7();
    let email_code = email_code::ActiveModel {
        id: Set(code_id),
        email_key: Set(scope.email_key.clone()),
        client_key: Set(scope.client_key.clone()),
        code_hash: Set(code_hash),
        expires_at: Set(state.clock.now() + CODE_LIFETIME),
    };
    email_code::Entity::insert(email_code)
        .exec_without_returning(&state.db)
        .await?;

    let result = send_mail(state, mail).await;
    if result.is_err() {
        // Retries during a mail outage must not count toward the request limit.
        email_code::Entity::delete_by_id(code_id)
            .exec(&state.db)
            .await?;
        attempts::delete_attempt(state, attempt_id).await?;
    }
    result
}

fn render_code_mail(
    email: &str,
    purpose: CodePurpose,
    code: &str,
    language: Language,
) -> ApiResult<Mail> {
    let minutes = CODE_LIFETIME.num_minutes().to_string();
    let content = MailContent {
        key: match purpose {
            CodePurpose::SignIn => "mail.sign_in",
            CodePurpose::PayoutEmail => "mail.payout_email",
        },
        arguments: &[("code", code), ("minutes", minutes.as_str())],
        code: Some(code),
    };
    render_mail(email, language, content)
}

/// Succeeds once for a valid code. Spaces and full-width digits in `input` are accepted.
pub async fn consume_code(state: &AppState, scope: &CodeScope, input: &str) -> ApiResult<()> {
    let code: String = input
        .nfkc()
        .filter(|character| !character.is_whitespace())
        .collect();
    if code.len() != CODE_LENGTH {
        return Err(ApiError::unprocessable("invalid_code"));
    }
    let (attempt_id, code_hash) =
        start_attempt(state, scope, AttemptKind::Verification, &code).await?;

    let statement = build_statement(
        CONSUME_CODE_SQL,
        [
            scope.email_key.clone().into(),
            code_hash.into(),
            state.clock.now().into(),
            scope.client_key.clone().into(),
        ],
    );
    if state.db.execute_raw(statement).await?.rows_affected() == 0 {
        return Err(ApiError::unprocessable("invalid_code"));
    }
    attempts::delete_attempt(state, attempt_id).await
}

/// Counts an attempt before its result is known, so that concurrent guesses cannot pass the limit.
/// Returns the attempt's id and the hash of `code`.
async fn start_attempt(
    state: &AppState,
    scope: &CodeScope,
    kind: AttemptKind,
    code: &str,
) -> ApiResult<(Uuid, Vec<u8>)> {
    // Taking the permit first also bounds the database connections that a flood can hold.
    let permit = state.code_queue.acquire_permit().await?;
    let attempt_id = attempts::record_attempt(state, scope, kind).await?;

    let secret_key = state.config.secret_key.clone();
    let code = code.to_owned();
    // With one salt per email address, one hash checks all of its outstanding codes.
    let salt = scope.email_key.clone();
    let code_hash = permit
        .run_task(move || hash_code(&secret_key, &code, &salt))
        .await?;
    Ok((attempt_id, code_hash))
}

pub async fn delete_expired_codes(state: &AppState) -> ApiResult<()> {
    email_code::Entity::delete_many()
        .filter(email_code::Column::ExpiresAt.lte(state.clock.now()))
        .exec(&state.db)
        .await?;
    attempts::delete_expired_attempts(state).await
}
