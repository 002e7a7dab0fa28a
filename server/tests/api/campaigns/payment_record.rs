use chrono::TimeDelta;
use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestCampaign, TestReferral, assert_json_includes};

/// Runs the jobs, and returns the record that a promoter sees before joining.
async fn get_record(app: &TestApp, campaign: &TestCampaign) -> Value {
    app.run_jobs().await;
    let promoter = app.create_promoter().await;
    promoter.get(&campaign.build_path("")).await.json()["paymentRecord"].take()
}

async fn is_funded(app: &TestApp, campaign: &TestCampaign) -> bool {
    get_record(app, campaign).await["isFunded"]
        .as_bool()
        .unwrap()
}

async fn decide_sales(referral: &TestReferral, approved_count: usize, rejected_count: usize) {
    for _ in 0..approved_count {
        referral.record_approved_sale().await;
    }
    for _ in 0..rejected_count {
        let conversion_id = referral.record_sale().await;
        let owner = &referral.campaign.owner;
        owner
            .reject_conversion(conversion_id, "Cancelled")
            .await
            .assert_status(200);
    }
}

#[track_caller]
fn assert_unrated(record: &Value) {
    assert_json_includes(
        record,
        &json!({ "approvalRate": null, "earningsPer100Clicks": null }),
    );
}

#[tokio::test]
async fn nine_decided_conversions_give_no_rates() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    decide_sales(&referral, 8, 1).await;
    referral.record_sale().await;

    assert_unrated(&get_record(&app, &referral.campaign).await);
}

#[tokio::test]
async fn ten_decided_conversions_give_both_rates() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("1.00"))
        .await;
    app.create_click(&referral.link).await;
    app.create_click(&referral.link).await;
    app.run_jobs().await;

    decide_sales(&referral, 8, 2).await;

    assert_json_includes(
        &get_record(&app, &referral.campaign).await,
        &json!({ "approvalRate": 0.8, "earningsPer100Clicks": "266.67" }),
    );
}

#[tokio::test]
async fn sales_by_code_give_no_earnings_per_click() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_link_codes().with_hold_days(0))
        .await;
    app.clock.advance_time(TimeDelta::days(90));
    for _ in 0..10 {
        let overrides = json!({ "clickId": null, "linkCode": referral.link.code });
        referral.send_postback(overrides).await.assert_status(201);
    }

    assert_json_includes(
        &get_record(&app, &referral.campaign).await,
        &json!({ "approvalRate": 1.0, "earningsPer100Clicks": null }),
    );
}

#[tokio::test]
async fn record_covers_90_days() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    decide_sales(&referral, 10, 0).await;

    app.clock.advance_time(TimeDelta::days(89));
    assert_eq!(
        get_record(&app, &referral.campaign).await["approvalRate"],
        1.0
    );

    app.clock.advance_time(TimeDelta::days(1));
    assert_unrated(&get_record(&app, &referral.campaign).await);
}

#[tokio::test]
async fn link_of_the_owner_is_left_out() {
    let app = TestApp::start().await;
    let referral = app
        .create_referral(CampaignBuilder::new().with_fixed("1.00"))
        .await;
    let campaign = &referral.campaign;
    decide_sales(&referral, 5, 5).await;
    campaign
        .owner
        .patch("/me", json!({ "roles": ["brand", "promoter"] }))
        .await
        .assert_status(200);
    let own_link = app.join_campaign(campaign, &campaign.owner).await;

    app.create_approved_conversion(campaign, &own_link).await;

    assert_json_includes(
        &get_record(&app, campaign).await,
        &json!({ "approvalRate": 0.5, "earningsPer100Clicks": "500.00" }),
    );
}

#[tokio::test]
async fn funds_must_cover_pending_commission_and_one_more() {
    let app = TestApp::start().await;

    for builder in [
        CampaignBuilder::new().with_fixed("6.00"),
        CampaignBuilder::new().with_percent("12"),
    ] {
        let referral = app.create_referral(builder).await;
        let campaign = &referral.campaign;
        referral.record_sale().await;

        app.fund_brand(&campaign.owner, "11.99", "USD").await;
        assert!(!is_funded(&app, campaign).await);

        app.fund_brand(&campaign.owner, "0.01", "USD").await;
        assert!(is_funded(&app, campaign).await);
    }
}

#[tokio::test]
async fn percent_campaign_without_sales_needs_the_commission_on_a_sale_of_100() {
    let app = TestApp::start().await;

    for (amount, expected) in [("11.99", false), ("12.00", true)] {
        let campaign = CampaignBuilder::new()
            .with_percent("12")
            .publish(&app)
            .await;
        app.fund_brand(&campaign.owner, amount, "USD").await;

        assert_eq!(is_funded(&app, &campaign).await, expected);
    }
}

#[tokio::test]
async fn funds_in_another_currency_do_not_count() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;

    app.fund_brand(&campaign.owner, "1000.00", "EUR").await;

    assert!(!is_funded(&app, &campaign).await);
}

#[tokio::test]
async fn commission_awaiting_funds_on_another_campaign_counts() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new()
        .with_fixed("1.00")
        .publish(&app)
        .await;
    app.fund_brand(&campaign.owner, "10.00", "USD").await;
    let other_builder = CampaignBuilder::new()
        .with_owner(&campaign.owner)
        .with_fixed("50.00");

    app.create_referral(other_builder)
        .await
        .record_approved_sale()
        .await;

    assert!(!is_funded(&app, &campaign).await);
}
