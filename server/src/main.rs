use std::io::IsTerminal;

use clap::Parser;
use ovalis_server::config::Config;
use tracing::Level;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::prelude::*;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::parse();
    init_logging(config.log_level);
    ovalis_server::server::run_server(config).await
}

/// Dependencies stay at `warn`, because their debug output contains push tokens and SQL values.
fn init_logging(log_level: Level) {
    let filter = Targets::new().with_default(Level::WARN).with_target("ovalis_server", log_level);
    let formatter = tracing_subscriber::fmt::layer().with_ansi(std::io::stdout().is_terminal());
    tracing_subscriber::registry().with(formatter).with(filter).init();
}
