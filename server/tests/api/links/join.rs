use futures::future::join_all;
use sea_orm::{ConnectionTrait, EntityTrait, PaginatorTrait, TransactionTrait};
use serde_json::json;
use test_support::{CampaignBuilder, TestApp};
use vouchmint::entities::link;

async fn count_links(app: &TestApp) -> u64 {
    link::Entity::find().count(&app.state.db).await.unwrap()
}

#[tokio::test]
async fn acceptance_4_joining_twice_gives_one_link() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let first_link = app.create_link(&campaign).await;

    let second_link = app.join_campaign(&campaign, &first_link.promoter).await;

    assert_eq!(second_link.code, first_link.code);
    assert_eq!(count_links(&app).await, 1);
}

#[tokio::test]
async fn simultaneous_joins_give_one_link() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let promoter = app.create_promoter().await;

    let links = join_all((0..20).map(|_| app.join_campaign(&campaign, &promoter))).await;

    assert!(links.iter().all(|link| link.code == links[0].code));
    assert_eq!(count_links(&app).await, 1);
}

#[tokio::test]
async fn new_link_has_a_url_and_zero_totals() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let promoter = app.create_promoter().await;

    let response = promoter.post_empty(&campaign.build_path("/join")).await;

    let path = format!("/r/{}", response.json()["code"].as_str().unwrap());
    response.assert_json(json!({
        "url": app.state.config.build_public_url(&path),
        "campaignId": campaign.id,
        "campaign": { "commissionValue": "12", "brand": { "name": "Test Brand" } },
        "promoterId": promoter.user_id,
        "clicks": 0,
        "conversions": 0,
        "pendingEarnings": "0.00",
        "approvedEarnings": "0.00",
    }));
}

#[tokio::test]
async fn campaign_names_only_the_link_of_the_caller() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;
    let other_promoter = app.create_promoter().await;
    let path = campaign.build_path("");

    link.promoter
        .get(&path)
        .await
        .assert_json(json!({ "linkId": link.id }));
    other_promoter
        .get(&path)
        .await
        .assert_json(json!({ "linkId": null }));
}

#[tokio::test]
async fn draft_cannot_be_joined() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().create_draft(&app).await;
    let promoter = app.create_promoter().await;

    let response = promoter.post_empty(&campaign.build_path("/join")).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn paused_or_archived_campaign_cannot_be_joined() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let promoter = app.create_promoter().await;

    for action in ["pause", "archive"] {
        campaign.change_status(action).await.assert_status(200);

        let response = promoter.post_empty(&campaign.build_path("/join")).await;

        response.assert_error(409, "campaign_not_active");
    }
}

#[tokio::test]
async fn existing_link_is_returned_while_the_campaign_is_paused() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;
    campaign.change_status("pause").await.assert_status(200);

    let returned_link = app.join_campaign(&campaign, &link.promoter).await;

    assert_eq!(returned_link.id, link.id);
}

#[tokio::test]
async fn joining_needs_the_promoter_role() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;

    let response = campaign
        .owner
        .post_empty(&campaign.build_path("/join"))
        .await;

    response.assert_error(403, "promoter_role_required");
}

#[tokio::test]
async fn campaign_that_is_being_archived_gets_no_link() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let promoter = app.create_promoter().await;
    let change = app.state.db.begin().await.unwrap();
    change
        .execute_unprepared("UPDATE campaigns SET status = 'archived'")
        .await
        .unwrap();

    let request =
        tokio::spawn(async move { promoter.post_empty(&campaign.build_path("/join")).await });
    app.wait_for_blocked_query().await;
    change.commit().await.unwrap();

    request
        .await
        .unwrap()
        .assert_error(409, "campaign_not_active");
}
