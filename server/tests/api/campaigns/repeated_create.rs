use futures::future::join_all;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestCampaign, TestResponse};

use super::build_non_default_fields;

const REQUEST_ID: &str = "7b0c5a52-3f0e-4c1d-9a55-2f6d1c8e4b70";

fn create_builder() -> CampaignBuilder {
    CampaignBuilder::new().with_field("requestId", REQUEST_ID)
}

async fn repeat_request(campaign: &TestCampaign, builder: CampaignBuilder) -> TestResponse {
    let request = builder.build_request();
    campaign.owner.post("/campaigns", request).await
}

#[tokio::test]
async fn simultaneous_requests_with_one_request_id_create_one_draft() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    let drafts =
        join_all((0..5).map(|_| create_builder().with_owner(&owner).create_draft(&app))).await;

    let campaign_ids = owner.collect_field("/me/campaigns", "id").await;
    for draft in drafts {
        assert_eq!(campaign_ids, [json!(draft.id)]);
    }
}

#[tokio::test]
async fn repeat_stores_every_edited_field() {
    let app = TestApp::start().await;
    let draft = create_builder().create_draft(&app).await;
    let mut request = build_non_default_fields();
    request["requestId"] = REQUEST_ID.into();

    draft
        .owner
        .post("/campaigns", request)
        .await
        .assert_status(201);

    let response = draft.owner.get(&draft.build_path("")).await;
    response.assert_json(build_non_default_fields());
}

#[tokio::test]
async fn repeat_clears_a_field_that_it_omits() {
    let app = TestApp::start().await;
    let draft = create_builder()
        .with_budget_cap("100")
        .create_draft(&app)
        .await;

    let response = repeat_request(&draft, create_builder()).await;

    response.assert_json(json!({ "id": draft.id, "budgetCap": null }));
}

#[tokio::test]
async fn repeat_keeps_the_secret() {
    let app = TestApp::start().await;
    let draft = create_builder().create_draft(&app).await;

    repeat_request(&draft, create_builder())
        .await
        .assert_status(201);

    let response = draft.owner.get(&draft.build_path("/setup")).await;
    response.assert_json(json!({ "secret": draft.secret }));
}

#[tokio::test]
async fn repeat_cannot_change_the_currency_after_publication() {
    let app = TestApp::start().await;
    let campaign = create_builder().publish(&app).await;

    let response = repeat_request(&campaign, create_builder().with_currency("EUR")).await;

    response.assert_field_error("currency");
}

#[tokio::test]
async fn repeat_cannot_edit_an_archived_campaign() {
    let app = TestApp::start().await;
    let draft = create_builder().create_draft(&app).await;
    draft.change_status("archive").await.assert_status(200);

    let response = repeat_request(&draft, create_builder()).await;

    response.assert_error(409, "campaign_archived");
}

#[tokio::test]
async fn request_id_of_another_brand_creates_a_new_campaign() {
    let app = TestApp::start().await;
    let draft = create_builder().create_draft(&app).await;

    let other_draft = create_builder().create_draft(&app).await;

    assert_ne!(other_draft.id, draft.id);
}
