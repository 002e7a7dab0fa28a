use rust_decimal::Decimal;

use crate::i18n::Language;
use crate::money::{Amount, Currency};

/// Formats an amount with the language's separators and the ISO code, which unlike a symbol is
/// unambiguous in a bank transfer.
pub fn format_money(value: Decimal, currency: Currency, language: Language) -> String {
    let (group_separator, decimal_separator) = get_separators(language);
    let amount = Amount::new(value.abs(), currency).to_string();
    let integer_digit_count = amount.find('.').unwrap_or(amount.len());

    let mut number = amount.replace('.', decimal_separator);
    for digit_count in (3..integer_digit_count).step_by(3) {
        number.insert_str(integer_digit_count - digit_count, group_separator);
    }
    let sign = if value < Decimal::ZERO { "-" } else { "" };
    format!("{sign}{number} {currency}")
}

fn get_separators(language: Language) -> (&'static str, &'static str) {
    match language {
        Language::French => ("\u{202f}", ","),
        _ if language.uses_decimal_comma() => (".", ","),
        _ => (",", "."),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_text(value: &str, currency: &str, language: Language) -> String {
        format_money(value.parse().unwrap(), currency.parse().unwrap(), language)
    }

    #[test]
    fn separators_follow_the_language() {
        assert_eq!(
            format_text("1234567.8", "USD", Language::English),
            "1,234,567.80 USD"
        );
        assert_eq!(
            format_text("123456.8", "EUR", Language::German),
            "123.456,80 EUR"
        );
        assert_eq!(
            format_text("1234", "EUR", Language::French),
            "1\u{202f}234,00 EUR"
        );
    }

    #[test]
    fn currency_without_a_minor_unit_has_no_decimals() {
        assert_eq!(format_text("5000", "JPY", Language::Japanese), "5,000 JPY");
    }

    #[test]
    fn sign_is_not_grouped_as_a_digit() {
        assert_eq!(format_text("-100", "USD", Language::English), "-100.00 USD");
    }
}
