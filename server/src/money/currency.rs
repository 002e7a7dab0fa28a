use std::fmt;
use std::str::FromStr;

use rust_decimal::{Decimal, RoundingStrategy};
use sea_orm::{DbErr, DeriveValueType, TryFromU64};
use serde::{Deserialize, Deserializer, Serialize, Serializer, de};
use utoipa::openapi::{RefOr, Schema};
use utoipa::{PartialSchema, ToSchema};

/// A current ISO 4217 currency with two decimals or none. Ordered by code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, DeriveValueType)]
#[sea_orm(
    value_type = "String",
    from_str = "Currency::from_iso_code",
    column_type = "Text"
)]
pub struct Currency {
    code: &'static str,
    decimal_places: u32,
}

#[derive(Debug, thiserror::Error)]
#[error("currency must be a current ISO 4217 code with two decimals or none, got {0:?}")]
pub struct UnsupportedCurrencyError(String);

impl Currency {
    pub fn code(self) -> &'static str {
        self.code
    }

    pub fn decimal_places(self) -> u32 {
        self.decimal_places
    }

    /// Rounds half-up to the currency's decimals, and pads to them.
    pub fn round_amount(self, amount: Decimal) -> Decimal {
        let mut rounded_amount = amount
            .round_dp_with_strategy(self.decimal_places, RoundingStrategy::MidpointAwayFromZero);
        rounded_amount.rescale(self.decimal_places);
        rounded_amount
    }

    /// Accepts superseded currencies too, so that stored rows stay readable when ISO 4217 changes.
    fn from_iso_code(code: &str) -> Result<Self, UnsupportedCurrencyError> {
        iso_currency::Currency::from_code(code)
            .and_then(|currency| {
                Some(Self {
                    code: currency.code(),
                    decimal_places: currency.exponent()?.into(),
                })
            })
            .ok_or_else(|| UnsupportedCurrencyError(code.to_owned()))
    }
}

impl FromStr for Currency {
    type Err = UnsupportedCurrencyError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let code = text.trim().to_ascii_uppercase();
        // The flags mark funds, metals and superseded currencies. iso_currency marks VES as
        // superseded, but ISO 4217 still lists it and devices report it.
        let is_supported = iso_currency::Currency::from_code(&code).is_some_and(|currency| {
            (currency.flags().is_empty() || code == "VES")
                && matches!(currency.exponent(), Some(0 | 2))
        });
        if !is_supported {
            return Err(UnsupportedCurrencyError(text.to_owned()));
        }
        Self::from_iso_code(&code)
    }
}

impl fmt::Display for Currency {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.pad(self.code)
    }
}

impl Serialize for Currency {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(self.code)
    }
}

impl<'de> Deserialize<'de> for Currency {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        String::deserialize(deserializer)?
            .parse()
            .map_err(de::Error::custom)
    }
}

impl PartialSchema for Currency {
    fn schema() -> RefOr<Schema> {
        String::schema()
    }
}

impl ToSchema for Currency {}

/// SeaORM requires this of every column of a primary key.
impl TryFromU64 for Currency {
    fn try_from_u64(_: u64) -> Result<Self, DbErr> {
        Err(DbErr::ConvertFromU64("Currency"))
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    fn parse_currency(code: &str) -> Currency {
        code.parse().unwrap()
    }

    #[test]
    fn rounds_half_up_to_two_decimals() {
        assert_eq!(parse_currency("USD").round_amount(dec!(1.005)), dec!(1.01));
    }

    #[test]
    fn rounds_to_whole_units_without_a_minor_unit() {
        assert_eq!(parse_currency("JPY").round_amount(dec!(239.88)), dec!(240));
    }

    #[test]
    fn parsing_ignores_letter_case_and_spaces() {
        assert_eq!(parse_currency(" eur "), parse_currency("EUR"));
    }

    #[test]
    fn parsing_refuses_unsupported_codes() {
        for code in ["KWD", "XAU", "HRK", "BOV", "XXX", "US", ""] {
            assert!(code.parse::<Currency>().is_err(), "{code}");
        }
    }
}
