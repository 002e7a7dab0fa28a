use chrono::TimeDelta;
use futures::future::join_all;
use serde_json::json;
use test_support::TestApp;

const EMAIL: &str = "user@example.com";

#[tokio::test]
async fn first_sign_in_creates_an_account_without_a_profile() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;

    let response = app.create_client().verify_code(EMAIL, &code).await;

    response.assert_json(json!({ "user": { "email": EMAIL, "roles": [], "displayName": null } }));
}

#[tokio::test]
async fn token_authenticates_later_requests() {
    let app = TestApp::start().await;
    let client = app.create_client();
    let code = app.obtain_code(EMAIL).await;
    let session = client.verify_code(EMAIL, &code).await.json();

    let response = client
        .with_token(session["token"].as_str().unwrap())
        .get("/me")
        .await;

    assert_eq!(response.json(), session["user"]);
}

#[tokio::test]
async fn letter_case_and_spaces_do_not_change_the_account() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    let client = app.create_client();
    client
        .request_code(" User@Example.com")
        .await
        .assert_status(204);
    let code = app.mailer.get_last_code(EMAIL).unwrap();

    let response = client.verify_code("USER@EXAMPLE.COM ", &code).await;

    response.assert_json(json!({ "user": { "id": user.user_id } }));
}

#[tokio::test]
async fn code_typed_with_spaces_is_accepted() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    let typed_code = format!(" {} {}\n", &code[..3], &code[3..]);

    let response = app.create_client().verify_code(EMAIL, &typed_code).await;

    response.assert_status(200);
}

#[tokio::test]
async fn malformed_email_is_refused() {
    let app = TestApp::start().await;

    let response = app.create_client().request_code("user@example").await;

    response.assert_field_error("email");
}

#[tokio::test]
async fn wrong_code_does_not_reveal_whether_the_account_exists() {
    let app = TestApp::start().await;
    let client = app.create_client();
    app.sign_in(EMAIL).await;

    let known_response = client.verify_code(EMAIL, "000000").await;
    let unknown_response = client.verify_code("other@example.com", "000000").await;

    assert_eq!(
        known_response.assert_status(422).text(),
        unknown_response.assert_status(422).text()
    );
}

#[tokio::test]
async fn code_of_another_address_is_refused() {
    let app = TestApp::start().await;
    let code = app.obtain_code("other@example.com").await;

    let response = app.create_client().verify_code(EMAIL, &code).await;

    response.assert_error(422, "invalid_code");
}

#[tokio::test]
async fn code_works_once_among_simultaneous_requests() {
    let app = TestApp::start().await;
    let client = app.create_client();
    let code = app.obtain_code(EMAIL).await;

    let responses = join_all((0..4).map(|_| client.verify_code(EMAIL, &code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 422, 422, 422]);
}

#[tokio::test]
async fn resend_leaves_the_previous_codes_valid() {
    let app = TestApp::start().await;
    let first_code = app.obtain_code(EMAIL).await;
    app.obtain_code(EMAIL).await;
    app.obtain_code(EMAIL).await;

    let response = app.create_client().verify_code(EMAIL, &first_code).await;

    response.assert_status(200);
}

#[tokio::test]
async fn code_is_valid_after_nine_minutes() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    app.clock.advance_time(TimeDelta::minutes(9));
    app.run_jobs().await;

    let response = app.create_client().verify_code(EMAIL, &code).await;

    response.assert_status(200);
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    app.clock.advance_time(TimeDelta::minutes(10));

    let response = app.create_client().verify_code(EMAIL, &code).await;

    response.assert_error(422, "invalid_code");
}

#[tokio::test]
async fn mail_is_in_the_language_of_the_request() {
    let app = TestApp::start().await;
    let client = app.create_client().with_header("accept-language", "de-AT");

    client.request_code(EMAIL).await.assert_status(204);

    let mail = app.mailer.get_last_mail(EMAIL).unwrap();
    for part in [mail.subject, mail.text, mail.html] {
        assert!(part.contains("Anmeldecode"), "{part}");
    }
}
