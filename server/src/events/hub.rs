use std::collections::{HashMap, HashSet};
use std::mem;
use std::sync::{Mutex, MutexGuard, PoisonError};

use serde::{Deserialize, Serialize};
use tokio::sync::broadcast;
use utoipa::ToSchema;
use uuid::Uuid;

/// A stream that falls this many events behind loses them and gets `resync`.
const STREAM_BUFFER_SIZE: usize = 16;

/// What changed. `resync` means that anything may have.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Topic {
    Account,
    Campaigns,
    Links,
    Conversions,
    Earnings,
    Funding,
    Notifications,
    Resync,
}

#[derive(Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub(super) struct UserEvent {
    user_id: Uuid,
    topic: Topic,
}

#[derive(Default)]
pub struct Events {
    unsent_events: Mutex<HashSet<UserEvent>>,
    senders: Mutex<HashMap<Uuid, broadcast::Sender<Topic>>>,
}

impl Events {
    /// Tells the user's streams on every instance that `topic` changed. Call it after the commit.
    pub fn publish_event(&self, user_id: Uuid, topic: Topic) {
        lock_mutex(&self.unsent_events).insert(UserEvent { user_id, topic });
    }

    pub(super) fn take_unsent_events(&self) -> Vec<UserEvent> {
        let events = mem::take(&mut *lock_mutex(&self.unsent_events));
        events.into_iter().collect()
    }

    pub(super) fn restore_unsent_events(&self, events: Vec<UserEvent>) {
        lock_mutex(&self.unsent_events).extend(events);
    }

    /// Returns `None` when the user already has `max_stream_count` streams on this instance.
    pub(super) fn add_subscriber(
        &self,
        user_id: Uuid,
        max_stream_count: usize,
    ) -> Option<broadcast::Receiver<Topic>> {
        let mut senders = lock_mutex(&self.senders);
        let sender = senders
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(STREAM_BUFFER_SIZE));
        (sender.receiver_count() < max_stream_count).then(|| sender.subscribe())
    }

    pub(super) fn deliver_events(&self, events: &[UserEvent]) {
        let mut senders = lock_mutex(&self.senders);
        for event in events {
            if let Some(sender) = senders.get(&event.user_id)
                && sender.send(event.topic).is_err()
            {
                senders.remove(&event.user_id);
            }
        }
    }

    pub(super) fn resync_streams(&self) {
        lock_mutex(&self.senders).retain(|_, sender| sender.send(Topic::Resync).is_ok());
    }

    pub(super) fn remove_closed_streams(&self) {
        lock_mutex(&self.senders).retain(|_, sender| sender.receiver_count() > 0);
    }
}

/// No operation above leaves its collection inconsistent, so a poisoned mutex is still usable.
fn lock_mutex<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}

#[cfg(test)]
mod tests {
    use tokio::sync::broadcast::error::TryRecvError;

    use super::*;

    #[test]
    fn repeated_events_are_sent_once() {
        let events = Events::default();

        for _ in 0..1000 {
            events.publish_event(Uuid::nil(), Topic::Links);
        }

        assert_eq!(events.take_unsent_events().len(), 1);
    }

    #[test]
    fn stalled_stream_drops_events_beyond_its_buffer() {
        let events = Events::default();
        let mut receiver = events.add_subscriber(Uuid::nil(), 1).unwrap();
        let event = UserEvent {
            user_id: Uuid::nil(),
            topic: Topic::Links,
        };

        events.deliver_events(&[event; STREAM_BUFFER_SIZE + 100]);

        assert_eq!(receiver.try_recv(), Err(TryRecvError::Lagged(100)));
    }

    #[test]
    fn closed_stream_does_not_count_toward_the_limit() {
        let events = Events::default();
        drop(events.add_subscriber(Uuid::nil(), 1));

        assert!(events.add_subscriber(Uuid::nil(), 1).is_some());
    }
}
