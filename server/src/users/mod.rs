//! The account's profile, roles and payout email.

pub mod dto;
mod payout_email;
mod profile;
pub mod routes;
pub mod service;
