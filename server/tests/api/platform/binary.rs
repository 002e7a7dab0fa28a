//! Tests of the production binary as a separate process.

use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use axum::Router;
use axum::http::Uri;
use axum::routing::put;
use image::ImageFormat;
use test_support::{
    SmtpListener, TestApp, TestDatabase, TestResponse, bind_listener, get_default_variable,
    wait_until,
};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use super::process::{ServerProcess, create_command, create_configured_command};
use crate::logos::{encode_image, upload_logo};

const EMAIL: &str = "user@example.com";

/// Returns the code and the session token.
async fn sign_in_by_mail(server: &ServerProcess, smtp: &mut SmtpListener) -> (String, String) {
    server.client.request_code(EMAIL).await.assert_status(204);
    let message = smtp.take_message();
    assert!(message.contains(&format!("To: {EMAIL}\n")), "{message}");
    let code = &message.split_once("Subject: ").unwrap().1[..6];
    let session = server.client.verify_code(EMAIL, code).await.json();
    (
        code.to_owned(),
        session["token"].as_str().unwrap().to_owned(),
    )
}

async fn upload_logo_to_s3(endpoint_address: SocketAddr, timeout_seconds: &str) -> TestResponse {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner().await;
    let variables = [
        ("STORAGE_URL", "s3://bucket"),
        ("AWS_ENDPOINT", &format!("http://{endpoint_address}")),
        ("AWS_ALLOW_HTTP", "true"),
        ("AWS_ACCESS_KEY_ID", "test"),
        ("AWS_SECRET_ACCESS_KEY", "test"),
        ("DEPENDENCY_TIMEOUT_SECONDS", timeout_seconds),
    ];
    let server = ServerProcess::start(&app.database.url, &variables).await;
    let client = server
        .client
        .with_token(&create_current_token(&app, &owner.email).await);
    upload_logo(&client, encode_image(8, 8, ImageFormat::Png)).await
}

/// The process uses the system's clock, by which a session from the fake clock has expired.
async fn create_current_token(app: &TestApp, email: &str) -> String {
    app.clock.run_from(chrono::Utc::now());
    app.sign_in(email).await.token
}

async fn assert_clean_exit(server: ServerProcess) {
    let (status, log) = server.wait_for_exit().await;
    assert!(status.success() && !log.contains("WARN"), "{status}: {log}");
}

#[tokio::test]
async fn committed_openapi_document_is_current() {
    let output = create_command().arg("openapi").output().await.unwrap();

    let is_current = output.stdout == std::fs::read("openapi.json").unwrap();

    assert!(
        is_current,
        "openapi.json is stale; run `npm run generate:api`"
    );
}

#[tokio::test]
async fn missing_configuration_is_reported_in_one_line() {
    let output = create_command().arg("serve").output().await.unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(
        String::from_utf8(output.stderr).unwrap(),
        "error: DATABASE_URL is not set; expected postgres://user:password@host:port/database\n"
    );
}

#[tokio::test]
async fn instances_that_start_together_both_migrate_an_empty_database() {
    let database = TestDatabase::create_empty().await;

    let servers = tokio::join!(
        ServerProcess::start(&database.url, &[]),
        ServerProcess::start(&database.url, &[])
    );

    servers.0.client.get("/health").await.assert_status(200);
    servers.1.client.get("/health").await.assert_status(200);
}

#[tokio::test]
async fn code_sent_over_smtp_signs_in() {
    let database = TestDatabase::create().await;
    let mut smtp = SmtpListener::start().await;
    let server = ServerProcess::start(&database.url, &[("SMTP_URL", smtp.url.as_str())]).await;

    let (_, token) = sign_in_by_mail(&server, &mut smtp).await;

    assert_eq!(
        server.client.with_token(&token).get("/me").await.json()["email"],
        EMAIL
    );
}

