//! Live updates. An event names what changed for one user, and the app refetches it.
//!
//! `Events::publish_event` adds to an in-memory set, which the relay sends through PostgreSQL's NOTIFY.
//! Every instance listens, and forwards each event to that user's open streams.

mod hub;
mod relay;
pub mod routes;

pub use hub::{Events, Topic};
pub use relay::{connect_listener, flush_events, relay_events};
