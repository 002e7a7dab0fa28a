use std::sync::Arc;

use chrono::TimeDelta;
use serde_json::json;
use test_support::fakes::{FakeClock, FakeReceiptVerifier};
use test_support::{TestApp, TestResponse};
use vouchmint::billing::verifier::UnavailableReceiptVerifier;

use super::{RECEIPT, run_jobs_after, start_with_subscriber, submit_receipt};

async fn submit_as_new_brand(app: &TestApp, receipt: &str) -> TestResponse {
    let owner = app.create_brand_owner_without_plan().await;
    submit_receipt(&owner, receipt).await
}

#[tokio::test]
async fn acceptance_2_sandbox_purchase_activates_the_plan() {
    let (_app, owner) = start_with_subscriber().await;

    owner.get("/me/brand").await.assert_json(json!({
        "planStatus": "active",
        "planId": "monthly",
        "planRenewsAt": "2026-07-01T00:00:00Z",
    }));
}

#[tokio::test]
async fn unverified_receipt_is_refused() {
    let app = TestApp::start().await;

    submit_as_new_brand(&app, "active")
        .await
        .assert_error(422, "invalid_receipt");
}

#[tokio::test]
async fn production_verifier_refuses_a_sandbox_receipt() {
    let app = TestApp::start_with(|_, dependencies| {
        dependencies.receipt_verifier = Arc::new(UnavailableReceiptVerifier);
    })
    .await;

    submit_as_new_brand(&app, RECEIPT)
        .await
        .assert_error(409, "store_unavailable");
}

#[tokio::test]
async fn receipt_for_a_past_period_is_refused() {
    let purchase_clock = Arc::new(FakeClock::default());
    purchase_clock.freeze_at("2025-01-01T00:00:00Z".parse().unwrap());
    let app = TestApp::start_with(|_, dependencies| {
        dependencies.receipt_verifier = Arc::new(FakeReceiptVerifier::new(purchase_clock));
    })
    .await;

    submit_as_new_brand(&app, RECEIPT)
        .await
        .assert_error(422, "receipt_expired");
}

#[tokio::test]
async fn replay_extends_nothing() {
    let (app, owner) = start_with_subscriber().await;
    run_jobs_after(&app, TimeDelta::days(31)).await;

    let response = submit_receipt(&owner, RECEIPT).await;

    response.assert_json(json!({ "planStatus": "grace", "planRenewsAt": "2026-07-01T00:00:00Z" }));
}

#[tokio::test]
async fn receipt_belongs_to_one_brand() {
    let (app, _owner) = start_with_subscriber().await;

    submit_as_new_brand(&app, RECEIPT)
        .await
        .assert_error(409, "receipt_in_use");
}

#[tokio::test]
async fn receipt_does_not_shorten_a_longer_plan() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let brand = owner.get("/me/brand").await.json();

    let response = submit_receipt(&owner, RECEIPT).await;

    response.assert_json(json!({ "planRenewsAt": brand["planRenewsAt"] }));
}
