use sea_orm::EntityTrait;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestReferral, TestResponse};
use vouchmint::entities::postback_log_entry;

async fn get_log(referral: &TestReferral) -> TestResponse {
    let campaign = &referral.campaign;
    campaign.owner.get(&campaign.build_path("/postbacks")).await
}

#[tokio::test]
async fn log_lists_each_result_newest_first() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let order = json!({ "orderRef": "A-1" });
    for overrides in [
        json!({ "test": true }),
        order.clone(),
        order,
        json!({ "clickId": "x" }),
    ] {
        let _ = referral.send_postback(overrides).await;
    }

    let response = get_log(&referral).await;

    response.assert_json(json!({ "items": [
        { "result": "refused", "errorCode": "click_not_found" },
        { "result": "duplicate", "orderRef": "A-1" },
        { "result": "created", "orderRef": "A-1" },
        { "result": "validated", "isTest": true },
    ] }));
}

#[tokio::test]
async fn log_omits_unauthenticated_postbacks() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "secret": "wrong" }))
        .await
        .assert_status(401);

    get_log(&referral).await.assert_json(json!({ "items": [] }));
}

#[tokio::test]
async fn log_stores_at_most_100_entries() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    for _ in 0..103 {
        referral
            .send_postback(json!({ "clickId": "x" }))
            .await
            .assert_status(422);
    }

    let entries = postback_log_entry::Entity::find()
        .all(&app.state.db)
        .await
        .unwrap();

    assert_eq!(entries.len(), 100);
}
