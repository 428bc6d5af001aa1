//! `GET /tles` and the CelesTrak download schedule.

use serde_json::{Value, json};

use crate::support::api_client::assert_error;
use crate::support::environment::TestEnvironment;
use crate::support::fixtures::build_omm_record;
use crate::support::mock_feeds::CELESTRAK_PATH;
use crate::support::reserve_closed_port;
use crate::support::test_app::TestApp;

const EPOCH: &str = "2027-01-10T06:00:00.000000";

fn set_group(app: &TestApp, group_name: &str, norad_id: u32, epoch: &str) {
    let body = json!([build_omm_record(norad_id, epoch)]);
    app.feeds.set_group_response(group_name, 200, body);
}

/// Downloads satellites 1 to 4, one from each group, in four requests.
async fn start_with_cached_groups() -> TestApp {
    let app = TestApp::start().await;
    for (norad_id, group_name) in (1..).zip(["visual", "stations", "weather", "science"]) {
        set_group(&app, group_name, norad_id, EPOCH);
    }
    app.download_elements(0).await;
    app
}

async fn list_field(app: &TestApp, field_name: &str) -> Vec<Value> {
    let body = app.api.get_json("/tles").await;
    let tles = body["tles"].as_array().unwrap();
    tles.iter().map(|tle| tle[field_name].clone()).collect()
}

async fn get_etag(app: &TestApp) -> String {
    let response = app.api.get_path("/tles").await;
    response.headers()["etag"].to_str().unwrap().to_owned()
}

#[tokio::test]
async fn the_response_is_503_before_the_first_successful_download() {
    let app = TestApp::start().await;
    app.download_elements(0).await;
    assert_error(app.api.get_path("/tles").await, 503, "tlesUnavailable").await;
}

#[tokio::test]
async fn an_element_set_has_its_number_name_lines_and_epoch() {
    let app = start_with_cached_groups().await;
    let expected_tle = json!({
        "noradId": 1,
        "name": "SATELLITE 1",
        "line1": "1 00001U 26001A   27010.25000000  .00010000  00000+0  20000-3 0  9992",
        "line2": "2 00001  51.6000 200.0000 0005000 150.0000  10.0000 15.50000000 10001",
        "epochUtc": "2027-01-10T06:00:00Z",
    });
    assert_eq!(app.api.get_json("/tles").await["tles"][0], expected_tle);
}

#[tokio::test]
async fn a_satellite_in_two_groups_appears_once_with_its_newest_epoch() {
    let app = TestApp::start().await;
    set_group(&app, "visual", 1, EPOCH);
    set_group(&app, "stations", 1, "2027-01-10T09:00:00.000000");
    app.download_elements(0).await;
    assert_eq!(list_field(&app, "epochUtc").await, ["2027-01-10T09:00:00Z"]);
}

#[tokio::test]
async fn the_current_etag_gives_304() {
    let app = start_with_cached_groups().await;
    let etag = get_etag(&app).await;
    let response = app.api.get_with_header("/tles", "if-none-match", &etag).await;
    assert_eq!(response.status(), 304);
}

#[tokio::test]
async fn an_etag_from_before_a_change_gives_200() {
    let app = start_with_cached_groups().await;
    let etag = get_etag(&app).await;
    set_group(&app, "visual", 9, EPOCH);
    app.download_elements(120).await;
    let response = app.api.get_with_header("/tles", "if-none-match", &etag).await;
    assert_eq!(response.status(), 200);
}

#[tokio::test]
async fn the_response_is_compressed_on_request() {
    let app = start_with_cached_groups().await;
    let response = app.api.get_with_header("/tles", "accept-encoding", "gzip").await;
    assert_eq!(response.headers()["content-encoding"], "gzip");
}

#[tokio::test]
async fn each_group_is_requested_once_in_two_hours_across_a_restart() {
    let app = TestApp::start_in(start_with_cached_groups().await.environment).await;
    app.download_elements(119).await;
    assert_eq!(app.feeds.count_requests(CELESTRAK_PATH), 4);
    app.download_elements(120).await;
    assert_eq!(app.feeds.count_requests(CELESTRAK_PATH), 8);
}

#[tokio::test]
async fn after_a_403_the_cache_is_served_with_one_attempt_in_two_hours() {
    let app = start_with_cached_groups().await;
    app.feeds.set_group_response("visual", 403, "Forbidden");
    app.download_elements(120).await;

    let app = TestApp::start_in(app.environment).await;
    app.download_elements(239).await;

    for _request in 0..50 {
        assert_eq!(list_field(&app, "noradId").await, [1, 2, 3, 4]);
    }
    assert_eq!(app.feeds.count_requests(CELESTRAK_PATH), 4 + 1);
}

#[tokio::test]
async fn a_failing_group_keeps_its_cache_while_the_others_update() {
    for (status, body) in [(200, "Invalid query"), (200, "[]"), (301, ""), (500, "")] {
        let app = start_with_cached_groups().await;
        app.feeds.set_group_response("visual", status, body);
        set_group(&app, "science", 9, EPOCH);
        app.download_elements(120).await;
        assert_eq!(list_field(&app, "noradId").await, [1, 2, 3, 9]);
    }
}

#[tokio::test]
async fn a_failed_connection_is_retried_after_five_minutes() {
    const VARIABLE: &str = "OVALIS_CELESTRAK_BASE_URL";
    let environment = TestEnvironment::start().await;
    let mock_url = environment.variables[VARIABLE].clone();
    let (_socket, closed_url) = reserve_closed_port();
    let app = TestApp::start_in(environment.with_variable(VARIABLE, &closed_url)).await;
    app.download_elements(0).await;

    let app = TestApp::start_in(app.environment.with_variable(VARIABLE, &mock_url)).await;

    app.download_elements(4).await;
    assert_eq!(app.feeds.count_requests(CELESTRAK_PATH), 0);
    app.download_elements(5).await;
    assert_eq!(app.feeds.count_requests(CELESTRAK_PATH), 4);
}

#[tokio::test]
async fn health_reports_the_oldest_download() {
    let app = start_with_cached_groups().await;
    app.feeds.set_group_response("weather", 500, "");
    app.download_elements(120).await;
    let health = app.api.get_json("/health").await;
    assert_eq!(health["tlesFetchedAt"], "2027-01-10T12:00:00Z");
}
