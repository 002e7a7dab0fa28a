use chrono::TimeDelta;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestLink, TestResponse, assert_json_includes};

async fn get_stats(app: &TestApp, link: &TestLink, query: &str) -> TestResponse {
    app.run_jobs().await;
    link.promoter
        .get(&format!("/links/{}/stats{query}", link.id))
        .await
}

#[tokio::test]
async fn period_has_a_point_for_every_day() {
    let app = TestApp::start().await;
    let link = app.create_referral(CampaignBuilder::new()).await.link;

    for (query, expected_count) in [("?days=7", 7), ("", 30), ("?days=90", 90)] {
        let stats = get_stats(&app, &link, query).await.json();

        let days = stats["days"].as_array().unwrap();
        assert_eq!(days.len(), expected_count);
        assert_json_includes(
            &days[0],
            &json!({ "clicks": 0, "conversions": 0, "earnings": "0.00" }),
        );
        assert_json_includes(
            &days[expected_count - 1],
            &json!({ "day": "2026-06-10", "clicks": 1 }),
        );
    }
}

#[tokio::test]
async fn other_period_is_refused() {
    let app = TestApp::start().await;
    let link = app.create_referral(CampaignBuilder::new()).await.link;

    for query in ["?days=0", "?days=8", "?days=-7"] {
        get_stats(&app, &link, query)
            .await
            .assert_field_error("days");
    }
}

#[tokio::test]
async fn days_change_at_midnight_utc() {
    let app = TestApp::start().await;
    let link = app
        .create_link(&CampaignBuilder::new().publish(&app).await)
        .await;
    for time in ["2026-06-10T23:59:59.999999Z", "2026-06-11T00:00:00Z"] {
        app.clock.freeze_at(time.parse().unwrap());
        app.create_click(&link).await;
    }

    let stats = get_stats(&app, &link, "?days=7").await.json();

    assert_json_includes(
        &stats["days"][5],
        &json!({ "day": "2026-06-10", "clicks": 1 }),
    );
    assert_json_includes(
        &stats["days"][6],
        &json!({ "day": "2026-06-11", "clicks": 1 }),
    );
}

#[tokio::test]
async fn totals_cover_only_the_period() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral.record_sale().await;
    app.clock.advance_time(TimeDelta::days(1));
    app.create_click(&referral.link).await;
    app.create_conversion(&referral.campaign, &referral.link)
        .await;
    app.clock.advance_time(TimeDelta::days(6));

    let response = get_stats(&app, &referral.link, "?days=7").await;

    response.assert_json(
        json!({ "clicks": 2, "conversions": 1, "conversionRate": 0.5, "earnings": "6.00" }),
    );
}

#[tokio::test]
async fn channels_are_ordered_by_earnings() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    app.create_click(&referral.link).await;
    let click_id = app
        .open_link(&referral.link, "?c=TikTok")
        .await
        .get_click_id();
    referral
        .send_postback(json!({ "clickId": click_id }))
        .await
        .assert_status(201);

    let response = get_stats(&app, &referral.link, "").await;

    response.assert_json(json!({ "channels": [
        { "channel": "tiktok", "clicks": 1, "conversions": 1, "earnings": "6.00" },
        { "channel": "direct", "clicks": 2, "conversions": 0, "earnings": "0.00" },
    ] }));
}

#[tokio::test]
async fn unknown_channel_is_direct() {
    let app = TestApp::start().await;
    let link = app
        .create_link(&CampaignBuilder::new().publish(&app).await)
        .await;
    for query in ["?c=billboard", "?c=", "?c=code"] {
        app.open_link(&link, query).await.assert_status(302);
    }

    let response = get_stats(&app, &link, "").await;

    response.assert_json(json!({ "channels": [{ "channel": "direct", "clicks": 3 }] }));
}

#[tokio::test]
async fn link_separates_pending_from_approved_earnings() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral.record_approved_sale().await;
    referral.record_sale().await;
    referral.record_sale().await;
    app.run_jobs().await;

    let response = referral.link.promoter.get("/links").await;

    response.assert_json(json!({ "items": [
        { "conversions": 3, "pendingEarnings": "12.00", "approvedEarnings": "6.00" },
    ] }));
}

#[tokio::test]
async fn summary_keeps_the_earnings_of_each_currency_apart() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;
    for (amount, currency) in [("8", "USD"), ("500", "JPY"), ("1.50", "USD")] {
        let campaign = CampaignBuilder::new()
            .with_fixed(amount)
            .with_currency(currency)
            .publish(&app)
            .await;
        let link = app.join_campaign(&campaign, &promoter).await;
        app.create_conversion(&campaign, &link).await;
    }

    let response = promoter.get("/links/summary").await;

    response.assert_json(json!({ "earnedToday": [
        { "amount": "500", "currency": "JPY" },
        { "amount": "9.50", "currency": "USD" },
    ] }));
}
