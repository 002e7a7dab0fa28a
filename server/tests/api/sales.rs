use futures::future::join_all;
use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp, TestReferral, TestResponse};
use uuid::Uuid;

async fn create_code_referral(app: &TestApp) -> TestReferral {
    app.create_referral(CampaignBuilder::new().with_link_codes())
        .await
}

fn build_sale(referral: &TestReferral) -> Value {
    json!({ "requestId": Uuid::new_v4(), "linkCode": referral.link.code, "saleAmount": "50" })
}

async fn send_sale(referral: &TestReferral, path_suffix: &str, sale: Value) -> TestResponse {
    referral
        .campaign
        .owner
        .post(&referral.campaign.build_path(path_suffix), sale)
        .await
}

#[tokio::test]
async fn preview_shows_promoter_and_commission() {
    let app = TestApp::start().await;
    let referral = create_code_referral(&app).await;

    let response = send_sale(&referral, "/sales/preview", build_sale(&referral)).await;

    response.assert_json(json!({ "promoterName": "Test Promoter", "commission": "6.00" }));
}

#[tokio::test]
async fn preview_records_nothing() {
    let app = TestApp::start().await;
    let referral = create_code_referral(&app).await;

    send_sale(&referral, "/sales/preview", build_sale(&referral))
        .await
        .assert_status(200);

    assert_eq!(referral.list_conversions().await, json!([]));
}

#[tokio::test]
async fn sale_is_credited_to_owner_of_code() {
    let app = TestApp::start().await;
    let referral = create_code_referral(&app).await;

    let response = send_sale(&referral, "/sales", build_sale(&referral)).await;

    response
        .assert_json(json!({ "linkId": referral.link.id, "commission": "6.00", "source": "app" }));
}

#[tokio::test]
async fn repeated_request_records_one_sale() {
    let app = TestApp::start().await;
    let referral = create_code_referral(&app).await;
    let sale = build_sale(&referral);

    let responses = join_all((0..2).map(|_| send_sale(&referral, "/sales", sale.clone()))).await;

    assert_eq!(responses[0].get_id(), responses[1].get_id());
}

#[tokio::test]
async fn unknown_code_is_field_error() {
    let app = TestApp::start().await;
    let referral = create_code_referral(&app).await;

    let mut sale = build_sale(&referral);
    sale["linkCode"] = json!("22222222");

    send_sale(&referral, "/sales", sale)
        .await
        .assert_field_error("linkCode");
}

#[tokio::test]
async fn campaign_without_link_codes_refuses_sale() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    send_sale(&referral, "/sales", build_sale(&referral))
        .await
        .assert_error(409, "link_codes_not_accepted");
}

#[tokio::test]
async fn other_brand_cannot_record_or_preview_sale() {
    let app = TestApp::start().await;
    let referral = create_code_referral(&app).await;

    let other_owner = app.create_brand_owner().await;

    for path_suffix in ["/sales", "/sales/preview"] {
        let path = referral.campaign.build_path(path_suffix);
        other_owner
            .post(&path, build_sale(&referral))
            .await
            .assert_error(404, "not_found");
    }
}
