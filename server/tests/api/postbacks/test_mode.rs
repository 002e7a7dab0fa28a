use serde_json::json;
use test_support::{CampaignBuilder, TestApp};
use uuid::Uuid;
use vouchmint::postbacks::TEST_CLICK_ID;

#[tokio::test]
async fn test_postback_reports_commission() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral.send_postback(json!({ "test": true })).await;

    response
        .assert_status(200)
        .assert_json(json!({ "test": true, "commission": "6.00" }));
}

#[tokio::test]
async fn test_postback_creates_nothing() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "test": true }))
        .await
        .assert_status(200);

    assert_eq!(referral.list_conversions().await, json!([]));
}

#[tokio::test]
async fn test_postback_validates_click() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "test": true, "clickId": Uuid::new_v4() }))
        .await;

    response.assert_error(422, "click_not_found");
}

#[tokio::test]
async fn unrecognized_test_value_is_refused() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "test": "yes" }))
        .await
        .assert_error(422, "invalid_parameter");
}

#[tokio::test]
async fn test_click_id_works_before_publication() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new()
        .with_fixed("8")
        .create_draft(&app)
        .await;
    let body =
        json!({ "secret": campaign.secret, "orderRef": 1, "clickId": TEST_CLICK_ID, "test": true });

    let response = app
        .create_client()
        .post(&format!("/postback/{}", campaign.id), body)
        .await;

    response.assert_json(json!({ "test": true, "commission": "8.00" }));
}

#[tokio::test]
async fn test_click_id_is_refused_in_real_postback() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "clickId": TEST_CLICK_ID }))
        .await
        .assert_error(422, "click_not_found");
}
