use std::io::Write;
use std::ops::RangeInclusive;

use anyhow::ensure;
use clap::Subcommand;
use sea_orm::ActiveEnum;
use uuid::Uuid;

use crate::entities::withdrawal;
use crate::money::Amount;
use crate::state::AppState;
use crate::statements::is_formula;
use crate::validation::validate_text;
use crate::withdrawals::batches::{create_batch, find_latest_batch_id, list_batch_withdrawals};
use crate::withdrawals::settlement::{complete_payout, fail_payout};

const REASON_LENGTH: RangeInclusive<usize> = 1..=200;

#[derive(Subcommand)]
pub enum PayoutCommand {
    /// Claim the processing withdrawals not yet exported into a numbered batch, and print it as CSV
    Export {
        /// Print an earlier batch again, with each withdrawal's current status
        #[arg(long, value_name = "N")]
        batch: Option<i32>,
    },
    /// Record that a withdrawal was paid
    Complete { id: Uuid },
    /// Record that a withdrawal was not paid, which returns its amount to the promoter's balance
    Fail {
        id: Uuid,
        /// Shown to the promoter
        #[arg(long, value_name = "TEXT")]
        reason: String,
    },
}

impl PayoutCommand {
    pub async fn run_command(
        self,
        state: &AppState,
        output: &mut impl Write,
    ) -> anyhow::Result<()> {
        match self {
            Self::Export { batch: None } => export_new_batch(state, output).await,
            Self::Export {
                batch: Some(batch_id),
            } => print_batch(state, batch_id, output).await,
            Self::Complete { id } => print_result(&complete_payout(state, id, None).await?, output),
            Self::Fail { id, reason } => {
                let reason = validate_text("reason", &reason, REASON_LENGTH)?;
                print_result(&fail_payout(state, id, reason).await?, output)
            }
        }
    }
}

/// Messages go to standard error, so that standard output is always a valid CSV file.
async fn export_new_batch(state: &AppState, output: &mut impl Write) -> anyhow::Result<()> {
    if let Some(batch_id) = create_batch(state).await? {
        eprintln!("Created batch {batch_id}.");
        return print_batch(state, batch_id, output).await;
    }
    eprintln!("No processing withdrawal is left to export; no batch was created.");
    if let Some(batch_id) = find_latest_batch_id(state).await? {
        eprintln!("To print the latest batch again, pass --batch {batch_id}.");
    }
    write_csv(&[], output)
}

async fn print_batch(
    state: &AppState,
    batch_id: i32,
    output: &mut impl Write,
) -> anyhow::Result<()> {
    let withdrawals = list_batch_withdrawals(state, batch_id).await?;
    ensure!(
        !withdrawals.is_empty(),
        "no batch has the number {batch_id}"
    );
    write_csv(&withdrawals, output)
}

fn write_csv(withdrawals: &[withdrawal::Model], output: &mut impl Write) -> anyhow::Result<()> {
    let mut writer = csv::Writer::from_writer(output);
    writer.write_record([
        "withdrawal_id",
        "email",
        "amount",
        "currency",
        "status",
        "batch",
    ])?;
    for withdrawal in withdrawals {
        writer.serialize((
            withdrawal.id,
            withdrawal.payout_email.as_deref().map(format_email_cell),
            Amount::new(withdrawal.amount, withdrawal.currency),
            withdrawal.currency,
            withdrawal.status,
            withdrawal.payout_batch_id,
        ))?;
    }
    Ok(writer.flush()?)
}

/// The usual leading apostrophe would give another valid address, which someone else could own.
/// Angle brackets keep the cell as text and the address as it is.
fn format_email_cell(email: &str) -> String {
    if is_formula(email) {
        format!("<{email}>")
    } else {
        email.to_owned()
    }
}

fn print_result(withdrawal: &withdrawal::Model, output: &mut impl Write) -> anyhow::Result<()> {
    let &withdrawal::Model {
        id,
        amount,
        currency,
        status,
        ..
    } = withdrawal;
    let (amount, status) = (Amount::new(amount, currency), status.to_value());
    Ok(writeln!(
        output,
        "Withdrawal {id} of {amount} {currency} is marked as {status}."
    )?)
}
