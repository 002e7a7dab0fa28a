use serde_json::json;
use test_support::{CampaignBuilder, TestApp, assert_json_includes};

#[tokio::test]
async fn status_filter_selects_conversions() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let pending_id = referral.record_sale().await;
    referral.record_approved_sale().await;

    let response = referral
        .campaign
        .owner
        .get(&referral.campaign.build_path("/conversions?status=pending"))
        .await;

    response.assert_json(json!({ "items": [{ "id": pending_id }] }));
}

#[tokio::test]
async fn pages_follow_creation_order_across_statuses() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let promoter = &referral.link.promoter;
    let first_id = referral.record_sale().await;
    let second_id = referral.record_approved_sale().await;
    let third_id = referral.record_sale().await;

    let first_page = promoter.get("/conversions?limit=2").await.json();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = promoter
        .get(&format!("/conversions?limit=2&cursor={cursor}"))
        .await;

    assert_json_includes(
        &first_page["items"],
        &json!([{ "id": third_id }, { "id": second_id }]),
    );
    second_page.assert_json(json!({ "items": [{ "id": first_id }], "nextCursor": null }));
}

#[tokio::test]
async fn promoter_does_not_see_order_ref() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral
        .send_postback(json!({ "orderRef": "ORDER-1" }))
        .await
        .assert_status(201);

    let response = referral.link.promoter.get("/conversions").await;

    response.assert_json(json!({ "items": [{ "commission": "6.00" }] }));
    assert!(!response.text().contains("ORDER-1"));
}

#[tokio::test]
async fn brand_sees_promoter_name_and_no_email() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    referral.record_sale().await;

    let conversions = referral.list_conversions().await;

    assert_eq!(conversions[0]["promoterName"], "Test Promoter");
    assert!(!conversions.to_string().contains('@'));
}

#[tokio::test]
async fn promoter_list_excludes_other_promoters() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral.record_sale().await;

    app.create_promoter()
        .await
        .get("/conversions")
        .await
        .assert_json(json!({ "items": [] }));
}

#[tokio::test]
async fn link_filter_excludes_other_links() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let promoter = &referral.link.promoter;
    let other_campaign = CampaignBuilder::new().publish(&app).await;
    let other_link = app.join_campaign(&other_campaign, promoter).await;
    referral.record_sale().await;
    let conversion_id = app.create_conversion(&other_campaign, &other_link).await;

    let response = promoter
        .get(&format!("/conversions?linkId={}", other_link.id))
        .await;

    response.assert_json(json!({ "items": [{ "id": conversion_id }] }));
}

#[tokio::test]
async fn link_of_other_promoter_is_not_found() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let path = format!("/conversions?linkId={}", referral.link.id);

    app.create_promoter()
        .await
        .get(&path)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn campaign_of_other_brand_is_not_found() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    let path = referral.campaign.build_path("/conversions");

    app.create_brand_owner()
        .await
        .get(&path)
        .await
        .assert_error(404, "not_found");
}
