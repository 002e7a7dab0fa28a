mod lifecycle;
mod plan_command;
mod receipts;

use chrono::TimeDelta;
use serde_json::json;
use test_support::{ApiClient, TestApp, TestBrandOwner, TestResponse};

const RECEIPT: &str = "sandbox:monthly:first";

async fn submit_receipt(client: &ApiClient, receipt: &str) -> TestResponse {
    client
        .post("/billing/receipts", json!({ "receipt": receipt }))
        .await
}

/// Returns the owner of a brand whose plan renews on 2026-07-01.
async fn start_with_subscriber() -> (TestApp, TestBrandOwner) {
    let app = TestApp::start().await;
    app.clock.freeze_at("2026-06-01T00:00:00Z".parse().unwrap());
    let owner = app.create_brand_owner_without_plan().await;
    submit_receipt(&owner, RECEIPT).await.assert_status(200);
    (app, owner)
}

async fn run_jobs_after(app: &TestApp, duration: TimeDelta) {
    app.clock.advance_time(duration);
    app.run_jobs().await;
}
