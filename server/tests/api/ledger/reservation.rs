use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestReferral, assert_json_includes};
use vouchmint::ledger::CHUNK_SIZE;

async fn assert_balance(referral: &TestReferral, available: &str, awaiting_funds: &str) {
    let expected = json!({ "available": available, "awaitingFunds": awaiting_funds });
    referral.link.promoter.assert_earnings(expected).await;
}

#[tokio::test]
async fn funds_cover_first_promoter_and_second_awaits() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("8"))
        .await;
    let second_link = app.create_link(&referral.campaign).await;
    let second_referral = app.open_referral(&referral.campaign, &second_link).await;
    app.fund_brand(&referral.campaign.owner, "10", "USD").await;

    referral.record_approved_sale().await;
    second_referral.record_approved_sale().await;

    assert_balance(&referral, "8.00", "0.00").await;
    assert_balance(&second_referral, "0.00", "8.00").await;
}

#[tokio::test]
async fn funding_covers_oldest_approval_first() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("8"))
        .await;
    let approved_last_id = referral.record_sale().await;
    let approved_first_id = referral.record_approved_sale().await;
    referral
        .approve_conversion(approved_last_id)
        .await
        .assert_status(200);

    app.fund_brand(&referral.campaign.owner, "10", "USD").await;

    let expected_conversions = json!([
        { "id": approved_first_id, "awaitingFunds": false },
        { "id": approved_last_id, "awaitingFunds": true },
    ]);
    assert_json_includes(&referral.list_conversions().await, &expected_conversions);
}

#[tokio::test]
async fn funding_skips_conversion_that_does_not_fit() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_percent("10").with_hold_days(0))
        .await;
    for sale_amount in [80, 50, 20] {
        referral
            .send_postback(json!({ "saleAmount": sale_amount }))
            .await
            .assert_status(201);
    }
    app.process_conversions().await;

    app.fund_brand(&referral.campaign.owner, "10", "USD").await;

    assert_balance(&referral, "10.00", "5.00").await;
}

#[tokio::test]
async fn funds_in_other_currency_cover_nothing() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("8"))
        .await;
    referral.record_approved_sale().await;

    app.fund_brand(&referral.campaign.owner, "100", "EUR").await;

    assert_balance(&referral, "0.00", "8.00").await;
}

#[tokio::test]
async fn funding_covers_more_conversions_than_one_chunk() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("1").with_hold_days(0))
        .await;
    let conversion_count = CHUNK_SIZE + 1;
    for _ in 0..conversion_count {
        referral.record_sale().await;
    }
    app.process_conversions().await;
    let total = format!("{conversion_count}.00");

    app.fund_brand(&referral.campaign.owner, &total, "USD")
        .await;

    assert_balance(&referral, &total, "0.00").await;
}

#[tokio::test]
async fn brand_is_notified_of_uncovered_commission() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("8"))
        .await;

    referral.record_approved_sale().await;

    assert_json_includes(
        &referral
            .campaign
            .owner
            .list_notifications("funds_needed")
            .await,
        &json!([{ "amount": "8.00" }]),
    );
}
