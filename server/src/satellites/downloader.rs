//! Keeps the element cache current within CelesTrak's usage policy.

use chrono::{DateTime, TimeDelta, Utc};
use reqwest::{Client, StatusCode};
use sea_orm::{DatabaseConnection, DbErr};
use tracing::{error, info};
use url::Url;

use super::Tle;
use super::omm::parse_omm_response;
use crate::database::element_groups::{claim_download, reschedule_download, save_tles};
use crate::http_client::{append_path, create_client_builder, read_text};

const GROUP_NAMES: [&str; 4] = ["visual", "stations", "weather", "science"];
/// CelesTrak blocks addresses that request a group more often.
const DOWNLOAD_INTERVAL: TimeDelta = TimeDelta::hours(2);
/// A failed connection made no request, so it does not count towards `DOWNLOAD_INTERVAL`.
const RECONNECT_INTERVAL: TimeDelta = TimeDelta::minutes(5);

#[derive(Debug, thiserror::Error)]
enum DownloadError {
    #[error("CelesTrak refused this address with status {0}; all groups are postponed")]
    Blocked(StatusCode),
    #[error("{0:#}")]
    NotConnected(anyhow::Error),
    #[error("{0:#}")]
    Other(#[from] anyhow::Error),
}

pub struct ElementDownloader {
    database: DatabaseConnection,
    client: Client,
    url: Url,
}

impl ElementDownloader {
    pub fn new(database: DatabaseConnection, base_url: &Url) -> reqwest::Result<Self> {
        Ok(Self {
            database,
            client: create_client_builder().build()?,
            url: append_path(base_url, &["NORAD", "elements", "gp.php"]),
        })
    }

    /// Each attempt is stored before it is made, so that a restart loop cannot repeat it. A failed
    /// download keeps the group's cached element sets.
    pub async fn download_due_groups(
        &self,
        get_time: impl Fn() -> DateTime<Utc>,
    ) -> Result<(), DbErr> {
        for group_name in GROUP_NAMES {
            let now = get_time();
            if !claim_download(&self.database, group_name, now, now + DOWNLOAD_INTERVAL).await? {
                continue;
            }
            match self.download_group(group_name).await {
                Ok(tles) => {
                    info!(group_name, count = tles.len(), "downloaded element sets");
                    save_tles(&self.database, group_name, tles, now).await?;
                }
                Err(error) => self.handle_failure(group_name, error, now).await?,
            }
        }
        Ok(())
    }

    async fn download_group(&self, group_name: &str) -> Result<Vec<Tle>, DownloadError> {
        let query = [("GROUP", group_name), ("FORMAT", "json")];
        let response = match self.client.get(self.url.clone()).query(&query).send().await {
            Ok(response) => response,
            Err(error) if error.is_connect() => {
                return Err(DownloadError::NotConnected(error.into()));
            }
            Err(error) => return Err(DownloadError::Other(error.into())),
        };
        if let StatusCode::FORBIDDEN | StatusCode::TOO_MANY_REQUESTS = response.status() {
            return Err(DownloadError::Blocked(response.status()));
        }
        Ok(parse_omm_response(&read_text(response).await?)?)
    }

    async fn handle_failure(
        &self,
        group_name: &str,
        error: DownloadError,
        now: DateTime<Utc>,
    ) -> Result<(), DbErr> {
        error!(group_name, "failed to download element sets: {error}");
        match error {
            DownloadError::Blocked(_) => {
                for name in GROUP_NAMES {
                    reschedule_download(&self.database, name, now + DOWNLOAD_INTERVAL).await?;
                }
            }
            DownloadError::NotConnected(_) => {
                reschedule_download(&self.database, group_name, now + RECONNECT_INTERVAL).await?;
            }
            DownloadError::Other(_) => {}
        }
        Ok(())
    }
}
