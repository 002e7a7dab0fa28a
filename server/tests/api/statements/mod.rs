mod access;
mod content;

use serde_json::{Value, json};
use test_support::{ApiClient, TestApp};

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
