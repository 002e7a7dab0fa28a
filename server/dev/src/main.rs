//! The development entry point: the real server with fake mail, billing and payments.

mod checkout;
mod control;

use std::path::Path;
use std::process::ExitCode;
use std::sync::Arc;

use anyhow::Context;
use test_support::fakes::{FakeClock, FakeMailer, FakePaymentsProvider, FakeReceiptVerifier};
use test_support::{connect_to_server, create_database_if_absent, get_default_variable};
use url::Url;
use vouchmint::config::Config;
use vouchmint::logging::initialize_logging;
use vouchmint::run_server;
use vouchmint::state::{AppState, Dependencies};

// The server's templates, which the checkout page extends, refer to `crate::pages`.
use vouchmint::pages;

/// High enough for the seed script, which sends months of activity in seconds.
const REQUESTS_PER_MINUTE: &str = "1000000";

#[tokio::main]
async fn main() -> ExitCode {
    vouchmint::cli::report_result(run_dev_server().await)
}

async fn run_dev_server() -> anyhow::Result<()> {
    initialize_logging()?;
    let config = Config::from_variables(get_variable)?;
    create_database(&config.database_url)
        .await
        .context("cannot create the database of DATABASE_URL")?;

    let clock = Arc::new(FakeClock::default());
    let mailer = Arc::new(FakeMailer::default());
    let payments = Arc::new(FakePaymentsProvider::new(config.public_url.clone()));
    let dependencies = Dependencies {
        clock: clock.clone(),
        mailer: mailer.clone(),
        payments: payments.clone(),
        receipt_verifier: Arc::new(FakeReceiptVerifier::new(clock.clone())),
    };
    let state = AppState::connect(config, dependencies).await?;
    let control_routes = control::create_router(clock, mailer, payments);
    run_server(state, control_routes.merge(checkout::create_router())).await
}

fn get_variable(name: &str) -> Option<String> {
    let value = std::env::var(name).ok().filter(|value| !value.is_empty());
    value.or_else(|| match name {
        "PUBLIC_URL" => {
            let bind_address = get_variable("BIND_ADDRESS")?;
            let (_, port) = bind_address.rsplit_once(':')?;
            Some(format!("http://localhost:{port}"))
        }
        "STORAGE_URL" => {
            let repository_root = Path::new(env!("CARGO_MANIFEST_DIR")).ancestors().nth(2)?;
            Url::from_file_path(repository_root.join(".data/storage"))
                .ok()
                .map(String::from)
        }
        "CORS_ALLOWED_ORIGINS" => Some("*".to_owned()),
        "SIGN_IN_REQUESTS_PER_MINUTE" | "USER_REQUESTS_PER_MINUTE" => {
            Some(REQUESTS_PER_MINUTE.to_owned())
        }
        _ => get_default_variable(name),
    })
}

async fn create_database(database_url: &Url) -> anyhow::Result<()> {
    let server = connect_to_server(database_url).await?;
    create_database_if_absent(&server, database_url.path().trim_start_matches('/')).await?;
    Ok(server.close().await?)
}
