use chrono::TimeDelta;
use futures::FutureExt;
use futures::future::{join_all, select_all};
use sea_orm::{EntityTrait, PaginatorTrait};
use test_support::{ApiClient, TestApp};
use vouchmint::entities::{email_code, email_code_attempt};

const EMAIL: &str = "user@example.com";
const WRONG_CODE: &str = "xxxxxx";

async fn start_behind_proxy() -> TestApp {
    TestApp::start_with(|config, _| config.trusted_proxies = vec!["127.0.0.0/8".parse().unwrap()])
        .await
}

fn create_forwarded_client(app: &TestApp, host_number: u8) -> ApiClient {
    app.create_client()
        .with_header("x-forwarded-for", &format!("192.0.2.{host_number}"))
}

async fn request_five_codes(client: &ApiClient) {
    for _ in 0..5 {
        client.request_code(EMAIL).await.assert_status(204);
    }
}

async fn send_five_wrong_codes(client: &ApiClient) {
    for _ in 0..5 {
        client
            .verify_code(EMAIL, WRONG_CODE)
            .await
            .assert_error(422, "invalid_code");
    }
}

#[tokio::test]
async fn sixth_code_in_fifteen_minutes_is_refused_on_any_instance() {
    let app = TestApp::start().await;
    let second_app = app.start_second_instance().await;
    request_five_codes(&app.create_client()).await;

    let response = second_app.create_client().request_code(EMAIL).await;

    response.assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn refusal_says_when_to_retry() {
    let app = TestApp::start().await;
    app.clock.freeze_at(app.state.clock.now());
    request_five_codes(&app.create_client()).await;
    app.clock.advance_time(TimeDelta::minutes(3));

    let response = app.create_client().request_code(EMAIL).await;

    assert_eq!(response.get_header("retry-after"), "720");
    assert_eq!(
        response.parse_body()["message"],
        "Too many attempts. Try again in 12 min."
    );
}

#[tokio::test]
async fn client_gets_twenty_codes_a_day() {
    let app = TestApp::start().await;
    let client = app.create_client();
    for _ in 0..4 {
        request_five_codes(&client).await;
        app.clock.advance_time(TimeDelta::minutes(15));
    }

    client
        .request_code(EMAIL)
        .await
        .assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn address_gets_one_hundred_codes_a_day() {
    let app = start_behind_proxy().await;
    for host_number in 1..=20 {
        request_five_codes(&create_forwarded_client(&app, host_number)).await;
    }

    let response = create_forwarded_client(&app, 21).request_code(EMAIL).await;

    response.assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn correct_code_is_refused_after_five_wrong_ones() {
    let app = TestApp::start().await;
    let code = app.obtain_code(EMAIL).await;
    send_five_wrong_codes(&app.create_client()).await;

    let response = app.create_client().verify_code(EMAIL, &code).await;

    response.assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn simultaneous_wrong_codes_cannot_pass_the_limit() {
    let app = TestApp::start().await;
    let second_app = app.start_second_instance().await;
    let clients = [app.create_client(), second_app.create_client()];

    let requests = clients
        .iter()
        .cycle()
        .take(20)
        .map(|client| client.verify_code(EMAIL, WRONG_CODE));
    let responses = join_all(requests).await;

    let checked_count = responses
        .iter()
        .filter(|response| response.status != 429)
        .count();
    assert_eq!(checked_count, 5);
}

#[tokio::test]
async fn another_client_cannot_lock_the_owner_out() {
    let app = start_behind_proxy().await;
    let code = app.obtain_code(EMAIL).await;
    let other_client = create_forwarded_client(&app, 1);
    request_five_codes(&other_client).await;
    send_five_wrong_codes(&other_client).await;

    let response = app.create_client().verify_code(EMAIL, &code).await;

    response.assert_status(200);
}

#[tokio::test]
async fn only_the_two_newest_codes_work_from_another_ip_address() {
    let app = start_behind_proxy().await;
    let oldest_code = app.obtain_code(EMAIL).await;
    let previous_code = app.obtain_code(EMAIL).await;
    app.obtain_code(EMAIL).await;
    let client = create_forwarded_client(&app, 1);

    client
        .verify_code(EMAIL, &oldest_code)
        .await
        .assert_error(422, "invalid_code");
    client
        .verify_code(EMAIL, &previous_code)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start().await;
    request_five_codes(&create_forwarded_client(&app, 1)).await;

    let response = create_forwarded_client(&app, 2).request_code(EMAIL).await;

    response.assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn sign_in_rate_of_an_ip_address_is_limited_across_emails() {
    let app =
        TestApp::start_with(|config, _| config.sign_in_requests_per_minute = 1.try_into().unwrap())
            .await;
    app.obtain_code("other@example.com").await;

    let response = app.create_client().request_code(EMAIL).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn queued_sign_ins_do_not_block_reads() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut permits = Vec::new();
    while let Some(permit) = app.state.code_queue.acquire_permit().now_or_never() {
        permits.push(permit);
    }
    // More requests than the queue admits, so that the first response shows that it is full.
    let requests = (0..300).map(|_| Box::pin(user.verify_code(EMAIL, WRONG_CODE)));
    let (first_response, _, _queued_requests) = select_all(requests).await;
    first_response.assert_error(429, "rate_limited");

    user.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn code_request_stores_no_email_or_ip_address() {
    let app = TestApp::start().await;

    app.obtain_code(EMAIL).await;

    app.assert_not_stored(&[EMAIL, "127.0.0.1"]).await;
}

#[tokio::test]
async fn job_deletes_codes_and_attempts_after_a_day() {
    let app = TestApp::start().await;
    app.obtain_code(EMAIL).await;
    app.clock.advance_time(TimeDelta::days(1));

    app.run_jobs().await;

    let db = &app.state.db;
    assert_eq!(email_code::Entity::find().count(db).await, Ok(0));
    assert_eq!(email_code_attempt::Entity::find().count(db).await, Ok(0));
}
