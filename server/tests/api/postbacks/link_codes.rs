use serde_json::json;
use test_support::{CampaignBuilder, TestApp};

#[tokio::test]
async fn link_code_in_any_letter_case_attributes_the_sale() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_link_codes())
        .await;
    let link_code = referral.link.code.to_lowercase();

    let response = referral
        .send_postback(json!({ "clickId": null, "linkCode": link_code }))
        .await;

    response.assert_json(json!({ "linkId": referral.link.id, "commission": "6.00" }));
}

#[tokio::test]
async fn link_code_is_refused_by_default() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let response = referral
        .send_postback(json!({ "clickId": null, "linkCode": referral.link.code }))
        .await;

    response.assert_error(422, "link_codes_not_accepted");
}

#[tokio::test]
async fn link_code_of_another_campaign_is_refused() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_link_codes())
        .await;
    let link_code = app.create_referral(CampaignBuilder::new()).await.link.code;

    let response = referral
        .send_postback(json!({ "clickId": null, "linkCode": link_code }))
        .await;

    response.assert_error(422, "link_code_not_found");
}

#[tokio::test]
async fn click_takes_precedence_over_link_code() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_link_codes())
        .await;
    let other_link = app.create_link(&referral.campaign).await;

    let response = referral
        .send_postback(json!({ "linkCode": other_link.code }))
        .await;

    response.assert_json(json!({ "linkId": referral.link.id }));
}
