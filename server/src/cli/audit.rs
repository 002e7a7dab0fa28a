use std::io::Write;

use anyhow::ensure;

use crate::audit::find_mismatches;
use crate::state::AppState;

pub async fn run_audit(state: &AppState, output: &mut impl Write) -> anyhow::Result<()> {
    let mismatches = find_mismatches(&state.db).await?;
    for mismatch in &mismatches {
        writeln!(output, "{mismatch}")?;
    }
    ensure!(
        mismatches.is_empty(),
        "audit failed; mismatch count: {}",
        mismatches.len()
    );
    Ok(writeln!(
        output,
        "Every balance and counter matches its source rows."
    )?)
}
