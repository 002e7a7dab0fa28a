use std::net::SocketAddr;
use std::sync::Arc;

use axum::Router;
use clap::Parser;
use sea_orm::ConnectionTrait;
use tempfile::TempDir;
use tokio::net::TcpListener;
use url::Url;
use vouchmint::cli::OperatorCommand;
use vouchmint::config::Config;
use vouchmint::database::build_statement;
use vouchmint::jobs;
use vouchmint::server::serve_http;
use vouchmint::state::{AppState, Dependencies};

use crate::fakes::{FakeClock, FakeMailer, FakePaymentsProvider, FakeReceiptVerifier};
use crate::{ApiClient, TestDatabase, get_default_variable};

/// A Wednesday at noon, so that no test crosses a day, week or month by accident.
const START_TIME: &str = "2026-06-10T12:00:00Z";

/// A server instance on a loopback port, with its own database and fake outside systems.
/// Jobs run only when a test asks for them.
#[derive(Clone)]
pub struct TestApp {
    pub state: AppState,
    pub address: SocketAddr,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub payments: Arc<FakePaymentsProvider>,
    pub database: Arc<TestDatabase>,
    pub storage_directory: Arc<TempDir>,
    dependencies: Dependencies,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    /// Starts an instance after `customize` has changed its settings or dependencies.
    pub async fn start_with(customize: impl FnOnce(&mut Config, &mut Dependencies)) -> Self {
        let database = Arc::new(TestDatabase::create().await);
        let storage_directory = Arc::new(TempDir::new().unwrap());
        let (listener, address) = bind_listener().await;
        let mut config = Config::from_variables(|name| match name {
            "DATABASE_URL" => Some(database.url.to_string()),
            "DATABASE_POOL_SIZE" => Some("5".to_owned()),
            "PUBLIC_URL" => Some(format!("http://localhost:{}", address.port())),
            "STORAGE_URL" => Url::from_file_path(storage_directory.path())
                .ok()
                .map(String::from),
            _ => get_default_variable(name),
        })
        .unwrap();

        let clock = Arc::new(FakeClock::default());
        clock.run_from(START_TIME.parse().unwrap());
        let mailer = Arc::new(FakeMailer::default());
        let payments = Arc::new(FakePaymentsProvider::new(config.public_url.clone()));
        let mut dependencies = Dependencies {
            clock: clock.clone(),
            mailer: mailer.clone(),
            payments: payments.clone(),
            receipt_verifier: Arc::new(FakeReceiptVerifier::new(clock.clone())),
        };
        customize(&mut config, &mut dependencies);

        let state = start_instance(config, dependencies.clone(), listener).await;
        Self {
            state,
            address,
            clock,
            mailer,
            payments,
            database,
            storage_directory,
            dependencies,
        }
    }

    /// Starts another instance that shares this one's database, storage and fakes.
    pub async fn start_second_instance(&self) -> Self {
        let (listener, address) = bind_listener().await;
        let state = start_instance(
            self.state.config.clone(),
            self.dependencies.clone(),
            listener,
        )
        .await;
        Self {
            state,
            address,
            ..self.clone()
        }
    }

    /// Returns a signed-out client.
    pub fn create_client(&self) -> ApiClient {
        ApiClient::new(self.address)
    }

    /// Runs every job once.
    pub async fn run_jobs(&self) {
        jobs::run_all_jobs(&self.state).await.unwrap();
    }

    /// Runs every job at its interval, as production does.
    pub fn start_workers(&self) {
        tokio::spawn(jobs::run_workers(self.state.clone()));
    }

    /// Runs an operator command such as `["plan", "activate", ...]` and returns its output.
    pub async fn run_command(&self, arguments: &[&str]) -> anyhow::Result<String> {
        let command = OperatorCommand::try_parse_from(["vouchmint"].iter().chain(arguments))?;
        let mut output = Vec::new();
        command.run_command(&self.state, &mut output).await?;
        Ok(String::from_utf8(output)?)
    }

    pub async fn assert_not_stored(&self, texts: &[&str]) {
        for text in texts {
            let tables = self.find_tables_containing(text).await;
            assert!(tables.is_empty(), "{text} is in {tables:?}");
        }
    }

    /// Scans every table for `text`, ignoring letter case.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        let sql = "
            SELECT tablename::text FROM pg_tables
            WHERE CASE WHEN schemaname = 'public' THEN
                strpos(lower(table_to_xml(tablename::regclass, false, true, '')::text), lower($1)) > 0
            END
            ORDER BY 1";
        let rows = self
            .state
            .db
            .query_all_raw(build_statement(sql, [text.into()]))
            .await
            .unwrap();
        rows.iter()
            .map(|row| row.try_get_by_index(0).unwrap())
            .collect()
    }
}

/// Binds a free loopback port.
pub async fn bind_listener() -> (TcpListener, SocketAddr) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    (listener, address)
}

/// The instance stops with the test's runtime.
async fn start_instance(
    config: Config,
    dependencies: Dependencies,
    listener: TcpListener,
) -> AppState {
    let client = ApiClient::new(listener.local_addr().unwrap());
    let state = AppState::connect(config, dependencies).await.unwrap();
    tokio::spawn(serve_http(state.clone(), listener, Router::new()));
    client.get("/config").await.assert_status(200);
    state
}
