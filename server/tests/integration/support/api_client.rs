//! A client for the server's HTTP API.

use futures_util::{StreamExt, stream};
use reqwest::{Client, Method, RequestBuilder, Response, StatusCode};
use serde_json::Value;

use super::fixtures::TestDevice;

const CONNECTION_COUNT: usize = 16;

pub struct ApiClient {
    client: Client,
    pub base_url: String,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        // Without automatic decompression, a test sees the `Content-Encoding` that was sent.
        let client = Client::builder().no_gzip().no_proxy().build().unwrap();
        Self { client, base_url }
    }

    fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, format!("{}{path}", self.base_url))
    }

    pub async fn get_path(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn get_with_header(&self, path: &str, name: &str, value: &str) -> Response {
        let request = self.build_request(Method::GET, path).header(name, value);
        request.send().await.unwrap()
    }

    pub async fn get_json(&self, path: &str) -> Value {
        let response = self.get_path(path).await;
        assert_eq!(response.status(), StatusCode::OK, "{path}");
        response.json().await.unwrap()
    }

    pub async fn put_registration(&self, device: &TestDevice) -> Response {
        let request = self.build_request(Method::PUT, "/registration");
        request.bearer_auth(&device.id).json(&device.body).send().await.unwrap()
    }

    pub async fn register_device(&self, device: &TestDevice) {
        let response = self.put_registration(device).await;
        assert_eq!(response.status(), StatusCode::NO_CONTENT);
    }

    pub async fn register_devices(&self, devices: impl Iterator<Item = TestDevice>) {
        stream::iter(devices)
            .for_each_concurrent(CONNECTION_COUNT, async |device| {
                self.register_device(&device).await
            })
            .await;
    }

    pub async fn delete_registration(&self, device: &TestDevice) -> Response {
        let request = self.build_request(Method::DELETE, "/registration");
        request.bearer_auth(&device.id).send().await.unwrap()
    }

    pub async fn search_places(&self, query: &str) -> Vec<Value> {
        let query = String::from_iter(url::form_urlencoded::byte_serialize(query.as_bytes()));
        let mut body = self.get_json(&format!("/places?query={query}")).await;
        serde_json::from_value(body["places"].take()).unwrap()
    }
}

/// Asserts the status and the `code` of an error response, and returns its `message`.
pub async fn assert_error(response: Response, expected_status: u16, expected_code: &str) -> String {
    assert_eq!(response.status(), expected_status);
    let body: Value = response.json().await.unwrap();
    assert_eq!(body["code"], expected_code);
    body["message"].as_str().unwrap().to_owned()
}
