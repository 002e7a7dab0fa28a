//! Currencies and exact decimal amounts. No value in this module passes through a float.

mod amount;
mod currency;
mod decimal_input;

pub use amount::{Amount, MoneyResponse, validate_positive_amount};
pub use currency::Currency;
pub use decimal_input::DecimalInput;
