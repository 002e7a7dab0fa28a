use std::fmt;

use rust_decimal::Decimal;
use serde::{Serialize, Serializer};
use utoipa::ToSchema;

use super::Currency;
use super::decimal_input::check_magnitude;
use crate::error::{ApiError, ApiResult};

/// A decimal string in major units, with exactly the currency's decimals.
#[derive(Clone, Copy, Debug, PartialEq, Eq, ToSchema)]
#[schema(value_type = String, example = "8.00")]
pub struct Amount(Decimal);

impl Amount {
    pub fn new(value: Decimal, currency: Currency) -> Self {
        // `normalize` turns a negative zero into zero.
        Self(currency.round_amount(value.normalize()))
    }
}

impl fmt::Display for Amount {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl Serialize for Amount {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
pub struct MoneyResponse {
    pub amount: Amount,
    pub currency: Currency,
}

impl MoneyResponse {
    pub fn new(value: Decimal, currency: Currency) -> Self {
        Self {
            amount: Amount::new(value, currency),
            currency,
        }
    }
}

/// Returns `amount` if it is above 0 and can be paid in `currency`; a refusal names `field`.
pub fn validate_positive_amount(
    field: &'static str,
    amount: Decimal,
    currency: Currency,
) -> ApiResult<Decimal> {
    check_magnitude(amount).map_err(|error| error.into_field_error(field))?;
    if amount <= Decimal::ZERO {
        return Err(ApiError::invalid_field(field, "amount_not_positive"));
    }
    let rounded_amount = currency.round_amount(amount);
    if rounded_amount != amount {
        let error = match currency.decimal_places() {
            0 => ApiError::invalid_field(field, "amount_not_whole"),
            _ => ApiError::invalid_field(field, "amount_too_precise"),
        };
        return Err(error.with_argument("currency", currency));
    }
    Ok(rounded_amount)
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    fn serialize_amount(value: Decimal, currency: &str) -> serde_json::Value {
        serde_json::json!(Amount::new(value, currency.parse().unwrap()))
    }

    fn is_valid(amount: Decimal, currency: &str) -> bool {
        validate_positive_amount("amount", amount, currency.parse().unwrap()).is_ok()
    }

    #[test]
    fn serializes_with_the_decimals_of_the_currency() {
        assert_eq!(serialize_amount(dec!(0), "USD"), "0.00");
        assert_eq!(serialize_amount(dec!(8.5), "USD"), "8.50");
        assert_eq!(serialize_amount(dec!(240.00), "JPY"), "240");
    }

    #[test]
    fn amount_must_be_above_zero() {
        assert!(is_valid(dec!(0.01), "USD"));
        assert!(!is_valid(dec!(0), "USD"));
        assert!(!is_valid(dec!(-1), "USD"));
    }

    #[test]
    fn amount_must_fit_the_decimals_of_the_currency() {
        assert!(is_valid(dec!(500.00), "JPY"));
        assert!(!is_valid(dec!(500.5), "JPY"));
        assert!(!is_valid(dec!(1.001), "USD"));
    }
}
