use chrono::TimeDelta;
use serde_json::json;
use test_support::TestApp;

#[tokio::test]
async fn secret_of_another_session_is_refused() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    let (session_id, _) = user.token.split_once('.').unwrap();
    let (_, other_secret) = other_user.token.split_once('.').unwrap();

    let response = user
        .with_token(&format!("{session_id}.{other_secret}"))
        .get("/me")
        .await;

    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn malformed_token_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for token in [
        "",
        ".",
        "token",
        &user.token[..33],
        &format!("{}A", user.token),
    ] {
        user.with_token(token)
            .get("/me")
            .await
            .assert_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn session_expires_after_ninety_idle_days() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.clock
        .advance_time(TimeDelta::days(90) + TimeDelta::seconds(1));

    user.get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn use_extends_the_session() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for _ in 0..2 {
        app.clock.advance_time(TimeDelta::days(89));
        app.run_jobs().await;
        user.get("/me").await.assert_status(200);
    }
}

#[tokio::test]
async fn sign_out_applies_on_every_instance_at_once() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let second_client = user.with_instance(&app.start_second_instance().await);
    second_client.get("/me").await.assert_status(200);

    user.delete("/auth/session").await.assert_status(204);

    second_client
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn sign_out_keeps_other_devices_signed_in() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let other_device = app.sign_in(&user.email).await;

    user.delete("/auth/session").await.assert_status(204);

    other_device.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn sign_out_clears_the_push_token() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.patch("/me", json!({ "pushToken": "device-token" }))
        .await
        .assert_status(200);

    user.delete("/auth/session").await.assert_status(204);

    let profile = app.sign_in(&user.email).await.get("/me").await;
    profile.assert_json(json!({ "pushToken": null }));
}

#[tokio::test]
async fn sign_out_closes_the_stream_on_another_instance() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut stream = app.open_stream_on_second_instance(&user).await;

    user.delete("/auth/session").await.assert_status(204);

    assert_eq!(stream.read_topic().await, None);
}

#[tokio::test]
async fn sign_out_on_all_devices_revokes_only_the_sessions_of_that_user() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    let other_device = app.sign_in(&user.email).await;

    user.delete("/auth/sessions").await.assert_status(204);

    user.get("/me").await.assert_status(401);
    other_device.get("/me").await.assert_status(401);
    other_user.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn request_rate_is_limited_per_user() {
    let app =
        TestApp::start_with(|config, _| config.user_requests_per_minute = 1.try_into().unwrap())
            .await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    user.get("/me").await.assert_status(200);

    user.get("/me").await.assert_error(429, "rate_limited");
    other_user.get("/me").await.assert_status(200);
}
