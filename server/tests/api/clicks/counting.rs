use futures::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use test_support::{CampaignBuilder, TestApp};
use vouchmint::clicks::roll_up_clicks;
use vouchmint::events::flush_events;

use super::{create_default_link, get_click_count};

#[tokio::test]
async fn every_get_by_a_person_counts() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    for user_agent in [
        "curl/8.5.0",
        "curl/8.5.0",
        "Mozilla/5.0 HeadlessChrome/126.0",
    ] {
        let visitor = app.create_client().with_header("user-agent", user_agent);
        visitor.get(&link.build_path("")).await.assert_status(302);
    }

    assert_eq!(get_click_count(&app, &link).await, 3);
}

#[tokio::test]
async fn previews_crawlers_and_prefetches_do_not_count() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    for (name, value) in [
        ("user-agent", "WhatsApp/2.24.1 A"),
        ("user-agent", "Twitterbot/1.0"),
        ("sec-purpose", "prefetch;prerender"),
        ("purpose", "prefetch"),
        ("x-purpose", "preview"),
        ("x-moz", "prefetch"),
    ] {
        let visitor = app.create_client().with_header(name, value);
        visitor.get(&link.build_path("")).await.assert_status(302);
    }

    assert_eq!(get_click_count(&app, &link).await, 0);
}

#[tokio::test]
async fn head_request_does_not_count() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    let response = app
        .create_client()
        .send_json(Method::HEAD, &link.build_path(""), Value::Null)
        .await;

    response.assert_status(302);
    assert_eq!(get_click_count(&app, &link).await, 0);
}

#[tokio::test]
async fn click_stores_no_ip_address_or_user_agent() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;
    let visitor = app.create_client().with_header("user-agent", "curl/8.5.0");

    visitor.get(&link.build_path("")).await.assert_status(302);

    app.assert_not_stored(&["127.0.0.1", "curl/8.5.0"]).await;
}

#[tokio::test]
async fn uncounted_click_can_convert() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    let visitor = app
        .create_client()
        .with_header("user-agent", "Twitterbot/1.0");
    let click_id = visitor
        .get(&referral.link.build_path(""))
        .await
        .get_click_id();

    let response = referral.send_postback(json!({ "clickId": click_id })).await;

    response.assert_status(201);
}

#[tokio::test]
async fn concurrent_clicks_and_rollups_on_two_instances_count_each_click_once() {
    let app = TestApp::start().await;
    let instances = [app.clone(), app.start_second_instance().await];
    let links = join_all((0..3).map(|_| create_default_link(&app))).await;

    let visitors = instances.iter().cycle().zip(links.iter().cycle()).take(12);
    join_all(visitors.map(async |(instance, link)| {
        for _ in 0..10 {
            instance.create_click(link).await;
            roll_up_clicks(&instance.state).await.unwrap();
        }
    }))
    .await;

    for link in &links {
        assert_eq!(get_click_count(&app, link).await, 40);
    }
    app.assert_audit_passes().await;
}

#[tokio::test]
async fn click_reaches_the_streams_of_promoter_and_brand_on_another_instance() {
    let app = TestApp::start().await;
    let referral = app.create_referral(CampaignBuilder::new()).await;
    flush_events(&app.state).await;
    let second_instance = app.start_second_instance().await;
    let mut promoter_stream = referral
        .link
        .promoter
        .with_instance(&second_instance)
        .open_stream()
        .await;
    let mut owner_stream = referral
        .campaign
        .owner
        .with_instance(&second_instance)
        .open_stream()
        .await;

    roll_up_clicks(&app.state).await.unwrap();

    assert_eq!(promoter_stream.read_topic().await.unwrap(), "links");
    assert_eq!(owner_stream.read_topic().await.unwrap(), "campaigns");
}
