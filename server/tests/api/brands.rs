use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestResponse};

async fn create_brand(brand: Value) -> TestResponse {
    let app = TestApp::start().await;
    app.create_user().await.post("/brands", brand).await
}

#[tokio::test]
async fn new_brand_has_no_plan_whatever_the_request_claims() {
    let brand = json!({ "name": "Cafe", "category": "local", "planStatus": "active" });

    let response = create_brand(brand).await;

    response
        .assert_status(201)
        .assert_json(json!({ "planStatus": "none", "planRenewsAt": null }));
}

#[tokio::test]
async fn website_without_a_scheme_gets_https() {
    let brand = json!({ "name": "Shop", "website": " shop.example/p ", "category": "product" });

    create_brand(brand)
        .await
        .assert_json(json!({ "website": "https://shop.example/p" }));
}

#[tokio::test]
async fn local_business_needs_no_website() {
    let brand = json!({ "name": "Cafe", "website": "", "category": "local" });

    create_brand(brand)
        .await
        .assert_json(json!({ "website": null }));
}

#[tokio::test]
async fn other_categories_need_a_website() {
    let brand = json!({ "name": "Shop", "category": "product" });

    create_brand(brand).await.assert_field_error("website");
}

#[tokio::test]
async fn account_has_one_brand() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    let response = owner
        .post("/brands", json!({ "name": "Cafe", "category": "local" }))
        .await;

    response.assert_error(409, "brand_exists");
}

#[tokio::test]
async fn own_brand_is_not_found_before_it_is_created() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;

    promoter
        .get("/me/brand")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn switching_to_promoter_keeps_the_brand_and_its_plan() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    owner
        .patch("/me", json!({ "roles": ["promoter"] }))
        .await
        .assert_status(200);

    owner
        .get("/me/brand")
        .await
        .assert_json(json!({ "id": owner.brand_id, "planStatus": "active" }));
}

#[tokio::test]
async fn campaign_keeps_converting_while_its_owner_is_only_a_promoter() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let owner = &referral.campaign.owner;

    owner
        .patch("/me", json!({ "roles": ["promoter"] }))
        .await
        .assert_status(200);

    referral.send_postback(json!({})).await.assert_status(201);
}

#[tokio::test]
async fn update_keeps_absent_fields() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    let response = owner.patch("/me/brand", json!({ "name": "Renamed" })).await;

    response.assert_json(json!({ "name": "Renamed", "website": "https://shop.example/" }));
}

#[tokio::test]
async fn update_cannot_remove_a_required_website() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;

    let response = owner.patch("/me/brand", json!({ "website": null })).await;

    response.assert_field_error("website");
}

#[tokio::test]
async fn other_users_see_only_public_details() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let promoter = app.create_promoter().await;

    let response = promoter.get(&format!("/brands/{}", owner.brand_id)).await;

    let expected_brand = json!({
        "id": owner.brand_id,
        "name": "Test Brand",
        "website": "https://shop.example/",
        "category": "product",
        "logoUrl": null,
    });
    assert_eq!(response.json(), expected_brand);
}
