use serde_json::json;
use test_support::{CampaignBuilder, TestApp, assert_json_includes};
use uuid::Uuid;

async fn run_void_command(app: &TestApp, conversion_id: Uuid) -> anyhow::Result<String> {
    app.run_command(&[
        "conversion",
        "void",
        &conversion_id.to_string(),
        "--reason",
        "Mistake",
    ])
    .await
}

#[tokio::test]
async fn voided_conversion_shows_reason() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_sale().await;

    run_void_command(&app, conversion_id).await.unwrap();

    let conversions = referral.list_conversions().await;
    assert_eq!(conversions[0]["voidReason"], "Mistake");
    assert!(conversions[0]["voidedAt"].is_string());
}

#[tokio::test]
async fn voided_conversion_is_not_auto_approved() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_hold_days(0))
        .await;
    run_void_command(&app, referral.record_sale().await)
        .await
        .unwrap();

    app.process_conversions().await;

    assert_json_includes(
        &referral.list_conversions().await,
        &json!([{ "approvedAt": null }]),
    );
}

#[tokio::test]
async fn funds_of_voided_conversion_cover_next_one() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("8"))
        .await;
    app.fund_brand(&referral.campaign.owner, "10", "USD").await;
    let reserved_id = referral.record_approved_sale().await;
    referral.record_approved_sale().await;

    run_void_command(&app, reserved_id).await.unwrap();

    let expected = json!({ "available": "8.00", "awaitingFunds": "0.00" });
    referral.link.promoter.assert_earnings(expected).await;
}

#[tokio::test]
async fn repeated_command_states_cause() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let conversion_id = referral.record_sale().await;
    run_void_command(&app, conversion_id).await.unwrap();

    let error = run_void_command(&app, conversion_id).await.unwrap_err();

    assert!(error.to_string().contains("is already voided"));
}

#[tokio::test]
async fn unknown_id_states_cause() {
    let error = run_void_command(&TestApp::start().await, Uuid::new_v4())
        .await
        .unwrap_err();

    assert!(error.to_string().contains("does not exist"));
}

#[tokio::test]
async fn conversion_in_withdrawal_cannot_be_voided() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("10"))
        .await;
    app.fund_brand(&referral.campaign.owner, "10", "USD").await;
    let conversion_id = referral.record_approved_sale().await;
    referral.link.promoter.set_payout_email().await;
    referral.link.promoter.create_withdrawal().await;

    let error = run_void_command(&app, conversion_id).await.unwrap_err();

    assert!(error.to_string().contains("is in a withdrawal"));
}
