use std::net::SocketAddr;

use reqwest::header::HeaderMap;
use reqwest::redirect::Policy;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;
use url::Url;
use vouchmint::storage::install_tls_provider;

use crate::{TestApp, TestResponse};

/// An HTTP client for one instance. It does not follow redirects.
#[derive(Clone)]
pub struct ApiClient {
    client: Client,
    base_url: Url,
    headers: HeaderMap,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        install_tls_provider();
        let client = Client::builder()
            .redirect(Policy::none())
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            client,
            base_url: format!("http://{address}").parse().unwrap(),
            headers: HeaderMap::new(),
        }
    }

    /// Returns a copy that sends this header with every request.
    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    pub fn with_token(&self, token: &str) -> Self {
        self.with_header("authorization", &format!("Bearer {token}"))
    }

    /// Returns a copy, with the same session, that calls another instance.
    pub fn with_instance(&self, app: &TestApp) -> Self {
        Self {
            headers: self.headers.clone(),
            ..app.create_client()
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send_json(Method::GET, path, Value::Null).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn post_empty(&self, path: &str) -> TestResponse {
        self.post(path, Value::Null).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send_json(Method::DELETE, path, Value::Null).await
    }

    /// Follows `nextCursor` to the end of a list, and returns `field` of every item.
    pub async fn collect_field(&self, path: &str, field: &str) -> Vec<Value> {
        let mut values = Vec::new();
        let mut request = self.build_request(Method::GET, path);
        loop {
            let page = TestResponse::receive(request).await.json();
            let items = page["items"].as_array().unwrap();
            values.extend(items.iter().map(|item| item[field].clone()));
            let Some(cursor) = page["nextCursor"].as_str() else {
                return values;
            };
            request = self
                .build_request(Method::GET, path)
                .query(&[("cursor", cursor)]);
        }
    }

    /// `Value::Null` sends no body.
    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> TestResponse {
        let request = self.build_request(method, path);
        TestResponse::receive(if body.is_null() {
            request
        } else {
            request.json(&body)
        })
        .await
    }

    /// For other bodies; pass the result to `TestResponse::receive`. `path` can be a whole URL.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, self.base_url.join(path).unwrap())
            .headers(self.headers.clone())
    }
}
