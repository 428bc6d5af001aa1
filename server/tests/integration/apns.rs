//! The APNs protocol. The mock verifies HTTP/2, the fixed headers and the ES256 signature.

use axum::Json;
use axum::http::StatusCode;
use chrono::{TimeDelta, Utc};
use ovalis_server::push::PushProvider;
use serde_json::json;

use crate::support::fixtures::{TestDevice, build_bin, get_test_time};
use crate::support::mock_push::apns::build_refusal;
use crate::support::test_app::TestApp;

async fn start_with_refusal(status: u16, reason: &str) -> TestApp {
    let device = TestDevice::new_ios(1);
    let app = TestApp::start_with_device(&device).await;
    app.push.enqueue_refusal(&device, build_refusal(status, reason));
    app
}

#[tokio::test]
async fn the_payload_has_the_alert_and_the_data_for_the_app() {
    let mut app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    app.dispatch_storm(0).await;
    let text = "Kp 5.33 expected in 6 hours (10 Jan 18:00–21:00 UTC). Dark at your station then.";
    let expected_payload = json!({
        "aps": { "alert": { "title": "G1 storm forecast", "body": text }, "sound": "default" },
        "body": { "level": 1, "binStartUtc": "2027-01-10T18:00:00Z" },
    });
    assert_eq!(app.push.get_single_request().parse_payload(), expected_payload);
}

#[tokio::test]
async fn the_push_expires_an_hour_after_the_storm() {
    let mut app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    app.dispatch_bins(&[build_bin(6, 5.0), build_bin(9, 5.0)], 0).await;
    let expiration = app.push.get_single_request().apns_expiration;
    assert_eq!(expiration, Some(get_test_time(13 * 60).timestamp()));
}

#[tokio::test]
async fn an_urgent_push_is_time_sensitive_with_sound() {
    let mut app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    app.dispatch_storm(5 * 60).await;
    let aps = &app.push.get_single_request().parse_payload()["aps"];
    assert_eq!([&aps["interruption-level"], &aps["sound"]], ["time-sensitive", "default"]);
}

#[tokio::test]
async fn a_distant_storm_has_no_sound_at_night() {
    let mut app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    app.dispatch_bins(&[build_bin(30, 5.0)], 12 * 60).await;
    let aps = &app.push.get_single_request().parse_payload()["aps"];
    assert_eq!(Vec::from_iter(aps.as_object().unwrap().keys()), ["alert"]);
}

#[tokio::test]
async fn a_push_goes_to_the_environment_of_its_token() {
    for (environment, expected_provider) in
        [("production", PushProvider::ApnsProduction), ("sandbox", PushProvider::ApnsSandbox)]
    {
        let device = TestDevice::new_ios(1).with_field("/token/apnsEnvironment", environment);
        let mut app = TestApp::start_with_device(&device).await;
        app.dispatch_storm(0).await;
        assert_eq!(app.push.get_single_request().provider, expected_provider);
    }
}

#[tokio::test]
async fn concurrent_pushes_share_one_provider_token() {
    let mut app = TestApp::start().await;
    app.api.register_devices((0..5).map(TestDevice::new_ios)).await;
    assert_eq!(app.count_requests_per_poll([0]).await, [5]);
    assert_eq!(app.push.lock_state().apns_provider_tokens.len(), 1);
}

#[tokio::test]
async fn an_expired_provider_token_is_replaced_within_the_poll() {
    let mut app = start_with_refusal(403, "ExpiredProviderToken").await;
    assert_eq!(app.count_requests_per_poll([0, 5]).await, [2, 0]);
    assert_eq!(app.push.lock_state().apns_provider_tokens.len(), 2);
}

#[tokio::test]
async fn a_throttled_push_is_retried_after_a_minute() {
    let mut app = start_with_refusal(429, "TooManyRequests").await;
    assert_eq!(app.count_requests_per_poll([0, 0, 1]).await, [1, 0, 1]);
}

#[tokio::test]
async fn a_bad_device_token_is_deleted() {
    let mut app = start_with_refusal(400, "BadDeviceToken").await;
    app.dispatch_storm(0).await;
    assert_eq!(app.environment.list_registrations().await, []);
}

#[tokio::test]
async fn an_unregistered_token_is_deleted_unless_it_was_registered_after_the_timestamp() {
    for (timestamp_offset_minutes, expected_row_count) in [(1, 0), (-60, 1)] {
        let device = TestDevice::new_ios(1);
        let mut app = TestApp::start_with_device(&device).await;
        let timestamp = Utc::now() + TimeDelta::minutes(timestamp_offset_minutes);
        let body = json!({ "reason": "Unregistered", "timestamp": timestamp.timestamp_millis() });
        app.push.enqueue_refusal(&device, (StatusCode::GONE, Json(body)));

        app.dispatch_storm(0).await;

        assert_eq!(app.environment.list_registrations().await.len(), expected_row_count);
    }
}

#[tokio::test]
async fn a_configuration_fault_keeps_the_token_without_a_retry() {
    for (status, reason) in [(400, "DeviceTokenNotForTopic"), (403, "InvalidProviderToken")] {
        let mut app = start_with_refusal(status, reason).await;
        assert_eq!(app.count_requests_per_poll([0, 60]).await, [1, 0]);
        assert_eq!(app.environment.list_registrations().await.len(), 1);
    }
}
