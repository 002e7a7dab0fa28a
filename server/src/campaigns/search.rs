//! Substring search. `campaigns.search_text` and the query pass through the same normalization, so
//! results do not depend on the database's locale.

use std::ops::RangeInclusive;

use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Condition, ConnectionTrait, EntityTrait, QueryFilter};
use unicode_normalization::UnicodeNormalization;
use uuid::Uuid;

use crate::database::build_statement;
use crate::entities::{brand, campaign};
use crate::error::ApiResult;
use crate::validation::validate_multiline_text;

const QUERY_LENGTH: RangeInclusive<usize> = 0..=200;

/// Excludes the Japanese voicing marks, which distinguish words.
const COMBINING_ACCENTS: RangeInclusive<char> = '\u{300}'..='\u{36f}';

/// Characters that Unicode does not decompose, with the spelling that people also type.
const REPLACEMENTS: [(char, &str); 12] = [
    ('ß', "ss"),
    ('æ', "ae"),
    ('œ', "oe"),
    ('ø', "o"),
    ('ł', "l"),
    ('đ', "d"),
    ('ı', "i"),
    ('ς', "σ"),
    ('‘', "'"),
    ('’', "'"),
    ('“', "\""),
    ('”', "\""),
];

pub(super) fn build_search_text(campaign: &campaign::Model, brand: &brand::Model) -> String {
    normalize_text(&format!(
        "{}\n{}\n{}",
        campaign.title, brand.name, campaign.description
    ))
}

/// Matches the campaigns that contain every word of `query`.
pub(super) fn build_search_condition(query: &str) -> ApiResult<Condition> {
    let query = normalize_text(&validate_multiline_text("query", query, QUERY_LENGTH)?);
    let mut condition = Condition::all();
    for word in query.split_whitespace() {
        condition = condition.add(campaign::Column::SearchText.contains(escape_like_pattern(word)));
        // Japanese and Chinese words are often too short for the trigram index. This redundant
        // condition lets PostgreSQL use the index of single characters instead.
        if !word.is_ascii() {
            condition = condition.add(Expr::cust_with_values(
                "string_to_array(search_text, NULL) @> string_to_array($1, NULL)",
                [word],
            ));
        }
    }
    Ok(condition)
}

/// Rebuilds the search text of the brand's campaigns. Call it in the transaction that renames `brand`.
pub async fn refresh_search_text(db: &impl ConnectionTrait, brand: &brand::Model) -> ApiResult<()> {
    let campaigns = campaign::Entity::find()
        .filter(campaign::Column::BrandId.eq(brand.id))
        .all(db)
        .await?;
    let (campaign_ids, search_texts): (Vec<Uuid>, Vec<String>) = campaigns
        .iter()
        .map(|campaign| (campaign.id, build_search_text(campaign, brand)))
        .unzip();
    let statement = build_statement(
        "UPDATE campaigns SET search_text = change.search_text
         FROM unnest($1::uuid[], $2::text[]) AS change (id, search_text)
         WHERE campaigns.id = change.id AND campaigns.search_text <> change.search_text",
        [campaign_ids.into(), search_texts.into()],
    );
    db.execute_raw(statement).await?;
    Ok(())
}

/// Removes the differences of letter case, accents and character width.
fn normalize_text(text: &str) -> String {
    let text: String = text
        .nfkd()
        .flat_map(char::to_lowercase)
        .filter(|character| !COMBINING_ACCENTS.contains(character))
        .nfc()
        .collect();
    REPLACEMENTS
        .iter()
        .fold(text, |text, &(character, replacement)| {
            text.replace(character, replacement)
        })
}

fn escape_like_pattern(text: &str) -> String {
    text.replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn letter_case_and_accents_are_removed() {
        assert_eq!(
            normalize_text("CAFÉ Crème Ñandú İzmir"),
            "cafe creme nandu izmir"
        );
    }

    #[test]
    fn letters_without_a_decomposition_get_their_plain_spelling() {
        assert_eq!(normalize_text("Straße Œuf Łódź"), "strasse oeuf lodz");
    }

    #[test]
    fn typographic_apostrophe_equals_the_plain_one() {
        assert_eq!(normalize_text("Joe’s"), "joe's");
    }

    #[test]
    fn character_width_is_normalized() {
        assert_eq!(normalize_text("ＳＡＬＥ５０ ﾊﾟﾝ"), "sale50 パン");
    }

    #[test]
    fn japanese_voicing_marks_are_kept() {
        assert_eq!(normalize_text("ハン バン パン"), "ハン バン パン");
    }
}
