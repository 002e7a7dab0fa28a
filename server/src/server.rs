//! The life cycle of a server instance.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tokio_util::task::AbortOnDropHandle;

use crate::router::create_router;
use crate::state::AppState;
use crate::{events, jobs};

/// How long requests and jobs get to finish. Without a limit, a client that has stopped reading
/// would keep the process alive.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

/// Applies the migrations, then serves HTTP and runs the jobs until SIGTERM or SIGINT.
pub async fn run_server(state: AppState, extra_routes: Router<AppState>) -> anyhow::Result<()> {
    migration::apply_migrations(&state.db)
        .await
        .context("cannot apply the migrations")?;
    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    cancel_on_signal(state.shutdown.clone())?;
    tracing::info!("listening on {}", listener.local_addr()?);

    let instance = async {
        tokio::try_join!(
            serve_http(state.clone(), listener, extra_routes),
            jobs::run_workers(state.clone())
        )?;
        events::flush_events(&state).await;
        Ok(())
    };
    let shutdown_deadline = async {
        state.shutdown.cancelled().await;
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        result = instance => result,
        () = shutdown_deadline => {
            tracing::warn!("exiting with work unfinished after {SHUTDOWN_TIMEOUT:?}");
            Ok(())
        }
    }
}

/// Serves HTTP and live updates until `state.shutdown` is cancelled and the last request ends.
pub async fn serve_http(
    state: AppState,
    listener: TcpListener,
    extra_routes: Router<AppState>,
) -> anyhow::Result<()> {
    let event_listener = events::connect_listener(&state)
        .await
        .context("cannot listen for events on DATABASE_URL")?;
    let _relay = AbortOnDropHandle::new(tokio::spawn(events::relay_events(
        state.clone(),
        event_listener,
    )));

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let shutdown = state.shutdown.clone().cancelled_owned();
    let service =
        create_router(state, extra_routes).into_make_service_with_connect_info::<SocketAddr>();
    Ok(axum::serve(listener, service)
        .with_graceful_shutdown(shutdown)
        .await?)
}

fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        tracing::info!("shutting down");
        shutdown.cancel();
    });
    Ok(())
}
