use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use sha2::{Digest, Sha256};
use test_support::{CampaignBuilder, TestApp};

use super::{count_stored_clicks, get_click_count};

const UNKNOWN_LINK_PATH: &str = "/r/K7M2QX9A";

/// Returns each part of `text` that lies between `start` and the next `end`.
fn find_between<'a>(text: &'a str, start: &str, end: &str) -> Vec<&'a str> {
    text.split(start)
        .skip(1)
        .map(|rest| rest.split_once(end).unwrap().0)
        .collect()
}

#[tokio::test]
async fn unknown_or_malformed_code_gets_a_404_page() {
    let app = TestApp::start().await;

    for path in [UNKNOWN_LINK_PATH, "/r/short", "/r/K7M2%00QX9", "/r/%FF"] {
        let response = app.create_client().get(path).await;

        assert!(
            response
                .assert_status(404)
                .text()
                .contains("<h1>We can’t find this link</h1>")
        );
    }
}

#[tokio::test]
async fn unknown_code_stores_no_click() {
    let app = TestApp::start().await;

    app.create_client()
        .get(UNKNOWN_LINK_PATH)
        .await
        .assert_status(404);

    assert_eq!(count_stored_clicks(&app).await, 0);
}

#[tokio::test]
async fn page_is_in_the_language_of_the_visitor() {
    let app = TestApp::start().await;
    let visitor = app
        .create_client()
        .with_header("accept-language", "ja-JP,en;q=0.5");

    let html = visitor.get(UNKNOWN_LINK_PATH).await.text();

    assert!(html.contains(r#"<html lang="ja">"#));
    assert_eq!(
        find_between(&html, "<h1>", "</h1>"),
        ["リンクが見つかりません"]
    );
}

#[tokio::test]
async fn content_security_policy_allows_no_style_but_the_inline_stylesheet() {
    let app = TestApp::start().await;

    let response = app.create_client().get(UNKNOWN_LINK_PATH).await;

    let hash = Sha256::digest(find_between(&response.text(), "<style>", "</style>")[0]);
    let expected_prefix = format!(
        "default-src 'none'; style-src 'sha256-{}';",
        BASE64_STANDARD.encode(hash)
    );
    assert!(
        response
            .get_header("content-security-policy")
            .starts_with(&expected_prefix)
    );
}

#[tokio::test]
async fn fonts_of_the_stylesheet_are_served() {
    let app = TestApp::start().await;
    let visitor = app.create_client();
    let html = visitor.get(UNKNOWN_LINK_PATH).await.text();

    let font_paths = find_between(&html, "url('", "')");

    assert_eq!(font_paths.len(), 2);
    for path in font_paths {
        assert_eq!(
            visitor.get(path).await.get_header("content-type"),
            "font/woff2"
        );
    }
}

#[tokio::test]
async fn campaign_without_a_destination_shows_the_code() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().with_offer_page().publish(&app).await;
    let link = app.create_link(&campaign).await;

    let html = app
        .open_link(&link, "?to=https://other.example")
        .await
        .assert_status(200)
        .text();

    assert_eq!(
        find_between(&html, r#"class="code" translate="no">"#, "<"),
        [&link.code]
    );
    assert!(html.contains(r#"<svg class="qr-code""#));
}

#[tokio::test]
async fn opening_the_offer_page_counts_a_click() {
    let app = TestApp::start().await;
    let link = app
        .create_link(&CampaignBuilder::new().with_offer_page().publish(&app).await)
        .await;

    app.open_link(&link, "").await.assert_status(200);

    assert_eq!(get_click_count(&app, &link).await, 1);
}

#[tokio::test]
async fn offer_page_escapes_the_text_of_the_brand() {
    let app = TestApp::start().await;
    let markup = r#""><script>alert(1)</script>"#;
    let builder = CampaignBuilder::new()
        .with_offer_page()
        .with_title(markup)
        .with_field("description", markup);
    let link = app.create_link(&builder.publish(&app).await).await;

    let html = app.open_link(&link, "").await.text();

    assert!(html.contains("alert(1)"));
    assert!(!html.contains("<script>"));
}

#[tokio::test]
async fn offer_page_of_a_paused_campaign_shows_no_code() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().with_offer_page().publish(&app).await;
    let link = app.create_link(&campaign).await;
    campaign.change_status("pause").await.assert_status(200);

    let html = app.open_link(&link, "").await.text();

    assert!(html.contains("This offer isn’t available right now"));
    assert!(!html.contains(&link.code));
}

#[tokio::test]
async fn offer_page_of_a_paused_campaign_links_to_the_website_of_the_brand() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().with_offer_page().publish(&app).await;
    let link = app.create_link(&campaign).await;
    campaign.change_status("pause").await.assert_status(200);
    let brand = campaign.owner.get("/me/brand").await.json();

    let html = app.open_link(&link, "").await.text();

    assert_eq!(
        find_between(&html, r#"<a class="button secondary" href=""#, "\""),
        [brand["website"].as_str().unwrap()]
    );
}
