use chrono::TimeDelta;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestCampaign, assert_json_includes};

async fn create_campaign_with_expired_plan(app: &TestApp) -> TestCampaign {
    let owner = app.create_brand_owner_without_plan().await;
    app.run_command(&["plan", "activate", &owner.email, "--days", "1"])
        .await
        .unwrap();
    let campaign = CampaignBuilder::new().with_owner(&owner).publish(app).await;
    app.clock.advance_time(TimeDelta::days(9));
    app.run_jobs().await;
    campaign
}

#[tokio::test]
async fn pause_stores_its_reason() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;

    let response = campaign.change_status("pause").await;

    response.assert_json(json!({ "status": "paused", "pauseReason": "manual" }));
}

#[tokio::test]
async fn resumed_campaign_keeps_its_first_publication_time() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let paused_campaign = campaign.change_status("pause").await.json();

    let response = campaign.change_status("publish").await;

    response.assert_json(json!({
        "status": "active",
        "pauseReason": null,
        "publishedAt": paused_campaign["publishedAt"].as_str().unwrap(),
    }));
}

#[tokio::test]
async fn draft_cannot_be_paused() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().create_draft(&app).await;

    let response = campaign.change_status("pause").await;

    response.assert_error(409, "campaign_not_active");
}

#[tokio::test]
async fn campaign_in_any_status_can_be_archived() {
    let app = TestApp::start().await;

    for earlier_actions in [vec![], vec!["publish"], vec!["publish", "pause"]] {
        let campaign = CampaignBuilder::new().create_draft(&app).await;
        for action in earlier_actions {
            campaign.change_status(action).await.assert_status(200);
        }

        let response = campaign.change_status("archive").await;

        response.assert_json(json!({ "status": "archived" }));
    }
}

#[tokio::test]
async fn archiving_is_final() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    campaign.change_status("archive").await.assert_status(200);

    for action in ["publish", "pause"] {
        campaign
            .change_status(action)
            .await
            .assert_error(409, "campaign_archived");
    }
}

#[tokio::test]
async fn repeated_status_change_notifies_the_promoter_once() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;

    for (action, kind) in [
        ("pause", "campaign_paused"),
        ("archive", "campaign_archived"),
    ] {
        campaign.change_status(action).await.assert_status(200);
        campaign.change_status(action).await.assert_status(200);

        let notifications = link.promoter.list_notifications(kind).await;
        assert_json_includes(&notifications, &json!([{ "campaignId": campaign.id }]));
    }
}

#[tokio::test]
async fn expired_plan_cannot_publish() {
    let app = TestApp::start().await;
    let campaign = create_campaign_with_expired_plan(&app).await;

    let response = campaign.change_status("publish").await;

    response.assert_error(403, "plan_required");
}

#[tokio::test]
async fn campaign_stays_paused_after_an_expired_plan_is_renewed() {
    let app = TestApp::start().await;
    let campaign = create_campaign_with_expired_plan(&app).await;

    app.run_command(&["plan", "activate", &campaign.owner.email, "--days", "30"])
        .await
        .unwrap();

    let response = campaign.owner.get(&campaign.build_path("")).await;
    response.assert_json(json!({ "status": "paused", "pauseReason": "plan_expired" }));
}