#[tokio::test]
async fn debug_log_holds_no_token_code_or_secret() {
    let database = TestDatabase::create().await;
    let mut smtp = SmtpListener::start().await;
    let variables = [("SMTP_URL", smtp.url.as_str()), ("RUST_LOG", "debug")];
    let server = ServerProcess::start(&database.url, &variables).await;
    let (code, token) = sign_in_by_mail(&server, &mut smtp).await;
    server
        .client
        .with_token(&token)
        .get("/me?token=query-secret")
        .await
        .assert_status(200);

    server.send_sigterm().await;
    let (_, log) = server.wait_for_exit().await;

    assert!(log.contains("/auth/code/verify"), "{log}");
    let secret_key = get_default_variable("SECRET_KEY").unwrap();
    for secret in [
        token.split_once('.').unwrap().1,
        &secret_key,
        "query-secret",
        EMAIL,
    ] {
        assert!(!log.contains(secret), "log contains {secret}");
    }
    // Compared by word, since the six digits can also occur in a timestamp.
    let mut words = log.split(|character: char| !character.is_alphanumeric() && character != '.');
    assert!(!words.any(|word| word == code), "log contains the code");
}

#[tokio::test]
async fn sigterm_ends_open_streams() {
    let app = TestApp::start().await;
    let server = ServerProcess::start(&app.database.url, &[]).await;
    let token = create_current_token(&app, EMAIL).await;
    let mut stream = server.client.with_token(&token).open_stream().await;

    server.send_sigterm().await;

    stream.wait_for_end().await;
    assert_clean_exit(server).await;
}

#[tokio::test]
async fn sigterm_lets_the_request_in_flight_finish() {
    let app = TestApp::start().await;
    let server = ServerProcess::start(&app.database.url, &[]).await;
    let token = create_current_token(&app, EMAIL).await;
    // "100 Continue" shows that the handler is waiting for the body.
    let mut connection = BufReader::new(TcpStream::connect(server.address).await.unwrap());
    let request_head = format!(
        "PATCH /me HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {token}\r\n\
         Expect: 100-continue\r\nContent-Length: 2\r\n\r\n"
    );
    connection.write_all(request_head.as_bytes()).await.unwrap();
    let mut response = String::new();
    connection.read_line(&mut response).await.unwrap();

    server.send_sigterm().await;
    wait_until(async || TcpStream::connect(server.address).await.is_err()).await;
    connection.write_all(b"{}").await.unwrap();

    connection.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("200 OK"), "{response}");
    assert_clean_exit(server).await;
}

#[tokio::test]
async fn operator_command_reaches_open_streams() {
    let app = TestApp::start().await;
    let owner = app.create_brand_owner_without_plan().await;
    // The second instance starts listening after the set-up's events have been sent.
    vouchmint::events::flush_events(&app.state).await;
    let mut stream = app.open_stream_on_second_instance(&owner).await;

    let mut command = create_configured_command(&app.database.url);
    let output = command
        .args(["plan", "activate", &owner.email, "--days", "30"])
        .output()
        .await
        .unwrap();

    assert!(output.status.success(), "{output:?}");
    assert_eq!(stream.read_topic().await.unwrap(), "account");
}

#[tokio::test]
async fn logo_is_stored_in_an_s3_bucket() {
    let (listener, address) = bind_listener().await;
    let stored_path = Arc::new(Mutex::new(String::new()));
    let handler_path = stored_path.clone();
    let store_object = async move |uri: Uri| {
        *handler_path.lock().unwrap() = uri.path().to_owned();
        [("etag", "\"1\"")]
    };
    tokio::spawn(axum::serve(listener, Router::new().fallback(put(store_object))).into_future());

    upload_logo_to_s3(address, "30").await.assert_status(200);

    assert!(stored_path.lock().unwrap().starts_with("/bucket/logos/"));
}

#[tokio::test]
async fn hanging_object_store_fails_the_upload_with_a_clear_error() {
    let (_listener, address) = bind_listener().await;

    upload_logo_to_s3(address, "1")
        .await
        .assert_error(503, "storage_unavailable");
}
