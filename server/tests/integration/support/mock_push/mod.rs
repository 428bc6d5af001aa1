//! A mock of APNs and FCM. A request is recorded only after its protocol, headers and signature
//! have been verified, so a malformed request fails every test that expects a push.

pub mod apns;
pub mod fcm;

use std::collections::{HashMap, HashSet, VecDeque};
use std::sync::{Arc, Mutex, MutexGuard};
use std::time::Duration;

use axum::Router;
use axum::response::{IntoResponse, Response};
use ovalis_server::push::PushProvider;
use serde_json::Value;

use super::fixtures::TestDevice;

#[derive(Clone, Debug)]
pub struct PushRequest {
    pub provider: PushProvider,
    pub device_token: String,
    pub apns_expiration: Option<i64>,
    body: String,
}

impl PushRequest {
    pub fn parse_payload(&self) -> Value {
        serde_json::from_str(&self.body).unwrap()
    }
}

#[derive(Default)]
pub struct PushState {
    /// Includes the requests that were refused.
    pub requests: Vec<PushRequest>,
    pub latency: Duration,
    /// Requests beyond this count never get a response.
    pub response_limit: Option<usize>,
    pub apns_provider_tokens: HashSet<String>,
    pub oauth_request_count: usize,
    pub is_oauth_unavailable: bool,
    refusals_by_token: HashMap<String, VecDeque<Response>>,
}

#[derive(Clone, Default)]
pub struct MockPush(Arc<Mutex<PushState>>);

impl MockPush {
    pub fn build_router(&self) -> Router {
        apns::build_router().merge(fcm::build_router()).with_state(self.clone())
    }

    pub fn lock_state(&self) -> MutexGuard<'_, PushState> {
        self.0.lock().unwrap()
    }

    /// Makes `response` the answer to one request for `device`.
    pub fn enqueue_refusal(&self, device: &TestDevice, response: impl IntoResponse) {
        let mut state = self.lock_state();
        let refusals = state.refusals_by_token.entry(device.token().to_owned());
        refusals.or_default().push_back(response.into_response());
    }

    pub fn count_requests(&self) -> usize {
        self.lock_state().requests.len()
    }

    pub fn count_distinct_tokens(&self) -> usize {
        let state = self.lock_state();
        let tokens = state.requests.iter().map(|request| &request.device_token);
        tokens.collect::<HashSet<_>>().len()
    }

    /// Asserts that exactly one request has arrived.
    pub fn get_single_request(&self) -> PushRequest {
        assert_eq!(self.count_requests(), 1);
        self.lock_state().requests[0].clone()
    }

    /// Waits for the configured latency, then returns the device's next refusal, if any.
    async fn record_request(&self, request: PushRequest) -> Option<Response> {
        let (refusal, delay) = {
            let mut state = self.lock_state();
            let refusals = state.refusals_by_token.get_mut(&request.device_token);
            let refusal = refusals.and_then(VecDeque::pop_front);
            state.requests.push(request);
            match state.response_limit {
                Some(limit) if state.requests.len() > limit => (refusal, Duration::MAX),
                _ => (refusal, state.latency),
            }
        };
        tokio::time::sleep(delay).await;
        refusal
    }
}
