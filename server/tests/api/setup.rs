use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestReferral, TestResponse};

async fn get_as_owner(referral: &TestReferral, path_suffix: &str) -> TestResponse {
    referral
        .campaign
        .owner
        .get(&referral.campaign.build_path(path_suffix))
        .await
}

async fn rotate_secret(referral: &TestReferral, revoke_previous: bool) -> Value {
    let path = referral.campaign.build_path("/secret");
    referral
        .campaign
        .owner
        .post(&path, json!({ "revokePrevious": revoke_previous }))
        .await
        .json()
}

#[tokio::test]
async fn setup_returns_postback_url_and_secret() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let expected_url = app
        .state
        .config
        .build_public_url(&referral.get_postback_path());

    let response = get_as_owner(&referral, "/setup").await;

    response
        .assert_json(json!({ "postbackUrl": expected_url, "secret": referral.campaign.secret }));
}

#[tokio::test]
async fn setup_routes_are_not_found_for_other_brand() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let other_owner = app.create_brand_owner().await;

    for (method, path_suffix, body) in [
        (Method::GET, "/setup", Value::Null),
        (Method::GET, "/postbacks", Value::Null),
        (Method::POST, "/secret", json!({ "revokePrevious": true })),
        (Method::DELETE, "/previous-secret", Value::Null),
    ] {
        let path = referral.campaign.build_path(path_suffix);
        other_owner
            .send_json(method, &path, body)
            .await
            .assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn new_secret_is_accepted_after_rotation() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let setup = rotate_secret(&referral, true).await;

    referral
        .send_postback(json!({ "secret": setup["secret"] }))
        .await
        .assert_status(201);
}

#[tokio::test]
async fn previous_secret_is_accepted_within_24_hours() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    rotate_secret(&referral, false).await;
    app.clock.advance_time(TimeDelta::hours(23));

    referral.send_postback(json!({})).await.assert_status(201);
}

#[tokio::test]
async fn previous_secret_expires_after_24_hours() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    rotate_secret(&referral, false).await;
    app.clock.advance_time(TimeDelta::hours(24));

    referral.send_postback(json!({})).await.assert_status(401);
}

#[tokio::test]
async fn rotation_can_revoke_previous_secret_at_once() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    rotate_secret(&referral, true).await;

    referral.send_postback(json!({})).await.assert_status(401);
}

#[tokio::test]
async fn previous_secret_can_be_revoked_later() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    rotate_secret(&referral, false).await;

    referral
        .campaign
        .owner
        .delete(&referral.campaign.build_path("/previous-secret"))
        .await
        .assert_status(200);

    referral.send_postback(json!({})).await.assert_status(401);
}

#[tokio::test]
async fn wrong_secret_time_is_reported() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "secret": "wrong" }))
        .await
        .assert_status(401);

    assert!(get_as_owner(&referral, "/setup").await.json()["wrongSecretSeenAt"].is_string());
}

#[tokio::test]
async fn tracking_script_is_under_2_kb() {
    let app = TestApp::start().await;

    let response = app.create_client().get("/track.js").await;

    assert!(response.assert_status(200).body.len() < 2000);
}
