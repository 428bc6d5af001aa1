//! `PUT /registration` and `DELETE /registration`.

use std::fs;

use ovalis_server::database::entities::notified_bin;
use ovalis_server::database::prune_database;
use ovalis_server::registration::StationPosition;
use sea_orm::EntityTrait;
use serde_json::json;

use crate::support::api_client::assert_error;
use crate::support::environment::TestEnvironment;
use crate::support::fixtures::{TestDevice, get_test_time};
use crate::support::test_app::TestApp;

#[tokio::test]
async fn a_second_put_replaces_the_registration() {
    let app = TestApp::start_with_device(&TestDevice::new_ios(1)).await;
    let device =
        TestDevice::new_ios(1).with_field("/threshold", 4).with_field("/token/value", "00ff");

    app.api.register_device(&device).await;

    let rows = app.environment.list_registrations().await;
    let fields: Vec<_> = rows.iter().map(|row| (row.token.as_str(), row.threshold)).collect();
    assert_eq!(fields, [("00ff", 4)]);
}

#[tokio::test]
async fn coordinates_are_stored_rounded_to_a_tenth_of_a_degree() {
    let station = json!({ "lat": -42.8821, "lon": 147.3272 });
    let device = TestDevice::new_ios(1).with_field("/stations/0", station);

    let app = TestApp::start_with_device(&device).await;

    let rows = app.environment.list_registrations().await;
    assert_eq!(rows[0].stations.0, [StationPosition { lat: -42.9, lon: 147.3 }]);
}

#[tokio::test]
async fn zero_to_fifty_stations_are_accepted() {
    let app = TestApp::start().await;
    for station_count in [0, 50] {
        let stations = vec![json!({ "lat": 90, "lon": -180 }); station_count];
        let device = TestDevice::new_android(1).with_field("/stations", stations);
        assert_eq!(app.api.put_registration(&device).await.status(), 204);
    }
}

#[tokio::test]
async fn an_invalid_field_is_refused_by_name() {
    let app = TestApp::start().await;
    let station = json!({ "lat": 0, "lon": 0 });
    let cases = [
        ("/threshold", json!(0), "threshold"),
        ("/threshold", json!(6), "threshold"),
        ("/threshold", json!("G1"), "threshold"),
        ("/stations", json!(vec![station; 51]), "stations"),
        ("/stations/0/lat", json!(95), "stations[0].lat"),
        ("/stations/0/lon", json!(-180.1), "stations[0].lon"),
        ("/token/platform", json!("web"), "token.platform"),
        ("/token/value", json!(""), "token.value"),
        ("/token/value", json!("ab/cd"), "token.value"),
        ("/token/value", json!("a".repeat(513)), "token.value"),
        ("/token", json!({ "platform": "ios", "value": "ab" }), "apnsEnvironment"),
        ("/token", json!({ "platform": "android", "value": "a\nb" }), "token.value"),
    ];
    for (pointer, value, expected_name) in cases {
        let device = TestDevice::new_ios(1).with_field(pointer, value);
        let response = app.api.put_registration(&device).await;
        let message = assert_error(response, 400, "invalidRequest").await;
        assert!(message.contains(expected_name), "{message}");
    }
}

#[tokio::test]
async fn a_device_id_that_is_not_a_uuid_is_unauthorized() {
    let app = TestApp::start().await;
    let mut device = TestDevice::new_ios(1);
    device.id = "my-phone".to_owned();

    assert_error(app.api.put_registration(&device).await, 401, "unauthorized").await;
    assert_error(app.api.delete_registration(&device).await, 401, "unauthorized").await;
}

#[tokio::test]
async fn only_the_platform_without_credentials_is_refused() {
    let environment =
        TestEnvironment::start().await.without_variables(&["OVALIS_FCM_SERVICE_ACCOUNT_PATH"]);
    let app = TestApp::start_in(environment).await;

    let android_response = app.api.put_registration(&TestDevice::new_android(1)).await;
    let ios_response = app.api.put_registration(&TestDevice::new_ios(2)).await;

    let message = assert_error(android_response, 503, "pushProviderDisabled").await;
    assert_eq!(message, "this server has no credentials for FCM");
    assert_eq!(ios_response.status(), 204);
}

#[tokio::test]
async fn a_token_in_either_case_moves_to_the_new_device_id() {
    let old_device = TestDevice::new_ios(1);
    let app = TestApp::start_with_device(&old_device).await;
    let new_device =
        TestDevice::new_ios(2).with_field("/token/value", old_device.token().to_uppercase());

    app.api.register_device(&new_device).await;

    let rows = app.environment.list_registrations().await;
    let device_ids: Vec<_> = rows.iter().map(|row| row.device_id.to_string()).collect();
    assert_eq!(device_ids, [new_device.id]);
}

#[tokio::test]
async fn deleting_an_unknown_device_succeeds() {
    let app = TestApp::start().await;
    let response = app.api.delete_registration(&TestDevice::new_ios(1)).await;
    assert_eq!(response.status(), 204);
}

#[tokio::test]
async fn deleting_a_device_keeps_the_other_devices() {
    let [deleted_device, other_device] = [1, 2].map(TestDevice::new_ios);
    let app = TestApp::start_with_device(&deleted_device).await;
    app.api.register_device(&other_device).await;

    app.api.delete_registration(&deleted_device).await;

    let rows = app.environment.list_registrations().await;
    let tokens: Vec<_> = rows.iter().map(|row| &row.token).collect();
    assert_eq!(tokens, [other_device.token()]);
}

#[tokio::test]
async fn deleting_a_device_deletes_its_notified_bins() {
    let device = TestDevice::new_ios(1);
    let mut app = TestApp::start_with_device(&device).await;
    app.dispatch_storm(0).await;

    app.api.delete_registration(&device).await;

    let database = &app.components.state.database;
    assert_eq!(notified_bin::Entity::find().all(database).await.unwrap(), []);
}

#[tokio::test]
async fn a_deleted_token_is_in_no_file_after_pruning() {
    let device = TestDevice::new_ios(1);
    let app = TestApp::start_with_device(&device).await;

    app.api.delete_registration(&device).await;
    prune_database(&app.components.state.database, get_test_time(0)).await.unwrap();

    for entry in fs::read_dir(&app.environment.directory).unwrap() {
        let path = entry.unwrap().path();
        let bytes = fs::read(&path).unwrap();
        assert!(!String::from_utf8_lossy(&bytes).contains(device.token()), "{path:?}");
    }
}
