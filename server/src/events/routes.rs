use std::time::Duration;

use axum::extract::State;
use axum::response::sse::Event;
use axum::response::{IntoResponse, Sse};
use futures::Stream;
use serde::Serialize;
use tokio::sync::broadcast;
use tokio::time::{Instant, MissedTickBehavior, interval_at};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::Topic;
use crate::auth::{CurrentUser, sessions};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(15);

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_stream))
}

/// The `data` of a server-sent event.
#[derive(Serialize, ToSchema)]
struct StreamEvent {
    topic: Topic,
}

/// Streams the caller's live updates, starting with `resync`.
///
/// A comment is sent every 15 seconds. The stream ends when its session is revoked.
#[utoipa::path(
    get,
    path = "/stream",
    responses((status = OK, content_type = "text/event-stream", body = StreamEvent)),
)]
async fn open_stream(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<impl IntoResponse> {
    let max_stream_count = state.config.max_streams_per_user.get();
    let receiver = state
        .events
        .add_subscriber(user.user_id, max_stream_count)
        .ok_or_else(|| {
            ApiError::too_many_requests("too_many_streams", KEEP_ALIVE_INTERVAL)
                .with_argument("max", max_stream_count)
        })?;
    // nginx buffers responses unless told otherwise.
    Ok((
        [("x-accel-buffering", "no")],
        Sse::new(create_stream(state, user, receiver)),
    ))
}

fn create_stream(
    state: AppState,
    user: CurrentUser,
    mut receiver: broadcast::Receiver<Topic>,
) -> impl Stream<Item = Result<Event, axum::Error>> {
    let mut keep_alive = interval_at(Instant::now() + KEEP_ALIVE_INTERVAL, KEEP_ALIVE_INTERVAL);
    keep_alive.set_missed_tick_behavior(MissedTickBehavior::Delay);

    async_stream::stream! {
        yield create_event(Some(Topic::Resync));
        loop {
            let topic = tokio::select! {
                () = state.shutdown.cancelled() => break,
                _ = keep_alive.tick() => None,
                result = receiver.recv() => Some(result.unwrap_or(Topic::Resync)),
            };
            // Sign-out publishes `Account`. A failed check leaves the stream open, so that a
            // database outage does not make every client reconnect.
            if matches!(topic, None | Some(Topic::Account | Topic::Resync))
                && matches!(sessions::is_revoked(&state, user.session_id).await, Ok(true))
            {
                break;
            }
            yield create_event(topic);
        }
    }
}

fn create_event(topic: Option<Topic>) -> Result<Event, axum::Error> {
    match topic {
        Some(topic) => Event::default().json_data(StreamEvent { topic }),
        None => Ok(Event::default().comment("keep-alive")),
    }
}
