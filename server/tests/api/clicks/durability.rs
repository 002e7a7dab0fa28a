use std::time::Duration;

use sea_orm::{ConnectionTrait, DatabaseTransaction, TransactionTrait};
use test_support::{TestApp, TestLink, TestResponse, wait_until};
use tokio::net::TcpStream;
use tokio::task::JoinHandle;

use super::{count_stored_clicks, create_default_link, get_click_count};

const LOCK_CLICKS: &str = "LOCK TABLE clicks IN SHARE MODE";

/// A request whose insert waits until `blocker` ends.
struct BlockedClick {
    blocker: DatabaseTransaction,
    request: JoinHandle<TestResponse>,
}

impl BlockedClick {
    async fn start(app: &TestApp, link: &TestLink, blocking_sql: &str) -> Self {
        let blocker = app.state.db.begin().await.unwrap();
        blocker.execute_unprepared(blocking_sql).await.unwrap();
        let (visitor, path) = (app.create_client(), link.build_path(""));
        let request = tokio::spawn(async move { visitor.get(&path).await });
        app.wait_for_blocked_query().await;
        Self { blocker, request }
    }

    async fn terminate_connection(&self) {
        let sql = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                   WHERE datname = current_database() AND wait_event_type = 'Lock'";
        self.blocker.execute_unprepared(sql).await.unwrap();
    }

    async fn release_lock(self) -> TestResponse {
        self.blocker.commit().await.unwrap();
        self.request.await.unwrap()
    }
}

#[tokio::test]
async fn redirect_waits_for_the_commit_of_its_click() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;

    let click = BlockedClick::start(&app, &link, LOCK_CLICKS).await;

    assert!(!click.request.is_finished());
    click.release_lock().await.assert_status(302);
    assert_eq!(count_stored_clicks(&app).await, 1);
}

#[tokio::test]
async fn lost_connection_is_retried() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;
    let click = BlockedClick::start(&app, &link, LOCK_CLICKS).await;

    click.terminate_connection().await;

    click.release_lock().await.assert_status(302);
    assert_eq!(get_click_count(&app, &link).await, 1);
}

#[tokio::test]
async fn unique_violation_on_a_retry_means_that_the_click_is_stored() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;
    // With this index, the blocker's row acts as a first attempt that committed.
    app.state
        .db
        .execute_unprepared("CREATE UNIQUE INDEX ON clicks (link_id)")
        .await
        .unwrap();
    let insert = format!(
        "INSERT INTO clicks VALUES (gen_random_uuid(), '{}', now(), true, 'direct', '')",
        link.id
    );
    let click = BlockedClick::start(&app, &link, &insert).await;

    click.terminate_connection().await;

    click.release_lock().await.assert_status(302);
    assert_eq!(count_stored_clicks(&app).await, 1);
}

#[tokio::test]
async fn click_in_flight_is_stored_at_shutdown() {
    let app = TestApp::start().await;
    let link = create_default_link(&app).await;
    let click = BlockedClick::start(&app, &link, LOCK_CLICKS).await;

    app.state.shutdown.cancel();
    wait_until(async || TcpStream::connect(app.address).await.is_err()).await;

    click.release_lock().await.assert_status(302);
    assert_eq!(count_stored_clicks(&app).await, 1);
}

#[tokio::test]
async fn redirects_get_503_only_until_a_database_outage_ends() {
    let app =
        TestApp::start_with(|config, _| config.dependency_timeout = Duration::from_secs(3)).await;
    let link = create_default_link(&app).await;
    app.create_click(&link).await;

    app.database.refuse_connections().await;
    let response = app.open_link(&link, "").await;
    assert_eq!(response.assert_status(503).get_header("retry-after"), "1");

    app.database.allow_connections().await;
    app.open_link(&link, "").await.assert_status(302);
    assert_eq!(count_stored_clicks(&app).await, 2);
}
