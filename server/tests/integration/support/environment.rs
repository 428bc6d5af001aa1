//! What surrounds one server: its mocks, its files and the variables that point to them.

use std::collections::BTreeMap;
use std::fs;
use std::path::Path;

use clap::Parser;
use ovalis_server::config::Config;
use ovalis_server::database::entities::registration;
use ovalis_server::database::open_database;
use sea_orm::{DatabaseConnection, EntityTrait};
use tempfile::TempDir;

use super::mock_feeds::MockFeeds;
use super::mock_push::{MockPush, apns, fcm};
use super::spawn_http_server;

pub struct TestEnvironment {
    pub feeds: MockFeeds,
    pub push: MockPush,
    /// Sets every base URL, so that no test reaches a real service.
    pub variables: BTreeMap<&'static str, String>,
    pub directory: TempDir,
}

impl TestEnvironment {
    pub async fn start() -> Self {
        let feeds = MockFeeds::default();
        let feeds_url = spawn_http_server(feeds.build_router()).await;
        let push = MockPush::default();
        let push_url = spawn_http_server(push.build_router()).await;

        let directory = TempDir::new().unwrap();
        let get_path = |name| directory.path().join(name).display().to_string();
        fs::write(get_path("apns.p8"), apns::SIGNING_KEY.serialize_pem()).unwrap();
        fs::write(get_path("fcm.json"), fcm::format_service_account(&push_url)).unwrap();

        let variables = BTreeMap::from([
            ("OVALIS_BIND_ADDRESS", "127.0.0.1:0".into()),
            ("OVALIS_DATABASE_PATH", get_path("ovalis.sqlite")),
            ("OVALIS_POLL_INTERVAL_SECONDS", "1".into()),
            ("OVALIS_RATE_LIMIT_PER_MINUTE", "100000000".into()),
            ("OVALIS_NOAA_BASE_URL", feeds_url.clone()),
            ("OVALIS_CELESTRAK_BASE_URL", feeds_url),
            ("OVALIS_APNS_KEY_PATH", get_path("apns.p8")),
            ("OVALIS_APNS_KEY_ID", apns::KEY_ID.into()),
            ("OVALIS_APNS_TEAM_ID", apns::TEAM_ID.into()),
            ("OVALIS_APNS_PRODUCTION_URL", format!("{push_url}/production")),
            ("OVALIS_APNS_SANDBOX_URL", format!("{push_url}/sandbox/")),
            ("OVALIS_FCM_SERVICE_ACCOUNT_PATH", get_path("fcm.json")),
            ("OVALIS_FCM_BASE_URL", push_url),
        ]);
        Self { feeds, push, variables, directory }
    }

    pub fn with_variable(mut self, name: &'static str, value: &str) -> Self {
        self.variables.insert(name, value.to_owned());
        self
    }

    pub fn without_variables(mut self, names: &[&str]) -> Self {
        self.variables.retain(|name, _| !names.contains(name));
        self
    }

    /// Passes each variable as its equivalent flag, because tests share the process environment.
    pub fn build_config(&self) -> Config {
        let flags = self.variables.iter().map(|(name, value)| {
            let flag = name.replace("OVALIS_", "--").replace('_', "-");
            format!("{}={value}", flag.to_lowercase())
        });
        Config::try_parse_from(["ovalis-server".to_owned()].into_iter().chain(flags)).unwrap()
    }

    pub async fn open_database(&self) -> DatabaseConnection {
        let path = Path::new(&self.variables["OVALIS_DATABASE_PATH"]);
        open_database(path).await.unwrap()
    }

    pub async fn list_registrations(&self) -> Vec<registration::Model> {
        let database = self.open_database().await;
        registration::Entity::find().all(&database).await.unwrap()
    }
}
