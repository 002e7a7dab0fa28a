use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use rand::SeedableRng;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use serde_json::{Value, json};
use test_support::{TestApp, TestResponse};
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use super::fixture::Fixture;
use super::operations::{Operation, list_operations};

const SEED: u64 = 7;
const COMBINATIONS_PER_ROUTE: usize = 15;

fn list_boundary_strings() -> Vec<String> {
    let strings = [
        "",
        " ",
        "a\0b",
        "%_\\'\"",
        "👩‍👩‍👧 İß\u{202e}",
        "-1",
        "0",
        "0.001",
        "100",
        "JPY",
        "999999999999.99",
        "2147483648",
        "79228162514264337593543950335",
        "0.0000000000000000000000000001",
        "1e400",
    ];
    let long_strings = [
        Uuid::max().to_string(),
        "語".repeat(200),
        "x".repeat(10_000),
    ];
    strings
        .map(String::from)
        .into_iter()
        .chain(long_strings)
        .collect()
}

fn list_boundary_values() -> Vec<Value> {
    let other_values =
        json!([null, true, 0, -1, 0.5, i32::MAX, u64::MAX, 1e308, [], ["a\0b"], { "a": "\0" }]);
    let strings = list_boundary_strings().into_iter().map(Value::from);
    strings
        .chain(other_values.as_array().unwrap().iter().cloned())
        .collect()
}

/// Cursors that decode, with keys at the limits of their types.
fn list_boundary_cursors() -> Vec<String> {
    let id = Uuid::max();
    let sort_values = json!([
        i64::MAX,
        i64::MIN,
        "a\0b",
        "79228162514264337593543950335",
        "+262000-01-01T00:00:00Z",
        "-262000-01-01T00:00:00Z"
    ]);
    let keys = sort_values
        .as_array()
        .unwrap()
        .iter()
        .map(|value| json!([value, id]));
    keys.chain([json!(id)])
        .map(|key| BASE64_URL_SAFE_NO_PAD.encode(key.to_string()))
        .collect()
}

fn list_operations_with_body() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(|operation| !operation.body_fields.is_empty())
}

fn encode_component(value: &str) -> String {
    byte_serialize(value.as_bytes()).collect()
}

#[track_caller]
fn assert_no_server_error(response: &TestResponse, operation: &Operation, input: &str) {
    assert!(
        response.status < 500,
        "{operation} returned {} for {input:.300}",
        response.status
    );
}

async fn check_body(fixture: &Fixture, operation: &Operation, changes: &[(&String, &Value)]) {
    let mut body = fixture.build_body(operation);
    for &(field, value) in changes {
        body[field] = value.clone();
    }
    let response = fixture
        .user
        .send_json(
            operation.method.clone(),
            &fixture.build_path(operation),
            body,
        )
        .await;
    assert_no_server_error(&response, operation, &json!(changes).to_string());
}

async fn check_url(fixture: &Fixture, operation: &Operation, url: &str) {
    let response = fixture
        .user
        .send_json(operation.method.clone(), url, fixture.build_body(operation))
        .await;
    assert_no_server_error(&response, operation, url);
}

/// Otherwise the other tests would stop at validation and never reach a route's logic.
#[tokio::test]
async fn unmodified_bodies_pass_validation() {
    let app = TestApp::start().await;

    for operation in list_operations_with_body() {
        let fixture = Fixture::create(&app).await;
        let response = fixture.send_valid_request(&fixture.user, &operation).await;
        let is_wrong_credential = ["invalid_code", "passkey_challenge_expired"]
            .iter()
            .any(|code| response.text().contains(code));
        assert!(
            response.status < 300 || response.status == 409 || is_wrong_credential,
            "{operation}: {}",
            response.text()
        );
    }
}

#[tokio::test]
async fn no_body_causes_a_server_error() {
    let app = TestApp::start().await;
    let values = list_boundary_values();
    let mut rng = StdRng::seed_from_u64(SEED);

    for operation in list_operations_with_body() {
        let fixture = Fixture::create(&app).await;
        for field in &operation.body_fields {
            for value in &values {
                check_body(&fixture, &operation, &[(field, value)]).await;
            }
        }
        for _ in 0..COMBINATIONS_PER_ROUTE {
            let changes: Vec<_> = operation
                .body_fields
                .sample(&mut rng, 2)
                .zip(values.sample(&mut rng, 2))
                .collect();
            check_body(&fixture, &operation, &changes).await;
        }
    }

    // The values that were accepted must not fail later either.
    app.clock.advance_time(chrono::TimeDelta::days(60));
    app.run_jobs().await;
    app.assert_audit_passes().await;
}

#[tokio::test]
async fn no_query_parameter_causes_a_server_error() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    for operation in list_operations() {
        let path = fixture.build_path(&operation);
        for name in &operation.query_parameters {
            let mut values = list_boundary_strings();
            if name == "cursor" {
                values.extend(list_boundary_cursors());
            }
            for value in values {
                check_url(
                    &fixture,
                    &operation,
                    &format!("{path}?{name}={}", encode_component(&value)),
                )
                .await;
            }
        }
    }
}

#[tokio::test]
async fn no_path_parameter_causes_a_server_error() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    for operation in list_operations()
        .into_iter()
        .filter(Operation::has_path_parameter)
    {
        for value in list_boundary_strings() {
            check_url(
                &fixture,
                &operation,
                &operation.build_path(&encode_component(&value)),
            )
            .await;
        }
    }
}
