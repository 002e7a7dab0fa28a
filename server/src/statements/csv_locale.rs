//! A spreadsheet takes its separators from the computer's region, whatever the file's language.

use serde::{Deserialize, Serialize};

use crate::i18n::Language;

/// The countries whose main locale has a decimal comma in the Unicode CLDR.
const DECIMAL_COMMA_COUNTRIES: &[&str] = &[
    "AD", "AL", "AM", "AO", "AR", "AT", "AW", "AX", "AZ", "BA", "BE", "BF", "BG", "BI", "BJ", "BL",
    "BN", "BO", "BQ", "BR", "BV", "BY", "CD", "CF", "CG", "CI", "CL", "CM", "CO", "CR", "CV", "CW",
    "CY", "CZ", "DE", "DJ", "DK", "DZ", "EC", "EE", "ES", "FI", "FO", "FR", "GA", "GE", "GF", "GL",
    "GN", "GP", "GQ", "GR", "GW", "HR", "HT", "HU", "ID", "IS", "IT", "KG", "KZ", "LA", "LB", "LT",
    "LU", "LV", "LY", "MA", "MC", "MD", "ME", "MF", "MK", "MQ", "MR", "MU", "MZ", "NA", "NC", "NL",
    "NO", "PF", "PL", "PM", "PT", "PY", "RE", "RO", "RS", "RU", "RW", "SC", "SE", "SI", "SJ", "SK",
    "SM", "SN", "SR", "ST", "TF", "TG", "TJ", "TL", "TM", "TN", "TR", "UA", "UY", "UZ", "VA", "VE",
    "VN", "WF", "XK", "YT", "ZA",
];

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct CsvLocale {
    pub language: Language,
    pub delimiter: u8,
    pub uses_decimal_comma: bool,
}

impl CsvLocale {
    pub fn new(language: Language, country: Option<&str>) -> Self {
        let uses_decimal_comma = match country {
            Some("CA" | "CH") => language == Language::French,
            Some(country) => DECIMAL_COMMA_COUNTRIES.contains(&country),
            None => language.uses_decimal_comma(),
        };
        // Switzerland and Liechtenstein use semicolons even with a decimal point.
        let uses_semicolon = uses_decimal_comma || matches!(country, Some("CH" | "LI"));
        Self {
            language,
            delimiter: if uses_semicolon { b';' } else { b',' },
            uses_decimal_comma,
        }
    }
}
