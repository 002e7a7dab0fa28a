use chrono::{SubsecRound, TimeDelta};
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestResponse};

#[tokio::test]
async fn unknown_click_is_refused() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "clickId": "unknown" }))
        .await;

    response.assert_error(422, "click_not_found");
}

#[tokio::test]
async fn click_of_another_campaign_is_refused() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let other_referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "clickId": other_referral.click_id }))
        .await;

    response.assert_error(422, "click_not_found");
}

async fn send_postback_after(click_age: TimeDelta) -> TestResponse {
    let app = TestApp::start().await;
    let clicked_at = app.state.clock.now().trunc_subsecs(0);
    app.clock.freeze_at(clicked_at);
    let referral = app
        .create_referral(CampaignBuilder::new().with_cookie_days(30))
        .await;
    app.clock.freeze_at(clicked_at + click_age);
    referral.send_postback(json!({})).await
}

#[tokio::test]
async fn click_exactly_cookie_days_old_counts() {
    send_postback_after(TimeDelta::days(30))
        .await
        .assert_status(201);
}

#[tokio::test]
async fn click_older_than_cookie_days_is_refused() {
    let response = send_postback_after(TimeDelta::days(30) + TimeDelta::seconds(1)).await;

    response.assert_error(422, "click_expired");
}

#[tokio::test]
async fn shortened_cookie_window_does_not_apply_to_earlier_click() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_cookie_days(30))
        .await;

    referral
        .campaign
        .update_fields(json!({ "cookieDays": 1 }))
        .await
        .assert_status(200);
    app.clock.advance_time(TimeDelta::days(10));

    referral.send_postback(json!({})).await.assert_status(201);
}

#[tokio::test]
async fn paused_or_archived_campaign_refuses_postback() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let campaign = &referral.campaign;

    for action in ["pause", "archive"] {
        campaign.change_status(action).await.assert_status(200);

        let response = referral.send_postback(json!({})).await;

        response.assert_error(422, "campaign_not_active");
    }
}
