//! Periodic jobs. Domain rows are the queue: a job claims whatever is due, so it is safe to repeat
//! and to run on every instance.

mod worker;

use std::time::Duration;

use futures::future::BoxFuture;
use tokio::task::JoinSet;

use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Clone, Copy)]
struct Job {
    name: &'static str,
    interval: Duration,
    run: for<'a> fn(&'a AppState) -> BoxFuture<'a, ApiResult<()>>,
}

macro_rules! define_job {
    ($function:path, $interval:expr) => {
        Job {
            name: stringify!($function),
            interval: $interval,
            run: |state| Box::pin($function(state)),
        }
    };
}

/// `run_all_jobs` follows this order, so a job comes after those whose results it reads.
#[rustfmt::skip]
const JOBS: &[Job] = &[
    define_job!(crate::clicks::roll_up_clicks, Duration::from_millis(100)),
    define_job!(crate::clicks::vacuum_click_batches, Duration::from_secs(5)),
    define_job!(crate::conversions::jobs::process_conversions, Duration::from_millis(200)),
    define_job!(crate::conversions::jobs::process_skipped_conversions, Duration::from_secs(1)),
    define_job!(crate::billing::update_overdue_plans, Duration::from_secs(5)),
    define_job!(crate::withdrawals::send_due_payouts, Duration::from_secs(1)),
    define_job!(crate::campaigns::payment_record::refresh_payment_records, Duration::from_secs(5)),
    define_job!(crate::auth::delete_expired_codes, Duration::from_mins(10)),
    define_job!(crate::auth::delete_expired_sessions, Duration::from_hours(1)),
    define_job!(crate::passkeys::delete_expired_challenges, Duration::from_mins(10)),
    define_job!(crate::http::prune_rate_limits, Duration::from_mins(1)),
];

/// Runs every job at its interval until `state.shutdown` is cancelled.
pub async fn run_workers(state: AppState) -> anyhow::Result<()> {
    let mut workers: JoinSet<_> = JOBS
        .iter()
        .map(|&job| worker::run_worker(job, state.clone()))
        .collect();
    while let Some(result) = workers.join_next().await {
        result??;
    }
    Ok(())
}

/// Runs every job once.
pub async fn run_all_jobs(state: &AppState) -> ApiResult<()> {
    // A job skips the rows that a running worker has claimed, and would return before they are done.
    let _guard = state.job_lock.write().await;
    for job in JOBS {
        (job.run)(state).await?;
    }
    Ok(())
}
