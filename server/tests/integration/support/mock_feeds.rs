//! A mock of NOAA and CelesTrak. A feed without a configured response answers 404.

use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use axum::Router;
use axum::extract::State;
use axum::http::{StatusCode, Uri};
use chrono::{DurationRound, TimeDelta, Utc};
use ovalis_server::forecast::KpBin;

use super::fixtures::format_kp_forecast;
use super::wait_until;

pub const KP_FORECAST_URI: &str = "/products/noaa-planetary-k-index-forecast.json";
pub const OUTLOOK_URI: &str = "/text/3-day-forecast.txt";
pub const CELESTRAK_PATH: &str = "/NORAD/elements/gp.php";

#[derive(Clone, Default)]
pub struct MockFeeds(Arc<Mutex<FeedState>>);

#[derive(Default)]
struct FeedState {
    responses: HashMap<String, (StatusCode, String)>,
    request_uris: Vec<String>,
}

impl MockFeeds {
    pub fn build_router(&self) -> Router {
        Router::new().fallback(handle_request).with_state(self.clone())
    }

    pub fn set_response(&self, uri: &str, status: u16, body: impl ToString) {
        let response = (status.try_into().unwrap(), body.to_string());
        self.0.lock().unwrap().responses.insert(uri.to_owned(), response);
    }

    /// Publishes a Kp forecast that begins with the next bin on the real clock.
    pub fn publish_upcoming_bins(&self, kp_values: &[f64]) {
        let bin_duration = TimeDelta::hours(3);
        let first_start = Utc::now().duration_round_up(bin_duration).unwrap();
        let bins: Vec<_> = (0..)
            .zip(kp_values)
            .map(|(index, &kp)| KpBin { start: first_start + bin_duration * index, kp })
            .collect();
        self.set_response(KP_FORECAST_URI, 200, format_kp_forecast(&bins));
    }

    pub fn set_group_response(&self, group_name: &str, status: u16, body: impl ToString) {
        let uri = format!("{CELESTRAK_PATH}?GROUP={group_name}&FORMAT=json");
        self.set_response(&uri, status, body);
    }

    pub fn count_requests(&self, uri_prefix: &str) -> usize {
        let uris = &self.0.lock().unwrap().request_uris;
        uris.iter().filter(|uri| uri.starts_with(uri_prefix)).count()
    }

    /// Waits for one whole poll and its fan-out, whose end is the start of the poll after it.
    pub async fn wait_for_complete_poll(&self) {
        let poll_count = self.count_requests(KP_FORECAST_URI);
        wait_until(|| self.count_requests(KP_FORECAST_URI) >= poll_count + 2).await;
    }
}

async fn handle_request(State(feeds): State<MockFeeds>, uri: Uri) -> (StatusCode, String) {
    let mut state = feeds.0.lock().unwrap();
    state.request_uris.push(uri.to_string());
    let response = state.responses.get(&uri.to_string()).cloned();
    response.unwrap_or((StatusCode::NOT_FOUND, String::new()))
}
