//! What the fan-out does when a provider fails.

use ovalis_server::alerts::BATCH_SIZE;

use crate::support::fixtures::{TestDevice, build_bin};
use crate::support::mock_push::{apns, fcm};
use crate::support::reserve_closed_port;
use crate::support::test_app::TestApp;

/// Registers one batch of iOS devices, of which APNs refuses `refused_count` once with a 503, and
/// then `last_device`, which falls into the second batch.
async fn start_with_two_batches(refused_count: usize, last_device: &TestDevice) -> TestApp {
    let app = TestApp::start().await;
    app.api.register_devices((0..BATCH_SIZE).map(TestDevice::new_ios)).await;
    app.api.register_device(last_device).await;
    for device in (0..refused_count).map(TestDevice::new_ios) {
        app.push.enqueue_refusal(&device, apns::build_refusal(503, "ServiceUnavailable"));
    }
    app
}

#[tokio::test]
async fn a_refused_push_is_sent_again_once_retry_after_has_passed() {
    let device = TestDevice::new_android(1);
    let mut app = TestApp::start_with_device(&device).await;
    let refusal = ([("retry-after", "600")], fcm::build_refusal(429, "QUOTA_EXCEEDED"));
    app.push.enqueue_refusal(&device, refusal);

    assert_eq!(app.count_requests_per_poll([0, 9, 10, 15]).await, [1, 0, 1, 0]);
}

#[tokio::test]
async fn a_retry_delay_survives_a_restart() {
    let device = TestDevice::new_ios(1);
    let mut app = TestApp::start_with_device(&device).await;
    app.push.enqueue_refusal(&device, apns::build_refusal(503, "ServiceUnavailable"));
    app.dispatch_storm(0).await;

    let mut app = TestApp::start_in(app.environment).await;

    assert_eq!(app.count_requests_per_poll([14, 15]).await, [0, 1]);
}

#[tokio::test]
async fn a_refused_higher_level_keeps_the_record_of_the_lower_level() {
    let device = TestDevice::new_android(1);
    let mut app = TestApp::start_with_device(&device).await;
    app.dispatch_bins(&[build_bin(6, 5.0)], 0).await;
    app.push.enqueue_refusal(&device, fcm::build_refusal(503, "UNAVAILABLE"));
    app.dispatch_bins(&[build_bin(6, 7.0)], 5).await;

    app.dispatch_bins(&[build_bin(6, 5.0)], 10).await;
    assert_eq!(app.push.count_requests(), 2);
    app.dispatch_bins(&[build_bin(6, 7.0)], 15).await;
    assert_eq!(app.push.count_requests(), 3);
}

#[tokio::test]
async fn a_push_is_sent_again_when_no_connection_was_made() {
    const VARIABLE: &str = "OVALIS_APNS_PRODUCTION_URL";
    let app = TestApp::start().await;
    app.api.register_devices((0..20).map(TestDevice::new_ios)).await;
    let mock_url = app.environment.variables[VARIABLE].clone();
    let (_socket, closed_url) = reserve_closed_port();
    let mut app = TestApp::start_in(app.environment.with_variable(VARIABLE, &closed_url)).await;
    app.dispatch_storm(0).await;

    let mut app = TestApp::start_in(app.environment.with_variable(VARIABLE, &mock_url)).await;

    assert_eq!(app.count_requests_per_poll([5]).await, [20]);
}

#[tokio::test]
async fn a_push_that_timed_out_is_not_sent_again() {
    let mut app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    app.push.lock_state().response_limit = Some(0);

    assert_eq!(app.count_requests_per_poll([0, 60]).await, [1, 0]);
}

#[tokio::test]
async fn a_minority_of_refusals_does_not_delay_the_next_batch() {
    let mut app = start_with_two_batches(50, &TestDevice::new_ios(BATCH_SIZE)).await;
    assert_eq!(app.count_requests_per_poll([0, 15]).await, [BATCH_SIZE + 1, 50]);
}

#[tokio::test]
async fn one_refused_device_does_not_suspend_its_provider() {
    let device = TestDevice::new_ios(1);
    let mut app = TestApp::start_with_device(&device).await;
    app.push.enqueue_refusal(&device, apns::build_refusal(500, "InternalServerError"));
    app.dispatch_storm(0).await;

    app.api.register_device(&TestDevice::new_ios(2)).await;

    assert_eq!(app.count_requests_per_poll([5]).await, [1]);
}

#[tokio::test]
async fn an_outage_suspends_the_provider_until_its_retry_delay_has_passed() {
    let mut app = start_with_two_batches(BATCH_SIZE, &TestDevice::new_ios(BATCH_SIZE)).await;
    assert_eq!(app.count_requests_per_poll([0, 5, 15]).await, [BATCH_SIZE, 0, BATCH_SIZE + 1]);
}

#[tokio::test]
async fn an_outage_does_not_delay_the_other_provider() {
    let mut app = start_with_two_batches(BATCH_SIZE, &TestDevice::new_android(BATCH_SIZE)).await;
    assert_eq!(app.count_requests_per_poll([0]).await, [BATCH_SIZE + 1]);
}
