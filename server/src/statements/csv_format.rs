//! CSV as Excel reads it.

use chrono::{DateTime, Utc};
use csv::{Terminator, WriterBuilder};
use rust_decimal::Decimal;

use super::csv_locale::CsvLocale;
use crate::error::{ApiError, ApiResult};
use crate::money::{Amount, Currency};

/// Without it, Excel reads the file in the system's legacy code page.
pub const BYTE_ORDER_MARK: &[u8] = "\u{feff}".as_bytes();

/// Excel can also evaluate the full-width forms in Japanese and Chinese locales.
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];
const EXCEL_SIGNIFICANT_DIGITS: usize = 15;

pub enum Cell {
    Empty,
    Text(String),
    /// A locale key under `statements`.
    Label(String),
    Money(Decimal, Currency),
    Time(DateTime<Utc>),
}

impl Cell {
    fn into_field(self, locale: CsvLocale) -> String {
        match self {
            Self::Empty => String::new(),
            Self::Text(text) if is_formula(&text) || is_lossy_number(&text) => format!("'{text}"),
            Self::Text(text) => text,
            Self::Label(key) => locale.language.translate_key(&format!("statements.{key}")),
            Self::Money(amount, currency) => {
                let amount = Amount::new(amount, currency).to_string();
                if locale.uses_decimal_comma {
                    amount.replace('.', ",")
                } else {
                    amount
                }
            }
            Self::Time(time) => time.format("%F %T").to_string(),
        }
    }
}

pub fn encode_records(
    records: impl IntoIterator<Item = Vec<Cell>>,
    locale: CsvLocale,
) -> ApiResult<Vec<u8>> {
    let mut writer = WriterBuilder::new()
        .delimiter(locale.delimiter)
        .terminator(Terminator::CRLF)
        .from_writer(Vec::new());
    for record in records {
        let fields = record.into_iter().map(|cell| cell.into_field(locale));
        writer.write_record(fields).map_err(ApiError::internal)?;
    }
    writer.into_inner().map_err(ApiError::internal)
}

/// Whether a spreadsheet would evaluate a cell that holds `text`.
pub fn is_formula(text: &str) -> bool {
    text.trim_start().starts_with(FORMULA_PREFIXES)
}

/// Whether a spreadsheet would change `text` by reading it as a number, as with `007` or `12E3`.
fn is_lossy_number(text: &str) -> bool {
    text.parse::<f64>().is_ok_and(|number| {
        number.is_finite() && (text.len() > EXCEL_SIGNIFICANT_DIGITS || number.to_string() != text)
    })
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::i18n::Language;

    fn format_text(text: &str) -> String {
        Cell::Text(text.to_owned()).into_field(CsvLocale::new(Language::English, None))
    }

    #[test]
    fn formula_is_marked_as_text() {
        for text in ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", "＝1+1"] {
            assert_eq!(format_text(text), format!("'{text}"));
        }
    }

    #[test]
    fn number_that_excel_would_change_is_marked_as_text() {
        for text in ["007", "12E3", "1.50", "1234567890123456"] {
            assert_eq!(format_text(text), format!("'{text}"));
        }
    }

    #[test]
    fn other_text_is_unchanged() {
        for text in ["10482", "A-1=2", "Nan", "山田, 花子"] {
            assert_eq!(format_text(text), text);
        }
    }
}
