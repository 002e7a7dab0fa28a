use std::net::SocketAddr;
use std::process::{ExitStatus, Stdio};

use test_support::{ApiClient, get_default_variable};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;
use url::Url;

const REQUIRED_VARIABLES: [&str; 5] = [
    "PUBLIC_URL",
    "SECRET_KEY",
    "SMTP_URL",
    "MAIL_FROM",
    "BANK_TRANSFER_INSTRUCTIONS",
];

/// The production binary with an empty environment.
pub fn create_command() -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_vouchmint"));
    command.env_clear().kill_on_drop(true);
    command
}

pub fn create_configured_command(database_url: &Url) -> Command {
    let mut command = create_command();
    command
        .envs(REQUIRED_VARIABLES.map(|name| (name, get_default_variable(name).unwrap())))
        .env("DATABASE_URL", database_url.as_str())
        .env("DATABASE_POOL_SIZE", "5")
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env(
            "STORAGE_URL",
            concat!("file://", env!("CARGO_TARGET_TMPDIR")),
        );
    command
}

/// A running `vouchmint serve`.
pub struct ServerProcess {
    pub address: SocketAddr,
    pub client: ApiClient,
    child: Child,
    log: JoinHandle<String>,
}

impl ServerProcess {
    pub async fn start(database_url: &Url, variables: &[(&str, &str)]) -> Self {
        let mut child = create_configured_command(database_url)
            .envs(variables.iter().copied())
            .arg("serve")
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();

        let mut stderr = BufReader::new(child.stderr.take().unwrap());
        let mut log = String::new();
        let address = loop {
            assert_ne!(
                stderr.read_line(&mut log).await.unwrap(),
                0,
                "server exited: {log}"
            );
            if let Some((_, address)) = log.split_once("listening on ") {
                break address.trim().parse().unwrap();
            }
        };
        let log = tokio::spawn(async move {
            stderr.read_to_string(&mut log).await.unwrap();
            log
        });
        Self {
            address,
            client: ApiClient::new(address),
            child,
            log,
        }
    }

    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    /// Returns the exit status and the whole log.
    pub async fn wait_for_exit(mut self) -> (ExitStatus, String) {
        (self.child.wait().await.unwrap(), self.log.await.unwrap())
    }
}
