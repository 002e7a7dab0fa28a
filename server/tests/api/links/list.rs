use chrono::TimeDelta;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp};

#[tokio::test]
async fn links_are_paginated_newest_first() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;
    let mut expected_codes = Vec::new();
    for _ in 0..3 {
        let campaign = CampaignBuilder::new().publish(&app).await;
        expected_codes.insert(0, app.join_campaign(&campaign, &promoter).await.code);
    }

    let codes = promoter.collect_field("/links?limit=2", "code").await;

    assert_eq!(codes, expected_codes);
}

#[tokio::test]
async fn list_has_only_the_links_of_the_caller() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;
    app.create_link(&campaign).await;

    let response = link.promoter.get("/links").await;

    response.assert_json(json!({ "items": [{ "id": link.id }] }));
}

#[tokio::test]
async fn link_of_another_user_is_not_found() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;
    let other_promoter = app.create_promoter().await;

    for path in [
        format!("/links/{}", link.id),
        format!("/links/{}/stats", link.id),
    ] {
        link.promoter.get(&path).await.assert_status(200);
        other_promoter
            .get(&path)
            .await
            .assert_error(404, "not_found");
        campaign
            .owner
            .get(&path)
            .await
            .assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn link_reports_that_its_campaign_is_paused() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;

    campaign.change_status("pause").await.assert_status(200);

    let response = link.promoter.get("/links").await;
    response.assert_json(json!({ "items": [{ "campaign": { "status": "paused" } }] }));
}

#[tokio::test]
async fn summary_counts_a_link_only_while_its_campaign_is_active() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;

    for (action, expected_count) in [("pause", 0), ("publish", 1), ("archive", 0)] {
        campaign.change_status(action).await.assert_status(200);

        let response = link.promoter.get("/links/summary").await;

        response.assert_json(json!({ "activeLinkCount": expected_count }));
    }
}

#[tokio::test]
async fn summary_adds_up_the_clicks_of_today_on_every_link() {
    let app = TestApp::start().await;
    let link = app
        .create_link(&CampaignBuilder::new().publish(&app).await)
        .await;
    let other_campaign = CampaignBuilder::new().publish(&app).await;
    let other_link = app.join_campaign(&other_campaign, &link.promoter).await;
    app.create_click(&link).await;
    app.clock.advance_time(TimeDelta::days(1));
    app.create_click(&link).await;
    app.create_click(&other_link).await;
    app.run_jobs().await;

    let response = link.promoter.get("/links/summary").await;

    response.assert_json(json!({ "clicksToday": 2, "earnedToday": [] }));
}
