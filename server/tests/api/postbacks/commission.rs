use serde_json::json;
use test_support::{CampaignBuilder, TestApp};

#[tokio::test]
async fn acceptance_6_percent_postback_creates_pending_conversion() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_percent("12"))
        .await;

    let response = referral
        .send_postback(json!({ "saleAmount": "50.00" }))
        .await;

    response
        .assert_status(201)
        .assert_json(json!({ "status": "pending", "commission": "6.00", "duplicate": false }));
}

#[tokio::test]
async fn commission_rounds_half_up() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_percent("10"))
        .await;

    let response = referral
        .send_postback(json!({ "saleAmount": "10.05" }))
        .await;

    response.assert_json(json!({ "commission": "1.01" }));
}

#[tokio::test]
async fn commission_in_yen_rounds_to_whole_units() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(
            CampaignBuilder::new()
                .with_percent("12")
                .with_currency("JPY"),
        )
        .await;

    let response = referral
        .send_postback(json!({ "saleAmount": "1999" }))
        .await;

    response.assert_json(json!({ "commission": "240", "currency": "JPY" }));
}

#[tokio::test]
async fn fixed_commission_needs_no_sale_amount() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("8"))
        .await;

    let response = referral.send_postback(json!({ "saleAmount": null })).await;

    response.assert_json(json!({ "commission": "8.00", "saleAmount": null }));
}

#[tokio::test]
async fn percent_commission_requires_sale_amount() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_percent("12"))
        .await;

    let response = referral.send_postback(json!({ "saleAmount": null })).await;

    response.assert_error(422, "sale_amount_required");
}

#[tokio::test]
async fn conversion_uses_commission_in_force_at_click() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_percent("12"))
        .await;
    referral
        .campaign
        .update_fields(json!({ "commissionValue": "1" }))
        .await
        .assert_status(200);

    let response = referral.send_postback(json!({})).await;

    response.assert_json(json!({ "commission": "6.00" }));
}

#[tokio::test]
async fn click_after_edit_uses_new_commission() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_percent("12"))
        .await;
    referral
        .campaign
        .update_fields(json!({ "commissionValue": "1" }))
        .await
        .assert_status(200);
    let later_referral = app.open_referral(&referral.campaign, &referral.link).await;

    let response = later_referral.send_postback(json!({})).await;

    response.assert_json(json!({ "commission": "0.50" }));
}

#[tokio::test]
async fn job_adds_commission_to_pending_earnings_of_link() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral.record_sale().await;

    app.process_conversions().await;

    let response = referral.link.promoter.get("/links").await;
    response.assert_json(json!({ "items": [{ "conversions": 1, "pendingEarnings": "6.00" }] }));
}

#[tokio::test]
async fn worker_announces_conversion_on_promoter_stream() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let mut stream = referral.link.promoter.open_stream().await;
    app.start_workers();

    referral.record_sale().await;
    stream.wait_for_topic("earnings").await;

    let expected = json!({ "pending": "6.00" });
    referral.link.promoter.assert_earnings(expected).await;
}
