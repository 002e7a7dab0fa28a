use reqwest::RequestBuilder;
use reqwest::header::HeaderMap;
use serde_json::{Value, json};
use uuid::Uuid;

#[must_use = "assert on the response"]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap().into(),
        }
    }

    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    /// Returns the body of a successful response.
    #[track_caller]
    pub fn json(&self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "expected a 2xx status, got {}: {}",
            self.status,
            self.text()
        );
        self.parse_body()
    }

    /// Returns the body, whatever the status.
    #[track_caller]
    pub fn parse_body(&self) -> Value {
        match serde_json::from_slice(&self.body) {
            Ok(body) => body,
            Err(_) => panic!("expected JSON, got {}: {:?}", self.status, self.text()),
        }
    }

    /// Returns the `id` field of a successful response.
    #[track_caller]
    pub fn get_id(&self) -> Uuid {
        serde_json::from_value(self.json()["id"].take()).unwrap()
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) -> &Self {
        assert_eq!(self.status, expected_status, "body: {}", self.text());
        self
    }

    /// Asserts success, and that the body has the fields of `expected`.
    #[track_caller]
    pub fn assert_json(&self, expected: Value) -> &Self {
        assert_json_includes(&self.json(), &expected);
        self
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) -> &Self {
        let body = self.assert_status(expected_status).parse_body();
        assert_json_includes(&body, &json!({ "code": expected_code }));
        let message = body["message"].as_str().unwrap();
        let is_key = message.starts_with("errors.") || message.starts_with("fields.");
        assert!(
            !is_key && !message.contains("%{"),
            "message is not rendered: {message}"
        );
        self
    }

    #[track_caller]
    pub fn assert_field_error(&self, field: &str) -> &Self {
        let body = self.assert_error(422, "validation_failed").parse_body();
        assert!(
            body["fields"][field].is_string(),
            "expected an error for {field}, got {body}"
        );
        self
    }
}

/// Asserts equality, except that objects in `actual` can have more fields, at any depth.
#[track_caller]
pub fn assert_json_includes(actual: &Value, expected: &Value) {
    assert!(
        includes_json(actual, expected),
        "expected {actual:#}\nto include {expected:#}"
    );
}

fn includes_json(actual: &Value, expected: &Value) -> bool {
    match (actual, expected) {
        (Value::Object(actual), Value::Object(expected)) => {
            expected.iter().all(|(key, expected)| {
                actual
                    .get(key)
                    .is_some_and(|actual| includes_json(actual, expected))
            })
        }
        (Value::Array(actual), Value::Array(expected)) => {
            actual.len() == expected.len()
                && actual
                    .iter()
                    .zip(expected)
                    .all(|(actual, expected)| includes_json(actual, expected))
        }
        _ => actual == expected,
    }
}
