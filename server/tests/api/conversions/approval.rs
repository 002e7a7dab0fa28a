use chrono::TimeDelta;
use futures::future::join_all;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, assert_json_includes};

#[tokio::test]
async fn acceptance_8_conversion_without_hold_is_approved_at_next_check() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_hold_days(0))
        .await;
    referral.record_sale().await;

    app.process_conversions().await;

    assert_json_includes(
        &referral.list_conversions().await,
        &json!([{ "status": "approved" }]),
    );
}

#[tokio::test]
async fn conversion_stays_pending_during_hold() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_hold_days(14))
        .await;
    referral.record_sale().await;

    app.clock.advance_time(TimeDelta::days(13));
    app.process_conversions().await;

    assert_json_includes(
        &referral.list_conversions().await,
        &json!([{ "status": "pending" }]),
    );
}

#[tokio::test]
async fn conversion_is_approved_after_hold_in_force_at_click() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_hold_days(14))
        .await;
    referral
        .campaign
        .update_fields(json!({ "holdDays": 60 }))
        .await
        .assert_status(200);
    referral.record_sale().await;

    app.clock.advance_time(TimeDelta::days(14));
    app.process_conversions().await;

    assert_json_includes(
        &referral.list_conversions().await,
        &json!([{ "status": "approved" }]),
    );
}

#[tokio::test]
async fn brand_approves_pending_conversion() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_sale().await;

    let response = referral.approve_conversion(conversion_id).await;

    response.assert_json(json!({ "status": "approved", "awaitingFunds": true }));
}

#[tokio::test]
async fn second_approval_is_conflict() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_approved_sale().await;

    let response = referral.approve_conversion(conversion_id).await;

    response.assert_error(409, "conversion_not_pending");
}

#[tokio::test]
async fn promoter_sees_rejection_reason() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_sale().await;

    referral
        .reject_conversion(conversion_id, " Returned ")
        .await
        .assert_status(200);

    let response = referral.link.promoter.get("/conversions").await;
    response
        .assert_json(json!({ "items": [{ "status": "rejected", "rejectionReason": "Returned" }] }));
}

#[tokio::test]
async fn rejection_requires_reason() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let conversion_id = referral.record_sale().await;

    referral
        .reject_conversion(conversion_id, " ")
        .await
        .assert_field_error("reason");
}

#[tokio::test]
async fn approved_conversion_cannot_be_rejected() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_approved_sale().await;

    let response = referral.reject_conversion(conversion_id, "Returned").await;

    response.assert_error(409, "conversion_not_pending");
}

#[tokio::test]
async fn response_to_rejection_that_races_auto_approval_matches_result() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_hold_days(0))
        .await;

    for _ in 0..10 {
        let conversion_id = referral.record_sale().await;

        let (response, ()) = tokio::join!(
            referral.reject_conversion(conversion_id, "Returned"),
            app.process_conversions()
        );

        let conversions = referral.list_conversions().await;
        let outcome = (response.status, conversions[0]["status"].as_str().unwrap());
        assert!(
            matches!(outcome, (200, "rejected") | (409, "approved")),
            "got {outcome:?}"
        );
    }
    app.assert_audit_passes().await;
}

#[tokio::test]
async fn jobs_on_two_instances_credit_each_conversion_once() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_hold_days(0))
        .await;
    let second_app = app.start_second_instance().await;
    join_all((0..10).map(|_| referral.record_sale())).await;

    tokio::join!(app.process_conversions(), second_app.process_conversions());

    let expected = json!({ "awaitingFunds": "60.00" });
    referral.link.promoter.assert_earnings(expected).await;
}

#[tokio::test]
async fn other_brand_cannot_approve() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_sale().await;

    let response = app
        .create_brand_owner()
        .await
        .approve_conversion(conversion_id)
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn other_brand_cannot_reject() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_sale().await;

    let response = app
        .create_brand_owner()
        .await
        .reject_conversion(conversion_id, "Returned")
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn promoter_cannot_approve_own_conversion() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_sale().await;

    let response = referral
        .link
        .promoter
        .post_empty(&format!("/conversions/{conversion_id}/approve"))
        .await;

    response.assert_error(403, "brand_role_required");
}
