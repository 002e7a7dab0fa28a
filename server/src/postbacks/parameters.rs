//! The parameters of a postback, read exactly from a JSON or form-encoded body.

use std::collections::HashMap;

use axum::body::Bytes;
use axum::extract::{FromRequest, Request};
use axum::http::StatusCode;
use rust_decimal::Decimal;
use serde_json::value::RawValue;
use url::form_urlencoded;

use crate::auth::get_bearer_token;
use crate::conversions::attribution::Referral;
use crate::error::{ApiError, ApiResult};
use crate::money::{Currency, DecimalInput};

const MAX_REFERENCE_LENGTH: usize = 200;
const MAX_QUOTED_LENGTH: usize = 60;
/// The parameters that accept any text, and would otherwise take an object's or an array's source.
const REFERENCE_NAMES: [&str; 2] = ["orderRef", "refundRef"];

/// Values are trimmed text. An empty or `null` value is an absent parameter.
pub struct Parameters(HashMap<String, String>);

impl<S: Send + Sync> FromRequest<S> for Parameters {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let bearer_token = get_bearer_token(request.headers()).map(str::to_owned);
        let body = Bytes::from_request(request, state).await?;
        // Not decided by Content-Type, which `curl -d` sets to a form even for JSON. Form encoding
        // escapes every brace.
        let pairs = if body.contains(&b'{') {
            parse_json_object(&body)?
        } else {
            form_urlencoded::parse(&body).into_owned().collect()
        };

        let mut values = HashMap::new();
        for (name, value) in pairs {
            if !value.trim().is_empty() {
                values.insert(name, value.trim().to_owned());
            }
        }
        if let Some(token) = bearer_token {
            values.entry("secret".to_owned()).or_insert(token);
        }
        Ok(Self(values))
    }
}

/// Values other than strings keep their source text, so no number passes through a float.
fn parse_json_object(body: &[u8]) -> ApiResult<Vec<(String, String)>> {
    let build_error = |error| {
        ApiError::technical(
            StatusCode::BAD_REQUEST,
            "malformed_request",
            format!("the body is not a valid JSON object: {error}"),
        )
    };
    let object: HashMap<String, Option<&RawValue>> =
        serde_json::from_slice(body).map_err(build_error)?;

    let mut pairs = Vec::new();
    for (name, value) in object {
        let json = value.map_or("", RawValue::get);
        if json.starts_with(['{', '[']) && REFERENCE_NAMES.contains(&name.as_str()) {
            return Err(build_invalid_error(
                &name,
                "must be a string or a number",
                json,
            ));
        }
        let text = if json.starts_with('"') {
            serde_json::from_str(json).map_err(build_error)?
        } else {
            json.to_owned()
        };
        pairs.push((name, text));
    }
    Ok(pairs)
}

impl Parameters {
    pub fn get_text(&self, name: &str) -> Option<&str> {
        self.0.get(name).map(String::as_str)
    }

    /// A click takes precedence over a link code.
    pub fn get_referral(&self) -> Option<Referral<'_>> {
        let link_code = self.get_text("linkCode").map(Referral::LinkCode);
        self.get_text("clickId")
            .map(Referral::ClickId)
            .or(link_code)
    }

    pub fn parse_reference(&self, name: &str) -> ApiResult<&str> {
        let text = self
            .get_text(name)
            .ok_or_else(|| build_missing_error(name))?;
        if text.chars().count() > MAX_REFERENCE_LENGTH || text.contains(char::is_control) {
            let requirement = format!(
                "must be at most {MAX_REFERENCE_LENGTH} characters, with no control character"
            );
            return Err(build_invalid_error(name, &requirement, text));
        }
        Ok(text)
    }

    pub fn parse_amount(&self, name: &str) -> ApiResult<Option<Decimal>> {
        let Some(text) = self.get_text(name) else {
            return Ok(None);
        };
        match DecimalInput::from(text.to_owned()).to_decimal() {
            Ok(amount) if amount < Decimal::ZERO => {
                Err(build_invalid_error(name, "must be at least 0", text))
            }
            Ok(amount) => Ok(Some(amount)),
            Err(error) => Err(build_invalid_error(name, &error.to_string(), text)),
        }
    }

    pub fn parse_flag(&self, name: &str) -> ApiResult<bool> {
        let text = self.get_text(name).unwrap_or("false");
        match text.to_ascii_lowercase().as_str() {
            "true" | "1" => Ok(true),
            "false" | "0" => Ok(false),
            _ => Err(build_invalid_error(name, "must be true or false", text)),
        }
    }

    pub fn check_currency(&self, campaign_currency: Currency) -> ApiResult<()> {
        match self.get_text("currency") {
            Some(text) if !text.eq_ignore_ascii_case(campaign_currency.code()) => {
                Err(build_refusal(
                    "currency_mismatch",
                    format!(
                        "currency must be the campaign's {campaign_currency}, got {}",
                        quote_value(text)
                    ),
                ))
            }
            _ => Ok(()),
        }
    }

    pub fn check_names(&self, allowed_names: &[&str]) -> ApiResult<()> {
        match self
            .0
            .keys()
            .find(|name| !allowed_names.contains(&name.as_str()))
        {
            Some(name) => Err(build_invalid_error(
                "a parameter's name",
                &format!("must be one of {allowed_names:?}"),
                name,
            )),
            None => Ok(()),
        }
    }
}

pub fn build_refusal(code: &'static str, message: String) -> ApiError {
    ApiError::technical(StatusCode::UNPROCESSABLE_ENTITY, code, message)
}

pub fn build_missing_error(name: &str) -> ApiError {
    build_refusal("missing_parameter", format!("{name} is required"))
}

fn build_invalid_error(name: &str, requirement: &str, text: &str) -> ApiError {
    build_refusal(
        "invalid_parameter",
        format!("{name} {requirement}, got {}", quote_value(text)),
    )
}

/// Truncates and escapes a value for an error message.
pub fn quote_value(text: &str) -> String {
    format!(
        "{:?}",
        text.chars().take(MAX_QUOTED_LENGTH).collect::<String>()
    )
}
