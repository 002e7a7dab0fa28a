use std::time::Duration;

use reqwest::Method;
use sea_orm::{ConnectionTrait, TransactionTrait};
use serde_json::json;
use test_support::{TestApp, TestResponse};

const PATH: &str = "/auth/code/request";

#[tokio::test]
async fn malformed_json_is_a_bad_request() {
    let app = TestApp::start().await;

    for body in ["", "{", "null", r#"["user@example.com"]"#, "{} trailing"] {
        let request = app
            .create_client()
            .build_request(Method::POST, PATH)
            .body(body);
        TestResponse::receive(request)
            .await
            .assert_error(400, "malformed_request");
    }
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::start().await;

    let response = app.create_client().post(PATH, json!({})).await;

    assert_eq!(
        response.parse_body()["fields"],
        json!({ "email": "This field is required." })
    );
}

#[tokio::test]
async fn field_of_the_wrong_type_is_named() {
    let app = TestApp::start().await;

    let response = app.create_client().post(PATH, json!({ "email": 5 })).await;

    response.assert_field_error("email");
}

#[tokio::test]
async fn invalid_page_parameter_is_named() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for (name, value) in [
        ("limit", "0"),
        ("limit", "101"),
        ("limit", "x"),
        ("cursor", "x"),
    ] {
        user.get(&format!("/me/passkeys?{name}={value}"))
            .await
            .assert_field_error(name);
    }
}

#[tokio::test]
async fn body_over_64_kib_is_refused() {
    let app = TestApp::start().await;

    let response = app
        .create_client()
        .request_code(&"a".repeat(64 * 1024))
        .await;

    response.assert_error(413, "body_too_large");
}

#[tokio::test]
async fn unknown_route_has_an_error_body() {
    let app = TestApp::start().await;

    app.create_client()
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn wrong_method_has_an_error_body() {
    let app = TestApp::start().await;

    for path in [PATH, "/r/K7M2QX9A"] {
        let response = app.create_client().delete(path).await;

        response.assert_error(405, "method_not_allowed");
    }
}

#[tokio::test]
async fn timeout_has_an_error_body() {
    let app =
        TestApp::start_with(|config, _| config.request_timeout = Duration::from_millis(200)).await;
    let transaction = app.state.db.begin().await.unwrap();
    transaction
        .execute_unprepared("LOCK TABLE email_code_attempts")
        .await
        .unwrap();

    let response = app.create_client().request_code("user@example.com").await;

    response.assert_error(504, "request_timeout");
}

#[tokio::test]
async fn message_is_in_the_language_of_the_request() {
    let app = TestApp::start().await;
    let client = app
        .create_client()
        .with_header("accept-language", "pt-PT,en;q=0.8");

    let response = client.get("/me").await;

    assert_eq!(
        response.parse_body()["message"],
        "Sua sessão terminou. Entre novamente."
    );
}

#[tokio::test]
async fn only_a_configured_origin_can_read_responses() {
    let origin = "https://app.example";
    let app = TestApp::start_with(|config, _| {
        config.cors_allowed_origins = vec![origin.parse().unwrap()]
    })
    .await;

    for (request_origin, is_allowed) in [(origin, true), ("https://other.example", false)] {
        let response = app
            .create_client()
            .with_header("origin", request_origin)
            .get("/me")
            .await;
        assert_eq!(
            response.headers.contains_key("access-control-allow-origin"),
            is_allowed
        );
    }
}
