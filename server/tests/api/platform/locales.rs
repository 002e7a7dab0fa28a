use std::collections::{BTreeMap, BTreeSet};
use std::fs;
use std::path::Path;

use sea_orm::Iterable;
use vouchmint::i18n::Language;

/// The constructors that take a code under `errors`.
const ERROR_CONSTRUCTORS: [&str; 7] = [
    "new",
    "bad_request",
    "forbidden",
    "conflict",
    "unprocessable",
    "too_many_requests",
    "unavailable",
];

fn read_files(directory: &Path) -> Vec<String> {
    let paths = fs::read_dir(directory)
        .unwrap()
        .map(|entry| entry.unwrap().path());
    paths
        .flat_map(|path| {
            if path.is_dir() {
                read_files(&path)
            } else {
                vec![fs::read_to_string(path).unwrap()]
            }
        })
        .collect()
}

/// Returns the placeholders of each key that has text in `language`. The files are read directly,
/// because a lookup would fall back to English.
fn load_placeholders(language: Language) -> BTreeMap<String, BTreeSet<String>> {
    let text_prefix = format!("  {}: ", language.tag());
    let content = read_files(Path::new("locales")).concat();
    let mut placeholders = BTreeMap::new();
    let mut key = "";
    for line in content.lines() {
        if let Some(text) = line.strip_prefix(&text_prefix) {
            let names = text
                .split("%{")
                .skip(1)
                .map(|rest| rest.split('}').next().unwrap().to_owned());
            let previous_entry = placeholders.insert(key.to_owned(), names.collect());
            assert_eq!(previous_entry, None, "{key} is defined twice");
        } else if !line.starts_with(' ') {
            key = line.trim_end_matches(':');
        }
    }
    placeholders
}

/// Returns the last string literal among the arguments of each call to `ApiError::{constructor}`.
fn find_codes(source: &str, constructor: &str) -> Vec<String> {
    source
        .split(&format!("ApiError::{constructor}("))
        .skip(1)
        .filter_map(|rest| Some(rest.split(')').next()?.rsplit('"').nth(1)?.to_owned()))
        .collect()
}

#[test]
fn every_language_has_the_keys_and_placeholders_of_english() {
    let expected: BTreeSet<_> = load_placeholders(Language::English).into_iter().collect();

    for language in Language::iter() {
        let actual = load_placeholders(language).into_iter().collect();
        let differences: Vec<_> = expected.symmetric_difference(&actual).collect();
        assert!(
            differences.is_empty(),
            "{}: {differences:?}",
            language.tag()
        );
    }
}

#[test]
fn every_error_code_in_the_source_has_a_message() {
    let source = read_files(Path::new("src")).concat();
    let error_keys = ERROR_CONSTRUCTORS
        .iter()
        .flat_map(|name| find_codes(&source, name))
        .map(|code| format!("errors.{code}"));
    let field_keys = find_codes(&source, "invalid_field")
        .into_iter()
        .map(|code| format!("fields.{code}"));
    let mut keys: BTreeSet<_> = error_keys.chain(field_keys).collect();
    assert!(keys.contains("errors.invalid_code") && keys.contains("fields.required"));

    let messages = load_placeholders(Language::English);
    keys.retain(|key| !messages.contains_key(key));

    assert_eq!(keys, BTreeSet::new());
}
