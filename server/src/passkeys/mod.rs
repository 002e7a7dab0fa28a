//! Passkeys: registration, and sign-in without an email address.

mod assertion;
mod association;
mod challenges;
pub mod dto;
mod registration;
mod relying_party;
pub mod routes;
mod service;

pub use challenges::delete_expired_challenges;
