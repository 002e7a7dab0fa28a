use reqwest::Method;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp};

#[tokio::test]
async fn owner_routes_are_not_found_for_another_brand() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let other_owner = app.create_brand_owner().await;

    for (method, suffix) in [
        (Method::PATCH, ""),
        (Method::POST, "/publish"),
        (Method::POST, "/pause"),
        (Method::POST, "/archive"),
        (Method::GET, "/stats"),
        (Method::GET, "/promoters"),
    ] {
        let response = other_owner
            .send_json(method, &campaign.build_path(suffix), json!({}))
            .await;

        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn draft_is_not_found_for_another_user() {
    let app = TestApp::start().await;
    let draft = CampaignBuilder::new().create_draft(&app).await;

    let response = app.create_promoter().await.get(&draft.build_path("")).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn draft_stays_private_after_it_is_archived() {
    let app = TestApp::start().await;
    let draft = CampaignBuilder::new().create_draft(&app).await;
    draft.change_status("archive").await.assert_status(200);

    let response = app.create_promoter().await.get(&draft.build_path("")).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn owner_only_fields_are_absent_for_another_user() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new()
        .with_budget_cap("100.00")
        .publish(&app)
        .await;
    let owner_view = campaign.change_status("pause").await.json();
    let promoter = app.create_promoter().await;

    let public_view = promoter.get(&campaign.build_path("")).await.json();

    for field in ["budgetCap", "pauseReason", "totals"] {
        assert!(!owner_view[field].is_null(), "{field}");
        assert_eq!(public_view.get(field), None, "{field}");
    }
}

#[tokio::test]
async fn secret_is_in_no_response_to_a_promoter() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let promoter = app.create_link(&campaign).await.promoter;

    for path in ["/campaigns", &campaign.build_path(""), "/links"] {
        let body = promoter.get(path).await.assert_status(200).text();

        assert!(!body.contains(&campaign.secret), "{path}");
    }
}

#[tokio::test]
async fn owner_lists_only_their_own_campaigns_in_every_status() {
    let app = TestApp::start().await;
    let archived_campaign = CampaignBuilder::new().publish(&app).await;
    archived_campaign
        .change_status("archive")
        .await
        .assert_status(200);
    let owner = &archived_campaign.owner;
    CampaignBuilder::new().with_owner(owner).publish(&app).await;
    CampaignBuilder::new()
        .with_owner(owner)
        .create_draft(&app)
        .await;
    CampaignBuilder::new().publish(&app).await;

    let statuses = owner.collect_field("/me/campaigns?limit=2", "status").await;

    assert_eq!(statuses, ["draft", "active", "archived"]);
}
