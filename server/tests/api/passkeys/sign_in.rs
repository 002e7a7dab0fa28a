use chrono::TimeDelta;
use serde_json::Value;

use super::{Fixture, ORIGIN};

#[tokio::test]
async fn passkey_signs_in_without_an_email_address() {
    let fixture = Fixture::create().await;

    let session = fixture.sign_in().await.json();

    let client = fixture.user.with_token(session["token"].as_str().unwrap());
    assert_eq!(client.get("/me").await.get_id(), fixture.user.user_id);
}

#[tokio::test]
async fn null_extension_results_are_accepted() {
    let fixture = Fixture::create().await;
    let mut assertion = fixture.create_assertion(ORIGIN).await;
    assertion["credential"]["clientExtensionResults"] = Value::Null;

    fixture.send_assertion(assertion).await.assert_status(200);
}

#[tokio::test]
async fn challenge_works_once() {
    let fixture = Fixture::create().await;
    let assertion = fixture.create_assertion(ORIGIN).await;
    fixture
        .send_assertion(assertion.clone())
        .await
        .assert_status(200);

    let response = fixture.send_assertion(assertion).await;

    response.assert_error(422, "passkey_challenge_expired");
}

#[tokio::test]
async fn challenge_expires_after_five_minutes() {
    let fixture = Fixture::create().await;
    let assertion = fixture.create_assertion(ORIGIN).await;
    fixture.app.clock.advance_time(TimeDelta::minutes(5));

    let response = fixture.send_assertion(assertion).await;

    response.assert_error(422, "passkey_challenge_expired");
}

#[tokio::test]
async fn signature_of_another_challenge_is_refused() {
    let fixture = Fixture::create().await;
    let mut assertion = fixture.create_assertion(ORIGIN).await;
    assertion["challengeId"] = fixture.create_assertion(ORIGIN).await["challengeId"].take();

    let response = fixture.send_assertion(assertion).await;

    response.assert_error(422, "passkey_invalid");
}

#[tokio::test]
async fn assertion_from_another_origin_is_refused() {
    let fixture = Fixture::create().await;
    let assertion = fixture
        .create_assertion("https://other.vouchmint.example")
        .await;

    let response = fixture.send_assertion(assertion).await;

    response.assert_error(422, "passkey_invalid");
}
