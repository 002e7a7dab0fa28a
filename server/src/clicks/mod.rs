//! Link redirects.
//!
//! The handler finds the link in `LinkCache`, queues the click for `ClickWriter`, and answers once
//! the click is committed. `roll_up_clicks` then adds the counted clicks to the totals.

mod destination;
mod link_cache;
mod offer_page;
mod rollup;
pub mod routes;
mod visit;
mod writer;

pub use link_cache::LinkCache;
pub use rollup::{roll_up_clicks, vacuum_click_batches};
pub use writer::ClickWriter;
