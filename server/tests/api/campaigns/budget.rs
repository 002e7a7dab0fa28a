use chrono::TimeDelta;
use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestCampaign};

/// Returns a campaign with 8.00 approved this month.
async fn create_campaign_with_cap(app: &TestApp, cap: &str) -> TestCampaign {
    let builder = CampaignBuilder::new()
        .with_fixed("8.00")
        .with_budget_cap(cap);
    let referral = app.create_referral(builder).await;
    referral.record_approved_sale().await;
    referral.campaign
}

#[tokio::test]
async fn lowering_the_cap_to_the_approved_total_pauses_the_campaign() {
    let app = TestApp::start().await;
    let campaign = create_campaign_with_cap(&app, "100.00").await;

    let response = campaign.update_fields(json!({ "budgetCap": "8.00" })).await;

    response.assert_json(json!({ "status": "paused", "pauseReason": "budget_cap" }));
}

#[tokio::test]
async fn publishing_is_refused_while_the_cap_is_reached() {
    let app = TestApp::start().await;
    let campaign = create_campaign_with_cap(&app, "8.00").await;

    let response = campaign.change_status("publish").await;

    response.assert_error(409, "budget_cap_reached");
}

#[tokio::test]
async fn raising_the_cap_does_not_resume_the_campaign() {
    let app = TestApp::start().await;
    let campaign = create_campaign_with_cap(&app, "8.00").await;

    let response = campaign
        .update_fields(json!({ "budgetCap": "100.00" }))
        .await;

    response.assert_json(json!({ "status": "paused" }));
}

#[tokio::test]
async fn raising_or_removing_the_cap_allows_publishing() {
    let app = TestApp::start().await;

    for cap in [json!("8.01"), Value::Null] {
        let campaign = create_campaign_with_cap(&app, "8.00").await;

        campaign
            .update_fields(json!({ "budgetCap": cap }))
            .await
            .assert_status(200);

        campaign
            .change_status("publish")
            .await
            .assert_json(json!({ "status": "active" }));
    }
}

#[tokio::test]
async fn next_month_allows_publishing() {
    let app = TestApp::start().await;
    let campaign = create_campaign_with_cap(&app, "8.00").await;

    app.clock.advance_time(TimeDelta::days(30));

    campaign
        .change_status("publish")
        .await
        .assert_json(json!({ "status": "active" }));
}
