//! Which devices get a push, and that none gets one twice.

use std::time::Duration;

use ovalis_server::alerts::MAX_CONCURRENT_PUSHES;

use crate::support::fixtures::{TestDevice, build_bin, get_test_time};
use crate::support::test_app::{TestApp, build_components};
use crate::support::wait_until;

#[tokio::test]
async fn only_devices_whose_threshold_is_reached_get_a_push() {
    let g2_device = TestDevice::new_ios(1).with_field("/threshold", 2);
    let g3_device = TestDevice::new_ios(2).with_field("/threshold", 3);
    let mut app = TestApp::start_with_device(&g2_device).await;
    app.api.register_device(&g3_device).await;

    app.dispatch_bins(&[build_bin(6, 5.67)], 0).await;

    assert_eq!(app.push.get_single_request().device_token, g2_device.token());
}

#[tokio::test]
async fn each_higher_level_gets_one_push() {
    let mut app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    for kp in [5.0, 5.33, 7.0, 7.0, 6.0] {
        app.dispatch_bins(&[build_bin(6, kp)], 0).await;
    }
    let requests = app.push.lock_state().requests.clone();
    let levels: Vec<_> =
        requests.iter().map(|request| request.parse_payload()["body"]["level"].take()).collect();
    assert_eq!(levels, [1, 3]);
}

#[tokio::test]
async fn registering_again_with_a_new_token_repeats_no_push() {
    let device = TestDevice::new_ios(1);
    let mut app = TestApp::start_with_device(&device).await;
    app.dispatch_storm(0).await;

    app.api.register_device(&device.with_field("/token/value", "00ff")).await;
    app.dispatch_storm(5).await;

    assert_eq!(app.push.count_requests(), 1);
}

#[tokio::test]
async fn a_token_under_a_new_device_id_repeats_no_push() {
    let old_device = TestDevice::new_android(1);
    let mut app = TestApp::start_with_device(&old_device).await;
    app.dispatch_storm(0).await;

    let new_device = TestDevice::new_android(2).with_field("/token/value", old_device.token());
    app.api.register_device(&new_device).await;
    app.dispatch_storm(5).await;

    assert_eq!(app.push.count_requests(), 1);
}

#[tokio::test]
async fn merging_two_registrations_keeps_the_higher_recorded_level() {
    let [first_device, second_device] = [1, 2].map(TestDevice::new_ios);
    let mut app = TestApp::start_with_device(&first_device).await;
    app.dispatch_bins(&[build_bin(6, 5.0)], 0).await;
    let first_device = first_device.with_field("/threshold", 5);
    app.api.register_device(&first_device).await;
    app.api.register_device(&second_device).await;
    app.dispatch_bins(&[build_bin(6, 7.0)], 5).await;

    let merged_device = second_device.with_field("/token/value", first_device.token());
    app.api.register_device(&merged_device).await;
    app.dispatch_bins(&[build_bin(6, 7.0)], 10).await;

    assert_eq!(app.push.count_requests(), 2);
}

#[tokio::test]
async fn overlapping_polls_of_two_servers_send_one_push() {
    let mut app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    let mut other_dispatcher = build_components(&app.environment).await.dispatcher;
    let bins = [build_bin(6, 5.33)];

    let ((), other_result) = tokio::join!(
        app.dispatch_bins(&bins, 0),
        other_dispatcher.send_due_alerts(&bins, || get_test_time(0)),
    );

    other_result.unwrap();
    assert_eq!(app.push.count_requests(), 1);
}

#[tokio::test]
async fn nothing_is_marked_as_sent_while_a_provider_is_off() {
    const VARIABLE: &str = "OVALIS_FCM_SERVICE_ACCOUNT_PATH";
    let app = TestApp::start_with_device(&TestDevice::new_android(1)).await;
    let key_path = app.environment.variables[VARIABLE].clone();
    let mut app = TestApp::start_in(app.environment.without_variables(&[VARIABLE])).await;
    app.dispatch_storm(0).await;
    assert_eq!(app.push.count_requests(), 0);

    let mut app = TestApp::start_in(app.environment.with_variable(VARIABLE, &key_path)).await;
    app.dispatch_storm(5).await;

    assert_eq!(app.push.count_requests(), 1);
}

#[tokio::test]
async fn concurrent_pushes_are_bounded() {
    let mut app = TestApp::start().await;
    let devices = (0..MAX_CONCURRENT_PUSHES + 50).map(TestDevice::new_alternating);
    app.api.register_devices(devices).await;
    let push = app.push.clone();
    push.lock_state().response_limit = Some(0);

    tokio::spawn(async move { app.dispatch_storm(0).await });
    wait_until(|| push.count_requests() >= MAX_CONCURRENT_PUSHES).await;
    tokio::time::sleep(Duration::from_millis(300)).await;

    assert_eq!(push.count_requests(), MAX_CONCURRENT_PUSHES);
}
