use serde_json::json;
use test_support::{CampaignBuilder, TestApp};

const PATH: &str = "/me/brand-checklist";

#[tokio::test]
async fn new_brand_has_completed_no_step() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner_without_plan().await;

    owner.get(PATH).await.assert_json(json!({
        "hasPlan": false,
        "hasPublishedCampaign": false,
        "hasVerifiedTracking": false,
        "hasFunds": false,
    }));
}

#[tokio::test]
async fn draft_is_not_a_published_campaign() {
    let app = TestApp::start().await;
    let owner = CampaignBuilder::new().create_draft(&app).await.owner;

    owner
        .get(PATH)
        .await
        .assert_json(json!({ "hasPlan": true, "hasPublishedCampaign": false }));
}

#[tokio::test]
async fn paused_campaign_still_counts_as_published() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;

    campaign.change_status("pause").await.assert_status(200);

    campaign
        .owner
        .get(PATH)
        .await
        .assert_json(json!({ "hasPublishedCampaign": true }));
}

#[tokio::test]
async fn only_an_accepted_postback_verifies_tracking() {
    let app = TestApp::start().await;

    for (overrides, expected_status, is_verified) in [
        (json!({ "saleAmount": "-1" }), 422, false),
        (json!({ "test": true }), 200, true),
        (json!({}), 201, true),
    ] {
        let referral = app.create_referral(CampaignBuilder::new()).await;
        referral
            .send_postback(overrides)
            .await
            .assert_status(expected_status);
        app.run_jobs().await;

        let response = referral.campaign.owner.get(PATH).await;

        response.assert_json(json!({ "hasVerifiedTracking": is_verified }));
    }
}

#[tokio::test]
async fn completed_funding_counts_as_funds() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    app.fund_brand(&owner, "10.00", "USD").await;

    owner
        .get(PATH)
        .await
        .assert_json(json!({ "hasFunds": true }));
}
