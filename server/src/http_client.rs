//! Settings and helpers shared by every outgoing HTTP request.

use std::time::Duration;

use anyhow::Context;
use axum::body::{Body, to_bytes};
use reqwest::{Client, ClientBuilder, Response, redirect};
use url::Url;

const USER_AGENT: &str = concat!(env!("CARGO_PKG_NAME"), "/", env!("CARGO_PKG_VERSION"));
/// Shorter than `REQUEST_TIMEOUT`, so that an unreachable host is reported as a connection error.
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
/// The largest expected response, a CelesTrak group, is under 100 KB.
const MAX_RESPONSE_BYTES: usize = 4 * 1024 * 1024;

pub fn create_client_builder() -> ClientBuilder {
    Client::builder()
        .user_agent(USER_AGENT)
        .connect_timeout(CONNECT_TIMEOUT)
        .timeout(REQUEST_TIMEOUT)
        .redirect(redirect::Policy::none())
}

/// Appends percent-encoded `segments` to the path of an http(s) `base_url`.
pub fn append_path(base_url: &Url, segments: &[&str]) -> Url {
    let mut url = base_url.clone();
    url.path_segments_mut().expect("an http(s) URL has a path").pop_if_empty().extend(segments);
    url
}

/// Returns the body of a 2xx response. Any other status is an error.
pub async fn read_text(response: Response) -> anyhow::Result<String> {
    let status = response.status();
    anyhow::ensure!(status.is_success(), "response status is {status}");
    let body = Body::new(reqwest::Body::from(response));
    let bytes = to_bytes(body, MAX_RESPONSE_BYTES).await.context("failed to read response body")?;
    Ok(String::from_utf8_lossy(&bytes).into_owned())
}
