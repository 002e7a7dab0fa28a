use serde_json::json;
use test_support::{CampaignBuilder, TestApp, TestLink, TestResponse, wait_until};

use super::{create_default_link, get_click_count};

/// Returns the redirect's target, with `CODE` and `ID` in place of the tracking values.
#[track_caller]
fn get_location(response: &TestResponse, link: &TestLink) -> String {
    let click_id = response.get_click_id();
    response
        .get_header("location")
        .replace(&click_id, "ID")
        .replace(&link.code, "CODE")
}

#[tokio::test]
async fn acceptance_5_opening_a_link_redirects_and_counts_a_click() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;
    app.start_workers();

    let response = app.open_link(&link, "").await;

    assert_eq!(
        get_location(&response, &link),
        "https://shop.example/p?ref=CODE&rclid=ID"
    );
    wait_until(async || link.promoter.collect_field("/links", "clicks").await == [1]).await;
}

#[tokio::test]
async fn redirect_cannot_be_cached() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    let response = app.open_link(&link, "").await;

    assert_eq!(
        response.assert_status(302).get_header("cache-control"),
        "no-store"
    );
}

#[tokio::test]
async fn query_and_fragment_of_the_destination_are_preserved() {
    let app = TestApp::start().await;
    let builder =
        CampaignBuilder::new().with_field("destinationUrl", "https://shop.example/p?sale#reviews");
    let link = app.create_link(&builder.publish(&app).await).await;

    let response = app.open_link(&link, "").await;

    assert_eq!(
        get_location(&response, &link),
        "https://shop.example/p?sale&ref=CODE&rclid=ID#reviews"
    );
}

#[tokio::test]
async fn code_matches_in_any_letter_case() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    let response = app
        .create_client()
        .get(&link.build_path("").to_lowercase())
        .await;

    assert!(get_location(&response, &link).contains("?ref=CODE&"));
}

#[tokio::test]
async fn link_that_was_altered_in_sharing_still_redirects() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    for suffix in [
        "/",
        ").",
        "。",
        "%20",
        "?fbclid=abc",
        "?c=x&c=email",
        "?c=%FF%00&to",
    ] {
        app.open_link(&link, suffix).await.assert_status(302);
    }
}

#[tokio::test]
async fn product_link_opens_the_product() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    let response = app
        .open_link(
            &link,
            "?to=https%3A%2F%2FSHOP.example%2Fmug%3Fref%3Da%26size%3D2%23top",
        )
        .await;

    assert_eq!(
        get_location(&response, &link),
        "https://shop.example/mug?size=2&ref=CODE&rclid=ID#top"
    );
}

#[tokio::test]
async fn product_link_on_another_host_opens_the_destination() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    let response = app.open_link(&link, "?to=https://other.example/mug").await;

    assert_eq!(
        get_location(&response, &link),
        "https://shop.example/p?ref=CODE&rclid=ID"
    );
}

#[tokio::test]
async fn link_of_a_paused_or_archived_campaign_still_works() {
    let app = TestApp::start().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;

    for action in ["pause", "archive"] {
        campaign.change_status(action).await.assert_status(200);
        app.open_link(&link, "").await.assert_status(302);
    }

    assert_eq!(get_click_count(&app, &link).await, 2);
}

#[tokio::test]
async fn changed_destination_applies_at_once_on_the_same_instance() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;

    referral
        .campaign
        .update_fields(json!({ "destinationUrl": "new.example" }))
        .await
        .assert_status(200);

    let response = app.open_link(&referral.link, "").await;
    assert!(
        response
            .get_header("location")
            .starts_with("https://new.example/")
    );
}

#[tokio::test]
async fn changed_destination_reaches_an_instance_that_cached_the_link() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    let campaign = CampaignBuilder::new().publish(&app).await;
    let link = app.create_link(&campaign).await;
    second_instance.create_click(&link).await;

    campaign
        .update_fields(json!({ "destinationUrl": "new.example" }))
        .await
        .assert_status(200);

    wait_until(async || {
        let response = second_instance.open_link(&link, "").await;
        response
            .get_header("location")
            .starts_with("https://new.example/")
    })
    .await;
}
