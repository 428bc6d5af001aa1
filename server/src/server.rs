//! Start-up and graceful shutdown of the HTTP listener and the background jobs.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;
use tracing::{error, info, warn};

use crate::alerts::AlertDispatcher;
use crate::api::{self, AppState, ClientRateLimiter};
use crate::config::Config;
use crate::database::registration_writer::RegistrationWriter;
use crate::forecast::ForecastPoller;
use crate::gazetteer::Gazetteer;
use crate::push::PushSender;
use crate::satellites::ElementDownloader;
use crate::{database, jobs};

/// Long enough for a batch of pushes in which every request times out.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);

/// The server's parts, connected to each other, before the listener and the periodic jobs start.
pub struct Components {
    pub state: AppState,
    pub poller: ForecastPoller,
    pub dispatcher: AlertDispatcher,
    pub downloader: ElementDownloader,
}

impl Components {
    pub async fn new(
        config: &Config,
        gazetteer: Arc<Gazetteer>,
        shutdown: CancellationToken,
    ) -> anyhow::Result<Self> {
        let sender = PushSender::new(&config.apns, &config.fcm)?;
        let database_path = &config.database_path;
        let database = database::open_database(database_path)
            .await
            .with_context(|| format!("failed to open OVALIS_DATABASE_PATH {database_path:?}"))?;
        let poller = ForecastPoller::new(&config.noaa_base_url)?;
        let rate_limiter =
            ClientRateLimiter::new(config.rate_limit_per_minute, config.trusted_proxies.clone());
        Ok(Self {
            state: AppState {
                database: database.clone(),
                registration_writer: RegistrationWriter::spawn(database.clone()),
                gazetteer,
                enabled_providers: sender.list_enabled_providers().into(),
                forecast_fetched_at: poller.subscribe_to_fetch_time(),
                rate_limiter: Arc::new(rate_limiter),
            },
            poller,
            dispatcher: AlertDispatcher::new(database.clone(), sender, shutdown),
            downloader: ElementDownloader::new(database, &config.celestrak_base_url)?,
        })
    }
}

/// Runs until SIGINT or SIGTERM, then finishes open requests and the current batch of pushes.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    let mut interrupt_signal = signal(SignalKind::interrupt())?;
    let mut terminate_signal = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("failed to bind OVALIS_BIND_ADDRESS {}", config.bind_address))?;

    let shutdown = CancellationToken::new();
    let gazetteer = Arc::new(Gazetteer::load_bundled()?);
    let components = Components::new(&config, gazetteer, shutdown.clone()).await?;
    let database = components.state.database.clone();
    let poll_interval = Duration::from_secs(config.poll_interval_seconds);
    info!(address = %listener.local_addr()?, "listening");
    let mut tasks = spawn_tasks(components, listener, poll_interval, &shutdown);

    tokio::select! {
        _ = interrupt_signal.recv() => {}
        _ = terminate_signal.recv() => {}
        // Exiting lets the supervisor restart a server that would otherwise run without alerts.
        result = tasks.join_next() => anyhow::bail!("a task ended before shutdown: {result:?}"),
    }

    info!("shutting down");
    shutdown.cancel();
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, tasks.join_all()).await.is_err() {
        warn!("aborted tasks that were still running after {SHUTDOWN_TIMEOUT:?}");
    }
    Ok(database.close().await?)
}

fn spawn_tasks(
    components: Components,
    listener: TcpListener,
    poll_interval: Duration,
    shutdown: &CancellationToken,
) -> JoinSet<()> {
    let Components { state, poller, dispatcher, downloader } = components;
    let router = api::build_router(state.clone());
    let mut tasks = JoinSet::new();
    tasks.spawn(serve_http(listener, router, shutdown.clone()));
    tasks.spawn(jobs::run_alert_job(poller, dispatcher, poll_interval, shutdown.clone()));
    tasks.spawn(jobs::run_element_job(downloader, shutdown.clone()));
    tasks.spawn(jobs::run_cleanup_job(state.database, state.rate_limiter, shutdown.clone()));
    tasks
}

async fn serve_http(listener: TcpListener, router: Router, shutdown: CancellationToken) {
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    let server = axum::serve(listener, service).with_graceful_shutdown(shutdown.cancelled_owned());
    if let Err(error) = server.await {
        error!(%error, "HTTP listener failed");
    }
}
