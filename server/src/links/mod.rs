//! Referral links: one per promoter and campaign.

pub mod code;
pub mod dto;
mod join;
mod queries;
pub mod routes;
mod summary;

pub use queries::require_own_link;
