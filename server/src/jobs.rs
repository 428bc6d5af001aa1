//! The periodic background jobs. Each logs its failures and tries again at its next tick.

use std::sync::Arc;
use std::time::Duration;

use chrono::Utc;
use sea_orm::DatabaseConnection;
use tokio::time::{Interval, MissedTickBehavior};
use tokio_util::sync::CancellationToken;
use tracing::error;

use crate::alerts::AlertDispatcher;
use crate::api::ClientRateLimiter;
use crate::database;
use crate::forecast::ForecastPoller;
use crate::satellites::ElementDownloader;

/// How often the download schedule in the database is checked, not how often CelesTrak is called.
const ELEMENT_CHECK_INTERVAL: Duration = Duration::from_secs(60);
const CLEANUP_INTERVAL: Duration = Duration::from_mins(10);

pub async fn run_alert_job(
    mut poller: ForecastPoller,
    mut dispatcher: AlertDispatcher,
    poll_interval: Duration,
    shutdown: CancellationToken,
) {
    let mut schedule = Schedule::new(poll_interval, &shutdown);
    while schedule.wait_for_tick().await {
        let Some(bins) = shutdown.run_until_cancelled(poller.poll_bins(Utc::now())).await else {
            return;
        };
        // Not cancelled here: the dispatcher stops between batches, so that no push is lost.
        if let Err(error) = dispatcher.send_due_alerts(&bins, Utc::now).await {
            error!(%error, "failed to dispatch storm alerts");
        }
    }
}

pub async fn run_element_job(downloader: ElementDownloader, shutdown: CancellationToken) {
    let mut schedule = Schedule::new(ELEMENT_CHECK_INTERVAL, &shutdown);
    while schedule.wait_for_tick().await {
        let download = downloader.download_due_groups(Utc::now);
        if let Some(Err(error)) = shutdown.run_until_cancelled(download).await {
            error!(%error, "failed to update the element cache");
        }
    }
}

pub async fn run_cleanup_job(
    database: DatabaseConnection,
    rate_limiter: Arc<ClientRateLimiter>,
    shutdown: CancellationToken,
) {
    let mut schedule = Schedule::new(CLEANUP_INTERVAL, &shutdown);
    while schedule.wait_for_tick().await {
        rate_limiter.remove_idle_clients();
        if let Err(error) = database::prune_database(&database, Utc::now()).await {
            error!(%error, "failed to prune the database");
        }
    }
}

struct Schedule<'a> {
    interval: Interval,
    shutdown: &'a CancellationToken,
}

impl<'a> Schedule<'a> {
    fn new(period: Duration, shutdown: &'a CancellationToken) -> Self {
        let mut interval = tokio::time::interval(period);
        interval.set_missed_tick_behavior(MissedTickBehavior::Delay);
        Self { interval, shutdown }
    }

    /// The first tick is immediate. Returns `false` once shutdown has begun.
    async fn wait_for_tick(&mut self) -> bool {
        self.shutdown.run_until_cancelled(self.interval.tick()).await.is_some()
    }
}
