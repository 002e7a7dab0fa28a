use std::io::Write;

use clap::Subcommand;
use uuid::Uuid;

use crate::conversions::service::void_conversion;
use crate::money::Amount;
use crate::state::AppState;

#[derive(Subcommand)]
pub enum ConversionCommand {
    /// Void a mistaken conversion that is not in a withdrawal
    Void {
        id: Uuid,
        /// Shown to the brand and the promoter
        #[arg(long)]
        reason: String,
    },
}

impl ConversionCommand {
    pub async fn run_command(
        self,
        state: &AppState,
        output: &mut impl Write,
    ) -> anyhow::Result<()> {
        let Self::Void { id, reason } = self;
        let conversion = void_conversion(state, id, &reason).await?.conversion;
        let commission = Amount::new(conversion.commission, conversion.currency);
        Ok(writeln!(
            output,
            "Voided conversion {id} ({commission} {}).",
            conversion.currency
        )?)
    }
}
