//! The token in a download URL: what it grants, as base64url JSON, and a signature of that.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::csv_locale::CsvLocale;
use crate::conversions::dto::PromoterConversionsQuery;
use crate::secret_key::SecretKey;

const SIGNATURE_PURPOSE: &str = "statement_download";

#[derive(Serialize, Deserialize)]
pub struct Download {
    pub scope: StatementScope,
    pub locale: CsvLocale,
    /// Revoking this session also revokes the URL.
    pub session_id: Uuid,
    pub expires_at: DateTime<Utc>,
}

/// The rows of a statement. The ids are authorized before the token is signed.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub enum StatementScope {
    PromoterConversions {
        promoter_id: Uuid,
        query: PromoterConversionsQuery,
    },
    BrandConversions {
        brand_id: Uuid,
        campaign_id: Option<Uuid>,
    },
    Withdrawals {
        promoter_id: Uuid,
    },
    Fundings {
        brand_id: Uuid,
    },
}

impl Download {
    pub fn to_token(&self, secret_key: &SecretKey) -> String {
        let payload = BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(self).to_string());
        let signature = secret_key.sign_message(SIGNATURE_PURPOSE, payload.as_bytes());
        format!("{payload}.{}", BASE64_URL_SAFE_NO_PAD.encode(signature))
    }

    /// Returns `None` unless `secret_key` signed the token.
    pub fn from_token(token: &str, secret_key: &SecretKey) -> Option<Self> {
        let (payload, signature) = token.split_once('.')?;
        let signature = BASE64_URL_SAFE_NO_PAD.decode(signature).ok()?;
        if !secret_key.verify_signature(SIGNATURE_PURPOSE, payload.as_bytes(), &signature) {
            return None;
        }
        serde_json::from_slice(&BASE64_URL_SAFE_NO_PAD.decode(payload).ok()?).ok()
    }
}
