use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestReferral, TestResponse, assert_json_includes};
use vouchmint::conversions::service::void_conversion;

async fn create_capped_referral(app: &TestApp, commission: &str, cap: &str) -> TestReferral {
    let builder = CampaignBuilder::new().with_fixed(commission);
    app.create_referral(builder.with_budget_cap(cap)).await
}

async fn list_warnings(referral: &TestReferral) -> Value {
    let owner = &referral.campaign.owner;
    owner.list_notifications("budget_cap_warning").await
}

async fn get_campaign(referral: &TestReferral) -> TestResponse {
    referral
        .campaign
        .owner
        .get(&referral.campaign.build_path(""))
        .await
}

#[tokio::test]
async fn acceptance_12_reaching_budget_cap_pauses_campaign_and_notifies_brand() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "8", "16").await;

    referral.record_approved_sale().await;
    referral.record_approved_sale().await;

    get_campaign(&referral)
        .await
        .assert_json(json!({ "status": "paused", "pauseReason": "budget_cap" }));
    let notifications = referral
        .campaign
        .owner
        .list_notifications("budget_cap_reached")
        .await;
    assert_json_includes(&notifications, &json!([{ "amount": "16.00" }]));
}

#[tokio::test]
async fn pending_commission_does_not_pause_campaign() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "8", "5").await;

    referral.record_sale().await;
    app.process_conversions().await;

    get_campaign(&referral)
        .await
        .assert_json(json!({ "status": "active" }));
}

#[tokio::test]
async fn approval_that_crosses_cap_is_paid_in_full() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "8", "5").await;

    referral.record_approved_sale().await;

    assert_json_includes(
        &referral.list_conversions().await,
        &json!([{ "status": "approved", "commission": "8.00" }]),
    );
}

#[tokio::test]
async fn approvals_past_cap_do_not_repeat_notification() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "8", "5").await;
    let owner = &referral.campaign.owner;
    let pending_id = referral.record_sale().await;
    referral.record_approved_sale().await;

    owner
        .approve_conversion(pending_id)
        .await
        .assert_status(200);

    assert_json_includes(
        &owner.list_notifications("budget_cap_reached").await,
        &json!([{ "count": 1 }]),
    );
}

#[tokio::test]
async fn no_warning_below_eighty_percent() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "7.99", "10").await;

    referral.record_approved_sale().await;

    assert_eq!(list_warnings(&referral).await, json!([]));
}

#[tokio::test]
async fn warning_is_sent_when_approved_and_pending_reach_eighty_percent() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "4", "10").await;

    referral.record_approved_sale().await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;

    assert_json_includes(
        &list_warnings(&referral).await,
        &json!([{ "amount": "10.00" }]),
    );
}

#[tokio::test]
async fn warning_is_not_repeated() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "8", "10").await;

    app.create_conversion(&referral.campaign, &referral.link)
        .await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;

    assert_json_includes(&list_warnings(&referral).await, &json!([{ "count": 1 }]));
}

#[tokio::test]
async fn budget_counts_month_of_approval() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "8", "16").await;
    referral.record_approved_sale().await;
    let pending_id = referral.record_sale().await;

    app.clock.run_from("2026-07-01T00:00:00Z".parse().unwrap());
    referral
        .approve_conversion(pending_id)
        .await
        .assert_status(200);

    get_campaign(&referral)
        .await
        .assert_json(json!({ "status": "active" }));
}

#[tokio::test]
async fn paid_conversions_count_against_cap() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "10", "20").await;
    app.fund_brand(&referral.campaign.owner, "10", "USD").await;
    referral.record_approved_sale().await;
    referral.link.promoter.set_payout_email().await;
    referral.link.promoter.create_withdrawal().await;
    app.send_payouts().await;

    referral.record_approved_sale().await;

    get_campaign(&referral)
        .await
        .assert_json(json!({ "status": "paused" }));
}

#[tokio::test]
async fn voided_conversions_do_not_count_against_cap() {
    let app = TestApp::start().await;
    let referral = create_capped_referral(&app, "8", "16").await;
    let conversion_id = referral.record_approved_sale().await;
    void_conversion(&app.state, conversion_id, "Mistake")
        .await
        .unwrap();

    referral.record_approved_sale().await;

    get_campaign(&referral)
        .await
        .assert_json(json!({ "status": "active" }));
}
