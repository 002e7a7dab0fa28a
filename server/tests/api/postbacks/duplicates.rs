use std::collections::HashSet;

use futures::future::join_all;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestResponse, assert_json_includes};

#[tokio::test]
async fn acceptance_7_duplicate_order_leaves_one_conversion() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral
        .send_postback(json!({ "orderRef": "A-1" }))
        .await
        .get_id();

    let response = referral
        .send_postback(json!({ "orderRef": "A-1", "saleAmount": "900" }))
        .await;

    response
        .assert_status(200)
        .assert_json(json!({ "id": conversion_id, "commission": "6.00", "duplicate": true }));
    assert_json_includes(
        &referral.list_conversions().await,
        &json!([{ "id": conversion_id }]),
    );
}

#[tokio::test]
async fn twenty_simultaneous_postbacks_of_one_order_name_one_conversion() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let responses =
        join_all((0..20).map(|_| referral.send_postback(json!({ "orderRef": "A-1" })))).await;

    let conversion_ids: HashSet<_> = responses.iter().map(TestResponse::get_id).collect();
    let created_count = responses
        .iter()
        .filter(|response| response.status == 201)
        .count();
    assert_eq!((conversion_ids.len(), created_count), (1, 1));
}

#[tokio::test]
async fn refused_postback_does_not_consume_order_ref() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .send_postback(json!({ "orderRef": "A-1", "saleAmount": null }))
        .await
        .assert_status(422);

    referral
        .send_postback(json!({ "orderRef": "A-1" }))
        .await
        .assert_status(201);
}

#[tokio::test]
async fn retry_after_pause_is_duplicate() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral
        .send_postback(json!({ "orderRef": "A-1" }))
        .await
        .assert_status(201);
    referral
        .campaign
        .change_status("pause")
        .await
        .assert_status(200);

    let response = referral.send_postback(json!({ "orderRef": "A-1" })).await;

    response.assert_json(json!({ "duplicate": true }));
}

#[tokio::test]
async fn numeric_order_ref_equals_its_string() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral
        .send_postback(json!({ "orderRef": 9007199254740993_u64 }))
        .await
        .assert_status(201);

    let response = referral
        .send_postback(json!({ "orderRef": "9007199254740993" }))
        .await;

    response.assert_json(json!({ "duplicate": true }));
}

#[tokio::test]
async fn order_ref_is_unique_per_campaign() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let other_referral = app.create_referral(CampaignBuilder::new()).await;
    referral
        .send_postback(json!({ "orderRef": "A-1" }))
        .await
        .assert_status(201);

    other_referral
        .send_postback(json!({ "orderRef": "A-1" }))
        .await
        .assert_status(201);
}
