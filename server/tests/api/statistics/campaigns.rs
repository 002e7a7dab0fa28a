use chrono::TimeDelta;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestCampaign, TestResponse};

async fn get_stats(app: &TestApp, campaign: &TestCampaign) -> TestResponse {
    app.run_jobs().await;
    campaign
        .owner
        .get(&campaign.build_path("/stats?days=7"))
        .await
}

#[tokio::test]
async fn campaign_without_clicks_has_no_conversion_rate() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().create_draft(&app).await;

    let response = get_stats(&app, &campaign).await;

    response.assert_json(json!({ "totals": { "clicks": 0, "conversionRate": null } }));
}

#[tokio::test]
async fn totals_separate_pending_owed_and_paid_commission() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("10.00"))
        .await;
    let (campaign, link) = (&referral.campaign, &referral.link);
    app.fund_brand(&campaign.owner, "20.00", "USD").await;
    for _ in 0..5 {
        app.create_approved_conversion(campaign, link).await;
    }
    referral.record_sale().await;
    link.promoter.set_payout_email().await;
    link.promoter.create_withdrawal().await;

    let response = get_stats(&app, campaign).await;

    response.assert_json(json!({ "totals": {
        "clicks": 6,
        "conversions": 6,
        "conversionRate": 1.0,
        "pendingConversions": 1,
        "commissionPending": "10.00",
        "commissionOwed": "30.00",
        "commissionPaid": "20.00",
    } }));
}

#[tokio::test]
async fn day_adds_up_every_promoter() {
    let app = TestApp::start().await;
    let campaign = app.create_referral(CampaignBuilder::new()).await.campaign;
    for _ in 0..2 {
        app.create_conversion(&campaign, &app.create_link(&campaign).await)
            .await;
    }
    app.clock.advance_time(TimeDelta::days(1));

    let stats = get_stats(&app, &campaign).await.json();

    assert_eq!(
        stats["days"][5],
        json!({ "day": "2026-06-10", "clicks": 3, "conversions": 2, "earnings": "12.00" })
    );
}

#[tokio::test]
async fn budget_shows_the_approvals_of_this_month_and_everything_pending() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(
            CampaignBuilder::new()
                .with_budget_cap("100")
                .with_hold_days(60),
        )
        .await;
    for _ in 0..2 {
        app.clock.advance_time(TimeDelta::days(14));
        referral.record_approved_sale().await;
        referral.record_sale().await;
    }

    let response = get_stats(&app, &referral.campaign).await;

    response.assert_json(json!({ "budget": {
        "month": "2026-07-01",
        "cap": "100.00",
        "approved": "6.00",
        "pending": "12.00",
    } }));
}
