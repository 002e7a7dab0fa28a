use std::sync::mpsc;
use std::thread;
use std::time::Duration;

use sea_orm::{ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DbErr};
use sha2::{Digest, Sha256};
use tokio::sync::{OnceCell, Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;
use vouchmint::database::build_statement;

use crate::get_default_variable;

/// A test uses up to 14 connections, and PostgreSQL allows 100 by default.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(6);
static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

const DROP_TIMEOUT: Duration = Duration::from_secs(5);

/// A migrated database that exists for as long as this value does.
pub struct TestDatabase {
    pub url: Url,
    name: String,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let template_name = TEMPLATE_NAME
            .get_or_init(async || {
                create_template()
                    .await
                    .expect("cannot create the template database on DATABASE_URL's server")
            })
            .await;
        Self::clone_template(template_name).await
    }

    /// Creates a database to which no migration has been applied.
    pub async fn create_empty() -> Self {
        Self::clone_template("template1").await
    }

    async fn clone_template(template_name: &str) -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let name = format!("vouchmint_test_{}", Uuid::new_v4().simple());
        execute_on_server(&format!("CREATE DATABASE {name} TEMPLATE {template_name}")).await;
        Self {
            url: build_database_url(&name),
            name,
            _permit: permit,
        }
    }

    /// Simulates an outage that affects no other database on the server.
    pub async fn refuse_connections(&self) {
        let name = &self.name;
        execute_on_server(&format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false")).await;
        execute_on_server(&format!(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
             WHERE datname = '{name}' AND usename = current_user"
        ))
        .await;
    }

    pub async fn allow_connections(&self) {
        let name = &self.name;
        execute_on_server(&format!("ALTER DATABASE {name} ALLOW_CONNECTIONS true")).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        let (sender, receiver) = mpsc::channel();
        thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(execute_on_server(&sql));
            sender.send(())
        });
        // This blocks the test's runtime, and DROP DATABASE waits for any connection that the
        // runtime is still authenticating. The timeout breaks that cycle.
        let _ = receiver.recv_timeout(DROP_TIMEOUT);
    }
}

/// Opens one connection to the `postgres` database on the server of `database_url`.
pub async fn connect_to_server(database_url: &Url) -> Result<DatabaseConnection, DbErr> {
    let mut url = database_url.clone();
    url.set_path("postgres");
    let mut options = ConnectOptions::new(url);
    options
        .max_connections(1)
        .acquire_timeout(Duration::from_secs(10));
    Database::connect(options).await
}

pub async fn create_database_if_absent(
    server: &DatabaseConnection,
    name: &str,
) -> Result<(), DbErr> {
    if !has_database(server, name).await? {
        let quoted_name = name.replace('"', "\"\"");
        let sql = format!("CREATE DATABASE \"{quoted_name}\" TEMPLATE template0 ENCODING 'UTF8'");
        server.execute_unprepared(&sql).await?;
    }
    Ok(())
}

async fn has_database(server: &DatabaseConnection, name: &str) -> Result<bool, DbErr> {
    let statement = build_statement(
        "SELECT 1 FROM pg_database WHERE datname = $1",
        [name.into()],
    );
    Ok(server.query_one_raw(statement).await?.is_some())
}

/// The template is named after a hash of the migrations, so it is reused until they change.
async fn create_template() -> Result<String, DbErr> {
    let schema: String = migration::MIGRATIONS
        .iter()
        .map(|migration| migration.sql)
        .collect();
    // A role can clone only the databases that it owns.
    let hash = Sha256::digest(schema + build_database_url("postgres").username());
    let name = format!("vouchmint_template_{}", hex::encode(&hash[..8]));

    let server = connect_to_server(&build_database_url(&name)).await?;
    // Other test processes wait here until this connection closes.
    server
        .execute_unprepared("SELECT pg_advisory_lock(hashtext('vouchmint.template'))")
        .await?;
    if !has_database(&server, &name).await? {
        // The final name appears only once the migrations have succeeded.
        let staging_name = format!("{name}_staging");
        create_database_if_absent(&server, &staging_name).await?;
        let staging_db = Database::connect(build_database_url(&staging_name)).await?;
        migration::apply_migrations(&staging_db).await?;
        staging_db.close().await?;
        server
            .execute_unprepared(&format!("ALTER DATABASE {staging_name} RENAME TO {name}"))
            .await?;
    }
    server.close().await?;
    Ok(name)
}

async fn execute_on_server(sql: &str) {
    let server = connect_to_server(&build_database_url("postgres"))
        .await
        .unwrap();
    server.execute_unprepared(sql).await.unwrap();
    server.close().await.unwrap();
}

fn build_database_url(name: &str) -> Url {
    let mut url: Url = std::env::var("DATABASE_URL")
        .ok()
        .or_else(|| get_default_variable("DATABASE_URL"))
        .and_then(|text| text.parse().ok())
        .expect("DATABASE_URL must be a URL");
    url.set_path(name);
    url
}
