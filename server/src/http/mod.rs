//! Extractors and middleware that every route shares.

mod client_address;
mod error_page;
mod extractors;
pub(crate) mod middleware;
mod rate_limit;

pub use client_address::ClientAddress;
pub use error_page::render_error_page;
pub use extractors::{Json, Path, Query, deserialize_nullable};
pub use rate_limit::{RateLimits, prune_rate_limits};
