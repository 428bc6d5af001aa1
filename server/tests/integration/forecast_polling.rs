//! How NOAA's two products become one forecast.

use ovalis_server::forecast::KpBin;

use crate::support::fixtures::{build_bin, format_kp_forecast, format_outlook};
use crate::support::mock_feeds::{KP_FORECAST_URI, OUTLOOK_URI};
use crate::support::test_app::TestApp;

async fn start_with_cached_bins(bins: &[KpBin]) -> TestApp {
    let mut app = TestApp::start().await;
    app.feeds.set_response(KP_FORECAST_URI, 200, format_kp_forecast(bins));
    app.poll_forecast(0).await;
    app
}

#[tokio::test]
async fn a_response_is_merged_into_the_cache_by_start_time() {
    let mut app = start_with_cached_bins(&[build_bin(0, 5.0), build_bin(3, 2.0)]).await;
    let body = format_kp_forecast(&[build_bin(6, 1.0), build_bin(3, 4.0)]);
    app.feeds.set_response(KP_FORECAST_URI, 200, body);

    let bins = app.poll_forecast(5).await;

    assert_eq!(bins, [build_bin(0, 5.0), build_bin(3, 4.0), build_bin(6, 1.0)]);
}

#[tokio::test]
async fn the_outlook_fills_only_the_missing_bins() {
    let mut app = start_with_cached_bins(&[build_bin(-12, 0.0), build_bin(-6, 2.0)]).await;
    app.feeds.set_response(OUTLOOK_URI, 200, format_outlook(6.0));

    let bins = app.poll_forecast(5).await;

    assert_eq!(bins[..3], [build_bin(-12, 0.0), build_bin(-9, 6.0), build_bin(-6, 2.0)]);
}

#[tokio::test]
async fn the_latest_outlook_is_used_while_the_kp_forecast_fails() {
    let mut app = TestApp::start().await;
    for kp in [6.0, 3.0] {
        app.feeds.set_response(OUTLOOK_URI, 200, format_outlook(kp));
        assert_eq!(app.poll_forecast(0).await[0], build_bin(-12, kp));
    }
}

#[tokio::test]
async fn an_invalid_response_keeps_the_cache() {
    let mut app = start_with_cached_bins(&[build_bin(0, 5.0)]).await;
    let other_forecast = format_kp_forecast(&[build_bin(0, 1.0)]);
    let oversized_body = other_forecast.clone() + &" ".repeat(5_000_000);
    let responses =
        [(200, ""), (200, "[]"), (200, "<html>"), (200, &oversized_body), (500, &other_forecast)];
    for (status, body) in responses {
        app.feeds.set_response(KP_FORECAST_URI, status, body);
        assert_eq!(app.poll_forecast(5).await, [build_bin(0, 5.0)]);
    }
}

#[tokio::test]
async fn bins_far_from_the_present_are_dropped() {
    let bins = [build_bin(-120, 5.0), build_bin(0, 5.0), build_bin(99_999, 5.0)];
    let mut app = start_with_cached_bins(&bins).await;
    assert_eq!(app.poll_forecast(5).await, [build_bin(0, 5.0)]);
}

#[tokio::test]
async fn health_reports_the_last_successful_poll() {
    let mut app = start_with_cached_bins(&[build_bin(0, 2.0)]).await;
    app.feeds.set_response(KP_FORECAST_URI, 500, "");
    app.poll_forecast(5).await;
    let health = app.api.get_json("/health").await;
    assert_eq!(health["forecastFetchedAt"], "2027-01-10T12:00:00Z");
}
