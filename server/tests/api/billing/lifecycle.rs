use chrono::TimeDelta;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestBrandOwner};
use uuid::Uuid;

use super::{run_jobs_after, start_with_subscriber, submit_receipt};

const RENEWAL_RECEIPT: &str = "sandbox:monthly:second";

/// Returns the owner of a brand whose plan has expired, and the id of its pending conversion.
async fn start_with_expired_brand() -> (TestApp, TestBrandOwner, Uuid) {
    let (app, owner) = start_with_subscriber().await;
    let builder = CampaignBuilder::new().with_owner(&owner).with_hold_days(60);
    let conversion_id = app.create_referral(builder).await.record_sale().await;
    run_jobs_after(&app, TimeDelta::days(37)).await;
    (app, owner, conversion_id)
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
