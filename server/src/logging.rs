use anyhow::Context;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::fmt;
use tracing_subscriber::prelude::*;

const DEFAULT_FILTER: &str = "warn,vouchmint=info";

/// Logs to standard error, since operator commands print their results to standard output.
pub fn initialize_logging() -> anyhow::Result<()> {
    let filter: Targets = std::env::var("RUST_LOG")
        .as_deref()
        .unwrap_or(DEFAULT_FILTER)
        .parse()
        .with_context(|| {
            format!("RUST_LOG is invalid; expected a filter such as {DEFAULT_FILTER}")
        })?;
    tracing_subscriber::registry()
        .with(filter)
        .with(fmt::layer().with_writer(std::io::stderr))
        .init();
    Ok(())
}
