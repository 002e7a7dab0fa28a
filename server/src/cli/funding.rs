use std::io::Write;

use anyhow::{Context, ensure};
use clap::Subcommand;
use rust_decimal::Decimal;
use sea_orm::ActiveEnum;
use uuid::Uuid;

use crate::entities::funding::{self, FundingStatus};
use crate::fundings::refunds::{NewRefund, list_unspent_balances, refund_funds};
use crate::fundings::service::{find_funding, find_funding_by_provider_ref, list_all_fundings};
use crate::fundings::settlement::{complete_funding, fail_funding};
use crate::money::{Amount, Currency, DecimalInput};
use crate::state::AppState;

#[derive(Subcommand)]
pub enum FundingCommand {
    /// List the fundings that await a bank transfer, oldest first
    List {
        /// Include completed and failed fundings
        #[arg(long)]
        all: bool,
    },
    /// Credit a bank transfer that arrived
    Complete {
        /// The funding's id, or the transfer's reference
        id: String,
        /// The amount that arrived, in the funding's currency
        #[arg(long, value_name = "RECEIVED", allow_negative_numbers = true)]
        amount: DecimalInput,
    },
    /// Record that a bank transfer did not arrive; it can still be completed later
    Fail {
        /// The funding's id, or the transfer's reference
        id: String,
    },
    /// Record the return of a brand's unreserved funds
    Refund {
        brand_id: Uuid,
        #[arg(long, allow_negative_numbers = true)]
        amount: DecimalInput,
        #[arg(long)]
        currency: Currency,
        /// Distinguishes this refund from an earlier one of the same amount and currency
        #[arg(long)]
        reference: Option<String>,
    },
    /// List the funds of deleted brands that are left to refund
    Unspent,
}

impl FundingCommand {
    pub async fn run_command(
        self,
        state: &AppState,
        output: &mut impl Write,
    ) -> anyhow::Result<()> {
        match self {
            Self::List { all } => {
                print_fundings(state, (!all).then_some(FundingStatus::Created), output).await?
            }
            Self::Complete { id, amount } => {
                let funding_id = resolve_funding_id(state, &id).await?;
                let funding =
                    complete_funding(state, funding_id, parse_typed_amount(&amount)?).await?;
                let funding::Model {
                    brand_id, currency, ..
                } = funding;
                let received = Amount::new(funding.get_amount(), currency);
                let requested = Amount::new(funding.requested_amount, currency);
                writeln!(output, "Funding {funding_id} is completed.")?;
                writeln!(
                    output,
                    "Credited {received} {currency} to brand {brand_id} ({requested} requested)."
                )?;
            }
            Self::Fail { id } => {
                let funding_id = resolve_funding_id(state, &id).await?;
                fail_funding(state, funding_id).await?;
                writeln!(output, "Funding {funding_id} is marked as failed.")?;
            }
            Self::Refund {
                brand_id,
                amount,
                currency,
                reference,
            } => {
                let amount = parse_typed_amount(&amount)?;
                let refund = refund_funds(
                    state,
                    NewRefund {
                        brand_id,
                        amount,
                        currency,
                        reference,
                    },
                )
                .await?;
                let amount = Amount::new(refund.amount, currency);
                writeln!(
                    output,
                    "Recorded a refund of {amount} {currency} to brand {brand_id}."
                )?;
            }
            Self::Unspent => print_unspent_funds(state, output).await?,
        }
        Ok(())
    }
}

/// Bank statements in many countries print one thousand as `1.000`, which would be recorded as 1.
fn parse_typed_amount(input: &DecimalInput) -> anyhow::Result<Decimal> {
    let amount = input.parse_field("amount")?;
    ensure!(
        amount.scale() <= 2,
        "amount: expected at most 2 decimals and no thousands separator, got {amount}"
    );
    Ok(amount)
}

async fn resolve_funding_id(state: &AppState, id_or_reference: &str) -> anyhow::Result<Uuid> {
    let funding = match id_or_reference.trim().parse() {
        Ok(funding_id) => find_funding(&state.db, funding_id).await?,
        Err(_) => {
            // Bank statements change a reference's letter case and insert spaces.
            let reference = id_or_reference.replace(' ', "").to_uppercase();
            find_funding_by_provider_ref(state, &reference).await?
        }
    };
    let funding =
        funding.with_context(|| format!("no funding has the id or reference {id_or_reference}"))?;
    Ok(funding.id)
}

async fn print_fundings(
    state: &AppState,
    status: Option<FundingStatus>,
    output: &mut impl Write,
) -> anyhow::Result<()> {
    let mut print_row = |[id, reference, brand_id, date, status, amount]: [&str; 6]| {
        writeln!(
            output,
            "{id:36}  {reference:12}  {brand_id:36}  {date:10}  {status:9}  {amount:>16}"
        )
    };
    print_row(["ID", "REFERENCE", "BRAND_ID", "CREATED", "STATUS", "AMOUNT"])?;
    for funding in list_all_fundings(state, status).await? {
        let amount = Amount::new(funding.get_amount(), funding.currency);
        print_row([
            &funding.id.to_string(),
            &funding.provider_ref,
            &funding.brand_id.to_string(),
            &funding.created_at.date_naive().to_string(),
            &funding.status.to_value(),
            &format!("{amount} {}", funding.currency),
        ])?;
    }
    Ok(())
}

async fn print_unspent_funds(state: &AppState, output: &mut impl Write) -> anyhow::Result<()> {
    writeln!(output, "{:36}  AMOUNT", "BRAND_ID")?;
    for balance in list_unspent_balances(state).await? {
        let amount = Amount::new(balance.unreserved, balance.currency);
        writeln!(
            output,
            "{}  {amount} {}",
            balance.brand_id, balance.currency
        )?;
    }
    Ok(())
}
