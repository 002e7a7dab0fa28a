//! Account deletion. The money is settled and the records stay, without personal data.

mod coverage;
pub mod dto;
mod erasure;
mod preview;
pub mod routes;
pub mod service;
