use futures::future::join_all;
use serde_json::json;
use test_support::{TestApp, wait_until};
use uuid::Uuid;
use vouchmint::events::{Topic, flush_events};

#[tokio::test]
async fn change_on_one_instance_reaches_a_stream_on_another() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut stream = app.open_stream_on_second_instance(&user).await;

    user.patch("/me", json!({ "displayName": "Name" }))
        .await
        .assert_status(200);

    assert_eq!(stream.read_topic().await.unwrap(), "account");
}

#[tokio::test]
async fn user_receives_only_their_own_events() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    let (mut stream, mut other_stream) = (user.open_stream().await, other_user.open_stream().await);
    app.state
        .events
        .publish_event(other_user.user_id, Topic::Earnings);
    other_stream.wait_for_topic("earnings").await;

    app.state.events.publish_event(user.user_id, Topic::Links);

    assert_eq!(stream.read_topic().await.unwrap(), "links");
}

#[tokio::test]
async fn event_reaches_every_stream_of_its_user() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let streams = join_all([user.open_stream(), user.open_stream()]).await;

    app.state.events.publish_event(user.user_id, Topic::Funding);

    for mut stream in streams {
        assert_eq!(stream.read_topic().await.unwrap(), "funding");
    }
}

#[tokio::test]
async fn events_that_exceed_one_notify_payload_are_delivered() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut stream = user.open_stream().await;

    for user_id in (0..1000).map(Uuid::from_u128).chain([user.user_id]) {
        app.state
            .events
            .publish_event(user_id, Topic::Notifications);
    }
    flush_events(&app.state).await;

    assert_eq!(stream.read_topic().await.unwrap(), "notifications");
}

async fn start_with_one_stream_per_user() -> TestApp {
    TestApp::start_with(|config, _| config.max_streams_per_user = 1.try_into().unwrap()).await
}

#[tokio::test]
async fn streams_per_user_are_limited() {
    let app = start_with_one_stream_per_user().await;
    let user = app.create_user().await;
    let _stream = user.open_stream().await;

    user.get("/stream")
        .await
        .assert_error(429, "too_many_streams");
}

#[tokio::test]
async fn disconnecting_allows_another_stream() {
    let app = start_with_one_stream_per_user().await;
    let user = app.create_user().await;

    drop(user.open_stream().await);

    wait_until(async || {
        let request = user.build_request(reqwest::Method::GET, "/stream");
        request.send().await.unwrap().status() == 200
    })
    .await;
}
