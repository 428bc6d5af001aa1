//! Downloads NOAA's two products and merges them into one forecast.

use std::collections::BTreeMap;

use chrono::{DateTime, TimeDelta, Utc};
use reqwest::Client;
use tokio::sync::watch;
use tracing::warn;
use url::Url;

use super::KpBin;
use super::kp_product::parse_kp_forecast;
use super::outlook::parse_outlook;
use crate::http_client::{append_path, create_client_builder, read_text};

/// A bin is cached while it starts within this time of now. Forecasts reach 75 hours ahead.
const CACHE_RANGE: TimeDelta = TimeDelta::days(4);

pub struct ForecastPoller {
    client: Client,
    kp_forecast: Product,
    outlook: Product,
    fetched_at: watch::Sender<Option<DateTime<Utc>>>,
}

impl ForecastPoller {
    pub fn new(base_url: &Url) -> reqwest::Result<Self> {
        let kp_forecast_path = ["products", "noaa-planetary-k-index-forecast.json"];
        let outlook_path = ["text", "3-day-forecast.txt"];
        Ok(Self {
            client: create_client_builder().build()?,
            kp_forecast: Product::new(append_path(base_url, &kp_forecast_path), parse_kp_forecast),
            outlook: Product::new(append_path(base_url, &outlook_path), parse_outlook),
            fetched_at: watch::Sender::new(None),
        })
    }

    /// The receiver holds the time of the last valid response from the Kp forecast product.
    pub fn subscribe_to_fetch_time(&self) -> watch::Receiver<Option<DateTime<Utc>>> {
        self.fetched_at.subscribe()
    }

    /// Refreshes both products independently and returns every known bin in time order. The Kp
    /// forecast sometimes lacks the whole current day; the outlook fills what its cache lacks too.
    pub async fn poll_bins(&mut self, now: DateTime<Utc>) -> Vec<KpBin> {
        let (kp_forecast_result, outlook_result) = tokio::join!(
            self.kp_forecast.refresh_cache(&self.client, now),
            self.outlook.refresh_cache(&self.client, now),
        );
        if let Err(error) = kp_forecast_result {
            warn!("failed to refresh the Kp forecast: {error:#}");
        } else {
            self.fetched_at.send_replace(Some(now));
        }
        if let Err(error) = outlook_result {
            warn!("failed to refresh the outlook: {error:#}");
        }

        let mut bins_by_start = self.outlook.cache.clone();
        bins_by_start.extend(&self.kp_forecast.cache);
        bins_by_start.into_values().collect()
    }
}

type Parser = fn(&str) -> anyhow::Result<Vec<KpBin>>;

struct Product {
    url: Url,
    parser: Parser,
    cache: BTreeMap<DateTime<Utc>, KpBin>,
}

impl Product {
    fn new(url: Url, parser: Parser) -> Self {
        Self { url, parser, cache: BTreeMap::new() }
    }

    /// Merges a response into the cache by start time. A failure leaves the cache unchanged.
    async fn refresh_cache(&mut self, client: &Client, now: DateTime<Utc>) -> anyhow::Result<()> {
        let response = client.get(self.url.clone()).send().await?;
        let bins = (self.parser)(&read_text(response).await?)?;
        self.cache.extend(bins.into_iter().map(|bin| (bin.start, bin)));
        self.cache.retain(|start, _| (*start - now).abs() <= CACHE_RANGE);
        Ok(())
    }
}
