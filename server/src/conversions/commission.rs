use rust_decimal::Decimal;

use crate::money::Currency;

/// Returns `percent` of `sale_amount`, rounded half-up to the currency's decimals.
pub fn calculate_commission(sale_amount: Decimal, percent: Decimal, currency: Currency) -> Decimal {
    currency.round_amount(sale_amount * percent / Decimal::ONE_HUNDRED)
}
