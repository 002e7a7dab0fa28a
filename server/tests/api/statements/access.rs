use chrono::TimeDelta;
use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestUser};

use super::{create_url, download_rows};

async fn create_promoter_with_url(app: &TestApp) -> (TestUser, String) {
    let promoter = app.create_promoter().await;
    let url = create_url(&promoter, json!({ "kind": "withdrawals" })).await;
    (promoter, url)
}

async fn assert_download_refused(app: &TestApp, url: &str) {
    let html = app.create_client().get(url).await.assert_status(404).text();
    assert!(html.contains("This download link has expired"), "{html}");
}

#[tokio::test]
async fn url_expires_after_five_minutes() {
    let app = TestApp::start().await;
    let (_, url) = create_promoter_with_url(&app).await;

    app.clock.advance_time(TimeDelta::minutes(5));

    assert_download_refused(&app, &url).await;
}

#[tokio::test]
async fn sign_out_revokes_the_url() {
    let app = TestApp::start().await;
    let (promoter, url) = create_promoter_with_url(&app).await;

    promoter.delete("/auth/session").await.assert_status(204);

    assert_download_refused(&app, &url).await;
}

#[tokio::test]
async fn signature_of_another_url_is_refused() {
    let app = TestApp::start().await;
    let (_, url) = create_promoter_with_url(&app).await;
    let (_, other_url) = create_promoter_with_url(&app).await;

    let (unsigned_url, _) = url.rsplit_once('.').unwrap();
    let (_, other_signature) = other_url.rsplit_once('.').unwrap();

    assert_download_refused(&app, &format!("{unsigned_url}.{other_signature}")).await;
}

#[tokio::test]
async fn statements_hold_no_row_of_another_user() {
    let app = TestApp::start().await;
    app.create_requested_withdrawal().await;
    let other_owner = app.create_brand_owner().await;

    for kind in [
        "promoter_conversions",
        "brand_conversions",
        "withdrawals",
        "fundings",
    ] {
        assert_eq!(
            download_rows(&app, &other_owner, kind).await,
            json!([]),
            "{kind}"
        );
    }
}

#[tokio::test]
async fn campaign_of_another_brand_is_not_found() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let request = json!({ "kind": "brand_conversions", "campaignId": campaign.id });

    let response = app
        .create_brand_owner()
        .await
        .post("/statements", request)
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn link_of_another_promoter_is_not_found() {
    let app = TestApp::start().await;
    let link = app.create_referral(CampaignBuilder::new()).await.link;
    let request = json!({ "kind": "promoter_conversions", "linkId": link.id });

    let response = app
        .create_promoter()
        .await
        .post("/statements", request)
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn brand_statements_need_a_brand() {
    let app = TestApp::start().await;
    let promoter = app.create_promoter().await;

    for kind in ["brand_conversions", "fundings"] {
        promoter
            .post("/statements", json!({ "kind": kind }))
            .await
            .assert_error(403, "brand_required");
    }
}
