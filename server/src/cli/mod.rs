//! The commands of the `vouchmint` binary.

mod audit;
mod conversion;
mod funding;
mod payout;
mod plan;

use std::io::Write;
use std::process::ExitCode;
use std::sync::Arc;

use axum::Router;
use clap::{Parser, Subcommand};

use crate::billing::verifier::UnavailableReceiptVerifier;
use crate::clock::SystemClock;
use crate::config::Config;
use crate::events::flush_events;
use crate::logging::initialize_logging;
use crate::mail::SmtpMailer;
use crate::payments::ManualPaymentsProvider;
use crate::state::{AppState, Dependencies};
use crate::{openapi, run_server};

#[derive(Parser)]
#[command(name = "vouchmint", version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply the migrations, then serve HTTP and run the jobs
    Serve,
    /// Print the OpenAPI document
    Openapi,
    #[command(flatten)]
    Operator(OperatorCommand),
}

#[derive(Parser)]
pub enum OperatorCommand {
    /// Recompute every balance and counter from its source rows, and list each mismatch
    Audit,
    /// Correct conversions
    #[command(subcommand)]
    Conversion(conversion::ConversionCommand),
    /// Record the results of brands' bank transfers, and refunds
    #[command(subcommand)]
    Funding(funding::FundingCommand),
    /// Export withdrawals to pay, and record their results
    #[command(subcommand)]
    Payout(payout::PayoutCommand),
    /// Manage brands' plans
    #[command(subcommand)]
    Plan(plan::PlanCommand),
}

impl Cli {
    pub async fn run_command(self) -> anyhow::Result<()> {
        initialize_logging()?;
        let mut output = std::io::stdout();
        match self.command {
            Command::Serve => run_server(create_production_state().await?, Router::new()).await,
            Command::Openapi => Ok(writeln!(
                output,
                "{}",
                openapi::create_document().to_pretty_json()?
            )?),
            Command::Operator(command) => {
                let state = create_production_state().await?;
                let result = command.run_command(&state, &mut output).await;
                flush_events(&state).await;
                result
            }
        }
    }
}

impl OperatorCommand {
    pub async fn run_command(
        self,
        state: &AppState,
        output: &mut impl Write,
    ) -> anyhow::Result<()> {
        match self {
            Self::Audit => audit::run_audit(state, output).await,
            Self::Conversion(command) => command.run_command(state, output).await,
            Self::Funding(command) => command.run_command(state, output).await,
            Self::Payout(command) => command.run_command(state, output).await,
            Self::Plan(command) => command.run_command(state, output).await,
        }
    }
}

/// Prints an error, with its causes, as one line.
pub fn report_result(result: anyhow::Result<()>) -> ExitCode {
    let Err(error) = result else {
        return ExitCode::SUCCESS;
    };
    let mut messages: Vec<_> = error.chain().map(ToString::to_string).collect();
    // Database errors repeat the text of their source.
    messages.dedup_by(|cause, message| message.contains(cause.as_str()));
    eprintln!("error: {}", messages.join(": "));
    ExitCode::FAILURE
}

async fn create_production_state() -> anyhow::Result<AppState> {
    let config = Config::from_environment()?;
    let dependencies = Dependencies {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&config)?),
        payments: Arc::new(ManualPaymentsProvider::new(config.public_url.clone())),
        receipt_verifier: Arc::new(UnavailableReceiptVerifier),
    };
    AppState::connect(config, dependencies).await
}
