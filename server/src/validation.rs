//! Rules for text that users type. Each function returns the value to store, or a refusal that
//! names `field`.

use std::ops::RangeInclusive;

use unicode_normalization::UnicodeNormalization;
use url::{Host, Url};

use crate::error::{ApiError, ApiResult};

const MAX_URL_LENGTH: usize = 2000;
const MAX_EMAIL_LENGTH: usize = 254;

/// Trims one line of text and checks its length in characters.
pub fn validate_text(
    field: &'static str,
    text: &str,
    length: RangeInclusive<usize>,
) -> ApiResult<String> {
    validate_characters(field, text, length, &[])
}

/// Like `validate_text`, but line breaks and tabs are allowed.
pub fn validate_multiline_text(
    field: &'static str,
    text: &str,
    length: RangeInclusive<usize>,
) -> ApiResult<String> {
    validate_characters(field, &text.replace("\r\n", "\n"), length, &['\n', '\t'])
}

fn validate_characters(
    field: &'static str,
    text: &str,
    length: RangeInclusive<usize>,
    allowed_control_characters: &[char],
) -> ApiResult<String> {
    let text: String = text.trim().nfc().collect();
    let is_refused = |character: char| {
        character.is_control() && !allowed_control_characters.contains(&character)
    };
    if text.contains(is_refused) {
        return Err(ApiError::invalid_field(field, "control_characters"));
    }
    if length.contains(&text.chars().count()) {
        return Ok(text);
    }
    let error = if text.is_empty() {
        ApiError::invalid_field(field, "required")
    } else if *length.start() <= 1 {
        ApiError::invalid_field(field, "text_too_long")
    } else {
        ApiError::invalid_field(field, "text_length")
    };
    Err(error
        .with_argument("min", length.start())
        .with_argument("max", length.end()))
}

/// Parses an http or https address. One typed without a scheme gets `https://`.
pub fn validate_web_url(field: &'static str, text: &str) -> ApiResult<Url> {
    let text = validate_text(field, text, 1..=MAX_URL_LENGTH)?;
    parse_web_url(&text).ok_or_else(|| ApiError::invalid_field(field, "invalid_url"))
}

fn parse_web_url(text: &str) -> Option<Url> {
    let has_scheme = text
        .split_once("://")
        .is_some_and(|(scheme, _)| !scheme.contains(['/', '?', '#']));
    let url = if has_scheme {
        Url::parse(text).ok()?
    } else {
        // Without this filter, any single word or number would pass as a host.
        Url::parse(&format!("https://{text}")).ok().filter(
            |url| matches!(url.host(), Some(Host::Domain(domain)) if domain.contains('.')),
        )?
    };
    // Credentials can disguise the host, as in `https://shop.example@other.example`.
    let has_credentials = !url.username().is_empty() || url.password().is_some();
    (matches!(url.scheme(), "http" | "https") && !has_credentials).then_some(url)
}

/// Returns an email address in its canonical form: trimmed, half-width and lowercase.
pub fn validate_email(field: &'static str, text: &str) -> ApiResult<String> {
    let email = text.trim().nfkc().collect::<String>().to_lowercase();
    let is_valid = email.len() <= MAX_EMAIL_LENGTH
        // Quoted local parts and address literals are valid, but no payout service accepts them.
        && !email.contains(['"', '['])
        && email.parse::<lettre::Address>().is_ok_and(|address| address.domain().contains('.'));
    if !is_valid {
        return Err(ApiError::invalid_field(field, "invalid_email"));
    }
    Ok(email)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn text_is_trimmed() {
        assert_eq!(
            validate_text("title", "\u{3000}Sale \n", 3..=80).unwrap(),
            "Sale"
        );
    }

    #[test]
    fn length_is_counted_in_characters() {
        assert!(validate_text("title", "山田花子", 1..=4).is_ok());
        assert!(validate_text("title", "山田花子様", 1..=4).is_err());
    }

    #[test]
    fn length_refusal_names_the_field_and_the_limits() {
        let error = validate_text("title", "ab", 3..=80).unwrap_err();
        assert_eq!(error.to_string(), "title: Use 3 to 80 characters.");
    }

    #[test]
    fn nul_is_refused() {
        assert!(validate_multiline_text("terms", "a\0b", 0..=80).is_err());
    }

    #[test]
    fn only_multiline_text_can_have_line_breaks() {
        assert!(validate_text("title", "a\nb", 0..=80).is_err());
        assert_eq!(
            validate_multiline_text("terms", "a\r\nb", 0..=80).unwrap(),
            "a\nb"
        );
    }

    #[test]
    fn url_without_a_scheme_gets_https() {
        for text in [
            "shop.example/p",
            "shop.example:8443/p",
            "shop.example/?next=http://a.example",
        ] {
            assert_eq!(
                validate_web_url("website", text).unwrap().as_str(),
                format!("https://{text}")
            );
        }
    }

    #[test]
    fn url_must_be_a_web_address() {
        for text in [
            "javascript:alert(1)",
            "ftp://shop.example",
            "mailto:a@shop.example",
            "https://a@shop.example",
            "shop",
            "12",
            "my shop.example",
            "https://",
        ] {
            assert!(validate_web_url("website", text).is_err(), "{text}");
        }
    }

    #[test]
    fn email_is_normalized() {
        assert_eq!(
            validate_email("email", " Ana＠Example.COM ").unwrap(),
            "ana@example.com"
        );
    }

    #[test]
    fn malformed_email_is_refused() {
        for text in [
            "",
            "ana",
            "ana@example",
            "a b@example.com",
            "a@example.com\r\nBcc: b@example.com",
            "a\0@example.com",
        ] {
            assert!(validate_email("email", text).is_err(), "{text}");
        }
    }
}
