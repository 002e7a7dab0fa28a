use serde_json::json;
use test_support::{CampaignBuilder, TestApp, assert_json_includes};

use super::build_non_default_fields;

#[tokio::test]
async fn every_field_of_a_draft_can_change() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().create_draft(&app).await;
    let changes = build_non_default_fields();

    let response = campaign.update_fields(changes.clone()).await;

    response.assert_json(changes);
}

#[tokio::test]
async fn absent_fields_keep_their_values() {
    let app = TestApp::start().await;
    let builder = CampaignBuilder::new()
        .with_budget_cap("100")
        .with_field("terms", "No paid search");
    let campaign = builder.publish(&app).await;
    let expected = campaign.owner.get(&campaign.build_path("")).await.json();

    let response = campaign.update_fields(json!({})).await;

    assert_eq!(response.json(), expected);
}

#[tokio::test]
async fn null_clears_the_optional_fields() {
    let app = TestApp::start().await;
    let builder = CampaignBuilder::new()
        .with_link_codes()
        .with_budget_cap("100")
        .with_field("terms", "No paid search");
    let campaign = builder.publish(&app).await;
    let changes = json!({ "terms": null, "destinationUrl": null, "budgetCap": null });

    let response = campaign.update_fields(changes.clone()).await;

    response.assert_json(changes);
}

#[tokio::test]
async fn campaign_without_a_destination_must_keep_link_codes() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().with_offer_page().publish(&app).await;

    let response = campaign
        .update_fields(json!({ "acceptsLinkCodes": false }))
        .await;

    response.assert_field_error("destinationUrl");
}

#[tokio::test]
async fn stored_commission_must_fit_a_new_currency_or_type() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new()
        .with_fixed("120.50")
        .create_draft(&app)
        .await;

    for changes in [
        json!({ "currency": "JPY" }),
        json!({ "commissionType": "percent" }),
    ] {
        campaign
            .update_fields(changes)
            .await
            .assert_field_error("commissionValue");
    }
}

#[tokio::test]
async fn currency_and_commission_type_are_fixed_at_first_publication() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    campaign.change_status("pause").await.assert_status(200);

    for (field, value) in [("currency", "EUR"), ("commissionType", "fixed")] {
        campaign
            .update_fields(json!({ field: value }))
            .await
            .assert_field_error(field);
    }
}

#[tokio::test]
async fn fixed_fields_can_be_sent_unchanged() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;

    let response = campaign
        .update_fields(json!({ "currency": "USD", "commissionType": "percent" }))
        .await;

    response.assert_status(200);
}

#[tokio::test]
async fn archived_campaign_cannot_be_edited() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    campaign.change_status("archive").await.assert_status(200);

    let response = campaign
        .update_fields(json!({ "title": "New title" }))
        .await;

    response.assert_error(409, "campaign_archived");
}

#[tokio::test]
async fn promoter_is_notified_of_a_new_commission() {
    let app = TestApp::start().await;

    for (builder, expected) in [
        (
            CampaignBuilder::new().with_percent("12"),
            json!([{ "percent": "15" }]),
        ),
        (
            CampaignBuilder::new().with_fixed("8"),
            json!([{ "amount": "15.00" }]),
        ),
    ] {
        let campaign = builder.publish(&app).await;
        let promoter = app.create_link(&campaign).await.promoter;

        campaign
            .update_fields(json!({ "commissionValue": "15" }))
            .await
            .assert_status(200);

        assert_json_includes(
            &promoter.list_notifications("commission_changed").await,
            &expected,
        );
    }
}

#[tokio::test]
async fn edit_that_keeps_the_commission_sends_no_notification() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new()
        .with_percent("12")
        .publish(&app)
        .await;
    let promoter = app.create_link(&campaign).await.promoter;

    campaign
        .update_fields(json!({ "title": "New title", "commissionValue": "12.00" }))
        .await
        .assert_status(200);

    promoter
        .get("/notifications")
        .await
        .assert_json(json!({ "items": [] }));
}
