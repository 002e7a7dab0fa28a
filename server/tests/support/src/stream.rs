use reqwest::{Method, Response};
use serde_json::Value;
use tokio::time::timeout;

use crate::wait::WAIT_TIMEOUT;
use crate::{ApiClient, TestApp};

/// An open `/stream` response.
pub struct EventStream {
    response: Response,
    buffer: String,
}

impl ApiClient {
    /// Opens `/stream` and consumes its initial `resync`.
    pub async fn open_stream(&self) -> EventStream {
        let response = self
            .build_request(Method::GET, "/stream")
            .send()
            .await
            .unwrap();
        assert_eq!(response.status(), 200);
        let mut stream = EventStream {
            response,
            buffer: String::new(),
        };
        assert_eq!(stream.read_topic().await.as_deref(), Some("resync"));
        stream
    }
}

impl TestApp {
    /// Starts a second instance, and opens the client's stream on it.
    pub async fn open_stream_on_second_instance(&self, client: &ApiClient) -> EventStream {
        let second_instance = self.start_second_instance().await;
        client.with_instance(&second_instance).open_stream().await
    }
}

impl EventStream {
    pub async fn wait_for_topic(&mut self, expected_topic: &str) {
        while let Some(topic) = self.read_topic().await {
            if topic == expected_topic {
                return;
            }
        }
        panic!("stream ended before topic {expected_topic}");
    }

    pub async fn wait_for_end(&mut self) {
        while self.read_topic().await.is_some() {}
    }

    /// Returns the next event's topic, or `None` when the stream ends.
    pub async fn read_topic(&mut self) -> Option<String> {
        let data = timeout(WAIT_TIMEOUT, self.read_data())
            .await
            .expect("no event before the timeout")?;
        let event: Value = serde_json::from_str(&data).unwrap();
        Some(event["topic"].as_str().unwrap().to_owned())
    }

    async fn read_data(&mut self) -> Option<String> {
        loop {
            while let Some(line_end) = self.buffer.find('\n') {
                let line: String = self.buffer.drain(..=line_end).collect();
                if let Some(data) = line.strip_prefix("data:") {
                    return Some(data.to_owned());
                }
            }
            let chunk = self.response.chunk().await.unwrap()?;
            self.buffer.push_str(str::from_utf8(&chunk).unwrap());
        }
    }
}
