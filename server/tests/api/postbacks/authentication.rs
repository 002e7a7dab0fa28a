use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestReferral};

#[tokio::test]
async fn wrong_secret_is_unauthorized() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral.send_postback(json!({ "secret": "wrong" })).await;

    response.assert_error(401, "invalid_secret");
}

#[tokio::test]
async fn missing_secret_is_unauthorized() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral.send_postback(json!({ "secret": null })).await;

    response.assert_error(401, "invalid_secret");
}

#[tokio::test]
async fn secret_can_be_bearer_token() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let client = referral.client.with_token(&referral.campaign.secret);

    let response = TestReferral { client, ..referral }
        .send_postback(json!({ "secret": null }))
        .await;

    response.assert_status(201);
}
