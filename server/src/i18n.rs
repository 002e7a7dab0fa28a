//! The supported languages, and the text in `locales/`.

use std::cmp::Reverse;
use std::convert::Infallible;

use axum::extract::FromRequestParts;
use axum::http::header::ACCEPT_LANGUAGE;
use axum::http::request::Parts;
use axum::http::{HeaderMap, HeaderValue};
use sea_orm::{DeriveActiveEnum, EnumIter, Iterable};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A supported language, as its BCP 47 tag.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    EnumIter,
    DeriveActiveEnum,
)]
#[sea_orm(rs_type = "String", db_type = "Text")]
pub enum Language {
    #[default]
    #[serde(rename = "en")]
    #[sea_orm(string_value = "en")]
    English,
    #[serde(rename = "es")]
    #[sea_orm(string_value = "es")]
    Spanish,
    #[serde(rename = "fr")]
    #[sea_orm(string_value = "fr")]
    French,
    #[serde(rename = "de")]
    #[sea_orm(string_value = "de")]
    German,
    #[serde(rename = "pt-BR")]
    #[sea_orm(string_value = "pt-BR")]
    Portuguese,
    #[serde(rename = "it")]
    #[sea_orm(string_value = "it")]
    Italian,
    #[serde(rename = "ja")]
    #[sea_orm(string_value = "ja")]
    Japanese,
    #[serde(rename = "zh-Hans")]
    #[sea_orm(string_value = "zh-Hans")]
    Chinese,
}

impl Language {
    pub fn tag(self) -> &'static str {
        match self {
            Self::English => "en",
            Self::Spanish => "es",
            Self::French => "fr",
            Self::German => "de",
            Self::Portuguese => "pt-BR",
            Self::Italian => "it",
            Self::Japanese => "ja",
            Self::Chinese => "zh-Hans",
        }
    }

    pub fn uses_decimal_comma(self) -> bool {
        !matches!(self, Self::English | Self::Japanese | Self::Chinese)
    }

    pub fn translate_key(self, key: &str) -> String {
        rust_i18n::t!(key, locale = self.tag()).into_owned()
    }

    /// Translates `key` and replaces each `%{name}` placeholder with its argument.
    pub fn translate_with(self, key: &str, arguments: &[(&str, impl ToString)]) -> String {
        let (names, values): (Vec<&str>, Vec<String>) = arguments
            .iter()
            .map(|(name, value)| (*name, value.to_string()))
            .unzip();
        rust_i18n::replace_patterns(&self.translate_key(key), &names, &values)
    }

    pub fn from_headers(headers: &HeaderMap) -> Self {
        Self::from_accept_language(headers.get(ACCEPT_LANGUAGE))
    }

    /// Returns the supported language that the header ranks highest, or English.
    pub fn from_accept_language(header: Option<&HeaderValue>) -> Self {
        header
            .and_then(|value| value.to_str().ok())
            .unwrap_or_default()
            .split(',')
            .filter_map(parse_language_range)
            .min_by_key(|&(_, weight)| Reverse(weight))
            .map(|(language, _)| language)
            .unwrap_or_default()
    }
}

/// Parses a range such as `pt-PT;q=0.8` into a language and its weight in thousandths.
fn parse_language_range(range: &str) -> Option<(Language, u16)> {
    let (tag, parameter) = range.split_once(';').unwrap_or((range, "q=1"));
    let quality: f32 = parameter.trim().strip_prefix("q=")?.parse().ok()?;
    let primary_subtag = get_primary_subtag(tag.trim());
    let language = Language::iter()
        .find(|language| get_primary_subtag(language.tag()).eq_ignore_ascii_case(primary_subtag))?;
    (quality > 0.0).then_some((language, (quality * 1000.0) as u16))
}

fn get_primary_subtag(tag: &str) -> &str {
    tag.split_once(['-', '_']).map_or(tag, |(subtag, _)| subtag)
}

impl<S: Sync> FromRequestParts<S> for Language {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Infallible> {
        Ok(Self::from_headers(&parts.headers))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn select_language(header: &'static str) -> Language {
        Language::from_accept_language(Some(&HeaderValue::from_static(header)))
    }

    #[test]
    fn regional_variant_finds_its_language() {
        assert_eq!(select_language("pt-PT"), Language::Portuguese);
        assert_eq!(select_language("zh-Hans-SG"), Language::Chinese);
        assert_eq!(select_language("DE_at"), Language::German);
    }

    #[test]
    fn highest_supported_quality_wins() {
        assert_eq!(
            select_language("ko, en;q=0.5, ja; q=0.8"),
            Language::Japanese
        );
    }

    #[test]
    fn first_language_wins_a_tie() {
        assert_eq!(select_language("it,fr"), Language::Italian);
    }

    #[test]
    fn fallback_is_english() {
        for header in ["ko", "*", "", ";;,", "fr;q=0"] {
            assert_eq!(select_language(header), Language::English, "{header}");
        }
    }
}
