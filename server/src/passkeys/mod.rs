//! Passkeys: registration, and sign-in without an email address.

mod association;
mod challenges;
pub mod dto;
pub mod routes;
mod service;

pub use challenges::delete_expired_challenges;
