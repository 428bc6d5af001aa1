//! Configuration from `OVALIS_*` environment variables, validated at start.

use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;
use std::path::PathBuf;

use clap::{Arg, Args, Parser, value_parser};
use ipnet::IpNet;
use reqwest::header::HeaderValue;
use tracing::Level;
use url::Url;

#[derive(Debug, Parser)]
#[command(version, about, mut_args = use_variable_as_value_name)]
pub struct Config {
    /// Socket address of the HTTP listener
    #[arg(long, env = "OVALIS_BIND_ADDRESS", default_value = "127.0.0.1:8787")]
    pub bind_address: SocketAddr,

    /// SQLite database file, created if missing
    #[arg(long, env = "OVALIS_DATABASE_PATH", default_value = "ovalis.sqlite")]
    pub database_path: PathBuf,

    /// Base URL of NOAA's Space Weather Prediction Center
    #[arg(long, env = "OVALIS_NOAA_BASE_URL", value_parser = parse_http_url)]
    #[arg(default_value = "https://services.swpc.noaa.gov")]
    pub noaa_base_url: Url,

    /// Base URL of CelesTrak
    #[arg(long, env = "OVALIS_CELESTRAK_BASE_URL", value_parser = parse_http_url)]
    #[arg(default_value = "https://celestrak.org")]
    pub celestrak_base_url: Url,

    /// Seconds between NOAA polls
    #[arg(long, env = "OVALIS_POLL_INTERVAL_SECONDS", default_value = "300")]
    #[arg(value_parser = value_parser!(u64).range(1..=3600))]
    pub poll_interval_seconds: u64,

    /// Requests per minute allowed from one client address
    #[arg(long, env = "OVALIS_RATE_LIMIT_PER_MINUTE", default_value = "600")]
    pub rate_limit_per_minute: NonZeroU32,

    /// Comma-separated addresses or CIDR networks whose X-Forwarded-For header is trusted
    #[arg(long, env = "OVALIS_TRUSTED_PROXIES", value_delimiter = ',')]
    #[arg(value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,

    /// One of error, warn, info and debug
    #[arg(long, env = "OVALIS_LOG_LEVEL", default_value = "info")]
    pub log_level: Level,

    #[command(flatten)]
    pub apns: ApnsConfig,

    #[command(flatten)]
    pub fcm: FcmConfig,
}

#[derive(Clone, Debug, Args)]
pub struct ApnsConfig {
    #[command(flatten)]
    pub credentials: Option<ApnsCredentials>,

    /// Bundle identifier of the iOS app
    #[arg(long = "apns-topic", env = "OVALIS_APNS_TOPIC")]
    #[arg(default_value = "app.ovalis")]
    pub topic: HeaderValue,

    /// Base URL of the APNs production environment
    #[arg(long = "apns-production-url", env = "OVALIS_APNS_PRODUCTION_URL")]
    #[arg(value_parser = parse_http_url, default_value = "https://api.push.apple.com")]
    pub production_url: Url,

    /// Base URL of the APNs sandbox environment
    #[arg(long = "apns-sandbox-url", env = "OVALIS_APNS_SANDBOX_URL")]
    #[arg(value_parser = parse_http_url, default_value = "https://api.sandbox.push.apple.com")]
    pub sandbox_url: Url,
}

#[derive(Clone, Debug, Args)]
#[group(requires_all = ["key_path", "key_id", "team_id"])]
pub struct ApnsCredentials {
    /// APNs signing key (.p8); APNs is off without it
    #[arg(long = "apns-key-path", env = "OVALIS_APNS_KEY_PATH", required = false)]
    pub key_path: PathBuf,

    /// Identifier of the APNs signing key
    #[arg(long = "apns-key-id", env = "OVALIS_APNS_KEY_ID", required = false)]
    #[arg(value_parser = parse_identifier)]
    pub key_id: String,

    /// Identifier of the Apple developer team
    #[arg(long = "apns-team-id", env = "OVALIS_APNS_TEAM_ID", required = false)]
    #[arg(value_parser = parse_identifier)]
    pub team_id: String,
}

#[derive(Debug, Args)]
pub struct FcmConfig {
    /// Google service account key (JSON); FCM is off without it
    #[arg(long = "fcm-service-account-path")]
    #[arg(env = "OVALIS_FCM_SERVICE_ACCOUNT_PATH")]
    pub service_account_path: Option<PathBuf>,

    /// Base URL of the FCM HTTP v1 API
    #[arg(long = "fcm-base-url", env = "OVALIS_FCM_BASE_URL")]
    #[arg(value_parser = parse_http_url, default_value = "https://fcm.googleapis.com")]
    pub base_url: Url,
}

/// Makes validation errors name the environment variable as well as the equivalent flag.
fn use_variable_as_value_name(argument: Arg) -> Arg {
    match argument.get_env().map(|name| name.display().to_string()) {
        Some(variable_name) => argument.value_name(variable_name),
        None => argument,
    }
}

fn parse_http_url(text: &str) -> Result<Url, &'static str> {
    Url::parse(text)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or("expected an absolute http or https URL")
}

fn parse_identifier(text: &str) -> Result<String, &'static str> {
    let identifier = text.trim();
    if identifier.is_empty() || !identifier.bytes().all(|byte| byte.is_ascii_alphanumeric()) {
        return Err("expected ASCII letters and digits");
    }
    Ok(identifier.to_owned())
}

fn parse_network(text: &str) -> Result<IpNet, &'static str> {
    let text = text.trim();
    text.parse()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| "expected an IP address or a CIDR network")
}
