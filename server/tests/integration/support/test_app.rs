//! The server's parts inside the test process. No job runs until a test runs it, on the test clock.

use std::sync::{Arc, LazyLock};

use ovalis_server::api::build_router;
use ovalis_server::forecast::KpBin;
use ovalis_server::gazetteer::Gazetteer;
use ovalis_server::server::Components;
use tokio_util::sync::CancellationToken;

use super::api_client::ApiClient;
use super::environment::TestEnvironment;
use super::fixtures::{TestDevice, build_bin, get_test_time};
use super::mock_feeds::MockFeeds;
use super::mock_push::MockPush;
use super::spawn_http_server;

static GAZETTEER: LazyLock<Arc<Gazetteer>> =
    LazyLock::new(|| Arc::new(Gazetteer::load_bundled().unwrap()));

pub struct TestApp {
    pub api: ApiClient,
    pub feeds: MockFeeds,
    pub push: MockPush,
    pub components: Components,
    pub environment: TestEnvironment,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_in(TestEnvironment::start().await).await
    }

    /// Passing the environment of an earlier app restarts the server on the same database.
    pub async fn start_in(environment: TestEnvironment) -> Self {
        let components = build_components(&environment).await;
        let router = build_router(components.state.clone());
        Self {
            api: ApiClient::new(spawn_http_server(router).await),
            feeds: environment.feeds.clone(),
            push: environment.push.clone(),
            components,
            environment,
        }
    }

    pub async fn start_with_device(device: &TestDevice) -> Self {
        let app = Self::start().await;
        app.api.register_device(device).await;
        app
    }

    pub async fn dispatch_bins(&mut self, bins: &[KpBin], elapsed_minutes: i64) {
        let get_time = || get_test_time(elapsed_minutes);
        self.components.dispatcher.send_due_alerts(bins, get_time).await.unwrap();
    }

    /// Dispatches a forecast of Kp 5.33 from 18:00 to 21:00 UTC.
    pub async fn dispatch_storm(&mut self, elapsed_minutes: i64) {
        self.dispatch_bins(&[build_bin(6, 5.33)], elapsed_minutes).await;
    }

    /// Dispatches that storm at each of the times, and counts the push requests that each causes.
    pub async fn count_requests_per_poll(
        &mut self,
        elapsed_minutes: impl IntoIterator<Item = i64>,
    ) -> Vec<usize> {
        let mut request_counts = Vec::new();
        for minutes in elapsed_minutes {
            let previous_count = self.push.count_requests();
            self.dispatch_storm(minutes).await;
            request_counts.push(self.push.count_requests() - previous_count);
        }
        request_counts
    }

    pub async fn poll_forecast(&mut self, elapsed_minutes: i64) -> Vec<KpBin> {
        self.components.poller.poll_bins(get_test_time(elapsed_minutes)).await
    }

    pub async fn download_elements(&self, elapsed_minutes: i64) {
        let get_time = || get_test_time(elapsed_minutes);
        self.components.downloader.download_due_groups(get_time).await.unwrap();
    }
}

pub async fn build_components(environment: &TestEnvironment) -> Components {
    Components::new(&environment.build_config(), GAZETTEER.clone(), CancellationToken::new())
        .await
        .unwrap()
}
