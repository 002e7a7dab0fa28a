use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use rust_decimal::dec;
use serde_json::json;
use sha2::{Digest, Sha256};
use test_support::TestApp;
use uuid::Uuid;
use vouchmint::fundings::settlement::{complete_funding, fail_funding};

use super::start_with_manual_provider;

async fn create_funding(app: &TestApp) -> Uuid {
    app.create_brand_owner()
        .await
        .create_funding("1234.5", "EUR")
        .await
}

async fn fetch_page(app: &TestApp, funding_id: Uuid, language: &str) -> String {
    let client = app.create_client().with_header("accept-language", language);
    client
        .get(&format!("/checkout/{funding_id}"))
        .await
        .assert_status(200)
        .text()
}

#[tokio::test]
async fn checkout_url_shows_the_amount_bank_details_and_reference() {
    let app = start_with_manual_provider().await;
    let owner = app.create_brand_owner().await;
    let funding = owner
        .post(
            "/fundings",
            json!({ "amount": "1234.5", "currency": "EUR" }),
        )
        .await
        .json();

    let html = app
        .create_client()
        .get(funding["checkoutUrl"].as_str().unwrap())
        .await
        .text();

    assert!(html.contains("1,234.50 EUR"));
    assert!(html.contains(&app.state.config.bank_transfer_instructions));
    assert!(html.contains(funding["providerRef"].as_str().unwrap()));
}

#[tokio::test]
async fn page_is_in_the_visitors_language() {
    let app = start_with_manual_provider().await;

    let html = fetch_page(&app, create_funding(&app).await, "de-DE").await;

    assert!(html.contains("1.234,50 EUR"));
    assert!(html.contains("Verwendungszweck"));
    assert!(!html.contains("pages.checkout"));
}

#[tokio::test]
async fn opening_the_page_credits_nothing() {
    let app = start_with_manual_provider().await;
    let owner = app.create_brand_owner().await;

    fetch_page(&app, owner.create_funding("100", "USD").await, "en").await;

    owner
        .get("/me/brand-balances")
        .await
        .assert_json(json!({ "balances": [] }));
}

#[tokio::test]
async fn completed_funding_shows_the_received_amount_in_place_of_the_bank_details() {
    let app = start_with_manual_provider().await;
    let funding_id = create_funding(&app).await;
    complete_funding(&app.state, funding_id, dec!(1200))
        .await
        .unwrap();

    let html = fetch_page(&app, funding_id, "en").await;

    assert!(html.contains("Your transfer arrived"));
    assert!(html.contains("1,200.00 EUR"));
    assert!(!html.contains("IBAN"));
}

#[tokio::test]
async fn failed_funding_says_so_in_place_of_the_bank_details() {
    let app = start_with_manual_provider().await;
    let funding_id = create_funding(&app).await;
    fail_funding(&app.state, funding_id).await.unwrap();

    let html = fetch_page(&app, funding_id, "en").await;

    assert!(html.contains("This transfer didn’t arrive"));
    assert!(!html.contains("IBAN"));
}

#[tokio::test]
async fn bank_details_stay_text() {
    let app = TestApp::start_with(|config, _| {
        config.bank_transfer_instructions = "<b>Example Bank".to_owned()
    })
    .await;

    let html = fetch_page(&app, create_funding(&app).await, "en").await;

    assert!(html.contains("&#60;b&#62;Example Bank"));
}

#[tokio::test]
async fn unknown_or_truncated_id_gets_a_404_page() {
    let app = start_with_manual_provider().await;

    for id in [&Uuid::now_v7().to_string(), "01a1"] {
        let response = app.create_client().get(&format!("/checkout/{id}")).await;
        assert!(
            response
                .assert_status(404)
                .text()
                .contains("<h1>We couldn’t find this payment")
        );
    }
}

#[tokio::test]
async fn database_outage_gets_a_page_with_a_reload_button() {
    let app = start_with_manual_provider().await;
    let path = format!("/checkout/{}", create_funding(&app).await);
    app.database.refuse_connections().await;

    let response = app.create_client().get(&path).await;

    let html = response.assert_status(503).text();
    assert!(html.contains(r#"href="">Reload the page</a>"#));
}

#[tokio::test]
async fn page_links_back_to_the_app() {
    let app = start_with_manual_provider().await;

    let html = fetch_page(&app, create_funding(&app).await, "en").await;

    assert!(html.contains(r#"href="vouchmint://">Back to the app</a>"#));
}

#[tokio::test]
async fn content_security_policy_allows_no_script_but_that_of_the_copy_button() {
    let app = start_with_manual_provider().await;
    let path = format!("/checkout/{}", create_funding(&app).await);

    let response = app.create_client().get(&path).await;

    let html = response.text();
    let (_, rest) = html.split_once(r#"<script type="module">"#).unwrap();
    let (script, _) = rest.split_once("</script>").unwrap();
    let script_hash = BASE64_STANDARD.encode(Sha256::digest(script));
    let policy = response.get_header("content-security-policy");
    assert!(policy.contains(&format!("script-src 'sha256-{script_hash}';")));
}
