//! The real binary, from a NOAA response to a push, through restarts and kills.

use std::time::Duration;

use ovalis_server::alerts::BATCH_SIZE;
use rustix::process::Signal;

use crate::support::environment::TestEnvironment;
use crate::support::fixtures::TestDevice;
use crate::support::mock_feeds::CELESTRAK_PATH;
use crate::support::process::ServerProcess;
use crate::support::{reserve_closed_port, wait_until};

const DEVICE_COUNT: usize = 3 * BATCH_SIZE;

/// Returns while the second of three batches is being sent.
async fn start_fan_out(environment: &TestEnvironment) -> ServerProcess {
    let (server, api) = ServerProcess::start(environment).await;
    api.register_devices((0..DEVICE_COUNT).map(TestDevice::new_ios)).await;
    environment.feeds.publish_upcoming_bins(&[5.33]);
    wait_until(|| environment.push.count_requests() > BATCH_SIZE).await;
    server
}

async fn run_server_for_one_poll(environment: &TestEnvironment) {
    let _server = ServerProcess::start(environment).await;
    environment.feeds.wait_for_complete_poll().await;
}

#[tokio::test]
async fn acceptance_10_a_predicted_kp_of_5_33_sends_one_push_and_a_repeat_sends_none() {
    for device in [TestDevice::new_ios(1), TestDevice::new_android(1)] {
        let environment = TestEnvironment::start().await;
        let (_server, api) = ServerProcess::start(&environment).await;
        api.register_device(&device).await;

        environment.feeds.publish_upcoming_bins(&[5.33]);
        wait_until(|| environment.push.count_requests() > 0).await;
        environment.feeds.wait_for_complete_poll().await;

        assert_eq!(environment.push.get_single_request().device_token, device.token());
    }
}

#[tokio::test]
async fn acceptance_10_a_restart_between_the_two_polls_sends_no_second_push() {
    let environment = TestEnvironment::start().await;
    let (mut server, api) = ServerProcess::start(&environment).await;
    api.register_device(&TestDevice::new_ios(1)).await;
    environment.feeds.publish_upcoming_bins(&[5.33]);
    wait_until(|| environment.push.count_requests() > 0).await;

    server.stop_with_signal(Signal::INT).await;
    run_server_for_one_poll(&environment).await;

    assert_eq!(environment.push.count_requests(), 1);
}

#[tokio::test]
async fn a_kill_during_a_fan_out_repeats_no_push_and_loses_at_most_one_batch() {
    let environment = TestEnvironment::start().await;
    environment.push.lock_state().response_limit = Some(BATCH_SIZE);
    let mut server = start_fan_out(&environment).await;

    server.stop_with_signal(Signal::KILL).await;
    environment.push.lock_state().response_limit = None;
    run_server_for_one_poll(&environment).await;

    let request_count = environment.push.count_requests();
    assert_eq!(environment.push.count_distinct_tokens(), request_count);
    assert!(request_count > DEVICE_COUNT - BATCH_SIZE, "{request_count}");
}

#[tokio::test]
async fn a_kill_during_a_fan_out_loses_no_registration() {
    let environment = TestEnvironment::start().await;
    environment.push.lock_state().response_limit = Some(0);
    let (mut server, api) = ServerProcess::start(&environment).await;
    api.register_devices((0..20).map(TestDevice::new_ios)).await;
    environment.feeds.publish_upcoming_bins(&[5.33]);
    wait_until(|| environment.push.count_requests() > 0).await;
    api.register_devices((20..40).map(TestDevice::new_ios)).await;

    server.stop_with_signal(Signal::KILL).await;

    assert_eq!(environment.list_registrations().await.len(), 40);
}

#[tokio::test]
async fn a_graceful_shutdown_during_a_fan_out_loses_no_push() {
    let environment = TestEnvironment::start().await;
    environment.push.lock_state().latency = Duration::from_millis(200);
    let mut server = start_fan_out(&environment).await;

    assert!(server.stop_with_signal(Signal::TERM).await.success());
    run_server_for_one_poll(&environment).await;

    assert_eq!(environment.push.count_requests(), DEVICE_COUNT);
    assert_eq!(environment.push.count_distinct_tokens(), DEVICE_COUNT);
}

#[tokio::test]
async fn the_four_celestrak_groups_are_requested_once_after_the_start() {
    let environment = TestEnvironment::start().await;
    let _server = ServerProcess::start(&environment).await;
    wait_until(|| environment.feeds.count_requests(CELESTRAK_PATH) >= 4).await;
    environment.feeds.wait_for_complete_poll().await;
    assert_eq!(environment.feeds.count_requests(CELESTRAK_PATH), 4);
}

#[tokio::test]
async fn the_most_verbose_log_has_no_token_device_id_coordinate_or_query() {
    let (_socket, closed_url) = reserve_closed_port();
    let environment = TestEnvironment::start()
        .await
        .with_variable("OVALIS_LOG_LEVEL", "trace")
        .with_variable("OVALIS_APNS_PRODUCTION_URL", &closed_url);
    let (server, api) = ServerProcess::start(&environment).await;
    let device = TestDevice::new_ios(1).with_field("/stations/0/lon", -147.7);

    api.register_device(&device).await;
    api.put_registration(&device.clone().with_field("/threshold", device.token())).await;
    api.search_places("abisko").await;
    environment.feeds.publish_upcoming_bins(&[5.33]);
    wait_until(|| server.read_log().contains("push failed")).await;

    let log = server.read_log();
    for private_value in [device.token(), &device.id, "-147.7", "abisko"] {
        assert!(!log.contains(private_value), "{private_value}");
    }
}
