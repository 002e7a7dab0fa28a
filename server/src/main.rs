use std::process::ExitCode;

use clap::Parser;
use mimalloc::MiMalloc;
use vouchmint::cli::{Cli, report_result};

#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    report_result(Cli::parse().run_command().await)
}
