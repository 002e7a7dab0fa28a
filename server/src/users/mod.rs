//! The account's profile, roles and payout email.

pub mod dto;
pub mod routes;
pub mod service;
