use serde_json::{Value, json};
use test_support::{TestApp, TestResponse};

use super::{create_url, download_rows, download_text, start_with_sale};

/// Downloads the empty statement of a user who has no country.
async fn download_empty_statement(language: &str) -> TestResponse {
    let app = TestApp::start().await;
    let client = app
        .create_user()
        .await
        .with_header("accept-language", language);
    let url = create_url(&client, json!({ "kind": "withdrawals" })).await;
    app.create_client().get(&url).await
}

async fn get_promoter_cell(display_name: &str) -> Value {
    let (app, referral) = start_with_sale().await;
    referral
        .link
        .promoter
        .patch("/me", json!({ "displayName": display_name }))
        .await
        .assert_status(200);
    download_rows(&app, &referral.campaign.owner, "brand_conversions").await[0]["Promoter"].take()
}

#[tokio::test]
async fn file_is_a_csv_attachment() {
    let response = download_empty_statement("en").await;

    assert_eq!(
        response.get_header("content-type"),
        "text/csv; charset=utf-8"
    );
    assert_eq!(
        response.get_header("content-disposition"),
        r#"attachment; filename="vouchmint-withdrawals-2026-06-10.csv""#
    );
}

#[tokio::test]
async fn file_starts_with_a_byte_order_mark() {
    let response = download_empty_statement("en").await;

    assert!(response.body.starts_with(b"\xEF\xBB\xBFDate (UTC),Amount,"));
}

#[tokio::test]
async fn japanese_name_with_a_comma_is_intact() {
    assert_eq!(get_promoter_cell("山田, 花子").await, "山田, 花子");
}

#[tokio::test]
async fn name_that_is_a_formula_stays_text() {
    assert_eq!(get_promoter_cell("=1+1").await, "'=1+1");
}

#[tokio::test]
async fn headings_and_statuses_follow_the_language() {
    let (app, referral) = start_with_sale().await;
    let client = referral.link.promoter.with_header("accept-language", "de");

    let rows = download_rows(&app, &client, "promoter_conversions").await;

    assert_eq!(rows[0]["Kampagne"], "Test Campaign");
    assert_eq!(rows[0]["Status"], "Offen");
}

#[tokio::test]
async fn separators_follow_the_country() {
    let (app, referral) = start_with_sale().await;

    for (language, country, expected_cells) in [
        ("es", "MX", ",6.00,USD,"),
        ("es", "PE", ",6.00,USD,"),
        ("es", "US", ",6.00,USD,"),
        ("es", "AR", ";6,00;USD;"),
        ("es", "ES", ";6,00;USD;"),
        ("de", "DE", ";6,00;USD;"),
        ("en", "DE", ";6,00;USD;"),
        ("en", "BR", ";6,00;USD;"),
        ("de", "CH", ";6.00;USD;"),
        ("en", "CA", ",6.00,USD,"),
        ("fr", "CA", ";6,00;USD;"),
    ] {
        let client = referral
            .link
            .promoter
            .with_header("accept-language", language);
        client
            .patch("/me", json!({ "country": country }))
            .await
            .assert_status(200);

        let csv = download_text(&app, &client, "promoter_conversions").await;

        assert!(csv.contains(expected_cells), "{language}-{country}: {csv}");
    }
}

#[tokio::test]
async fn separators_follow_the_language_without_a_country() {
    let csv = download_empty_statement("de").await.text();

    assert!(csv.contains("Datum (UTC);Betrag;"), "{csv}");
}
