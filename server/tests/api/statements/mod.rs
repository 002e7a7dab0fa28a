mod access;
mod content;
mod format;

use serde_json::{Value, json};
use test_support::{ApiClient, CampaignBuilder, TestApp, TestReferral};

/// Returns an app with one pending sale of 50.00 at 12%, whose order reference is `ORDER-1`.
async fn start_with_sale() -> (TestApp, TestReferral) {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    app.clock.freeze_at("2026-06-10T12:30:00Z".parse().unwrap());
    referral
        .send_postback(json!({ "orderRef": "ORDER-1" }))
        .await
        .assert_status(201);
    (app, referral)
}

async fn create_url(client: &ApiClient, request: Value) -> String {
    let statement = client.post("/statements", request).await.json();
    statement["url"].as_str().unwrap().to_owned()
}

/// Downloads a statement without a session token.
async fn download_text(app: &TestApp, client: &ApiClient, kind: &str) -> String {
    let url = create_url(client, json!({ "kind": kind })).await;
    app.create_client()
        .get(&url)
        .await
        .assert_status(200)
        .text()
}

async fn download_rows(app: &TestApp, client: &ApiClient, kind: &str) -> Value {
    parse_rows(&download_text(app, client, kind).await)
}

/// Returns an array with an object for each row, keyed by heading.
fn parse_rows(csv: &str) -> Value {
    let mut reader = csv::Reader::from_reader(csv.as_bytes());
    let headings = reader.headers().unwrap().clone();
    reader
        .records()
        .map(|record| headings.iter().zip(&record.unwrap()).collect::<Value>())
        .collect()
}
