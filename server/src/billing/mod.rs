//! Brands' plans. Only a verified receipt or an operator command activates one.

pub mod dto;
mod lifecycle;
pub mod routes;
pub mod service;
pub mod verifier;

pub use lifecycle::{get_grace_end, update_overdue_plans};
