//! The FCM protocol. The mock verifies the RS256 assertion and the access token.

use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde_json::json;

use crate::support::fixtures::{TestDevice, build_bin};
use crate::support::mock_push::fcm::build_refusal;
use crate::support::test_app::TestApp;

async fn start_with_refusals(refusals: impl IntoIterator<Item = Response>) -> TestApp {
    let device = TestDevice::new_android(1);
    let app = TestApp::start_with_device(&device).await;
    for refusal in refusals {
        app.push.enqueue_refusal(&device, refusal);
    }
    app
}

#[tokio::test]
async fn the_payload_has_the_notification_and_the_data_for_the_app() {
    let device = TestDevice::new_android(1);
    let mut app = TestApp::start_with_device(&device).await;
    app.dispatch_storm(0).await;
    let text = "Kp 5.33 expected in 6 hours (10 Jan 18:00–21:00 UTC). Dark at your station then.";
    let expected_message = json!({
        "token": device.token(),
        "notification": { "title": "G1 storm forecast", "body": text },
        "data": { "body": r#"{"binStartUtc":"2027-01-10T18:00:00Z","level":1}"# },
        "android": {
            "priority": "high",
            "ttl": "36000s",
            "notification": { "channelId": "storm-alerts", "tag": "storm" },
        },
    });
    let payload = app.push.get_single_request().parse_payload();
    assert_eq!(payload, json!({ "message": expected_message }));
}

#[tokio::test]
async fn a_distant_storm_uses_the_silent_channel_at_night() {
    let mut app = TestApp::start_with_device(&TestDevice::new_android(1)).await;
    app.dispatch_bins(&[build_bin(30, 5.0)], 12 * 60).await;
    let android = &app.push.get_single_request().parse_payload()["message"]["android"];
    assert_eq!(android["notification"]["channelId"], "storm-alerts-silent");
}

#[tokio::test]
async fn concurrent_pushes_share_one_access_token() {
    let mut app = TestApp::start().await;
    app.api.register_devices((0..5).map(TestDevice::new_android)).await;
    assert_eq!(app.count_requests_per_poll([0]).await, [5]);
    assert_eq!(app.push.lock_state().oauth_request_count, 1);
}

#[tokio::test]
async fn a_refused_access_token_is_replaced_within_the_poll() {
    let mut app = start_with_refusals([StatusCode::UNAUTHORIZED.into_response()]).await;
    assert_eq!(app.count_requests_per_poll([0, 5]).await, [2, 0]);
    assert_eq!(app.push.lock_state().oauth_request_count, 2);
}

#[tokio::test]
async fn a_second_refused_access_token_defers_the_push_to_the_next_poll() {
    let refusals = [StatusCode::UNAUTHORIZED; 2].map(IntoResponse::into_response);
    let mut app = start_with_refusals(refusals).await;
    assert_eq!(app.count_requests_per_poll([0, 5]).await, [2, 1]);
}

#[tokio::test]
async fn a_failed_token_request_is_not_repeated_for_each_device() {
    let mut app = TestApp::start().await;
    app.api.register_devices((0..5).map(TestDevice::new_android)).await;
    app.push.lock_state().is_oauth_unavailable = true;
    app.dispatch_storm(0).await;
    assert_eq!(app.push.lock_state().oauth_request_count, 1);
}

#[tokio::test]
async fn a_failed_token_request_loses_no_push() {
    let mut app = TestApp::start_with_device(&TestDevice::new_android(1)).await;
    app.push.lock_state().is_oauth_unavailable = true;
    app.dispatch_storm(0).await;

    app.push.lock_state().is_oauth_unavailable = false;
    let mut app = TestApp::start_in(app.environment).await;

    assert_eq!(app.count_requests_per_poll([5]).await, [1]);
}

#[tokio::test]
async fn a_server_error_is_retried_at_the_next_poll() {
    let gateway_error = (StatusCode::BAD_GATEWAY, "<html>").into_response();
    let mut app = start_with_refusals([build_refusal(500, "INTERNAL"), gateway_error]).await;
    assert_eq!(app.count_requests_per_poll([0, 5, 10, 15]).await, [1, 1, 1, 0]);
}

#[tokio::test]
async fn an_unregistered_token_is_deleted() {
    let mut app = start_with_refusals([build_refusal(404, "UNREGISTERED")]).await;
    app.dispatch_storm(0).await;
    assert_eq!(app.environment.list_registrations().await, []);
}

#[tokio::test]
async fn any_other_refusal_keeps_the_token_without_a_retry() {
    let refusals = [
        StatusCode::NOT_FOUND.into_response(),
        build_refusal(400, "INVALID_ARGUMENT"),
        build_refusal(403, "SENDER_ID_MISMATCH"),
    ];
    for refusal in refusals {
        let mut app = start_with_refusals([refusal]).await;
        assert_eq!(app.count_requests_per_poll([0, 60]).await, [1, 0]);
        assert_eq!(app.environment.list_registrations().await.len(), 1);
    }
}
