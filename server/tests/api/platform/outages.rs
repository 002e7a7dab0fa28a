use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;
use test_support::{TestApp, bind_listener, wait_until};
use vouchmint::events::Topic;
use vouchmint::mail::SmtpMailer;

const EMAIL: &str = "user@example.com";

async fn start_with_smtp_server(address: SocketAddr) -> TestApp {
    TestApp::start_with(|config, dependencies| {
        config.smtp_url = format!("smtp://{address}").parse().unwrap();
        config.dependency_timeout = Duration::from_millis(200);
        dependencies.mailer = Arc::new(SmtpMailer::new(config).unwrap());
    })
    .await
}

#[tokio::test]
async fn hanging_smtp_server_fails_only_the_code_request() {
    let (_listener, address) = bind_listener().await;
    let app = start_with_smtp_server(address).await;
    let user = app.create_user().await;

    let (code_response, profile_response) = tokio::join!(user.request_code(EMAIL), user.get("/me"));

    code_response.assert_error(503, "mail_unavailable");
    profile_response.assert_status(200);
}

#[tokio::test]
async fn failed_mail_does_not_count_toward_the_code_limit() {
    let (listener, address) = bind_listener().await;
    // Closes each connection at once.
    tokio::spawn(async move { while listener.accept().await.is_ok() {} });
    let app = start_with_smtp_server(address).await;

    for _ in 0..6 {
        app.create_client()
            .request_code(EMAIL)
            .await
            .assert_error(503, "mail_unavailable");
    }
}

#[tokio::test]
async fn database_outage_is_reported_as_unavailable() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.database.refuse_connections().await;

    // The first requests get a terminated connection, and the later ones a refused connection.
    for path in ["/me", "/health"].repeat(4) {
        user.get(path)
            .await
            .assert_error(503, "service_unavailable");
    }
}

#[tokio::test]
async fn requests_succeed_after_a_database_outage() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.database.refuse_connections().await;
    user.get("/me").await.assert_status(503);

    app.database.allow_connections().await;

    wait_until(async || user.get("/me").await.status == 200).await;
}

#[tokio::test]
async fn stream_resumes_after_a_database_outage() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut stream = user.open_stream().await;
    app.database.refuse_connections().await;
    app.database.allow_connections().await;
    assert_eq!(stream.read_topic().await.unwrap(), "resync");

    app.state.events.publish_event(user.user_id, Topic::Links);

    assert_eq!(stream.read_topic().await.unwrap(), "links");
}

#[tokio::test]
async fn jobs_resume_after_a_database_outage() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner_without_plan().await;
    app.run_command(&["plan", "activate", &owner.email, "--days", "1"])
        .await
        .unwrap();
    app.database.refuse_connections().await;
    app.start_workers();
    owner.get("/health").await.assert_status(503);

    app.database.allow_connections().await;
    app.clock.advance_time(TimeDelta::days(1));

    wait_until(async || owner.get("/me/brand").await.parse_body()["planStatus"] == "grace").await;
}
