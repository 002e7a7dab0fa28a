mod brand_balances;
mod checkout_page;
mod earnings;
mod funding_commands;
mod fundings;
mod payout_commands;
mod payout_job;
mod refund_command;
mod withdrawals;

use std::process::Output;
use std::sync::Arc;

use test_support::TestApp;
use vouchmint::payments::ManualPaymentsProvider;

use crate::platform::process::create_configured_command;

async fn start_with_manual_provider() -> TestApp {
    TestApp::start_with(|config, dependencies| {
        dependencies.payments = Arc::new(ManualPaymentsProvider::new(config.public_url.clone()));
    })
    .await
}

#[must_use = "assert on the result"]
struct CommandResult(Output);

/// Runs the production binary on the app's database. Spaces separate the arguments.
async fn run_binary(app: &TestApp, command_line: &str) -> CommandResult {
    let mut command = create_configured_command(&app.database.url);
    CommandResult(
        command
            .args(command_line.split(' '))
            .output()
            .await
            .unwrap(),
    )
}

impl CommandResult {
    /// Asserts success, and returns the standard output.
    #[track_caller]
    fn assert_success(&self) -> String {
        assert!(self.0.status.success(), "{}", self.get_stderr());
        String::from_utf8_lossy(&self.0.stdout).into_owned()
    }

    #[track_caller]
    fn assert_failure(&self, expected_message: &str) {
        let stderr = self.get_stderr();
        assert_eq!(self.0.status.code(), Some(1), "{stderr}");
        assert!(stderr.contains(expected_message), "{stderr}");
    }

    fn get_stderr(&self) -> String {
        String::from_utf8_lossy(&self.0.stderr).into_owned()
    }
}
