//! Carries events between instances through LISTEN and NOTIFY.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::bail;
use sea_orm::ConnectionTrait;
use sqlx::Executor;
use sqlx::postgres::{PgListener, PgPoolOptions};
use tokio::time::{sleep, timeout};

use super::hub::UserEvent;
use crate::database::{ACQUIRE_TIMEOUT, build_statement};
use crate::state::AppState;

const CHANNEL: &str = "vouchmint_events";
const FLUSH_INTERVAL: Duration = Duration::from_millis(100);
const CLEANUP_INTERVAL: Duration = Duration::from_mins(1);
const RECONNECT_DELAY: Duration = Duration::from_millis(250);
const PING_INTERVAL: Duration = Duration::from_secs(30);
/// An event is at most 75 bytes of JSON, and a NOTIFY payload must be under 8,000 bytes.
const EVENTS_PER_PAYLOAD: usize = 100;

/// Sends and receives events until the task is aborted.
pub async fn relay_events(state: AppState, listener: PgListener) {
    let send_events = async {
        loop {
            sleep(FLUSH_INTERVAL).await;
            flush_events(&state).await;
        }
    };
    let remove_closed_streams = async {
        loop {
            sleep(CLEANUP_INTERVAL).await;
            state.events.remove_closed_streams();
        }
    };
    tokio::join!(
        send_events,
        receive_events(&state, listener),
        remove_closed_streams
    );
}

/// Sends the published events to every instance. After a failure they stay queued.
///
/// NOTIFY takes a database-wide lock at commit, which is why it runs here in batches and not in
/// the transactions that cause the events.
pub async fn flush_events(state: &AppState) {
    let events = state.events.take_unsent_events();
    if events.is_empty() {
        return;
    }
    let payloads: Vec<String> = events
        .chunks(EVENTS_PER_PAYLOAD)
        .map(|chunk| serde_json::json!(chunk).to_string())
        .collect();
    let statement = build_statement(
        "SELECT pg_notify($1, payload) FROM unnest($2) AS payload",
        [CHANNEL.into(), payloads.into()],
    );
    if let Err(error) = state.db.execute_raw(statement).await {
        tracing::warn!(%error, "cannot send events");
        state.events.restore_unsent_events(events);
    }
}

/// Opens a connection of its own, since the listener would occupy a pooled one permanently.
pub async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy(state.config.database_url.as_str())?;
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn receive_events(state: &AppState, mut listener: PgListener) {
    loop {
        let Err(error) = forward_notifications(state, listener).await;
        tracing::warn!(%error, "event listener disconnected");
        listener = reconnect_listener(state).await;
        // Events sent while the listener was disconnected are lost.
        state.events.resync_streams();
    }
}

async fn forward_notifications(
    state: &AppState,
    mut listener: PgListener,
) -> anyhow::Result<Infallible> {
    loop {
        let Ok(result) = timeout(PING_INTERVAL, listener.try_recv()).await else {
            // Reading alone would never detect a half-open connection.
            timeout(ACQUIRE_TIMEOUT, listener.execute("SELECT 1")).await??;
            continue;
        };
        let Some(notification) = result? else {
            bail!("connection closed");
        };
        let events: Vec<UserEvent> = serde_json::from_str(notification.payload())?;
        state.events.deliver_events(&events);
    }
}

async fn reconnect_listener(state: &AppState) -> PgListener {
    loop {
        sleep(RECONNECT_DELAY).await;
        if let Ok(listener) = connect_listener(state).await {
            return listener;
        }
    }
}
