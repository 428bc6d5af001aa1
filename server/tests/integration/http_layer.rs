//! Behaviour that every route shares, and the OpenAPI document.

use std::process::Command;

use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::support::api_client::assert_error;
use crate::support::environment::TestEnvironment;
use crate::support::fixtures::TestDevice;
use crate::support::test_app::TestApp;

async fn create_environment_with_one_request_quota() -> TestEnvironment {
    TestEnvironment::start().await.with_variable("OVALIS_RATE_LIMIT_PER_MINUTE", "1")
}

async fn get_status_for_client(app: &TestApp, forwarded_for: &str) -> u16 {
    let response = app.api.get_with_header("/health", "x-forwarded-for", forwarded_for).await;
    response.status().as_u16()
}

#[test]
fn the_committed_openapi_document_is_current() {
    let output = Command::new(env!("CARGO_BIN_EXE_print-openapi")).output().unwrap();
    assert!(
        output.stdout == include_bytes!("../../openapi.json"),
        "run `cargo run --bin print-openapi > openapi.json`"
    );
}

#[tokio::test]
async fn an_unknown_path_is_a_json_error() {
    let app = TestApp::start().await;
    assert_error(app.api.get_path("/devices").await, 404, "notFound").await;
}

#[tokio::test]
async fn a_registration_cannot_be_read_back() {
    let app = TestApp::start().await;
    assert_error(app.api.get_path("/registration").await, 405, "methodNotAllowed").await;
}

#[tokio::test]
async fn a_body_over_the_limit_is_refused() {
    let app = TestApp::start().await;
    let device = TestDevice::new_android(1).with_field("/token/value", "a".repeat(17_000));
    assert_error(app.api.put_registration(&device).await, 413, "payloadTooLarge").await;
}

#[tokio::test]
async fn a_body_that_never_arrives_times_out() {
    let app = TestApp::start().await;
    let address = app.api.base_url.trim_start_matches("http://");
    let mut stream = TcpStream::connect(address).await.unwrap();
    let request_head = format!(
        "PUT /registration HTTP/1.1\r\nhost: {address}\r\nauthorization: Bearer {}\r\n\
        content-type: application/json\r\ncontent-length: 100\r\nconnection: close\r\n\r\n",
        TestDevice::new_ios(1).id
    );

    stream.write_all(request_head.as_bytes()).await.unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.starts_with("HTTP/1.1 408"), "{response}");
}

#[tokio::test]
async fn no_cross_origin_access_is_granted() {
    let app = TestApp::start().await;
    let response = app.api.get_with_header("/health", "origin", "https://example.org").await;
    assert_eq!(response.headers().get("access-control-allow-origin"), None);
}

#[tokio::test]
async fn a_client_over_its_quota_is_told_when_to_retry() {
    let app = TestApp::start_in(create_environment_with_one_request_quota().await).await;
    app.api.get_path("/health").await;

    let response = app.api.get_path("/health").await;

    let retry_after = response.headers()["retry-after"].to_str().unwrap();
    assert!((1..=60).contains(&retry_after.parse::<u32>().unwrap()));
    assert_error(response, 429, "rateLimited").await;
}

#[tokio::test]
async fn the_default_quota_allows_type_ahead_search() {
    let environment =
        TestEnvironment::start().await.without_variables(&["OVALIS_RATE_LIMIT_PER_MINUTE"]);
    let app = TestApp::start_in(environment).await;
    for _keystroke in 0..300 {
        assert_eq!(app.api.get_path("/places?query=abisko").await.status(), 200);
    }
}

#[tokio::test]
async fn x_forwarded_for_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start_in(create_environment_with_one_request_quota().await).await;
    assert_eq!(get_status_for_client(&app, "192.0.2.1").await, 200);
    assert_eq!(get_status_for_client(&app, "192.0.2.2").await, 429);
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_quotas() {
    let environment = create_environment_with_one_request_quota()
        .await
        .with_variable("OVALIS_TRUSTED_PROXIES", "10.0.0.0/8, 127.0.0.1");
    let app = TestApp::start_in(environment).await;
    assert_eq!(get_status_for_client(&app, "192.0.2.1").await, 200);
    assert_eq!(get_status_for_client(&app, "192.0.2.2").await, 200);
    assert_eq!(get_status_for_client(&app, "192.0.2.1").await, 429);
}
