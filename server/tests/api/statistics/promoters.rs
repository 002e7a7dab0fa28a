use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestCampaign};

/// Returns the link code of a new promoter with these results.
async fn add_promoter(
    app: &TestApp,
    campaign: &TestCampaign,
    click_count: usize,
    sale_amounts: &[&str],
) -> String {
    let link = app.create_link(campaign).await;
    let referral = app.open_referral(campaign, &link).await;
    for _ in 1..click_count {
        app.create_click(&link).await;
    }
    for amount in sale_amounts {
        referral
            .send_postback(json!({ "saleAmount": amount }))
            .await
            .assert_status(201);
    }
    link.code
}

async fn list_codes(campaign: &TestCampaign, sort: &str) -> Vec<Value> {
    let path = campaign.build_path(&format!("/promoters?limit=1&sort={sort}"));
    campaign.owner.collect_field(&path, "linkCode").await
}

#[tokio::test]
async fn promoters_are_ranked_by_the_requested_column() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let most_earnings: &str = &add_promoter(&app, &campaign, 2, &["900"]).await;
    let most_conversions: &str = &add_promoter(&app, &campaign, 1, &["10", "10"]).await;
    let most_clicks: &str = &add_promoter(&app, &campaign, 3, &[]).await;
    app.run_jobs().await;

    for (sort, expected_codes) in [
        ("earnings", [most_earnings, most_conversions, most_clicks]),
        (
            "conversions",
            [most_conversions, most_earnings, most_clicks],
        ),
        ("clicks", [most_clicks, most_earnings, most_conversions]),
    ] {
        assert_eq!(list_codes(&campaign, sort).await, expected_codes, "{sort}");
    }
}

#[tokio::test]
async fn promoters_without_results_are_listed_newest_first() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let mut expected_codes = Vec::new();
    for _ in 0..3 {
        expected_codes.insert(0, app.create_link(&campaign).await.code);
    }

    for sort in ["earnings", "conversions", "clicks"] {
        assert_eq!(list_codes(&campaign, sort).await, expected_codes, "{sort}");
    }
}

#[tokio::test]
async fn brand_sees_the_display_name_and_no_email_address() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral.record_sale().await;
    app.run_jobs().await;

    let response = referral
        .campaign
        .owner
        .get(&referral.campaign.build_path("/promoters"))
        .await;

    let expected_items = json!([{
        "linkId": referral.link.id,
        "linkCode": referral.link.code,
        "promoterName": "Test Promoter",
        "clicks": 1,
        "conversions": 1,
        "currency": "USD",
        "earnings": "6.00",
    }]);
    assert_eq!(response.json()["items"], expected_items);
}
