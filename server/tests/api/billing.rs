use std::sync::Arc;

use chrono::TimeDelta;
use serde_json::json;
use test_support::fakes::{FakeClock, FakeReceiptVerifier};
use test_support::{ApiClient, CampaignBuilder, TestApp, TestBrandOwner, TestResponse};
use uuid::Uuid;
use vouchmint::billing::verifier::UnavailableReceiptVerifier;

const RECEIPT: &str = "sandbox:monthly:first";
const RENEWAL_RECEIPT: &str = "sandbox:monthly:second";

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

/// Returns the owner of a brand whose plan has expired, and the id of its pending conversion.
async fn start_with_expired_brand() -> (TestApp, TestBrandOwner, Uuid) {
    let (app, owner) = start_with_subscriber().await;
    let builder = CampaignBuilder::new().with_owner(&owner).with_hold_days(60);
    let conversion_id = app.create_referral(builder).await.record_sale().await;
    run_jobs_after(&app, TimeDelta::days(37)).await;
    (app, owner, conversion_id)
}

async fn submit_as_new_brand(app: &TestApp, receipt: &str) -> TestResponse {
    let owner = app.create_brand_owner_without_plan().await;
    submit_receipt(&owner, receipt).await
}

async fn run_jobs_after(app: &TestApp, duration: TimeDelta) {
    app.clock.advance_time(duration);
    app.run_jobs().await;
}

async fn activate_plan(app: &TestApp, email: &str, days: &str) -> anyhow::Result<String> {
    app.run_command(&["plan", "activate", email, "--days", days])
        .await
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

#[tokio::test]
async fn missed_renewal_starts_grace() {
    let (app, owner) = start_with_subscriber().await;

    run_jobs_after(&app, TimeDelta::days(30)).await;

    let expected_plan = json!({ "planStatus": "grace", "planGraceEndsAt": "2026-07-08T00:00:00Z" });
    owner.get("/me/brand").await.assert_json(expected_plan);
}

#[tokio::test]
async fn grace_lasts_exactly_seven_days() {
    let (app, owner) = start_with_subscriber().await;
    run_jobs_after(&app, TimeDelta::days(37) - TimeDelta::seconds(1)).await;
    assert_eq!(owner.get("/me/brand").await.json()["planStatus"], "grace");

    run_jobs_after(&app, TimeDelta::seconds(1)).await;

    assert_eq!(owner.get("/me/brand").await.json()["planStatus"], "expired");
}

#[tokio::test]
async fn renewal_ends_grace() {
    let (app, owner) = start_with_subscriber().await;
    run_jobs_after(&app, TimeDelta::days(32)).await;

    let response = submit_receipt(&owner, RENEWAL_RECEIPT).await;

    response.assert_json(json!({ "planStatus": "active", "planGraceEndsAt": null }));
}

#[tokio::test]
async fn owner_is_notified_once_of_grace_and_once_of_expiry() {
    let (app, owner) = start_with_subscriber().await;

    for day_count in [30, 1, 6, 1] {
        run_jobs_after(&app, TimeDelta::days(day_count)).await;
    }

    let expected_items = json!([{ "kind": "plan_expired" }, { "kind": "plan_grace" }]);
    owner
        .get("/notifications")
        .await
        .assert_json(json!({ "items": expected_items }));
}

#[tokio::test]
async fn campaigns_keep_running_during_grace() {
    let (app, owner) = start_with_subscriber().await;
    let campaign = CampaignBuilder::new()
        .with_owner(&owner)
        .publish(&app)
        .await;

    run_jobs_after(&app, TimeDelta::days(36)).await;

    assert_eq!(
        owner.get(&campaign.build_path("")).await.json()["status"],
        "active"
    );
}

#[tokio::test]
async fn expiry_pauses_active_campaigns_and_keeps_drafts() {
    let (app, owner) = start_with_subscriber().await;
    CampaignBuilder::new()
        .with_owner(&owner)
        .publish(&app)
        .await;
    CampaignBuilder::new()
        .with_owner(&owner)
        .create_draft(&app)
        .await;

    run_jobs_after(&app, TimeDelta::days(37)).await;

    let expected_items =
        json!([{ "status": "draft" }, { "status": "paused", "pauseReason": "plan_expired" }]);
    owner
        .get("/me/campaigns")
        .await
        .assert_json(json!({ "items": expected_items }));
}

#[tokio::test]
async fn expired_brand_can_approve_a_conversion() {
    let (_app, owner, conversion_id) = start_with_expired_brand().await;

    owner
        .approve_conversion(conversion_id)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn expired_brand_can_reject_a_conversion() {
    let (_app, owner, conversion_id) = start_with_expired_brand().await;

    owner
        .reject_conversion(conversion_id, "Returned")
        .await
        .assert_status(200);
}

#[tokio::test]
async fn expired_brand_can_add_funds() {
    let (app, owner, _) = start_with_expired_brand().await;

    app.fund_brand(&owner, "10.00", "USD").await;

    owner
        .assert_brand_balance(json!({ "funded": "10.00" }))
        .await;
}

#[tokio::test]
async fn operator_extends_an_active_plan_from_its_renewal_time() {
    let (app, owner) = start_with_subscriber().await;

    let output = activate_plan(&app, &owner.email.to_uppercase(), "10")
        .await
        .unwrap();

    assert_eq!(
        output,
        "The plan of Test Brand is active until 2026-07-11 00:00 UTC.\n"
    );
}

#[tokio::test]
async fn operator_reactivates_an_expired_plan_from_now() {
    let (app, owner) = start_with_subscriber().await;
    run_jobs_after(&app, TimeDelta::days(61)).await;

    activate_plan(&app, &owner.email, "10").await.unwrap();

    let expected_plan = json!({ "planStatus": "active", "planRenewsAt": "2026-08-11T00:00:00Z" });
    owner.get("/me/brand").await.assert_json(expected_plan);
}

#[tokio::test]
async fn operator_is_told_of_an_unknown_email_address() {
    let app = TestApp::start().await;

    let error = activate_plan(&app, "user@example.com", "30")
        .await
        .unwrap_err();

    assert_eq!(
        error.to_string(),
        "no account has the email address user@example.com"
    );
}

#[tokio::test]
async fn operator_is_told_of_an_account_without_a_brand() {
    let app = TestApp::start().await;
    let user = app.sign_in("user@example.com").await;

    let error = activate_plan(&app, &user.email, "30").await.unwrap_err();

    assert_eq!(
        error.to_string(),
        "the account user@example.com has no brand"
    );
}
