//! Results of links and campaigns. Every figure comes from a rollup, never from a scan of clicks.

pub mod dto;
mod period;
mod promoters;
mod queries;
pub mod routes;
pub(crate) mod totals;
