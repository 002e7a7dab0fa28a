//! Codes that people read aloud and type.

use unicode_normalization::UnicodeNormalization;

use crate::config::Config;

pub const LINK_CODE_LENGTH: usize = 8;

/// Digits and uppercase letters, without the ambiguous 0, O, 1, I and L.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

pub fn generate_code(length: usize) -> String {
    (0..length)
        .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]))
        .collect()
}

/// Returns the stored form of a link code, whatever its letter case, width, spaces and hyphens.
pub fn parse_link_code(text: &str) -> Option<String> {
    let code: String = text
        .nfkc()
        .filter(|&character| !is_separator(character))
        .take(LINK_CODE_LENGTH + 1)
        .map(|character| character.to_ascii_uppercase())
        .collect();
    let is_valid =
        code.len() == LINK_CODE_LENGTH && code.bytes().all(|byte| ALPHABET.contains(&byte));
    is_valid.then_some(code)
}

/// Keyboards turn a hyphen into a dash, a minus sign, or the Japanese long vowel mark.
fn is_separator(character: char) -> bool {
    character.is_whitespace()
        || matches!(character, '-' | '\u{2010}'..='\u{2015}' | '\u{2212}' | 'ー')
}

pub fn build_link_url(config: &Config, code: &str) -> String {
    config.build_public_url(&format!("/r/{code}"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn generated_code_is_in_its_stored_form() {
        let code = generate_code(LINK_CODE_LENGTH);

        assert_eq!(parse_link_code(&code), Some(code));
    }

    #[test]
    fn generated_code_has_no_ambiguous_characters() {
        assert!(!generate_code(10_000).contains(['0', 'O', '1', 'I', 'L']));
    }

    #[test]
    fn typed_code_is_normalized() {
        for text in [
            "k7m2qx9a",
            " K7M2QX9A\n",
            "K7M2 QX9A",
            "k7m2-qx9a",
            "K7M2–QX9A",
            "Ｋ７ｍ２ーＱＸ９Ａ\u{3000}",
        ] {
            assert_eq!(parse_link_code(text).as_deref(), Some("K7M2QX9A"), "{text}");
        }
    }

    #[test]
    fn malformed_code_is_refused() {
        for text in [
            "",
            "K7M2QX9",
            "K7M2QX9AB",
            "K7M2QX9O",
            "K7M2QX9\0",
            "K7M2QXé",
        ] {
            assert_eq!(parse_link_code(text), None, "{text}");
        }
    }
}
