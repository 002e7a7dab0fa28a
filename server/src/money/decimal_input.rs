use rust_decimal::Decimal;
use serde::{Deserialize, Deserializer, de};
use serde_json::value::RawValue;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::{Currency, validate_positive_amount};
use crate::error::{ApiError, ApiResult};

const MAX_INTEGER_DIGITS: u32 = 12;

/// A decimal string. A JSON number is also accepted, and is read exactly.
#[derive(Clone, Debug, PartialEq, Eq, ToSchema)]
#[schema(value_type = String, example = "12.50")]
pub struct DecimalInput(String);

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum DecimalError {
    #[error("must be a decimal number such as 1234.50, with no grouping separator")]
    Malformed,
    #[error("must have at most {MAX_INTEGER_DIGITS} integer digits")]
    TooLarge,
}

impl DecimalError {
    pub(super) fn into_field_error(self, field: &'static str) -> ApiError {
        match self {
            Self::Malformed => ApiError::invalid_field(field, "decimal_malformed"),
            Self::TooLarge => ApiError::invalid_field(field, "decimal_too_large")
                .with_argument("max", MAX_INTEGER_DIGITS),
        }
    }
}

impl DecimalInput {
    pub fn to_decimal(&self) -> Result<Decimal, DecimalError> {
        // NFKC turns full-width digits into ASCII.
        let text: String = self.0.trim().nfkc().collect();
        // rust_decimal would skip underscores.
        if text.contains('_') {
            return Err(DecimalError::Malformed);
        }
        let result = if text.contains(['e', 'E']) {
            Decimal::from_scientific(&text)
        } else {
            Decimal::from_str_exact(&text)
        };
        check_magnitude(result.map_err(|_| DecimalError::Malformed)?)
    }

    /// Parses the value; a refusal names `field`.
    pub fn parse_field(&self, field: &'static str) -> ApiResult<Decimal> {
        self.to_decimal()
            .map_err(|error| error.into_field_error(field))
    }

    /// Parses an amount that is above 0 and can be paid in `currency`; a refusal names `field`.
    pub fn parse_positive_amount(
        &self,
        field: &'static str,
        currency: Currency,
    ) -> ApiResult<Decimal> {
        validate_positive_amount(field, self.parse_field(field)?, currency)
    }
}

pub(super) fn check_magnitude(value: Decimal) -> Result<Decimal, DecimalError> {
    if value.abs() >= Decimal::from(10_u64.pow(MAX_INTEGER_DIGITS)) {
        return Err(DecimalError::TooLarge);
    }
    Ok(value)
}

/// For form values and command-line arguments.
impl From<String> for DecimalInput {
    fn from(text: String) -> Self {
        Self(text)
    }
}

impl<'de> Deserialize<'de> for DecimalInput {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        // serde_json would convert a number to f64, so its source text is read instead.
        let raw_value = Box::<RawValue>::deserialize(deserializer)?;
        let json = raw_value.get();
        if json.starts_with(|character: char| character == '-' || character.is_ascii_digit()) {
            return Ok(Self(json.to_owned()));
        }
        serde_json::from_str(json)
            .map(Self)
            .map_err(|_| de::Error::custom("expected a string or a number"))
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    fn parse_json(json: &str) -> Result<Decimal, DecimalError> {
        serde_json::from_str::<DecimalInput>(json)
            .unwrap()
            .to_decimal()
    }

    #[test]
    fn reads_a_json_number_without_loss() {
        assert_eq!(
            parse_json("999999999999.004999999"),
            Ok(dec!(999999999999.004999999))
        );
    }

    #[test]
    fn reads_a_json_number_with_an_exponent() {
        assert_eq!(parse_json("1.25E7"), Ok(dec!(12500000)));
    }

    #[test]
    fn reads_full_width_digits_with_surrounding_spaces() {
        assert_eq!(parse_json(r#"" １２．５ ""#), Ok(dec!(12.5)));
    }

    #[test]
    fn refuses_malformed_text() {
        for text in ["", ".", "1,234", "1_000", "$5", "NaN", "1e999", "1.2.3"] {
            let result = DecimalInput::from(text.to_owned()).to_decimal();
            assert_eq!(result, Err(DecimalError::Malformed), "{text}");
        }
    }

    #[test]
    fn refuses_thirteen_integer_digits() {
        assert_eq!(parse_json("1000000000000"), Err(DecimalError::TooLarge));
    }

    #[test]
    fn refuses_other_json_types() {
        for json in ["true", "[1]", "{}"] {
            assert!(
                serde_json::from_str::<DecimalInput>(json).is_err(),
                "{json}"
            );
        }
    }
}
