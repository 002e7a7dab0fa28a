use std::time::Duration;

use sea_orm::ConnectionTrait;

use crate::TestApp;

/// Only bounds a failing test; a passing one never waits this long.
pub(crate) const WAIT_TIMEOUT: Duration = Duration::from_secs(30);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Polls `condition` until it is true.
pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling)
        .await
        .expect("condition was still false at the timeout");
}

impl TestApp {
    /// Returns once a query on this test's database is waiting for a lock.
    pub async fn wait_for_blocked_query(&self) {
        self.wait_for_blocked_queries(1).await;
    }

    pub async fn wait_for_blocked_queries(&self, min_count: u64) {
        let sql = "SELECT FROM pg_stat_activity
                   WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until(async || {
            let result = self.state.db.execute_unprepared(sql).await.unwrap();
            result.rows_affected() >= min_count
        })
        .await;
    }
}
