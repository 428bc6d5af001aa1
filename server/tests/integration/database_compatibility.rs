//! The current server on the database of a released version.

use chrono::SecondsFormat;
use sea_orm::{ConnectionTrait, Database};
use serde_json::{Value, json};

use crate::support::environment::TestEnvironment;
use crate::support::fixtures::TestDevice;
use crate::support::mock_feeds::CELESTRAK_PATH;
use crate::support::test_app::TestApp;

/// Device 1 has had the push of `dispatch_storm`, device 2 has threshold G5, and FCM has deferred
/// device 3 by 30 minutes. Every CelesTrak group was requested at the start of the test clock.
const RELEASED_DATABASE_SQL: &str = include_str!("../fixtures/database-1.0.0.sql");

async fn start_on_released_database() -> TestApp {
    let environment = TestEnvironment::start().await;
    let url = format!("sqlite:{}?mode=rwc", environment.variables["OVALIS_DATABASE_PATH"]);
    let database = Database::connect(url).await.unwrap();
    database.execute_unprepared(RELEASED_DATABASE_SQL).await.unwrap();
    database.close().await.unwrap();
    TestApp::start_in(environment).await
}

#[tokio::test]
async fn every_registration_is_read() {
    let app = start_on_released_database().await;

    let rows = app.environment.list_registrations().await;

    let registrations = rows.iter().map(|row| {
        json!({
            "provider": row.provider.to_string(), "token": row.token,
            "threshold": row.threshold, "stations": row.stations,
            "registeredAt": row.registered_at.to_rfc3339_opts(SecondsFormat::Millis, true),
        })
    });
    let expected_registrations = json!([
        {
            "provider": "APNs", "token": TestDevice::new_ios(1).token(),
            "threshold": 1, "stations": [{ "lat": 69.6, "lon": 18.9 }],
            "registeredAt": "2027-01-10T21:20:10.792Z",
        },
        {
            "provider": "APNs sandbox", "token": TestDevice::new_ios(2).token(),
            "threshold": 5, "stations": [],
            "registeredAt": "2027-01-10T21:20:10.807Z",
        },
        {
            "provider": "FCM", "token": TestDevice::new_android(3).token(),
            "threshold": 1,
            "stations": [{ "lat": -42.9, "lon": 147.3 }, { "lat": 64.8, "lon": -147.7 }],
            "registeredAt": "2027-01-10T21:20:10.810Z",
        },
    ]);
    assert_eq!(Value::from_iter(registrations), expected_registrations);
}

#[tokio::test]
async fn every_device_id_still_identifies_its_registration() {
    let app = start_on_released_database().await;

    for device in [TestDevice::new_ios(1), TestDevice::new_ios(2), TestDevice::new_android(3)] {
        app.api.delete_registration(&device).await;
    }

    assert_eq!(app.environment.list_registrations().await, []);
}

#[tokio::test]
async fn a_recorded_push_is_not_repeated() {
    let mut app = start_on_released_database().await;
    assert_eq!(app.count_requests_per_poll([0]).await, [0]);
}

#[tokio::test]
async fn a_deferred_push_is_sent_at_its_retry_time() {
    let mut app = start_on_released_database().await;
    assert_eq!(app.count_requests_per_poll([29, 30]).await, [0, 1]);
}

#[tokio::test]
async fn the_cached_element_sets_are_served() {
    let app = start_on_released_database().await;
    let expected_tles = json!([{
        "noradId": 100_001, "name": "SATELLITE 100001", "epochUtc": "2027-01-10T06:00:00.500Z",
        "line1": "1 A0001U 26001A   27010.25000579  .00010000  00000+0  20000-3 0  9993",
        "line2": "2 A0001  51.6000 200.0000 0005000 150.0000  10.0000 15.50000000 10001",
    }]);
    assert_eq!(app.api.get_json("/tles").await["tles"], expected_tles);
}

#[tokio::test]
async fn the_download_time_is_reported() {
    let app = start_on_released_database().await;
    assert_eq!(app.api.get_json("/health").await["tlesFetchedAt"], "2027-01-10T12:00:00Z");
}

#[tokio::test]
async fn the_download_schedule_is_kept() {
    let app = start_on_released_database().await;
    for (elapsed_minutes, expected_request_count) in [(119, 0), (120, 4)] {
        app.download_elements(elapsed_minutes).await;
        assert_eq!(app.feeds.count_requests(CELESTRAK_PATH), expected_request_count);
    }
}
